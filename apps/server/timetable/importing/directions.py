"""Labels each stop northbound or southbound.

TRA publishes only clockwise (0) and counter-clockwise (1) round the island, so the label belongs
to a train at a station: a clockwise train runs north along the west coast and south along the east.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from feed.timetables import TrainInfo
from timetable.importing.lines import ImportedLine
from timetable.models import Direction

# Whether the feed's Direction 0 is northbound. At a junction the first listed line decides.
IS_ZERO_NORTHBOUND_BY_LINE = {
    "WL": True,
    "EL": False,
    "WL-C": True,
    "NW": True,
    "LJ": True,
    "JJ": True,
    "SH": True,
    "SU": False,
    "PX": False,
    "SA": False,
    "THSR": False,
}
SOUTH_LINK_LINE_ID = "SL"
# Dawu. South Link codes ascend from Pingtung on the west coast to Taitung on the east coast.
SOUTH_LINK_FIRST_EASTERN_CODE = "5190"
# These trains turn between the mountain line (WL) and the coast line (WL-C).
CHENGZHUI_TRIP_LINE = 3


class DirectionResolver:
    def __init__(self, lines: Iterable[ImportedLine]) -> None:
        self._line_ids_by_code: defaultdict[str, set[str]] = defaultdict(set)
        for line in lines:
            for station in line.stations:
                self._line_ids_by_code[station.code].add(line.id)

    def list_directions(self, train: TrainInfo, station_codes: Sequence[str]) -> list[Direction]:
        orientations = [self._is_zero_northbound(code, train.trip_line) for code in station_codes]
        # A station on no known line takes the label of the stop before it, or else after it.
        is_zero_northbound = next((value for value in orientations if value is not None), True)
        directions = []
        for orientation in orientations:
            if orientation is not None:
                is_zero_northbound = orientation
            is_northbound = is_zero_northbound == (train.direction == 0)
            directions.append(Direction.NORTH if is_northbound else Direction.SOUTH)
        return directions

    def _is_zero_northbound(self, station_code: str, trip_line: int | None) -> bool | None:
        line_ids = self._line_ids_by_code[station_code]
        if trip_line == CHENGZHUI_TRIP_LINE and "WL" in line_ids and "WL-C" not in line_ids:
            return False
        for line_id, is_zero_northbound in IS_ZERO_NORTHBOUND_BY_LINE.items():
            if line_id in line_ids:
                return is_zero_northbound
        if SOUTH_LINK_LINE_ID in line_ids:
            return station_code < SOUTH_LINK_FIRST_EASTERN_CODE
        return None
