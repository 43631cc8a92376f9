"""A per-process cache. Django's local-memory cache would unpickle a value on every read."""

from collections.abc import Callable
from threading import Condition
from typing import Any, TypeVar

from cachetools import TLRUCache, cached
from django.conf import settings

ResultT = TypeVar("ResultT")


def _get_expiry_time(key: object, value: object, now: float) -> float:
    return now + settings.RESULT_CACHE_SECONDS


result_cache: TLRUCache[object, Any] = TLRUCache(maxsize=16, ttu=_get_expiry_time)
# Threads that find an entry expired wait for the first of them to compute it.
_condition = Condition()


def cache_result(function: Callable[[], ResultT]) -> Callable[[], ResultT]:
    """Reuse the result of `function` for RESULT_CACHE_SECONDS. Callers must not modify it."""
    return cached(result_cache, key=lambda: function, condition=_condition)(function)
