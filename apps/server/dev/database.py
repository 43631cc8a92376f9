"""Creates and migrates the development database."""

import psycopg
from django.core.management import CommandError, call_command
from django.db import OperationalError, connection
from psycopg import sql

MAINTENANCE_DATABASE = "postgres"


def prepare_database() -> None:
    """Create the database if it is missing, and apply the migrations."""
    try:
        connection.ensure_connection()
    except OperationalError:
        # A connection error has no SQLSTATE, so only a second connection can tell why it failed.
        _create_database(connection.settings_dict["NAME"])
    call_command("migrate", verbosity=0)


def _create_database(name: str) -> None:
    parameters = {**connection.get_connection_params(), "dbname": MAINTENANCE_DATABASE}
    try:
        maintenance_connection = psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        raise CommandError(
            f"Cannot connect to PostgreSQL ({_get_first_line(error)}). "
            "Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/twinrail."
        ) from error

    with maintenance_connection:
        try:
            maintenance_connection.execute(
                sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name))
            )
        except psycopg.Error as error:
            raise CommandError(
                f"Cannot open or create database {name!r} ({_get_first_line(error)}). "
                "Grant your role CREATEDB, or set DATABASE_URL to a database that it owns."
            ) from error


def _get_first_line(error: Exception) -> str:
    return str(error).partition("\n")[0]
