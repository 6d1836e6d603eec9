from uuid import UUID

from gatecue.database import open_session
from gatecue.errors import ErrorCode
from gatecue.imports import service
from gatecue.worker import celery_app

TIME_LIMIT_SECONDS = 600


@celery_app.task(soft_time_limit=TIME_LIMIT_SECONDS)
def process_import(job_id: UUID) -> None:
    with open_session() as session:
        try:
            service.run_job(session, job_id)
        except Exception:
            # The app polls until the job ends, so a crash must end it too.
            session.rollback()
            service.fail_job(session, job_id, ErrorCode.SERVICE_UNAVAILABLE)
            raise


@celery_app.task
def delete_expired_imports() -> None:
    with open_session() as session:
        service.delete_expired_jobs(session)
        session.commit()
