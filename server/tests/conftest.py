from functools import partial

import pytest
from argon2 import PasswordHasher, profiles
from fastapi.testclient import TestClient

from gatecue.app import create_app
from gatecue.database import get_session_factory, open_session
from gatecue.migration import upgrade_database
from gatecue.settings import Settings, get_settings
from tests.support.databases import create_temporary_database
from tests.support.drivers import sign_up_driver

RATE_LIMIT_NAMES = [name for name in Settings.model_fields if name.startswith("rate_limit_")]


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("test") as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    """Defaults in place of the developer's environment: eager tasks, and no effective limits."""
    settings = get_settings()
    for name, field in Settings.model_fields.items():
        setattr(settings, name, "100000/second" if name in RATE_LIMIT_NAMES else field.default)
    settings.database_url = database_url
    return settings


@pytest.fixture(scope="session")
def engine(settings):
    with open_session() as session:
        engine = session.get_bind()
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    """Run the test's, the app's and the tasks' sessions in one transaction, then roll it back."""
    session_factory = get_session_factory()
    with engine.connect() as connection:
        transaction = connection.begin()
        session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
        with open_session() as session:
            yield session
        session_factory.configure(bind=engine)
        transaction.rollback()


@pytest.fixture
def client(session, monkeypatch):
    cheap_hasher = partial(PasswordHasher.from_parameters, profiles.CHEAPEST)
    monkeypatch.setattr("gatecue.accounts.passwords.PasswordHasher", cheap_hasher)
    return TestClient(create_app())


@pytest.fixture
def create_driver(client):
    return partial(sign_up_driver, client)


@pytest.fixture
def driver(create_driver):
    return create_driver()


@pytest.fixture
def other_driver(create_driver):
    return create_driver(displayName="Omar")
