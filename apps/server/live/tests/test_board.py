import pytest

from feed.tests.live_feed import build_delay_row, build_instant, build_stop_row
from live.tests.builders import EVERY_DATE, TOMORROW, create_stopping_train
from timetable.tests.builders import create_station, create_train


def test_arrival_has_every_documented_field(get_json, report_delays):
    stops = {"TRA-0990": "10:00", "TRA-1000": ("10:10", "10:12"), "TRA-1020": "10:20"}
    create_train("123", stops, type_id="Tze-Chiang", directions="SNS")
    report_delays(build_delay_row("123", 3))

    assert get_json("/live", stationId="TRA-1000") == {
        "arrivals": [
            {
                "stationId": "TRA-1000",
                "trainNumber": "123",
                "type": "Tze-Chiang",
                "direction": "N",
                "scheduledAt": "2027-01-08T10:10:00+08:00",
                "delayMinutes": 3,
                "terminusId": "TRA-1020",
                "serviceDate": "2027-01-08",
                "isCancelled": False,
                "platform": None,
            }
        ],
        "delaysUpdatedAt": "2027-01-08T10:00:00+08:00",
    }


def test_station_without_trains_has_an_empty_board(get_json):
    create_station("TRA-1000")

    assert get_json("/live", stationId="TRA-1000") == {"arrivals": [], "delaysUpdatedAt": None}


def test_orders_by_time_and_then_train_number(get_column):
    for number, stop_time in [("1", "10:30"), ("9", "10:10"), ("10", "10:10")]:
        create_stopping_train(number, stop_time)

    assert get_column("trainNumber") == ["10", "9", "1"]


class TestWindow:
    @pytest.mark.parametrize(
        ("stop_time", "is_listed"),
        [("09:59", False), ("10:00", True), ("12:00", True), ("12:01", False)],
    )
    def test_spans_the_current_minute_to_120_minutes_later(
        self, get_column, set_clock, stop_time, is_listed
    ):
        create_stopping_train("101", stop_time)
        set_clock("10:00:59")

        assert ("101" in get_column("trainNumber")) is is_listed

    def test_keeps_a_train_that_stands_at_the_platform(self, get_column):
        create_stopping_train("101", ("09:57", "10:00"))

        assert get_column("trainNumber") == ["101"]

    def test_omits_a_train_of_another_date(self, get_column):
        create_stopping_train("101", "10:30", dates=[TOMORROW])

        assert get_column("trainNumber") == []

    @pytest.mark.parametrize(
        ("clock_time", "stop_time", "expected"),
        [
            ("23:50", "24:10", ("2027-01-08", "2027-01-09T00:10:00+08:00")),
            ("23:50", "00:10", ("2027-01-09", "2027-01-09T00:10:00+08:00")),
            ("00:05", "24:10", ("2027-01-07", "2027-01-08T00:10:00+08:00")),
        ],
    )
    def test_crosses_midnight(self, get_json, set_clock, clock_time, stop_time, expected):
        create_stopping_train("101", stop_time, dates=EVERY_DATE)
        set_clock(clock_time)

        [arrival] = get_json("/live", stationId="TRA-1000")["arrivals"]

        assert (arrival["serviceDate"], arrival["scheduledAt"]) == expected

    @pytest.mark.parametrize(("delay_minutes", "is_listed"), [(17, False), (18, True)])
    def test_keeps_a_late_train_until_its_expected_departure(
        self, get_column, report_delays, delay_minutes, is_listed
    ):
        create_stopping_train("101", ("09:40", "09:42"))
        report_delays(build_delay_row("101", delay_minutes))

        assert ("101" in get_column("trainNumber")) is is_listed

    def test_keeps_a_train_that_is_late_past_midnight(self, get_column, set_clock, report_delays):
        create_stopping_train("101", "23:55", dates=EVERY_DATE)
        set_clock("00:05")
        report_delays(build_delay_row("101", 15))

        assert get_column("serviceDate") == ["2027-01-07"]

    def test_a_late_train_keeps_no_other_departed_train(self, get_column, report_delays):
        create_stopping_train("101", "09:40")
        create_stopping_train("103", "09:50")
        report_delays(build_delay_row("101", 30))

        assert get_column("trainNumber") == ["101"]


class TestDelay:
    @pytest.fixture(autouse=True)
    def train(self, db):
        return create_stopping_train("101", "10:30")

    def test_is_zero_for_a_train_on_time(self, get_column, report_delays):
        report_delays(build_delay_row("101", 0))

        assert get_column("delayMinutes") == [0]

    def test_is_null_for_a_train_that_the_feed_omits(self, get_column, report_delays):
        report_delays()

        assert get_column("delayMinutes") == [None]

    def test_is_null_for_an_hsr_train_with_the_same_number(self, get_column, report_delays):
        create_train("101", {"HSR-1000": "10:30"})
        report_delays(build_delay_row("101", 9))

        assert get_column("delayMinutes", "HSR-1000") == [None]

    @pytest.mark.parametrize(("clock_time", "expected"), [("10:05:00", 4), ("10:05:01", None)])
    def test_is_stale_after_5_minutes(
        self, get_column, set_clock, report_delays, clock_time, expected
    ):
        report_delays(build_delay_row("101", 4))
        set_clock(clock_time)

        assert get_column("delayMinutes") == [expected]

    def test_is_null_when_its_own_row_is_stale(self, get_column, report_delays):
        report_delays(build_delay_row("101", 4, UpdateTime=build_instant("09:54")))

        assert get_column("delayMinutes") == [None]

    def test_is_null_when_the_feed_repeats_stale_operator_data(self, get_column, report_delays):
        report_delays(build_delay_row("101", 4), SrcUpdateTime=build_instant("09:54"))

        assert get_column("delayMinutes") == [None]

    def test_update_time_is_null_when_stale(self, get_json, set_clock, report_delays):
        report_delays()
        set_clock("10:06")

        assert get_json("/live", stationId="TRA-1000")["delaysUpdatedAt"] is None

    def test_update_time_is_set_when_no_train_runs(self, get_json, report_delays):
        report_delays()

        assert get_json("/live", stationId="TRA-1000")["delaysUpdatedAt"] is not None


class TestStopStatus:
    def test_marks_a_train_that_the_timetable_cancels(self, get_column):
        create_stopping_train("101", "10:30", is_cancelled=True)

        assert get_column("isCancelled") == [True]

    def test_marks_only_the_stop_that_the_timetable_cancels(self, get_column):
        stops = {"TRA-1000": "10:30", "TRA-1020": "10:40"}
        create_train("101", stops, cancelled_station_ids=["TRA-1020"])

        assert [get_column("isCancelled", station_id) for station_id in stops] == [[False], [True]]

    def test_marks_only_the_stop_that_the_feed_cancels(self, get_column, report_stops):
        stops = {"TRA-1000": "10:05", "TRA-1020": "10:15"}
        create_train("101", stops)
        report_stops(build_stop_row("101", "1000", RunningStatus=2))

        assert [get_column("isCancelled", station_id) for station_id in stops] == [[True], [False]]

    def test_shows_the_platform_at_this_station(self, get_column, report_stops):
        create_train("101", {"TRA-1000": "10:05", "TRA-1020": "10:15"})
        report_stops(
            build_stop_row("101", "1000", Platform="3A"),
            build_stop_row("101", "1020", Platform="2B"),
        )

        assert get_column("platform") == ["3A"]

    def test_omits_a_stale_platform(self, get_column, set_clock, report_stops):
        create_stopping_train("101", "10:30")
        report_stops(build_stop_row("101", "1000", Platform="3A"))
        set_clock("10:06")

        assert get_column("platform") == [None]
