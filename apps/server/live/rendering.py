"""JSON bodies for the HTTP views and the WebSocket.

Every rider gets the same bodies, so in production each process caches them for a few seconds.
"""

from django.utils import timezone
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.renderers import JSONRenderer

from config.caching import cache_result
from live.board import build_live_boards
from live.report import build_delay_report


def render_live_board(station_id: str | None) -> bytes:
    if not station_id:
        raise ValidationError({"stationId": ["This parameter is required."]})
    body = _render_live_boards().get(station_id)
    if body is None:
        raise NotFound(f"stationId {station_id!r:.40} names no station.", "unknown_station")
    return body


@cache_result
def render_delay_report() -> bytes:
    return JSONRenderer().render(build_delay_report(timezone.now()))


@cache_result
def _render_live_boards() -> dict[str, bytes]:
    boards = build_live_boards(timezone.now())
    return {station_id: JSONRenderer().render(board) for station_id, board in boards.items()}
