import gzip
import logging
import zlib

from django.core.files.base import ContentFile
from django.utils import timezone

from timetable.locks import lock_timetable
from timetable.models import Snapshot
from timetable.snapshot.building import build_snapshot

logger = logging.getLogger(__name__)


def publish_snapshot() -> Snapshot:
    """Make today's snapshot the current one. Unchanged content keeps its row and version.

    The row commits after the file is complete, so a reader never finds a partial file.
    """
    with lock_timetable():
        content = build_snapshot(timezone.localdate())
        current = Snapshot.objects.first()
        if current and current.version == content.version and read_snapshot_file(current):
            return current
        return Snapshot.objects.create(
            version=content.version,
            file=ContentFile(gzip.compress(content.body), name=f"{content.version}.json.gz"),
            uncompressed_bytes=len(content.body),
            start_date=content.start_date,
            is_sample=content.is_sample,
        )


def read_snapshot_file(snapshot: Snapshot) -> bytes | None:
    """Return the gzip data, or None when the file is missing or fails its checksum."""
    try:
        with snapshot.file.open("rb") as file:
            compressed_body: bytes = file.read()
        is_complete = len(gzip.decompress(compressed_body)) == snapshot.uncompressed_bytes
    except (OSError, EOFError, zlib.error):
        is_complete = False
    if not is_complete:
        logger.warning("Snapshot file %s is missing or corrupt", snapshot.file.name)
        return None
    return compressed_body
