"""API schemas. The bodies are built as dictionaries, which is faster than serializing rows."""

from rest_framework import serializers

from live.models import AlertSeverity
from timetable.models import Direction, Operator
from timetable.serializers import RowSerializer, StringListField

DELAY_HELP_TEXT = "Null when unknown or stale, which does not mean on time."
UPDATE_TIME_HELP_TEXT = "Null when delays are absent or more than 5 minutes old."


class LiveArrivalSerializer(RowSerializer):
    stationId = serializers.CharField()
    trainNumber = serializers.CharField()
    type = serializers.CharField(help_text="A TrainType id.")
    direction = serializers.ChoiceField(Direction.choices)
    scheduledAt = serializers.DateTimeField(
        help_text="The arrival, or the departure at the first stop."
    )
    delayMinutes = serializers.IntegerField(min_value=0, allow_null=True, help_text=DELAY_HELP_TEXT)
    terminusId = serializers.CharField()
    serviceDate = serializers.DateField()
    isCancelled = serializers.BooleanField(help_text="The train does not serve this stop.")
    platform = serializers.CharField(allow_null=True)


class LiveBoardSerializer(RowSerializer):
    arrivals = LiveArrivalSerializer(many=True)
    delaysUpdatedAt = serializers.DateTimeField(allow_null=True, help_text=UPDATE_TIME_HELP_TEXT)


class StationPlatformSerializer(RowSerializer):
    stationId = serializers.CharField()
    platform = serializers.CharField()


class TrainStatusSerializer(RowSerializer):
    operator = serializers.ChoiceField(Operator.choices)
    trainNumber = serializers.CharField()
    serviceDate = serializers.DateField()
    delayMinutes = serializers.IntegerField(min_value=0, allow_null=True, help_text=DELAY_HELP_TEXT)
    isCancelled = serializers.BooleanField(help_text="Every stop is cancelled.")
    cancelledStationIds = StringListField()
    platforms = StationPlatformSerializer(many=True)


class ServiceAlertSerializer(RowSerializer):
    id = serializers.CharField(help_text="Changes only when the alert does.")
    operator = serializers.ChoiceField(Operator.choices)
    severity = serializers.ChoiceField(AlertSeverity.choices)
    title = serializers.CharField()
    description = serializers.CharField(allow_blank=True)


class DelayReportSerializer(RowSerializer):
    updatedAt = serializers.DateTimeField(allow_null=True, help_text=UPDATE_TIME_HELP_TEXT)
    trains = TrainStatusSerializer(many=True)
    alerts = ServiceAlertSerializer(many=True)


class HealthSerializer(RowSerializer):
    database = serializers.CharField(help_text='"ok". An unavailable database gives status 503.')
    timetableVersion = serializers.CharField(allow_null=True)
    timetableAgeSeconds = serializers.IntegerField(
        allow_null=True, help_text="Since the last successful import."
    )
    delaysAgeSeconds = serializers.IntegerField(allow_null=True)
