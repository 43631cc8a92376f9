import csv
import gzip
import json
from datetime import date, timedelta

import pytest

from feed import paths
from feed.operators import TRA_FEED
from feed.source import DirectorySource
from feed.tests.builders import MemorySource, build_fare
from timetable.importing import import_timetable
from timetable.models import Fare, ServiceDay, Station, StopTime
from timetable.snapshot.building import build_snapshot
from timetable.tests.snapshots import find_fare, find_rows, list_stop_ids

pytestmark = [pytest.mark.reference, pytest.mark.usefixtures("recorded_timetable")]

AS_OF_DATE = date(2027, 1, 3)
HOLIDAY_DATES = [date(2026, 12, 31), date(2027, 1, 1), date(2027, 2, 5), date(2027, 2, 6)]


@pytest.fixture(scope="module")
def body(recorded_import_run, django_db_blocker):
    with django_db_blocker.unblock():
        return json.loads(build_snapshot(AS_OF_DATE).body)


@pytest.mark.parametrize(
    ("train_fields", "origin_id", "destination_id", "expected_fare"),
    [
        ({"type": "Tze-Chiang", "fareDirection": 1}, "TRA-1000", "TRA-4400", 994),
        ({"type": "Tze-Chiang", "fareDirection": 0}, "TRA-1000", "TRA-7000", 583),
        ({"type": "Tze-Chiang 3000", "fareDirection": 0}, "TRA-1000", "TRA-6000", 936),
        ({"type": "Chu-Kuang", "number": "554"}, "TRA-5050", "TRA-7000", 1158),
        ({"type": "HSR", "fareDirection": 0}, "HSR-1000", "HSR-1070", 1490),
    ],
)
def test_publishes_the_official_fare(body, train_fields, origin_id, destination_id, expected_fare):
    train = find_rows(body["trains"], **train_fields)[0]

    assert find_fare(body, train, origin_id, destination_id) == expected_fare


def test_fare_file_has_the_local_fare_that_no_single_train_offers(reference_data_directory):
    rows = TRA_FEED.read_fares(DirectorySource(reference_data_directory / "feed"))

    prices = (
        row.adult_ntd
        for row in rows
        if (row.origin_code, row.destination_code) == ("1000", "4400")
        and (row.type_code, row.direction) == ("6", 1)
    )

    assert next(prices) == 640


def test_every_tra_fare_matches_the_adult_fare_table(reference_data_directory):
    with gzip.open(reference_data_directory / "tra-adult-fares.csv.gz", "rt") as file:
        rows = {
            (f"TRA-{row['origin_id']}", f"TRA-{row['destination_id']}", int(row["direction"])): row
            for row in csv.DictReader(file)
        }

    def get_expected_fare(fare):
        pair = (fare.origin_id, fare.destination_id)
        row = rows.get((*pair, fare.fare_direction)) or rows[*pair, 1 - fare.fare_direction]
        [column] = [name for name in row if fare.train_type.code in name.split("_")]
        return int(row[column])

    fares = Fare.objects.filter(origin__operator="TRA").select_related("train_type")
    assert len(fares) > 35_000
    assert [fare for fare in fares if fare.adult_ntd != get_expected_fare(fare)] == []


def test_imports_without_warnings(recorded_timetable):
    assert recorded_timetable.warnings == []


def test_hides_the_stations_that_no_passenger_train_serves():
    codes = [station.code for station in Station.objects.filter(is_served=False)]

    assert codes == ["1001", "5170", "5998", "5999", "7140"]


def test_all_252_stations_have_a_city_and_a_line(body):
    stations = [station for station in body["stations"] if station["cityEn"] and station["lineIds"]]

    assert len(stations) == len(body["stations"]) == 252


def test_pairs_eight_stations(body):
    assert len(body["stationPairs"]) == 8


def test_train_3287_waits_at_kaohsiung_across_midnight():
    stop_times = StopTime.objects.filter(train__number="3287", station="TRA-4400")

    assert set(stop_times.values_list("arrival_minutes", "departure_minutes")) == {(1432, 1441)}


def test_train_554_turns_south_after_badu(body):
    train = find_rows(body["trains"], operator="TRA", number="554")[0]

    directions = dict(zip(list_stop_ids(body, train), train["directions"], strict=True))

    assert (directions["TRA-1000"], directions["TRA-7360"]) == ("N", "S")


def test_full_snapshot_fits_the_download_and_storage_budget():
    for day in list(ServiceDay.objects.all()):
        for days in (14, 28):
            copy = ServiceDay.objects.create(operator=day.operator, date=day.date + timedelta(days))
            copy.trains.set(day.trains.all())

    content = build_snapshot(AS_OF_DATE).body

    assert len(json.loads(content)["operators"][0]["coveredDates"]) == 31
    assert len(gzip.compress(content)) < 500_000
    assert len(content) < 2_000_000


def build_holiday_source(reference_data_directory):
    """Build the recorded feed with TRA's holiday dates in place of its own."""
    files = {
        f"/{file_path.relative_to(directory)}".removesuffix(".json.gz"): file_path.read_bytes()
        for directory in (reference_data_directory / name for name in ("feed", "holiday-feed"))
        for file_path in directory.rglob("*.json.gz")
    }
    files[paths.TRA_TRAIN_DATES] = {"TrainDates": [day.isoformat() for day in HOLIDAY_DATES]}
    # The stored fares spare a second pass over a million rows.
    stored_fares = Fare.objects.filter(origin__operator="TRA").values_list(
        "train_type__code", "origin__code", "destination__code"
    )
    files[paths.TRA_FARES] = {
        "ODFares": [build_fare(*codes, TrainType=type_code) for type_code, *codes in stored_fares]
    }
    return MemorySource(files)


def test_holiday_trains_that_start_before_dawn_keep_their_date(reference_data_directory):
    run = import_timetable(build_holiday_source(reference_data_directory))

    first_stops = StopTime.objects.filter(train__service_days__date=date(2027, 1, 1), sequence=0)
    assert first_stops.filter(departure_minutes__lt=4 * 60).exists()
    assert not first_stops.filter(departure_minutes__gte=24 * 60).exists()
    assert run.row_counts["skippedInvalidRuns"] == 0
