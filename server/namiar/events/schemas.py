"""Messages of the `/events` WebSocket.

The client sends an `EventAuthentication` first. The server answers `ready`, or closes with
`UNAUTHENTICATED_CLOSE_CODE`. Each later event names the data that the client should refetch.
"""

from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from namiar.schemas import ApiModel

UNAUTHENTICATED_CLOSE_CODE = 4401


class EventType(StrEnum):
    READY = auto()
    MATCHES_CHANGED = auto()
    TENDERS_CHANGED = auto()
    PLAN_CHANGED = auto()
    PROFILE_CHANGED = auto()
    WORKSPACE_CHANGED = auto()


class EventAuthentication(ApiModel):
    token: Annotated[str, Field(max_length=1000)]


class LiveEvent(ApiModel):
    type: EventType
