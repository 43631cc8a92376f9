import hashlib
import json
from collections.abc import Mapping
from dataclasses import dataclass
from typing import NamedTuple

from feed.timetables import Stop, TrainInfo
from timetable.importing.directions import DirectionResolver
from timetable.importing.train_types import TrainTypeRegistry
from timetable.legs import StopPattern
from timetable.models import Direction, Station


class ImportedStop(NamedTuple):
    station_id: str
    arrival_minutes: int
    departure_minutes: int
    direction: Direction
    is_cancelled: bool


class ImportedTrain(NamedTuple):
    """Compares by value, so a train that runs unchanged on many dates is stored once."""

    operator: str
    number: str
    train_type_id: str
    fare_direction: int
    has_wheelchair_seats: bool
    allows_bicycles: bool
    stops: tuple[ImportedStop, ...]

    def compute_content_hash(self) -> str:
        return hashlib.sha256(json.dumps(self).encode()).hexdigest()

    def get_stop_pattern(self) -> StopPattern:
        station_ids = tuple(stop.station_id for stop in self.stops)
        return StopPattern(self.train_type_id, self.fare_direction, station_ids)


@dataclass(frozen=True)
class TrainBuilder:
    operator: str
    stations: Mapping[str, Station]
    direction_resolver: DirectionResolver
    train_types: TrainTypeRegistry

    def build_train(self, info: TrainInfo, stops: list[Stop]) -> ImportedTrain:
        """Build a train from two or more stops, all at known stations."""
        # When an end of the run was skipped, the next stop becomes the end and loses its dwell.
        first, *intermediate, last = stops
        stops = [
            first._replace(arrival_minutes=first.departure_minutes),
            *intermediate,
            last._replace(departure_minutes=last.arrival_minutes),
        ]
        station_codes = [stop.station_code for stop in stops]
        directions = self.direction_resolver.list_directions(info, station_codes)
        return ImportedTrain(
            operator=self.operator,
            number=info.number,
            train_type_id=self.train_types.resolve_type_id(info),
            fare_direction=info.direction,
            has_wheelchair_seats=info.has_wheelchair_seats,
            allows_bicycles=info.allows_bicycles,
            stops=tuple(map(self._build_stop, stops, directions)),
        )

    def _build_stop(self, stop: Stop, direction: Direction) -> ImportedStop:
        return ImportedStop(
            station_id=self.stations[stop.station_code].id,
            arrival_minutes=stop.arrival_minutes,
            departure_minutes=stop.departure_minutes,
            direction=direction,
            is_cancelled=stop.is_cancelled,
        )
