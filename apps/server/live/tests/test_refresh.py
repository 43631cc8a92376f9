from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress

import pytest
from django.db import connection

from feed import paths
from feed.errors import FeedError
from feed.tests.live_feed import build_delay_row, build_instant, build_stop_row
from live.models import ServiceAlert, StopStatus, TrainDelay
from live.refresh import refresh_alerts, refresh_delays
from live.tests.builders import EVERY_DATE, TOMORROW, YESTERDAY, create_stopping_train
from timetable.tests.builders import SERVICE_DATE, create_train

pytestmark = pytest.mark.django_db


class TestServiceDate:
    @pytest.mark.parametrize(
        ("start_time", "end_time", "clock_time", "expected"),
        [
            ("09:00", "11:00", "10:00", SERVICE_DATE),
            ("22:00", "24:30", "00:10", YESTERDAY),
            ("22:00", "23:50", "00:20", YESTERDAY),
            ("22:00", "24:30", "21:55", SERVICE_DATE),
            ("00:05", "02:00", "23:58", TOMORROW),
            ("06:00", "23:00", "22:30", SERVICE_DATE),
        ],
    )
    def test_is_that_of_the_nearest_run(
        self, set_clock, report_delays, start_time, end_time, clock_time, expected
    ):
        create_train("101", {"TRA-1000": start_time, "TRA-4400": end_time}, dates=EVERY_DATE)
        set_clock(clock_time)

        report_delays(build_delay_row("101", 5))

        assert TrainDelay.objects.get().service_date == expected

    def test_is_not_that_of_a_run_a_day_away(self, report_delays):
        create_stopping_train("101", "10:00", dates=[TOMORROW])

        report_delays(build_delay_row("101", 5))

        assert not TrainDelay.objects.exists()


class TestDelays:
    @pytest.fixture(autouse=True)
    def train(self):
        return create_stopping_train("101", "10:00")

    def test_takes_the_newest_row_of_a_train(self, report_delays):
        report_delays(
            build_delay_row("101", 3, UpdateTime=build_instant("09:58")),
            build_delay_row("101", 5, UpdateTime=build_instant("09:59")),
            build_delay_row("101", 9, UpdateTime=build_instant("09:57")),
        )

        assert TrainDelay.objects.get().delay_minutes == 5

    def test_takes_the_newest_row_of_a_stop(self, report_stops):
        report_stops(
            build_stop_row("101", "1000", Platform="2", UpdateTime=build_instant("09:59")),
            build_stop_row("101", "1000", Platform="1", UpdateTime=build_instant("09:58")),
        )

        assert StopStatus.objects.get().platform == "2"

    def test_accepts_a_station_that_the_train_passes(self, report_delays):
        report_delays(build_delay_row("101", 5, StationID="1010"))

        assert TrainDelay.objects.get().delay_minutes == 5

    def test_skips_a_train_that_the_timetable_lacks(self, report_delays):
        report_delays(build_delay_row("7001", 5))

        assert not TrainDelay.objects.exists()

    def test_skips_a_row_dated_in_the_year_1(self, report_delays):
        report_delays(build_delay_row("101", 5, UpdateTime="0001-01-01T00:00:00+08:06"))

        assert not TrainDelay.objects.exists()

    def test_removes_a_train_that_left_the_feed(self, report_delays):
        report_delays(build_delay_row("101", 5))

        report_delays()

        assert not TrainDelay.objects.exists()

    def test_are_stored_when_only_the_station_board_fails(self, feed, report_delays):
        del feed.files[paths.TRA_STATION_LIVE_BOARD]

        with suppress(FeedError):
            report_delays(build_delay_row("101", 5))

        assert TrainDelay.objects.get().delay_minutes == 5

    def test_error_names_every_failed_file(self, feed):
        feed.files.clear()

        with pytest.raises(FeedError, match=r"TrainLiveBoard: .*StationLiveBoard: "):
            refresh_delays(feed)


class TestAlerts:
    @pytest.fixture
    def stored_alert(self, feed):
        feed.set_tra_alerts({"Title": "Typhoon", "Status": 2})
        refresh_alerts(feed)
        return ServiceAlert.objects.get()

    def test_unchanged_alert_keeps_its_id(self, feed, stored_alert):
        refresh_alerts(feed)

        assert ServiceAlert.objects.get().id == stored_alert.id

    def test_changed_alert_gets_a_new_id(self, feed, stored_alert):
        feed.set_tra_alerts({"Title": "Typhoon", "Status": 0})

        refresh_alerts(feed)

        assert ServiceAlert.objects.get().id != stored_alert.id

    @pytest.mark.usefixtures("stored_alert")
    def test_normal_operation_removes_the_alert(self, feed):
        feed.set_tra_alerts({"Title": "Normal", "Status": 1})

        refresh_alerts(feed)

        assert not ServiceAlert.objects.exists()

    def test_one_operator_is_stored_when_the_other_fails(self, feed):
        del feed.files[paths.TRA_ALERTS]
        feed.set_hsr_alerts({"Title": "Earthquake", "Status": "X"})

        with suppress(FeedError):
            refresh_alerts(feed)

        assert ServiceAlert.objects.get().operator == "HSR"


@pytest.mark.django_db(transaction=True)
def test_overlapping_refreshes_store_each_row_once(feed):
    create_stopping_train("101", "10:00")
    feed.set_stop_rows(build_stop_row("101", "1000", Platform="1"))

    def refresh_in_thread():
        with closing(connection):
            refresh_delays(feed)

    with ThreadPoolExecutor() as executor:
        for future in [executor.submit(refresh_in_thread) for _ in range(4)]:
            future.result()

    assert StopStatus.objects.count() == 1
