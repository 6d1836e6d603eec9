"""Writes through `/entries`. Each locks the user's row before the entry's, as address writes do."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from gatecue.accounts.models import User
from gatecue.accounts.sessions import lock_user
from gatecue.addresses.models import Address
from gatecue.addresses.schemas import PublishedFields
from gatecue.addresses.service import apply_address_write
from gatecue.clock import get_current_time
from gatecue.entries.models import Confirmation, Entry, Report
from gatecue.entries.repository import find_entry
from gatecue.entries.schemas import ReportReason, SharedEntry
from gatecue.errors import ApiError, ErrorCode

HIDING_REPORT_COUNT = 3


def build_not_found_error() -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, "The entry does not exist or is unavailable to this user.")


def get_entry(session: Session, viewer_id: UUID, entry_id: UUID | None) -> SharedEntry:
    entry = find_entry(session, viewer_id, entry_id) if entry_id else None
    if entry is None:
        raise build_not_found_error()
    return entry


def create_entry(session: Session, user_id: UUID, source_address_id: UUID) -> SharedEntry:
    owner = lock_user(session, user_id)
    address = session.get(Address, (user_id, source_address_id))
    if address is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The user has no address with this sourceAddressId.")
    if not address.shared:
        write_source_address(session, owner, address, fields=None, shared=True)
    return get_entry(session, user_id, address.shared_entry_id)


def update_entry(
    session: Session, user_id: UUID, entry_id: UUID, fields: PublishedFields
) -> SharedEntry:
    owner = lock_user(session, user_id)
    address = get_source_address(session, user_id, entry_id)
    write_source_address(session, owner, address, fields, shared=True)
    return get_entry(session, user_id, entry_id)


def delete_entry(session: Session, user_id: UUID, entry_id: UUID) -> None:
    owner = lock_user(session, user_id)
    address = get_source_address(session, user_id, entry_id)
    write_source_address(session, owner, address, fields=None, shared=False)


def get_source_address(session: Session, owner_id: UUID, entry_id: UUID) -> Address:
    address = session.scalar(
        select(Address).join(Entry).where(Entry.id == entry_id, Address.owner_id == owner_id)
    )
    if address is None:
        raise build_not_found_error()
    return address


def write_source_address(
    session: Session, owner: User, address: Address, fields: PublishedFields | None, shared: bool
) -> None:
    # The stored time can be ahead of this clock, and the new version must win on every phone.
    updated_at = max(get_current_time(), address.updated_at + timedelta(milliseconds=1))
    apply_address_write(session, owner, address, fields, shared, updated_at)


def lock_entry_for_feedback(session: Session, user_id: UUID, entry_id: UUID) -> Entry:
    lock_user(session, user_id)
    entry = session.get(Entry, entry_id, with_for_update=True)
    if entry is None:
        raise build_not_found_error()
    if entry.contributor_id == user_id:
        raise ApiError(ErrorCode.OWN_ENTRY, "A user cannot confirm or report their own entry.")
    return entry


def confirm_entry(session: Session, user_id: UUID, entry_id: UUID) -> SharedEntry:
    if lock_entry_for_feedback(session, user_id, entry_id).is_hidden:
        raise build_not_found_error()
    session.merge(Confirmation(entry_id=entry_id, user_id=user_id, confirmed_at=get_current_time()))
    return get_entry(session, user_id, entry_id)


def report_entry(session: Session, user_id: UUID, entry_id: UUID, reason: ReportReason) -> None:
    entry = lock_entry_for_feedback(session, user_id, entry_id)
    if session.get(Report, (entry_id, user_id)):
        return  # A repeat succeeds, also when the first report hid the entry.
    if entry.is_hidden:
        raise build_not_found_error()
    session.add(
        Report(entry_id=entry_id, user_id=user_id, reason=reason, reported_at=get_current_time())
    )
    report_count = session.execute(
        select(func.count()).where(Report.entry_id == entry_id)
    ).scalar_one()
    entry.is_hidden = report_count >= HIDING_REPORT_COUNT
