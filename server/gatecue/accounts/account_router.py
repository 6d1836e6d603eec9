from fastapi import APIRouter

from gatecue.accounts import schemas, service
from gatecue.accounts.dependencies import CurrentIdentity, CurrentUser
from gatecue.database import DatabaseSession
from gatecue.errors import ErrorCode, declare_errors
from gatecue.rate_limits import AppRateLimiter

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: CurrentUser) -> schemas.User:
    return schemas.User.model_validate(user)


@router.patch("")
def update_account(
    body: schemas.AccountUpdate, session: DatabaseSession, user: CurrentUser
) -> schemas.User:
    updated_user = service.update_account(session, user, body)
    session.commit()
    return schemas.User.model_validate(updated_user)


@router.put(
    "/password",
    status_code=204,
    responses=declare_errors(ErrorCode.WRONG_PASSWORD, ErrorCode.RATE_LIMITED),
)
def set_password(
    body: schemas.PasswordUpdate,
    session: DatabaseSession,
    identity: CurrentIdentity,
    rate_limiter: AppRateLimiter,
) -> None:
    """Set the password and revoke the account's other sessions.

    `currentPassword` is required unless the account has no password or this session was created
    by a link in the last 15 minutes.
    """
    rate_limiter.enforce_limit("signin", identity.user.id)
    service.set_password(session, identity, body)
    session.commit()


@router.delete("", status_code=204)
def delete_account(session: DatabaseSession, user: CurrentUser) -> None:
    service.delete_account(session, user)
    session.commit()
