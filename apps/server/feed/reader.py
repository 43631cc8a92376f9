"""Turns feed files into validated rows. Every failure is a FeedError that names the file."""

import gzip
import io
import json
import zlib
from codecs import BOM_UTF8
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import BinaryIO, TypeVar

import ijson
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_pascal

from feed.errors import FeedError
from feed.source import FeedSource

MAX_FILE_BYTES = 200_000_000
MAX_DOCUMENT_BYTES = 20_000_000
MAX_ROW_BYTES = 1_000_000
MAX_NESTING_DEPTH = 100

_BUFFER_BYTES = 2048
_GZIP_MAGIC = b"\x1f\x8b"

JsonStream = BinaryIO | gzip.GzipFile


class FeedRow(BaseModel):
    """Base of the feed's row models: `train_no` reads `TrainNo`."""

    model_config = ConfigDict(alias_generator=to_pascal, frozen=True, str_strip_whitespace=True)


Row = TypeVar("Row", bound=BaseModel)


def read_rows(
    source: FeedSource,
    path: str,
    row_type: type[Row],
    *,
    array_name: str | None,
    max_bytes: int = MAX_FILE_BYTES,
) -> Iterator[Row]:
    """Stream the rows of the array `array_name`, or of the top-level array when it is None."""
    item_prefix = f"{array_name}.item" if array_name else "item"
    array_label = f"{array_name or 'top-level'} array"
    with _open_json(source, path, max_bytes) as stream:
        start_offset = stream.tell()
        limiter = _RowLimiter(stream, path, array_label)
        items = ijson.items(limiter, item_prefix, use_float=True, buf_size=_BUFFER_BYTES)
        row_number = 0
        for row_number, item in enumerate(items, 1):
            limiter.start_next_row()
            try:
                yield row_type.model_validate(item)
            except ValidationError as error:
                raise FeedError(f"{path}: row {row_number}: {_describe_error(error)}") from error
        if row_number == 0:
            stream.seek(start_offset)
            if (array_name or "", "start_array", None) not in ijson.parse(stream):
                raise FeedError(f"{path}: has no {array_label}")


def read_document(source: FeedSource, path: str, document_type: type[Row]) -> Row:
    """Read a small file whole."""
    with _open_json(source, path, MAX_DOCUMENT_BYTES) as stream:
        try:
            return document_type.model_validate_json(stream.read())
        except ValidationError as error:
            raise FeedError(f"{path}: {_describe_error(error)}") from error


@dataclass
class _RowLimiter:
    """Bounds one row, because ijson's cost is quadratic in nesting depth and in string length."""

    stream: JsonStream
    path: str
    array_label: str
    byte_count: int = 0
    depth: int = 0

    def start_next_row(self) -> None:
        self.byte_count = self.depth = 0

    def read(self, size: int) -> bytes:
        if self.depth > MAX_NESTING_DEPTH:
            raise FeedError(f"{self.path}: JSON is nested over {MAX_NESTING_DEPTH} levels deep")
        if self.byte_count > MAX_ROW_BYTES:
            raise FeedError(
                f"{self.path}: no row of the {self.array_label} ends within {MAX_ROW_BYTES:,} bytes"
            )
        data = self.stream.read(size)
        self.byte_count += len(data)
        # An estimate, made only for a row that does not end within one buffer.
        if self.byte_count > size:
            self.depth += data.count(b"[") + data.count(b"{") - data.count(b"]") - data.count(b"}")
        return data


@contextmanager
def _open_json(source: FeedSource, path: str, max_bytes: int) -> Iterator[JsonStream]:
    """Yield the file's UTF-8 content, positioned after any byte-order mark."""
    with source.open(path) as file:
        try:
            stream, size_bytes = _decompress_file(file, max_bytes)
            if size_bytes > max_bytes:
                raise FeedError(f"{path}: exceeds the limit of {max_bytes:,} uncompressed bytes")
            if size_bytes == 0:
                raise FeedError(f"{path}: file is empty")
            stream.seek(0)
            encoding = json.detect_encoding(stream.read(4))
            if not encoding.startswith("utf-8"):
                raise FeedError(f"{path}: is encoded as {encoding}; expected utf-8")
            stream.seek(len(BOM_UTF8) if encoding == "utf-8-sig" else 0)
            yield stream
        except (EOFError, gzip.BadGzipFile, zlib.error) as error:
            raise FeedError(f"{path}: truncated or corrupt gzip data: {error}") from error
        except (ijson.JSONError, UnicodeError) as error:
            # The parser's message is bytes when it quotes input that is not UTF-8.
            is_encoding_error = isinstance(error, UnicodeError) or isinstance(error.args[0], bytes)
            cause = "invalid UTF-8" if is_encoding_error else str(error).splitlines()[0]
            raise FeedError(f"{path}: truncated or malformed JSON: {cause}") from error
        except OSError as error:
            raise FeedError(f"{path}: cannot be read: {error}") from error


def _decompress_file(file: BinaryIO, max_bytes: int) -> tuple[JsonStream, int]:
    """Return the content and its size, which is counted no further than `max_bytes` + 1."""
    # The fare file is gzip data with neither a suffix nor a Content-Encoding header.
    is_compressed = file.read(len(_GZIP_MAGIC)) == _GZIP_MAGIC
    if not is_compressed:
        return file, file.seek(0, io.SEEK_END)
    file.seek(0)
    stream = gzip.GzipFile(fileobj=file, mode="rb")
    # Decompression alone is many times faster than parsing, so a bad file is refused early.
    return stream, stream.seek(max_bytes + 1)


def _describe_error(error: ValidationError) -> str:
    first_error = error.errors()[0]
    if first_error["type"] == "json_invalid":
        return f"truncated or malformed JSON: {first_error['ctx']['error']}"
    field_path = ".".join(map(str, first_error["loc"])) or "value"
    if first_error["type"] == "missing":
        return f"{field_path} is missing"
    return f"{field_path} = {first_error['input']!r:.60}: {first_error['msg']}"
