from unittest.mock import ANY, Mock

import pytest

pytestmark = pytest.mark.django_db


def assert_api_error(response, status_code, code):
    assert (response.status_code, response.json()) == (status_code, {"code": code, "message": ANY})


def test_unknown_path_is_404(client):
    assert_api_error(client.get("/departures"), 404, "not_found")


def test_unsupported_method_is_405(client):
    assert_api_error(client.post("/delays"), 405, "method_not_allowed")


def test_unknown_host_is_400(client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert_api_error(client.get("/delays"), 400, "bad_request")


@pytest.mark.parametrize(
    ("body", "code"),
    [
        pytest.param("{", "parse_error", id="truncated"),
        pytest.param("[" * 5000, "parse_error", id="deeply nested"),
        pytest.param("[]", "invalid", id="not an object"),
        pytest.param("{}", "invalid", id="missing fields"),
        pytest.param(" " * 3_000_000, "bad_request", id="oversized"),
    ],
)
def test_invalid_body_is_400(client, body, code):
    assert_api_error(client.post("/internal/token", body, "application/json"), 400, code)


def test_unexpected_exception_is_500(client, monkeypatch):
    monkeypatch.setattr("live.views.check_health", Mock(side_effect=RuntimeError))
    client.raise_request_exception = False

    assert_api_error(client.get("/health"), 500, "internal_server_error")
