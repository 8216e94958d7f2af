from datetime import timedelta

from fastapi import APIRouter

from namiar.accounts.dependencies import CurrentUser
from namiar.dependencies import ServicesDependency, SessionDependency
from namiar.matching.dependencies import IndexCacheDependency
from namiar.profiles import drafts, service
from namiar.profiles.schemas import (
    Profile,
    ProfileCriteria,
    ProfileInput,
    ProfilePreview,
    Suggestion,
    SuggestionRequest,
    ThresholdChange,
)
from namiar.rate_limits.service import RateLimitRule, enforce_user_rate_limit

SAVE_RULE = RateLimitRule(name="profile_save", max_count=30, window=timedelta(hours=1))
SUGGESTION_RULE = RateLimitRule(name="profile_suggestion", max_count=30, window=timedelta(hours=1))
# The app requests a preview after every edit of a chip.
PREVIEW_RULE = RateLimitRule(name="profile_preview", max_count=120, window=timedelta(minutes=1))

router = APIRouter(tags=["profiles"])


@router.get("/profile")
async def get_profile(user: CurrentUser, session: SessionDependency) -> Profile | None:
    return await service.get_profile(session, user=user)


@router.put("/profile")
async def save_profile(
    body: ProfileInput, user: CurrentUser, session: SessionDependency
) -> Profile:
    await enforce_user_rate_limit(session, rule=SAVE_RULE, user_id=user.id)
    return await service.save_profile(session, user=user, profile_input=body)


@router.put("/profile/threshold")
async def change_threshold(
    body: ThresholdChange, user: CurrentUser, session: SessionDependency
) -> Profile:
    return await service.change_threshold(
        session, user=user, threshold_pln=body.small_firm_threshold_pln
    )


@router.post("/profile/suggestions")
async def suggest_profile(
    body: SuggestionRequest,
    user: CurrentUser,
    session: SessionDependency,
    services: ServicesDependency,
    index_cache: IndexCacheDependency,
) -> Suggestion:
    await enforce_user_rate_limit(session, rule=SUGGESTION_RULE, user_id=user.id)
    return await drafts.suggest_criteria(
        ai_client=services.ai_client,
        index_cache=index_cache,
        sentence=body.sentence,
        language=user.language,
    )


@router.post("/profile/preview")
async def preview_profile(
    body: ProfileCriteria,
    user: CurrentUser,
    session: SessionDependency,
    index_cache: IndexCacheDependency,
) -> ProfilePreview:
    await enforce_user_rate_limit(session, rule=PREVIEW_RULE, user_id=user.id)
    return await drafts.count_matching_tenders(session, index_cache=index_cache, criteria=body)
