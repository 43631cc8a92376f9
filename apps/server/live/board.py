"""Builds the body that `LiveBoardSerializer` describes, from the timetable and the live data."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime, timedelta
from operator import itemgetter

from django.db.models import F, Q

from live.runs import (
    RunKey,
    get_minutes_after_midnight,
    get_scheduled_instant,
    list_current_service_dates,
)
from live.state import LiveState, load_live_state
from timetable.models import Station, StopTime
from timetable.snapshot.building import JsonObject

WINDOW_DURATION = timedelta(minutes=120)


def build_live_boards(now: datetime) -> dict[str, JsonObject]:
    """Return the board of every served station, by station id.

    Most of a board's cost is per query, so all boards together cost as much as ten single ones.
    """
    state = load_live_state(now)
    arrivals_by_station_id = defaultdict(list)
    for arrival in sorted(
        _build_arrivals(state, now), key=itemgetter("scheduledAt", "trainNumber")
    ):
        arrivals_by_station_id[arrival["stationId"]].append(arrival)
    return {
        station_id: {
            "arrivals": arrivals_by_station_id[station_id],
            "delaysUpdatedAt": state.updated_at,
        }
        for station_id in Station.objects.filter(is_served=True).values_list("id", flat=True)
    }


def _build_arrivals(state: LiveState, now: datetime) -> Iterator[JsonObject]:
    """Yield the stops scheduled up to the window's end whose expected departure is not past."""
    window_start = now.replace(second=0, microsecond=0)
    longest_delay = timedelta(minutes=max(state.delays.values(), default=0))
    stops = StopTime.objects.filter(
        _build_time_filter(window_start - longest_delay, window_start + WINDOW_DURATION, now)
    ).values(
        "station_id",
        "arrival_minutes",
        "departure_minutes",
        "direction",
        "is_cancelled",
        operator=F("train__operator"),
        train_number=F("train__number"),
        train_type_id=F("train__train_type_id"),
        terminus_id=F("train__terminus_id"),
        service_date=F("train__service_days__date"),
    )
    for stop in stops:
        key = RunKey(stop["operator"], stop["train_number"], stop["service_date"])
        station_id = stop["station_id"]
        delay_minutes = state.delays.get(key)
        expected_departure_minutes = stop["departure_minutes"] + (delay_minutes or 0)
        if get_scheduled_instant(key.service_date, expected_departure_minutes) < window_start:
            continue
        scheduled_at = get_scheduled_instant(key.service_date, stop["arrival_minutes"])
        is_cancelled = stop["is_cancelled"] or station_id in state.get_cancelled_station_ids(key)
        yield {
            "stationId": station_id,
            "trainNumber": key.train_number,
            "type": stop["train_type_id"],
            "direction": stop["direction"],
            "scheduledAt": scheduled_at.isoformat(),
            "delayMinutes": delay_minutes,
            "terminusId": stop["terminus_id"],
            "serviceDate": key.service_date.isoformat(),
            "isCancelled": is_cancelled,
            "platform": state.get_platforms(key).get(station_id),
        }


def _build_time_filter(start_at: datetime, end_at: datetime, now: datetime) -> Q:
    """Match the stops that depart at or after `start_at` and arrive at or before `end_at`."""
    time_filter = Q()
    for service_date in list_current_service_dates(now):
        time_filter |= Q(
            train__service_days__date=service_date,
            departure_minutes__gte=get_minutes_after_midnight(service_date, start_at),
            arrival_minutes__lte=get_minutes_after_midnight(service_date, end_at),
        )
    return time_filter
