"""Where feed files come from."""

from contextlib import AbstractContextManager
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO, Protocol

from feed.errors import FeedError


class FeedSource(Protocol):
    def open(self, path: str) -> AbstractContextManager[BinaryIO]:
        """Open the file at a path from `feed.paths`, or raise FeedError.

        The stream is seekable and holds JSON or gzip-compressed JSON.
        """


@dataclass(frozen=True)
class DirectorySource:
    """Reads each path from `<directory>/<path>.json`, or else from `<directory>/<path>.json.gz`."""

    directory: Path

    def open(self, path: str) -> AbstractContextManager[BinaryIO]:
        stem = self.directory / path.lstrip("/")
        for suffix in (".json", ".json.gz"):
            try:
                return Path(f"{stem}{suffix}").open("rb")
            except FileNotFoundError:
                continue
            except OSError as error:
                raise FeedError(f"{path}: cannot open {stem}{suffix}: {error.strerror}") from error
        raise FeedError(f"{path}: file is missing (expected {stem}.json or .json.gz)")
