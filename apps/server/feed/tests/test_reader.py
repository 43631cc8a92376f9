import gzip
from codecs import BOM_UTF8

import pytest
from hypothesis import given, strategies

from feed.errors import FeedError
from feed.reader import MAX_ROW_BYTES, FeedRow, read_document, read_rows
from feed.tests.builders import MemorySource

CONTENT = b'{"Trains": [{"TrainNo": "1"}, {"TrainNo": "2"}]}'


class NumberRow(FeedRow):
    train_no: str


def read_numbers(content, array_name="Trains", **options):
    source = MemorySource({"/File": content})
    rows = read_rows(source, "/File", NumberRow, array_name=array_name, **options)
    return [row.train_no for row in rows]


@pytest.mark.parametrize(
    "content",
    [CONTENT, gzip.compress(CONTENT), BOM_UTF8 + CONTENT, gzip.compress(BOM_UTF8 + CONTENT)],
    ids=["plain", "gzip", "byte-order mark", "gzip with byte-order mark"],
)
def test_reads_the_rows_of_a_named_array(content):
    assert read_numbers(content) == ["1", "2"]


def test_reads_the_rows_of_a_bare_array():
    assert read_numbers([{"TrainNo": "1"}], array_name=None) == ["1"]


def test_empty_array_has_no_rows():
    assert read_numbers(BOM_UTF8 + b'{"Trains": []}') == []


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "file is empty"),
        (b"<html>Sign in</html>", "truncated or malformed JSON: lexical error"),
        (CONTENT + b"]", "truncated or malformed JSON: parse error: trailing garbage"),
        (gzip.compress(CONTENT, mtime=0)[:-9], "truncated or corrupt gzip data"),
        (CONTENT.decode().encode("utf-16"), "is encoded as utf-16; expected utf-8"),
        ('{"Trains": ["臺北"]}'.encode("big5"), "truncated or malformed JSON: invalid UTF-8"),
        ({"message": "quota exceeded"}, "has no Trains array"),
        ({"Trains": None}, "has no Trains array"),
        ({"Trains": [{"TrainNo": "1"}, {}]}, "row 2: TrainNo is missing"),
        ({"Trains": [{"TrainNo": 1}]}, "row 1: TrainNo = 1: Input should be a valid string"),
    ],
)
def test_error_names_the_file_and_the_cause(content, expected_cause):
    with pytest.raises(FeedError, match=f"^/File: {expected_cause}"):
        read_numbers(content)


@pytest.mark.parametrize("encode", [bytes, gzip.compress])
def test_refuses_an_oversized_file_before_parsing_it(encode):
    with pytest.raises(FeedError, match="exceeds the limit of 1,000 uncompressed bytes"):
        read_numbers(encode(b"x" * 1001), max_bytes=1000)


def test_accepts_a_file_at_the_size_limit():
    assert read_numbers(gzip.compress(CONTENT), max_bytes=len(CONTENT)) == ["1", "2"]


def test_refuses_an_oversized_row():
    with pytest.raises(FeedError, match="no row of the Trains array ends within 1,000,000 bytes"):
        read_numbers({"Trains": [{"TrainNo": "1" * 2 * MAX_ROW_BYTES}]})


def test_row_size_limit_applies_to_each_row():
    row = {"TrainNo": "1", "Note": "x" * (MAX_ROW_BYTES // 10)}

    assert len(read_numbers({"Trains": [row] * 20})) == 20


def test_refuses_deeply_nested_json():
    with pytest.raises(FeedError, match="nested over 100 levels deep"):
        read_numbers(b"[" * 20_000)


@given(strategies.data(), strategies.sampled_from([CONTENT, gzip.compress(CONTENT, mtime=0)]))
def test_refuses_a_file_truncated_at_any_offset(data, content):
    length = data.draw(strategies.integers(0, len(content) - 1))

    with pytest.raises(FeedError, match=r"^/File: "):
        read_numbers(content[:length])


def test_reads_a_whole_document():
    source = MemorySource({"/File": gzip.compress(BOM_UTF8 + b'{"TrainNo": "1"}')})

    assert read_document(source, "/File", NumberRow).train_no == "1"


def test_truncated_document_error_names_the_file_and_the_cause():
    with pytest.raises(FeedError, match=r"^/File: truncated or malformed JSON: EOF"):
        read_document(MemorySource({"/File": b'{"TrainNo"'}), "/File", NumberRow)
