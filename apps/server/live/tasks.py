import logging
from collections.abc import Callable

from celery import shared_task

from feed.errors import FeedError
from feed.http_source import create_configured_source
from feed.source import FeedSource
from live.refresh import refresh_alerts, refresh_delays

logger = logging.getLogger(__name__)

# Ends a poll that is still retrying before the next one starts.
POLL_TIME_LIMIT_SECONDS = 55


@shared_task(soft_time_limit=POLL_TIME_LIMIT_SECONDS)
def poll_delays() -> None:
    _poll_feed(refresh_delays)


@shared_task(soft_time_limit=POLL_TIME_LIMIT_SECONDS)
def poll_alerts() -> None:
    _poll_feed(refresh_alerts)


def _poll_feed(refresh: Callable[[FeedSource], None]) -> None:
    source = create_configured_source()
    if source is None:
        return
    try:
        refresh(source)
    except FeedError as error:
        # The next poll is the retry, and the stored data becomes stale by itself.
        logger.warning("Cannot refresh live data: %s", error)
