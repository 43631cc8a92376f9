import asyncio
import logging

from channels.db import database_sync_to_async
from channels.exceptions import DenyConnection
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from django.http import QueryDict
from rest_framework.exceptions import APIException

from config.errors import DATABASE_UNAVAILABLE_ERRORS
from live.rendering import render_live_board

logger = logging.getLogger(__name__)

LIVE_SOCKET_PATH = "/ws/live"


class LiveBoardConsumer(AsyncWebsocketConsumer):
    """Sends the `GET /live` body on connect and on each change.

    A board also changes with the clock, when no event occurs. The consumer therefore compares
    cached bodies at an interval, which needs no channel layer.
    """

    update_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        if not settings.LIVE_SOCKET_ENABLED or self.scope["path"] != LIVE_SOCKET_PATH:
            raise DenyConnection
        try:
            body = await self._render_body()
        except (APIException, *DATABASE_UNAVAILABLE_ERRORS) as error:
            raise DenyConnection from error
        await self.accept()
        await self.send(body)
        self.update_task = asyncio.create_task(self._send_updates(body))

    async def disconnect(self, code: int) -> None:
        if self.update_task is not None:
            self.update_task.cancel()

    async def _send_updates(self, sent_body: str) -> None:
        try:
            while True:
                await asyncio.sleep(settings.LIVE_SOCKET_INTERVAL_SECONDS)
                body = await self._render_body()
                if body != sent_body:
                    await self.send(body)
                    sent_body = body
        except Exception:
            # A silent open socket would freeze the board. The app polls after a close.
            logger.exception("Closing a live board socket")
            await self.close()

    @database_sync_to_async
    def _render_body(self) -> str:
        station_id = QueryDict(self.scope["query_string"]).get("stationId")
        return render_live_board(station_id).decode()
