"""Publishes events to the WebSockets of every API process through PostgreSQL's NOTIFY."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.events.schemas import EventType

EVENT_CHANNEL = "live_events"
REVOCATION_CHANNEL = "revoked_sessions"
# A NOTIFY payload holds at most 8,000 bytes.
IDS_PER_NOTIFICATION = 150

_NOTIFY = select(func.pg_notify(bindparam("channel"), bindparam("payload")))


class EventNotification(BaseModel):
    """`user_ids` is `None` for an event that every account receives."""

    type: EventType
    user_ids: Sequence[UUID] | None


class RevocationNotification(BaseModel):
    user_id: UUID
    session_ids: Sequence[UUID]


async def publish_event(
    session: AsyncSession, *, event_type: EventType, user_ids: Sequence[UUID]
) -> None:
    """Send an event to the accounts `user_ids` when `session` commits."""
    for batch in _split_ids(user_ids):
        notification = EventNotification(type=event_type, user_ids=batch)
        await _send_notification(session, EVENT_CHANNEL, notification)


async def broadcast_event(session: AsyncSession, *, event_type: EventType) -> None:
    """Send an event to every account when `session` commits."""
    notification = EventNotification(type=event_type, user_ids=None)
    await _send_notification(session, EVENT_CHANNEL, notification)


async def publish_revocation(
    session: AsyncSession, *, user_id: UUID, session_ids: Sequence[UUID]
) -> None:
    """Close the WebSockets of `session_ids` when `session` commits."""
    for batch in _split_ids(session_ids):
        notification = RevocationNotification(user_id=user_id, session_ids=batch)
        await _send_notification(session, REVOCATION_CHANNEL, notification)


def _split_ids(ids: Sequence[UUID]) -> list[Sequence[UUID]]:
    starts = range(0, len(ids), IDS_PER_NOTIFICATION)
    return [ids[start : start + IDS_PER_NOTIFICATION] for start in starts]


async def _send_notification(session: AsyncSession, channel: str, payload: BaseModel) -> None:
    await session.execute(_NOTIFY, {"channel": channel, "payload": payload.model_dump_json()})
