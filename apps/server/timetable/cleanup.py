"""Removes the rows and files that nothing reads any more."""

from datetime import timedelta

from django.core.files.storage import default_storage
from django.utils import timezone

from timetable.locks import lock_timetable
from timetable.models import ImportRun, ServiceDay, Snapshot, Train
from timetable.models.publishing import SNAPSHOT_DIRECTORY
from timetable.snapshot.window import list_snapshot_dates

# More than one, so that a request which has just read the previous row still finds its file.
RETAINED_SNAPSHOT_COUNT = 3
IMPORT_RUN_RETENTION = timedelta(days=90)


def delete_expired_data() -> None:
    with lock_timetable():
        first_date = list_snapshot_dates(timezone.localdate())[0]
        ServiceDay.objects.filter(date__lt=first_date).delete()
        delete_unscheduled_trains()
        ImportRun.objects.filter(started_at__lt=timezone.now() - IMPORT_RUN_RETENTION).delete()
        Snapshot.objects.exclude(id__in=Snapshot.objects.all()[:RETAINED_SNAPSHOT_COUNT]).delete()
        _delete_unreferenced_snapshot_files()


def delete_unscheduled_trains() -> None:
    Train.objects.filter(service_days=None).delete()


def _delete_unreferenced_snapshot_files() -> None:
    """Also covers the file of an import that was killed before it committed."""
    referenced_paths = set(Snapshot.objects.values_list("file", flat=True))
    _, file_names = default_storage.listdir(SNAPSHOT_DIRECTORY)
    for path in {f"{SNAPSHOT_DIRECTORY}/{name}" for name in file_names} - referenced_paths:
        default_storage.delete(path)
