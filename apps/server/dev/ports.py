"""Checks a port before a command does slow work for it."""

import errno
import socket

from django.core.management import CommandError


def check_port_available(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except (OSError, OverflowError) as error:
        if isinstance(error, OSError) and error.errno == errno.EADDRINUSE:
            raise CommandError(
                f"Port {port} is in use. Stop the process that listens on it, or pass --port."
            ) from error
        raise CommandError(f"Cannot listen on {host}:{port}: {error}") from error
