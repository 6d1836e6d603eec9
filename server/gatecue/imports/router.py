from pathlib import PurePath
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Response, UploadFile

from gatecue.accounts.dependencies import CurrentUser
from gatecue.accounts.schemas import AccountSettings
from gatecue.database import DatabaseSession
from gatecue.errors import ApiError, ErrorCode, declare_errors
from gatecue.imports import schemas, service
from gatecue.imports.export import XLSX_MEDIA_TYPE, build_workbook
from gatecue.imports.spreadsheet import SUPPORTED_EXTENSIONS
from gatecue.imports.tasks import process_import
from gatecue.rate_limits import AppRateLimiter
from gatecue.worker import enqueue_task

MAX_FILE_BYTES = 5 * 1024 * 1024

router = APIRouter(tags=["imports"])


@router.post(
    "/imports",
    status_code=202,
    max_body_size=2 * MAX_FILE_BYTES,
    responses=declare_errors(
        ErrorCode.FILE_TOO_LARGE,
        ErrorCode.REQUEST_TOO_LARGE,
        ErrorCode.UNSUPPORTED_FILE,
        ErrorCode.RATE_LIMITED,
    ),
)
def create_import(
    file: UploadFile,
    session: DatabaseSession,
    user: CurrentUser,
    rate_limiter: AppRateLimiter,
    background_tasks: BackgroundTasks,
) -> schemas.ImportCreated:
    """Start a preview of a CSV, TSV or XLSX file. No address is saved."""
    rate_limiter.enforce_limit("imports", user.id)
    extension = PurePath(file.filename or "").suffix.lower()
    if extension not in SUPPORTED_EXTENSIONS:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE, "file must be a CSV, TSV or XLSX file.")
    content = file.file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"file exceeds {MAX_FILE_BYTES} bytes.")

    job = service.create_job(session, user.id, extension, content)
    session.commit()
    enqueue_task(process_import.s(job.id), background_tasks)
    return schemas.ImportCreated(id=job.id)


@router.get("/imports/{import_id}", responses=declare_errors(ErrorCode.NOT_FOUND))
def get_import(import_id: UUID, session: DatabaseSession, user: CurrentUser) -> schemas.ImportJob:
    """Return the job's progress. `rows` is empty until `status` is ready."""
    return schemas.ImportJob.model_validate(service.get_job(session, user.id, import_id))


@router.get(
    "/addresses/export",
    response_class=Response,
    responses={
        200: {"content": {XLSX_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
def export_addresses(session: DatabaseSession, user: CurrentUser) -> Response:
    """Return all of the driver's addresses, with titles in the account's language."""
    language = AccountSettings.model_validate(user.settings).language
    return Response(
        build_workbook(service.list_saved_addresses(session, user.id), language),
        media_type=XLSX_MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="gatecue-addresses.xlsx"'},
    )
