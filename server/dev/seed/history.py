"""Replays the seeded accounts' earlier days, with the process clock set to each of them."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from random import Random

import time_machine

from dev.actions import import_drafts, publish_records, set_plan
from dev.environment import DevEnvironment
from dev.notices.drafts import (
    AnyDraft,
    ContractDraft,
    CorrectionDraft,
    ResultDraft,
    generate_bzp_number,
    get_warsaw_time,
)
from dev.notices.records import build_record
from dev.samples.catalogue import LOCALITIES, TRADES_BY_NAME
from dev.samples.drafting import draft_contract
from dev.samples.schedule import POLISH_HOLIDAYS
from dev.seed.definitions import SEED_ACCOUNTS, SeedAccount, SeedTender
from dev.seed.users import get_or_create_user
from dev.seed.workspace import edit_workspace, mark_changes_read
from namiar.jobs.runs import DAILY_RUN_HOUR


@dataclass
class _DayEvents:
    """The notices that one day's run imports, and the tenders that the accounts then edit."""

    drafts: list[AnyDraft] = field(default_factory=list)
    edits: list[tuple[SeedAccount, SeedTender, str]] = field(default_factory=list)


async def replay_history(environment: DevEnvironment, *, today: date) -> None:
    """Today's notices are only published, so the next import makes them unread changes."""
    events_by_day = _plan_events(today)
    for day in sorted(day for day in events_by_day if day < 0):
        run_time = get_warsaw_time(today + timedelta(days=day), hour=DAILY_RUN_HOUR)
        with time_machine.travel(run_time.timestamp()):
            await _replay_day(environment, events_by_day[day])
    publish_records(environment, map(build_record, events_by_day[0].drafts))
    # Renews the subscription period that started on the first replayed day.
    for account in SEED_ACCOUNTS:
        await set_plan(environment, email=account.email, plan=account.plan)


async def _replay_day(environment: DevEnvironment, events: _DayEvents) -> None:
    users_by_email = {
        account.email: await get_or_create_user(environment, account) for account in SEED_ACCOUNTS
    }
    await import_drafts(environment, events.drafts)
    for account, tender, tender_id in events.edits:
        user = users_by_email[account.email]
        await edit_workspace(environment, user=user, tender=tender, tender_id=tender_id)
    for user in users_by_email.values():
        await mark_changes_read(environment, user=user)


def _plan_events(today: date) -> defaultdict[int, _DayEvents]:
    events_by_day: defaultdict[int, _DayEvents] = defaultdict(_DayEvents)
    for account in SEED_ACCOUNTS:
        for tender in account.tenders:
            contract = _draft_seed_contract(account, tender, today)
            events_by_day[tender.matched_day].edits.append((account, tender, contract.tender_id))
            for day, draft in _draft_notices_by_day(tender, contract, today):
                events_by_day[day].drafts.append(draft)
    return events_by_day


def _draft_seed_contract(account: SeedAccount, tender: SeedTender, today: date) -> ContractDraft:
    [town] = [town for town in LOCALITIES.towns if town.name == tender.town]
    return draft_contract(
        tender,
        terms=TRADES_BY_NAME[account.trade].terms,
        town=town,
        bzp_number=generate_bzp_number(),
        published_at=_get_publication_time(today, tender.matched_day),
        deadline_at=_get_deadline(today, tender.deadline_day),
        random=Random(tender.title),
    )


def _draft_notices_by_day(
    tender: SeedTender, contract: ContractDraft, today: date
) -> list[tuple[int, AnyDraft]]:
    """Return the procedure's notices, each with the day on which it is imported."""
    notices: list[tuple[int, AnyDraft]] = [(tender.matched_day, contract)]
    if tender.correction is not None:
        correction = CorrectionDraft(
            contract=contract,
            published_at=_get_publication_time(today, tender.correction.imported_day),
            new_deadline_at=_get_deadline(today, tender.correction.deadline_day),
        )
        notices.append((tender.correction.imported_day, correction))
    if tender.result is not None:
        result = ResultDraft(
            contract=contract,
            published_at=_get_publication_time(today, tender.result.imported_day),
            lots=tender.result.lots,
        )
        notices.append((tender.result.imported_day, result))
    return notices


def _get_publication_time(today: date, imported_day: int) -> datetime:
    return get_warsaw_time(today + timedelta(days=imported_day - 1), hour=13, minute=20)


def _get_deadline(today: date, deadline_day: int) -> datetime:
    """Move the deadline up to two days earlier if that makes it fall on a working day."""
    days = [today + timedelta(days=deadline_day - offset) for offset in range(3)]
    return get_warsaw_time(next(filter(POLISH_HOLIDAYS.is_working_day, days), days[0]), hour=9)
