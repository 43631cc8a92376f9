"""A feed source whose live files the tests write."""

import json
from datetime import datetime, time

from django.utils import timezone

from feed import paths
from feed.tests.builders import SERVICE_DATE, MemorySource


def build_instant(time_text, on_date=SERVICE_DATE):
    return timezone.make_aware(datetime.combine(on_date, time.fromisoformat(time_text)))


def build_delay_row(train_number, delay_minutes, **fields):
    return {
        "TrainNo": train_number,
        "DelayTime": delay_minutes,
        "UpdateTime": timezone.localtime(),
        **fields,
    }


def build_stop_row(train_number, station_code, **fields):
    defaults = {"StationID": station_code, "Platform": "", "RunningStatus": 0}
    return build_delay_row(train_number, 0, **defaults | fields)


class LiveFeed(MemorySource):
    """Starts as a normal night: no running train and no disruption."""

    def __init__(self):
        super().__init__()
        self.set_delay_rows()
        self.set_stop_rows()
        self.set_tra_alerts({"Title": "Normal", "Status": 1})
        self.set_hsr_alerts({"Title": "Normal", "Status": ""})

    def set_delay_rows(self, *rows, **fields):
        self._set_tra_document(paths.TRA_TRAIN_LIVE_BOARD, TrainLiveBoards=rows, **fields)

    def set_stop_rows(self, *rows):
        self._set_tra_document(paths.TRA_STATION_LIVE_BOARD, StationLiveBoards=rows)

    def set_tra_alerts(self, *rows):
        self._set_tra_document(paths.TRA_ALERTS, Alerts=rows)

    def set_hsr_alerts(self, *rows):
        self.files[paths.HSR_ALERTS] = rows

    def get_bytes(self, path):
        return json.dumps(self.files[path], default=datetime.isoformat).encode()

    def _set_tra_document(self, path, **fields):
        now = timezone.localtime()
        self.files[path] = {"UpdateTime": now, "SrcUpdateTime": now, **fields}
