from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

CHANNEL = "gatecue_events"


class EventType(StrEnum):
    ADDRESSES_CHANGED = auto()
    ACCOUNT_CHANGED = auto()
    SESSIONS_REVOKED = auto()


def publish_event(session: Session, user_id: UUID, event_type: EventType) -> None:
    """Notify every server process when, and only if, the session's transaction commits."""
    session.execute(select(func.pg_notify(CHANNEL, f"{user_id} {event_type}")))
