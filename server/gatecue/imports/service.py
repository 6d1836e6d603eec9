from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session, undefer

from gatecue.addresses.models import Address
from gatecue.addresses.schemas import AddressFields
from gatecue.clock import get_current_time
from gatecue.errors import ApiError, ErrorCode
from gatecue.imports.errors import SpreadsheetError
from gatecue.imports.models import ImportJob
from gatecue.imports.preview import classify_rows
from gatecue.imports.spreadsheet import read_spreadsheet

RETENTION_PERIOD = timedelta(days=1)
PROGRESS_INTERVAL_ROWS = 100


def create_job(session: Session, owner_id: UUID, file_extension: str, content: bytes) -> ImportJob:
    job = ImportJob(
        owner_id=owner_id,
        file_extension=file_extension,
        content=content,
        expires_at=get_current_time() + RETENTION_PERIOD,
    )
    session.add(job)
    session.flush()
    return job


def get_job(session: Session, owner_id: UUID, job_id: UUID) -> ImportJob:
    job = session.scalar(
        select(ImportJob).where(
            ImportJob.id == job_id,
            ImportJob.owner_id == owner_id,
            ImportJob.expires_at > get_current_time(),
        )
    )
    if job is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Import {job_id} does not exist or has expired.")
    return job


def run_job(session: Session, job_id: UUID) -> None:
    """Parse and geocode the job's file, committing its progress as it goes."""
    job = session.get(ImportJob, job_id, options=[undefer(ImportJob.content)])
    # The account may have been deleted, or the broker may have delivered the task twice.
    if job is None or job.content is None:
        return
    try:
        sheet_rows = read_spreadsheet(job.file_extension, job.content)
    except SpreadsheetError as error:
        fail_job(session, job_id, error.code)
        return

    _update_job(session, job_id, status="running", total_row_count=len(sheet_rows))
    rows = []
    for row in classify_rows(session, sheet_rows, list_saved_addresses(session, job.owner_id)):
        rows.append(row.model_dump(mode="json"))
        if len(rows) % PROGRESS_INTERVAL_ROWS == 0:
            _update_job(session, job_id, processed_row_count=len(rows))
    _update_job(
        session, job_id, status="ready", processed_row_count=len(rows), rows=rows, content=None
    )


def fail_job(session: Session, job_id: UUID, error_code: ErrorCode) -> None:
    _update_job(session, job_id, status="failed", error_code=error_code.value, content=None)


def delete_expired_jobs(session: Session) -> None:
    session.execute(delete(ImportJob).where(ImportJob.expires_at <= get_current_time()))


def list_saved_addresses(session: Session, owner_id: UUID) -> list[AddressFields]:
    addresses = session.scalars(
        select(Address).where(Address.owner_id == owner_id).order_by(Address.label, Address.id)
    )
    return [AddressFields.model_validate(address) for address in addresses]


def _update_job(session: Session, job_id: UUID, **values: object) -> None:
    # Unlike a flush, this statement does not fail if the account was deleted meanwhile.
    session.execute(update(ImportJob).where(ImportJob.id == job_id).values(values))
    session.commit()
