"""Rows of the Station, Line and StationOfLine files."""

from pydantic import Field

from feed.fields import Code, Name, Text
from feed.reader import FeedRow


class Position(FeedRow):
    latitude: float = Field(alias="PositionLat", ge=-90, le=90)
    longitude: float = Field(alias="PositionLon", ge=-180, le=180)


class StationRow(FeedRow):
    code: Code = Field(alias="StationID")
    name: Name = Field(alias="StationName")
    position: Position = Field(alias="StationPosition")
    address: Text | None = Field(default=None, alias="StationAddress")


class LineRow(FeedRow):
    line_id: Code = Field(alias="LineID")
    name: Name = Field(alias="LineName")
    is_branch: bool = False


class LineStop(FeedRow):
    sequence: int
    station_code: Code = Field(alias="StationID")


class LineStationsRow(FeedRow):
    line_id: Code = Field(alias="LineID")
    stations: list[LineStop]

    @property
    def station_codes(self) -> list[str]:
        return [stop.station_code for stop in sorted(self.stations, key=lambda stop: stop.sequence)]
