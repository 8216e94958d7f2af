"""Seeds the database through the production services. Repeating it changes nothing."""

from datetime import timedelta

from sqlalchemy import exists, select

from dev.actions import publish_records
from dev.environment import DevEnvironment
from dev.notices.records import build_record
from dev.recordings import shift_recordings
from dev.samples.schedule import RESULT_HISTORY_DAYS, draft_scheduled_notices
from dev.seed.definitions import SEED_ACCOUNTS
from dev.seed.history import replay_history
from dev.seed.users import get_or_create_user
from namiar.ai.lexical import LexicalAiClient
from namiar.bulletin.importer import import_notices
from namiar.bulletin.records import NoticeRecord
from namiar.clock import get_current_date
from namiar.tenders.models import Tender


async def seed_database(
    environment: DevEnvironment, *, recordings: list[NoticeRecord] | None = None
) -> None:
    """Create the accounts, and import `recordings` or else the samples.

    The accounts' history has invented tenders, so only an empty database with samples gets it.
    """
    # The history depends on known scores, and a start must not wait for a language model.
    environment = environment.replace_ai_client(LexicalAiClient())
    today = get_current_date()
    async with environment.session_factory() as session:
        is_empty = not await session.scalar(select(exists(Tender)))

    if environment.bulletin is not None and recordings is None and is_empty:
        await replay_history(environment, today=today)
    for account in SEED_ACCOUNTS:
        await get_or_create_user(environment, account)
    if environment.bulletin is None:
        return

    if recordings is None:
        publish_records(environment, map(build_record, draft_scheduled_notices(today)))
    else:
        publish_records(environment, shift_recordings(recordings, today=today))
    await import_notices(
        session_factory=environment.session_factory,
        bulletin_client=environment.services.bulletin_client,
        first_date=today - timedelta(days=RESULT_HISTORY_DAYS),
        last_date=today,
    )
    # On a later start, the worker runs the daily job when it is due.
    if is_empty:
        await environment.run_daily_job()
