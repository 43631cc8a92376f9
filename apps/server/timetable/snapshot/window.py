from datetime import date, timedelta

# Yesterday's trains can still be running, and a search on today + 28 also reads the next date.
PAST_DAY_COUNT = 1
FUTURE_DAY_COUNT = 29


def list_snapshot_dates(today: date) -> list[date]:
    return [today + timedelta(days=days) for days in range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT + 1)]
