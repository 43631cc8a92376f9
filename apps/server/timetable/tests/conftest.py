from datetime import datetime

import pytest
from django.db import connection

from timetable.locks import IMPORT_LOCK_ID


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-08T09:00:00+08:00"))


@pytest.fixture
def second_connection(db):
    """A cursor in another database session, as another process would have."""
    database = connection.copy()
    with database.cursor() as cursor:
        yield cursor
    database.close()


@pytest.fixture
def running_import(second_connection):
    second_connection.execute("SELECT pg_advisory_lock(%s)", [IMPORT_LOCK_ID])
    yield
    second_connection.execute("SELECT pg_advisory_unlock_all()")


@pytest.fixture
def configure_feed(monkeypatch):
    def set_source(source):
        for module_name in ("timetable.importing.run", "timetable.views"):
            monkeypatch.setattr(f"{module_name}.create_configured_source", lambda: source)

    return set_source
