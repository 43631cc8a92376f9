"""Builds the status of the whole network, so that the app need not name a rider's trains."""

from dataclasses import dataclass
from datetime import datetime

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Q

from live.models import ServiceAlert
from live.runs import RunKey, list_current_service_dates
from live.state import LiveState, load_live_state
from timetable.models import StopTime, Train


@dataclass(frozen=True)
class StationPlatform:
    station_id: str
    platform: str


@dataclass(frozen=True)
class Cancellation:
    station_ids: tuple[str, ...] = ()
    is_whole_run: bool = False


@dataclass(frozen=True)
class TrainStatus:
    key: RunKey
    delay_minutes: int | None
    cancellation: Cancellation
    platforms: list[StationPlatform]


@dataclass(frozen=True)
class DelayReport:
    updated_at: datetime | None
    trains: list[TrainStatus]
    alerts: list[ServiceAlert]


def build_delay_report(now: datetime) -> DelayReport:
    state = load_live_state(now)
    cancellations = _load_cancellations(state, now)
    trains = [
        TrainStatus(
            key=key,
            delay_minutes=state.delays.get(key),
            cancellation=cancellations.get(key, Cancellation()),
            platforms=[
                StationPlatform(station_id, platform)
                for station_id, platform in sorted(state.platforms[key].items())
            ],
        )
        for key in sorted({*state.delays, *state.platforms, *cancellations})
    ]
    return DelayReport(state.updated_at, trains, list(ServiceAlert.objects.exclude_stale(now)))


def _load_cancellations(state: LiveState, now: datetime) -> dict[RunKey, Cancellation]:
    """Merge the stops that the timetable cancels with those that the live data cancels."""
    runs = (
        Train.objects.filter(
            Q(id__in=StopTime.objects.filter(is_cancelled=True).values("train"))
            | Q(number__in={key.train_number for key in state.cancelled_station_ids}),
            service_days__date__in=list_current_service_dates(now),
        )
        .values_list("operator", "number", "service_days__date")
        .annotate(
            station_ids=ArrayAgg("stop_times__station_id"),
            cancelled_station_ids=ArrayAgg(
                "stop_times__station_id", filter=Q(stop_times__is_cancelled=True), default=[]
            ),
        )
    )
    cancellations = {}
    for operator, number, service_date, station_ids, timetable_cancelled_ids in runs:
        key = RunKey(operator, number, service_date)
        if cancelled_ids := state.cancelled_station_ids[key].union(timetable_cancelled_ids):
            cancellations[key] = Cancellation(
                station_ids=tuple(sorted(cancelled_ids)),
                is_whole_run=cancelled_ids.issuperset(station_ids),
            )
    return cancellations
