from datetime import date

import pytest
from django.db import Error as DatabaseError
from django.db import connection

from feed import paths
from feed.errors import FeedError
from feed.tests.builders import SERVICE_DATE, build_feed, build_tra_train
from timetable.importing import ImportInProgressError, import_timetable
from timetable.models import ImportRun, Snapshot
from timetable.snapshot.building import build_snapshot
from timetable.tests.snapshots import read_published_body

pytestmark = pytest.mark.django_db

FEED_PATHS = list(build_feed().files)
TRA_TIMETABLE_PATH = paths.get_tra_timetable_path(SERVICE_DATE)
FREQUENT_TRAINS = [build_tra_train(str(number)) for number in range(10)]


@pytest.fixture
def published_version():
    return import_timetable(build_feed()).version


@pytest.fixture
def changed_feed():
    return build_feed(build_tra_train())


def assert_timetable_is_unchanged(version):
    assert read_published_body()["version"] == version
    assert build_snapshot(SERVICE_DATE).version == version


def call_before_publishing(action):
    """Return a progress callback that runs `action` once every row is written."""
    return lambda message: action() if message.startswith("Publishing") else None


@pytest.mark.parametrize("path", FEED_PATHS)
def test_missing_file_changes_nothing(published_version, changed_feed, path):
    del changed_feed.files[path]

    with pytest.raises(FeedError, match=f"^{path}: file is missing"):
        import_timetable(changed_feed)

    assert_timetable_is_unchanged(published_version)


@pytest.mark.parametrize("path", FEED_PATHS)
def test_refuses_a_truncated_file(changed_feed, path):
    changed_feed.files[path] = changed_feed.get_bytes(path)[:-1]

    with pytest.raises(FeedError, match=f"^{path}: truncated or malformed JSON"):
        import_timetable(changed_feed)


@pytest.mark.parametrize("path", FEED_PATHS)
def test_refuses_a_file_that_lost_most_of_its_rows(changed_feed, path):
    content = changed_feed.files[path]
    if isinstance(content, list):
        changed_feed.files[path] = content[: len(content) // 3]
    else:
        changed_feed.files[path] = {key: rows[: len(rows) // 3] for key, rows in content.items()}

    with pytest.raises(FeedError, match=f"^{path}: implausibly small"):
        import_timetable(changed_feed)


def test_refuses_a_date_with_far_fewer_trains_than_the_other_dates():
    source = build_feed(*FREQUENT_TRAINS, dates=[date(2027, 1, day) for day in (7, 8, 9)])
    del source.files[TRA_TIMETABLE_PATH]["TrainTimetables"][2:]

    with pytest.raises(FeedError, match=r"2027-01-08: .* has 2 trains where a usual day has 11"):
        import_timetable(source)


def test_refuses_a_feed_with_far_fewer_trains_than_the_stored_dates():
    import_timetable(build_feed(*FREQUENT_TRAINS))

    with pytest.raises(FeedError, match="where a usual day has 11"):
        import_timetable(build_feed())


def test_setting_admits_a_date_without_service(settings):
    settings.IMPORT_MIN_SERVICE_RATIO = 0
    source = build_feed(dates=[SERVICE_DATE, date(2027, 1, 9)])
    source.files[paths.get_hsr_timetable_path(SERVICE_DATE)] = []

    assert import_timetable(source).status == ImportRun.Status.SUCCEEDED


def test_refuses_a_feed_that_lists_none_of_the_requested_dates():
    with pytest.raises(FeedError, match="includes none of the requested dates"):
        import_timetable(build_feed(), dates=[date(2027, 3, 1)])


def test_failed_run_records_the_error(changed_feed):
    del changed_feed.files[paths.TRA_FARES]

    with pytest.raises(FeedError):
        import_timetable(changed_feed)

    run = ImportRun.objects.get()
    assert (run.status, run.error) == ("failed", "/v3/Rail/TRA/ODFare: file is missing")


def test_storage_failure_changes_nothing(published_version, changed_feed, monkeypatch):
    def raise_disk_full(*args, **kwargs):
        raise OSError("No space left on device")

    monkeypatch.setattr("django.core.files.storage.FileSystemStorage.save", raise_disk_full)

    with pytest.raises(OSError, match="No space left"):
        import_timetable(changed_feed)

    assert_timetable_is_unchanged(published_version)


@pytest.mark.usefixtures("running_import")
def test_refuses_to_run_beside_another_import():
    with pytest.raises(ImportInProgressError):
        import_timetable(build_feed())

    assert not Snapshot.objects.exists()


def test_next_import_marks_a_killed_run_as_failed():
    killed_run = ImportRun.objects.create(status=ImportRun.Status.RUNNING)

    import_timetable(build_feed())

    killed_run.refresh_from_db()
    assert (killed_run.status, killed_run.error) == ("failed", "The import was interrupted.")


@pytest.mark.django_db(transaction=True)
def test_other_sessions_see_no_row_before_publication(changed_feed, second_connection):
    def count_trains():
        second_connection.execute("SELECT count(*) FROM timetable_train")

    import_timetable(changed_feed, report_progress=call_before_publishing(count_trains))

    assert second_connection.fetchone() == (0,)


@pytest.fixture
def terminated_import(transactional_db, published_version, changed_feed, second_connection):
    """End an import's session halfway, as a killed process or a PostgreSQL restart does."""
    backend_pid = connection.connection.info.backend_pid

    def terminate_session():
        second_connection.execute("SELECT pg_terminate_backend(%s, 5000)", [backend_pid])

    with pytest.raises(DatabaseError):
        import_timetable(changed_feed, report_progress=call_before_publishing(terminate_session))


@pytest.mark.usefixtures("terminated_import")
def test_import_terminated_halfway_changes_nothing(published_version):
    assert_timetable_is_unchanged(published_version)


@pytest.mark.usefixtures("terminated_import")
def test_import_succeeds_after_a_terminated_import(published_version, changed_feed):
    assert import_timetable(changed_feed).version != published_version
