"""Refuses files that are well-formed but too small to be complete.

Each file is compared with the other files and with stored days, so no network size is assumed.
"""

from collections.abc import Collection, Mapping, Set
from datetime import date
from statistics import median

from django.conf import settings

from feed.errors import FeedError
from feed.operators import OperatorFeed

# Under 1, because the files are updated separately: a new station reaches some before others.
MIN_NETWORK_COVERAGE = 0.9
MIN_FARE_COVERAGE = 0.8


def check_coverage(
    path: str,
    *,
    actual: Set[object],
    expected: Set[object],
    description: str,
    min_ratio: float = MIN_NETWORK_COVERAGE,
) -> None:
    covered_count = len(actual & expected)
    if covered_count < min_ratio * len(expected):
        raise FeedError(
            f"{path}: implausibly small: covers {covered_count:,} of the {len(expected):,}"
            f" {description}; expected at least {min_ratio:.0%}"
        )


def check_train_counts(
    feed: OperatorFeed, train_counts: Mapping[date, int], stored_train_counts: Collection[int]
) -> None:
    usual_count = max(median(train_counts.values()), median(stored_train_counts or [0]))
    for service_date, train_count in train_counts.items():
        if train_count < settings.IMPORT_MIN_SERVICE_RATIO * usual_count:
            raise FeedError(
                f"{feed.get_timetable_path(service_date)}: implausibly small: has {train_count:,}"
                f" trains where a usual day has {usual_count:,.0f};"
                f" expected at least {settings.IMPORT_MIN_SERVICE_RATIO:.0%}"
            )
