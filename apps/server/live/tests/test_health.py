from feed.tests.live_feed import build_instant
from timetable.models import ImportRun, Snapshot
from timetable.tests.builders import SERVICE_DATE


def test_new_database_has_no_timetable_and_no_delays(get_json):
    assert get_json("/health") == {
        "database": "ok",
        "timetableVersion": None,
        "timetableAgeSeconds": None,
        "delaysAgeSeconds": None,
    }


def test_reports_the_current_timetable_version(get_json):
    for version in ("previous", "current"):
        Snapshot.objects.create(version=version, uncompressed_bytes=0, start_date=SERVICE_DATE)

    assert get_json("/health")["timetableVersion"] == "current"


def test_timetable_age_counts_from_the_last_successful_import(get_json):
    ImportRun.objects.create(status=ImportRun.Status.SUCCEEDED, finished_at=build_instant("09:00"))
    ImportRun.objects.create(status=ImportRun.Status.FAILED, finished_at=build_instant("09:30"))

    assert get_json("/health")["timetableAgeSeconds"] == 3600


def test_reports_the_age_of_stale_delays(get_json, set_clock, report_delays):
    report_delays()
    set_clock("10:10")

    assert get_json("/health")["delaysAgeSeconds"] == 600


def test_age_is_zero_when_the_feed_clock_is_ahead(get_json, report_delays):
    report_delays(SrcUpdateTime=build_instant("10:00:30"))

    assert get_json("/health")["delaysAgeSeconds"] == 0
