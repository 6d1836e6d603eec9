import os
from functools import partial

import pytest
from argon2 import PasswordHasher, profiles
from fastapi.testclient import TestClient

from gatecue.app import create_app
from gatecue.database import get_session_factory, open_session
from gatecue.migration import upgrade_database
from gatecue.settings import Settings, get_settings
from gatecue.worker import build_celery_config, celery_app
from tests.support.databases import create_temporary_database
from tests.support.drivers import sign_up_driver
from tests.support.mailbox import Mailbox
from tests.support.processes import HOST, RATE_LIMIT_NAMES, UNREACHABLE_RATE_LIMIT, run_server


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
        setattr(
            settings, name, UNREACHABLE_RATE_LIMIT if name in RATE_LIMIT_NAMES else field.default
        )
    settings.database_url = database_url
    celery_app.conf.update(build_celery_config())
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


@pytest.fixture(scope="session")
def smtp_server():
    mailbox = Mailbox()
    mailbox.controller.start()
    yield mailbox
    mailbox.controller.stop()


@pytest.fixture
def mailbox(smtp_server, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_host", HOST)
    monkeypatch.setattr(settings, "smtp_port", smtp_server.port)
    smtp_server.messages.clear()
    smtp_server.refusals_remaining = 0
    return smtp_server


@pytest.fixture(scope="session")
def live_database_url():
    """A second database for server processes, whose commits cannot be rolled back."""
    with create_temporary_database("test") as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def live_server(live_database_url, smtp_server):
    with run_server(live_database_url, SMTP_HOST=HOST, SMTP_PORT=smtp_server.port) as server:
        yield server


@pytest.fixture
def live_driver(live_server):
    return sign_up_driver(live_server.client)


@pytest.fixture
def redis_url():
    if "REDIS_URL" not in os.environ:
        pytest.skip("REDIS_URL is not set, and this test needs a real Redis server")
    return os.environ["REDIS_URL"]
