from datetime import date

import pytest

from feed.operators import HSR_FEED, TRA_FEED
from feed.timetables import Stop

pytestmark = pytest.mark.reference

RECORDED_DATE = date(2026, 10, 22)


class SingleFileSource:
    def __init__(self, file_path):
        self.file_path = file_path

    def open(self, path):
        return self.file_path.open("rb")


@pytest.fixture
def load_response(reference_data_directory):
    return lambda name: SingleFileSource(reference_data_directory / "responses" / f"{name}.json")


def test_parses_the_tra_timetable(load_response):
    [row] = TRA_FEED.read_trains(load_response("tra-daily-timetable"), RECORDED_DATE)

    assert (row.info.number, row.list_stops()[0]) == ("1006", Stop("5050", 405, 405, False))


def test_parses_the_hsr_timetable(load_response):
    [row] = HSR_FEED.read_trains(load_response("thsr-daily-timetable"), RECORDED_DATE)

    assert (row.info.number, row.list_stops()[1]) == ("0108", Stop("1040", 517, 519, False))


def test_parses_the_tra_dates(load_response):
    assert len(TRA_FEED.read_dates(load_response("tra-train-dates"))) == 61


def test_parses_the_hsr_dates(load_response):
    assert len(HSR_FEED.read_dates(load_response("thsr-train-dates"))) == 29


def test_parses_the_tra_fares(load_response):
    rows = TRA_FEED.read_fares(load_response("tra-od-fare"))

    prices = {(row.type_code, row.direction): row.adult_ntd for row in rows}

    assert prices == {("3", 1): 994, ("3", 0): 1286, ("6", 1): 640, ("6", 0): 829}
