"""PostgreSQL advisory locks. They span processes and hosts, and end when their holder dies."""

from collections.abc import Iterator
from contextlib import contextmanager

import pglock
from django.db import transaction

# Any numbers that no other program locks in the same database.
IMPORT_LOCK_ID = 7_246_001
TIMETABLE_LOCK_ID = 7_246_002


class ImportInProgressError(Exception):
    pass


@contextmanager
def lock_imports() -> Iterator[None]:
    """Exclude other imports, or raise ImportInProgressError without waiting."""
    # Not a `with` block, whose savepoint would roll back the record of a failed run.
    lock = pglock.advisory(IMPORT_LOCK_ID, timeout=0)
    if not lock.acquire():
        raise ImportInProgressError("Another timetable import is running.")
    try:
        yield
    finally:
        lock.release()


def is_import_running() -> bool:
    with pglock.advisory(IMPORT_LOCK_ID, timeout=0) as is_acquired:
        return not is_acquired


@contextmanager
def lock_timetable() -> Iterator[None]:
    """Open a transaction during which no other import, cleanup or publication changes rows."""
    with transaction.atomic():
        pglock.advisory(TIMETABLE_LOCK_ID, xact=True).acquire()
        yield
