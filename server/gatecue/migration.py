"""Creates and upgrades the database, with errors that an operator can act on."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import Connection, NullPool, make_url, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from gatecue.database import create_database_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


class DatabaseSetupError(Exception):
    pass


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def open_connection(database_url: str) -> Connection:
    try:
        return create_database_engine(database_url, poolclass=NullPool).connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise DatabaseSetupError(
            f"Cannot connect to PostgreSQL at {make_url(database_url).set(query={})} ({reason}). "
            "Start PostgreSQL, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/NAME."
        ) from error


def open_maintenance_connection(database_url: str) -> Connection:
    connection = open_connection(replace_database_name(database_url, "postgres"))
    return connection.execution_options(isolation_level="AUTOCOMMIT")


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise DatabaseSetupError("DATABASE_URL has no database name.")
    with open_maintenance_connection(database_url) as connection:
        if connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            return
        try:
            connection.execute(
                text(f"CREATE DATABASE {connection.dialect.identifier_preparer.quote(name)}")
            )
        except ProgrammingError as error:
            raise DatabaseSetupError(
                f"Cannot create the database {name} ({error.orig}). "
                "Create it, or grant CREATEDB to the role in DATABASE_URL."
            ) from error


def build_alembic_config(connection: Connection) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection})


def upgrade_database(database_url: str, revision: str = "head") -> None:
    with open_connection(database_url) as connection, connection.begin():
        if not connection.scalar(
            text("SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'")
        ):
            raise DatabaseSetupError(
                "PostGIS is not installed on the PostgreSQL server in DATABASE_URL. "
                "Install it: https://postgis.net/documentation/getting_started/"
            )
        try:
            command.upgrade(build_alembic_config(connection), revision)
        except ProgrammingError as error:
            if not isinstance(error.orig, InsufficientPrivilege):
                raise
            raise DatabaseSetupError(
                f"The role in DATABASE_URL cannot migrate ({error.orig.diag.message_primary}). "
                f"It must own the database {connection.engine.url.database}, and a superuser "
                "must run CREATE EXTENSION postgis there (or in template1, for new databases)."
            ) from error
