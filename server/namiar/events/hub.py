"""The subscriptions of one API process's WebSockets."""

import asyncio
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from namiar.events.schemas import EventType


class Subscription:
    """The events that wait for one WebSocket.

    An event has no payload, so a repeated one is dropped. That bounds the buffer of a slow client
    at one entry per `EventType`.
    """

    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self._pending_events: list[EventType] = []
        self._is_revoked = False
        self._changed = asyncio.Event()

    def add_event(self, event_type: EventType) -> None:
        if event_type not in self._pending_events:
            self._pending_events.append(event_type)
            self._changed.set()

    def mark_revoked(self) -> None:
        self._is_revoked = True
        self._changed.set()

    async def iterate_events(self) -> AsyncIterator[EventType]:
        """Yield events until the session is revoked."""
        while not self._is_revoked:
            if self._pending_events:
                yield self._pending_events.pop(0)
            else:
                self._changed.clear()
                await self._changed.wait()


class EventHub:
    def __init__(self) -> None:
        self._subscriptions_by_user_id: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, *, user_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        subscriptions = self._subscriptions_by_user_id.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user_id[user_id]

    def list_subscriptions(self, user_ids: Iterable[UUID] | None = None) -> list[Subscription]:
        """Return the subscriptions of `user_ids`, or of every account when it is `None`."""
        return [
            subscription
            for user_id in (self._subscriptions_by_user_id if user_ids is None else user_ids)
            for subscription in self._subscriptions_by_user_id.get(user_id, ())
        ]
