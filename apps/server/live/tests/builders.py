from datetime import timedelta

from timetable.tests.builders import SERVICE_DATE, create_train

YESTERDAY = SERVICE_DATE - timedelta(days=1)
TOMORROW = SERVICE_DATE + timedelta(days=1)
EVERY_DATE = (YESTERDAY, SERVICE_DATE, TOMORROW)


def create_stopping_train(number, stop_times, **options):
    """Create a train whose only stop is TRA-1000, the station of the tests' boards."""
    return create_train(number, {"TRA-1000": stop_times}, **options)
