"""The simulation as a feed source."""

from collections.abc import Callable
from contextlib import AbstractContextManager
from dataclasses import dataclass
from datetime import datetime
from typing import BinaryIO

from django.utils import timezone

from dev.feed_format import Document, JsonObject, format_time, open_document
from dev.live_simulation.train_states import TrainState, list_train_states
from feed import paths
from feed.source import FeedSource
from timetable.models import Direction, StopTime

STATION_BOARD_MINUTES = 30
# Taipei, Banqiao, Hsinchu, Taichung, Tainan, Kaohsiung, Hualien and Ruifang.
PLATFORM_STATION_CODES = {"1000", "1020", "1210", "3300", "4220", "4400", "7000", "7360"}
DISRUPTION_HOUR = 15

RUNNING_STATUS_ON_TIME = 0
RUNNING_STATUS_LATE = 1
RUNNING_STATUS_CANCELLED = 2


@dataclass(frozen=True)
class SimulatedLiveSource:
    """Adds simulated live files to the files of `timetable_source`."""

    timetable_source: FeedSource

    def open(self, path: str) -> AbstractContextManager[BinaryIO]:
        builders: dict[str, Callable[[datetime], Document]] = {
            paths.TRA_TRAIN_LIVE_BOARD: _build_train_live_board,
            paths.TRA_STATION_LIVE_BOARD: _build_station_live_board,
            paths.TRA_ALERTS: _build_tra_alerts,
            paths.HSR_ALERTS: _build_hsr_alerts,
        }
        if path not in builders:
            return self.timetable_source.open(path)
        return open_document(builders[path](timezone.localtime().replace(microsecond=0)))


def _build_train_live_board(now: datetime) -> JsonObject:
    rows = [
        {
            "TrainNo": state.number,
            "StationID": _find_last_reached_stop(state).station.code,
            "DelayTime": state.delay_minutes,
            "UpdateTime": now.isoformat(),
        }
        for state in list_train_states(now)
        if state.is_running
    ]
    return _build_tra_document("TrainLiveBoards", rows, now)


def _build_station_live_board(now: datetime) -> JsonObject:
    rows = [
        {
            "StationID": stop.station.code,
            "TrainNo": state.number,
            "Platform": "" if state.is_cancelled else _get_platform(stop),
            "ScheduleArrivalTime": f"{format_time(stop.arrival_minutes)}:00",
            "ScheduleDepartureTime": f"{format_time(stop.departure_minutes)}:00",
            "DelayTime": 0 if state.is_cancelled else state.delay_minutes,
            "RunningStatus": _get_running_status(state),
            "UpdateTime": now.isoformat(),
        }
        for state in list_train_states(now)
        for stop in state.stop_times
        if state.is_cancelled or _is_imminent(stop, state)
    ]
    return _build_tra_document("StationLiveBoards", rows, now)


def _build_tra_alerts(now: datetime) -> JsonObject:
    row: JsonObject = {"Title": "全線營運正常", "Status": 1}
    if now.hour == DISRUPTION_HOUR:
        row = {
            "AlertID": f"sample-{now.date()}",
            "Title": "範例：竹南至苗栗號誌故障",
            "Description": "竹南至苗栗間號誌故障，山線列車可能延誤。這是範例通報。",
            "Status": 2,
        }
    return _build_tra_document("Alerts", [{**row, "UpdateTime": now.isoformat()}], now)


def _build_hsr_alerts(now: datetime) -> list[JsonObject]:
    return [{"Title": "全線營運正常(Normal)", "Status": "", "UpdateTime": now.isoformat()}]


def _build_tra_document(array_name: str, rows: list[JsonObject], now: datetime) -> JsonObject:
    return {"UpdateTime": now.isoformat(), "SrcUpdateTime": now.isoformat(), array_name: rows}


def _find_last_reached_stop(state: TrainState) -> StopTime:
    reached = [stop for stop in state.stop_times if stop.arrival_minutes <= state.schedule_minutes]
    return reached[-1] if reached else state.stop_times[0]


def _is_imminent(stop: StopTime, state: TrainState) -> bool:
    return 0 <= stop.departure_minutes - state.schedule_minutes <= STATION_BOARD_MINUTES


def _get_platform(stop: StopTime) -> str:
    if stop.station.code not in PLATFORM_STATION_CODES:
        return ""
    return "1A" if stop.direction == Direction.SOUTH else "2B"


def _get_running_status(state: TrainState) -> int:
    if state.is_cancelled:
        return RUNNING_STATUS_CANCELLED
    return RUNNING_STATUS_LATE if state.delay_minutes else RUNNING_STATUS_ON_TIME
