import json

import pytest
from django.core.management import CommandError, call_command
from django.db import OperationalError, connection

from feed.tests.builders import build_feed, build_tra_train
from timetable.importing import import_timetable
from timetable.models import Snapshot

pytestmark = pytest.mark.django_db


@pytest.fixture
def feed_directory(tmp_path):
    return build_feed(build_tra_train(ServiceType=3)).write_directory(tmp_path / "feed")


@pytest.fixture
def output_file(tmp_path):
    import_timetable(build_feed())
    return tmp_path / "timetable.json"


def run_import(directory):
    call_command("import_timetable", f"--input-directory={directory}")


def run_export(as_of_date, output_file):
    call_command("export_timetable", f"--as-of-date={as_of_date}", f"--output-file={output_file}")


def test_import_prints_progress_counts_and_the_version(feed_directory, capsys):
    run_import(feed_directory)

    lines = capsys.readouterr().out.splitlines()
    assert "Reading TRA trains of 2027-01-08 (1/1)" in lines
    assert "Skipped charter runs: 1" in lines
    assert lines[-1] == f"Published version {Snapshot.objects.get().version}"


def test_import_says_when_the_content_is_unchanged(feed_directory, capsys):
    run_import(feed_directory)

    run_import(feed_directory)

    assert "Content is unchanged; kept version" in capsys.readouterr().out


def test_import_error_names_the_file(feed_directory):
    (feed_directory / "v3/Rail/TRA/Line.json").write_text("")

    with pytest.raises(CommandError, match="/v3/Rail/TRA/Line: file is empty"):
        run_import(feed_directory)


def test_import_refuses_a_missing_directory(tmp_path):
    with pytest.raises(CommandError, match="absent is not a directory"):
        run_import(tmp_path / "absent")


def test_import_without_a_directory_reads_the_configured_feed(configure_feed):
    configure_feed(build_feed())

    call_command("import_timetable")

    assert Snapshot.objects.exists()


def test_import_without_a_directory_or_a_feed_says_what_to_pass(configure_feed):
    configure_feed(None)

    with pytest.raises(CommandError, match="Pass --input-directory"):
        call_command("import_timetable")


@pytest.mark.usefixtures("running_import")
def test_import_refuses_to_run_beside_another(feed_directory):
    with pytest.raises(CommandError, match="Another timetable import is running"):
        run_import(feed_directory)


def test_unavailable_database_error_names_the_setting(feed_directory):
    def refuse_query(*args):
        raise OperationalError("connection refused")

    with (
        connection.execute_wrapper(refuse_query),
        pytest.raises(CommandError, match="DATABASE_URL"),
    ):
        run_import(feed_directory)


def test_unmigrated_database_error_names_the_command(feed_directory):
    with connection.schema_editor() as schema_editor:
        schema_editor.delete_model(Snapshot)

    with pytest.raises(CommandError, match=r"manage\.py migrate"):
        run_import(feed_directory)


def test_export_writes_the_body_that_the_api_serves(client, output_file):
    run_export("2027-01-08", output_file)

    assert output_file.read_bytes() == client.get("/timetable").content


def test_export_uses_the_given_date(output_file):
    run_export("2027-01-03", output_file)

    assert json.loads(output_file.read_bytes())["startDate"] == "2027-01-02"


def test_export_refuses_a_date_without_a_timetable(output_file):
    with pytest.raises(CommandError, match="No timetable is stored for 2027-05-31 to 2027-06-30"):
        run_export("2027-06-01", output_file)


@pytest.mark.parametrize("as_of_date", ["08/01/2027", "2027-02-30", "9999-12-31"])
def test_export_refuses_an_invalid_date(output_file, as_of_date):
    with pytest.raises(CommandError, match="is not a YYYY-MM-DD date"):
        run_export(as_of_date, output_file)


def test_export_error_names_an_unwritable_file(output_file):
    output_file.mkdir()

    with pytest.raises(CommandError, match=r"Cannot write .*timetable\.json: Is a directory"):
        run_export("2027-01-08", output_file)
