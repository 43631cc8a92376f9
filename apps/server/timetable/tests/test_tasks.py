from datetime import date, timedelta

import pytest

from feed import paths
from feed.errors import FeedError
from feed.tests.builders import SERVICE_DATE, build_feed, build_tra_train
from timetable.importing import import_timetable
from timetable.models import ImportRun, ServiceDay, Snapshot, Train
from timetable.tasks import import_feed, roll_timetable
from timetable.tests.snapshots import read_published_body

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def configure_admins(settings):
    settings.ADMINS = [("Admin", "admin@example.com")]


def test_import_reads_only_the_dates_of_the_snapshot(configure_feed):
    configure_feed(build_feed(dates=[SERVICE_DATE, date(2027, 2, 7)]))

    import_feed()

    assert {day.date for day in ServiceDay.objects.all()} == {SERVICE_DATE}


def test_import_does_nothing_without_a_feed(configure_feed):
    configure_feed(None)

    import_feed()

    assert not ImportRun.objects.exists()


def test_failed_import_mails_the_cause_to_the_admins(configure_feed, mailoutbox):
    source = build_feed()
    del source.files[paths.TRA_FARES]
    configure_feed(source)

    with pytest.raises(FeedError):
        import_feed()

    [message] = mailoutbox
    assert message.to == ["admin@example.com"]
    assert "/v3/Rail/TRA/ODFare: file is missing" in message.body


@pytest.mark.usefixtures("running_import")
def test_import_is_skipped_without_mail_while_another_runs(configure_feed, mailoutbox):
    configure_feed(build_feed())

    import_feed()

    assert (ImportRun.objects.count(), mailoutbox) == (0, [])


def test_roll_republishes_for_the_new_date_without_a_feed(time_machine):
    import_timetable(build_feed())
    time_machine.shift(timedelta(days=1))

    roll_timetable()

    assert read_published_body()["startDate"] == "2027-01-08"


def test_roll_publishes_nothing_before_the_first_import():
    roll_timetable()

    assert not Snapshot.objects.exists()


def test_roll_deletes_dates_before_yesterday():
    import_timetable(build_feed(dates=[date(2027, 1, 6), date(2027, 1, 7)]))

    roll_timetable()

    assert {day.date for day in ServiceDay.objects.all()} == {date(2027, 1, 7)}


def test_roll_deletes_trains_whose_dates_have_all_passed():
    import_timetable(build_feed(build_tra_train("101"), dates=[date(2027, 1, 6)]))
    import_timetable(build_feed())

    roll_timetable()

    assert {train.number for train in Train.objects.all()} == {"0101", "9999"}


def test_roll_keeps_the_three_newest_snapshots(time_machine, media_root):
    import_timetable(build_feed())
    for _ in range(4):
        time_machine.shift(timedelta(days=1))
        roll_timetable()

    assert [snapshot.start_date.day for snapshot in Snapshot.objects.all()] == [11, 10, 9]
    assert len(list((media_root / "snapshots").iterdir())) == 3


def test_roll_deletes_the_file_of_a_killed_import(media_root):
    import_timetable(build_feed())
    unreferenced_file = media_root / "snapshots" / "0123456789abcdef.json.gz"
    unreferenced_file.touch()

    roll_timetable()

    assert not unreferenced_file.exists()


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_roll_keeps_import_runs_for_90_days(time_machine, age_days, expected_count):
    import_timetable(build_feed())
    time_machine.shift(timedelta(days=age_days))

    roll_timetable()

    assert ImportRun.objects.count() == expected_count
