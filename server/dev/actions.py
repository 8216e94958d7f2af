"""Events of the outside world: new notices, corrections, results and plan changes."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, select
from sqlalchemy.dialects.postgresql import distinct_on

from dev.environment import DevEnvironment
from dev.notices.drafts import (
    AnyDraft,
    Authority,
    ContractDraft,
    CorrectionDraft,
    LotDraft,
    ResultDraft,
    ResultLotDraft,
)
from dev.notices.records import build_record
from dev.samples.schedule import add_working_days
from namiar.accounts.emails import normalize_email
from namiar.accounts.models import User
from namiar.bulletin.notices import LotOutcome
from namiar.bulletin.records import NoticeRecord
from namiar.clock import get_current_time
from namiar.errors import DomainError, ErrorCode
from namiar.plans.interfaces import Entitlement, EntitlementStatus, PlanName
from namiar.plans.service import refresh_entitlements
from namiar.tenders.models import ChangeKind, Tender, TenderChange
from namiar.workspace.models import WorkspaceRow

SUBSCRIPTION_PERIOD = timedelta(days=30)
WINNER_NAME = "Przedsiębiorstwo Wielobranżowe Azymut sp. z o.o."

SortKey = SQLColumnExpression[Any]


def publish_records(environment: DevEnvironment, records: Iterable[NoticeRecord]) -> None:
    if environment.bulletin is None:
        raise DomainError(
            ErrorCode.INVALID_REQUEST, "BULLETIN_URL is set, so the bulletin stand-in is not in use"
        )
    environment.bulletin.publish_records(records)


async def import_drafts(environment: DevEnvironment, drafts: Iterable[AnyDraft]) -> None:
    """Publish `drafts` in the bulletin stand-in, then run the daily job."""
    publish_records(environment, map(build_record, drafts))
    await environment.run_daily_job()


async def move_deadlines(
    environment: DevEnvironment, *, tender_id: str | None, working_day_count: int
) -> list[CorrectionDraft]:
    """Without `tender_id`, move each account's next deadline."""
    order = [Tender.deadline_at < get_current_time(), Tender.deadline_at]
    corrections = [
        CorrectionDraft(
            contract=_draft_stored_tender(tender),
            new_deadline_at=add_working_days(tender.deadline_at, working_day_count),
        )
        for tender in await _select_tenders(environment, tender_id=tender_id, order=order)
    ]
    await import_drafts(environment, corrections)
    return corrections


async def publish_results(
    environment: DevEnvironment, *, tender_id: str | None, outcome: LotOutcome
) -> list[ResultDraft]:
    """Without `tender_id`, award each account's earliest staged tender or cancel its latest."""
    order = [
        Tender.deadline_at.asc() if outcome == LotOutcome.AWARDED else Tender.deadline_at.desc()
    ]
    results = [
        ResultDraft(
            contract=_draft_stored_tender(tender),
            lots=[
                ResultLotDraft(number=index + 1, outcome=outcome, winner_name=WINNER_NAME)
                for index in range(tender.lot_count or 1)
            ],
        )
        for tender in await _select_tenders(environment, tender_id=tender_id, order=order)
    ]
    await import_drafts(environment, results)
    return results


async def find_user(environment: DevEnvironment, *, email: str) -> User | None:
    async with environment.session_factory() as session:
        users = await session.scalars(select(User).where(User.email == normalize_email(email)))
        return users.one_or_none()


async def set_plan(environment: DevEnvironment, *, email: str, plan: PlanName) -> None:
    user = await find_user(environment, email=email)
    if user is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"No account has email={email!r}")
    period_end = get_current_time() + SUBSCRIPTION_PERIOD if plan == PlanName.STANDARD else None
    environment.entitlement_service.entitlements_by_email[user.email] = Entitlement(
        plan=plan, status=EntitlementStatus.ACTIVE, current_period_end=period_end
    )
    await refresh_entitlements(
        session_factory=environment.session_factory,
        entitlement_service=environment.entitlement_service,
        user_ids=[user.id],
    )


async def _select_tenders(
    environment: DevEnvironment, *, tender_id: str | None, order: Sequence[SortKey]
) -> Sequence[Tender]:
    """Return the tender `tender_id`, or each account's first undecided staged tender in `order`."""
    if tender_id is None:
        condition = _is_first_staged_tender(order)
        error_message = "No account has an undecided tender with a stage; set a stage in the app"
    else:
        condition = Tender.id == tender_id
        error_message = f"No tender has tender_id={tender_id!r}"
    async with environment.session_factory() as session:
        tenders = (await session.scalars(select(Tender).where(condition))).all()
    if not tenders:
        raise DomainError(ErrorCode.NOT_FOUND, error_message)
    return tenders


def _is_first_staged_tender(order: Sequence[SortKey]) -> ColumnElement[bool]:
    decided_ids = select(TenderChange.tender_id).where(
        TenderChange.kind.in_([ChangeKind.CANCELLED, ChangeKind.RESULT_PUBLISHED])
    )
    return Tender.id.in_(
        select(WorkspaceRow.tender_id)
        .join(Tender)
        .where(WorkspaceRow.stage.is_not(None), WorkspaceRow.tender_id.not_in(decided_ids))
        .ext(distinct_on(WorkspaceRow.user_id))
        .order_by(WorkspaceRow.user_id, *order)
    )


def _draft_stored_tender(tender: Tender) -> ContractDraft:
    """Return the fields of `tender` that a correction or a result repeats."""
    return ContractDraft(
        bzp_number=tender.notice_number.rpartition("/")[0],
        version=tender.version,
        procedure_id=tender.procedure_id or "",
        title=tender.title,
        description=tender.scope,
        authority=Authority(name=tender.authority_name),
        cpv_codes=tender.cpv_codes[:1],
        lots=[LotDraft(description=lot.title, cpv_codes=lot.cpv_codes[:1]) for lot in tender.lots],
        deadline_at=tender.deadline_at,
    )
