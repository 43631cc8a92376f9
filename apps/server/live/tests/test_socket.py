import asyncio
from unittest.mock import Mock

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import OperationalError

from config.asgi import application
from feed.tests.live_feed import build_delay_row
from live.tests.builders import create_stopping_train

pytestmark = pytest.mark.django_db(transaction=True)

SOCKET_URL = "/ws/live?stationId=TRA-1000"
TIMEOUT_SECONDS = 10


@pytest.fixture(autouse=True)
def enable_socket(settings, set_clock):
    settings.LIVE_SOCKET_ENABLED = True
    settings.LIVE_SOCKET_INTERVAL_SECONDS = 0.01
    create_stopping_train("101", "10:30")


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, SOCKET_URL)
    await communicator.connect(timeout=TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
async def first_board(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def is_accepted(url):
    communicator = WebsocketCommunicator(application, url)
    is_connected, _ = await communicator.connect(timeout=TIMEOUT_SECONDS)
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)
    return is_connected


async def test_sends_the_http_body_on_connect(first_board, get_json):
    assert first_board == await database_sync_to_async(get_json)("/live", stationId="TRA-1000")


@pytest.mark.usefixtures("first_board")
class TestOpenSocket:
    async def test_sends_a_changed_delay(self, socket, report_delays):
        await database_sync_to_async(report_delays)(build_delay_row("101", 7))

        board = await socket.receive_json_from(TIMEOUT_SECONDS)

        assert board["arrivals"][0]["delayMinutes"] == 7

    async def test_sends_the_board_when_a_train_departs(self, socket, set_clock):
        set_clock("10:31")

        board = await socket.receive_json_from(TIMEOUT_SECONDS)

        assert board["arrivals"] == []

    async def test_sends_nothing_while_the_board_is_unchanged(self, socket):
        assert await socket.receive_nothing()

    async def test_closes_when_the_database_is_unavailable(self, socket, monkeypatch):
        monkeypatch.setattr("live.consumers.render_live_board", Mock(side_effect=OperationalError))

        message = await socket.receive_output(TIMEOUT_SECONDS)

        assert message["type"] == "websocket.close"


async def test_leaves_no_task_after_a_disconnect():
    previous_tasks = asyncio.all_tasks()

    await is_accepted(SOCKET_URL)

    assert all(task.cancelling() for task in asyncio.all_tasks() - previous_tasks)


async def test_refuses_when_disabled(settings):
    settings.LIVE_SOCKET_ENABLED = False

    assert not await is_accepted(SOCKET_URL)


@pytest.mark.parametrize(
    "url", ["/ws/live", "/ws/live?stationId=TRA-9999", "/ws/other?stationId=TRA-1000"]
)
async def test_refuses_an_invalid_url(url):
    assert not await is_accepted(url)
