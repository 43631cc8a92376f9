import logging
from collections.abc import Callable, Collection
from contextlib import suppress
from datetime import date

from django.db import Error as DatabaseError
from django.utils import timezone

from feed.http_source import create_configured_source
from feed.source import FeedSource
from timetable.importing.context import ImportContext
from timetable.importing.reading import ImportedTimetable, read_timetable
from timetable.importing.saving import save_timetable
from timetable.locks import lock_imports, lock_timetable
from timetable.models import ImportRun
from timetable.snapshot.publishing import publish_snapshot
from timetable.snapshot.window import list_snapshot_dates

logger = logging.getLogger(__name__)

MAX_WARNING_COUNT = 100


def import_timetable(
    source: FeedSource,
    *,
    dates: Collection[date] | None = None,
    is_sample: bool = False,
    report_progress: Callable[[str], None] = logger.info,
) -> ImportRun:
    """Import the dates that `source` lists, or those of them in `dates`, and publish a snapshot.

    Raises FeedError for a bad file and ImportInProgressError while another import runs. After any
    failure the stored timetable and the published version are unchanged.
    """
    context = ImportContext(source, dates, is_sample, report_progress)
    with lock_imports():
        # With the lock held, a run that is still marked as running has lost its process.
        ImportRun.objects.filter(status=ImportRun.Status.RUNNING).update(
            status=ImportRun.Status.FAILED, error="The import was interrupted."
        )
        run = ImportRun.objects.create(is_sample=is_sample)
        try:
            timetable = read_timetable(context)
            _warn_unless_today_is_listed(context, timetable)
            with lock_timetable():
                report_progress("Saving the timetable")
                save_timetable(timetable, is_sample=is_sample)
                report_progress("Publishing the snapshot")
                _finish_run(run, context, version=publish_snapshot().version)
        except BaseException as error:
            # Without a database the failure cannot be recorded; the next import does that.
            with suppress(DatabaseError):
                _finish_run(run, context, error=str(error) or repr(error))
            raise
    return run


def import_configured_feed(
    *, report_progress: Callable[[str], None] = logger.info
) -> ImportRun | None:
    """Import the snapshot's dates from the feed, or return None when no feed is configured."""
    source = create_configured_source()
    if source is None:
        return None
    dates = list_snapshot_dates(timezone.localdate())
    return import_timetable(source, dates=dates, report_progress=report_progress)


def _warn_unless_today_is_listed(context: ImportContext, timetable: ImportedTimetable) -> None:
    today = timezone.localdate()
    for operator_timetable in timetable.operators:
        dates = operator_timetable.schedule.dates
        if today not in dates:
            context.warnings.add(
                f"{operator_timetable.operator} dates {dates[0]} to {dates[-1]}"
                f" do not include today ({today})"
            )


def _finish_run(
    run: ImportRun, context: ImportContext, *, version: str = "", error: str = ""
) -> None:
    warnings = sorted(context.warnings)
    if len(warnings) > MAX_WARNING_COUNT:
        warnings[MAX_WARNING_COUNT:] = [f"{len(warnings) - MAX_WARNING_COUNT:,} more warnings"]
    run.status = ImportRun.Status.FAILED if error else ImportRun.Status.SUCCEEDED
    run.finished_at = timezone.now()
    run.version = version
    run.row_counts = dict(context.row_counts)
    run.warnings = warnings
    run.error = error
    run.save()
