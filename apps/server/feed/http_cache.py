"""Response bodies on disk, so that a 304 can be read like a 200 and no body is held in memory."""

import hashlib
import uuid
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import BinaryIO

# Each service date has its own URL, so entries fall out of use every day.
MAX_IDLE_TIME = timedelta(days=7)
BODY_SUFFIX = ".body"
HEADER_SUFFIX = ".last-modified"


@dataclass(frozen=True)
class ResponseCache:
    """Stores two files per URL: the body and its Last-Modified header."""

    directory: Path

    def read_last_modified(self, url: str) -> str:
        """Return the header of the stored body, or an empty string when either is absent."""
        body_path = self._get_body_path(url)
        header_path = body_path.with_suffix(HEADER_SUFFIX)
        return header_path.read_text("ascii") if body_path.exists() and header_path.exists() else ""

    def open_body(self, url: str) -> BinaryIO:
        body_path = self._get_body_path(url)
        body = body_path.open("rb")
        body_path.touch()
        return body

    def store_response(self, url: str, last_modified: str, chunks: Iterable[bytes]) -> None:
        """Replace the entry of `url`. The old entry stays when `chunks` raises."""
        self.directory.mkdir(parents=True, exist_ok=True)
        body_path = self._get_body_path(url)
        temporary_path = self.directory / f"partial-{uuid.uuid4()}{BODY_SUFFIX}"
        try:
            with temporary_path.open("wb") as file:
                file.writelines(chunks)
            temporary_path.replace(body_path)
        finally:
            temporary_path.unlink(missing_ok=True)
        # Written last: an old header beside a new body only costs one more download.
        body_path.with_suffix(HEADER_SUFFIX).write_text(last_modified, "ascii", errors="replace")
        self._delete_idle_entries(now_timestamp=body_path.stat().st_mtime)

    def delete_entry(self, url: str) -> None:
        _delete_entry_files(self._get_body_path(url))

    def _delete_idle_entries(self, now_timestamp: float) -> None:
        """`now_timestamp` is on the file system's clock, which can differ from the process's."""
        for body_path in self.directory.glob(f"*{BODY_SUFFIX}"):
            # Another process can rename or delete the file first.
            with suppress(FileNotFoundError):
                if now_timestamp - body_path.stat().st_mtime > MAX_IDLE_TIME.total_seconds():
                    _delete_entry_files(body_path)

    def _get_body_path(self, url: str) -> Path:
        return self.directory / f"{hashlib.sha256(url.encode()).hexdigest()}{BODY_SUFFIX}"


def _delete_entry_files(body_path: Path) -> None:
    body_path.with_suffix(HEADER_SUFFIX).unlink(missing_ok=True)
    body_path.unlink(missing_ok=True)
