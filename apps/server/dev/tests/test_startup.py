import os
import socket
import subprocess
import sys
from datetime import UTC, datetime

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from dev.clock import apply_frozen_time


def run_dev_server(*arguments, port=0):
    call_command("run_dev_server", *arguments, host="127.0.0.1", port=port)


def test_names_a_port_that_is_in_use():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

        with pytest.raises(CommandError, match=f"Port {port} is in use"):
            run_dev_server(port=port)


def test_names_a_port_that_is_out_of_range():
    with pytest.raises(CommandError, match=r"Cannot listen on 127\.0\.0\.1:70000"):
        run_dev_server(port=70000)


def test_names_a_missing_feed_directory(settings, tmp_path):
    settings.FEED_DIRECTORY = tmp_path / "absent"

    with pytest.raises(CommandError, match=r"FEED_DIRECTORY .*absent is not a directory"):
        run_dev_server()


@pytest.mark.django_db
def test_names_the_missing_file_of_a_feed_directory(settings, tmp_path):
    settings.FEED_DIRECTORY = tmp_path

    with pytest.raises(CommandError, match="TrainDates: file is missing"):
        run_dev_server()


def test_an_unreachable_database_gives_one_line_of_advice(settings):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        database_url = f"postgres://127.0.0.1:{closed_port.getsockname()[1]}/twinrail"
        result = subprocess.run(
            [sys.executable, "manage.py", "run_dev_server", "--host=127.0.0.1", "--port=0"],
            cwd=settings.BASE_DIR,
            env={**os.environ, "DATABASE_URL": database_url},
            capture_output=True,
            text=True,
            check=False,
        )

    [line] = result.stderr.splitlines()
    assert "Start it, or set DATABASE_URL" in line


@pytest.mark.parametrize(
    "frozen_time", ["2027-03-01T09:00:00+08:00", "2027-03-01T01:00:00.000Z", "2027-03-01T09:00"]
)
def test_frozen_time_sets_the_clock(settings, frozen_time):
    settings.FROZEN_TIME = frozen_time

    with apply_frozen_time():
        assert timezone.now() == datetime(2027, 3, 1, 1, tzinfo=UTC)


def test_rejects_a_frozen_time_that_is_not_iso_8601(settings):
    settings.FROZEN_TIME = "tomorrow"

    with pytest.raises(CommandError, match=r"FROZEN_TIME must be .* not 'tomorrow'"):
        apply_frozen_time()
