from datetime import date
from itertools import pairwise

import pytest

from dev.sample.network import load_network
from dev.sample.patterns import ServicePattern
from dev.sample.source import SampleSource
from dev.sample.trains import expand_pattern, list_trains, list_trains_on
from feed.errors import FeedError
from feed.operators import HSR_FEED, TRA_FEED

FRIDAY = date(2027, 1, 8)
SATURDAY = date(2027, 1, 9)

parametrize_operator = pytest.mark.parametrize("operator", ["TRA", "HSR"])


def expand_outbound(**fields):
    pattern = ServicePattern(
        train_type="Local",
        first_number=1,
        departures={"outbound": "06:00", "inbound": "07:00", "headway_minutes": 30, "count": 2},
        **fields,
    )
    return list(expand_pattern(pattern, is_outbound=True))


@pytest.mark.parametrize("feed", [TRA_FEED, HSR_FEED])
def test_lists_yesterday_to_28_days_ahead(feed):
    dates = feed.read_dates(SampleSource())

    assert (dates[0], dates[-1], len(dates)) == (date(2027, 1, 7), date(2027, 2, 5), 30)


def test_has_no_timetable_outside_its_dates():
    with pytest.raises(FeedError, match="2027-02-06"):
        SampleSource().open(TRA_FEED.get_timetable_path(date(2027, 2, 6)))


@parametrize_operator
@pytest.mark.parametrize("service_date", [FRIDAY, SATURDAY])
def test_serves_every_station_every_day(operator, service_date):
    trains = list_trains_on(operator, service_date)

    served_codes = {stop.station_code for train in trains for stop in train.stops}

    assert served_codes == {station.code for station in load_network(operator).stations}


@pytest.mark.parametrize(("operator", "real_train_count"), [("TRA", 930), ("HSR", 180)])
def test_runs_at_about_the_real_frequency(operator, real_train_count):
    assert len(list_trains_on(operator, FRIDAY)) == pytest.approx(real_train_count, rel=0.1)


@parametrize_operator
def test_train_numbers_are_unique(operator):
    numbers = [train.number for train in list_trains(operator)]

    assert len(set(numbers)) == len(numbers)


@parametrize_operator
def test_weekdays_and_weekends_each_have_their_own_trains(operator):
    friday_numbers = {train.number for train in list_trains_on(operator, FRIDAY)}
    saturday_numbers = {train.number for train in list_trains_on(operator, SATURDAY)}

    assert friday_numbers - saturday_numbers
    assert saturday_numbers - friday_numbers


@parametrize_operator
def test_time_passes_between_stops(operator):
    assert all(
        previous_stop.departure_minutes < stop.arrival_minutes
        for train in list_trains(operator)
        for previous_stop, stop in pairwise(train.stops)
    )


def test_trip_line_follows_the_route():
    rows = TRA_FEED.read_trains(SampleSource(), FRIDAY)

    trip_lines = {row.info.number: row.info.trip_line for row in rows}

    assert trip_lines.items() >= {"201": 0, "101": 1, "131": 2, "2601": 3}.items()


def test_a_pattern_repeats_at_its_headway():
    trains = expand_outbound(route=["Taipei", "Banqiao"])

    departures = [(train.number, train.stops[0].departure_minutes) for train in trains]

    assert departures == [(1, 360), (3, 390)]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"route": ["Taipei", "Taipeh"]}, "no station has name_en 'Taipeh'"),
        ({"route": ["Taipei", "Hualien"]}, "no line contains both"),
        ({"route": ["Taipei", "Banqiao"], "stops": ["Tainan"]}, "outside its route"),
    ],
)
def test_rejects_an_impossible_pattern(fields, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        expand_outbound(**fields)
