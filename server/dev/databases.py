"""Creates databases for development, tests and benchmarks on the server at `DATABASE_URL`."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from namiar.database import CONNECT_TIMEOUT_SECONDS
from namiar.migrations import upgrade_database
from namiar.settings import SettingsError

DEFAULT_DATABASE_URL = "postgresql://namiar:namiar@localhost:5432/namiar_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database_if_missing(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        rows = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if rows.fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    """`WITH (FORCE)` would fail for a non-superuser while autovacuum is connected."""
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the address of a new, migrated database, and drop it afterwards."""
    database_url = _replace_database_name(get_database_url(), f"{name_prefix}_{uuid4().hex[:12]}")
    create_database_if_missing(database_url)
    try:
        upgrade_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SettingsError("DATABASE_URL: has no database name")
    return name


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )
