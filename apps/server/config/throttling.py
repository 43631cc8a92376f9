import time

from django.conf import settings
from django.core.cache import cache
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

WINDOW_SECONDS = 60


class PublicRateThrottle(BaseThrottle):
    """Allows an address PUBLIC_REQUESTS_PER_MINUTE anonymous requests in each clock minute.

    AnonRateThrottle rewrites a list of every recent request, which is slow for a carrier's address.
    """

    def allow_request(self, request: Request, view: object) -> bool:
        if request.user.is_authenticated:
            return True
        cache_key = f"throttle:{self.get_ident(request)}:{int(time.time()) // WINDOW_SECONDS}"
        cache.add(cache_key, 0, timeout=2 * WINDOW_SECONDS)
        return bool(cache.incr(cache_key) <= settings.PUBLIC_REQUESTS_PER_MINUTE)

    def wait(self) -> float:
        return WINDOW_SECONDS - time.time() % WINDOW_SECONDS
