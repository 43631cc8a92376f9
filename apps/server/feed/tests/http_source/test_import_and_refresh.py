"""The real importer and live refresh, reading the stand-in feed over loopback."""

from datetime import date

import pytest
from django.core.management import call_command

from dev.stand_in_feed.server import Fault, Switches
from feed import paths
from feed.errors import FeedError
from feed.tests.builders import build_feed, build_tra_train
from live.refresh import refresh_delays
from timetable.importing import import_timetable
from timetable.models import Snapshot
from timetable.tests.builders import create_train

pytestmark = pytest.mark.django_db

TODAY = date(2027, 1, 8)


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(f"{TODAY}T09:00:00+08:00", tick=False)


@pytest.fixture
def publish_delay(feed_files, time_machine):
    """Return a function that moves the clock and has the feed report a delay of train 123."""
    create_train("123", {"TRA-1000": "08:30", "TRA-3300": "11:00"}, dates=[TODAY])

    def publish(clock_time, delay_minutes):
        now = f"{TODAY}T{clock_time}:00+08:00"
        time_machine.move_to(now)
        row = {"TrainNo": "123", "DelayTime": delay_minutes, "UpdateTime": now}
        document = {"SrcUpdateTime": now, "TrainLiveBoards": [row], "StationLiveBoards": []}
        feed_files[paths.TRA_TRAIN_LIVE_BOARD] = document
        feed_files[paths.TRA_STATION_LIVE_BOARD] = document

    return publish


def fetch_delays(client):
    return [train["delayMinutes"] for train in client.get("/delays").json()["trains"]]


@pytest.mark.usefixtures("feed_settings")
def test_the_command_imports_the_configured_feed(feed_files):
    feed_files |= build_feed().files

    call_command("import_timetable")

    assert Snapshot.objects.get().version == import_timetable(build_feed()).version


def test_an_import_of_304_responses_gives_the_same_version(source, feed_server, feed_files):
    feed_files |= build_feed().files
    first_run = import_timetable(source)
    feed_server.request_log.clear()

    second_run = import_timetable(source)

    assert {request.status for request in feed_server.request_log} == {304}
    assert second_run.version == first_run.version


@pytest.mark.parametrize("fault", Fault)
def test_a_failed_import_keeps_the_published_version(source, feed_server, feed_files, fault):
    published_version = import_timetable(build_feed()).version
    feed_files |= build_feed(build_tra_train()).files
    feed_server.switches = Switches(fault=fault)

    with pytest.raises(FeedError):
        import_timetable(source)

    assert Snapshot.objects.get().version == published_version


def test_the_first_import_after_an_outage_publishes(source, feed_server, feed_files):
    feed_files |= build_feed().files
    feed_server.switches = Switches(fault=Fault.OFFLINE)
    with pytest.raises(FeedError):
        import_timetable(source)
    feed_server.switches = Switches()

    import_timetable(source)

    assert Snapshot.objects.exists()


def test_a_refresh_stores_the_delays(client, source, publish_delay):
    publish_delay("09:00", 4)

    refresh_delays(source)

    assert fetch_delays(client) == [4]


@pytest.mark.parametrize(("clock_time", "expected_delays"), [("09:01", [4]), ("09:06", [])])
def test_delays_last_until_stale_during_an_outage(
    client, source, feed_server, publish_delay, clock_time, expected_delays
):
    publish_delay("09:00", 4)
    refresh_delays(source)
    feed_server.switches = Switches(fault=Fault.OFFLINE)
    publish_delay(clock_time, 9)

    with pytest.raises(FeedError):
        refresh_delays(source)

    assert fetch_delays(client) == expected_delays


def test_delays_return_with_the_feed(client, source, feed_server, publish_delay):
    feed_server.switches = Switches(fault=Fault.OFFLINE)
    with pytest.raises(FeedError):
        refresh_delays(source)
    feed_server.switches = Switches()
    publish_delay("09:10", 9)

    refresh_delays(source)

    assert fetch_delays(client) == [9]
