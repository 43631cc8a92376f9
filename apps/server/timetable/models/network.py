from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models

MAX_WALK_MINUTES = 60

validate_https = RegexValidator(r"^https://", "Enter a URL that starts with https://.")


class Operator(models.TextChoices):
    TRA = "TRA", "TRA"
    HSR = "HSR", "HSR"


class Station(models.Model):
    id = models.CharField(primary_key=True, help_text="Operator and code, such as TRA-1000.")
    operator = models.CharField(choices=Operator)
    code = models.CharField()
    name_zh = models.CharField("Chinese name")
    name_en = models.CharField("English name")
    city_zh = models.CharField("Chinese city name", blank=True)
    city_en = models.CharField("English city name", blank=True)
    latitude = models.FloatField()
    longitude = models.FloatField()
    is_served = models.BooleanField(
        default=True, help_text="Whether a passenger train stops here. Other stations are hidden."
    )

    class Meta:
        ordering = ("id",)

    def __str__(self) -> str:
        return f"{self.id} {self.name_en}"

    @staticmethod
    def build_id(operator: str, code: str) -> str:
        # The two operators use some of the same codes.
        return f"{operator}-{code}"


class Line(models.Model):
    id = models.CharField(primary_key=True, help_text="The feed's LineID, such as WL.")
    operator = models.CharField(choices=Operator)
    name_zh = models.CharField("Chinese name")
    name_en = models.CharField("English name")
    sequence = models.PositiveSmallIntegerField(help_text="Position in the app's station list.")

    class Meta:
        ordering = ("sequence",)

    def __str__(self) -> str:
        return self.name_en


class LineStation(models.Model):
    line = models.ForeignKey(Line, models.CASCADE, related_name="line_stations")
    station = models.ForeignKey(Station, models.CASCADE, related_name="line_stations")
    sequence = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ("line", "sequence")
        constraints = (
            models.UniqueConstraint(fields=("line", "sequence"), name="unique_line_sequence"),
        )

    def __str__(self) -> str:
        return f"{self.station_id} on {self.line_id}"


class StationPair(models.Model):
    """A TRA station and an HSR station between which riders transfer on foot."""

    tra_station = models.OneToOneField(
        Station,
        models.PROTECT,
        verbose_name="TRA station",
        related_name="+",
        limit_choices_to={"operator": Operator.TRA},
    )
    hsr_station = models.OneToOneField(
        Station,
        models.PROTECT,
        verbose_name="HSR station",
        related_name="+",
        limit_choices_to={"operator": Operator.HSR},
    )
    walk_minutes = models.PositiveSmallIntegerField(
        validators=(MinValueValidator(1), MaxValueValidator(MAX_WALK_MINUTES))
    )

    class Meta:
        ordering = ("tra_station_id",)

    def __str__(self) -> str:
        return f"{self.tra_station_id} / {self.hsr_station_id}"


class BookingSite(models.Model):
    """An operator's booking page, which the app opens in a web view."""

    operator = models.CharField(primary_key=True, choices=Operator)
    url_zh = models.URLField("Chinese page URL", max_length=500, validators=(validate_https,))
    url_en = models.URLField("English page URL", max_length=500, validators=(validate_https,))

    def __str__(self) -> str:
        return self.operator
