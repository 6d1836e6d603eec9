from sqlalchemy import delete
from sqlalchemy.exc import OperationalError

from gatecue.accounts.magic_links import create_link_token, get_account_language
from gatecue.accounts.mail import build_link_message, send_message
from gatecue.accounts.models import AuthSession, MagicLink
from gatecue.accounts.schemas import Language
from gatecue.accounts.sessions import SESSION_IDLE_TIMEOUT
from gatecue.clock import get_current_time
from gatecue.database import open_session
from gatecue.worker import celery_app


# SMTPException is an OSError. The delays, 1 s doubling to 128 s, total about 4 minutes.
@celery_app.task(
    autoretry_for=(OSError, OperationalError), retry_backoff=True, retry_jitter=False, max_retries=8
)
def send_magic_link(email: str, language: Language | None) -> None:
    """Create the token here, so that it never passes through the broker."""
    with open_session() as session:
        language = language or get_account_language(session, email)
        token = create_link_token(session, email, language)
        session.commit()
    send_message(build_link_message(email, token, language), email)


@celery_app.task
def delete_expired_credentials() -> None:
    now = get_current_time()
    with open_session() as session:
        session.execute(delete(MagicLink).where(MagicLink.expires_at <= now))
        session.execute(
            delete(AuthSession).where(AuthSession.last_used_at < now - SESSION_IDLE_TIMEOUT)
        )
        session.commit()
