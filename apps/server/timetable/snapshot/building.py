"""Writes the body that `timetable.serializers.TimetableSnapshotSerializer` describes.

Every list has a fixed order and no database id appears, so equal content gives an equal version.
"""

import hashlib
import json
from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import date
from itertools import groupby
from typing import Any

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import QuerySet

from timetable.legs import Leg, collect_legs, fetch_stop_patterns
from timetable.locks import lock_timetable
from timetable.models import (
    BookingSite,
    Fare,
    Line,
    Operator,
    ServiceDay,
    Station,
    StationPair,
    Train,
    TrainType,
)
from timetable.snapshot.window import list_snapshot_dates

FORMAT_VERSION = 1
VERSION_LENGTH = 16

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class SnapshotContent:
    version: str
    start_date: date
    is_sample: bool
    body: bytes


def build_snapshot(today: date) -> SnapshotContent:
    dates = list_snapshot_dates(today)
    start_date = dates[0]
    with lock_timetable():
        days = ServiceDay.objects.filter(date__in=dates)
        day_offsets = _fetch_day_offsets(days, start_date)
        trains = Train.objects.filter(id__in=days.values("trains"))
        stations = list(Station.objects.filter(is_served=True))
        station_indexes = {station.id: index for index, station in enumerate(stations)}
        lines = list(_build_lines(station_indexes))
        is_sample = days.filter(is_sample=True).exists()
        content = {
            "formatVersion": FORMAT_VERSION,
            "isSample": is_sample,
            "startDate": start_date.isoformat(),
            "operators": [_build_operator(operator, days) for operator in Operator],
            "stations": [_build_station(station, lines) for station in stations],
            "lines": lines,
            "stationPairs": _build_station_pairs(),
            "trainTypes": _build_train_types(),
            "trains": _build_trains(trains, day_offsets, station_indexes),
            "fares": list(_build_fares(trains, station_indexes)),
        }
    version = hashlib.sha256(_encode_json(content)).hexdigest()[:VERSION_LENGTH]
    body = _encode_json({"version": version, **content})
    return SnapshotContent(version, start_date, is_sample, body)


def _encode_json(content: JsonObject) -> bytes:
    return json.dumps(content, ensure_ascii=False, separators=(",", ":")).encode()


def _fetch_day_offsets(days: QuerySet[ServiceDay], start_date: date) -> dict[int, list[int]]:
    day_offsets = defaultdict(list)
    for train_id, service_date in days.order_by("date").values_list("trains", "date"):
        day_offsets[train_id].append((service_date - start_date).days)
    return day_offsets


def _build_operator(operator: Operator, days: QuerySet[ServiceDay]) -> JsonObject:
    booking_site = BookingSite.objects.get(operator=operator)
    return {
        "id": operator,
        "coveredDates": [day.date.isoformat() for day in days.filter(operator=operator)],
        "bookingUrlZh": booking_site.url_zh,
        "bookingUrlEn": booking_site.url_en,
    }


def _build_station(station: Station, lines: list[JsonObject]) -> JsonObject:
    return {
        "id": station.id,
        "operator": station.operator,
        "code": station.code,
        "nameZh": station.name_zh,
        "nameEn": station.name_en,
        "cityZh": station.city_zh,
        "cityEn": station.city_en,
        "lat": station.latitude,
        "lng": station.longitude,
        "lineIds": [line["id"] for line in lines if station.id in line["stationIds"]],
    }


def _build_lines(station_indexes: Mapping[str, int]) -> Iterator[JsonObject]:
    for line in Line.objects.prefetch_related("line_stations"):
        station_ids = [
            line_station.station_id
            for line_station in line.line_stations.all()
            if line_station.station_id in station_indexes
        ]
        if station_ids:
            yield {
                "id": line.id,
                "operator": line.operator,
                "nameZh": line.name_zh,
                "nameEn": line.name_en,
                "stationIds": station_ids,
            }


def _build_station_pairs() -> list[JsonObject]:
    pairs = StationPair.objects.filter(tra_station__is_served=True, hsr_station__is_served=True)
    return [
        {
            "traId": pair.tra_station_id,
            "hsrId": pair.hsr_station_id,
            "walkMinutes": pair.walk_minutes,
        }
        for pair in pairs
    ]


def _build_train_types() -> list[JsonObject]:
    return [
        {
            "id": train_type.id,
            "nameZh": train_type.name_zh,
            "nameEn": train_type.id,
            "category": train_type.category,
            "isBookable": train_type.is_bookable,
            "acceptsIcCard": train_type.accepts_ic_card,
        }
        for train_type in TrainType.objects.all()
    ]


def _aggregate_stops(field_name: str) -> ArrayAgg:
    return ArrayAgg(f"stop_times__{field_name}", order_by="stop_times__sequence")


def _build_trains(
    trains: QuerySet[Train],
    day_offsets: Mapping[int, list[int]],
    station_indexes: Mapping[str, int],
) -> list[JsonObject]:
    trains_with_stops = trains.annotate(
        station_ids=_aggregate_stops("station_id"),
        arrival_minutes=_aggregate_stops("arrival_minutes"),
        departure_minutes=_aggregate_stops("departure_minutes"),
        directions=_aggregate_stops("direction"),
        cancellation_flags=_aggregate_stops("is_cancelled"),
    )
    return [
        {
            "operator": train.operator,
            "number": train.number,
            "type": train.train_type_id,
            "fareDirection": train.fare_direction,
            "dayOffsets": day_offsets[train.id],
            "stationIndexes": [station_indexes[station_id] for station_id in train.station_ids],
            "arrivalMinutes": train.arrival_minutes,
            "departureMinutes": train.departure_minutes,
            "directions": "".join(train.directions),
            "cancelledStopIndexes": [
                index for index, is_cancelled in enumerate(train.cancellation_flags) if is_cancelled
            ],
            "hasWheelchairSeats": train.has_wheelchair_seats,
            "allowsBicycles": train.allows_bicycles,
        }
        for train in trains_with_stops.order_by("operator", "number", "content_hash")
    ]


def _build_fares(
    trains: QuerySet[Train], station_indexes: Mapping[str, int]
) -> Iterator[JsonObject]:
    prices = {
        Leg(*leg_fields): adult_ntd
        for *leg_fields, adult_ntd in Fare.objects.values_list(*Leg._fields, "adult_ntd")
    }
    priced_legs = sorted(collect_legs(fetch_stop_patterns(trains)) & prices.keys())
    for (train_type_id, fare_direction, origin_id), group in groupby(
        priced_legs, key=lambda leg: (leg.train_type_id, leg.fare_direction, leg.origin_id)
    ):
        legs = list(group)
        yield {
            "type": train_type_id,
            "fareDirection": fare_direction,
            "fromIndex": station_indexes[origin_id],
            "toIndexes": [station_indexes[leg.destination_id] for leg in legs],
            "adultNtd": [prices[leg] for leg in legs],
        }
