from importlib import import_module

from alembic import context
from geoalchemy2 import alembic_helpers
from sqlalchemy import Connection

from gatecue.database import Base
from gatecue.migration import open_connection
from gatecue.settings import get_settings

# Importing a model registers its table on Base.metadata.
for package in ("accounts", "addresses", "entries", "geocoding", "imports"):
    import_module(f"gatecue.{package}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with open_connection(get_settings().database_url) as connection:
        run_migrations(connection)
