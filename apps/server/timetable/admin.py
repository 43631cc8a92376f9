from collections.abc import Iterator
from contextlib import contextmanager
from types import MappingProxyType
from typing import Any

from django.contrib import admin
from django.db import models
from django.forms import ModelForm
from django.http import HttpRequest

from timetable.locks import lock_timetable
from timetable.models import (
    BookingSite,
    Fare,
    ImportRun,
    Line,
    LineStation,
    ServiceDay,
    Snapshot,
    Station,
    StationPair,
    StopTime,
    Train,
    TrainType,
)
from timetable.snapshot.publishing import publish_snapshot

admin.site.site_header = admin.site.site_title = "Twinrail"
admin.site.site_url = None


class ImportedRowAdmin(admin.ModelAdmin[Any]):
    """For rows that only an import creates and deletes."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: models.Model | None = None) -> bool:
        return False


class ReadOnlyAdmin(ImportedRowAdmin):
    def has_change_permission(self, request: HttpRequest, obj: models.Model | None = None) -> bool:
        return False


class PublishingAdmin(admin.ModelAdmin[Any]):
    """Publishes a snapshot in the same transaction as each edit."""

    def save_model(
        self, request: HttpRequest, obj: models.Model, form: ModelForm[Any], change: bool
    ) -> None:
        with self._publish_edit(request):
            super().save_model(request, obj, form, change)

    def delete_model(self, request: HttpRequest, obj: models.Model) -> None:
        with self._publish_edit(request):
            super().delete_model(request, obj)

    def delete_queryset(self, request: HttpRequest, queryset: models.QuerySet[Any]) -> None:
        with self._publish_edit(request):
            super().delete_queryset(request, queryset)

    @contextmanager
    def _publish_edit(self, request: HttpRequest) -> Iterator[None]:
        # Locking before the write, as an import does, keeps the two from deadlocking.
        with lock_timetable():
            yield
            snapshot = publish_snapshot()
        self.message_user(request, f"Timetable version {snapshot.version} is published.")


@admin.register(StationPair)
class StationPairAdmin(PublishingAdmin):
    list_display = ("tra_station", "hsr_station", "walk_minutes")


@admin.register(BookingSite)
class BookingSiteAdmin(ImportedRowAdmin, PublishingAdmin):
    fields = list_display = ("operator", "url_zh", "url_en")
    formfield_overrides = MappingProxyType({models.URLField: {"assume_scheme": "https"}})
    readonly_fields = ("operator",)


@admin.register(TrainType)
class TrainTypeAdmin(ImportedRowAdmin, PublishingAdmin):
    fields = list_display = ("id", "code", "name_zh", "category", "is_bookable", "accepts_ic_card")
    readonly_fields = ("id", "code")


@admin.register(Station)
class StationAdmin(ReadOnlyAdmin):
    list_display = ("id", "name_zh", "name_en", "city_en", "is_served")
    list_filter = ("operator", "is_served")
    search_fields = ("id", "name_zh", "name_en")


class LineStationInline(admin.TabularInline[LineStation, Line]):
    model = LineStation


@admin.register(Line)
class LineAdmin(ReadOnlyAdmin):
    inlines = (LineStationInline,)
    list_display = ("id", "operator", "name_zh", "name_en")


class StopTimeInline(admin.TabularInline[StopTime, Train]):
    model = StopTime


@admin.register(Train)
class TrainAdmin(ReadOnlyAdmin):
    inlines = (StopTimeInline,)
    list_display = ("number", "operator", "train_type", "terminus", "is_cancelled")
    list_filter = ("operator", "train_type", "is_cancelled", "service_days")
    ordering = ("operator", "number")
    readonly_fields = ("format_service_dates",)
    search_fields = ("number",)

    @admin.display(description="Service dates")
    def format_service_dates(self, train: Train) -> str:
        return ", ".join(day.date.isoformat() for day in train.service_days.all())


@admin.register(StopTime)
class StopTimeAdmin(ReadOnlyAdmin):
    list_display = ("train", "station", "arrival_minutes", "departure_minutes", "direction")
    list_filter = ("direction", "is_cancelled")
    search_fields = ("train__number", "station__id", "station__name_zh", "station__name_en")


@admin.register(ServiceDay)
class ServiceDayAdmin(ReadOnlyAdmin):
    fields = list_display = ("date", "operator", "is_sample")
    list_filter = ("operator",)


@admin.register(Fare)
class FareAdmin(ReadOnlyAdmin):
    list_display = ("origin", "destination", "train_type", "fare_direction", "adult_ntd")
    list_filter = ("train_type",)
    search_fields = ("origin__id", "origin__name_en", "destination__id", "destination__name_en")


@admin.register(ImportRun)
class ImportRunAdmin(ReadOnlyAdmin):
    list_display = ("started_at", "finished_at", "status", "version", "is_sample", "error")
    list_filter = ("status",)
    readonly_fields = ("started_at",)


@admin.register(Snapshot)
class SnapshotAdmin(ReadOnlyAdmin):
    list_display = ("version", "published_at", "start_date", "is_sample", "uncompressed_bytes")
    fields = readonly_fields = list_display
