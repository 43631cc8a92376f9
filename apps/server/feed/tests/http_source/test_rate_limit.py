import socket

import pytest

from dev.stand_in_feed.server import Fault, Switches
from feed.errors import FeedError
from feed.http_rate_limit import RateLimiter
from feed.tests.http_source.files import read_file


@pytest.fixture
def waits_seconds():
    return []


@pytest.fixture
def limiter(time_machine, waits_seconds):
    def advance_clock(seconds):
        waits_seconds.append(round(seconds))
        time_machine.shift(seconds)

    time_machine.move_to("2027-01-08T09:00:00+08:00", tick=False)
    return RateLimiter("2/minute", sleep=advance_clock)


def test_does_not_wait_within_the_quota(limiter, waits_seconds):
    limiter.acquire_permit()
    limiter.acquire_permit()

    assert waits_seconds == []


def test_waits_until_the_oldest_request_leaves_the_window(limiter, waits_seconds, time_machine):
    limiter.acquire_permit()
    time_machine.shift(20)
    limiter.acquire_permit()

    limiter.acquire_permit()

    assert waits_seconds == [40]


def test_retries_count_against_the_quota(create_source, feed_server, limiter, waits_seconds):
    feed_server.switches = Switches(fault=Fault.SERVER_ERROR, fault_count=2)

    read_file(create_source(rate_limiter=limiter))

    assert waits_seconds == [60]


def test_names_the_setting_when_redis_is_unreachable():
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        limiter = RateLimiter("2/minute", f"redis://127.0.0.1:{closed_port.getsockname()[1]}")

        with pytest.raises(FeedError, match="check REDIS_URL"):
            limiter.acquire_permit()
