"""Feeds an `EventHub` from the process's one LISTEN connection."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
import structlog

from namiar.accounts.sessions import find_revoked_session_ids
from namiar.database import CONNECTION_PARAMETERS, SessionFactory
from namiar.events.hub import EventHub
from namiar.events.publisher import (
    EVENT_CHANNEL,
    REVOCATION_CHANNEL,
    EventNotification,
    RevocationNotification,
)
from namiar.events.schemas import EventType
from namiar.matching.concurrency import raise_if_cancelled

RECONNECT_INTERVAL_SECONDS = 1
CHANGE_EVENT_TYPES = [event_type for event_type in EventType if event_type is not EventType.READY]

logger = structlog.get_logger(__name__)


@asynccontextmanager
async def open_event_hub(
    *, database_url: str, session_factory: SessionFactory
) -> AsyncIterator[EventHub]:
    """Yield a hub as soon as it receives notifications."""
    listener = _Listener(database_url=database_url, session_factory=session_factory)
    task = asyncio.create_task(listener.listen_forever())
    try:
        await listener.started.wait()
        yield listener.hub
    finally:
        task.cancel()
        await asyncio.wait([task])


class _Listener:
    def __init__(self, *, database_url: str, session_factory: SessionFactory) -> None:
        self.hub = EventHub()
        self.started = asyncio.Event()
        self._database_url = database_url
        self._session_factory = session_factory

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                raise_if_cancelled()
                logger.warning("event_listener_disconnected", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_INTERVAL_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, **CONNECTION_PARAMETERS
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}; LISTEN {REVOCATION_CHANNEL}")
            await self._resynchronize_subscriptions()
            self.started.set()
            async for notification in connection.notifies():
                self._dispatch_notification(notification)

    async def _resynchronize_subscriptions(self) -> None:
        """PostgreSQL keeps no notifications for a disconnected listener, so any may be missing."""
        subscriptions = self.hub.list_subscriptions()
        if not subscriptions:
            return
        session_ids = {subscription.session_id for subscription in subscriptions}
        async with self._session_factory() as session:
            revoked_ids = await find_revoked_session_ids(session, session_ids=session_ids)
        for subscription in subscriptions:
            if subscription.session_id in revoked_ids:
                subscription.mark_revoked()
            for event_type in CHANGE_EVENT_TYPES:
                subscription.add_event(event_type)

    def _dispatch_notification(self, notification: psycopg.Notify) -> None:
        if notification.channel == EVENT_CHANNEL:
            event = EventNotification.model_validate_json(notification.payload)
            for subscription in self.hub.list_subscriptions(event.user_ids):
                subscription.add_event(event.type)
        else:
            revocation = RevocationNotification.model_validate_json(notification.payload)
            for subscription in self.hub.list_subscriptions([revocation.user_id]):
                if subscription.session_id in revocation.session_ids:
                    subscription.mark_revoked()
