import pytest

from feed.tests.builders import build_feed, build_tra_train
from timetable.importing import import_timetable
from timetable.models import Train, TrainType
from timetable.tests.snapshots import find_rows, get_row, import_and_read_body, list_stop_ids

pytestmark = pytest.mark.django_db

STOPS = {"1000": "08:00", "1020": ("08:10", "08:12"), "1210": "09:00"}
NEW_TYPE_FIELDS = {
    "TrainTypeCode": "12",
    "TrainTypeName": {"Zh_tw": "海風(EMU500 型電車)", "En": "Sea Breeze (EMU500)"},
}


def import_train(train):
    return get_row(import_and_read_body(build_feed(train))["trains"], number="101")


def test_publishes_a_train_with_its_stops():
    train = import_train(build_tra_train("101", STOPS, WheelChairFlag=1, BikeFlag=0))

    assert train == {
        "operator": "TRA",
        "number": "101",
        "type": "Tze-Chiang",
        "fareDirection": 1,
        "dayOffsets": [1],
        "stationIndexes": [6, 7, 10],
        "arrivalMinutes": [480, 490, 540],
        "departureMinutes": [480, 492, 540],
        "directions": "SSS",
        "cancelledStopIndexes": [],
        "hasWheelchairSeats": True,
        "allowsBicycles": False,
    }


def test_equal_numbers_of_the_two_operators_are_two_trains():
    body = import_and_read_body(build_feed(build_tra_train("0101")))

    trains = find_rows(body["trains"], number="0101")

    assert [train["type"] for train in trains] == ["HSR", "Tze-Chiang"]


def test_cancelled_train_lists_all_of_its_stops_as_cancelled():
    train = import_train(build_tra_train("101", STOPS, SuspendedFlag=1))

    assert train["cancelledStopIndexes"] == [0, 1, 2]
    assert Train.objects.get(number="101").is_cancelled


def test_partly_cancelled_train_lists_only_its_cancelled_stops():
    train = build_tra_train("101", STOPS, SuspendedFlag=2)
    train["StopTimes"][2]["SuspendedFlag"] = 1

    assert import_train(train)["cancelledStopIndexes"] == [2]
    assert not Train.objects.get(number="101").is_cancelled


def test_skips_and_counts_a_charter_train():
    run = import_timetable(build_feed(build_tra_train("101", ServiceType=3)))

    assert not Train.objects.filter(number="101").exists()
    assert run.row_counts["skippedCharterRuns"] == 1


def test_skips_a_stop_at_an_unlisted_station():
    train = build_tra_train("101", {"1000": "08:00", "1105": "08:30", "1210": "09:00"})

    body = import_and_read_body(build_feed(train))

    assert list_stop_ids(body, get_row(body["trains"], number="101")) == ["TRA-1000", "TRA-1210"]


def test_reports_an_unlisted_station():
    run = import_timetable(build_feed(build_tra_train("101", {"1105": "07:00", **STOPS})))

    assert run.row_counts["skippedStops"] == 1
    assert run.warnings == ["TRA station 1105 is not in /v3/Rail/TRA/Station; skipped its stops"]


def test_skipped_first_stop_still_decides_the_day_of_later_stops():
    stops = {"1105": "23:50", "1100": ("00:05", "00:07"), "1000": "00:50"}

    assert import_train(build_tra_train("101", stops))["arrivalMinutes"] == [1447, 1490]


@pytest.mark.parametrize(
    ("stops", "expected_cause"),
    [
        ({"1000": "08:00"}, "stops at fewer than two known stations"),
        ({"1000": "08:00", "1020": "07:59", "1210": "09:00"}, "has stop times out of order"),
    ],
)
def test_skips_and_reports_an_unusable_train(stops, expected_cause):
    run = import_timetable(build_feed(build_tra_train("101", stops)))

    assert not Train.objects.filter(number="101").exists()
    assert run.warnings[0].startswith(f"TRA train 101 {expected_cause}")


def test_keeps_the_first_row_of_a_train_listed_twice():
    body = import_and_read_body(build_feed(build_tra_train("101", STOPS), build_tra_train("101")))

    assert get_row(body["trains"], number="101")["arrivalMinutes"] == [480, 490, 540]


def test_caps_the_warning_list():
    trains = [build_tra_train(str(number), {"1000": "08:00"}) for number in range(105)]

    assert import_timetable(build_feed(*trains)).warnings[100:] == ["5 more warnings"]


@pytest.mark.parametrize(
    ("type_code", "expected"),
    [
        ("1", ("Taroko", True, False)),
        ("2", ("Puyuma", True, False)),
        ("3", ("Tze-Chiang", True, True)),
        ("11", ("Tze-Chiang 3000", True, False)),
        ("4", ("Chu-Kuang", True, True)),
        ("5", ("Fu-Hsing", True, True)),
        ("6", ("Local", False, True)),
        ("10", ("Fast Local", False, True)),
        ("7", ("Ordinary", False, True)),
    ],
)
def test_type_code_decides_the_type_and_its_ticket_rules(type_code, expected):
    train = import_train(build_tra_train("101", TrainTypeCode=type_code))

    train_type = TrainType.objects.get(id=train["type"])

    assert (train_type.id, train_type.is_bookable, train_type.accepts_ic_card) == expected


def test_new_type_code_becomes_a_bookable_type_without_rolling_stock_in_its_name():
    body = import_and_read_body(build_feed(build_tra_train(**NEW_TYPE_FIELDS)))

    assert get_row(body["trainTypes"], id="Sea Breeze") == {
        "id": "Sea Breeze",
        "nameZh": "海風",
        "nameEn": "Sea Breeze",
        "category": "express",
        "isBookable": True,
        "acceptsIcCard": False,
    }


def test_new_type_code_with_a_known_name_is_a_separate_type():
    train = build_tra_train(TrainTypeCode="12", TrainTypeName={"Zh_tw": "區間", "En": "Local"})

    assert import_train(train)["type"] == "Local 12"


def test_import_keeps_an_edited_train_type():
    source = build_feed(build_tra_train(**NEW_TYPE_FIELDS))
    import_timetable(source)
    TrainType.objects.filter(code="12").update(accepts_ic_card=True)

    assert get_row(import_and_read_body(source)["trainTypes"], id="Sea Breeze")["acceptsIcCard"]
