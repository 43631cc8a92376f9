"""Encodes values as the open-data feed does."""

import json
from datetime import date
from io import BytesIO
from typing import Any

JsonObject = dict[str, Any]
Document = JsonObject | list[JsonObject]


def open_document(document: Document) -> BytesIO:
    return BytesIO(json.dumps(document, ensure_ascii=False, separators=(",", ":")).encode())


def format_time(minutes: int) -> str:
    """Format minutes after midnight as HH:MM, which wraps at 24:00."""
    return f"{minutes // 60 % 24:02}:{minutes % 60:02}"


def build_name(name_zh: str, name_en: str) -> JsonObject:
    return {"Zh_tw": name_zh, "En": name_en}


def build_fare_row(from_code: str, to_code: str, adult_ntd: int) -> JsonObject:
    return {
        "OriginStationID": from_code,
        "DestinationStationID": to_code,
        "Fares": [{"TicketType": 1, "FareClass": 1, "CabinClass": 1, "Price": adult_ntd}],
    }


def build_train_dates(service_dates: list[date]) -> JsonObject:
    iso_dates = [service_date.isoformat() for service_date in service_dates]
    return {"StartDate": iso_dates[0], "EndDate": iso_dates[-1], "TrainDates": iso_dates}
