"""Keeps a development timetable in the database."""

import hashlib
from collections.abc import Callable
from pathlib import Path

from django.conf import settings
from django.core.management import CommandError
from django.utils import timezone

from dev.replay import ReplaySource
from dev.sample.source import SampleSource
from feed.source import DirectorySource, FeedSource
from timetable.importing import import_timetable
from timetable.models import ImportRun, ServiceDay
from timetable.tasks import roll_timetable

FINGERPRINT_FILE_NAME = "timetable-fingerprint"
# A change to any of these files can change the result of an import.
INPUT_FILE_PATTERNS = (
    "dev/sample/*.py",
    "dev/sample/data/**/*.*",
    "feed/*.py",
    "timetable/importing/*.py",
)


def create_timetable_source() -> FeedSource:
    if settings.FEED_DIRECTORY is None:
        return SampleSource()
    if not settings.FEED_DIRECTORY.is_dir():
        raise CommandError(f"FEED_DIRECTORY {settings.FEED_DIRECTORY} is not a directory.")
    return ReplaySource(DirectorySource(settings.FEED_DIRECTORY))


def update_timetable(report_progress: Callable[[str], None]) -> None:
    """Load the development timetable, unless it is current or a real one covers today."""
    if settings.FEED_DIRECTORY is None and _has_real_timetable_today():
        report_progress(
            "Keeping the imported timetable. Pass --reset-timetable to replace it with the sample."
        )
    elif not _is_timetable_current():
        load_timetable(report_progress)
    roll_timetable()


def load_timetable(report_progress: Callable[[str], None]) -> None:
    source = create_timetable_source()
    report_progress(f"Loading the {source}")
    import_timetable(source, is_sample=True, report_progress=report_progress)
    _get_fingerprint_path().write_text(_compute_fingerprint())


def _has_real_timetable_today() -> bool:
    return ServiceDay.objects.filter(is_sample=False, date=timezone.localdate()).exists()


def _is_timetable_current() -> bool:
    path = _get_fingerprint_path()
    return path.exists() and path.read_text() == _compute_fingerprint()


def _get_fingerprint_path() -> Path:
    return Path(settings.MEDIA_ROOT, FINGERPRINT_FILE_NAME)


def _compute_fingerprint() -> str:
    """Return a digest of today's date, the last import and the input files."""
    last_run = ImportRun.objects.filter(status=ImportRun.Status.SUCCEEDED).values("id", "version")
    paths = [path for pattern in INPUT_FILE_PATTERNS for path in settings.BASE_DIR.glob(pattern)]
    if settings.FEED_DIRECTORY is not None:
        paths += settings.FEED_DIRECTORY.glob("v*/Rail/**/*.json*")
    modification_times = [(str(path), path.stat().st_mtime_ns) for path in sorted(paths)]
    inputs = (timezone.localdate(), last_run.first(), modification_times)
    return hashlib.sha256(repr(inputs).encode()).hexdigest()
