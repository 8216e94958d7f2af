"""Publishes events to the WebSockets of every API process through PostgreSQL's NOTIFY."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.events.schemas import EventType

EVENT_CHANNEL = "live_events"
# A NOTIFY payload holds at most 8,000 bytes.
USERS_PER_NOTIFICATION = 150


class EventNotification(BaseModel):
    """`user_ids` is `None` for an event that every account receives."""

    type: EventType
    user_ids: Sequence[UUID] | None


async def publish_event(
    session: AsyncSession, *, event_type: EventType, user_ids: Sequence[UUID]
) -> None:
    """Send an event to the accounts `user_ids` when `session` commits."""
    for start in range(0, len(user_ids), USERS_PER_NOTIFICATION):
        recipients = user_ids[start : start + USERS_PER_NOTIFICATION]
        await _send_notification(session, EventNotification(type=event_type, user_ids=recipients))


async def broadcast_event(session: AsyncSession, *, event_type: EventType) -> None:
    """Send an event to every account when `session` commits."""
    await _send_notification(session, EventNotification(type=event_type, user_ids=None))


async def _send_notification(session: AsyncSession, notification: EventNotification) -> None:
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, notification.model_dump_json())))
