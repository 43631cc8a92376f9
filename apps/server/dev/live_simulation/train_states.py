"""The simulated state of each train: a pure function of its number, its date and the time."""

import math
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random

from django.db.models import Max, Min
from django.utils import timezone

from timetable.models import Operator, StopTime, Train

CANCELLATION_PROBABILITY = 0.01
PERCENT_BY_PEAK_DELAY_MINUTES = {0: 50, 3: 25, 7: 15, 14: 7, 30: 3}
DELAY_CYCLE_MINUTES = 100
CANCELLATION_NOTICE_MINUTES = 120


@dataclass(frozen=True)
class TrainState:
    number: str
    stop_times: list[StopTime]
    clock_minutes: int
    """The current time, in minutes after midnight of the train's service date."""
    delay_minutes: int
    is_cancelled: bool

    @property
    def schedule_minutes(self) -> int:
        """The point of its schedule that the train has reached."""
        return self.clock_minutes - self.delay_minutes

    @property
    def is_running(self) -> bool:
        return (
            not self.is_cancelled
            and self.stop_times[0].departure_minutes <= self.clock_minutes
            and self.schedule_minutes <= self.stop_times[-1].arrival_minutes
        )


def list_train_states(now: datetime) -> list[TrainState]:
    """Return the trains that may be running at `now` or start soon."""
    today = timezone.localdate(now)
    return [
        state
        for service_date in (today - timedelta(days=1), today)
        for state in _list_states_of_date(service_date, now)
    ]


def calculate_delay_minutes(train_number: str, service_date: date, clock_minutes: int) -> int:
    """Return a delay that rises to the train's peak and falls back to zero in each cycle."""
    random = Random(f"delay {train_number} {service_date}")
    [peak_minutes] = random.choices(
        list(PERCENT_BY_PEAK_DELAY_MINUTES), weights=list(PERCENT_BY_PEAK_DELAY_MINUTES.values())
    )
    phase = math.tau * (random.random() + clock_minutes / DELAY_CYCLE_MINUTES)
    return round(peak_minutes * (1 + math.sin(phase)) / 2)


def is_train_cancelled(train_number: str, service_date: date) -> bool:
    return Random(f"cancel {train_number} {service_date}").random() < CANCELLATION_PROBABILITY


def _list_states_of_date(service_date: date, now: datetime) -> list[TrainState]:
    midnight = timezone.make_aware(datetime.combine(service_date, time.min))
    clock_minutes = (now - midnight) // timedelta(minutes=1)
    trains = (
        Train.objects.filter(operator=Operator.TRA, service_days__date=service_date)
        .annotate(
            start_minutes=Min("stop_times__departure_minutes"),
            end_minutes=Max("stop_times__arrival_minutes"),
        )
        .filter(
            start_minutes__lte=clock_minutes + CANCELLATION_NOTICE_MINUTES,
            end_minutes__gte=clock_minutes - max(PERCENT_BY_PEAK_DELAY_MINUTES),
        )
        .order_by("number")
        .prefetch_related("stop_times__station")
    )
    return [
        TrainState(
            number=train.number,
            stop_times=list(train.stop_times.all()),
            clock_minutes=clock_minutes,
            delay_minutes=calculate_delay_minutes(train.number, service_date, clock_minutes),
            is_cancelled=train.is_cancelled or is_train_cancelled(train.number, service_date),
        )
        for train in trains
    ]
