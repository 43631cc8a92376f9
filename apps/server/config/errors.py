"""The error body that every route returns."""

import logging
from http import HTTPStatus
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)

DATABASE_UNAVAILABLE_ERRORS = (OperationalError, InterfaceError)


class ApiErrorSerializer(serializers.Serializer[dict[str, str]]):
    code = serializers.CharField(help_text="A stable identifier, such as unknown_station.")
    message = serializers.CharField(help_text="The cause, in English, for developers.")


class DatabaseUnavailableError(APIException):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    default_code = "database_unavailable"
    default_detail = "The database is unavailable."


def describe_errors(*status_codes: int) -> dict[int, OpenApiResponse]:
    """Return the OpenAPI `responses` entries of an operation's error statuses."""
    return {
        status_code: OpenApiResponse(ApiErrorSerializer, HTTPStatus(status_code).phrase)
        for status_code in status_codes
    }


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Handle an exception of an API view. Django's handlers below cover everything else."""
    if isinstance(exception, DATABASE_UNAVAILABLE_ERRORS):
        logger.error("The database is unavailable: %s", exception)
        exception = DatabaseUnavailableError()
    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, ValidationError):
        errors_by_field = serializers.as_serializer_error(exception)
        messages = [f"{field}: {errors[0]}" for field, errors in errors_by_field.items()]
        response.data = {"code": "invalid", "message": " ".join(messages)}
    else:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "message": str(detail)}
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = "The request is malformed, too large or for an unknown host."
    return _create_error_response(HTTPStatus.BAD_REQUEST, message)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _create_error_response(HTTPStatus.NOT_FOUND, f"No route matches {request.path!r:.80}.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    message = "The server failed to process the request."
    return _create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, message)


def _create_error_response(status: HTTPStatus, message: str) -> JsonResponse:
    return JsonResponse({"code": status.name.lower(), "message": message}, status=status)
