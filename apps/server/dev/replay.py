"""Replays a recorded feed on the current dates."""

from collections.abc import Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass
from datetime import date
from typing import BinaryIO

from dev.feed_format import build_train_dates, open_document
from dev.service_dates import list_current_service_dates
from feed.errors import FeedError
from feed.operators import HSR_FEED, TRA_FEED, OperatorFeed
from feed.source import FeedSource


@dataclass(frozen=True)
class ReplaySource:
    recording: FeedSource

    def __str__(self) -> str:
        return f"replay of {self.recording}"

    def open(self, path: str) -> AbstractContextManager[BinaryIO]:
        for feed in (TRA_FEED, HSR_FEED):
            recorded_dates_by_date = self._map_dates(feed)
            if path == feed.dates_path:
                return open_document(build_train_dates(list(recorded_dates_by_date)))
            for service_date, recorded_date in recorded_dates_by_date.items():
                if path == feed.get_timetable_path(service_date):
                    return self.recording.open(feed.get_timetable_path(recorded_date))
        return self.recording.open(path)

    def _map_dates(self, feed: OperatorFeed) -> dict[date, date]:
        recorded_dates = feed.read_dates(self.recording)
        if not recorded_dates:
            raise FeedError(f"{feed.dates_path}: lists no date")
        return {
            service_date: recorded_date
            for service_date in list_current_service_dates()
            if (recorded_date := find_recorded_date(service_date, recorded_dates))
        }


def find_recorded_date(service_date: date, recorded_dates: Sequence[date]) -> date | None:
    """Return the nearest recorded date with the weekday of `service_date`."""
    candidates = [day for day in recorded_dates if day.weekday() == service_date.weekday()]
    return min(candidates, key=lambda day: abs(day - service_date), default=None)
