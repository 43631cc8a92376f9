"""Reads the stored live data, without what is stale."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime

from live.models import DelayUpdate, StopStatus, TrainDelay
from live.runs import RunKey
from timetable.models import Station


@dataclass(frozen=True)
class LiveState:
    updated_at: datetime | None
    delays: dict[RunKey, int]
    cancelled_station_ids: defaultdict[RunKey, set[str]]
    platforms: defaultdict[RunKey, dict[str, str]]
    """Each run's platforms, by station id."""


def load_live_state(now: datetime, station: Station | None = None) -> LiveState:
    """Return the delays of all runs, with the stop statuses at `station` or at every station."""
    updated_at = DelayUpdate.objects.exclude_stale(now).values_list("updated_at", flat=True).first()
    delays = _load_delays(now) if updated_at else {}
    state = LiveState(updated_at, delays, defaultdict(set), defaultdict(dict))

    statuses = StopStatus.objects.exclude_stale(now)
    if station is not None:
        statuses = statuses.filter(station_id=station.id)
    for status in statuses:
        key = RunKey(status.operator, status.train_number, status.service_date)
        if status.is_cancelled:
            state.cancelled_station_ids[key].add(status.station_id)
        if status.platform:
            state.platforms[key][status.station_id] = status.platform
    return state


def _load_delays(now: datetime) -> dict[RunKey, int]:
    rows = TrainDelay.objects.exclude_stale(now).values_list(
        "operator", "train_number", "service_date", "delay_minutes"
    )
    return {
        RunKey(operator, train_number, service_date): delay_minutes
        for operator, train_number, service_date, delay_minutes in rows
    }
