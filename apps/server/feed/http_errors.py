"""Turns HTTP failures into feed errors, and decides which of them are worth a retry.

Messages contain no URL, header or response body, since any of them could hold a credential.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

import httpx
from django.utils import timezone
from django.utils.http import parse_http_date_safe

from feed.errors import FeedError

# The feed reports its quota and connection limits with three different status codes.
RATE_LIMIT_STATUSES = {
    HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
    HTTPStatus.LOCKED,
    HTTPStatus.TOO_MANY_REQUESTS,
}


class TransientFeedError(FeedError):
    """A failure after which the same request may succeed."""

    def __init__(self, message: str, retry_after_seconds: float | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


def check_status(response: httpx.Response, endpoint_name: str) -> None:
    """Raise a FeedError unless the status is 200."""
    status = response.status_code
    if status == HTTPStatus.OK:
        return
    message = f"{endpoint_name} returned HTTP {status}"
    if status in RATE_LIMIT_STATUSES or response.is_server_error:
        retry_after_seconds = parse_retry_after(response.headers.get("Retry-After", ""))
        raise TransientFeedError(message, retry_after_seconds)
    raise FeedError(message)


def parse_retry_after(header: str) -> float | None:
    """Return the delay in seconds of a Retry-After header, which is a count or an HTTP date."""
    if header.isdecimal():
        return float(header)
    timestamp = parse_http_date_safe(header)
    return None if timestamp is None else max(0, timestamp - timezone.now().timestamp())


@contextmanager
def translate_request_errors(endpoint_name: str) -> Iterator[None]:
    try:
        yield
    except httpx.RequestError as error:
        raise TransientFeedError(f"{endpoint_name} {_describe_failure(error)}") from None


def _describe_failure(error: httpx.RequestError) -> str:
    match error:
        case httpx.TimeoutException():
            return "timed out"
        case httpx.ConnectError():
            # The text comes from the operating system: a DNS, TCP or TLS failure.
            return f"is unreachable ({error})"
        case httpx.RemoteProtocolError() | httpx.ReadError():
            return "closed the connection before the response was complete"
        case _:
            return f"failed with {type(error).__name__}"
