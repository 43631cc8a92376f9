import os
import threading
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.utils.autoreload import DJANGO_AUTORELOAD_ENV

from dev.clock import apply_frozen_time
from dev.database import prepare_database
from dev.live_simulation.source import SimulatedLiveSource
from dev.ports import check_port_available
from dev.refreshing import Refresher
from dev.timetable_loading import create_timetable_source, load_timetable, update_timetable
from feed.errors import FeedError
from feed.http_source import create_configured_source
from feed.source import FeedSource
from timetable.importing import ImportInProgressError


class Command(BaseCommand):
    help = "Prepares the database, loads the sample timetable and serves it with changing delays."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--host", default="0.0.0.0")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument(
            "--reload", action="store_true", help="Restart when a Python file changes."
        )
        parser.add_argument(
            "--reset-timetable",
            action="store_true",
            help="Load the sample even when it is current or would replace an imported timetable.",
        )
        parser.add_argument(
            "--poll-configured-feed",
            action="store_true",
            help="Read delays and alerts from FEED_BASE_URL instead of simulating them.",
        )

    def handle(self, *args: Any, host: str, port: int, reload: bool, **options: Any) -> None:
        check_port_available(host, port)
        live_source = _create_live_source(options["poll_configured_feed"])
        # With --reload, the first process only starts this command again as its child.
        is_reloader_parent = reload and DJANGO_AUTORELOAD_ENV not in os.environ
        with apply_frozen_time():
            if not is_reloader_parent:
                prepare_database()
                self._prepare_timetable(options["reset_timetable"])
                self._start_refreshing(live_source)
            call_command("runserver", f"{host}:{port}", use_reloader=reload)

    def _prepare_timetable(self, should_reset: bool) -> None:
        try:
            if should_reset:
                load_timetable(self._report_progress)
            else:
                update_timetable(self._report_progress)
        except (FeedError, ImportInProgressError) as error:
            raise CommandError(f"Cannot load the timetable: {error}") from error

    def _start_refreshing(self, live_source: FeedSource) -> None:
        refresher = Refresher(live_source, self._report_progress)
        refresher.refresh_once()
        threading.Thread(target=refresher.refresh_forever, daemon=True).start()

    def _report_progress(self, message: str) -> None:
        self.stdout.write(message)
        # Standard output is a buffered pipe under `npm run dev`.
        self.stdout.flush()


def _create_live_source(uses_configured_feed: bool) -> FeedSource:
    if not uses_configured_feed:
        return SimulatedLiveSource(create_timetable_source())
    source = create_configured_source()
    if source is None:
        raise CommandError(
            "--poll-configured-feed needs the FEED_* settings that run_feed_server prints."
        )
    return source
