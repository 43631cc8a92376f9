"""Reads the stored live data, without what is stale."""

from dataclasses import dataclass, field
from datetime import datetime

from django.utils import timezone

from live.models import DelayUpdate, StopStatus, TrainDelay
from live.runs import RunKey


@dataclass(frozen=True)
class LiveState:
    updated_at: datetime | None
    delays: dict[RunKey, int]
    cancelled_station_ids: dict[RunKey, set[str]] = field(default_factory=dict)
    # The inner keys are station ids.
    platforms: dict[RunKey, dict[str, str]] = field(default_factory=dict)

    def get_cancelled_station_ids(self, key: RunKey) -> set[str]:
        return self.cancelled_station_ids.get(key, set())

    def get_platforms(self, key: RunKey) -> dict[str, str]:
        return self.platforms.get(key, {})


def load_live_state(now: datetime) -> LiveState:
    if update := DelayUpdate.objects.exclude_stale(now).first():
        state = LiveState(timezone.localtime(update.updated_at), _load_delays(now))
    else:
        state = LiveState(updated_at=None, delays={})
    for status in StopStatus.objects.exclude_stale(now):
        key = RunKey(status.operator, status.train_number, status.service_date)
        if status.is_cancelled:
            state.cancelled_station_ids.setdefault(key, set()).add(status.station_id)
        if status.platform:
            state.platforms.setdefault(key, {})[status.station_id] = status.platform
    return state


def _load_delays(now: datetime) -> dict[RunKey, int]:
    return {
        RunKey(delay.operator, delay.train_number, delay.service_date): delay.delay_minutes
        for delay in TrainDelay.objects.exclude_stale(now)
    }
