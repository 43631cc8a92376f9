"""Serves the stand-in feed over a real socket, so that it can drop and truncate responses."""

import time
from contextlib import suppress
from enum import StrEnum
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import NamedTuple
from urllib.parse import parse_qsl

from django.db import connections
from pydantic import BaseModel, Field, PositiveInt, ValidationError

from dev.stand_in_feed.api import UNAUTHORIZED_RESPONSE, FeedApi, Response
from feed.source import FeedSource

HOST = "127.0.0.1"
TOKEN_PATH = "/token"
SWITCHES_PATH = "/switches"


class Fault(StrEnum):
    UNAUTHORIZED = "401"
    RATE_LIMITED = "429"
    SERVER_ERROR = "500"
    TRUNCATED = "truncated"
    OFFLINE = "offline"


class Switches(BaseModel, extra="forbid"):
    delay_seconds: float = Field(default=0, ge=0, le=3600)
    fault: Fault | None = None
    fault_count: PositiveInt | None = None
    """How many more requests fail. None means all of them."""
    retry_after_seconds: PositiveInt = 2

    def consume_fault(self) -> Fault | None:
        fault = self.fault
        if self.fault_count == 1:
            self.fault = self.fault_count = None
        elif self.fault_count is not None:
            self.fault_count -= 1
        return fault


class LoggedRequest(NamedTuple):
    path: str
    status: HTTPStatus


class StandInFeedServer(ThreadingHTTPServer):
    def __init__(self, source: FeedSource, port: int = 0) -> None:
        super().__init__((HOST, port), RequestHandler)
        self.api = FeedApi(source)
        self.switches = Switches()
        self.request_log: list[LoggedRequest] = []
        self.base_url = f"http://{HOST}:{self.server_port}"
        self.token_url = f"{self.base_url}{TOKEN_PATH}"


class RequestHandler(BaseHTTPRequestHandler):
    server: StandInFeedServer

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        form = dict(parse_qsl(body.decode()))
        if self.path == SWITCHES_PATH:
            self._write_response(self._set_switches(form))
        elif self.path != TOKEN_PATH:
            self._write_response(Response(HTTPStatus.NOT_FOUND))
        elif self.server.switches.fault is Fault.OFFLINE:
            self.server.switches.consume_fault()
            self.close_connection = True
        else:
            self._write_response(self.server.api.issue_token(form))

    def do_GET(self) -> None:
        switches = self.server.switches
        time.sleep(switches.delay_seconds)
        match switches.consume_fault():
            case None:
                self._write_response(self._get_file())
            case Fault.UNAUTHORIZED:
                self._write_response(UNAUTHORIZED_RESPONSE)
            case Fault.RATE_LIMITED:
                headers = {"Retry-After": str(switches.retry_after_seconds)}
                self._write_response(Response(HTTPStatus.TOO_MANY_REQUESTS, headers=headers))
            case Fault.SERVER_ERROR:
                self._write_response(Response(HTTPStatus.INTERNAL_SERVER_ERROR))
            case Fault.TRUNCATED:
                self._write_response(self._get_file(), is_truncated=True)
            case Fault.OFFLINE:
                self.close_connection = True

    def finish(self) -> None:
        super().finish()
        # Simulated live files query the database on this request's thread.
        connections.close_all()

    def _set_switches(self, form: dict[str, str]) -> Response:
        try:
            self.server.switches = Switches.model_validate(form)
        except ValidationError as error:
            return Response(HTTPStatus.BAD_REQUEST, f"{error}\n".encode())
        return Response(HTTPStatus.OK, f"{self.server.switches.model_dump_json()}\n".encode())

    def _get_file(self) -> Response:
        path, _, query = self.path.partition("?")
        if query != "$format=JSON":
            return Response(HTTPStatus.BAD_REQUEST, b"the query must be $format=JSON")
        return self.server.api.get_file(
            path, self.headers.get("Authorization", ""), self.headers.get("If-Modified-Since", "")
        )

    def _write_response(self, response: Response, *, is_truncated: bool = False) -> None:
        self.server.request_log.append(LoggedRequest(self.path.partition("?")[0], response.status))
        body = response.body[: len(response.body) // 2] if is_truncated else response.body
        self.send_response(response.status)
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.send_header("Content-Length", str(len(response.body)))
        # A client that timed out has already closed its socket.
        with suppress(ConnectionError):
            self.end_headers()
            self.wfile.write(body)
