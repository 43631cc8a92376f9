"""Does the work of Celery's schedule in a thread, so that development needs no Redis."""

import logging
import time
from collections.abc import Callable

from django.db import connections
from django.utils import timezone

from dev.timetable_loading import update_timetable
from feed.errors import FeedError
from feed.source import FeedSource
from live.refresh import refresh_alerts, refresh_delays

logger = logging.getLogger(__name__)

REFRESH_INTERVAL_SECONDS = 60


def refresh_live_data(source: FeedSource) -> None:
    for refresh in (refresh_delays, refresh_alerts):
        try:
            refresh(source)
        except FeedError as error:
            logger.warning("%s failed: %s", refresh.__name__, error)


def run_refresh_loop(live_source: FeedSource, report_progress: Callable[[str], None]) -> None:
    timetable_date = timezone.localdate()
    while True:
        time.sleep(REFRESH_INTERVAL_SECONDS)
        try:
            refresh_live_data(live_source)
            if timezone.localdate() != timetable_date:
                update_timetable(report_progress)
                timetable_date = timezone.localdate()
        except Exception:
            logger.exception("The refresh failed; retrying in %s s", REFRESH_INTERVAL_SECONDS)
        finally:
            connections.close_all()
