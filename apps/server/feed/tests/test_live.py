import pytest
from hypothesis import given
from hypothesis import strategies as st

from feed import paths
from feed.errors import FeedError
from feed.live import read_station_live_board, read_train_live_board
from feed.tests.live_feed import LiveFeed, build_delay_row, build_stop_row


def read_delay_rows(*rows):
    feed = LiveFeed()
    feed.set_delay_rows(*rows)
    return read_train_live_board(feed).rows


def read_stop_row(**fields):
    feed = LiveFeed()
    feed.set_stop_rows(build_stop_row("101", "1000", **fields))
    [row] = read_station_live_board(feed).rows
    return row


def test_reads_train_number_and_delay():
    [row] = read_delay_rows(build_delay_row("101", 4))

    assert (row.train_number, row.delay_minutes) == ("101", 4)


def test_reads_an_early_train_as_on_time():
    [row] = read_delay_rows(build_delay_row("101", -2))

    assert row.delay_minutes == 0


@pytest.mark.parametrize(
    "fields",
    [
        {"TrainNo": None},
        {"DelayTime": None},
        {"DelayTime": 1441},
        {"UpdateTime": "2027-01-08T10:00:00"},
    ],
)
def test_skips_an_invalid_row(fields):
    rows = read_delay_rows(build_delay_row("101", 4, **fields), build_delay_row("103", 0))

    assert [row.train_number for row in rows] == ["103"]


def test_logs_the_invalid_field_of_a_skipped_row(caplog):
    read_delay_rows(build_delay_row("101", "soon"))

    assert "DelayTime" in caplog.text


@given(
    field_name=st.sampled_from(["TrainNo", "DelayTime", "UpdateTime"]),
    value=st.none() | st.integers() | st.text() | st.lists(st.integers()),
)
def test_no_value_in_one_row_affects_another_row(field_name, value):
    rows = read_delay_rows(
        build_delay_row("101", 4, **{field_name: value}), build_delay_row("103", 7)
    )

    assert (rows[-1].train_number, rows[-1].delay_minutes) == ("103", 7)


def test_rejects_a_board_without_its_array():
    feed = LiveFeed()
    del feed.files[paths.TRA_TRAIN_LIVE_BOARD]["TrainLiveBoards"]

    with pytest.raises(FeedError, match="TrainLiveBoard: TrainLiveBoards is missing"):
        read_train_live_board(feed)


def test_reads_a_platform():
    assert read_stop_row(Platform="2B").platform == "2B"


@pytest.mark.parametrize("platform", ["", " ", "00", None])
def test_reads_an_empty_or_undecided_platform_as_unknown(platform):
    assert read_stop_row(Platform=platform).platform is None


@pytest.mark.parametrize(
    ("running_status", "expected"), [(None, False), (0, False), (1, False), (2, True)]
)
def test_only_running_status_2_is_cancelled(running_status, expected):
    assert read_stop_row(RunningStatus=running_status).is_cancelled is expected
