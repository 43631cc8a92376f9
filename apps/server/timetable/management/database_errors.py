from collections.abc import Iterator
from contextlib import contextmanager

from django.core.management.base import CommandError
from django.db import InterfaceError, OperationalError, ProgrammingError
from psycopg.errors import UndefinedTable


@contextmanager
def explain_database_errors() -> Iterator[None]:
    """Replace the traceback of an unreachable or unmigrated database with what to do."""
    try:
        yield
    except (InterfaceError, OperationalError) as error:
        cause = str(error).splitlines()[0]
        raise CommandError(f"PostgreSQL is unavailable; check DATABASE_URL ({cause}).") from error
    except ProgrammingError as error:
        if isinstance(error.__cause__, UndefinedTable):
            raise CommandError("The database has no tables. Run `manage.py migrate`.") from error
        raise
