from datetime import date

import pytest

from feed.tests.builders import build_fare, build_feed, build_tra_train
from timetable.importing import import_timetable
from timetable.models import Fare
from timetable.tests.snapshots import find_fare, get_row, import_and_read_body

pytestmark = pytest.mark.django_db

SAME_DIRECTION_FARE = build_fare(price=177, TrainType=3, Direction="逆行")
OTHER_DIRECTION_FARE = build_fare(price=1900, TrainType=3, Direction="順行")


def import_fare(source):
    body = import_and_read_body(source)
    return find_fare(body, get_row(body["trains"], number="101"), "TRA-1000", "TRA-1210")


def build_priced_feed(*fares):
    return build_feed(build_tra_train("101"), tra_fares=fares)


@pytest.mark.parametrize(
    "fares",
    [(SAME_DIRECTION_FARE, OTHER_DIRECTION_FARE), (OTHER_DIRECTION_FARE, SAME_DIRECTION_FARE)],
)
def test_uses_the_row_with_the_direction_of_the_train(fares):
    assert import_fare(build_priced_feed(*fares)) == 177


def test_uses_the_only_row_of_a_pair_whatever_its_direction():
    assert import_fare(build_priced_feed(OTHER_DIRECTION_FARE)) == 1900


def test_does_not_use_the_fare_of_the_return_journey():
    assert import_fare(build_priced_feed(build_fare("1210", "1000", TrainType=3))) is None


@pytest.mark.parametrize("type_code", [11, 99])
def test_does_not_use_the_fare_of_another_train_type(type_code):
    assert import_fare(build_priced_feed(build_fare(TrainType=type_code))) is None


def test_counts_legs_without_a_fare():
    assert import_timetable(build_priced_feed()).row_counts["legsWithoutFare"] == 1


def test_does_not_store_a_fare_that_no_train_offers():
    import_timetable(build_priced_feed(build_fare("0900", "7000", TrainType=3)))

    assert not Fare.objects.filter(train_type="Tze-Chiang").exists()


def test_later_import_replaces_a_fare():
    import_timetable(build_priced_feed(SAME_DIRECTION_FARE))

    assert import_fare(build_priced_feed(build_fare(price=200, TrainType=3))) == 200


def test_prices_a_stored_train_of_a_date_that_the_import_does_not_list():
    import_timetable(build_priced_feed(SAME_DIRECTION_FARE))

    assert import_fare(build_feed(dates=[date(2027, 1, 9)], tra_fares=[SAME_DIRECTION_FARE])) == 177


def test_prices_hsr_legs_from_rows_without_a_train_type():
    body = import_and_read_body(build_feed())

    assert find_fare(body, get_row(body["trains"], operator="HSR"), "HSR-1000", "HSR-1070") == 100
