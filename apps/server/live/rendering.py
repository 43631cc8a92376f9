"""JSON bodies for the HTTP views and the WebSocket.

Every rider gets the same body, so in production each process caches it for a few seconds.
"""

import re
from collections.abc import Callable
from typing import Any

from django.core.cache import caches
from django.utils import timezone
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.renderers import JSONRenderer
from rest_framework.serializers import Serializer

from live.board import build_live_board
from live.report import build_delay_report
from live.serializers import DelayReportSerializer, LiveBoardSerializer
from timetable.models import Station

STATION_ID_PATTERN = re.compile(r"[A-Z]{3}-\w{1,16}", re.ASCII)


class UnknownStationError(NotFound):
    def __init__(self, station_id: str) -> None:
        super().__init__(f"stationId {station_id!r:.40} names no station.", "unknown_station")


def render_live_board(station_id: str | None) -> bytes:
    if not station_id:
        raise ValidationError({"stationId": ["This parameter is required."]})
    # Arbitrary text is valid neither in a cache key nor in a query.
    if not STATION_ID_PATTERN.fullmatch(station_id):
        raise UnknownStationError(station_id)
    return _get_or_render_body(
        f"live_board:{station_id}",
        lambda: LiveBoardSerializer(build_live_board(_get_station(station_id), timezone.now())),
    )


def render_delay_report() -> bytes:
    return _get_or_render_body(
        "delay_report", lambda: DelayReportSerializer(build_delay_report(timezone.now()))
    )


def _get_station(station_id: str) -> Station:
    try:
        return Station.objects.get(id=station_id, is_served=True)
    except Station.DoesNotExist as error:
        raise UnknownStationError(station_id) from error


def _get_or_render_body(cache_key: str, create_serializer: Callable[[], Serializer[Any]]) -> bytes:
    cache = caches["live"]
    body: bytes | None = cache.get(cache_key)
    if body is None:
        body = JSONRenderer().render(create_serializer().data)
        cache.set(cache_key, body)
    return body
