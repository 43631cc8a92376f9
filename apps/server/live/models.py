"""The feed's latest live data.

Rows name trains and stations by value, without foreign keys, so an import never blocks a refresh.
"""

from datetime import datetime, timedelta
from typing import Self, TypeVar

from django.db import models

from timetable.models import Operator

MAX_LIVE_DATA_AGE = timedelta(minutes=5)

RecordT = TypeVar("RecordT", bound=models.Model)


class LiveRecordQuerySet(models.QuerySet[RecordT]):
    def exclude_stale(self, now: datetime) -> Self:
        return self.filter(updated_at__gte=now - MAX_LIVE_DATA_AGE)


class LiveRecord(models.Model):
    updated_at = models.DateTimeField()

    objects = LiveRecordQuerySet.as_manager()

    class Meta:
        abstract = True


class DelayUpdate(LiveRecord):
    """The time of the latest delays, kept apart because at night the feed lists no train."""

    SINGLETON_ID = 1

    def __str__(self) -> str:
        return f"Delays as of {self.updated_at}"


class TrainDelay(LiveRecord):
    operator = models.CharField(choices=Operator)
    train_number = models.CharField()
    service_date = models.DateField()
    delay_minutes = models.PositiveSmallIntegerField()

    def __str__(self) -> str:
        return f"{self.operator} {self.train_number}: {self.delay_minutes} min late"


class StopStatus(LiveRecord):
    operator = models.CharField(choices=Operator)
    train_number = models.CharField()
    service_date = models.DateField()
    station_id = models.CharField()
    platform = models.CharField(blank=True)
    is_cancelled = models.BooleanField()

    class Meta:
        verbose_name_plural = "stop statuses"

    def __str__(self) -> str:
        return f"{self.operator} {self.train_number} at {self.station_id}"


class AlertSeverity(models.TextChoices):
    DISRUPTED = "disrupted"
    STOPPED = "stopped"


class ServiceAlert(LiveRecord):
    id = models.CharField(primary_key=True, help_text="Digest of the operator and the content.")
    operator = models.CharField(choices=Operator)
    severity = models.CharField(choices=AlertSeverity)
    title = models.TextField()
    description = models.TextField(blank=True)

    class Meta:
        ordering = ("-severity", "operator", "title", "id")

    def __str__(self) -> str:
        return self.title
