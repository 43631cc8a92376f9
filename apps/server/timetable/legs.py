"""The legs that trains offer. Only their fares are stored: a few percent of the fare file."""

from collections.abc import Iterable
from itertools import combinations
from typing import NamedTuple

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import QuerySet

from timetable.models import Train


class StopPattern(NamedTuple):
    train_type_id: str
    fare_direction: int
    station_ids: tuple[str, ...]


class Leg(NamedTuple):
    """The fields that identify a Fare."""

    train_type_id: str
    fare_direction: int
    origin_id: str
    destination_id: str


def fetch_stop_patterns(trains: QuerySet[Train]) -> set[StopPattern]:
    rows = trains.annotate(
        station_ids=ArrayAgg("stop_times__station_id", order_by="stop_times__sequence")
    ).values_list("train_type_id", "fare_direction", "station_ids")
    return {
        StopPattern(train_type_id, fare_direction, tuple(station_ids))
        for train_type_id, fare_direction, station_ids in rows.distinct()
    }


def collect_legs(patterns: Iterable[StopPattern]) -> set[Leg]:
    return {
        Leg(pattern.train_type_id, pattern.fare_direction, origin_id, destination_id)
        for pattern in patterns
        for origin_id, destination_id in combinations(pattern.station_ids, 2)
    }
