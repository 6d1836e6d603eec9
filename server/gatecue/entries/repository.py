"""Reads entries as one viewer sees them. Counts are computed from the rows that exist."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from geoalchemy2 import Geography
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Double,
    Select,
    Uuid,
    any_,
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
# A KNN scan fails with "index returned tuples in wrong order" if PostGIS rounds an entry's distance
# to zero and its index does not, as for longitudes 180 and -180. So the scan starts 1 cm away.
KNN_OFFSET_DEGREES = 9e-8

Number = float | ColumnElement[float]

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
ENTRY_IDS = bindparam("entry_ids", type_=ARRAY(Uuid))
LAT = bindparam("lat", type_=Double[float])
LNG = bindparam("lng", type_=Double[float])
RADIUS_MI = bindparam("radius_mi", type_=Double[float])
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


def build_point(lat: Number, lng: Number) -> ColumnElement[Any]:
    return cast(func.ST_MakePoint(lng, lat), Geography("POINT", srid=4326))


def build_distance(lat: Number, lng: Number) -> ColumnElement[float]:
    """Great-circle meters. Ordering by this operator is a KNN scan of the GiST index."""
    origin = build_point(lat + KNN_OFFSET_DEGREES, lng)
    return Entry.location.op("<->", return_type=Double[float]())(origin)


def is_within_radius(lat: Number, lng: Number, radius_mi: Number) -> ColumnElement[bool]:
    use_spheroid = False  # The app measures on a sphere too.
    return func.ST_DWithin(
        Entry.location, build_point(lat, lng), radius_mi * METERS_PER_MILE, use_spheroid
    )


# Built once, so that a request pays for neither their construction nor their cache keys.
SELECT_VISIBLE_ENTRY = SELECT_SHARED_ENTRIES.where(
    Entry.id == bindparam("entry_id"), ~Entry.is_hidden | (Entry.contributor_id == VIEWER_ID)
)
SELECT_ACTIVE_ENTRIES = SELECT_SHARED_ENTRIES.where(
    Entry.id == any_(ENTRY_IDS), ~Entry.is_hidden
).order_by(func.array_position(ENTRY_IDS, Entry.id))
SELECT_NEARBY_ENTRIES = (
    SELECT_SHARED_ENTRIES.where(~Entry.is_hidden, is_within_radius(LAT, LNG, RADIUS_MI))
    .order_by(build_distance(LAT, LNG))
    .limit(MAX_RESULT_COUNT)
)


def fetch_entries(
    session: Session, statement: Select[*tuple[Any, ...]], **parameters: object
) -> list[SharedEntry]:
    rows = session.execute(statement, parameters)
    names = list(rows.keys())
    return [SharedEntry.model_validate(dict(zip(names, row, strict=True))) for row in rows]


def find_entry(session: Session, viewer_id: UUID, entry_id: UUID) -> SharedEntry | None:
    entries = fetch_entries(session, SELECT_VISIBLE_ENTRY, viewer_id=viewer_id, entry_id=entry_id)
    return entries[0] if entries else None


def list_active_entries(
    session: Session, viewer_id: UUID, entry_ids: Sequence[UUID]
) -> list[SharedEntry]:
    """Return the entries in the order of `entry_ids`."""
    return fetch_entries(session, SELECT_ACTIVE_ENTRIES, viewer_id=viewer_id, entry_ids=entry_ids)


def list_nearby_entries(
    session: Session, viewer_id: UUID, lat: float, lng: float, radius_mi: float
) -> list[SharedEntry]:
    return fetch_entries(
        session, SELECT_NEARBY_ENTRIES, viewer_id=viewer_id, lat=lat, lng=lng, radius_mi=radius_mi
    )
