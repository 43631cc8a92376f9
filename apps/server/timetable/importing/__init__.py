"""Imports the feed: reads and checks every file, then writes and publishes in one transaction."""

from timetable.importing.run import import_configured_feed, import_timetable
from timetable.locks import ImportInProgressError

__all__ = ["ImportInProgressError", "import_configured_feed", "import_timetable"]
