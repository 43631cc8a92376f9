from dataclasses import dataclass
from datetime import datetime

from live.models import DelayUpdate
from timetable.models import ImportRun, Snapshot


@dataclass(frozen=True)
class Health:
    timetable_version: str | None
    timetable_age_seconds: int | None
    delays_age_seconds: int | None
    # An unavailable database fails the queries, and the response is then a 503 error.
    database: str = "ok"


def check_health(now: datetime) -> Health:
    # The snapshot is republished daily even when imports fail, so its own age would hide them.
    successful_imports = ImportRun.objects.filter(status=ImportRun.Status.SUCCEEDED)
    imported_at = successful_imports.values_list("finished_at", flat=True).first()
    delays_updated_at = DelayUpdate.objects.values_list("updated_at", flat=True).first()
    return Health(
        timetable_version=Snapshot.objects.values_list("version", flat=True).first(),
        timetable_age_seconds=_get_age_seconds(imported_at, now),
        delays_age_seconds=_get_age_seconds(delays_updated_at, now),
    )


def _get_age_seconds(instant: datetime | None, now: datetime) -> int | None:
    # The feed's clock can be ahead of the server's.
    return None if instant is None else max(int((now - instant).total_seconds()), 0)
