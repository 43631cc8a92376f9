import pytest

from config.caching import result_cache
from feed.tests.live_feed import LiveFeed, build_instant
from live.refresh import refresh_delays


@pytest.fixture
def set_clock(time_machine):
    """Freeze the clock at 10:00 on the builders' service date; calls move it."""

    def move_clock(*args):
        time_machine.move_to(build_instant(*args).timestamp(), tick=False)

    move_clock("10:00")
    return move_clock


@pytest.fixture
def enable_result_cache(settings):
    settings.RESULT_CACHE_SECONDS = 600
    yield
    result_cache.clear()


@pytest.fixture
def feed(set_clock):
    return LiveFeed()


@pytest.fixture
def report_delays(db, feed):
    def store_rows(*rows, **fields):
        feed.set_delay_rows(*rows, **fields)
        refresh_delays(feed)

    return store_rows


@pytest.fixture
def report_stops(db, feed):
    def store_rows(*rows):
        feed.set_stop_rows(*rows)
        refresh_delays(feed)

    return store_rows


@pytest.fixture
def get_json(db, client, set_clock):
    def request_json(path, **query):
        response = client.get(path, query)
        assert response.status_code == 200, response.content
        return response.json()

    return request_json


@pytest.fixture
def get_column(get_json):
    """Return one field of each arrival on a station's board."""

    def request_column(field_name, station_id="TRA-1000"):
        board = get_json("/live", stationId=station_id)
        return [arrival[field_name] for arrival in board["arrivals"]]

    return request_column
