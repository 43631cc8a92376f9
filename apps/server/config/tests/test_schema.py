"""Checks the responses to generated requests against the committed OpenAPI file."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from rest_framework_simplejwt.tokens import AccessToken
from schemathesis import checks

RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")


@pytest.fixture(autouse=True)
def configure_server(settings, live_server, published_network):
    # A lockout would answer every later sign-in before its body is read.
    settings.AXES_FAILURE_LIMIT = 1000
    # POST /internal/imports must not reach a feed that the developer has configured.
    settings.FEED_BASE_URL = settings.FEED_TOKEN_URL = ""
    settings.FEED_AUTH_CLIENT_ID = settings.FEED_AUTH_CLIENT_SECRET = ""


@schema.parametrize()
@hypothesis.settings(
    max_examples=25, suppress_health_check=[hypothesis.HealthCheck.function_scoped_fixture]
)
def test_response_matches_the_schema(case, live_server, admin_user):
    headers = {"Authorization": f"Bearer {AccessToken.for_user(admin_user)}"}

    case.call_and_validate(live_server.url, headers=headers, checks=RESPONSE_CHECKS)
