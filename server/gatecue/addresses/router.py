from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gatecue.accounts.dependencies import CurrentUser
from gatecue.addresses import schemas, service
from gatecue.database import DatabaseSession
from gatecue.errors import ErrorCode, declare_errors
from gatecue.schemas import Timestamp

router = APIRouter(prefix="/addresses", tags=["addresses"])


@router.get("")
def list_address_changes(
    session: DatabaseSession,
    user: CurrentUser,
    since: Annotated[
        str, Query(pattern="^[0-9]{1,18}$", description="The previous response's cursor.")
    ] = "0",
) -> schemas.AddressChanges:
    return service.list_changes(session, user, int(since))


@router.put("/{address_id}", responses=declare_errors(ErrorCode.ADDRESS_DELETED))
def put_address(
    address_id: UUID, body: schemas.AddressWrite, session: DatabaseSession, user: CurrentUser
) -> schemas.Address:
    """Create or replace an address, and return the version with the latest `updatedAt`."""
    address = service.put_address(session, user.id, address_id, body)
    session.commit()
    return schemas.Address.model_validate(address)


@router.delete(
    "/{address_id}", status_code=204, responses=declare_errors(ErrorCode.ADDRESS_CHANGED)
)
def delete_address(
    address_id: UUID,
    session: DatabaseSession,
    user: CurrentUser,
    updated_at: Annotated[Timestamp | None, Query(alias="updatedAt")] = None,
) -> None:
    service.delete_address(session, user.id, address_id, updated_at)
    session.commit()
