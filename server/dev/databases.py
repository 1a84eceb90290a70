"""Creates, empties and drops databases on the PostgreSQL server that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url, text

from flyday.database import Base, db


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new database on the server of database_url, then drop it."""
    name = f"flyday_test_{uuid4().hex}"
    temporary_url = replace_database_name(database_url, name)
    create_database_if_missing(temporary_url)
    try:
        yield temporary_url
    finally:
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


def delete_all_rows() -> None:
    # Sites go first: a published roster can be deleted only by the cascade from its site.
    table_names = ["sites", *(table.name for table in reversed(Base.metadata.sorted_tables))]
    db.session.execute(text("; ".join(f"DELETE FROM {name}" for name in table_names)))
    db.session.commit()
