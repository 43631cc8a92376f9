"""Reads snapshot bodies in tests."""

import gzip
import json

from timetable.importing import import_timetable
from timetable.models import Snapshot
from timetable.snapshot.publishing import read_snapshot_file


def read_published_body():
    return json.loads(gzip.decompress(read_snapshot_file(Snapshot.objects.first())))


def find_rows(rows, **fields):
    return [row for row in rows if fields.items() <= row.items()]


def get_row(rows, **fields):
    [row] = find_rows(rows, **fields)
    return row


def list_stop_ids(body, train):
    return [body["stations"][index]["id"] for index in train["stationIndexes"]]


def find_fare(body, train, origin_id, destination_id):
    station_ids = [station["id"] for station in body["stations"]]
    rows = find_rows(
        body["fares"],
        type=train["type"],
        fareDirection=train["fareDirection"],
        fromIndex=station_ids.index(origin_id),
    )
    prices = {
        station_ids[index]: price
        for row in rows
        for index, price in zip(row["toIndexes"], row["adultNtd"], strict=True)
    }
    return prices.get(destination_id)


def import_and_read_body(source, **options):
    import_timetable(source, **options)
    return read_published_body()
