import pytest

from feed.tests.live_feed import LiveFeed, build_delay_row, build_instant, build_stop_row
from live.refresh import refresh_alerts, refresh_delays
from timetable.defaults import create_default_booking_sites
from timetable.snapshot.publishing import publish_snapshot
from timetable.tests.builders import create_fare, create_train


@pytest.fixture
def published_network(db, time_machine):
    """Publish a timetable with a delay, a platform, a cancellation and an alert."""
    time_machine.move_to(build_instant("10:00").timestamp())
    create_train("101", {"TRA-1000": "10:05", "TRA-1020": "10:15"})
    create_train("103", {"TRA-1000": "11:05", "TRA-1020": "11:15"}, is_cancelled=True)
    create_fare("TRA-1000", "TRA-1020", 22)
    create_default_booking_sites()
    publish_snapshot()

    feed = LiveFeed()
    feed.set_delay_rows(build_delay_row("101", 3))
    feed.set_stop_rows(build_stop_row("101", "1000", Platform="3A"))
    feed.set_tra_alerts({"Title": "Signal fault", "Status": 2})
    refresh_delays(feed)
    refresh_alerts(feed)
