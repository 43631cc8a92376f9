import shutil
from datetime import date, timedelta

import pytest

from dev.live_simulation.source import SimulatedLiveSource
from dev.refreshing import Refresher
from dev.timetable_loading import load_timetable, update_timetable
from feed.tests.builders import MemorySource, build_feed, build_tra_train
from timetable.importing import import_timetable
from timetable.models import ImportRun, Snapshot, Train

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def feed_directory(settings, tmp_path):
    """A small recording, which loads much faster than the sample."""
    settings.FEED_DIRECTORY = build_feed().write_directory(tmp_path / "feed")
    return settings.FEED_DIRECTORY


def test_a_replay_is_published_as_a_sample(client):
    update_timetable(print)

    assert client.get("/timetable").json()["isSample"]


def test_skips_a_current_timetable():
    update_timetable(print)
    update_timetable(print)

    assert ImportRun.objects.count() == 1


def test_loads_again_on_the_next_day(time_machine):
    update_timetable(print)
    time_machine.shift(timedelta(days=1))

    update_timetable(print)

    assert ImportRun.objects.count() == 2


def test_loads_again_when_the_input_changes(settings, tmp_path):
    update_timetable(print)
    settings.FEED_DIRECTORY = build_feed(build_tra_train("555")).write_directory(tmp_path / "other")

    update_timetable(print)

    assert Train.objects.filter(number="555").exists()


def test_loads_again_after_another_import():
    update_timetable(print)
    import_timetable(build_feed())

    update_timetable(print)

    assert Snapshot.objects.first().is_sample


def test_recovers_from_deleted_snapshot_files(client, media_root):
    update_timetable(print)
    shutil.rmtree(media_root)

    update_timetable(print)

    assert client.get("/timetable").status_code == 200


def test_keeps_a_real_timetable_that_covers_today(settings):
    settings.FEED_DIRECTORY = None
    real_version = import_timetable(build_feed()).version

    update_timetable(print)

    assert Snapshot.objects.first().version == real_version


def test_a_reset_replaces_a_real_timetable():
    import_timetable(build_feed())

    load_timetable(print)

    assert Snapshot.objects.first().is_sample


def test_a_running_server_moves_its_dates_at_midnight(time_machine):
    update_timetable(print)
    refresher = Refresher(SimulatedLiveSource(MemorySource()), print)
    time_machine.move_to("2027-01-09T00:00:30+08:00")

    refresher.refresh_once()

    assert Snapshot.objects.first().start_date == date(2027, 1, 8)
