import json
from datetime import date, datetime

import pytest

from feed.tests.builders import SERVICE_DATE, build_feed
from timetable.serializers import TimetableSnapshotSerializer
from timetable.snapshot.building import build_snapshot
from timetable.snapshot.publishing import publish_snapshot
from timetable.tests.builders import create_fare, create_train
from timetable.tests.snapshots import get_row, import_and_read_body, read_published_body

pytestmark = pytest.mark.django_db

STOPS = {"TRA-1000": "08:00", "TRA-1020": "08:10"}


def build_body():
    return json.loads(build_snapshot(SERVICE_DATE).body)


def test_body_has_exactly_the_fields_of_the_api_schema():
    body = import_and_read_body(build_feed())
    serializer = TimetableSnapshotSerializer(data=body)

    assert serializer.is_valid(), serializer.errors
    assert serializer.data == body


def test_covers_yesterday_to_29_days_ahead():
    dates = [date(2027, 1, 6), date(2027, 1, 7), date(2027, 2, 6), date(2027, 2, 7)]
    create_train("1", STOPS, dates=dates)

    body = build_body()

    assert body["startDate"] == "2027-01-07"
    assert body["trains"][0]["dayOffsets"] == [0, 30]


def test_lists_covered_dates_per_operator():
    create_train("1", STOPS)

    operators = build_body()["operators"]

    assert get_row(operators, id="TRA")["coveredDates"] == ["2027-01-08"]
    assert get_row(operators, id="HSR")["coveredDates"] == []


def test_omits_the_train_and_fares_of_a_date_outside_the_window():
    create_train("1", STOPS, dates=[date(2027, 3, 1)])
    create_fare("TRA-1000", "TRA-1020", 22)

    body = build_body()

    assert (body["trains"], body["fares"]) == ([], [])


def test_groups_fares_by_origin():
    create_train("1", {**STOPS, "TRA-1080": "08:40"})
    create_fare("TRA-1000", "TRA-1080", 63)
    create_fare("TRA-1000", "TRA-1020", 22)

    [row] = build_body()["fares"]

    assert (row["fromIndex"], row["toIndexes"], row["adultNtd"]) == (0, [1, 2], [22, 63])


def test_query_count_does_not_depend_on_the_train_count(django_assert_max_num_queries):
    for number in range(30):
        create_train(str(number), STOPS)

    with django_assert_max_num_queries(20):
        build_snapshot(SERVICE_DATE)


def test_publishes_for_the_date_in_taiwan(time_machine):
    create_train("1", STOPS)
    time_machine.move_to(datetime.fromisoformat("2027-01-08T16:00:00+00:00"))

    assert publish_snapshot().start_date == date(2027, 1, 8)


def test_publishing_restores_a_lost_file_under_the_same_version():
    create_train("1", STOPS)
    snapshot = publish_snapshot()
    snapshot.file.storage.delete(snapshot.file.name)

    publish_snapshot()

    assert read_published_body()["version"] == snapshot.version
