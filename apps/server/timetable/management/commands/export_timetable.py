from datetime import date
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from timetable.management.database_errors import explain_database_errors
from timetable.models import ServiceDay
from timetable.snapshot.building import build_snapshot
from timetable.snapshot.window import list_snapshot_dates


class Command(BaseCommand):
    help = "Writes the JSON body that GET /timetable would serve on a date."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--as-of-date", metavar="YYYY-MM-DD", help="Default: today in Taiwan.")
        parser.add_argument("--output-file", type=Path, required=True)

    @explain_database_errors()
    def handle(self, *args: Any, as_of_date: str | None, output_file: Path, **options: Any) -> None:
        try:
            today = date.fromisoformat(as_of_date) if as_of_date else timezone.localdate()
            dates = list_snapshot_dates(today)
        except (ValueError, OverflowError) as error:
            raise CommandError(f"--as-of-date {as_of_date!r} is not a YYYY-MM-DD date.") from error
        if not ServiceDay.objects.filter(date__in=dates).exists():
            raise CommandError(
                f"No timetable is stored for {dates[0]} to {dates[-1]}."
                " Run import_timetable, or choose another --as-of-date."
            )

        content = build_snapshot(today)
        try:
            output_file.write_bytes(content.body)
        except OSError as error:
            raise CommandError(f"Cannot write {output_file}: {error.strerror}.") from error
        self.stdout.write(
            f"Wrote version {content.version} ({len(content.body):,} bytes)"
            f" to {output_file.resolve()}"
        )
