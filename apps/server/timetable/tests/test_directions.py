import pytest

from feed.timetables import TrainInfo
from timetable.importing.directions import DirectionResolver
from timetable.importing.lines import ImportedLine
from timetable.models import Station


def resolve_directions(codes_by_line, station_codes, *, direction=0, trip_line=0):
    lines = [
        ImportedLine(line_id, "", "", False, [Station(code=code) for code in codes])
        for line_id, codes in codes_by_line.items()
    ]
    train = TrainInfo(TrainNo="1", Direction=direction, TripLine=trip_line)
    return "".join(DirectionResolver(lines).list_directions(train, station_codes))


@pytest.mark.parametrize("line_id", ["WL", "WL-C", "NW", "LJ", "JJ", "SH"])
@pytest.mark.parametrize(("direction", "expected"), [(0, "N"), (1, "S")])
def test_clockwise_is_northbound_in_the_west(line_id, direction, expected):
    assert resolve_directions({line_id: ["A"]}, ["A"], direction=direction) == expected


@pytest.mark.parametrize("line_id", ["EL", "SU", "PX", "SA"])
@pytest.mark.parametrize(("direction", "expected"), [(0, "S"), (1, "N")])
def test_clockwise_is_southbound_in_the_east(line_id, direction, expected):
    assert resolve_directions({line_id: ["A"]}, ["A"], direction=direction) == expected


@pytest.mark.parametrize(("direction", "expected"), [(0, "S"), (1, "N")])
def test_hsr_direction_zero_is_southbound(direction, expected):
    assert resolve_directions({"THSR": ["A"]}, ["A"], direction=direction) == expected


def test_south_link_label_changes_between_dawu_and_fangshan():
    codes = ["6000", "5190", "5160", "5000"]

    assert resolve_directions({"SL": codes}, codes) == "SSNN"


def test_junction_prefers_the_western_line():
    assert resolve_directions({"EL": ["0920", "7360"], "WL": ["0920"]}, ["0920", "7360"]) == "NS"


def test_chengzhui_train_takes_the_opposite_label_on_the_mountain_line_only():
    codes_by_line = {"WL": ["3300", "1250"], "WL-C": ["2260", "1250"]}

    assert resolve_directions(codes_by_line, ["3300", "2260", "1250"], trip_line=3) == "SNN"


def test_station_on_no_known_line_takes_the_label_of_the_adjacent_stop():
    assert resolve_directions({"EL": ["B"], "WL": ["D"]}, ["A", "B", "C", "D", "E"]) == "SSSNN"
