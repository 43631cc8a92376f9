import time
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from config.caching import cache_result


@pytest.fixture
def slow_function():
    return Mock(__qualname__="slow_function", side_effect=lambda: time.sleep(0.01))


def test_development_settings_cache_nothing(slow_function):
    cached_function = cache_result(slow_function)

    cached_function()
    cached_function()

    assert slow_function.call_count == 2


def test_concurrent_callers_share_one_call(settings, slow_function):
    settings.CACHES = {**settings.CACHES, "results": settings.CACHES["default"]}
    cached_function = cache_result(slow_function)

    with ThreadPoolExecutor() as executor:
        for _ in range(4):
            executor.submit(cached_function)

    assert slow_function.call_count == 1
