import pytest
from django.utils import timezone

from live.tests.builders import EVERY_DATE
from live.tests.snapshot_board import list_served_arrivals, list_snapshot_arrivals
from timetable.defaults import create_default_booking_sites
from timetable.snapshot.publishing import publish_snapshot
from timetable.tests.builders import create_train


@pytest.fixture(autouse=True)
def create_timetable(db):
    reversing_stops = {"TRA-1000": "09:50", "TRA-1020": ("09:58", "10:02"), "TRA-1080": "12:00"}
    overnight_stops = {"TRA-1080": "23:40", "TRA-1020": ("23:58", "24:06"), "TRA-1000": "24:20"}
    early_stops = {"HSR-1000": "00:30", "HSR-1010": "00:40"}
    create_train("101", reversing_stops, dates=EVERY_DATE, directions="SSN")
    create_train("152", overnight_stops, dates=EVERY_DATE, directions="NNN")
    create_train("0101", early_stops, dates=EVERY_DATE, cancelled_station_ids=["HSR-1010"])
    create_default_booking_sites()


@pytest.mark.parametrize("clock_time", ["00:05", "10:00", "23:50"])
def test_live_board_agrees_with_the_snapshot(get_json, set_clock, clock_time):
    set_clock(clock_time)
    publish_snapshot()
    snapshot = get_json("/timetable")
    expected = list_snapshot_arrivals(snapshot, timezone.now())

    assert expected
    assert list_served_arrivals(snapshot, get_json) == expected
