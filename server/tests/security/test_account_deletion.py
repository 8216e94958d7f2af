import asyncio

import pytest
from sqlalchemy import delete, select, text

from namiar.accounts.dependencies import CurrentUser
from namiar.accounts.models import User
from namiar.accounts.service import lock_user
from namiar.accounts.sessions import create_user_session
from namiar.dependencies import SessionDependency
from namiar.metadata import metadata
from tests.accounts.requests import build_headers, get_error, sign_in, sign_up
from tests.factories import create_profile
from tests.security.account_data import dump_account_tables, is_account_table


async def test_populated_account_has_a_row_in_every_account_table(session, populated_user):
    table_names = {table_name for table_name, _ in await dump_account_tables(session)}

    assert table_names == {
        table.name for table in metadata.sorted_tables if is_account_table(table)
    }


async def test_deletion_leaves_no_row_in_any_account_table(client, session, populated_user):
    await client.delete("/account")

    assert await dump_account_tables(session) == set()


async def test_sign_in_fails_after_deletion(anonymous_client):
    grant = (await sign_up(anonymous_client)).json()

    await anonymous_client.delete("/account", headers=build_headers(grant))

    assert get_error(await sign_in(anonymous_client)) == (401, "wrong_credentials")


async def update_user(session, user):
    user.email_verified = True


async def read_missing_user(session, user):
    (await session.scalars(select(User).where(User.id != user.id))).one()


@pytest.mark.parametrize("use_account", [create_profile, update_user, read_missing_user])
async def test_deletion_during_a_request_gives_401(app, client, session_factory, use_account):
    @app.post("/race")
    async def use_deleted_account(user: CurrentUser, session: SessionDependency):
        async with session_factory.begin() as other_session:
            await other_session.execute(delete(User))
        await use_account(session, user)

    assert get_error(await client.post("/race")) == (401, "unauthenticated")


async def test_missing_row_of_an_existing_account_stays_a_server_error(app, client, log_stream):
    @app.post("/failure")
    async def read_missing_row(user: CurrentUser, session: SessionDependency):
        await read_missing_user(session, user)

    assert get_error(await client.post("/failure")) == (500, "internal_error")


async def wait_for_blocked_transaction(session):
    statement = text(
        "SELECT count(*) FROM pg_locks "
        "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(20):
        while not await session.scalar(statement):
            pass


async def test_deletion_does_not_deadlock_with_a_writer(client, session, user):
    await create_user_session(session, user_id=user.id)
    deletion = asyncio.create_task(client.delete("/account"))
    await wait_for_blocked_transaction(session)

    await lock_user(session, email=user.email)
    await session.commit()

    assert (await deletion).status_code == 204
