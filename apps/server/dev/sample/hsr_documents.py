"""The high-speed railway's files of the sample feed."""

from datetime import date

from dev.feed_format import JsonObject, build_fare_row
from dev.sample.common_rows import build_line_stations_row, build_station_row, build_stop_time_rows
from dev.sample.network import load_hsr_fares, load_network
from dev.sample.trains import list_trains_on

SOUTHBOUND = 0
NORTHBOUND = 1


def build_stations() -> list[JsonObject]:
    return [
        {**build_station_row(station), "LocationCity": station.city_zh}
        for station in load_network("HSR").stations
    ]


def build_line_stations() -> list[JsonObject]:
    return [build_line_stations_row(line) for line in load_network("HSR").lines]


def build_timetable(service_date: date) -> list[JsonObject]:
    return [
        {
            "TrainDate": service_date.isoformat(),
            "DailyTrainInfo": {
                "TrainNo": f"{train.number:04}",
                "Direction": SOUTHBOUND if train.is_outbound else NORTHBOUND,
            },
            "StopTimes": build_stop_time_rows(train),
        }
        for train in list_trains_on("HSR", service_date)
    ]


def build_fares() -> list[JsonObject]:
    return [
        {
            **build_fare_row(from_code, to_code, adult_ntd),
            # Station codes increase from north to south.
            "Direction": SOUTHBOUND if from_code < to_code else NORTHBOUND,
        }
        for (from_code, to_code), adult_ntd in load_hsr_fares().items()
    ]
