"""Creates and drops databases for the development server and the tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///twosay_dev"


def get_development_database_url() -> str:
    return os.environ.get("TWOSAY_DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yields the URL of an empty, uniquely named database beside the development database."""
    name = f"twosay_test_{uuid4().hex}"
    url = make_url(get_development_database_url()).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_cluster(database_url) as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))


def _connect_to_cluster(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True)
