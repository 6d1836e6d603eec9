"""Last-write-wins storage. Each write holds the owner's row lock and takes a higher revision."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from time import time_ns
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatecue.accounts.models import User
from gatecue.accounts.sessions import lock_user
from gatecue.addresses import schemas
from gatecue.addresses.models import Address, AddressTombstone
from gatecue.clock import get_current_time
from gatecue.entries.publishing import publish_address, unpublish_address
from gatecue.entries.search_text import build_search_text
from gatecue.errors import ApiError, ErrorCode
from gatecue.events.publisher import EventType, publish_event

MAX_CLOCK_SKEW = timedelta(minutes=5)
PAGE_SIZE = 200

Row = TypeVar("Row", Address, AddressTombstone)


def clamp_client_time(time: datetime) -> datetime:
    now = get_current_time()
    return now if time > now + MAX_CLOCK_SKEW else time


def allocate_revision(session: Session, locked_owner: User) -> int:
    publish_event(session, locked_owner.id, EventType.ADDRESSES_CHANGED)
    # A plain counter would repeat revisions after a restore from a backup, and phones whose
    # cursors had passed them would skip the new writes.
    now_microseconds = time_ns() // 1000
    locked_owner.address_revision = max(locked_owner.address_revision + 1, now_microseconds)
    return locked_owner.address_revision


def apply_address_write(
    session: Session,
    locked_owner: User,
    address: Address,
    fields: schemas.PublishedFields | None,
    shared: bool,
    updated_at: datetime,
) -> None:
    """Change the address and its entry together. `/addresses` and `/entries` both write here."""
    address.revision = allocate_revision(session, locked_owner)
    address.updated_at = updated_at
    if fields is not None:
        editable_names = set(schemas.AddressFields.model_fields)
        for name, value in fields.model_dump(include=editable_names).items():
            setattr(address, name, value)
    address.label_search_text = build_search_text(address.label)
    session.add(address)
    if shared:
        publish_address(session, address)
    else:
        unpublish_address(session, address)


def put_address(
    session: Session, owner_id: UUID, address_id: UUID, write: schemas.AddressWrite
) -> Address:
    """Return the version that won. A tie keeps the stored version."""
    owner = lock_user(session, owner_id)
    updated_at = clamp_client_time(write.updated_at)
    shared = write.shared

    address = session.get(Address, (owner_id, address_id))
    if address is None:
        if tombstone := session.get(AddressTombstone, (owner_id, address_id)):
            if updated_at <= tombstone.deleted_at:
                raise ApiError(
                    ErrorCode.ADDRESS_DELETED, "The address was deleted after updatedAt."
                )
            session.delete(tombstone)
            shared = False
        created_at = clamp_client_time(write.created_at)
        address = Address(owner_id=owner_id, id=address_id, created_at=created_at)
    elif updated_at <= address.updated_at:
        return address

    shared = address.shared if shared is None else shared
    apply_address_write(session, owner, address, write, shared, updated_at)
    return address


def delete_address(
    session: Session, owner_id: UUID, address_id: UUID, updated_at: datetime | None
) -> None:
    owner = lock_user(session, owner_id)
    deleted_at = clamp_client_time(updated_at or get_current_time())

    if address := session.get(Address, (owner_id, address_id)):
        if deleted_at <= address.updated_at:
            raise ApiError(ErrorCode.ADDRESS_CHANGED, "The address was edited after updatedAt.")
        session.delete(address)

    # An unknown id gets a tombstone too, because its first PUT may still be in flight.
    tombstone = session.get(AddressTombstone, (owner_id, address_id))
    if tombstone is None:
        tombstone = AddressTombstone(owner_id=owner_id, id=address_id)
    elif deleted_at <= tombstone.deleted_at:
        return
    tombstone.revision = allocate_revision(session, owner)
    tombstone.deleted_at = deleted_at
    session.add(tombstone)


def list_changes(session: Session, owner: User, since_revision: int) -> schemas.AddressChanges:
    # Every revision up to this one has committed. Without this upper bound, a write that commits
    # between the two queries could be skipped.
    latest_revision = owner.address_revision
    if since_revision > latest_revision:
        since_revision = 0  # The cursor is from before the database was restored from a backup.

    changes: list[Address | AddressTombstone] = []
    if since_revision < latest_revision:
        changes += list_rows(session, Address, owner.id, since_revision, latest_revision)
        changes += list_rows(session, AddressTombstone, owner.id, since_revision, latest_revision)
    page = sorted(changes, key=lambda change: change.revision)[:PAGE_SIZE]
    has_more = len(changes) > PAGE_SIZE
    return schemas.AddressChanges(
        addresses=[change for change in page if isinstance(change, Address)],
        deleted_ids=[change.id for change in page if isinstance(change, AddressTombstone)],
        cursor=str(page[-1].revision if has_more else latest_revision),
        has_more=has_more,
    )


def list_rows(
    session: Session, model: type[Row], owner_id: UUID, since_revision: int, latest_revision: int
) -> Sequence[Row]:
    return session.scalars(
        select(model)
        .where(model.owner_id == owner_id)
        .where(model.revision > since_revision, model.revision <= latest_revision)
        .order_by(model.revision)
        .limit(PAGE_SIZE + 1)
    ).all()
