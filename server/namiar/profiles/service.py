"""Reads and changes the stored profile."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User
from namiar.clock import get_current_time
from namiar.cpv.service import describe_cpv_codes
from namiar.errors import DomainError, ErrorCode
from namiar.events.publisher import publish_event
from namiar.events.schemas import EventType
from namiar.language import Language
from namiar.matching.check_queue import queue_check
from namiar.profiles.criteria import normalize_criteria
from namiar.profiles.models import CompanyProfile
from namiar.profiles.schemas import Profile, ProfileInput
from namiar.tenders.facts import Voivodeship


async def get_profile(session: AsyncSession, *, user: User) -> Profile | None:
    profile = await session.get(CompanyProfile, user.id)
    return None if profile is None else _describe_profile(profile, user.language)


async def save_profile(
    session: AsyncSession, *, user: User, profile_input: ProfileInput
) -> Profile:
    """Create or replace the profile, except its threshold, and queue its check."""
    criteria = normalize_criteria(profile_input)
    if not criteria.keywords and not criteria.cpv_codes:
        raise DomainError(ErrorCode.PROFILE_EMPTY, "keywords and cpvCodes are both empty")
    columns = {
        "name": profile_input.name,
        "description": criteria.description,
        "keywords": list(criteria.keywords),
        "excluded_keywords": list(criteria.excluded_keywords),
        "cpv_codes": list(criteria.cpv_codes),
        "regions": list(criteria.regions),
        "updated_at": get_current_time(),
    }
    await queue_check(session, user_id=user.id)
    profiles = await session.scalars(
        insert(CompanyProfile)
        .values(user_id=user.id, **columns)
        .on_conflict_do_update(index_elements=[CompanyProfile.user_id], set_=columns)
        .returning(CompanyProfile)
    )
    await publish_event(session, event_type=EventType.PROFILE_CHANGED, user_ids=[user.id])
    return _describe_profile(profiles.one(), user.language)


async def change_threshold(session: AsyncSession, *, user: User, threshold_pln: Decimal) -> Profile:
    profile = await _require_profile(session, user_id=user.id)
    profile.small_firm_threshold_pln = round(threshold_pln, 2)
    profile.updated_at = get_current_time()
    await publish_event(session, event_type=EventType.PROFILE_CHANGED, user_ids=[user.id])
    return _describe_profile(profile, user.language)


async def request_recheck(session: AsyncSession, *, user_id: UUID) -> None:
    await _require_profile(session, user_id=user_id)
    await queue_check(session, user_id=user_id)


async def _require_profile(session: AsyncSession, *, user_id: UUID) -> CompanyProfile:
    profile = await session.get(CompanyProfile, user_id)
    if profile is None:
        raise DomainError(ErrorCode.NOT_FOUND, "the account has no profile")
    return profile


def _describe_profile(profile: CompanyProfile, language: Language) -> Profile:
    return Profile(
        name=profile.name,
        description=profile.description,
        keywords=profile.keywords,
        excluded_keywords=profile.excluded_keywords,
        cpv_codes=describe_cpv_codes(profile.cpv_codes, language),
        regions=[Voivodeship(region) for region in profile.regions],
        small_firm_threshold_pln=profile.small_firm_threshold_pln,
    )
