from datetime import timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatecue.accounts import schemas
from gatecue.accounts.models import AuthSession, DeletedAccount, MagicLink, User
from gatecue.accounts.passwords import hash_password, verify_password
from gatecue.accounts.sessions import (
    Identity,
    build_unauthorized_error,
    hash_user_id,
    issue_token,
    lock_user,
    revoke_sessions,
)
from gatecue.clock import get_current_time
from gatecue.errors import ApiError, ErrorCode
from gatecue.events.publisher import EventType, publish_event

PASSWORD_RESET_WINDOW = timedelta(minutes=15)


def insert_user(
    session: Session,
    email: str,
    display_name: str,
    language: schemas.Language,
    password_hash: str | None = None,
) -> User | None:
    """Return None if `email` already has an account."""
    return session.scalar(
        insert(User)
        .values(
            email=email,
            display_name=display_name,
            password_hash=password_hash,
            settings=schemas.AccountSettings(language=language).model_dump(),
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )


def lock_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email).with_for_update(key_share=True))


def sign_up(session: Session, request: schemas.SignUpRequest) -> schemas.AuthResponse:
    password_hash = hash_password(request.password)
    user = insert_user(
        session, request.email, request.display_name, request.language, password_hash
    )
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "An account with this email exists.")
    return schemas.AuthResponse(token=issue_token(session, user), user=user)


def sign_in(session: Session, request: schemas.SignInRequest) -> schemas.AuthResponse:
    # The lock keeps a session from being created with a password that is being revoked.
    user = lock_user_by_email(session, request.email)
    is_password_valid = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The email or password is incorrect.")
    return schemas.AuthResponse(token=issue_token(session, user), user=user)


def update_account(session: Session, user: User, update: schemas.AccountUpdate) -> User:
    user = lock_user(session, user.id)
    if update.display_name is not None:
        user.display_name = update.display_name
    if update.settings is not None:
        user.settings = user.settings | update.settings.model_dump(exclude_none=True)
    publish_event(session, user.id, EventType.ACCOUNT_CHANGED)
    return user


def set_password(session: Session, identity: Identity, update: schemas.PasswordUpdate) -> None:
    """Set the password and revoke the user's other sessions."""
    user = lock_user(session, identity.user.id)
    auth_session = identity.auth_session
    # A link verified while this request waited for the lock has revoked the session.
    if not session.scalar(select(exists().where(AuthSession.id == auth_session.id))):
        raise build_unauthorized_error()

    session_age = get_current_time() - auth_session.created_at
    is_reset = auth_session.is_from_link and session_age <= PASSWORD_RESET_WINDOW
    needs_current_password = user.has_password and not is_reset
    current_password = update.current_password or ""
    if needs_current_password and not verify_password(current_password, user.password_hash):
        raise ApiError(ErrorCode.WRONG_PASSWORD, "currentPassword is missing or incorrect.")

    user.password_hash = hash_password(update.password)
    revoke_sessions(session, user.id, AuthSession.id != auth_session.id)
    publish_event(session, user.id, EventType.ACCOUNT_CHANGED)


def delete_account(session: Session, user: User) -> None:
    """Delete the user. Foreign keys cascade to every table but magic_links, which has none."""
    lock_user(session, user.id)
    session.add(DeletedAccount(user_id_hash=hash_user_id(user.id)))
    session.execute(delete(MagicLink).where(MagicLink.email == user.email))
    session.execute(delete(User).where(User.id == user.id))
    publish_event(session, user.id, EventType.SESSIONS_REVOKED)
