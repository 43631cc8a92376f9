import httpx
import pytest

from dev.stand_in_feed.server import Fault, Switches
from feed import paths
from feed.errors import FeedError
from feed.http_errors import TransientFeedError, check_status, parse_retry_after
from feed.tests.http_source.files import STATIONS_BODY, list_statuses, read_file


@pytest.mark.parametrize("fault", Fault)
def test_recovers_from_one_failed_request(source, feed_server, feed_files, fault):
    read_file(source)
    feed_files[paths.TRA_STATIONS] = b"[1]"
    feed_server.switches = Switches(fault=fault, fault_count=1)

    assert read_file(source) == b"[1]"


@pytest.mark.parametrize(
    ("fault", "expected_cause"),
    [
        (Fault.UNAUTHORIZED, "the feed returned HTTP 401"),
        (Fault.RATE_LIMITED, "the feed returned HTTP 429"),
        (Fault.SERVER_ERROR, "the feed returned HTTP 500"),
        (Fault.TRUNCATED, "the feed closed the connection before the response was complete"),
        (Fault.OFFLINE, "the token endpoint closed the connection"),
    ],
)
def test_a_lasting_fault_names_the_file_and_cause(source, feed_server, fault, expected_cause):
    feed_server.switches = Switches(fault=fault)

    with pytest.raises(FeedError, match=f"^{paths.TRA_STATIONS}: {expected_cause}"):
        read_file(source)


def test_works_again_after_an_outage(source, feed_server):
    feed_server.switches = Switches(fault=Fault.OFFLINE)
    with pytest.raises(FeedError):
        read_file(source)

    feed_server.switches = Switches()

    assert read_file(source) == STATIONS_BODY


def test_reports_a_refused_connection(source, feed_server):
    feed_server.shutdown()
    feed_server.server_close()

    with pytest.raises(FeedError, match="is unreachable"):
        read_file(source)


def test_times_out_on_a_slow_response(create_source, feed_server):
    feed_server.switches = Switches(delay_seconds=600)

    with pytest.raises(FeedError, match="timed out"):
        read_file(create_source(timeout_seconds=0.05))


def test_stops_after_max_attempts(create_source, feed_server):
    feed_server.switches = Switches(fault=Fault.SERVER_ERROR)

    with pytest.raises(FeedError):
        read_file(create_source(max_attempts=4))

    assert list_statuses(feed_server) == [500] * 4


def test_backs_off_exponentially(create_source, feed_server, retry_delays):
    feed_server.switches = Switches(fault=Fault.SERVER_ERROR, fault_count=4)

    read_file(create_source(max_attempts=5))

    assert retry_delays == [1, 4, 16, 60]


def test_waits_for_retry_after(source, feed_server, retry_delays):
    feed_server.switches = Switches(fault=Fault.RATE_LIMITED, fault_count=1, retry_after_seconds=7)

    read_file(source)

    assert retry_delays == [7]


def test_fails_at_once_when_retry_after_is_too_long(source, feed_server):
    feed_server.switches = Switches(fault=Fault.RATE_LIMITED, retry_after_seconds=3600)

    with pytest.raises(FeedError):
        read_file(source)

    assert list_statuses(feed_server) == [429]


def test_does_not_retry_a_400(source, feed_server):
    with pytest.raises(FeedError, match="HTTP 400"):
        read_file(source, paths.TRA_LINES)

    assert list_statuses(feed_server, paths.TRA_LINES) == [400]


@pytest.mark.parametrize("status", [416, 423, 429, 502, 503])
def test_rate_limits_and_server_errors_are_transient(status):
    with pytest.raises(TransientFeedError):
        check_status(httpx.Response(status), "the feed")


@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [
        ("30", 30),
        ("Fri, 08 Jan 2027 01:00:45 GMT", 45),
        ("Fri, 08 Jan 2027 00:00:00 GMT", 0),
        ("", None),
        ("-5", None),
        ("soon", None),
    ],
)
def test_parses_retry_after(time_machine, header, expected_seconds):
    time_machine.move_to("2027-01-08T01:00:00+00:00", tick=False)

    assert parse_retry_after(header) == expected_seconds
