"""API schemas. The snapshot serializers describe the body that `snapshot.building` writes."""

from typing import Any

from rest_framework import serializers

from timetable.models import ImportRun, Operator, TrainType

RowSerializer = serializers.Serializer[dict[str, Any]]


class IntegerListField(serializers.ListField):
    child = serializers.IntegerField(min_value=0)


class StringListField(serializers.ListField):
    child = serializers.CharField()


class OperatorInfoSerializer(RowSerializer):
    id = serializers.ChoiceField(Operator.choices)
    coveredDates = serializers.ListField(child=serializers.DateField())
    bookingUrlZh = serializers.URLField()
    bookingUrlEn = serializers.URLField()


class StationSerializer(RowSerializer):
    id = serializers.CharField()
    operator = serializers.ChoiceField(Operator.choices)
    code = serializers.CharField()
    nameZh = serializers.CharField()
    nameEn = serializers.CharField()
    cityZh = serializers.CharField(allow_blank=True)
    cityEn = serializers.CharField(allow_blank=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    lineIds = StringListField()


class LineSerializer(RowSerializer):
    id = serializers.CharField()
    operator = serializers.ChoiceField(Operator.choices)
    nameZh = serializers.CharField()
    nameEn = serializers.CharField()
    stationIds = StringListField(help_text="In line order.")


class StationPairSerializer(RowSerializer):
    traId = serializers.CharField()
    hsrId = serializers.CharField()
    walkMinutes = serializers.IntegerField(min_value=0)


class TrainTypeSerializer(RowSerializer):
    id = serializers.CharField()
    nameZh = serializers.CharField()
    nameEn = serializers.CharField()
    category = serializers.ChoiceField(TrainType.Category.choices)
    isBookable = serializers.BooleanField()
    acceptsIcCard = serializers.BooleanField()


class TrainSerializer(RowSerializer):
    """One distinct train, with every service date on which it runs unchanged."""

    operator = serializers.ChoiceField(Operator.choices)
    number = serializers.CharField(help_text="Keeps leading zeros.")
    type = serializers.CharField(help_text="A TrainType id.")
    fareDirection = serializers.IntegerField(min_value=0, max_value=1)
    dayOffsets = IntegerListField(help_text="Service dates, as days after startDate.")
    stationIndexes = IntegerListField(help_text="Indexes into stations, one per stop.")
    arrivalMinutes = IntegerListField(help_text="Minutes after midnight of the service date.")
    departureMinutes = IntegerListField(help_text="Minutes after midnight of the service date.")
    directions = serializers.RegexField(r"^[NS]+$", help_text="One character per stop.")
    cancelledStopIndexes = IntegerListField(help_text="A cancelled train lists all of its stops.")
    hasWheelchairSeats = serializers.BooleanField()
    allowsBicycles = serializers.BooleanField()


class FareRowSerializer(RowSerializer):
    """Adult fares from one station, for one train type and fare direction."""

    type = serializers.CharField(help_text="A TrainType id.")
    fareDirection = serializers.IntegerField(min_value=0, max_value=1)
    fromIndex = serializers.IntegerField(min_value=0)
    toIndexes = IntegerListField()
    adultNtd = IntegerListField(help_text="Parallel to toIndexes.")


class TimetableSnapshotSerializer(RowSerializer):
    formatVersion = serializers.IntegerField(help_text="Rises when older apps cannot read it.")
    version = serializers.CharField(help_text="Changes only when the content does.")
    isSample = serializers.BooleanField()
    startDate = serializers.DateField()
    operators = OperatorInfoSerializer(many=True)
    stations = StationSerializer(many=True)
    lines = LineSerializer(many=True)
    stationPairs = StationPairSerializer(many=True)
    trainTypes = TrainTypeSerializer(many=True)
    trains = TrainSerializer(many=True)
    fares = FareRowSerializer(many=True)


class ImportRunSerializer(serializers.ModelSerializer[ImportRun]):
    isSample = serializers.BooleanField(source="is_sample")
    startedAt = serializers.DateTimeField(source="started_at")
    finishedAt = serializers.DateTimeField(source="finished_at", allow_null=True)
    rowCounts = serializers.DictField(source="row_counts", child=serializers.IntegerField())

    class Meta:
        model = ImportRun
        read_only_fields = ("id", "status", "version", "warnings", "error")
        fields = (*read_only_fields, "isSample", "startedAt", "finishedAt", "rowCounts")
