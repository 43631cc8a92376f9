from contextlib import contextmanager, suppress
from unittest.mock import patch

import pytest
from django.db import OperationalError, close_old_connections, connection

from config.tests.production import build_test_database_url, run_management_command

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("published_network")]

PUBLIC_URLS = ["/timetable", "/live?stationId=TRA-1000", "/delays", "/health"]


@contextmanager
def disconnect_database(empty_directory):
    """End the session on the server, and direct new connections to a socket that is absent."""
    with suppress(OperationalError), connection.cursor() as cursor:
        cursor.execute("SELECT pg_terminate_backend(pg_backend_pid())")
    with patch.dict(connection.settings_dict, HOST=str(empty_directory)):
        yield


def request_public_urls(client):
    responses = []
    for url in PUBLIC_URLS:
        responses.append(client.get(url))
        # A server does this after each request, and the test client does not.
        close_old_connections()
    return responses


def test_public_routes_are_503_without_the_database(client, tmp_path):
    with disconnect_database(tmp_path):
        responses = request_public_urls(client)

    errors = {(response.status_code, response.json()["code"]) for response in responses}
    assert errors == {(503, "database_unavailable")}


def test_public_routes_recover_with_the_database(client, tmp_path):
    with disconnect_database(tmp_path):
        request_public_urls(client)

    assert {response.status_code for response in request_public_urls(client)} == {200}


def test_public_routes_need_no_redis_in_production(media_root, tmp_path):
    script = (
        "from django.test import Client\n"
        f"print({{Client().get(url, secure=True).status_code for url in {PUBLIC_URLS}}})"
    )

    result = run_management_command(
        "shell",
        "--no-imports",
        f"--command={script}",
        DATABASE_URL=build_test_database_url(),
        MEDIA_ROOT=str(media_root),
        REDIS_URL=f"redis+socket://{tmp_path}/absent.sock",
    )

    assert result.stdout == "{200}\n", result.stderr
