from contextlib import suppress
from typing import Any

from django.core.management import BaseCommand, CommandParser

from dev.clock import apply_frozen_time
from dev.database import prepare_database
from dev.live_simulation.source import SimulatedLiveSource
from dev.ports import check_port_available
from dev.stand_in_feed.api import CLIENT_ID, CLIENT_SECRET
from dev.stand_in_feed.server import HOST, SWITCHES_PATH, Fault, StandInFeedServer
from dev.timetable_loading import create_timetable_source


class Command(BaseCommand):
    help = "Serves the sample timetable, or FEED_DIRECTORY, through a stand-in of the feed's API."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--port", type=int, default=8010)

    def handle(self, *args: Any, port: int, **options: Any) -> None:
        check_port_available(HOST, port)
        prepare_database()
        source = SimulatedLiveSource(create_timetable_source())
        with apply_frozen_time(), StandInFeedServer(source, port) as server:
            self.stdout.write(
                "The stand-in feed is running. Connect to it with these settings:\n\n"
                f"FEED_BASE_URL={server.base_url}\n"
                f"FEED_TOKEN_URL={server.token_url}\n"
                f"FEED_CLIENT_ID={CLIENT_ID}\n"
                f"FEED_CLIENT_SECRET={CLIENT_SECRET}\n"
                "FEED_RATE_LIMIT=50/second\n\n"
                f"Switch on a fault ({', '.join(Fault)}) or a delay:\n\n"
                f"curl {server.base_url}{SWITCHES_PATH} -d fault=500 -d delay_seconds=2\n"
            )
            self.stdout.flush()
            with suppress(KeyboardInterrupt):
                server.serve_forever()
