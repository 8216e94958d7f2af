"""The one rule for access to a tender: the account has a visible match for it."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.errors import DomainError, ErrorCode
from namiar.matching.models import Match
from namiar.tenders.models import Tender

_SELECT_MATCHED_TENDER = (
    select(Tender, Match)
    .join(Match)
    .where(Match.user_id == bindparam("user_id"), Match.tender_id == bindparam("tender_id"))
    .where(Match.visible)
)


async def get_matched_tender(
    session: AsyncSession, *, user_id: UUID, tender_id: str
) -> tuple[Tender, Match]:
    """Raise the same `not_found` for an unknown tender, an unmatched one and a hidden match."""
    parameters = {"user_id": user_id, "tender_id": tender_id}
    row = (await session.execute(_SELECT_MATCHED_TENDER, parameters)).one_or_none()
    if row is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"no visible match for tender_id={tender_id!r}")
    return row.Tender, row.Match
