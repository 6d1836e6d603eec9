from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gatecue.accounts.models import User
from gatecue.accounts.sessions import Identity, authenticate_token, build_unauthorized_error
from gatecue.database import DatabaseSession

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def authenticate_request(session: DatabaseSession, credentials: BearerCredentials) -> Identity:
    if credentials is None:
        raise build_unauthorized_error()
    return authenticate_token(session, credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(authenticate_request)]


async def get_current_user(identity: CurrentIdentity) -> User:
    return identity.user


CurrentUser = Annotated[User, Depends(get_current_user)]
