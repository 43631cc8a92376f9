from django.conf import settings
from django.http import HttpResponse
from django.utils import timezone
from drf_spectacular.utils import OpenApiExample, OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import describe_errors
from live.consumers import LIVE_SOCKET_PATH
from live.health import check_health
from live.rendering import render_delay_report, render_live_board
from live.serializers import DelayReportSerializer, HealthSerializer, LiveBoardSerializer

LIVE_SOCKET_HEADER = "X-Live-Socket"
NO_STORE_HEADERS = {"Cache-Control": "no-store"}


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


class LiveBoardView(PublicView):
    @extend_schema(
        operation_id="getLiveBoard",
        parameters=[
            OpenApiParameter(
                "stationId",
                {"type": "string", "minLength": 1},
                required=True,
                description="A Station id.",
                examples=[OpenApiExample("Taipei", "TRA-1000")],
            ),
            OpenApiParameter(
                LIVE_SOCKET_HEADER,
                str,
                OpenApiParameter.HEADER,
                description="Path of the WebSocket that sends this body. Absent when it is off.",
                response=[200],
            ),
        ],
        responses={200: LiveBoardSerializer, **describe_errors(400, 404, 429, 503)},
    )
    def get(self, request: Request) -> HttpResponse:
        """Return a station's trains of the next 120 minutes, by time and then train number."""
        response = _create_response(render_live_board(request.query_params.get("stationId")))
        if settings.LIVE_SOCKET_ENABLED:
            response[LIVE_SOCKET_HEADER] = LIVE_SOCKET_PATH
        return response


class DelayReportView(PublicView):
    @extend_schema(
        operation_id="getDelays",
        responses={200: DelayReportSerializer, **describe_errors(429, 503)},
    )
    def get(self, request: Request) -> HttpResponse:
        """Return the delays, cancellations, platforms and service alerts of the whole network."""
        return _create_response(render_delay_report())


class HealthView(PublicView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, **describe_errors(429, 503)}
    )
    def get(self, request: Request) -> Response:
        """Return the state of the database and the age of the timetable and of the delays."""
        return Response(check_health(timezone.now()), headers=NO_STORE_HEADERS)


def _create_response(body: bytes) -> HttpResponse:
    return HttpResponse(body, content_type="application/json", headers=NO_STORE_HEADERS)
