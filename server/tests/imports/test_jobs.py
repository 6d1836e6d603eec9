from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import select, update

from gatecue.imports import service
from gatecue.imports.models import ImportJob
from gatecue.imports.router import MAX_FILE_BYTES
from gatecue.imports.tasks import delete_expired_imports, process_import
from tests.imports.files import post_import, run_import

CONTENT = b"address,code\n3 Fig Ln,4821\n5 Fig Ln,0071\n"


def backdate_job(session, job_id, hours):
    expires_at = ImportJob.expires_at - timedelta(hours=hours)
    session.execute(update(ImportJob).where(ImportJob.id == job_id).values(expires_at=expires_at))
    session.commit()


def list_job_ids(session):
    return [str(job_id) for job_id in session.scalars(select(ImportJob.id))]


def test_upload_is_accepted(driver):
    assert post_import(driver, CONTENT).status_code == 202


def test_finished_job_has_counted_every_row(driver):
    job = run_import(driver, CONTENT)

    assert (job["status"], job["processedRowCount"], job["totalRowCount"]) == ("ready", 2, 2)


def test_running_job_shows_its_progress(session, driver, monkeypatch):
    job_id = service.create_job(session, UUID(driver.id), ".csv", CONTENT).id
    session.commit()
    classify_rows = service.classify_rows
    snapshots = []

    def poll_between_rows(*arguments):
        for row in classify_rows(*arguments):
            job = driver.get(f"/imports/{job_id}").json()
            snapshots.append((job["status"], job["processedRowCount"], job["rows"]))
            yield row

    monkeypatch.setattr(service, "PROGRESS_INTERVAL_ROWS", 1)
    monkeypatch.setattr(service, "classify_rows", poll_between_rows)

    process_import(job_id)

    assert snapshots == [("running", 0, []), ("running", 1, [])]


def test_import_saves_no_address(driver):
    run_import(driver, b"address,lat,lng\n3 Fig Ln,42.5,-71.25\n")

    assert driver.pull_changes()["addresses"] == []


def test_unusable_file_fails_with_its_cause(driver):
    job = run_import(driver, b"3 Fig Ln,4821\n")

    assert (job["status"], job["errorCode"]) == ("failed", "missing_header")


def test_crash_ends_the_job(driver, monkeypatch):
    monkeypatch.setattr(service, "classify_rows", Mock(side_effect=RuntimeError))

    job = run_import(driver, CONTENT)

    assert (job["status"], job["errorCode"]) == ("failed", "service_unavailable")


def test_redelivered_task_keeps_the_result(driver):
    job = run_import(driver, CONTENT)

    process_import(UUID(job["id"]))

    assert driver.get(f"/imports/{job['id']}").json() == job


def test_accepts_a_file_at_the_size_limit(driver):
    assert post_import(driver, b" " * MAX_FILE_BYTES).status_code == 202


@pytest.mark.parametrize(
    ("filename", "byte_count", "expected_code"),
    [
        ("codes.csv", MAX_FILE_BYTES + 1, "file_too_large"),
        ("codes.csv", 3 * MAX_FILE_BYTES, "request_too_large"),
        ("codes.pdf", 1, "unsupported_file"),
    ],
)
def test_refused_upload_creates_no_job(session, driver, filename, byte_count, expected_code):
    response = post_import(driver, b"x" * byte_count, filename)

    assert (response.json()["code"], list_job_ids(session)) == (expected_code, [])


def test_uploads_are_rate_limited(driver, settings, monkeypatch):
    monkeypatch.setattr(settings, "rate_limit_imports", "1/hour")
    post_import(driver, CONTENT)

    assert post_import(driver, CONTENT).status_code == 429


def test_upload_requires_a_session(client):
    assert post_import(client, CONTENT).status_code == 401


def test_another_driver_cannot_read_a_job(driver, other_driver):
    job = run_import(driver, CONTENT)

    assert other_driver.get(f"/imports/{job['id']}").status_code == 404


@pytest.mark.parametrize("content", [CONTENT, b"no header"], ids=["ready", "failed"])
def test_file_is_discarded_when_its_job_ends(session, driver, content):
    run_import(driver, content)

    assert session.scalars(select(ImportJob.content)).all() == [None]


def test_job_is_unreadable_after_a_day(session, driver):
    job = run_import(driver, CONTENT)
    backdate_job(session, job["id"], hours=24)

    assert driver.get(f"/imports/{job['id']}").status_code == 404


def test_cleanup_deletes_only_jobs_older_than_a_day(session, driver):
    old_job, recent_job = run_import(driver, CONTENT), run_import(driver, CONTENT)
    backdate_job(session, old_job["id"], hours=24)
    backdate_job(session, recent_job["id"], hours=23)

    delete_expired_imports()

    assert list_job_ids(session) == [recent_job["id"]]


def test_deleting_the_account_deletes_its_jobs(session, driver):
    run_import(driver, CONTENT)

    driver.delete("/account").raise_for_status()

    assert list_job_ids(session) == []
