"""PostgreSQL advisory locks. They span processes and hosts, and end when their holder dies."""

from collections.abc import Iterator
from contextlib import contextmanager

import pglock
from django.db import transaction

IMPORT_LOCK_NAME = "timetable.import"
TIMETABLE_LOCK_NAME = "timetable.rows"


class ImportInProgressError(Exception):
    pass


@contextmanager
def lock_imports() -> Iterator[None]:
    """Exclude other imports, or raise ImportInProgressError without waiting."""
    with pglock.advisory(IMPORT_LOCK_NAME, timeout=0) as is_acquired:
        if not is_acquired:
            raise ImportInProgressError("Another timetable import is running.")
        yield


def is_import_running() -> bool:
    with pglock.advisory(IMPORT_LOCK_NAME, timeout=0) as is_acquired:
        return not is_acquired


@contextmanager
def lock_timetable() -> Iterator[None]:
    """Open a transaction during which no other import, cleanup or publication changes rows."""
    with transaction.atomic():
        pglock.advisory(TIMETABLE_LOCK_NAME, xact=True).acquire()
        yield
