"""Expands the service patterns into trains with stop times."""

from calendar import SATURDAY
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache

from dev.sample.network import Network, OperatorId, TrainType, load_network, load_train_types
from dev.sample.patterns import ServicePattern, load_patterns


@dataclass(frozen=True)
class Stop:
    """Times are minutes after midnight of the service date, and can exceed 24 hours."""

    station_code: str
    arrival_minutes: int
    departure_minutes: int


@dataclass(frozen=True)
class Train:
    number: int
    train_type: TrainType
    pattern: ServicePattern
    is_outbound: bool
    route_km: dict[str, Decimal]
    """Distance from the origin by station code, including stations passed without a stop."""
    stops: list[Stop]


@cache
def list_trains(operator: OperatorId) -> list[Train]:
    train_types = load_train_types()
    return [
        train
        for pattern in load_patterns()
        if train_types[pattern.train_type].operator == operator
        for is_outbound in (True, False)
        for train in expand_pattern(pattern, is_outbound=is_outbound)
    ]


def list_trains_on(operator: OperatorId, service_date: date) -> list[Train]:
    day_type = "weekends" if service_date.weekday() >= SATURDAY else "weekdays"
    return [train for train in list_trains(operator) if train.pattern.days in ("daily", day_type)]


def expand_pattern(pattern: ServicePattern, *, is_outbound: bool) -> Iterator[Train]:
    train_type = load_train_types()[pattern.train_type]
    network = load_network(train_type.operator)
    route_km = network.trace_route(pattern.route if is_outbound else pattern.route[::-1])
    stops_km = _select_stops(pattern, network, route_km)
    speed_kmh = pattern.speed_kmh or train_type.speed_kmh
    first_number = pattern.first_number if is_outbound else pattern.first_number + 1
    first_departure = pattern.departures.outbound if is_outbound else pattern.departures.inbound
    first_start_minutes = first_departure.hour * 60 + first_departure.minute

    for index in range(pattern.departures.count):
        start_minutes = first_start_minutes + index * pattern.departures.headway_minutes
        yield Train(
            number=first_number + 2 * index,
            train_type=train_type,
            pattern=pattern,
            is_outbound=is_outbound,
            route_km=route_km,
            stops=_schedule_stops(stops_km, train_type, speed_kmh, start_minutes),
        )


def _select_stops(
    pattern: ServicePattern, network: Network, route_km: dict[str, Decimal]
) -> dict[str, Decimal]:
    if pattern.stops is None:
        return route_km
    names = [pattern.route[0], *pattern.stops, pattern.route[-1]]
    codes = {network.get_station_code(name) for name in names}
    if off_route_codes := codes - route_km.keys():
        raise ValueError(
            f"pattern {pattern.first_number} has stops {sorted(off_route_codes)} outside its route"
        )
    return {code: distance_km for code, distance_km in route_km.items() if code in codes}


def _schedule_stops(
    stops_km: dict[str, Decimal], train_type: TrainType, speed_kmh: int, start_minutes: int
) -> list[Stop]:
    origin_code, *later_codes = stops_km
    stops = [Stop(origin_code, start_minutes, start_minutes)]
    for code in later_codes:
        previous_stop = stops[-1]
        distance_km = float(stops_km[code] - stops_km[previous_stop.station_code])
        running_minutes = distance_km / speed_kmh * 60 + train_type.stop_penalty_minutes
        arrival_minutes = previous_stop.departure_minutes + round(running_minutes)
        stops.append(Stop(code, arrival_minutes, arrival_minutes + train_type.dwell_minutes))
    return stops
