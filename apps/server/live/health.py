"""Builds the body that `HealthSerializer` describes."""

from datetime import datetime

from live.models import DelayUpdate
from timetable.models import ImportRun, Snapshot
from timetable.snapshot.building import JsonObject


def check_health(now: datetime) -> JsonObject:
    # The snapshot is republished daily even when imports fail, so its own age would hide them.
    successful_imports = ImportRun.objects.filter(status=ImportRun.Status.SUCCEEDED)
    imported_at = successful_imports.values_list("finished_at", flat=True).first()
    delays_updated_at = DelayUpdate.objects.values_list("updated_at", flat=True).first()
    return {
        # Without the database, the queries above raise an error that becomes a 503 response.
        "database": "ok",
        "timetableVersion": Snapshot.objects.values_list("version", flat=True).first(),
        "timetableAgeSeconds": _get_age_seconds(imported_at, now),
        "delaysAgeSeconds": _get_age_seconds(delays_updated_at, now),
    }


def _get_age_seconds(instant: datetime | None, now: datetime) -> int | None:
    # The feed's clock can be ahead of the server's.
    return None if instant is None else max(int((now - instant).total_seconds()), 0)
