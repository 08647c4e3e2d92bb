"""Creating and dropping the databases of development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from pincite.database import migrate_database


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(server_url, autocommit=True, connect_timeout=5)


def prepare_database(database_url: str) -> None:
    """Creates the database if it is missing, and migrates it."""
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    migrate_database(database_url)


def delete_redis_keys(redis_url: str, namespace: str) -> None:
    with Redis.from_url(redis_url) as redis:
        if keys := list(redis.scan_iter(f"*{namespace}:*", count=10_000)):
            redis.delete(*keys)


@contextmanager
def open_temporary_database(database_url: str, redis_url: str) -> Iterator[str]:
    """Yields the URL of a new migrated database, then drops it with its Redis keys."""
    name = f"pincite_test_{uuid4().hex[:12]}"
    temporary_url = replace_database_name(database_url, name)
    prepare_database(temporary_url)
    try:
        yield temporary_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )
        delete_redis_keys(redis_url, name)
