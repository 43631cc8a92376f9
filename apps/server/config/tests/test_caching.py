import time
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from config.caching import cache_result, result_cache


@pytest.mark.parametrize(
    ("cache_seconds", "elapsed_seconds", "expected_call_count"),
    [(0, 0, 2), (600, 0, 1), (600, 600, 2)],
)
def test_result_is_reused_until_it_expires(
    settings, cache_seconds, elapsed_seconds, expected_call_count
):
    settings.RESULT_CACHE_SECONDS = cache_seconds
    function = Mock()
    cached_function = cache_result(function)

    cached_function()
    result_cache.expire(time.monotonic() + elapsed_seconds)
    cached_function()

    assert function.call_count == expected_call_count


def test_each_function_has_its_own_result(settings):
    settings.RESULT_CACHE_SECONDS = 600

    assert [cache_result(lambda: 1)(), cache_result(lambda: 2)()] == [1, 2]


def test_concurrent_callers_share_one_call(settings):
    settings.RESULT_CACHE_SECONDS = 600
    slow_function = Mock(side_effect=lambda: time.sleep(0.01))
    cached_function = cache_result(slow_function)

    with ThreadPoolExecutor() as executor:
        for _ in range(4):
            executor.submit(cached_function)

    assert slow_function.call_count == 1
