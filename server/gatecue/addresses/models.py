from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Double, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gatecue.accounts.models import User
from gatecue.database import Base


class Address(Base):
    __tablename__ = "addresses"
    __table_args__ = (Index("ix_addresses_revision", "owner_id", "revision"),)

    # Phones choose `id`, so the key includes the owner: no id can name another user's row.
    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    label: Mapped[str]
    label_search_text: Mapped[str]
    street: Mapped[str]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    unit_info: Mapped[str]
    gate_code: Mapped[str]
    extra_codes: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    instructions: Mapped[str]
    private_notes: Mapped[str]
    alert_enabled: Mapped[bool]
    alert_distance_ft: Mapped[int | None]
    shared_entry_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    @property
    def shared(self) -> bool:
        return self.shared_entry_id is not None


class AddressTombstone(Base):
    __tablename__ = "address_tombstones"
    __table_args__ = (Index("ix_address_tombstones_revision", "owner_id", "revision"),)

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    deleted_at: Mapped[datetime]
