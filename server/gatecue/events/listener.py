import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg

from gatecue.database import CONNECT_TIMEOUT_SECONDS, get_connection_parameters
from gatecue.events.publisher import CHANNEL, EventType

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30


class Subscription:
    """Coalesces undelivered events of one type, so a slow client uses constant memory."""

    def __init__(self) -> None:
        self.pending_events: set[EventType] = set()
        self.has_events = asyncio.Event()

    def add_events(self, *event_types: EventType) -> None:
        self.pending_events.update(event_types)
        self.has_events.set()

    async def wait_for_events(self) -> set[EventType]:
        await self.has_events.wait()
        self.has_events.clear()
        events, self.pending_events = self.pending_events, set()
        return events


class EventListener:
    """Fans PostgreSQL notifications out to this process's sockets, over one connection."""

    def __init__(self, database_url: str) -> None:
        self.connection_parameters = {
            **get_connection_parameters(database_url),
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "keepalives_idle": KEEPALIVE_IDLE_SECONDS,
        }
        self.subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self.subscriptions.setdefault(user_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions[user_id].remove(subscription)
            if not self.subscriptions[user_id]:
                del self.subscriptions[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except psycopg.Error:
                logger.warning("The LISTEN connection failed; reconnecting.")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            autocommit=True, **self.connection_parameters
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while disconnected are lost, so anything may have changed.
            for user_id in self.subscriptions:
                self.dispatch_events(user_id, *EventType)
            async for notification in connection.notifies():
                user_id_text, event_type = notification.payload.split()
                self.dispatch_events(UUID(user_id_text), EventType(event_type))

    def dispatch_events(self, user_id: UUID, *event_types: EventType) -> None:
        for subscription in self.subscriptions.get(user_id, ()):
            subscription.add_events(*event_types)
