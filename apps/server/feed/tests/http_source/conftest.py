import threading
from contextlib import ExitStack, closing
from dataclasses import replace

import pytest
from pydantic import SecretStr

from dev.stand_in_feed.api import CLIENT_ID, CLIENT_SECRET
from dev.stand_in_feed.server import StandInFeedServer
from feed import paths
from feed.http_rate_limit import RateLimiter
from feed.http_source import HttpOptions, HttpSource
from feed.http_token import ClientCredentials
from feed.tests.builders import MemorySource
from feed.tests.http_source.files import STATIONS_BODY


@pytest.fixture
def feed_files():
    return {paths.TRA_STATIONS: STATIONS_BODY}


@pytest.fixture
def feed_server(feed_files):
    with StandInFeedServer(MemorySource(feed_files)) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}).start()
        yield server
        server.shutdown()


@pytest.fixture
def retry_delays():
    """The seconds that sources would have slept between attempts."""
    return []


@pytest.fixture
def cache_directory(tmp_path):
    return tmp_path / "feed-cache"


@pytest.fixture
def create_source(feed_server, cache_directory, retry_delays):
    def create(*, client_secret=CLIENT_SECRET, rate_limiter=None, **option_overrides):
        options = HttpOptions(
            base_url=feed_server.base_url,
            credentials=ClientCredentials(
                feed_server.token_url, SecretStr(CLIENT_ID), SecretStr(client_secret)
            ),
            cache_directory=cache_directory,
            timeout_seconds=30,
            max_attempts=3,
        )
        source = HttpSource(
            replace(options, **option_overrides),
            rate_limiter or RateLimiter("1000/second"),
            sleep=retry_delays.append,
        )
        return stack.enter_context(closing(source))

    with ExitStack() as stack:
        yield create


@pytest.fixture
def source(create_source):
    return create_source()


@pytest.fixture
def feed_settings(settings, feed_server, cache_directory):
    settings.FEED_BASE_URL = feed_server.base_url
    settings.FEED_TOKEN_URL = feed_server.token_url
    settings.FEED_AUTH_CLIENT_ID = CLIENT_ID
    settings.FEED_AUTH_CLIENT_SECRET = CLIENT_SECRET
    settings.FEED_CACHE_DIRECTORY = cache_directory
    settings.FEED_RATE_LIMIT = "1000/second"
    settings.FEED_MAX_ATTEMPTS = 1
    return settings
