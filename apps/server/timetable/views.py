import gzip
import logging

from django.http import HttpResponse
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.views import APIView

from config.errors import ApiErrorSerializer
from timetable.models import Snapshot
from timetable.serializers import TimetableSnapshotSerializer

logger = logging.getLogger(__name__)

UNCOMPRESSED_LENGTH_HEADER = "X-Uncompressed-Length"


class TimetableUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "timetable_unavailable"
    default_detail = "No timetable is published."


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
                response=[status.HTTP_200_OK],
            ),
        ],
        responses={
            status.HTTP_200_OK: TimetableSnapshotSerializer,
            status.HTTP_204_NO_CONTENT: OpenApiResponse(description="`since` is current."),
            status.HTTP_429_TOO_MANY_REQUESTS: ApiErrorSerializer,
            status.HTTP_503_SERVICE_UNAVAILABLE: ApiErrorSerializer,
        },
    )
    def get(self, request: Request) -> HttpResponse:
        """Return the stations, trains and fares for yesterday to today + 29."""
        snapshot = Snapshot.objects.first()
        if snapshot is None:
            raise TimetableUnavailableError
        headers = {"Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
        if request.query_params.get("since") == snapshot.version:
            return HttpResponse(status=status.HTTP_204_NO_CONTENT, headers=headers)

        body = _read_compressed_body(snapshot)
        headers[UNCOMPRESSED_LENGTH_HEADER] = str(snapshot.uncompressed_bytes)
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            headers["Content-Encoding"] = "gzip"
        else:
            body = gzip.decompress(body)
        return HttpResponse(body, content_type="application/json", headers=headers)


def _read_compressed_body(snapshot: Snapshot) -> bytes:
    try:
        with snapshot.file.open("rb") as file:
            return bytes(file.read())
    except OSError as error:
        logger.exception("Cannot read snapshot file %s", snapshot.file.name)
        raise TimetableUnavailableError("The published timetable cannot be read.") from error
