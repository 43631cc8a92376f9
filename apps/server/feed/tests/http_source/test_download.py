import gzip
import os

import pytest

from dev.stand_in_feed.server import Fault, Switches
from feed import paths
from feed.errors import FeedError
from feed.operators import TRA_FEED
from feed.tests.http_source.files import STATIONS_BODY, list_statuses, read_file


def test_decodes_a_body_with_content_encoding(source):
    assert read_file(source) == STATIONS_BODY


def test_leaves_the_fare_file_compressed(source, feed_files):
    feed_files[paths.TRA_FARES] = b'{"ODFares": []}'

    assert gzip.decompress(read_file(source, paths.TRA_FARES)) == b'{"ODFares": []}'


def test_accepts_a_base_url_with_a_trailing_slash(create_source, feed_server):
    source = create_source(base_url=f"{feed_server.base_url}/")

    assert read_file(source) == STATIONS_BODY


def test_reads_the_stored_body_after_a_304(source, feed_server):
    read_file(source)

    assert read_file(source) == STATIONS_BODY
    assert list_statuses(feed_server) == [200, 304]


def test_a_new_source_reuses_the_stored_bodies(create_source, feed_server):
    read_file(create_source())
    read_file(create_source())

    assert list_statuses(feed_server) == [200, 304]


def test_downloads_a_changed_file(source, feed_files):
    read_file(source)
    feed_files[paths.TRA_STATIONS] = b"[1]"

    assert read_file(source) == b"[1]"


def test_downloads_again_when_the_stored_body_is_gone(source, feed_server, cache_directory):
    read_file(source)
    next(cache_directory.glob("*.body")).unlink()

    read_file(source)

    assert list_statuses(feed_server) == [200, 200]


def test_downloads_again_after_a_body_that_cannot_be_parsed(source, feed_server, feed_files):
    feed_files[paths.TRA_STATIONS] = b'{"Stations": ['
    with pytest.raises(FeedError):
        TRA_FEED.read_stations(source)

    read_file(source)

    assert list_statuses(feed_server) == [200, 200]


def test_stores_no_part_of_a_truncated_body(source, feed_server, cache_directory):
    feed_server.switches = Switches(fault=Fault.TRUNCATED)

    with pytest.raises(FeedError):
        read_file(source)

    assert list(cache_directory.iterdir()) == []


def test_accepts_a_body_at_the_size_limit(create_source):
    assert read_file(create_source(max_body_bytes=len(STATIONS_BODY))) == STATIONS_BODY


def test_limits_the_size_after_decoding(create_source, feed_files):
    feed_files[paths.TRA_STATIONS] = b" " * 1001

    with pytest.raises(FeedError, match="/Station: the body exceeds 1000 bytes"):
        read_file(create_source(max_body_bytes=1000))


def test_deletes_idle_entries(source, feed_files, cache_directory):
    feed_files[paths.TRA_LINES] = b"[]"
    read_file(source)
    idle_paths = list(cache_directory.iterdir())
    for path in idle_paths:
        os.utime(path, (0, 0))

    read_file(source, paths.TRA_LINES)

    assert not any(path.exists() for path in idle_paths)


def test_keeps_an_old_entry_that_is_still_read(source, feed_files, cache_directory):
    feed_files[paths.TRA_LINES] = b"[]"
    read_file(source)
    old_paths = list(cache_directory.iterdir())
    for path in old_paths:
        os.utime(path, (0, 0))

    read_file(source)
    read_file(source, paths.TRA_LINES)

    assert all(path.exists() for path in old_paths)


def test_names_the_setting_of_an_unusable_cache_directory(source, cache_directory):
    cache_directory.write_text("not a directory")

    with pytest.raises(FeedError, match="FEED_CACHE_DIRECTORY"):
        read_file(source)
