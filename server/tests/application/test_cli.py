import asyncio
import signal
import sys
from functools import partial

import httpx
import psycopg
import pytest
from sqlalchemy import select

from dev.databases import create_temporary_database
from dev.notices.drafts import ContractDraft
from dev.notices.records import build_contract_record
from dev.stand_ins.bulletin import BulletinStandIn
from namiar.cli import main
from namiar.clock import get_warsaw_date
from namiar.database_check import has_pending_migrations
from namiar.matching.models import Match
from tests.accounts.requests import sign_up
from tests.database_proxy import open_database_proxy
from tests.factories import create_profile
from tests.processes import open_process, wait_for_base_url, wait_for_log_line
from tests.servers import serve_app

COMMAND = (sys.executable, "-m", "namiar")
SCHEMA_COMMANDS = [
    "serve --port 0",
    "worker",
    "run-daily-job",
    "import-notices --from 1.1.2026 --to 2.1.2026",
]


@pytest.fixture(autouse=True)
async def bulletin(set_environment, database_url, session_factory):
    stand_in = BulletinStandIn()
    async with serve_app(stand_in.app) as bulletin_url:
        set_environment(
            DATABASE_URL=database_url,
            BULLETIN_URL=bulletin_url,
            BULLETIN_REQUEST_INTERVAL_SECONDS="0",
        )
        yield stand_in


@pytest.fixture
def run_command(monkeypatch, log_stream):
    """Return a function that runs a command line and returns its argument to `sys.exit`."""

    def call_main():
        with pytest.raises(SystemExit) as exit_info:
            main()
        return exit_info.value.code

    async def run_in_thread(command_line):
        monkeypatch.setattr(sys, "argv", ["namiar", *command_line.split()])
        return await asyncio.to_thread(call_main)

    return run_in_thread


@pytest.fixture(scope="module")
def second_database_url():
    with create_temporary_database("namiar_test_cli") as url:
        yield url


@pytest.fixture
def empty_database_url(second_database_url, set_environment):
    execute_statement(second_database_url, "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    set_environment(DATABASE_URL=second_database_url)
    return second_database_url


def execute_statement(database_url, statement):
    with psycopg.connect(database_url) as connection:
        connection.execute(statement)


def build_import_command(draft):
    publication_date = get_warsaw_date(draft.published_at)
    return f"import-notices --from 1.1.2026 --to {publication_date:%d.%m.%Y}"


async def test_server_refuses_to_start_without_a_secret_key(run_command, set_environment):
    set_environment(SECRET_KEY="")

    assert await run_command("serve --port 0") == "SECRET_KEY: is not set"


@pytest.mark.parametrize("command_line", ["migrate", *SCHEMA_COMMANDS])
async def test_unreachable_database_gives_one_line(
    run_command, set_environment, database_url, command_line
):
    async with open_database_proxy(database_url) as stopped_proxy:
        set_environment(DATABASE_URL=stopped_proxy.database_url)

    [line] = (await run_command(command_line)).splitlines()

    assert line.startswith("DATABASE_URL: the database is unavailable")


@pytest.mark.parametrize("command_line", SCHEMA_COMMANDS)
async def test_unmigrated_database_asks_for_migrate(run_command, empty_database_url, command_line):
    message = await run_command(command_line)

    assert message == "DATABASE_URL: the schema is not current; run `namiar migrate`"


async def test_migrate_creates_the_schema(run_command, empty_database_url):
    assert await run_command("migrate") == 0
    assert not has_pending_migrations(empty_database_url)


async def test_schema_of_a_later_release_is_refused(run_command, empty_database_url):
    execute_statement(
        empty_database_url, "CREATE TABLE alembic_version AS SELECT '9999' AS version_num"
    )

    assert "revision 9999 is from a later release" in await run_command("migrate")


async def test_import_notices_prints_a_summary(run_command, bulletin, capsys):
    draft = ContractDraft()
    bulletin.publish_records([build_contract_record(draft)])

    assert await run_command(build_import_command(draft)) == 0
    assert "Notices read: 1, unparsable: 0. Tenders created: 1" in capsys.readouterr().out


async def test_failed_import_gives_one_line(run_command, bulletin):
    drafts = [ContractDraft() for _ in range(3)]
    bulletin.publish_records(
        [build_contract_record(draft) | {"htmlBody": None} for draft in drafts]
    )

    [line] = (await run_command(build_import_command(drafts[0]))).splitlines()

    assert "3 of 3 notices" in line


async def test_run_daily_job_matches_a_new_notice(run_command, bulletin, session, user):
    await create_profile(session, user)
    draft = ContractDraft()
    bulletin.publish_records([build_contract_record(draft)])

    assert await run_command("run-daily-job") == 0
    assert await session.scalar(select(Match.tender_id)) == draft.tender_id


# A shell starts a background job with SIGINT ignored.
@pytest.mark.parametrize("sigint_handler", [signal.SIG_DFL, signal.SIG_IGN])
async def test_worker_exits_cleanly_on_sigterm(sigint_handler):
    set_handler = partial(signal.signal, signal.SIGINT, sigint_handler)

    async with open_process(*COMMAND, "worker", preexec_fn=set_handler) as process:
        await wait_for_log_line(process, "daily_run_ended")

    assert process.returncode == 0


async def test_serve_answers_requests():
    async with open_process(*COMMAND, "serve", "--port", "0") as process:
        base_url = await wait_for_base_url(process)
        async with httpx.AsyncClient(base_url=base_url, timeout=60, trust_env=False) as client:
            assert (await sign_up(client)).status_code == 201
