import gzip
import json
from pathlib import Path

import pytest
from django.db import OperationalError, connection

from feed.tests.builders import build_feed
from timetable.importing import import_timetable
from timetable.models import Snapshot

pytestmark = pytest.mark.django_db

ACCEPT_GZIP = {"Accept-Encoding": "gzip, deflate"}


@pytest.fixture
def snapshot():
    import_timetable(build_feed())
    return Snapshot.objects.get()


def test_serves_the_compressed_snapshot(client, snapshot):
    response = client.get("/timetable", headers=ACCEPT_GZIP)

    assert response.headers["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.content))["version"] == snapshot.version


@pytest.mark.usefixtures("snapshot")
def test_header_gives_the_uncompressed_length(client):
    response = client.get("/timetable", headers=ACCEPT_GZIP)

    assert int(response.headers["X-Uncompressed-Length"]) == len(gzip.decompress(response.content))


def test_serves_plain_json_to_a_client_without_gzip(client, snapshot):
    assert client.get("/timetable").json()["version"] == snapshot.version


def test_current_version_is_204(client, snapshot):
    response = client.get("/timetable", {"since": snapshot.version})

    assert (response.status_code, response.content) == (204, b"")


def test_current_version_costs_one_query(client, snapshot, django_assert_num_queries):
    with django_assert_num_queries(1):
        client.get("/timetable", {"since": snapshot.version})


@pytest.mark.usefixtures("snapshot")
@pytest.mark.parametrize("since", ["", "0123456789abcdef", "\x00"])
def test_any_other_version_gets_the_snapshot(client, since):
    assert client.get("/timetable", {"since": since}).status_code == 200


def test_no_published_snapshot_is_503(client):
    response = client.get("/timetable")

    assert (response.status_code, response.json()["code"]) == (503, "timetable_unavailable")


def test_missing_file_is_503(client, snapshot):
    Path(snapshot.file.path).unlink()

    assert client.get("/timetable").status_code == 503


@pytest.mark.parametrize("length", [0, 100, -1])
def test_partial_file_is_never_served(client, snapshot, length):
    file_path = Path(snapshot.file.path)
    file_path.write_bytes(file_path.read_bytes()[:length])

    assert client.get("/timetable", headers=ACCEPT_GZIP).status_code == 503


def test_unavailable_database_is_503(client):
    def refuse_query(*args):
        raise OperationalError("connection refused")

    with connection.execute_wrapper(refuse_query):
        response = client.get("/timetable")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
