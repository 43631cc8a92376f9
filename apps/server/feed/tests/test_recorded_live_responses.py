import pytest

from feed import paths
from feed.alerts import read_hsr_alerts, read_tra_alerts
from feed.live import read_station_live_board, read_train_live_board
from feed.tests.builders import MemorySource

pytestmark = pytest.mark.reference

FILE_NAMES = {
    paths.TRA_TRAIN_LIVE_BOARD: "tra-train-live-board.json",
    paths.TRA_STATION_LIVE_BOARD: "tra-station-live-board.json",
    paths.TRA_ALERTS: "tra-alert.json",
    paths.HSR_ALERTS: "thsr-alert.json",
}


@pytest.fixture
def source(reference_data_directory):
    directory = reference_data_directory / "responses"
    return MemorySource(
        {path: (directory / name).read_bytes() for path, name in FILE_NAMES.items()}
    )


def test_parses_the_train_live_board(source):
    [row] = read_train_live_board(source).rows

    assert (row.train_number, row.delay_minutes) == ("103", 1)


def test_parses_the_station_live_board(source):
    rows = read_station_live_board(source).rows

    assert [
        (row.train_number, row.station_code, row.platform, row.is_cancelled) for row in rows
    ] == [
        ("270", "1020", None, False),
        ("193", "1020", None, False),
    ]


@pytest.mark.parametrize("read_alerts", [read_tra_alerts, read_hsr_alerts])
def test_normal_day_has_no_alert(source, read_alerts):
    assert read_alerts(source) == []
