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


class Refresher:
    """Refreshes the live data, and the timetable when the date has changed."""

    def __init__(self, live_source: FeedSource, report_progress: Callable[[str], None]) -> None:
        self._live_source = live_source
        self._report_progress = report_progress
        self._timetable_date = timezone.localdate()

    def refresh_once(self) -> None:
        refresh_live_data(self._live_source)
        today = timezone.localdate()
        if today != self._timetable_date:
            update_timetable(self._report_progress)
            self._timetable_date = today

    def refresh_forever(self) -> None:
        while True:
            time.sleep(REFRESH_INTERVAL_SECONDS)
            try:
                self.refresh_once()
            except Exception:
                logger.exception("The refresh failed; retrying in %s s", REFRESH_INTERVAL_SECONDS)
            finally:
                # The next refresh reconnects, also after a restart of PostgreSQL.
                connections.close_all()
