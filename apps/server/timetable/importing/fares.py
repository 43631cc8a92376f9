from collections import defaultdict
from collections.abc import Iterable

from feed.operators import OperatorFeed
from timetable.importing.context import ImportContext
from timetable.importing.plausibility import MIN_FARE_COVERAGE, check_coverage
from timetable.importing.train_types import TrainTypeRegistry
from timetable.importing.trains import ImportedTrain
from timetable.legs import Leg, collect_legs, fetch_stop_patterns
from timetable.models import Station, Train

PROGRESS_INTERVAL_ROWS = 100_000


def read_fares(
    context: ImportContext,
    feed: OperatorFeed,
    trains: Iterable[ImportedTrain],
    train_types: TrainTypeRegistry,
) -> dict[Leg, int]:
    """Return the adult fare of each leg that `trains` or the stored trains offer."""
    imported_legs = collect_legs({train.get_stop_pattern() for train in trains})
    # Dates that this import does not list keep their trains, which still need fares.
    stored_legs = collect_legs(fetch_stop_patterns(Train.objects.filter(operator=feed.operator)))
    prices = _read_prices(context, feed, imported_legs | stored_legs, train_types)
    check_coverage(
        feed.fares_path,
        actual=prices.keys(),
        expected=imported_legs,
        description="legs that trains offer",
        min_ratio=MIN_FARE_COVERAGE,
    )
    context.row_counts["legsWithoutFare"] += len(imported_legs - prices.keys())
    return prices


def _read_prices(
    context: ImportContext, feed: OperatorFeed, legs: set[Leg], train_types: TrainTypeRegistry
) -> dict[Leg, int]:
    context.report_progress(f"Reading {feed.operator} fares")
    type_ids = {code: train_type.id for code, train_type in train_types.types_by_code.items()}
    # A row can price a leg in either fare direction, so the key leaves the direction out.
    legs_by_key: dict[tuple[str | None, str, str], list[Leg]] = defaultdict(list)
    for leg in legs:
        legs_by_key[leg.train_type_id, leg.origin_id, leg.destination_id].append(leg)

    prices: dict[Leg, int] = {}
    for row_number, row in enumerate(feed.read_fares(context.source), 1):
        if row_number % PROGRESS_INTERVAL_ROWS == 0:
            context.report_progress(f"Reading {feed.operator} fares ({row_number:,} rows)")
        origin_id = Station.build_id(feed.operator, row.origin_code)
        destination_id = Station.build_id(feed.operator, row.destination_code)
        for leg in legs_by_key.get((type_ids.get(row.type_code), origin_id, destination_id), ()):
            # The row for the other way round the island applies only when it is the only row.
            is_applicable = row.direction == leg.fare_direction or leg not in prices
            if is_applicable and row.adult_ntd is not None:
                prices[leg] = row.adult_ntd
    return prices
