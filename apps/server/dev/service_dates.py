"""The dates that a development timetable covers."""

from datetime import date, timedelta

from django.utils import timezone

FUTURE_DAY_COUNT = 28


def list_current_service_dates() -> list[date]:
    """Return yesterday to `FUTURE_DAY_COUNT` days after today, in Taiwan."""
    today = timezone.localdate()
    return [today + timedelta(days=offset) for offset in range(-1, FUTURE_DAY_COUNT + 1)]
