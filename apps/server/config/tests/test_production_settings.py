import importlib
import os
import sys
from unittest.mock import patch

import pytest
from django.core.exceptions import ImproperlyConfigured

from config.tests.production import (
    REQUIRED_VARIABLES,
    build_production_environment,
    run_management_command,
)


def load_settings(**variables):
    with (
        patch.dict(os.environ, build_production_environment(**variables), clear=True),
        patch.dict(sys.modules),
        patch("environ.Env.read_env"),
    ):
        del sys.modules["config.settings.base"]
        return importlib.import_module("config.settings.production")


def test_deployment_checks_pass():
    result = run_management_command("check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
@pytest.mark.parametrize("value", [None, ""])
def test_secrets_and_hosts_are_required(name, value):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings(**{name: value})


def test_admin_mail_requires_a_mail_host():
    with pytest.raises(ImproperlyConfigured, match="EMAIL_HOST"):
        load_settings(ADMIN_EMAILS="admin@example.com", SERVER_EMAIL="server@example.com")


def test_socket_is_disabled_by_default():
    assert not load_settings().LIVE_SOCKET_ENABLED


def test_no_proxy_is_trusted_by_default():
    settings = load_settings()

    assert settings.REST_FRAMEWORK["NUM_PROXIES"] == 0
    assert not hasattr(settings, "SECURE_PROXY_SSL_HEADER")


def test_delays_are_polled_every_60_seconds_on_a_paid_tier():
    schedule = load_settings(FEED_RATE_LIMIT="5/second").CELERY_BEAT_SCHEDULE

    assert schedule["poll-delays"]["schedule"] == 60


def test_delays_are_not_polled_on_the_free_tier():
    assert "poll-delays" not in load_settings().CELERY_BEAT_SCHEDULE


def test_live_polling_can_be_disabled():
    settings = load_settings(FEED_RATE_LIMIT="5/second", LIVE_POLLING_ENABLED="false")

    assert settings.CELERY_BEAT_SCHEDULE.keys() == {"import-feed", "roll-timetable"}


def test_public_request_limit_is_configurable():
    assert load_settings(PUBLIC_REQUESTS_PER_MINUTE="120").PUBLIC_REQUESTS_PER_MINUTE == 120
