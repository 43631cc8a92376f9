"""Keeps requests within the feed's quota."""

import time
from collections.abc import Callable

import limits
from limits.errors import StorageError
from limits.storage import storage_from_string
from limits.strategies import MovingWindowRateLimiter

from feed.errors import FeedError

STORAGE_KEY = "feed"
# Covers clock differences, so that the request after a wait falls in the feed's next window too.
WAIT_MARGIN_SECONDS = 0.1


class RateLimiter:
    """Processes that use the same `storage_url` (Redis) share one quota."""

    def __init__(
        self,
        rate: str,
        storage_url: str = "memory://",
        sleep: Callable[[float], None] = time.sleep,
    ) -> None:
        self._limit = limits.parse(rate)
        if self._limit.amount < 1:
            raise ValueError(f"rate {rate!r} allows no request")
        self._window = MovingWindowRateLimiter(
            storage_from_string(storage_url, wrap_exceptions=True)
        )
        self._sleep = sleep

    def acquire_permit(self) -> None:
        """Block until one more request fits in the quota, and count it."""
        try:
            while not self._window.hit(self._limit, STORAGE_KEY):
                reset_timestamp = self._window.get_window_stats(self._limit, STORAGE_KEY).reset_time
                self._sleep(max(0, reset_timestamp - time.time()) + WAIT_MARGIN_SECONDS)
        except StorageError as error:
            raise FeedError("the rate limiter cannot reach Redis; check REDIS_URL") from error
