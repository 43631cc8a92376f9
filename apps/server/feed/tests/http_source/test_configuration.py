import pytest
from django.core.exceptions import ImproperlyConfigured

from dev.stand_in_feed.server import TOKEN_PATH
from feed.http_source import create_configured_source
from feed.tests.http_source.files import list_statuses, read_file


def test_there_is_no_source_without_settings(settings):
    settings.FEED_BASE_URL = settings.FEED_TOKEN_URL = ""
    settings.FEED_AUTH_CLIENT_ID = settings.FEED_AUTH_CLIENT_SECRET = ""

    assert create_configured_source() is None


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("FEED_AUTH_CLIENT_SECRET", "", "lack FEED_CLIENT_SECRET"),
        ("FEED_BASE_URL", "", "lack FEED_BASE_URL"),
        ("FEED_BASE_URL", "feed.test/api", "FEED_BASE_URL must be an http or https URL"),
        ("FEED_TOKEN_URL", "https://feed.test:port", "FEED_TOKEN_URL must be an http or https URL"),
        ("FEED_RATE_LIMIT", "fast", "FEED_RATE_LIMIT must be a rate"),
        ("FEED_RATE_LIMIT", "0/minute", "FEED_RATE_LIMIT must be a rate"),
    ],
)
def test_names_an_invalid_setting(feed_settings, name, value, expected_message):
    setattr(feed_settings, name, value)

    with pytest.raises(ImproperlyConfigured, match=expected_message):
        create_configured_source()


@pytest.mark.usefixtures("feed_settings")
def test_task_runs_in_one_process_share_a_token(feed_server):
    read_file(create_configured_source())
    read_file(create_configured_source())

    assert list_statuses(feed_server, TOKEN_PATH) == [200]
