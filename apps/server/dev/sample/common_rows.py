"""Feed rows that have the same shape for both operators."""

from dev.feed_format import JsonObject, build_name, format_time
from dev.sample.network import Line, Station
from dev.sample.trains import Train


def build_station_row(station: Station) -> JsonObject:
    return {
        "StationID": station.code,
        "StationName": build_name(station.name_zh, station.name_en),
        "StationPosition": {"PositionLon": station.longitude, "PositionLat": station.latitude},
        "StationAddress": station.city_zh,
    }


def build_line_stations_row(line: Line) -> JsonObject:
    return {
        "LineID": line.code,
        "Stations": [
            {"Sequence": sequence, "StationID": code, "CumulativeDistance": float(distance_km)}
            for sequence, (code, distance_km) in enumerate(line.distances_km.items(), start=1)
        ],
    }


def build_stop_time_rows(train: Train) -> list[JsonObject]:
    return [
        {
            "StopSequence": sequence,
            "StationID": stop.station_code,
            "ArrivalTime": format_time(stop.arrival_minutes),
            "DepartureTime": format_time(stop.departure_minutes),
        }
        for sequence, stop in enumerate(train.stops, start=1)
    ]
