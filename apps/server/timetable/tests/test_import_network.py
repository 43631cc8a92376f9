import pytest

from feed import paths
from feed.tests.builders import (
    TRA_CODES,
    TRA_LINES,
    build_feed,
    build_line,
    build_line_stations,
    build_station,
)
from timetable.importing import import_timetable
from timetable.models import BookingSite, StationPair
from timetable.tests.snapshots import find_rows, get_row, import_and_read_body

pytestmark = pytest.mark.django_db


def import_station(**fields):
    source = build_feed()
    source.files[paths.TRA_STATIONS]["Stations"][0] = build_station("0900", **fields)
    return get_row(import_and_read_body(source)["stations"], id="TRA-0900")


def build_feed_with_unserved_station():
    source = build_feed()
    source.files[paths.TRA_STATIONS]["Stations"].append(build_station("1001"))
    line_stations = build_line_stations("WL", [*TRA_LINES["WL"], "1001"])
    source.files[paths.TRA_LINE_STATIONS]["StationOfLines"][0] = line_stations
    return source


def test_equal_codes_of_the_two_operators_are_two_stations():
    stations = find_rows(import_and_read_body(build_feed())["stations"], code="1000")

    assert [station["id"] for station in stations] == ["HSR-1000", "TRA-1000"]


@pytest.mark.parametrize("name_en", ["Zhongli_Taoyuan", "Zhongli_Yilan", "Zhongli "])
def test_cleans_english_station_names(name_en):
    assert import_station(name_en=name_en)["nameEn"] == "Zhongli"


def test_station_without_an_english_name_shows_its_chinese_name():
    assert import_station(name_zh="平鎮", name_en=None)["nameEn"] == "平鎮"


@pytest.mark.parametrize(
    ("address", "expected_city"),
    [
        ("300002新竹市 東區", ("新竹市", "Hsinchu City")),
        ("台中市烏日區", ("臺中市", "Taichung")),
        (None, ("", "")),
    ],
)
def test_takes_the_city_from_the_address(address, expected_city):
    station = import_station(address=address)

    assert (station["cityZh"], station["cityEn"]) == expected_city


def test_later_import_updates_a_station():
    import_station(name_en="Kilung")

    assert import_station(name_en="Keelung")["nameEn"] == "Keelung"


def test_hides_a_station_that_no_train_serves():
    body = import_and_read_body(build_feed_with_unserved_station())

    assert find_rows(body["stations"], id="TRA-1001") == []


def test_line_lists_its_served_stations_in_order():
    line = get_row(import_and_read_body(build_feed_with_unserved_station())["lines"], id="WL")

    assert line["stationIds"] == [f"TRA-{code}" for code in TRA_LINES["WL"]]


def test_junction_lists_each_of_its_lines():
    station = get_row(import_and_read_body(build_feed())["stations"], id="TRA-0920")

    assert station["lineIds"] == ["WL", "EL"]


def test_orders_lines_as_hsr_then_main_lines_then_branches():
    source = build_feed()
    source.files[paths.TRA_LINES]["Lines"].append(build_line("AA", is_branch=True))
    line_stations = build_line_stations("AA", TRA_CODES)
    source.files[paths.TRA_LINE_STATIONS]["StationOfLines"].insert(0, line_stations)

    lines = import_and_read_body(source)["lines"]

    assert [line["id"] for line in lines] == ["THSR", "WL", "EL", "AA"]


def test_first_import_pairs_the_stations_that_exist():
    assert import_and_read_body(build_feed())["stationPairs"] == [
        {"traId": "TRA-0980", "hsrId": "HSR-0990", "walkMinutes": 5},
        {"traId": "TRA-1000", "hsrId": "HSR-1000", "walkMinutes": 7},
    ]


def test_import_keeps_an_edited_walk_time():
    import_timetable(build_feed())
    StationPair.objects.filter(tra_station="TRA-1000").update(walk_minutes=9)

    pairs = import_and_read_body(build_feed())["stationPairs"]

    assert get_row(pairs, traId="TRA-1000")["walkMinutes"] == 9


def test_import_does_not_restore_a_deleted_pair():
    import_timetable(build_feed())
    StationPair.objects.all().delete()

    assert import_and_read_body(build_feed())["stationPairs"] == []


def test_import_keeps_an_edited_booking_url():
    import_timetable(build_feed())
    BookingSite.objects.filter(operator="TRA").update(url_en="https://example.com/book")

    operators = import_and_read_body(build_feed())["operators"]

    assert get_row(operators, id="TRA")["bookingUrlEn"] == "https://example.com/book"
