"""The files that make up each operator's timetable."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date

from feed import paths
from feed.fares import FareRow
from feed.fields import Name
from feed.network import LineRow, LineStationsRow, StationRow
from feed.reader import MAX_FILE_BYTES, Row, read_document, read_rows
from feed.source import FeedSource
from feed.timetables import HsrTrainRow, TrainDatesDocument, TrainRow, TraTrainRow

MAX_FARE_FILE_BYTES = 2_500_000_000

_HSR_LINE = LineRow(LineID="THSR", LineName=Name(Zh_tw="台灣高鐵", En="High Speed Rail"))


@dataclass(frozen=True)
class OperatorFeed:
    operator: str
    stations_path: str
    # HSR has one line and publishes no file of line names.
    lines_path: str | None
    line_stations_path: str
    dates_path: str
    fares_path: str
    get_timetable_path: Callable[[date], str]
    train_row_type: type[TrainRow]
    # TRA wraps each array in an object; HSR sends the bare array.
    has_envelope: bool

    def read_stations(self, source: FeedSource) -> list[StationRow]:
        return list(self._read_rows(source, self.stations_path, StationRow, "Stations"))

    def read_lines(self, source: FeedSource) -> list[LineRow]:
        if self.lines_path is None:
            return [_HSR_LINE]
        return list(self._read_rows(source, self.lines_path, LineRow, "Lines"))

    def read_line_stations(self, source: FeedSource) -> list[LineStationsRow]:
        path = self.line_stations_path
        return list(self._read_rows(source, path, LineStationsRow, "StationOfLines"))

    def read_dates(self, source: FeedSource) -> list[date]:
        return sorted(set(read_document(source, self.dates_path, TrainDatesDocument).train_dates))

    def read_trains(self, source: FeedSource, service_date: date) -> Iterator[TrainRow]:
        path = self.get_timetable_path(service_date)
        return self._read_rows(source, path, self.train_row_type, "TrainTimetables")

    def read_fares(self, source: FeedSource) -> Iterator[FareRow]:
        return self._read_rows(source, self.fares_path, FareRow, "ODFares", MAX_FARE_FILE_BYTES)

    def _read_rows(
        self,
        source: FeedSource,
        path: str,
        row_type: type[Row],
        envelope_key: str,
        max_bytes: int = MAX_FILE_BYTES,
    ) -> Iterator[Row]:
        array_name = envelope_key if self.has_envelope else None
        return read_rows(source, path, row_type, array_name=array_name, max_bytes=max_bytes)


TRA_FEED = OperatorFeed(
    operator="TRA",
    stations_path=paths.TRA_STATIONS,
    lines_path=paths.TRA_LINES,
    line_stations_path=paths.TRA_LINE_STATIONS,
    dates_path=paths.TRA_TRAIN_DATES,
    fares_path=paths.TRA_FARES,
    get_timetable_path=paths.get_tra_timetable_path,
    train_row_type=TraTrainRow,
    has_envelope=True,
)

HSR_FEED = OperatorFeed(
    operator="HSR",
    stations_path=paths.HSR_STATIONS,
    lines_path=None,
    line_stations_path=paths.HSR_LINE_STATIONS,
    dates_path=paths.HSR_TRAIN_DATES,
    fares_path=paths.HSR_FARES,
    get_timetable_path=paths.get_hsr_timetable_path,
    train_row_type=HsrTrainRow,
    has_envelope=False,
)
