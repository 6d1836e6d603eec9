from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gatecue.accounts.schemas import Language
from gatecue.clock import get_current_time
from gatecue.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    settings: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # Raised by each address write, under this row's lock, so revisions commit in order.
    address_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    is_from_link: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)


class MagicLink(Base):
    __tablename__ = "magic_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language] = mapped_column(Text)
    expires_at: Mapped[datetime]


class DeletedAccount(Base):
    """Tells a deleted account from one that is missing, as after a restore from a backup."""

    __tablename__ = "deleted_accounts"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)
