"""Freezes the server's clock for browser tests and checks on recorded dates."""

from contextlib import AbstractContextManager, nullcontext
from datetime import datetime

import time_machine
from django.conf import settings
from django.core.management import CommandError
from django.utils import timezone


def apply_frozen_time() -> AbstractContextManager[object]:
    """Return a context in which the clock stands at FROZEN_TIME, if that is set."""
    if not settings.FROZEN_TIME:
        return nullcontext()
    try:
        instant = datetime.fromisoformat(settings.FROZEN_TIME)
    except ValueError as error:
        raise CommandError(
            f"FROZEN_TIME must be an ISO 8601 instant such as 2027-01-08T09:00+08:00, "
            f"not {settings.FROZEN_TIME!r}."
        ) from error
    if timezone.is_naive(instant):
        instant = timezone.make_aware(instant)
    # Given a datetime, time-machine would also change the process's time zone.
    return time_machine.travel(instant.timestamp(), tick=False)
