"""The conventional railway's files of the sample feed."""

from datetime import date
from decimal import Decimal
from itertools import combinations
from typing import NamedTuple

from dev.feed_format import JsonObject, build_fare_row, build_name
from dev.sample.common_rows import build_line_stations_row, build_station_row, build_stop_time_rows
from dev.sample.network import TrainType, load_network
from dev.sample.tariff import calculate_fare
from dev.sample.trains import Train, list_trains, list_trains_on

CLOCKWISE = 0
COUNTERCLOCKWISE = 1
FARE_DIRECTION_NAMES = {CLOCKWISE: "順行", COUNTERCLOCKWISE: "逆行"}

# `TripLine` tells the parallel lines between Zhunan and Changhua apart.
TRIP_LINE_NONE = 0
TRIP_LINE_MOUNTAIN = 1
TRIP_LINE_COAST = 2
TRIP_LINE_CHENGZHUI = 3
CHENGGONG_CODE = "3350"
ZHUIFEN_CODE = "2260"
ZAOQIAO_CODE = "3140"
TANWEN_CODE = "2110"


class FareKey(NamedTuple):
    train_type: TrainType
    direction: int
    from_code: str
    to_code: str


def build_stations() -> JsonObject:
    return {"Stations": [build_station_row(station) for station in load_network("TRA").stations]}


def build_lines() -> JsonObject:
    rows = [
        {
            "LineID": line.code,
            "LineName": build_name(line.name_zh, line.name_en),
            "IsBranch": line.is_branch,
        }
        for line in load_network("TRA").lines
    ]
    return {"Lines": rows}


def build_line_stations() -> JsonObject:
    return {"StationOfLines": [build_line_stations_row(line) for line in load_network("TRA").lines]}


def build_timetable(service_date: date) -> JsonObject:
    rows = [
        {"TrainInfo": _build_train_info(train), "StopTimes": build_stop_time_rows(train)}
        for train in list_trains_on("TRA", service_date)
    ]
    return {"TrainDate": service_date.isoformat(), "TrainTimetables": rows}


def build_fares() -> JsonObject:
    rows = []
    for key, distance_km in _measure_fare_distances().items():
        adult_ntd = calculate_fare(key.train_type.name_en, distance_km)
        rows.append(
            {
                **build_fare_row(key.from_code, key.to_code, adult_ntd),
                "Direction": FARE_DIRECTION_NAMES[key.direction],
                "TrainType": int(key.train_type.code),
                "TravelDistance": float(distance_km),
            }
        )
    return {"ODFares": rows}


def _measure_fare_distances() -> dict[FareKey, Decimal]:
    """Return the shortest distance of every ride that some train offers."""
    # Trains of one pattern and direction share their stops, so one of them is enough.
    trains = {
        (train.pattern.first_number, train.is_outbound): train for train in list_trains("TRA")
    }
    distances_km: dict[FareKey, Decimal] = {}
    for train in trains.values():
        for from_code, to_code in combinations((stop.station_code for stop in train.stops), 2):
            key = FareKey(train.train_type, _get_direction(train), from_code, to_code)
            distance_km = train.route_km[to_code] - train.route_km[from_code]
            distances_km[key] = min(distance_km, distances_km.get(key, distance_km))
    return distances_km


def _build_train_info(train: Train) -> JsonObject:
    return {
        "TrainNo": str(train.number),
        "Direction": _get_direction(train),
        "TrainTypeID": train.train_type.feed_id,
        "TrainTypeCode": train.train_type.code,
        "TrainTypeName": build_name(train.train_type.name_zh, train.train_type.name_en),
        "TripLine": _get_trip_line(train),
        "WheelChairFlag": int(train.pattern.has_wheelchair_seats),
        "BikeFlag": int(train.pattern.allows_bicycles),
        "SuspendedFlag": 0,
    }


def _get_direction(train: Train) -> int:
    return COUNTERCLOCKWISE if train.is_outbound else CLOCKWISE


def _get_trip_line(train: Train) -> int:
    uses_mountain_line = ZAOQIAO_CODE in train.route_km or CHENGGONG_CODE in train.route_km
    uses_coast_line = TANWEN_CODE in train.route_km or ZHUIFEN_CODE in train.route_km
    if uses_mountain_line and uses_coast_line:
        return TRIP_LINE_CHENGZHUI
    if uses_coast_line:
        return TRIP_LINE_COAST
    return TRIP_LINE_MOUNTAIN if uses_mountain_line else TRIP_LINE_NONE
