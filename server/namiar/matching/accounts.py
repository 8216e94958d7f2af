"""Loads profiles with their matching state."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User
from namiar.matching.models import MatchingState
from namiar.profiles.models import CompanyProfile
from namiar.relevance.candidates import MatchingProfile


@dataclass(frozen=True, kw_only=True)
class MatchingAccount:
    """An account's profile and `MatchingState`, read in one snapshot."""

    user_id: UUID
    profile: MatchingProfile
    matched_revision: int
    check_request_count: int


async def list_profile_user_ids(
    session: AsyncSession, *, after_user_id: UUID, limit: int
) -> Sequence[UUID]:
    """Return a keyset page. With a join, PostgreSQL would rescan the joined tables for each."""
    user_ids = await session.scalars(
        select(CompanyProfile.user_id)
        .where(CompanyProfile.user_id > after_user_id)
        .order_by(CompanyProfile.user_id)
        .limit(limit)
    )
    return user_ids.all()


async def load_accounts(
    session: AsyncSession, *, user_ids: Sequence[UUID]
) -> list[MatchingAccount]:
    rows = await session.execute(
        select(
            CompanyProfile,
            User.language,
            func.coalesce(MatchingState.matched_revision, 0),
            func.coalesce(MatchingState.check_request_count, 0),
        )
        .join_from(User, CompanyProfile)
        .outerjoin(MatchingState, MatchingState.user_id == User.id)
        .where(User.id.in_(user_ids))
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
