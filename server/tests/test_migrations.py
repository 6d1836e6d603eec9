import io
from pathlib import Path

import pytest
from alembic import command
from sqlalchemy import inspect

from gatecue.migration import build_alembic_config, open_connection, upgrade_database
from tests.support.databases import create_temporary_database
from tests.support.drivers import Driver, get_values, post_signin
from tests.support.processes import run_server

FIXTURE_PATH = Path(__file__).parent / "fixtures" / "database_0004.sql"


@pytest.fixture(scope="module")
def fixture_driver():
    """Sign in to a database that was filled at revision 0004 and then upgraded."""
    with create_temporary_database("test") as database_url:
        upgrade_database(database_url, "0004")
        with open_connection(database_url) as connection, connection.begin():
            connection.connection.cursor().execute(FIXTURE_PATH.read_text(encoding="utf-8"))
        upgrade_database(database_url)
        with run_server(database_url) as server:
            yield Driver(server.client, post_signin(server.client, "dana@example.com"))


def test_migrated_database_matches_the_models(database_url):
    with open_connection(database_url) as connection:
        config = build_alembic_config(connection)
        config.stdout = io.StringIO()

        command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_downgrade_removes_every_table():
    with create_temporary_database("test") as database_url:
        upgrade_database(database_url)
        with open_connection(database_url) as connection:
            command.downgrade(build_alembic_config(connection), "base")

            assert set(inspect(connection).get_table_names()) == {
                "alembic_version",
                "spatial_ref_sys",
            }


def test_stored_account_keeps_its_settings(fixture_driver):
    assert fixture_driver.get("/account").json()["settings"]["language"] == "es"


def test_stored_addresses_and_tombstones_are_pulled(fixture_driver):
    changes = fixture_driver.pull_changes()

    assert get_values(changes["addresses"], "gateCode") == ["#4821", "0042*"]
    assert len(changes["deletedIds"]) == 1


def test_stored_entry_is_found_with_its_feedback(fixture_driver):
    [entry] = fixture_driver.search_entries("45 w sample ave")

    assert (entry["confirmations"], entry["reports"]) == (1, 1)
