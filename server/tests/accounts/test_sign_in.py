import asyncio
import threading
import unicodedata
from contextlib import asynccontextmanager
from unittest.mock import patch

import bcrypt
import pytest

from tests.accounts.requests import (
    PASSWORD,
    build_headers,
    change_password,
    get_account,
    get_error,
    sign_in,
    sign_in_by_link,
    sign_up,
)
from tests.servers import wait_until


@asynccontextmanager
async def pause_password_check(request):
    """Yield the task of `request` while its bcrypt check is blocked."""
    resumed = threading.Event()
    check_password = bcrypt.checkpw

    def check_after_pause(*arguments):
        resumed.wait(timeout=60)
        return check_password(*arguments)

    with patch("bcrypt.checkpw", side_effect=check_after_pause) as check:
        task = asyncio.create_task(request)
        await wait_until(lambda: check.called)
        try:
            yield task
        finally:
            resumed.set()
            await task


async def test_sign_in_ignores_the_case_and_spaces_of_the_address(anonymous_client, grant):
    response = await sign_in(anonymous_client, email="  BIURO@Drobex.Example ")

    assert response.json()["account"] == grant["account"]


async def test_password_matches_in_either_unicode_form(anonymous_client):
    await sign_up(anonymous_client, password="zażółć gęślą")

    response = await sign_in(
        anonymous_client, password=unicodedata.normalize("NFD", "zażółć gęślą")
    )

    assert response.status_code == 200


@pytest.mark.parametrize("password", ["", "inne-haslo", "a" * 73])
async def test_wrong_password_is_refused(anonymous_client, grant, password):
    response = await sign_in(anonymous_client, password=password)

    assert get_error(response) == (401, "wrong_credentials")


async def test_unknown_address_gets_the_reply_of_a_wrong_password(anonymous_client, grant):
    unknown_address = await sign_in(anonymous_client, email="nikt@drobex.example")
    wrong_password = await sign_in(anonymous_client, password="inne-haslo")

    assert unknown_address.json() == wrong_password.json()


async def test_unknown_address_costs_one_hash(anonymous_client):
    with patch("bcrypt.hashpw", wraps=bcrypt.hashpw) as compute_hash:
        await sign_in(anonymous_client)

    assert compute_hash.call_count == 1


async def test_hashing_does_not_block_other_requests(anonymous_client, grant):
    async with pause_password_check(sign_in(anonymous_client)) as task:
        response = await get_account(anonymous_client, grant)

        assert (response.status_code, task.done()) == (200, False)


async def test_hashing_holds_no_database_connection(app, anonymous_client, grant):
    pool = app.state.session_factory().bind.pool

    async with pause_password_check(sign_in(anonymous_client)) as task:
        await wait_until(lambda: pool.checkedout() == 0)

        assert not task.done()


async def test_password_revoked_during_its_check_grants_nothing(anonymous_client, mailer, grant):
    async with pause_password_check(sign_in(anonymous_client)) as task:
        await sign_in_by_link(anonymous_client, mailer)

    assert get_error(task.result()) == (401, "wrong_credentials")


async def test_token_revoked_during_a_password_change_sets_nothing(anonymous_client, mailer, grant):
    request = change_password(anonymous_client, grant, currentPassword=PASSWORD)

    async with pause_password_check(request) as task:
        owner_grant = await sign_in_by_link(anonymous_client, mailer)

    assert get_error(task.result()) == (401, "unauthenticated")
    assert not (await get_account(anonymous_client, owner_grant)).json()["hasPassword"]


async def test_sign_out_revokes_only_its_own_token(anonymous_client, grant):
    other_grant = (await sign_in(anonymous_client)).json()

    await anonymous_client.post("/auth/signout", headers=build_headers(grant))

    assert (await get_account(anonymous_client, grant)).status_code == 401
    assert (await get_account(anonymous_client, other_grant)).status_code == 200
