"""Reads one operator's daily timetables."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date

from django.conf import settings
from django.db.models import Count

from feed.errors import FeedError
from feed.operators import OperatorFeed
from feed.timetables import MINUTES_PER_DAY, TrainRow
from timetable.importing.context import ImportContext
from timetable.importing.plausibility import check_coverage, check_train_counts
from timetable.importing.trains import ImportedTrain, TrainBuilder
from timetable.models import ServiceDay


@dataclass(frozen=True)
class Schedule:
    dates: list[date]
    dates_by_train: dict[ImportedTrain, list[date]]


@dataclass(frozen=True)
class ScheduleReader:
    context: ImportContext
    feed: OperatorFeed
    train_builder: TrainBuilder

    def read_schedule(self) -> Schedule:
        dates = self._read_dates()
        dates_by_train = defaultdict(list)
        train_counts = {}
        for index, service_date in enumerate(dates, 1):
            self.context.report_progress(
                f"Reading {self.feed.operator} trains of {service_date} ({index}/{len(dates)})"
            )
            trains = self._read_trains(service_date)
            train_counts[service_date] = len(trains)
            for train in trains:
                dates_by_train[train].append(service_date)
        check_train_counts(self.feed, train_counts, self._fetch_stored_train_counts())
        return Schedule(dates, dates_by_train)

    def _read_dates(self) -> list[date]:
        listed_dates = self.feed.read_dates(self.context.source)
        if not listed_dates:
            raise FeedError(f"{self.feed.dates_path}: implausibly small: lists no date")
        if self.context.dates is None:
            return listed_dates
        dates = [listed_date for listed_date in listed_dates if listed_date in self.context.dates]
        if not dates:
            raise FeedError(
                f"{self.feed.dates_path}: lists {listed_dates[0]} to {listed_dates[-1]},"
                " which includes none of the requested dates"
            )
        return dates

    def _read_trains(self, service_date: date) -> list[ImportedTrain]:
        trains: dict[str, ImportedTrain] = {}
        served_codes: set[str] = set()
        for row in self.feed.read_trains(self.context.source, service_date):
            if row.info.is_charter:
                self.context.row_counts["skippedCharterRuns"] += 1
                continue
            served_codes.update(stop.station_code for stop in row.stop_times)
            if row.info.number in trains:
                self._skip_run(row, f"is listed twice on {service_date}")
            elif train := self._convert_row(row):
                trains[train.number] = train
        self._check_served_stations(service_date, served_codes)
        return list(trains.values())

    def _convert_row(self, row: TrainRow) -> ImportedTrain | None:
        stops = []
        for stop in row.list_stops():
            if stop.station_code in self.train_builder.stations:
                stops.append(stop)
            else:
                self.context.record_skipped_row(
                    "skippedStops",
                    f"{self.feed.operator} station {stop.station_code} is not in"
                    f" {self.feed.stations_path}; skipped its stops",
                )
        if len(stops) < 2:
            self._skip_run(row, "stops at fewer than two known stations")
            return None
        if stops[-1].arrival_minutes - stops[0].departure_minutes >= MINUTES_PER_DAY:
            self._skip_run(row, "has stop times out of order, which span 24 hours or more")
            return None
        return self.train_builder.build_train(row.info, stops)

    def _skip_run(self, row: TrainRow, cause: str) -> None:
        self.context.record_skipped_row(
            "skippedInvalidRuns",
            f"{self.feed.operator} train {row.info.number} {cause}; skipped that row",
        )

    def _check_served_stations(self, service_date: date, served_codes: set[str]) -> None:
        listed_codes = self.train_builder.stations.keys()
        check_coverage(
            self.feed.stations_path,
            actual=listed_codes,
            expected=served_codes,
            description=f"stations that trains serve on {service_date}",
        )
        check_coverage(
            self.feed.get_timetable_path(service_date),
            actual=served_codes,
            expected=listed_codes,
            description="listed stations",
            min_ratio=settings.IMPORT_MIN_SERVICE_RATIO,
        )

    def _fetch_stored_train_counts(self) -> list[int]:
        days = ServiceDay.objects.filter(
            operator=self.feed.operator, is_sample=self.context.is_sample
        )
        return [day.train_count for day in days.annotate(train_count=Count("trains"))]
