from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from gatecue.accounts.dependencies import CurrentUser
from gatecue.accounts.models import User
from gatecue.addresses.schemas import PublishedFields
from gatecue.database import DatabaseSession
from gatecue.entries import repository, search, service
from gatecue.entries.repository import MAX_RESULT_COUNT
from gatecue.entries.schemas import EntryCreate, ReportCreate, SharedEntry
from gatecue.errors import ErrorCode, declare_errors
from gatecue.rate_limits import AppRateLimiter
from gatecue.schemas import Latitude, Longitude, TrimmedText

router = APIRouter(prefix="/entries", tags=["entries"])

FEEDBACK_ERRORS = declare_errors(ErrorCode.NOT_FOUND, ErrorCode.OWN_ENTRY, ErrorCode.RATE_LIMITED)


def count_hub_read(user: CurrentUser, rate_limiter: AppRateLimiter) -> User:
    rate_limiter.enforce_limit("hub_reads", user.id)
    return user


# Every route that returns another driver's codes takes this in place of CurrentUser.
HubReader = Annotated[User, Depends(count_hub_read)]


@router.get("", responses=declare_errors(ErrorCode.RATE_LIMITED))
def search_entries(
    session: DatabaseSession,
    user: HubReader,
    q: Annotated[TrimmedText, Query(min_length=2, max_length=200)],
    limit: Annotated[int, Query(ge=1, description="Capped at 50.")] = MAX_RESULT_COUNT,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> list[SharedEntry]:
    """Search street and building info, and the labels of the caller's own entries."""
    position = None if lat is None or lng is None else (lat, lng)
    return search.search_entries(session, user.id, q, position, min(limit, MAX_RESULT_COUNT))


@router.get("/nearby", responses=declare_errors(ErrorCode.RATE_LIMITED))
def list_nearby_entries(
    session: DatabaseSession,
    user: HubReader,
    lat: Latitude,
    lng: Longitude,
    radius_mi: Annotated[float, Query(alias="radiusMi", gt=0, le=10)] = 2,
) -> list[SharedEntry]:
    """List at most 50 entries, nearest first."""
    return repository.list_nearby_entries(session, user.id, lat, lng, radius_mi)


@router.post("", status_code=201, responses=declare_errors(ErrorCode.NOT_FOUND))
def create_entry(body: EntryCreate, session: DatabaseSession, user: CurrentUser) -> SharedEntry:
    entry = service.create_entry(session, user.id, body.source_address_id)
    session.commit()
    return entry


@router.get("/{entry_id}", responses=declare_errors(ErrorCode.NOT_FOUND, ErrorCode.RATE_LIMITED))
def get_entry(entry_id: UUID, session: DatabaseSession, user: HubReader) -> SharedEntry:
    return service.get_entry(session, user.id, entry_id)


@router.put("/{entry_id}", responses=declare_errors(ErrorCode.NOT_FOUND))
def update_entry(
    entry_id: UUID, body: PublishedFields, session: DatabaseSession, user: CurrentUser
) -> SharedEntry:
    entry = service.update_entry(session, user.id, entry_id, body)
    session.commit()
    return entry


@router.delete("/{entry_id}", status_code=204, responses=declare_errors(ErrorCode.NOT_FOUND))
def delete_entry(entry_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    service.delete_entry(session, user.id, entry_id)
    session.commit()


@router.post("/{entry_id}/confirm", responses=FEEDBACK_ERRORS)
def confirm_entry(entry_id: UUID, session: DatabaseSession, user: HubReader) -> SharedEntry:
    entry = service.confirm_entry(session, user.id, entry_id)
    session.commit()
    return entry


@router.post("/{entry_id}/report", status_code=204, responses=FEEDBACK_ERRORS)
def report_entry(
    entry_id: UUID,
    body: ReportCreate,
    session: DatabaseSession,
    user: CurrentUser,
    rate_limiter: AppRateLimiter,
) -> None:
    rate_limiter.enforce_limit("reports", user.id)
    service.report_entry(session, user.id, entry_id, body.reason)
    session.commit()
