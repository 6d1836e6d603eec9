from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gatecue.accounts.models import User
from gatecue.database import Base
from gatecue.imports.schemas import ImportStatus


class ImportJob(Base):
    __tablename__ = "import_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    file_extension: Mapped[str]
    # Held in the database so that any worker can read it and deleting the account removes it.
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    status: Mapped[ImportStatus] = mapped_column(Text, default="pending")
    processed_row_count: Mapped[int] = mapped_column(default=0)
    total_row_count: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[str | None]
    rows: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    expires_at: Mapped[datetime]
