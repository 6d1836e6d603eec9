from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import text

from gatecue.migration import (
    create_database_if_missing,
    open_maintenance_connection,
    replace_database_name,
)
from gatecue.settings import Settings


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    """Yield the URL of an empty database on the server in DATABASE_URL, then drop it."""
    server_url = Settings().database_url
    name = f"gatecue_{purpose}_{uuid4().hex[:8]}"
    database_url = replace_database_name(server_url, name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with open_maintenance_connection(server_url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
