import os
from pathlib import Path

import hypothesis
import pytest
import time_machine
from django.core.management import call_command
from django.test import override_settings

from feed.source import DirectorySource
from timetable.importing import import_timetable

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def use_fast_password_hasher(settings):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]


@pytest.fixture(scope="session")
def reference_data_directory():
    directory = os.environ.get("REFERENCE_DATA_DIRECTORY")
    if not directory or not Path(directory).is_dir():
        pytest.skip(f"REFERENCE_DATA_DIRECTORY={directory!r} is not a directory")
    return Path(directory)


@pytest.fixture(scope="session")
def recorded_import_run(
    reference_data_directory, django_db_setup, django_db_blocker, tmp_path_factory
):
    with (
        django_db_blocker.unblock(),
        override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media")),
        time_machine.travel("2027-01-03T12:00:00+08:00"),
    ):
        run = import_timetable(DirectorySource(reference_data_directory / "feed"))
    yield run
    with django_db_blocker.unblock():
        call_command("flush", interactive=False)


@pytest.fixture
def recorded_timetable(recorded_import_run, db):
    """Give a test the recorded feed's rows, which are imported once per run."""
    return recorded_import_run
