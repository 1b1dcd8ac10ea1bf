"""Creates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from belltower.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/belltower_dev"


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(DatabaseSettings(database_url=database_url).database_url)
    return url.set(database=database_name).render_as_string(hide_password=False)


def _connect_to_cluster(database_url: str) -> Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return create_engine(
        maintenance_url, poolclass=NullPool, isolation_level="AUTOCOMMIT"
    ).connect()


def _quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))


def create_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the latest revision."""
    with _connect_to_cluster(database_url) as connection:
        exists = connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": make_url(database_url).database},
        )
        if not exists:
            name = _quote_database_name(connection, database_url)
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, "head")


@contextmanager
def use_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the cluster that DATABASE_URL names."""
    cluster_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    database_url = replace_database_name(cluster_url, f"{name_prefix}_{uuid4().hex[:12]}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def drop_database(database_url: str) -> None:
    with _connect_to_cluster(database_url) as connection:
        name = _quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
