"""Builds the status of the whole network, so that the app need not name a rider's trains."""

from dataclasses import dataclass
from datetime import datetime

from django.contrib.postgres.aggregates import ArrayAgg

from live.models import ServiceAlert
from live.runs import RunKey, list_current_service_dates
from live.state import load_live_state
from timetable.models import Train


@dataclass(frozen=True)
class StationPlatform:
    station_id: str
    platform: str


@dataclass(frozen=True)
class TrainStatus:
    key: RunKey
    delay_minutes: int | None
    is_cancelled: bool
    cancelled_station_ids: list[str]
    platforms: list[StationPlatform]


@dataclass(frozen=True)
class DelayReport:
    updated_at: datetime | None
    trains: list[TrainStatus]
    alerts: list[ServiceAlert]


@dataclass(frozen=True)
class TimetableCancellation:
    is_whole_run: bool = False
    station_ids: frozenset[str] = frozenset()


def build_delay_report(now: datetime) -> DelayReport:
    state = load_live_state(now)
    cancellations = _load_timetable_cancellations(now)
    keys = {*state.delays, *state.cancelled_station_ids, *state.platforms, *cancellations}

    trains = []
    for key in sorted(keys):
        cancellation = cancellations.get(key, TimetableCancellation())
        cancelled_station_ids = cancellation.station_ids | state.cancelled_station_ids[key]
        trains.append(
            TrainStatus(
                key=key,
                delay_minutes=state.delays.get(key),
                is_cancelled=cancellation.is_whole_run,
                cancelled_station_ids=sorted(cancelled_station_ids),
                platforms=[
                    StationPlatform(station_id, platform)
                    for station_id, platform in sorted(state.platforms[key].items())
                ],
            )
        )
    return DelayReport(state.updated_at, trains, list(ServiceAlert.objects.exclude_stale(now)))


def _load_timetable_cancellations(now: datetime) -> dict[RunKey, TimetableCancellation]:
    rows = (
        Train.objects.filter(
            stop_times__is_cancelled=True, service_days__date__in=list_current_service_dates(now)
        )
        .values_list("operator", "number", "service_days__date", "is_cancelled")
        .annotate(station_ids=ArrayAgg("stop_times__station_id"))
    )
    return {
        RunKey(operator, number, service_date): TimetableCancellation(
            is_whole_run, frozenset(station_ids)
        )
        for operator, number, service_date, is_whole_run, station_ids in rows
    }
