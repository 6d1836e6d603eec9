from tests.support.processes import HOST, TIMEOUT_SECONDS, find_free_port, run_module


def run_command(*arguments, **variables):
    with run_module(["gatecue", *arguments], **variables) as (process, log_path):
        return process.wait(TIMEOUT_SECONDS), log_path.read_text()


def test_serve_refuses_incomplete_production_settings():
    exit_code, output = run_command("serve", ENVIRONMENT="production")

    assert exit_code == 1
    assert "ENVIRONMENT=production requires" in output


def test_migrate_reports_an_unreachable_database_in_one_line_without_the_password():
    database_url = f"postgresql://driver:hunter2@{HOST}:{find_free_port()}/gatecue"

    exit_code, output = run_command("migrate", "--create-database", DATABASE_URL=database_url)

    [line] = output.splitlines()
    assert exit_code == 1
    assert line.startswith("Cannot connect to PostgreSQL")
    assert "hunter2" not in line


def test_serve_forbids_caching_of_responses(live_driver):
    assert live_driver.get("/addresses").headers["Cache-Control"] == "no-store"
