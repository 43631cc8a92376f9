from decimal import Decimal

import pytest

from dev.sample.network import load_network
from dev.sample.tariff import calculate_fare


@pytest.mark.parametrize(
    ("train_type", "route", "expected_ntd"),
    [
        ("Tze-Chiang", ["Taipei", "Kaohsiung"], 994),
        ("Tze-Chiang", ["Taipei", "Badu", "Hualien"], 583),
        ("Tze-Chiang", ["Taipei", "Badu", "Taitung"], 936),
        ("Local", ["Taipei", "Kaohsiung"], 640),
        ("Chu-Kuang", ["Chaozhou", "Pingtung", "Badu", "Hualien"], 1158),
    ],
)
def test_matches_the_published_fare(train_type, route, expected_ntd):
    distance_km = max(load_network("TRA").trace_route(route).values())

    assert calculate_fare(train_type, distance_km) == expected_ntd


@pytest.mark.parametrize(
    ("train_type", "expected_ntd"), [("Puyuma", 34), ("Chu-Kuang", 26), ("Local", 22)]
)
def test_charges_at_least_10_km(train_type, expected_ntd):
    assert calculate_fare(train_type, Decimal("1.5")) == expected_ntd


def test_rounds_half_up():
    assert calculate_fare("Chu-Kuang", Decimal(50)) == 131
