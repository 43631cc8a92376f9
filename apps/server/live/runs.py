"""A run is one train on one service date."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, datetime, time, timedelta
from typing import NamedTuple, TypeVar

from django.db.models import Max, Min
from django.utils import timezone

from feed.live import LiveRow
from timetable.models import Operator, Train

RowT = TypeVar("RowT", bound=LiveRow)

# A row further than this from every run belongs to a date whose timetable is missing.
MAX_DISTANCE_TO_RUN = timedelta(hours=12)


class RunKey(NamedTuple):
    operator: str
    train_number: str
    service_date: date


class ScheduledRun(NamedTuple):
    key: RunKey
    start_at: datetime
    end_at: datetime

    def get_distance(self, instant: datetime) -> timedelta:
        return max(self.start_at - instant, instant - self.end_at, timedelta(0))


def list_current_service_dates(now: datetime) -> list[date]:
    """Return yesterday, today and tomorrow: trains, like the board's window, pass midnight."""
    today = timezone.localdate(now)
    return [today + timedelta(days=day_offset) for day_offset in (-1, 0, 1)]


def get_scheduled_instant(service_date: date, minutes: int) -> datetime:
    midnight = datetime.combine(service_date, time.min, timezone.get_default_timezone())
    return midnight + timedelta(minutes=minutes)


def get_minutes_after_midnight(service_date: date, instant: datetime) -> int:
    return (instant - get_scheduled_instant(service_date, 0)) // timedelta(minutes=1)


def match_rows_to_runs(rows: Collection[RowT], now: datetime) -> list[tuple[RunKey, RowT]]:
    """Pair each TRA row with the run whose scheduled interval is nearest its update time.

    Live rows have no service date. The result is ordered from the oldest row to the newest, and
    omits the trains that the timetable lacks.
    """
    runs_by_number = _load_scheduled_runs({row.train_number for row in rows}, now)
    matches = []
    for row in sorted(rows, key=lambda row: row.updated_at):
        distances = [
            (distance, run.key)
            for run in runs_by_number[row.train_number]
            if (distance := run.get_distance(row.updated_at)) <= MAX_DISTANCE_TO_RUN
        ]
        if distances:
            _, nearest_key = min(distances)
            matches.append((nearest_key, row))
    return matches


def _load_scheduled_runs(
    train_numbers: Collection[str], now: datetime
) -> defaultdict[str, list[ScheduledRun]]:
    intervals = (
        Train.objects.filter(
            operator=Operator.TRA,
            number__in=train_numbers,
            service_days__date__in=list_current_service_dates(now),
        )
        .values_list("number", "service_days__date")
        .annotate(Min("stop_times__departure_minutes"), Max("stop_times__arrival_minutes"))
    )
    runs_by_number = defaultdict(list)
    for number, service_date, start_minutes, end_minutes in intervals:
        runs_by_number[number].append(
            ScheduledRun(
                key=RunKey(Operator.TRA, number, service_date),
                start_at=get_scheduled_instant(service_date, start_minutes),
                end_at=get_scheduled_instant(service_date, end_minutes),
            )
        )
    return runs_by_number
