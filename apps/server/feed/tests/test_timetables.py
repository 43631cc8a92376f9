from itertools import accumulate

import pytest
from hypothesis import given, strategies

from feed.errors import FeedError
from feed.operators import TRA_FEED
from feed.tests.builders import SERVICE_DATE, MemorySource, build_tra_train

PATH = TRA_FEED.get_timetable_path(SERVICE_DATE)

json_values = strategies.recursive(
    strategies.none()
    | strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | strategies.text(),
    lambda children: (
        strategies.lists(children) | strategies.dictionaries(strategies.text(), children)
    ),
    max_leaves=3,
)


def parse_train(train):
    [row] = TRA_FEED.read_trains(MemorySource({PATH: {"TrainTimetables": [train]}}), SERVICE_DATE)
    return row


def parse_times(stops):
    row = parse_train(build_tra_train(stops=stops))
    return [(stop.arrival_minutes, stop.departure_minutes) for stop in row.list_stops()]


def format_time(minutes):
    return f"{minutes // 60 % 24:02}:{minutes % 60:02}"


def test_adds_a_day_when_time_wraps_between_stops():
    assert parse_times({"A": "23:50", "B": "00:10"}) == [(1430, 1430), (1450, 1450)]


def test_adds_a_day_when_time_wraps_within_a_stop():
    times = parse_times({"A": "23:40", "B": ("23:52", "00:01"), "C": "00:10"})

    assert times[1:] == [(1432, 1441), (1450, 1450)]


def test_train_that_starts_before_dawn_stays_on_its_service_date():
    assert parse_times({"A": "00:30", "B": "01:00"}) == [(30, 30), (60, 60)]


@pytest.mark.parametrize("arrival", ["23:58", None, ""])
def test_ignores_the_arrival_at_the_first_stop(arrival):
    assert parse_times({"A": (arrival, "00:02"), "B": "00:30"})[0] == (2, 2)


@pytest.mark.parametrize("departure", ["00:02", None, ""])
def test_ignores_the_departure_at_the_last_stop(departure):
    assert parse_times({"A": "23:00", "B": ("23:58", departure)})[1] == (1438, 1438)


def test_intermediate_stop_with_one_time_uses_it_for_both():
    assert parse_times({"A": "01:00", "B": (None, "01:10"), "C": "01:20"})[1] == (70, 70)


@pytest.mark.parametrize("time_text", ["00:05", "0:05", "00:05:30", "24:05"])
def test_accepts_each_spelling_of_a_time(time_text):
    assert parse_times({"A": "23:50", "B": time_text})[1] == (1445, 1445)


@pytest.mark.parametrize("time_text", ["25:00", "08:60", "0800", "soon"])
def test_invalid_time_error_names_the_field_and_value(time_text):
    with pytest.raises(FeedError, match=f"row 1: StopTimes.1.ArrivalTime = '{time_text}'"):
        parse_times({"A": "08:00", "B": time_text})


def test_refuses_a_stop_with_no_time():
    with pytest.raises(FeedError, match="the stop at B has no ArrivalTime or DepartureTime"):
        parse_times({"A": "08:00", "B": (None, None)})


def test_null_flag_is_false():
    assert parse_train(build_tra_train(BikeFlag=None)).info.allows_bicycles is False


def test_orders_stops_by_sequence():
    train = build_tra_train(stops={"A": "08:00", "B": "08:10"})
    train["StopTimes"].reverse()

    assert [stop.station_code for stop in parse_train(train).list_stops()] == ["A", "B"]


@pytest.mark.parametrize(
    ("info_fields", "is_charter"),
    [
        ({}, False),
        ({"ServiceType": 1}, False),
        ({"ServiceType": 2}, False),
        ({"ServiceType": 3}, True),
        ({"ServiceType": 4}, True),
        ({"TrainTypeName": {"Zh_tw": "自強(商務專開列車)"}}, True),
        ({"TrainTypeName": {"Zh_tw": "莒光(郵輪式列車)"}}, True),
    ],
)
def test_detects_charter_and_cruise_trains(info_fields, is_charter):
    assert parse_train(build_tra_train(**info_fields)).info.is_charter == is_charter


@given(
    strategies.integers(0, 1439),
    strategies.lists(strategies.integers(0, 300), min_size=1, max_size=30),
)
def test_recovers_any_ascending_times_from_their_clock_times(start_minutes, intervals):
    minutes = list(accumulate(intervals, initial=start_minutes))

    times = parse_times({str(index): format_time(value) for index, value in enumerate(minutes)})

    assert times == [(value, value) for value in minutes]


@given(strategies.data(), json_values)
def test_any_field_value_gives_ascending_times_or_a_feed_error(data, value):
    train = build_tra_train(stops={"A": "08:00", "B": "08:10", "C": "08:20"})
    target = data.draw(strategies.sampled_from([train, train["TrainInfo"], *train["StopTimes"]]))
    target[data.draw(strategies.sampled_from(sorted(target)))] = value

    try:
        stops = parse_train(train).list_stops()
    except FeedError:
        stops = []

    times = [time for stop in stops for time in (stop.arrival_minutes, stop.departure_minutes)]
    assert times == sorted(times)
