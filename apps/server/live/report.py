"""Builds the body that `DelayReportSerializer` describes.

It covers the whole network, so that the app need not name a rider's trains.
"""

from collections.abc import Set
from dataclasses import dataclass
from datetime import datetime

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Q

from live.models import ServiceAlert
from live.runs import RunKey, list_current_service_dates
from live.state import LiveState, load_live_state
from timetable.models import StopTime, Train
from timetable.snapshot.building import JsonObject


@dataclass(frozen=True)
class Cancellation:
    station_ids: Set[str] = frozenset()
    is_whole_run: bool = False


def build_delay_report(now: datetime) -> JsonObject:
    state = load_live_state(now)
    cancellations = _load_cancellations(state, now)
    alerts = ServiceAlert.objects.exclude_stale(now)
    return {
        "updatedAt": state.updated_at,
        "trains": [
            _build_train_status(key, state, cancellations.get(key, Cancellation()))
            for key in sorted({*state.delays, *state.platforms, *cancellations})
        ],
        "alerts": list(alerts.values("id", "operator", "severity", "title", "description")),
    }


def _build_train_status(key: RunKey, state: LiveState, cancellation: Cancellation) -> JsonObject:
    return {
        "operator": key.operator,
        "trainNumber": key.train_number,
        "serviceDate": key.service_date,
        "delayMinutes": state.delays.get(key),
        "isCancelled": cancellation.is_whole_run,
        "cancelledStationIds": sorted(cancellation.station_ids),
        "platforms": [
            {"stationId": station_id, "platform": platform}
            for station_id, platform in sorted(state.get_platforms(key).items())
        ],
    }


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
        if cancelled_ids := state.get_cancelled_station_ids(key).union(timetable_cancelled_ids):
            cancellations[key] = Cancellation(cancelled_ids, cancelled_ids.issuperset(station_ids))
    return cancellations
