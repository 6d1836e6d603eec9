"""Reads entries as one viewer sees them. Counts are computed from the rows that exist."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from geoalchemy2 import Geography
from sqlalchemy import (
    ColumnElement,
    Double,
    Select,
    Uuid,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
)
from sqlalchemy.orm import Session

from gatecue.accounts.models import User
from gatecue.addresses.schemas import PublishedFields
from gatecue.entries.models import Confirmation, Entry, Report
from gatecue.entries.schemas import SharedEntry

MAX_RESULT_COUNT = 50
METERS_PER_MILE = 1609.344

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
IS_CONFIRMATION_OF_ENTRY = Confirmation.entry_id == Entry.id
IS_REPORT_OF_ENTRY = Report.entry_id == Entry.id

SELECT_SHARED_ENTRIES = select(
    *(getattr(Entry, name) for name in PublishedFields.model_fields),
    Entry.id,
    Entry.contributor_id,
    Entry.source_address_id,
    Entry.geohash5,
    Entry.updated_at,
    case((Entry.is_hidden, "hidden"), else_="active").label("status"),
    (Entry.contributor_id == VIEWER_ID).label("is_own"),
    select(User.display_name).where(User.id == Entry.contributor_id).label("contributor_name"),
    select(func.count()).where(IS_CONFIRMATION_OF_ENTRY).label("confirmations"),
    select(func.count()).where(IS_REPORT_OF_ENTRY).label("reports"),
    select(func.max(Confirmation.confirmed_at))
    .where(IS_CONFIRMATION_OF_ENTRY)
    .label("last_confirmed_at"),
    exists()
    .where(IS_CONFIRMATION_OF_ENTRY, Confirmation.user_id == VIEWER_ID)
    .label("confirmed_by_me"),
    exists().where(IS_REPORT_OF_ENTRY, Report.user_id == VIEWER_ID).label("reported_by_me"),
)


def build_point(lat: float, lng: float) -> ColumnElement[Any]:
    return cast(func.ST_MakePoint(lng, lat), Geography("POINT", srid=4326))


def build_distance(lat: float, lng: float) -> ColumnElement[float]:
    """Great-circle meters. Ordering by this operator is a KNN scan of the GiST index."""
    return Entry.location.op("<->", return_type=Double[float]())(build_point(lat, lng))


def fetch_entries(
    session: Session, viewer_id: UUID, statement: Select[*tuple[Any, ...]]
) -> list[SharedEntry]:
    rows = session.execute(statement, {"viewer_id": viewer_id})
    return [SharedEntry.model_validate(row._asdict()) for row in rows]


def find_entry(session: Session, viewer_id: UUID, entry_id: UUID) -> SharedEntry | None:
    is_visible = ~Entry.is_hidden | (Entry.contributor_id == VIEWER_ID)
    statement = SELECT_SHARED_ENTRIES.where(Entry.id == entry_id, is_visible)
    return next(iter(fetch_entries(session, viewer_id, statement)), None)


def list_active_entries(
    session: Session, viewer_id: UUID, entry_ids: Sequence[UUID]
) -> list[SharedEntry]:
    """Return the entries in the order of `entry_ids`."""
    statement = SELECT_SHARED_ENTRIES.where(Entry.id.in_(entry_ids), ~Entry.is_hidden)
    entries = fetch_entries(session, viewer_id, statement)
    return sorted(entries, key=lambda entry: entry_ids.index(entry.id))


def is_within_radius(lat: float, lng: float, radius_mi: float) -> ColumnElement[bool]:
    use_spheroid = False  # The app measures on a sphere too.
    return func.ST_DWithin(
        Entry.location, build_point(lat, lng), radius_mi * METERS_PER_MILE, use_spheroid
    )


def select_nearby_entries(lat: float, lng: float, radius_mi: float) -> Select[*tuple[Any, ...]]:
    return (
        SELECT_SHARED_ENTRIES.where(~Entry.is_hidden, is_within_radius(lat, lng, radius_mi))
        .order_by(build_distance(lat, lng))
        .limit(MAX_RESULT_COUNT)
    )


def list_nearby_entries(
    session: Session, viewer_id: UUID, lat: float, lng: float, radius_mi: float
) -> list[SharedEntry]:
    return fetch_entries(session, viewer_id, select_nearby_entries(lat, lng, radius_mi))
