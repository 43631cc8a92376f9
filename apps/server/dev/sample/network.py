"""Stations, lines, train types and high-speed fares, loaded from the tables in `data/`."""

import csv
from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from itertools import pairwise
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

DATA_DIRECTORY = Path(__file__).parent / "data"

OperatorId = Literal["TRA", "HSR"]


class Station(BaseModel, frozen=True):
    operator: OperatorId
    code: str
    name_zh: str
    name_en: str
    city_zh: str
    latitude: float
    longitude: float


class Line(BaseModel, frozen=True):
    operator: OperatorId
    code: str
    name_zh: str
    name_en: str
    is_branch: bool
    distances_km: dict[str, Decimal]
    """Distance from the start of the line by station code, in line order."""


class TrainType(BaseModel, frozen=True):
    operator: OperatorId
    name_en: str
    name_zh: str
    code: str
    feed_id: str
    speed_kmh: int
    stop_penalty_minutes: float
    """Running time lost to braking and accelerating for one stop."""
    dwell_minutes: int


@dataclass(frozen=True)
class Network:
    """The stations and lines of one operator."""

    stations: list[Station]
    lines: list[Line]

    def get_station_code(self, name_en: str) -> str:
        for station in self.stations:
            if station.name_en == name_en:
                return station.code
        raise ValueError(f"no station has name_en {name_en!r}")

    def trace_route(self, waypoint_names: list[str]) -> dict[str, Decimal]:
        """Return each station code along the route with its distance from the start in km."""
        route_km = {self.get_station_code(waypoint_names[0]): Decimal(0)}
        for from_name, to_name in pairwise(waypoint_names):
            from_code, to_code = self.get_station_code(from_name), self.get_station_code(to_name)
            line_km = self._find_line(from_code, to_code).distances_km
            codes = list(line_km)
            if line_km[from_code] > line_km[to_code]:
                codes.reverse()
            for code in codes[codes.index(from_code) + 1 : codes.index(to_code) + 1]:
                route_km[code] = route_km[from_code] + abs(line_km[code] - line_km[from_code])
        return route_km

    def _find_line(self, from_code: str, to_code: str) -> Line:
        for line in self.lines:
            if from_code in line.distances_km and to_code in line.distances_km:
                return line
        raise ValueError(f"no line contains both stations {from_code!r} and {to_code!r}")


@cache
def load_network(operator: OperatorId) -> Network:
    distances_by_line: dict[str, dict[str, str]] = defaultdict(dict)
    for row in _read_table("line_stations"):
        distances_by_line[row["line_code"]][row["station_code"]] = row["distance_km"]
    stations = [Station.model_validate(row) for row in _read_table("stations")]
    lines = [
        Line.model_validate({**row, "distances_km": distances_by_line[row["code"]]})
        for row in _read_table("lines")
    ]
    return Network(
        stations=[station for station in stations if station.operator == operator],
        lines=[line for line in lines if line.operator == operator],
    )


@cache
def load_train_types() -> dict[str, TrainType]:
    """Return the train types by English name."""
    return {row["name_en"]: TrainType.model_validate(row) for row in _read_table("train_types")}


def load_hsr_fares() -> dict[tuple[str, str], int]:
    """Return the adult fares in NT$ by origin and destination code."""
    fares: dict[tuple[str, str], int] = {}
    for row in _read_table("hsr_fares"):
        from_code = row.pop("from_code")
        fares |= {(from_code, to_code): int(fare) for to_code, fare in row.items() if fare}
    return fares


def _read_table(name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / f"{name}.csv").open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))
