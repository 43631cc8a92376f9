import pytest

from feed.alerts import Alert, read_hsr_alerts, read_tra_alerts
from feed.tests.live_feed import LiveFeed


def read_tra_rows(*rows):
    feed = LiveFeed()
    feed.set_tra_alerts(*rows)
    return read_tra_alerts(feed)


def read_hsr_rows(*rows):
    feed = LiveFeed()
    feed.set_hsr_alerts(*rows)
    return read_hsr_alerts(feed)


def test_normal_tra_operation_is_no_alert():
    assert read_tra_rows({"Title": "Normal", "Status": 1}) == []


@pytest.mark.parametrize("status", ["", " ", None])
def test_normal_hsr_operation_is_no_alert(status):
    assert read_hsr_rows({"Title": "Normal", "Status": status}) == []


@pytest.mark.parametrize(("status", "is_service_stopped"), [(0, True), (2, False)])
def test_reads_a_tra_alert(status, is_service_stopped):
    alerts = read_tra_rows({"Title": "Typhoon", "Description": "East coast", "Status": status})

    assert alerts == [Alert("Typhoon", "East coast", is_service_stopped)]


@pytest.mark.parametrize(("status", "is_service_stopped"), [("X", True), ("▲", False)])
def test_reads_an_hsr_alert(status, is_service_stopped):
    alerts = read_hsr_rows({"Title": "Earthquake", "Status": status})

    assert alerts == [Alert("Earthquake", "", is_service_stopped)]


def test_reads_an_unknown_status_as_a_disruption():
    [alert] = read_tra_rows({"Title": "Works", "Status": 3})

    assert not alert.is_service_stopped


def test_accepts_a_start_time_in_the_year_1():
    row = {"Title": "Earthquake", "Status": "X", "StartTime": "0001-01-01T00:00:00+08:06"}

    assert len(read_hsr_rows(row)) == 1


def test_lists_a_repeated_alert_once():
    row = {"Title": "Typhoon", "Status": 2}

    assert len(read_tra_rows(row, row)) == 1
