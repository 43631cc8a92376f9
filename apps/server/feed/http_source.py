"""Reads feed files over HTTP."""

import logging
import time
from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import BinaryIO

import httpx
import tenacity
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.views.decorators.debug import sensitive_variables
from pydantic import HttpUrl, SecretStr, ValidationError

from feed.errors import FeedError
from feed.http_cache import ResponseCache
from feed.http_errors import TransientFeedError, check_status, translate_request_errors
from feed.http_rate_limit import RateLimiter
from feed.http_token import ClientCredentials, TokenCache

logger = logging.getLogger(__name__)

ENDPOINT_NAME = "the feed"
MAX_RETRY_DELAY_SECONDS = 120


@dataclass(frozen=True)
class HttpOptions:
    base_url: str
    credentials: ClientCredentials
    cache_directory: Path
    timeout_seconds: float
    max_attempts: int
    # The largest file, the TRA fares, is about 540 MB when it is not compressed.
    max_body_bytes: int = 1024**3


class HttpSource:
    """Downloads each file to disk before it is read, so that a truncated body can be retried."""

    def __init__(
        self,
        options: HttpOptions,
        rate_limiter: RateLimiter,
        sleep: Callable[[float], None] = time.sleep,
    ) -> None:
        self._options = options
        self._rate_limiter = rate_limiter
        self._client = httpx.Client(timeout=options.timeout_seconds)
        self._token_cache = TokenCache(self._client, options.credentials)
        self._response_cache = ResponseCache(options.cache_directory)
        self._call_with_retries = tenacity.Retrying(
            retry=tenacity.retry_if_exception_type(TransientFeedError),
            wait=_get_retry_delay,
            stop=self._should_stop_retrying,
            before_sleep=_log_retry,
            sleep=sleep,
            reraise=True,
        )

    def __str__(self) -> str:
        return f"feed at {httpx.URL(self._options.base_url).host}"

    @contextmanager
    def open(self, path: str) -> Iterator[BinaryIO]:
        # The feed requires a literal "$", which httpx would encode in `params`.
        url = f"{self._options.base_url.rstrip('/')}{path}?$format=JSON"
        try:
            self._call_with_retries(self._update_cache, url=url)
            body = self._response_cache.open_body(url)
        except FeedError as error:
            raise FeedError(f"{path}: {error}") from error
        except OSError as error:
            raise FeedError(f"{path}: cannot use FEED_CACHE_DIRECTORY: {error}") from error

        try:
            with body:
                yield body
        except Exception:
            # Otherwise every later 304 would return the body that the caller could not parse.
            self._response_cache.delete_entry(url)
            raise

    def close(self) -> None:
        self._client.close()

    def _update_cache(self, url: str) -> None:
        with (
            translate_request_errors(ENDPOINT_NAME),
            closing(self._fetch_response(url)) as response,
        ):
            if response.status_code == httpx.codes.NOT_MODIFIED:
                return
            check_status(response, ENDPOINT_NAME)
            last_modified = response.headers.get("Last-Modified", "")
            self._response_cache.store_response(url, last_modified, self._read_chunks(response))

    def _fetch_response(self, url: str) -> httpx.Response:
        response = self._send_request(url)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            response.close()
            self._token_cache.discard_token()
            response = self._send_request(url)
        return response

    @sensitive_variables()
    def _send_request(self, url: str) -> httpx.Response:
        self._rate_limiter.acquire_permit()
        headers = {"Authorization": f"Bearer {self._token_cache.get_token().get_secret_value()}"}
        if last_modified := self._response_cache.read_last_modified(url):
            headers["If-Modified-Since"] = last_modified
        request = self._client.build_request("GET", url, headers=headers)
        return self._client.send(request, stream=True)

    def _read_chunks(self, response: httpx.Response) -> Iterator[bytes]:
        byte_count = 0
        for chunk in response.iter_bytes():
            byte_count += len(chunk)
            if byte_count > self._options.max_body_bytes:
                raise FeedError(f"the body exceeds {self._options.max_body_bytes} bytes")
            yield chunk

    def _should_stop_retrying(self, state: tenacity.RetryCallState) -> bool:
        return (
            state.attempt_number >= self._options.max_attempts
            or state.upcoming_sleep > MAX_RETRY_DELAY_SECONDS
        )


def _get_error(state: tenacity.RetryCallState) -> BaseException | None:
    return state.outcome.exception() if state.outcome else None


def _log_retry(state: tenacity.RetryCallState) -> None:
    path = httpx.URL(state.kwargs["url"]).path
    logger.warning("%s: %s; retrying in %g s", path, _get_error(state), state.upcoming_sleep)


def _get_retry_delay(state: tenacity.RetryCallState) -> float:
    """Return the response's Retry-After, or else 1, 4, 16 and then 60 seconds."""
    error = _get_error(state)
    if isinstance(error, TransientFeedError) and error.retry_after_seconds is not None:
        return error.retry_after_seconds
    return tenacity.wait_exponential(exp_base=4, max=60)(state)


@sensitive_variables()
def create_configured_source() -> HttpSource | None:
    """Return the source that the FEED_* settings describe, or None when they name no feed.

    Calls in one process share a source, and so its token, while the settings are unchanged.
    """
    required_values = {
        "FEED_BASE_URL": settings.FEED_BASE_URL,
        "FEED_TOKEN_URL": settings.FEED_TOKEN_URL,
        "FEED_CLIENT_ID": settings.FEED_AUTH_CLIENT_ID,
        "FEED_CLIENT_SECRET": settings.FEED_AUTH_CLIENT_SECRET,
    }
    if not any(required_values.values()):
        return None
    if missing_names := [name for name, value in required_values.items() if not value]:
        raise ImproperlyConfigured(f"The feed settings lack {', '.join(missing_names)}.")
    _check_url_setting("FEED_BASE_URL", settings.FEED_BASE_URL)
    _check_url_setting("FEED_TOKEN_URL", settings.FEED_TOKEN_URL)

    options = HttpOptions(
        base_url=settings.FEED_BASE_URL,
        credentials=ClientCredentials(
            token_url=settings.FEED_TOKEN_URL,
            client_id=SecretStr(settings.FEED_AUTH_CLIENT_ID),
            client_secret=SecretStr(settings.FEED_AUTH_CLIENT_SECRET),
        ),
        cache_directory=settings.FEED_CACHE_DIRECTORY,
        timeout_seconds=settings.FEED_TIMEOUT_SECONDS,
        max_attempts=settings.FEED_MAX_ATTEMPTS,
    )
    return _get_shared_source(options, settings.FEED_RATE_LIMIT)


def _check_url_setting(name: str, url: str) -> None:
    try:
        HttpUrl(url)
    except ValidationError:
        # The value is not quoted, since a secret can be pasted into the wrong variable.
        raise ImproperlyConfigured(f"{name} must be an http or https URL.") from None


@cache
def _get_shared_source(options: HttpOptions, rate_limit: str) -> HttpSource:
    try:
        rate_limiter = RateLimiter(rate_limit, settings.FEED_RATE_LIMIT_STORAGE_URL)
    except ValueError as error:
        raise ImproperlyConfigured(
            f"FEED_RATE_LIMIT must be a rate such as '5/minute', not {rate_limit!r}."
        ) from error
    return HttpSource(options, rate_limiter)
