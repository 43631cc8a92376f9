from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils.text import camel_case_to_spaces, capfirst

from feed.errors import FeedError
from feed.source import DirectorySource
from timetable.importing import ImportInProgressError, import_configured_feed, import_timetable
from timetable.management.database_errors import explain_database_errors
from timetable.models import ImportRun, Snapshot


class Command(BaseCommand):
    help = "Imports the timetable from a directory or the configured feed, and publishes it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--input-directory",
            type=Path,
            help="Import every date that this feed directory lists. Default: the configured feed.",
        )

    @explain_database_errors()
    def handle(self, *args: Any, input_directory: Path | None, **options: Any) -> None:
        self.verbosity = options["verbosity"]
        previous_version = Snapshot.objects.values_list("version", flat=True).first()
        try:
            run = self._run_import(input_directory)
        except (FeedError, ImportInProgressError) as error:
            raise CommandError(f"Nothing was imported. {error}") from error

        for count_name, row_count in sorted(run.row_counts.items()):
            self.stdout.write(f"{capfirst(camel_case_to_spaces(count_name))}: {row_count:,}")
        for warning in run.warnings:
            self.stdout.write(self.style.WARNING(f"Warning: {warning}"))
        outcome = "Content is unchanged; kept" if run.version == previous_version else "Published"
        self.stdout.write(self.style.SUCCESS(f"{outcome} version {run.version}"))

    def _run_import(self, input_directory: Path | None) -> ImportRun:
        if input_directory is None:
            run = import_configured_feed(report_progress=self._write_progress)
            if run is None:
                raise CommandError("Pass --input-directory, or configure a feed (FEED_BASE_URL).")
            return run
        if not input_directory.is_dir():
            raise CommandError(f"--input-directory {input_directory.resolve()} is not a directory.")
        source = DirectorySource(input_directory)
        return import_timetable(source, report_progress=self._write_progress)

    def _write_progress(self, message: str) -> None:
        if self.verbosity > 0:
            self.stdout.write(message)
            self.stdout.flush()
