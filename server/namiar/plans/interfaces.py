"""The interface of the website that sells the Standard plan."""

from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID

from pydantic import AwareDatetime

from namiar.schemas import ApiModel


class PlanName(StrEnum):
    FREE = auto()
    STANDARD = auto()


class EntitlementStatus(StrEnum):
    ACTIVE = auto()
    PAST_DUE = auto()
    CANCELLED = auto()


class Entitlement(ApiModel):
    plan: PlanName
    status: EntitlementStatus
    current_period_end: AwareDatetime | None = None


class EntitlementError(Exception):
    """The entitlement service is unreachable or gave an invalid reply."""


class EntitlementService(Protocol):
    async def get_entitlement(
        self, *, user_id: UUID, email: str, email_verified: bool
    ) -> Entitlement: ...
