import json
from datetime import date

import pytest

from dev.replay import ReplaySource, find_recorded_date
from feed import paths
from feed.errors import FeedError
from feed.operators import HSR_FEED, TRA_FEED
from feed.tests.builders import MemorySource

RECORDED_FRIDAY = date(2026, 10, 2)
RECORDED_SATURDAY = date(2026, 10, 3)
SECOND_RECORDED_FRIDAY = date(2026, 10, 9)
RECORDED_DATES = [RECORDED_FRIDAY, RECORDED_SATURDAY, SECOND_RECORDED_FRIDAY]


def create_replay(recorded_dates):
    """Each file of the recording, except the date lists, contains its own path."""
    documents = {paths.TRA_STATIONS: paths.TRA_STATIONS}
    for feed in (TRA_FEED, HSR_FEED):
        documents[feed.dates_path] = {"TrainDates": [str(day) for day in recorded_dates]}
        documents |= {path: path for path in map(feed.get_timetable_path, recorded_dates)}
    return ReplaySource(MemorySource(documents))


def read_json(source, path):
    with source.open(path) as stream:
        return json.load(stream)


@pytest.mark.parametrize("recorded_date", RECORDED_DATES)
def test_a_recorded_date_maps_to_itself(recorded_date):
    assert find_recorded_date(recorded_date, RECORDED_DATES) == recorded_date


@pytest.mark.parametrize(
    ("service_date", "expected_date"),
    [
        (date(2027, 1, 8), SECOND_RECORDED_FRIDAY),
        (date(2027, 1, 9), RECORDED_SATURDAY),
        (date(2026, 9, 25), RECORDED_FRIDAY),
    ],
)
def test_another_date_maps_to_the_nearest_with_its_weekday(service_date, expected_date):
    assert find_recorded_date(service_date, RECORDED_DATES) == expected_date


def test_lists_the_current_dates_whose_weekday_is_recorded():
    replay = create_replay([RECORDED_SATURDAY])

    assert TRA_FEED.read_dates(replay) == [date(2027, 1, day) for day in (9, 16, 23, 30)]


@pytest.mark.parametrize("feed", [TRA_FEED, HSR_FEED])
def test_serves_the_recorded_timetable_under_the_current_date(feed):
    replay = create_replay(RECORDED_DATES)

    content = read_json(replay, feed.get_timetable_path(date(2027, 1, 9)))

    assert content == feed.get_timetable_path(RECORDED_SATURDAY)


def test_serves_undated_files_unchanged():
    replay = create_replay(RECORDED_DATES)

    assert read_json(replay, paths.TRA_STATIONS) == paths.TRA_STATIONS


def test_rejects_a_recording_without_dates():
    with pytest.raises(FeedError, match="lists no date"):
        TRA_FEED.read_dates(create_replay([]))
