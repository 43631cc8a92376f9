from collections.abc import Callable
from functools import wraps
from threading import Lock
from typing import TypeVar, cast

from django.core.cache import caches

ResultT = TypeVar("ResultT")


def cache_result(function: Callable[[], ResultT]) -> Callable[[], ResultT]:
    """Keep the result in the "results" cache: for a few seconds in production, else not at all."""
    cache_key = f"{function.__module__}.{function.__qualname__}"
    # Without it, every thread that finds the entry expired would compute the result.
    lock = Lock()

    @wraps(function)
    def get_result() -> ResultT:
        with lock:
            return cast(ResultT, caches["results"].get_or_set(cache_key, function))

    return get_result
