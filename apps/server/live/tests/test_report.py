from datetime import timedelta
from unittest.mock import ANY

import pytest

from feed.tests.live_feed import build_delay_row, build_stop_row
from live.refresh import refresh_alerts
from live.tests.builders import create_stopping_train
from timetable.tests.builders import SERVICE_DATE, create_train

STOPS = {"TRA-0990": "09:55", "TRA-1000": "10:05", "TRA-1020": "10:15"}
EMPTY_REPORT = {"updatedAt": None, "trains": [], "alerts": []}


def test_is_empty_before_the_first_refresh(get_json):
    create_train("101", STOPS)

    assert get_json("/delays") == EMPTY_REPORT


def test_merges_every_source_into_one_status_per_run(get_json, report_delays, report_stops):
    create_train("101", STOPS, cancelled_station_ids=["TRA-0990"])
    report_delays(build_delay_row("101", 4))
    report_stops(
        build_stop_row("101", "1000", Platform="3A"), build_stop_row("101", "1020", RunningStatus=2)
    )

    assert get_json("/delays")["trains"] == [
        {
            "operator": "TRA",
            "trainNumber": "101",
            "serviceDate": "2027-01-08",
            "delayMinutes": 4,
            "isCancelled": False,
            "cancelledStationIds": ["TRA-0990", "TRA-1020"],
            "platforms": [{"stationId": "TRA-1000", "platform": "3A"}],
        }
    ]


def test_reports_the_time_of_the_delays(get_json, report_delays):
    report_delays()

    assert get_json("/delays")["updatedAt"] == "2027-01-08T10:00:00+08:00"


def test_lists_a_train_on_time(get_json, report_delays):
    create_train("101", STOPS)
    report_delays(build_delay_row("101", 0))

    assert [train["delayMinutes"] for train in get_json("/delays")["trains"]] == [0]


def test_delay_is_null_when_only_a_platform_is_known(get_json, report_stops):
    create_train("101", STOPS)
    report_stops(build_stop_row("101", "1000", Platform="3A"))

    assert [train["delayMinutes"] for train in get_json("/delays")["trains"]] == [None]


def test_lists_a_timetable_cancellation_without_live_data(get_json):
    create_train("101", STOPS, is_cancelled=True)

    [train] = get_json("/delays")["trains"]

    assert (train["isCancelled"], train["cancelledStationIds"]) == (True, list(STOPS))


@pytest.mark.parametrize(
    ("station_codes", "expected"), [(["1000"], False), (["1000", "1020"], True)]
)
def test_run_is_cancelled_once_the_feed_cancels_its_remaining_stops(
    get_json, report_stops, station_codes, expected
):
    create_train("101", STOPS, cancelled_station_ids=["TRA-0990"])
    report_stops(*(build_stop_row("101", code, RunningStatus=2) for code in station_codes))

    assert [train["isCancelled"] for train in get_json("/delays")["trains"]] == [expected]


def test_lists_the_cancellations_of_yesterday_to_tomorrow(get_json):
    dates = [SERVICE_DATE + timedelta(days=day_offset) for day_offset in range(-2, 3)]
    create_stopping_train("101", "10:30", dates=dates, is_cancelled=True)

    service_dates = [train["serviceDate"] for train in get_json("/delays")["trains"]]

    assert service_dates == ["2027-01-07", "2027-01-08", "2027-01-09"]


def test_omits_stale_live_data(get_json, set_clock, feed, report_delays, report_stops):
    create_train("101", STOPS)
    report_delays(build_delay_row("101", 4))
    report_stops(build_stop_row("101", "1020", Platform="3A"))
    feed.set_tra_alerts({"Title": "Signal fault", "Status": 2})
    refresh_alerts(feed)

    set_clock("10:06")

    assert get_json("/delays") == EMPTY_REPORT


def test_alert_has_every_documented_field(get_json, feed):
    feed.set_tra_alerts({"Title": "號誌故障", "Description": "列車延誤", "Status": 2})
    refresh_alerts(feed)

    [alert] = get_json("/delays")["alerts"]

    assert alert == {
        "id": ANY,
        "operator": "TRA",
        "severity": "disrupted",
        "title": "號誌故障",
        "description": "列車延誤",
    }


def test_lists_the_most_severe_alert_first(get_json, feed):
    feed.set_tra_alerts({"Title": "Typhoon", "Status": 0})
    feed.set_hsr_alerts({"Title": "Strong wind", "Status": "▲"})
    refresh_alerts(feed)

    severities = [alert["severity"] for alert in get_json("/delays")["alerts"]]

    assert severities == ["stopped", "disrupted"]
