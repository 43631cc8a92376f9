"""Reads the operators' service alerts."""

from collections.abc import Iterable
from dataclasses import dataclass

from pydantic import Field

from feed import paths
from feed.reader import FeedRow, read_rows
from feed.source import FeedSource

# TRA's Status is a number and THSR's is a symbol. Any other value is a disruption.
NORMAL_STATUSES = ("1", "", None)
STOPPED_STATUSES = ("0", "X")


@dataclass(frozen=True)
class Alert:
    title: str
    description: str
    is_service_stopped: bool


class AlertRow(FeedRow):
    # StartTime is not read: THSR sends the year 1, which overflows on conversion to UTC.
    title: str
    description: str | None = None
    status: str | None = Field(default=None, coerce_numbers_to_str=True)


def read_tra_alerts(source: FeedSource) -> list[Alert]:
    return _list_alerts(read_rows(source, paths.TRA_ALERTS, AlertRow, array_name="Alerts"))


def read_hsr_alerts(source: FeedSource) -> list[Alert]:
    return _list_alerts(read_rows(source, paths.HSR_ALERTS, AlertRow, array_name=None))


def _list_alerts(rows: Iterable[AlertRow]) -> list[Alert]:
    alerts = (
        Alert(row.title, row.description or "", is_service_stopped=row.status in STOPPED_STATUSES)
        for row in rows
        if row.status not in NORMAL_STATUSES
    )
    return list(dict.fromkeys(alerts))
