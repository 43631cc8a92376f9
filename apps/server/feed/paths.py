"""URL paths of the feed. In a feed directory, a file is its path plus `.json` or `.json.gz`."""

from datetime import date

_TRA = "/v3/Rail/TRA"
_HSR = "/v2/Rail/THSR"

TRA_STATIONS = f"{_TRA}/Station"
TRA_LINES = f"{_TRA}/Line"
TRA_LINE_STATIONS = f"{_TRA}/StationOfLine"
TRA_TRAIN_DATES = f"{_TRA}/DailyTrainTimetable/TrainDates"
TRA_FARES = f"{_TRA}/ODFare"
TRA_TRAIN_LIVE_BOARD = f"{_TRA}/TrainLiveBoard"
TRA_STATION_LIVE_BOARD = f"{_TRA}/StationLiveBoard"
TRA_ALERTS = f"{_TRA}/Alert"

HSR_STATIONS = f"{_HSR}/Station"
HSR_LINE_STATIONS = f"{_HSR}/StationOfLine"
HSR_TRAIN_DATES = f"{_HSR}/DailyTimetable/TrainDates"
HSR_FARES = f"{_HSR}/ODFare"
HSR_ALERTS = f"{_HSR}/AlertInfo"


def get_tra_timetable_path(service_date: date) -> str:
    return f"{_TRA}/DailyTrainTimetable/TrainDate/{service_date.isoformat()}"


def get_hsr_timetable_path(service_date: date) -> str:
    return f"{_HSR}/DailyTimetable/TrainDate/{service_date.isoformat()}"
