import gzip
import json
from codecs import BOM_UTF8
from datetime import date

import pytest

from feed import paths
from feed.tests.builders import MemorySource, build_feed, build_tra_train
from timetable.importing import import_timetable
from timetable.models import ServiceDay, Snapshot, Train
from timetable.tests.snapshots import find_rows, get_row, import_and_read_body

pytestmark = pytest.mark.django_db

YESTERDAY, TODAY, TOMORROW = (date(2027, 1, day) for day in (7, 8, 9))
RETIMED_TRAIN = build_tra_train("101", {"1000": "08:05", "1210": "09:05"})

ENCODERS = {
    "byte-order mark": lambda value: BOM_UTF8 + json.dumps(value, ensure_ascii=False).encode(),
    "CRLF": lambda value: f"{json.dumps(value, indent=2)}\n".replace("\n", "\r\n").encode(),
    "sorted keys": lambda value: json.dumps(value, indent="\t", sort_keys=True).encode(),
    "gzip": lambda value: gzip.compress(json.dumps(value).encode()),
}


def reverse_arrays(value):
    if isinstance(value, dict):
        return {key: reverse_arrays(item) for key, item in value.items()}
    return [reverse_arrays(item) for item in reversed(value)] if isinstance(value, list) else value


def test_lists_an_unchanged_train_once_with_all_of_its_dates():
    body = import_and_read_body(build_feed(build_tra_train("101"), dates=[TODAY, TOMORROW]))

    assert get_row(body["trains"], number="101")["dayOffsets"] == [1, 2]


def test_lists_a_train_again_for_a_date_on_which_it_differs():
    import_timetable(build_feed(build_tra_train("101"), dates=[TODAY, TOMORROW]))

    body = import_and_read_body(build_feed(RETIMED_TRAIN, dates=[TOMORROW]))

    trains = find_rows(body["trains"], number="101")
    day_offsets = {train["departureMinutes"][0]: train["dayOffsets"] for train in trains}
    assert day_offsets == {480: [1], 485: [2]}


def test_deletes_a_train_that_no_longer_runs():
    import_timetable(build_feed(build_tra_train("101")))

    import_timetable(build_feed(build_tra_train("103")))

    assert not Train.objects.filter(number="101").exists()


def test_keeps_hsr_trains_of_yesterday_when_the_feed_stops_listing_it():
    source = build_feed(dates=[YESTERDAY, TODAY])
    import_timetable(source)
    source.files[paths.HSR_TRAIN_DATES] = {"TrainDates": [TODAY.isoformat()]}

    body = import_and_read_body(source)

    assert get_row(body["trains"], operator="HSR")["dayOffsets"] == [0, 1]


def test_imports_only_the_requested_dates_that_the_feed_lists():
    import_timetable(build_feed(dates=[TODAY, TOMORROW]), dates=[YESTERDAY, TODAY])

    assert {day.date for day in ServiceDay.objects.all()} == {TODAY}


def test_warns_when_the_feed_does_not_list_today():
    run = import_timetable(build_feed(dates=[date(2026, 1, 1)]))

    assert "TRA dates 2026-01-01 to 2026-01-01 do not include today (2027-01-08)" in run.warnings


def test_sample_import_marks_the_snapshot():
    assert import_and_read_body(build_feed(), is_sample=True)["isSample"] is True


def test_real_import_deletes_the_sample_dates():
    import_timetable(build_feed(dates=[TODAY, TOMORROW]), is_sample=True)

    body = import_and_read_body(build_feed(dates=[TODAY]))

    assert body["isSample"] is False
    assert get_row(body["operators"], id="TRA")["coveredDates"] == ["2027-01-08"]


def test_unchanged_content_keeps_its_snapshot():
    first_run = import_timetable(build_feed())

    second_run = import_timetable(build_feed())

    assert first_run.version == second_run.version == Snapshot.objects.get().version


def test_changed_content_gets_a_new_version():
    first_run = import_timetable(build_feed(build_tra_train("101")))

    assert import_timetable(build_feed(RETIMED_TRAIN)).version != first_run.version


def test_version_does_not_depend_on_earlier_imports():
    first_run = import_timetable(build_feed(build_tra_train("101")))
    import_timetable(build_feed(RETIMED_TRAIN))

    assert import_timetable(build_feed(build_tra_train("101"))).version == first_run.version


@pytest.mark.parametrize("encode", ENCODERS.values(), ids=ENCODERS)
def test_version_does_not_depend_on_how_the_files_were_saved(encode):
    source = build_feed(build_tra_train())
    resaved_source = MemorySource({path: encode(value) for path, value in source.files.items()})

    assert import_timetable(resaved_source).version == import_timetable(source).version


def test_version_does_not_depend_on_row_order():
    source = build_feed(build_tra_train())
    reversed_source = MemorySource(reverse_arrays(source.files))

    assert import_timetable(reversed_source).version == import_timetable(source).version
