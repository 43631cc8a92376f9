from rest_framework import serializers

from live.board import LiveArrival, LiveBoard
from live.health import Health
from live.models import AlertSeverity, ServiceAlert
from live.report import DelayReport, StationPlatform, TrainStatus
from timetable.models import Direction, Operator

DELAY_HELP_TEXT = "Null when unknown or stale, which does not mean on time."
UPDATE_TIME_HELP_TEXT = "Null when delays are absent or more than 5 minutes old."


class LiveArrivalSerializer(serializers.Serializer[LiveArrival]):
    stationId = serializers.CharField(source="station_id")
    trainNumber = serializers.CharField(source="train_number")
    type = serializers.CharField(source="train_type_id", help_text="A TrainType id.")
    direction = serializers.ChoiceField(Direction.choices)
    scheduledAt = serializers.DateTimeField(
        source="scheduled_at", help_text="The arrival, or the departure at the first stop."
    )
    delayMinutes = serializers.IntegerField(
        source="delay_minutes", min_value=0, allow_null=True, help_text=DELAY_HELP_TEXT
    )
    terminusId = serializers.CharField(source="terminus_id")
    serviceDate = serializers.DateField(source="service_date")
    isCancelled = serializers.BooleanField(
        source="is_cancelled", help_text="The train does not serve this stop."
    )
    platform = serializers.CharField(allow_null=True)


class LiveBoardSerializer(serializers.Serializer[LiveBoard]):
    arrivals = LiveArrivalSerializer(many=True)
    delaysUpdatedAt = serializers.DateTimeField(
        source="delays_updated_at", allow_null=True, help_text=UPDATE_TIME_HELP_TEXT
    )


class StationPlatformSerializer(serializers.Serializer[StationPlatform]):
    stationId = serializers.CharField(source="station_id")
    platform = serializers.CharField()


class TrainStatusSerializer(serializers.Serializer[TrainStatus]):
    operator = serializers.ChoiceField(Operator.choices, source="key.operator")
    trainNumber = serializers.CharField(source="key.train_number")
    serviceDate = serializers.DateField(source="key.service_date")
    delayMinutes = serializers.IntegerField(
        source="delay_minutes", min_value=0, allow_null=True, help_text=DELAY_HELP_TEXT
    )
    isCancelled = serializers.BooleanField(
        source="cancellation.is_whole_run", help_text="Every stop is cancelled."
    )
    cancelledStationIds = serializers.ListField(
        source="cancellation.station_ids", child=serializers.CharField()
    )
    platforms = StationPlatformSerializer(many=True)


class ServiceAlertSerializer(serializers.Serializer[ServiceAlert]):
    id = serializers.CharField(help_text="Changes only when the alert does.")
    operator = serializers.ChoiceField(Operator.choices)
    severity = serializers.ChoiceField(AlertSeverity.choices)
    title = serializers.CharField()
    description = serializers.CharField(allow_blank=True)


class DelayReportSerializer(serializers.Serializer[DelayReport]):
    updatedAt = serializers.DateTimeField(
        source="updated_at", allow_null=True, help_text=UPDATE_TIME_HELP_TEXT
    )
    trains = TrainStatusSerializer(many=True)
    alerts = ServiceAlertSerializer(many=True)


class HealthSerializer(serializers.Serializer[Health]):
    database = serializers.CharField(help_text='"ok". An unavailable database gives status 503.')
    timetableVersion = serializers.CharField(source="timetable_version", allow_null=True)
    timetableAgeSeconds = serializers.IntegerField(
        source="timetable_age_seconds",
        allow_null=True,
        help_text="Since the last successful import.",
    )
    delaysAgeSeconds = serializers.IntegerField(source="delays_age_seconds", allow_null=True)
