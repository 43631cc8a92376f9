"""Builds a station's board from the timetable and the live data."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from django.db.models import F, Q

from live.runs import (
    RunKey,
    get_minutes_after_midnight,
    get_scheduled_instant,
    list_current_service_dates,
)
from live.state import load_live_state
from timetable.models import Station, StopTime

WINDOW_DURATION = timedelta(minutes=120)


@dataclass(frozen=True)
class LiveArrival:
    station_id: str
    train_number: str
    train_type_id: str
    direction: str
    scheduled_at: datetime
    delay_minutes: int | None
    terminus_id: str
    service_date: date
    is_cancelled: bool
    platform: str | None


@dataclass(frozen=True)
class LiveBoard:
    arrivals: list[LiveArrival]
    delays_updated_at: datetime | None


def build_live_board(station: Station, now: datetime) -> LiveBoard:
    """List the trains that are scheduled to arrive within the window and have not departed."""
    window_start = now.replace(second=0, microsecond=0)
    state = load_live_state(now, station)
    longest_delay = timedelta(minutes=max(state.delays.values(), default=0))
    stops = StopTime.objects.filter(
        _build_time_filter(window_start - longest_delay, window_start + WINDOW_DURATION),
        station=station,
    ).values(
        "arrival_minutes",
        "departure_minutes",
        "direction",
        "is_cancelled",
        train_number=F("train__number"),
        train_type_id=F("train__train_type_id"),
        terminus_id=F("train__terminus_id"),
        service_date=F("train__service_days__date"),
    )

    arrivals = []
    for stop in stops:
        key = RunKey(station.operator, stop["train_number"], stop["service_date"])
        delay_minutes = state.delays.get(key)
        expected_departure_minutes = stop["departure_minutes"] + (delay_minutes or 0)
        if get_scheduled_instant(key.service_date, expected_departure_minutes) < window_start:
            continue
        arrivals.append(
            LiveArrival(
                station_id=station.id,
                train_number=key.train_number,
                train_type_id=stop["train_type_id"],
                direction=stop["direction"],
                scheduled_at=get_scheduled_instant(key.service_date, stop["arrival_minutes"]),
                delay_minutes=delay_minutes,
                terminus_id=stop["terminus_id"],
                service_date=key.service_date,
                is_cancelled=stop["is_cancelled"] or station.id in state.cancelled_station_ids[key],
                platform=state.platforms[key].get(station.id),
            )
        )
    arrivals.sort(key=lambda arrival: (arrival.scheduled_at, arrival.train_number))
    return LiveBoard(arrivals, state.updated_at)


def _build_time_filter(start_at: datetime, end_at: datetime) -> Q:
    """Match the stops that depart at or after `start_at` and arrive at or before `end_at`."""
    time_filter = Q()
    for service_date in list_current_service_dates(start_at):
        time_filter |= Q(
            train__service_days__date=service_date,
            departure_minutes__gte=get_minutes_after_midnight(service_date, start_at),
            arrival_minutes__lte=get_minutes_after_midnight(service_date, end_at),
        )
    return time_filter
