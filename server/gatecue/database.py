from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar

import anyio
from fastapi import Depends, FastAPI, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from gatecue.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 3


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


def create_database_engine(database_url: str, **engine_options: Any) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # A prepared statement's generic plan ignores how selective the search text is.
            "prepare_threshold": None,
            # PostGIS's high function costs trigger JIT compilation that outlasts the query.
            "options": "-c jit=off -c timezone=UTC",
        },
        **engine_options,
    )


def get_connection_parameters(database_url: str) -> dict[str, Any]:
    """Parse `database_url` for psycopg as the engine does. libpq's parser is stricter."""
    url = make_url(database_url)
    return url.translate_connect_args(username="user", database="dbname") | dict(url.query)


@cache
def get_session_factory() -> sessionmaker[Session]:
    settings = get_settings()
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
    return sessionmaker(engine, expire_on_commit=False)


def open_session() -> Session:
    """Return a session for use as a context manager. The caller commits."""
    return get_session_factory()()


@asynccontextmanager
async def acquire_session(app: FastAPI) -> AsyncIterator[Session]:
    # Requests queue here, not in the pool. Otherwise those that wait for a connection occupy
    # every worker thread, and those that hold one can never finish.
    async with app.state.database_semaphore:
        session = open_session()
        try:
            yield session
        finally:
            with anyio.CancelScope(shield=True):
                await run_in_threadpool(session.close)


async def provide_session(request: Request) -> AsyncIterator[Session]:
    async with acquire_session(request.app) as session:
        yield session


DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
