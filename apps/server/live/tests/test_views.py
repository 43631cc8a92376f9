import pytest

from feed.tests.live_feed import build_delay_row, build_stop_row
from live.tests.builders import create_stopping_train
from timetable.tests.builders import create_station, create_train

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("url", ["/live", "/live?stationId="])
def test_missing_station_id_is_400(client, url):
    response = client.get(url)

    assert response.status_code == 400
    assert response.json() == {
        "code": "invalid",
        "message": "stationId: This parameter is required.",
    }


@pytest.mark.parametrize("station_id", ["TRA-9999", "1000", "臺北", "TRA-1000\0"])
def test_unknown_station_id_is_404(client, station_id):
    response = client.get("/live", {"stationId": station_id})

    assert response.status_code == 404
    assert response.json() == {
        "code": "unknown_station",
        "message": f"stationId {station_id!r} names no station.",
    }


def test_hidden_station_is_404(client):
    create_station("TRA-1001", is_served=False)

    assert client.get("/live?stationId=TRA-1001").status_code == 404


@pytest.mark.parametrize(("is_enabled", "expected"), [(False, None), (True, "/ws/live")])
def test_announces_the_socket_only_when_it_is_enabled(client, settings, is_enabled, expected):
    create_station("TRA-1000")
    settings.LIVE_SOCKET_ENABLED = is_enabled

    assert client.get("/live?stationId=TRA-1000").headers.get("X-Live-Socket") == expected


@pytest.mark.parametrize("url", ["/live?stationId=TRA-1000", "/delays"])
@pytest.mark.parametrize("train_count", [1, 10])
def test_query_count_is_constant(
    client, django_assert_num_queries, report_delays, report_stops, url, train_count
):
    numbers = [str(number) for number in range(train_count)]
    for number in numbers:
        create_stopping_train(number, "10:30")
    report_delays(*(build_delay_row(number, 2) for number in numbers))
    report_stops(*(build_stop_row(number, "1000", Platform="1") for number in numbers))

    with django_assert_num_queries(5):
        client.get(url)


@pytest.mark.usefixtures("enable_result_cache")
@pytest.mark.parametrize(
    ("first_url", "next_url"),
    [
        ("/delays", "/delays"),
        ("/live?stationId=TRA-1000", "/live?stationId=TRA-1020"),
        ("/live?stationId=TRA-1000", "/live?stationId=TRA-9999"),
    ],
)
def test_cached_body_needs_no_query(client, django_assert_num_queries, first_url, next_url):
    create_train("101", {"TRA-1000": "10:30", "TRA-1020": "10:40"})
    client.get(first_url)

    with django_assert_num_queries(0):
        client.get(next_url)
