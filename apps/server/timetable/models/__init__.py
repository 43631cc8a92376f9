from timetable.models.network import BookingSite, Line, LineStation, Operator, Station, StationPair
from timetable.models.publishing import ImportRun, Snapshot
from timetable.models.trains import Direction, Fare, ServiceDay, StopTime, Train, TrainType

__all__ = [
    "BookingSite",
    "Direction",
    "Fare",
    "ImportRun",
    "Line",
    "LineStation",
    "Operator",
    "ServiceDay",
    "Snapshot",
    "Station",
    "StationPair",
    "StopTime",
    "Train",
    "TrainType",
]
