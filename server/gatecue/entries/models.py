from datetime import datetime
from uuid import UUID

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import (
    Computed,
    Double,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gatecue.accounts.models import User
from gatecue.addresses.models import Address
from gatecue.database import Base

POINT_SQL = "ST_SetSRID(ST_MakePoint(lng, lat), 4326)"
IS_ACTIVE_SQL = text("NOT is_hidden")


class Entry(Base):
    """A copy of an address's published fields. The table has no column for a private one."""

    __tablename__ = "entries"
    __table_args__ = (
        ForeignKeyConstraint(
            ["contributor_id", "source_address_id"],
            [Address.owner_id, Address.id],
            ondelete="CASCADE",
        ),
        UniqueConstraint("contributor_id", "source_address_id"),
        Index(
            "ix_entries_location",
            "location",
            postgresql_using="gist",
            postgresql_where=IS_ACTIVE_SQL,
        ),
        Index("ix_entries_updated_at", "updated_at"),
        Index(
            "ix_entries_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            # Every search would scan the pending list, and one write would pay for merging it.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    contributor_id: Mapped[UUID]
    source_address_id: Mapped[UUID]
    street: Mapped[str]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    unit_info: Mapped[str]
    gate_code: Mapped[str]
    extra_codes: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    instructions: Mapped[str]
    search_text: Mapped[str]
    is_hidden: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed(f"{POINT_SQL}::geography", persisted=True),
        deferred=True,
    )
    geohash5: Mapped[str] = mapped_column(Computed(f"ST_GeoHash({POINT_SQL}, 5)", persisted=True))


class Confirmation(Base):
    __tablename__ = "confirmations"

    entry_id: Mapped[UUID] = mapped_column(
        ForeignKey(Entry.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    confirmed_at: Mapped[datetime]


class Report(Base):
    __tablename__ = "reports"

    entry_id: Mapped[UUID] = mapped_column(
        ForeignKey(Entry.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    reason: Mapped[str]
    reported_at: Mapped[datetime]
