"""The error body that every API route returns."""

from typing import Any

from django.db import InterfaceError, OperationalError
from rest_framework import serializers, status
from rest_framework.exceptions import APIException, ErrorDetail
from rest_framework.response import Response
from rest_framework.views import exception_handler


class ApiErrorSerializer(serializers.Serializer[dict[str, str]]):
    code = serializers.CharField()
    message = serializers.CharField()


class DatabaseUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "database_unavailable"
    default_detail = "The database is unavailable."


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError | InterfaceError):
        exception = DatabaseUnavailableError()
    response = exception_handler(exception, context)
    if response is None:
        return None
    detail = response.data.get("detail")
    if isinstance(detail, ErrorDetail):
        response.data = {"code": detail.code, "message": str(detail)}
    else:
        messages = [f"{field}: {errors[0]}" for field, errors in response.data.items()]
        response.data = {"code": "invalid", "message": " ".join(messages)}
    return response
