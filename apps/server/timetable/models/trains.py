from django.db import models

from timetable.models.network import Operator, Station


class Direction(models.TextChoices):
    NORTH = "N"
    SOUTH = "S"


class TrainType(models.Model):
    class Category(models.TextChoices):
        HIGH_SPEED = "highSpeed"
        EXPRESS = "express"
        LOCAL = "local"

    id = models.CharField("English name", primary_key=True)
    name_zh = models.CharField("Chinese name")
    code = models.CharField(help_text="The feed's TrainTypeCode, which selects the fare.")
    category = models.CharField(choices=Category)
    is_bookable = models.BooleanField()
    accepts_ic_card = models.BooleanField("accepts IC card")

    class Meta:
        ordering = ("id",)

    def __str__(self) -> str:
        return self.id


class Train(models.Model):
    """One distinct train, shared by every service day on which it runs unchanged.

    Rows are immutable: a train whose times, stops or cancellations differ is another row.
    """

    content_hash = models.CharField(unique=True, help_text="Digest of the train and its stops.")
    operator = models.CharField(choices=Operator)
    number = models.CharField(db_index=True)
    train_type = models.ForeignKey(TrainType, models.PROTECT, related_name="trains")
    terminus = models.ForeignKey(Station, models.PROTECT, related_name="+")
    fare_direction = models.PositiveSmallIntegerField(help_text="The feed's Direction, 0 or 1.")
    is_cancelled = models.BooleanField(default=False, help_text="Every stop is cancelled.")
    has_wheelchair_seats = models.BooleanField(default=False)
    allows_bicycles = models.BooleanField(default=False)

    def __str__(self) -> str:
        return f"{self.operator} {self.number}"


class StopTime(models.Model):
    """A train's stop. Times are minutes after midnight of the service date and may pass 1440."""

    train = models.ForeignKey(Train, models.CASCADE, related_name="stop_times")
    sequence = models.PositiveSmallIntegerField()
    station = models.ForeignKey(Station, models.PROTECT, related_name="stop_times")
    arrival_minutes = models.PositiveSmallIntegerField()
    departure_minutes = models.PositiveSmallIntegerField()
    direction = models.CharField(choices=Direction)
    is_cancelled = models.BooleanField(default=False)

    class Meta:
        ordering = ("train_id", "sequence")
        constraints = (
            models.UniqueConstraint(fields=("train", "sequence"), name="unique_train_sequence"),
        )

    def __str__(self) -> str:
        return f"Stop {self.sequence} at {self.station_id}"


class ServiceDay(models.Model):
    """A date for which one operator's timetable has been imported."""

    operator = models.CharField(choices=Operator)
    date = models.DateField()
    is_sample = models.BooleanField(default=False)
    trains = models.ManyToManyField(Train, related_name="service_days")

    class Meta:
        ordering = ("date", "operator")
        constraints = (
            models.UniqueConstraint(fields=("date", "operator"), name="unique_date_operator"),
        )

    def __str__(self) -> str:
        return f"{self.operator} {self.date}"


class Fare(models.Model):
    """The standard adult fare of a leg that some train offers."""

    train_type = models.ForeignKey(TrainType, models.CASCADE, related_name="+", db_index=False)
    fare_direction = models.PositiveSmallIntegerField()
    origin = models.ForeignKey(Station, models.PROTECT, related_name="+", db_index=False)
    destination = models.ForeignKey(Station, models.PROTECT, related_name="+", db_index=False)
    adult_ntd = models.PositiveIntegerField("adult fare (NT$)")

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("train_type", "fare_direction", "origin", "destination"), name="unique_fare"
            ),
        )

    def __str__(self) -> str:
        return f"{self.train_type_id} {self.origin_id} to {self.destination_id}"
