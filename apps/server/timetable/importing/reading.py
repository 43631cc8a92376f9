"""Reads and checks the whole feed. Nothing here writes to the database."""

from dataclasses import dataclass

from feed.operators import HSR_FEED, TRA_FEED, OperatorFeed
from timetable.importing.context import ImportContext
from timetable.importing.directions import DirectionResolver
from timetable.importing.fares import read_fares
from timetable.importing.lines import ImportedLine, read_lines
from timetable.importing.schedule import Schedule, ScheduleReader
from timetable.importing.stations import read_stations
from timetable.importing.train_types import TrainTypeRegistry
from timetable.importing.trains import TrainBuilder
from timetable.legs import Leg
from timetable.models import Station, TrainType


@dataclass(frozen=True)
class OperatorTimetable:
    operator: str
    stations: list[Station]
    lines: list[ImportedLine]
    schedule: Schedule
    fares: dict[Leg, int]


@dataclass(frozen=True)
class ImportedTimetable:
    train_types: list[TrainType]
    # In the display order of their lines.
    operators: list[OperatorTimetable]


def read_timetable(context: ImportContext) -> ImportedTimetable:
    train_types = TrainTypeRegistry(context)
    operators = [_read_operator(context, feed, train_types) for feed in (HSR_FEED, TRA_FEED)]
    return ImportedTimetable(list(train_types.types_by_code.values()), operators)


def _read_operator(
    context: ImportContext, feed: OperatorFeed, train_types: TrainTypeRegistry
) -> OperatorTimetable:
    context.report_progress(f"Reading {feed.operator} stations and lines")
    stations = read_stations(context, feed)
    lines = read_lines(context, feed, stations)
    train_builder = TrainBuilder(feed.operator, stations, DirectionResolver(lines), train_types)
    schedule = ScheduleReader(context, feed, train_builder).read_schedule()
    fares = read_fares(context, feed, schedule.dates_by_train, train_types)
    context.row_counts.update(
        stations=len(stations),
        lines=len(lines),
        serviceDays=len(schedule.dates),
        trainRuns=sum(len(dates) for dates in schedule.dates_by_train.values()),
        distinctTrains=len(schedule.dates_by_train),
        stopTimes=sum(len(train.stops) for train in schedule.dates_by_train),
        fares=len(fares),
    )
    return OperatorTimetable(feed.operator, list(stations.values()), lines, schedule, fares)
