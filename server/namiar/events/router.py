"""The `/events` WebSocket. `namiar.events.schemas` describes its messages."""

import asyncio
from contextlib import suppress
from datetime import datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from namiar.accounts.sessions import decode_token, load_principal
from namiar.clock import get_current_time
from namiar.database import DATABASE_UNAVAILABLE_ERRORS, SessionFactory
from namiar.dependencies import SessionFactoryDependency, SettingsDependency
from namiar.errors import DomainError, ErrorCode
from namiar.events.hub import EventHub, Subscription
from namiar.events.schemas import (
    UNAUTHENTICATED_CLOSE_CODE,
    EventAuthentication,
    EventType,
    LiveEvent,
)
from namiar.settings import Settings

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter(tags=["events"])


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> None:
    await websocket.accept()
    try:
        await _serve_connection(websocket, session_factory=session_factory, settings=settings)
    except* WebSocketDisconnect:
        pass
    except* DomainError:
        await _close_connection(websocket, UNAUTHENTICATED_CLOSE_CODE)
    except* (TimeoutError, *DATABASE_UNAVAILABLE_ERRORS):
        # The token may be valid, so the client must not conclude that it is signed out.
        await _close_connection(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def _serve_connection(
    websocket: WebSocket, *, session_factory: SessionFactory, settings: Settings
) -> None:
    hub: EventHub = websocket.app.state.event_hub
    claims = decode_token(await _receive_token(websocket), settings=settings)
    # Subscribing precedes the revocation check, so that no revocation falls between the two.
    with hub.open_subscription(
        user_id=claims.user_id, session_id=claims.session_id
    ) as subscription:
        subscription.add_event(EventType.READY)
        async with session_factory() as session:
            await load_principal(session, session_id=claims.session_id)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_send_events(websocket, subscription, expires_at=claims.expires_at))
            while True:
                # Later messages are ignored. Receiving is what detects a disconnection.
                await _receive_text(websocket)


async def _receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        text = await _receive_text(websocket)
    try:
        return EventAuthentication.model_validate_json(text).token
    except ValidationError as error:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "first message has no token") from error


async def _receive_text(websocket: WebSocket) -> str:
    """Return an empty string for a binary frame, on which `receive_text` raises `KeyError`."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _send_events(
    websocket: WebSocket, subscription: Subscription, *, expires_at: datetime
) -> None:
    with suppress(TimeoutError):
        async with asyncio.timeout((expires_at - get_current_time()).total_seconds()):
            async for event_type in subscription.iterate_events():
                await websocket.send_text(LiveEvent(type=event_type).model_dump_json())
    raise DomainError(ErrorCode.UNAUTHENTICATED, "token is expired or revoked")


async def _close_connection(websocket: WebSocket, close_code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(close_code)
