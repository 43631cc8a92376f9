"""Token routes for staff, and the hooks that simplejwt and django-axes call.

django-axes counts the failed admin and token sign-ins of each address in PostgreSQL, so the
limit holds across worker processes.
"""

from typing import Any

from axes.handlers.proxy import AxesProxyHandler
from django.conf import settings
from django.contrib.auth.models import User
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.exceptions import AuthenticationFailed, ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView
from rest_framework_simplejwt.serializers import TokenObtainPairSerializer, TokenRefreshSerializer
from rest_framework_simplejwt.views import TokenObtainPairView, TokenRefreshView

from config.errors import describe_errors
from config.throttling import PublicRateThrottle

MAX_USERNAME_LENGTH = 150


def get_client_address(request: Request) -> str:
    """Return the address that the throttle uses, so that NUM_PROXIES governs both limits."""
    return BaseThrottle().get_ident(request)


def is_active_staff(user: User | None) -> bool:
    return user is not None and user.is_active and user.is_staff


class LockoutThrottle(BaseThrottle):
    """Reports a lockout as an API error. Without it, the response would be a plain 401."""

    def allow_request(self, request: Request, view: APIView) -> bool:
        # The lockout is per address. Without credentials, django-axes would read the raw body.
        return bool(AxesProxyHandler.is_allowed(request, credentials={"username": None}))

    def wait(self) -> float:
        return settings.AXES_COOLOFF_TIME.total_seconds()


class StaffCredentialsSerializer(TokenObtainPairSerializer):
    def validate_username(self, username: str) -> str:
        # django-axes stores the username of a failed attempt in a column of limited length.
        if len(username) > MAX_USERNAME_LENGTH:
            raise ValidationError(f"Use at most {MAX_USERNAME_LENGTH} characters.")
        return username


@extend_schema_view(
    post=extend_schema(
        operation_id="createToken",
        responses={200: TokenObtainPairSerializer, **describe_errors(400, 401, 415, 429, 503)},
    )
)
class StaffTokenView(TokenObtainPairView):
    """Exchange a staff member's username and password for an access and a refresh token."""

    serializer_class = StaffCredentialsSerializer
    throttle_classes = (PublicRateThrottle, LockoutThrottle)


@extend_schema_view(
    post=extend_schema(
        operation_id="refreshToken",
        responses={200: TokenRefreshSerializer, **describe_errors(400, 401, 415, 429, 503)},
    )
)
class StaffTokenRefreshView(TokenRefreshView):
    """Exchange a refresh token for a new access token."""

    def post(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        try:
            return super().post(request, *args, **kwargs)
        except User.DoesNotExist as error:
            message = "The token's account no longer exists."
            raise AuthenticationFailed(message, "no_active_account") from error
