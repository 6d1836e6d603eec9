"""Bearer tokens. Each is a JWT that names a session row, so deleting the row revokes it."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import Session

from gatecue.accounts.models import AuthSession, DeletedAccount, User
from gatecue.clock import get_current_time
from gatecue.errors import ApiError, ErrorCode
from gatecue.events.publisher import EventType, publish_event
from gatecue.settings import get_settings

JWT_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_RESOLUTION = timedelta(hours=1)
BEARER_CHALLENGE = {"WWW-Authenticate": "Bearer"}

# Built once, because every request runs it. The session is null if it was revoked.
SELECT_IDENTITY = (
    select(User, AuthSession)
    .outerjoin(AuthSession, AuthSession.id == bindparam("session_id"))
    .where(User.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class Identity:
    user: User
    auth_session: AuthSession


def build_unauthorized_error() -> ApiError:
    message = "The bearer token is missing, invalid, expired or revoked."
    return ApiError(ErrorCode.UNAUTHORIZED, message, BEARER_CHALLENGE)


def hash_user_id(user_id: UUID) -> str:
    return hashlib.sha256(user_id.bytes).hexdigest()


def build_missing_user_error(session: Session, user_id: UUID) -> ApiError:
    """A phone erases its data on `account_deleted`, so only a recorded deletion gives that code."""
    if session.get(DeletedAccount, hash_user_id(user_id)) is None:
        return build_unauthorized_error()
    message = "The bearer token's account was deleted."
    return ApiError(ErrorCode.ACCOUNT_DELETED, message, BEARER_CHALLENGE)


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)


def issue_token(session: Session, user: User, *, is_from_link: bool = False) -> str:
    auth_session = AuthSession(user_id=user.id, is_from_link=is_from_link)
    session.add(auth_session)
    session.flush()
    claims = {"sub": str(user.id), "sid": str(auth_session.id)}
    return jwt.encode(claims, load_signing_key(), JWT_ALGORITHM)


def authenticate_token(session: Session, token: str) -> Identity:
    try:
        claims = jwt.decode(token, load_signing_key(), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise build_unauthorized_error() from error

    user_id = UUID(claims["sub"])
    row = session.execute(
        SELECT_IDENTITY, {"user_id": user_id, "session_id": UUID(claims["sid"])}
    ).one_or_none()
    if row is None:
        raise build_missing_user_error(session, user_id)
    user, auth_session = row
    now = get_current_time()
    if auth_session is None or now - auth_session.last_used_at > SESSION_IDLE_TIMEOUT:
        raise build_unauthorized_error()

    if now - auth_session.last_used_at > LAST_USED_RESOLUTION:
        session.execute(
            update(AuthSession).where(AuthSession.id == auth_session.id).values(last_used_at=now)
        )
        session.commit()
    return Identity(user, auth_session)


def revoke_sessions(session: Session, user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    session.execute(delete(AuthSession).where(AuthSession.user_id == user_id, *conditions))
    publish_event(session, user_id, EventType.SESSIONS_REVOKED)


def lock_user(session: Session, user_id: UUID) -> User:
    """Reload the user and serialize their writes until the transaction ends."""
    user = session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise build_missing_user_error(session, user_id)
    return user
