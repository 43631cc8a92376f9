import pytest

from feed.fares import FareRow
from feed.tests.builders import build_fare, build_ticket


@pytest.mark.parametrize("field_name", ["TicketType", "FareClass", "CabinClass"])
def test_adult_fare_matches_all_three_ticket_fields(field_name):
    tickets = [build_ticket(50, **{field_name: 2}), build_ticket(100)]

    assert FareRow.model_validate(build_fare(Fares=tickets)).adult_ntd == 100


def test_row_without_an_adult_ticket_has_no_fare():
    tickets = [build_ticket(50, FareClass=3)]

    assert FareRow.model_validate(build_fare(Fares=tickets)).adult_ntd is None


@pytest.mark.parametrize("price", [0, -1])
def test_non_positive_price_is_no_fare(price):
    assert FareRow.model_validate(build_fare(price=price)).adult_ntd is None


@pytest.mark.parametrize(("value", "expected"), [("順行", 0), ("逆行", 1), (0, 0), (1, 1)])
def test_reads_direction_as_text_or_number(value, expected):
    assert FareRow.model_validate(build_fare(Direction=value)).direction == expected
