"""Runs processes under the production settings."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from urllib.parse import urlencode

from django.conf import settings
from django.db import connection

REQUIRED_VARIABLES = {
    "DJANGO_SECRET_KEY": "test-only-0123456789-abcdefghijklmnopqrstuvwxyz-ABCDEFGHIJ",
    "ALLOWED_HOSTS": "testserver",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis+socket:///nonexistent/redis.sock",
}


def build_production_environment(**variables: str | None) -> dict[str, str]:
    """Return a minimal deployment's environment. A variable that is None is left out."""
    libpq_variables = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    environment = {
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        **libpq_variables,
        **REQUIRED_VARIABLES,
        **variables,
    }
    return {name: value for name, value in environment.items() if value is not None}


def build_test_database_url() -> str:
    database = connection.settings_dict
    names = ("HOST", "PORT", "USER", "PASSWORD")
    parameters = {name.lower(): database[name] for name in names if database[name]}
    return f"postgres:///{database['NAME']}?{urlencode(database['OPTIONS'] | parameters)}"


def run_management_command(*arguments: str, **variables: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env=build_production_environment(**variables),
        capture_output=True,
        text=True,
        check=False,
    )


@contextmanager
def run_process(command: list[str], **options: Any) -> Iterator[None]:
    with subprocess.Popen(command, cwd=settings.BASE_DIR, **options) as process:
        try:
            yield
        finally:
            process.terminate()
