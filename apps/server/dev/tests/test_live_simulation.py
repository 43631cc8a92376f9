"""The simulated live files, read through the real refresh and the public API."""

from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.live_simulation.source import SimulatedLiveSource
from dev.live_simulation.train_states import calculate_delay_minutes, is_train_cancelled
from dev.refreshing import refresh_live_data
from dev.sample.source import SampleSource
from timetable.tests.builders import create_train

TODAY = date(2027, 1, 8)
LATE_TRAIN_NUMBER = "1309"
CANCELLED_TRAIN_NUMBER = "1208"
MORNING_STOPS = {"TRA-0900": "08:10", "TRA-1000": "09:05", "TRA-3300": "11:30"}


@pytest.fixture
def fetch_report(db, client):
    def fetch():
        refresh_live_data(SimulatedLiveSource(SampleSource()))
        return client.get("/delays").json()

    return fetch


def test_an_instant_always_has_the_same_delay(fetch_report):
    create_train(LATE_TRAIN_NUMBER, MORNING_STOPS, dates=[TODAY])

    assert fetch_report()["trains"][0]["delayMinutes"] == 16


def test_a_delay_changes_over_time(fetch_report, time_machine):
    create_train(LATE_TRAIN_NUMBER, MORNING_STOPS, dates=[TODAY])
    first_delay = fetch_report()["trains"][0]["delayMinutes"]

    time_machine.shift(5 * 60)

    assert fetch_report()["trains"][0]["delayMinutes"] != first_delay


@given(train_number=st.integers(1, 9999).map(str), clock_minutes=st.integers(0, 1600))
def test_a_delay_changes_by_at_most_one_minute_per_minute(train_number, clock_minutes):
    delay = calculate_delay_minutes(train_number, TODAY, clock_minutes)
    next_delay = calculate_delay_minutes(train_number, TODAY, clock_minutes + 1)

    assert abs(next_delay - delay) <= 1


def test_a_train_has_no_status_before_it_starts(fetch_report):
    create_train(LATE_TRAIN_NUMBER, {"TRA-1000": "10:00", "TRA-3300": "12:00"}, dates=[TODAY])

    assert fetch_report()["trains"] == []


def test_reports_a_train_of_yesterday_after_midnight(fetch_report, time_machine):
    create_train("123", {"TRA-1000": "23:00", "TRA-3300": "25:00"}, dates=[TODAY])
    time_machine.move_to("2027-01-09T00:30:00+08:00")

    assert fetch_report()["trains"][0]["serviceDate"] == "2027-01-08"


def test_reports_a_cancellation_before_the_train_starts(fetch_report):
    create_train(CANCELLED_TRAIN_NUMBER, {"TRA-1000": "10:00", "TRA-3300": "12:00"}, dates=[TODAY])

    assert fetch_report()["trains"][0]["isCancelled"]


def test_cancels_about_one_train_in_a_hundred():
    cancelled_count = sum(is_train_cancelled(str(number), TODAY) for number in range(5000))

    assert cancelled_count == pytest.approx(50, abs=20)


def test_reports_the_platform_of_an_imminent_stop_at_a_main_station(fetch_report):
    create_train(LATE_TRAIN_NUMBER, MORNING_STOPS, dates=[TODAY], directions="SSS")

    platforms = fetch_report()["trains"][0]["platforms"]

    assert platforms == [{"stationId": "TRA-1000", "platform": "1A"}]


@pytest.mark.parametrize(("clock_time", "expected_count"), [("14:59", 0), ("15:00", 1)])
def test_has_an_alert_in_the_disruption_hour(
    fetch_report, time_machine, clock_time, expected_count
):
    time_machine.move_to(f"{TODAY}T{clock_time}:00+08:00")

    assert len(fetch_report()["alerts"]) == expected_count
