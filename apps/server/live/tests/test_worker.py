"""Runs the polls on a real Celery worker and Redis server, under the production settings."""

import sys
import threading
from contextlib import contextmanager

import pytest
import redis
import tenacity
from celery import Celery
from django.utils import timezone

from config.tests.production import (
    build_production_environment,
    build_test_database_url,
    run_process,
)
from dev.stand_in_feed.api import CLIENT_ID, CLIENT_SECRET
from dev.stand_in_feed.server import StandInFeedServer
from feed.tests.live_feed import LiveFeed, build_delay_row
from live.tasks import poll_delays
from live.tests.builders import create_stopping_train

pytestmark = [pytest.mark.redis, pytest.mark.django_db(transaction=True)]

retry_until_timeout = tenacity.retry(
    stop=tenacity.stop_after_delay(60), wait=tenacity.wait_fixed(0.1), reraise=True
)


@contextmanager
def run_redis(port):
    with run_process(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]):
        retry_until_timeout(redis.Redis("127.0.0.1", port).ping)()
        yield


@pytest.fixture
def redis_url(unused_tcp_port):
    return f"redis://127.0.0.1:{unused_tcp_port}/0"


@pytest.fixture
def feed_server():
    with StandInFeedServer(LiveFeed()) as server:
        threading.Thread(target=server.serve_forever).start()
        yield server
        server.shutdown()


@pytest.fixture(autouse=True)
def run_worker(transactional_db, tmp_path, redis_url, feed_server):
    environment = build_production_environment(
        DATABASE_URL=build_test_database_url(),
        REDIS_URL=redis_url,
        FEED_BASE_URL=feed_server.base_url,
        FEED_TOKEN_URL=feed_server.token_url,
        FEED_CLIENT_ID=CLIENT_ID,
        FEED_CLIENT_SECRET=CLIENT_SECRET,
        FEED_CACHE_DIRECTORY=str(tmp_path),
    )
    command = [sys.executable, "-m", "celery", "--app=config", "worker", "--concurrency=1"]
    with run_process(command, env=environment):
        yield


@pytest.fixture
def assert_delay_is_served(client, redis_url, feed_server):
    now = timezone.localtime()
    create_stopping_train("101", f"{now.hour + 2}:00", dates=[now.date()])

    @retry_until_timeout
    def assert_board_shows(delay_minutes):
        [arrival] = client.get("/live?stationId=TRA-1000").json()["arrivals"]
        assert arrival["delayMinutes"] == delay_minutes

    def poll_and_assert(delay_minutes):
        feed_server.api.source.set_delay_rows(build_delay_row("101", delay_minutes))
        with Celery(broker=redis_url, set_as_current=False, fixups=[]) as producer:
            producer.send_task(poll_delays.name)
        assert_board_shows(delay_minutes)

    return poll_and_assert


def test_worker_copies_a_delay_from_the_feed_to_the_board(unused_tcp_port, assert_delay_is_served):
    with run_redis(unused_tcp_port):
        assert_delay_is_served(4)


def test_worker_resumes_after_a_redis_outage(unused_tcp_port, assert_delay_is_served):
    with run_redis(unused_tcp_port):
        assert_delay_is_served(4)

    with run_redis(unused_tcp_port):
        assert_delay_is_served(9)
