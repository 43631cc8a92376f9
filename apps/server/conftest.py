import os
from pathlib import Path

import hypothesis
import pytest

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
