import gzip
from http import HTTPStatus

from django.http import HttpResponse
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from kombu.exceptions import OperationalError as BrokerError
from rest_framework.exceptions import APIException
from rest_framework.permissions import IsAdminUser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.caching import cache_result
from config.errors import describe_errors
from feed.http_source import create_configured_source
from timetable.locks import is_import_running
from timetable.models import ImportRun, Snapshot
from timetable.serializers import ImportRunSerializer, TimetableSnapshotSerializer
from timetable.snapshot.publishing import read_snapshot_file
from timetable.tasks import import_feed

UNCOMPRESSED_LENGTH_HEADER = "X-Uncompressed-Length"
LISTED_IMPORT_RUN_COUNT = 50


class ConflictError(APIException):
    status_code = HTTPStatus.CONFLICT


class ServiceUnavailableError(APIException):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


@cache_result
def _fetch_current_version() -> str | None:
    return Snapshot.objects.values_list("version", flat=True).first()


class TimetableView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(
        operation_id="getTimetable",
        parameters=[
            OpenApiParameter("since", str, description="The version that the client holds."),
            OpenApiParameter(
                UNCOMPRESSED_LENGTH_HEADER,
                int,
                OpenApiParameter.HEADER,
                description="Size of the decoded body in bytes, for download progress.",
                response=[200],
            ),
        ],
        responses={
            200: OpenApiResponse(TimetableSnapshotSerializer, "The current snapshot."),
            204: OpenApiResponse(description="`since` is the current version."),
            **describe_errors(429, 503),
        },
    )
    def get(self, request: Request) -> HttpResponse:
        """Return the stations, trains and fares for yesterday to today + 29."""
        headers = {"Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
        client_version = request.query_params.get("since")
        if client_version and client_version == _fetch_current_version():
            return Response(status=HTTPStatus.NO_CONTENT, headers=headers)

        snapshot = Snapshot.objects.first()
        if snapshot is None:
            raise ServiceUnavailableError("No timetable is published.", "timetable_unavailable")
        body = read_snapshot_file(snapshot)
        if body is None:
            raise ServiceUnavailableError("The snapshot is unreadable.", "timetable_unavailable")
        headers[UNCOMPRESSED_LENGTH_HEADER] = str(snapshot.uncompressed_bytes)
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            headers["Content-Encoding"] = "gzip"
        else:
            body = gzip.decompress(body)
        return HttpResponse(body, content_type="application/json", headers=headers)


class ImportsView(APIView):
    permission_classes = (IsAdminUser,)

    @extend_schema(
        operation_id="listImports",
        responses={
            200: OpenApiResponse(ImportRunSerializer(many=True), "Newest first."),
            **describe_errors(401, 403, 503),
        },
    )
    def get(self, request: Request) -> Response:
        """List the latest import runs."""
        runs = ImportRun.objects.all()[:LISTED_IMPORT_RUN_COUNT]
        return Response(ImportRunSerializer(runs, many=True).data)

    @extend_schema(
        operation_id="startImport",
        request=None,
        responses={
            202: OpenApiResponse(description="The run is listed once a worker starts it."),
            **describe_errors(401, 403, 409, 503),
        },
    )
    def post(self, request: Request) -> Response:
        """Queue an import of the configured feed."""
        if create_configured_source() is None:
            raise ConflictError("FEED_BASE_URL is not set.", "feed_not_configured")
        if is_import_running():
            raise ConflictError("Another timetable import is running.", "import_in_progress")
        try:
            import_feed.apply_async(retry=False)
        except BrokerError as error:
            raise ServiceUnavailableError("Redis is unavailable.", "queue_unavailable") from error
        return Response(status=HTTPStatus.ACCEPTED)
