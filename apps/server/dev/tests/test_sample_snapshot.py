"""The sample as the app receives it, after the real importer."""

import json
from datetime import date
from itertools import combinations

import pytest
import time_machine
from django.db import transaction
from django.test import override_settings

from dev.sample.source import SampleSource
from timetable.importing import import_timetable
from timetable.snapshot.building import build_snapshot

TODAY = date(2027, 1, 8)

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module")
def snapshot(django_db_setup, django_db_blocker, tmp_path_factory):
    with (
        django_db_blocker.unblock(),
        override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media")),
        time_machine.travel(f"{TODAY}T09:00:00+08:00"),
        transaction.atomic(),
    ):
        import_timetable(SampleSource(), dates=[TODAY], is_sample=True)
        body = build_snapshot(TODAY).body
        transaction.set_rollback(True)
    return json.loads(body)


def get_station_index(snapshot, station_id):
    return [station["id"] for station in snapshot["stations"]].index(station_id)


def list_trains_between(snapshot, *station_ids):
    indexes = {get_station_index(snapshot, station_id) for station_id in station_ids}
    return [train for train in snapshot["trains"] if indexes <= set(train["stationIndexes"])]


def index_fares(snapshot):
    return {
        (row["type"], row["fareDirection"], row["fromIndex"], to_index): adult_ntd
        for row in snapshot["fares"]
        for to_index, adult_ntd in zip(row["toIndexes"], row["adultNtd"], strict=True)
    }


def test_has_all_passenger_stations(snapshot):
    assert len(snapshot["stations"]) == 252


def test_every_station_has_a_city_and_a_line(snapshot):
    assert all(station["cityEn"] and station["lineIds"] for station in snapshot["stations"])


def test_has_all_station_pairs(snapshot):
    assert len(snapshot["stationPairs"]) == 8


def test_has_local_express_and_high_speed_types(snapshot):
    assert {train["type"] for train in snapshot["trains"]} == {
        "Chu-Kuang",
        "Fast Local",
        "HSR",
        "Local",
        "Puyuma",
        "Taroko",
        "Tze-Chiang",
        "Tze-Chiang 3000",
    }


def test_both_operators_have_trains_that_pass_midnight(snapshot):
    trains = [train for train in snapshot["trains"] if train["arrivalMinutes"][-1] > 24 * 60]

    assert {train["operator"] for train in trains} == {"TRA", "HSR"}


@pytest.mark.parametrize(
    "station_ids",
    [
        pytest.param(("TRA-1194", "TRA-1210"), id="Liujia and Hsinchu"),
        pytest.param(("TRA-4272", "TRA-4220"), id="Shalun and Tainan"),
    ],
)
def test_a_frequent_shuttle_joins_the_hsr_station_to_its_city(snapshot, station_ids):
    assert len(list_trains_between(snapshot, *station_ids)) > 70


@pytest.mark.parametrize(
    ("station_id", "next_station_id", "expected_direction"),
    [
        pytest.param("TRA-1000", "TRA-1020", "S", id="Taipei to Banqiao"),
        pytest.param("TRA-2200", "TRA-1250", "N", id="Dajia to Zhunan"),
        pytest.param("TRA-3300", "TRA-3230", "N", id="Taichung to Fengyuan"),
        pytest.param("TRA-7360", "TRA-1000", "N", id="Ruifang to Taipei"),
        pytest.param("TRA-7000", "TRA-6000", "S", id="Hualien to Taitung"),
        pytest.param("TRA-5120", "TRA-5000", "N", id="Fangliao to Pingtung"),
        pytest.param("TRA-4272", "TRA-4220", "N", id="Shalun to Tainan"),
        pytest.param("TRA-7332", "TRA-7360", "N", id="Shifen to Ruifang"),
        pytest.param("HSR-1000", "HSR-1070", "S", id="HSR Taipei to Zuoying"),
    ],
)
def test_directions_match_the_map(snapshot, station_id, next_station_id, expected_direction):
    directions = set()
    for train in list_trains_between(snapshot, station_id, next_station_id):
        stop_index = train["stationIndexes"].index(get_station_index(snapshot, station_id))
        if get_station_index(snapshot, next_station_id) in train["stationIndexes"][stop_index:]:
            directions.add(train["directions"][stop_index])

    assert directions == {expected_direction}


def test_every_ride_has_a_fare(snapshot):
    rides = {
        (train["type"], train["fareDirection"], *station_indexes)
        for train in snapshot["trains"]
        for station_indexes in combinations(train["stationIndexes"], 2)
    }

    assert index_fares(snapshot).keys() == rides


@pytest.mark.parametrize(
    ("train_type", "fare_direction", "from_id", "to_id", "expected_ntd"),
    [
        ("HSR", 0, "HSR-1000", "HSR-1070", 1490),
        ("Tze-Chiang 3000", 1, "TRA-1000", "TRA-4400", 994),
        ("Chu-Kuang", 0, "TRA-5050", "TRA-7000", 1158),
    ],
)
def test_has_the_published_fare(snapshot, train_type, fare_direction, from_id, to_id, expected_ntd):
    from_index, to_index = get_station_index(snapshot, from_id), get_station_index(snapshot, to_id)

    assert index_fares(snapshot)[train_type, fare_direction, from_index, to_index] == expected_ntd
