"""Fills and reads the tables that hold an account's data."""

from sqlalchemy import select

from namiar.clock import get_current_date
from namiar.matching.models import DailyQuota, MatchPush, PaidScore
from namiar.metadata import metadata
from namiar.plans.interfaces import PlanName
from tests.accounts.requests import request_link, sign_in
from tests.factories import create_entitlement, create_match
from tests.security.operations import OPERATIONS_BY_ID, send_valid_request

PRIVATE_TEXT = "poufna-kalkulacja-4711"
WRITING_OPERATION_IDS = ("save_profile", "apply_edits", "explain_tender", "register_push_device")


def is_account_table(table):
    if {"email", "user_id"}.intersection(table.columns.keys()):
        return True
    return any(is_account_table(key.column.table) for key in table.foreign_keys)


async def populate_account(client, session, *, user, tender):
    """Give the free account `user`, which `client` is signed in to, a row in every table."""
    today = get_current_date()
    session.add_all(
        [
            DailyQuota(user_id=user.id, quota_date=today, used=1),
            MatchPush(user_id=user.id, match_count=1),
            PaidScore(
                user_id=user.id,
                input_hash="hash",
                tender_id=tender.id,
                score=80,
                reason=PRIVATE_TEXT,
                scored_on=today,
            ),
        ]
    )
    await create_entitlement(session, user, plan=PlanName.FREE)
    await create_match(session, user, tender, reason=PRIVATE_TEXT)
    await request_link(client, email=user.email)
    await sign_in(client, email=user.email)
    for operation_id in WRITING_OPERATION_IDS:
        response = await send_valid_request(
            client, OPERATIONS_BY_ID[operation_id], tender_id=tender.id, text=PRIVATE_TEXT
        )
        response.raise_for_status()


async def dump_account_tables(session):
    """Return the rows of every account table, each as its table's name and its `repr`."""
    return {
        (table.name, repr(tuple(row)))
        for table in filter(is_account_table, metadata.sorted_tables)
        for row in await session.execute(_select_account_rows(table))
    }


def _select_account_rows(table):
    if table.name == "rate_limit_counters":
        # The counter of a client address belongs to no account.
        return select(table).where(table.c.user_id.is_not(None) | table.c.email.is_not(None))
    return select(table)
