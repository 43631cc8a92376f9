import pytest

from config import celery_app
from feed.tests.live_feed import build_delay_row
from live.models import DelayUpdate, ServiceAlert
from live.tasks import poll_alerts, poll_delays
from live.tests.builders import create_stopping_train

pytestmark = pytest.mark.django_db


@pytest.fixture
def configured_feed(feed, monkeypatch):
    monkeypatch.setattr("live.tasks.create_configured_source", lambda: feed)
    return feed


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_names <= celery_app.tasks.keys()


def test_poll_does_nothing_without_a_feed(monkeypatch):
    monkeypatch.setattr("live.tasks.create_configured_source", lambda: None)

    poll_delays()

    assert not DelayUpdate.objects.exists()


def test_poll_stores_alerts(configured_feed):
    configured_feed.set_tra_alerts({"Title": "Typhoon", "Status": 0})

    poll_alerts()

    assert ServiceAlert.objects.get().title == "Typhoon"


class TestFeedOutage:
    @pytest.fixture(autouse=True)
    def start_outage(self, configured_feed):
        create_stopping_train("101", "10:30")
        configured_feed.set_delay_rows(build_delay_row("101", 4))
        poll_delays()
        configured_feed.files.clear()
        poll_delays()

    def test_is_logged(self, caplog):
        poll_delays()

        assert "TrainLiveBoard: file is missing" in caplog.text

    def test_keeps_recent_delays(self, get_column):
        assert get_column("delayMinutes") == [4]

    def test_falls_back_to_scheduled_times(self, get_column, set_clock):
        set_clock("10:06")

        assert get_column("delayMinutes") == [None]

    def test_ends_with_the_next_successful_poll(self, get_column, set_clock, configured_feed):
        set_clock("10:10")
        configured_feed.set_delay_rows(build_delay_row("101", 6))

        poll_delays()

        assert get_column("delayMinutes") == [6]
