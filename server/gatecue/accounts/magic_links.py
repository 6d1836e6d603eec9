import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from gatecue.accounts import schemas
from gatecue.accounts.models import MagicLink, User
from gatecue.accounts.service import insert_user, lock_user_by_email
from gatecue.accounts.sessions import issue_token, revoke_sessions
from gatecue.accounts.texts import TEXTS
from gatecue.clock import get_current_time
from gatecue.errors import ApiError, ErrorCode

LINK_LIFETIME = timedelta(minutes=15)


def hash_link_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def get_account_language(session: Session, email: str) -> schemas.Language:
    settings = session.scalar(select(User.settings).where(User.email == email))
    return schemas.AccountSettings.model_validate(settings or {}).language


def create_link_token(session: Session, email: str, language: schemas.Language) -> str:
    token = secrets.token_urlsafe(32)
    session.add(
        MagicLink(
            token_hash=hash_link_token(token),
            email=email,
            language=language,
            expires_at=get_current_time() + LINK_LIFETIME,
        )
    )
    return token


def generate_display_name(language: schemas.Language) -> str:
    """Other drivers see the display name, so it must not derive from the e-mail address."""
    return f"{TEXTS[language]['default_display_name']} {1000 + secrets.randbelow(9000)}"


def verify_link(session: Session, token: str) -> schemas.LinkAuthResponse:
    # Of concurrent deletes, exactly one returns the row.
    link = session.scalar(
        delete(MagicLink)
        .where(MagicLink.token_hash == hash_link_token(token))
        .where(MagicLink.expires_at > get_current_time())
        .returning(MagicLink)
    )
    invalid_error = ApiError(ErrorCode.LINK_INVALID, "The link token is unknown, used or expired.")
    if link is None:
        raise invalid_error

    insert_user(session, link.email, generate_display_name(link.language), link.language)
    user = lock_user_by_email(session, link.email)
    if user is None:
        raise invalid_error  # The account was deleted between the two statements.

    password_removed = user.has_password and not user.is_email_verified
    if not user.is_email_verified:
        # Whoever signed up with this e-mail address never proved that it is theirs.
        user.is_email_verified = True
        user.password_hash = None
        revoke_sessions(session, user.id)
    return schemas.LinkAuthResponse(
        token=issue_token(session, user, is_from_link=True),
        user=user,
        password_removed=password_removed,
    )
