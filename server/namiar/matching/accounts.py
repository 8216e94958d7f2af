"""Loads the accounts that matching has work for."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User
from namiar.matching.models import MatchingState
from namiar.profiles.models import CompanyProfile
from namiar.relevance.candidates import MatchingProfile

_MATCHED_REVISION = func.coalesce(MatchingState.matched_revision, 0)


@dataclass(frozen=True, kw_only=True)
class MatchingAccount:
    """An account's profile and `MatchingState`, read in one snapshot."""

    user_id: UUID
    profile: MatchingProfile
    matched_revision: int
    check_request_count: int


async def load_accounts(
    session: AsyncSession, *, user_ids: Sequence[UUID]
) -> list[MatchingAccount]:
    return await _load_accounts(session, User.id.in_(user_ids), limit=len(user_ids))


async def load_outdated_accounts(
    session: AsyncSession, *, latest_revision: int, after_user_id: UUID, limit: int
) -> list[MatchingAccount]:
    """Return a page, ordered by id, of the accounts whose watermark is below `latest_revision`."""
    condition = (User.id > after_user_id) & (latest_revision > _MATCHED_REVISION)
    return await _load_accounts(session, condition, limit=limit)


async def _load_accounts(
    session: AsyncSession, condition: ColumnElement[bool], *, limit: int
) -> list[MatchingAccount]:
    rows = await session.execute(
        select(
            CompanyProfile,
            User.language,
            _MATCHED_REVISION,
            func.coalesce(MatchingState.check_request_count, 0),
        )
        .join_from(User, CompanyProfile)
        .outerjoin(MatchingState, MatchingState.user_id == User.id)
        .where(condition)
        .order_by(User.id)
        .limit(limit)
    )
    return [
        MatchingAccount(
            user_id=profile.user_id,
            profile=MatchingProfile(
                description=profile.description,
                keywords=tuple(profile.keywords),
                excluded_keywords=tuple(profile.excluded_keywords),
                cpv_codes=tuple(profile.cpv_codes),
                regions=tuple(profile.regions),
                language=language,
            ),
            matched_revision=matched_revision,
            check_request_count=check_request_count,
        )
        for profile, language, matched_revision, check_request_count in rows
    ]
