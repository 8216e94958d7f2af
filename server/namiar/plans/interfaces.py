"""The interface of the website that sells the Standard plan."""

from datetime import UTC, datetime
from enum import StrEnum, auto
from typing import Annotated, Protocol
from uuid import UUID

from pydantic import AwareDatetime, Field

from namiar.schemas import ApiModel

# An offset can put a timestamp outside the years 1 to 9999 in UTC, which psycopg cannot read back.
StorableDatetime = Annotated[
    AwareDatetime, Field(ge=datetime.min.replace(tzinfo=UTC), le=datetime.max.replace(tzinfo=UTC))
]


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
    current_period_end: StorableDatetime | None = None


FREE_ENTITLEMENT = Entitlement(plan=PlanName.FREE, status=EntitlementStatus.ACTIVE)


class EntitlementError(Exception):
    """The entitlement service is unreachable or gave an invalid reply."""


class EntitlementService(Protocol):
    async def get_entitlement(
        self, *, user_id: UUID, email: str, email_verified: bool
    ) -> Entitlement: ...
