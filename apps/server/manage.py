#!/usr/bin/env python
"""Django's command-line utility."""

import os
import sys
from pathlib import Path

try:
    import environ
    from django.core.management import execute_from_command_line
except ModuleNotFoundError as error:
    sys.exit(
        f"Python package {error.name!r} is missing."
        " Run `poetry -C apps/server install` in the repository root."
    )

SERVER_DIRECTORY = Path(__file__).resolve().parent


def get_default_settings_module() -> str:
    # Every deployment sets DJANGO_SECRET_KEY, so none falls back to the development settings.
    is_development = (SERVER_DIRECTORY / "dev").is_dir() and "DJANGO_SECRET_KEY" not in os.environ
    return "dev.settings" if is_development else "config.settings.production"


if __name__ == "__main__":
    environ.Env.read_env(SERVER_DIRECTORY / ".env")
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", get_default_settings_module())
    execute_from_command_line(sys.argv)
