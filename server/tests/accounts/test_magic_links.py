import asyncio
import hashlib
from datetime import timedelta

import pytest
from sqlalchemy import select

from namiar.accounts.models import MagicLink, User
from namiar.clock import get_current_time
from tests.accounts.requests import (
    EMAIL,
    NEW_PASSWORD,
    change_password,
    consume_link,
    get_account,
    get_error,
    get_link_url,
    request_link,
    request_link_token,
    sign_in,
    sign_in_by_link,
)


async def test_link_creates_a_verified_account_for_an_unknown_address(anonymous_client, mailer):
    grant = await sign_in_by_link(
        anonymous_client, mailer, email=" Biuro@Drobex.example", language="en"
    )

    expected = {"email": EMAIL, "emailVerified": True, "language": "en", "hasPassword": False}
    assert (await get_account(anonymous_client, grant)).json().items() >= expected.items()
    assert not grant["passwordRevoked"]


async def test_link_signs_in_to_an_existing_account(anonymous_client, mailer, grant):
    link_grant = await sign_in_by_link(anonymous_client, mailer)

    assert link_grant["account"]["id"] == grant["account"]["id"]


async def test_unused_link_creates_no_account(anonymous_client, session):
    await request_link(anonymous_client)

    assert await session.scalar(select(User)) is None


async def test_reply_is_the_same_for_known_and_unknown_addresses(anonymous_client, grant):
    known = await request_link(anonymous_client)
    unknown = await request_link(anonymous_client, email="nikt@drobex.example")

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text) == (204, "")


async def test_token_is_stored_hashed(anonymous_client, mailer, session):
    token = await request_link_token(anonymous_client, mailer)

    token_hash = await session.scalar(select(MagicLink.token_hash))

    assert token_hash == hashlib.sha256(token.encode()).hexdigest()


async def test_opening_the_mailed_address_does_not_consume_the_link(anonymous_client, mailer):
    token = await request_link_token(anonymous_client, mailer)

    (await anonymous_client.get(get_link_url(mailer.messages[-1]))).raise_for_status()

    assert (await consume_link(anonymous_client, token)).status_code == 200


async def test_second_use_is_reported_as_used(anonymous_client, mailer):
    token = await request_link_token(anonymous_client, mailer)
    await consume_link(anonymous_client, token)

    assert get_error(await consume_link(anonymous_client, token)) == (410, "magic_link_used")


async def test_concurrent_uses_grant_one_session(anonymous_client, mailer):
    token = await request_link_token(anonymous_client, mailer)

    responses = await asyncio.gather(*(consume_link(anonymous_client, token) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410]


async def test_link_is_valid_after_14_minutes(anonymous_client, mailer, time_machine):
    token = await request_link_token(anonymous_client, mailer)
    time_machine.move_to(get_current_time() + timedelta(minutes=14))

    assert (await consume_link(anonymous_client, token)).status_code == 200


async def test_link_is_expired_after_15_minutes(anonymous_client, mailer, time_machine):
    token = await request_link_token(anonymous_client, mailer)
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert get_error(await consume_link(anonymous_client, token)) == (410, "magic_link_expired")


async def test_later_request_leaves_an_earlier_link_valid(anonymous_client, mailer):
    token = await request_link_token(anonymous_client, mailer)
    await request_link(anonymous_client)

    assert (await consume_link(anonymous_client, token)).status_code == 200


async def test_unknown_token_is_invalid(anonymous_client):
    assert get_error(await consume_link(anonymous_client, "abc")) == (400, "magic_link_invalid")


async def test_first_link_revokes_the_earlier_credentials(anonymous_client, mailer, grant):
    link_grant = await sign_in_by_link(anonymous_client, mailer)

    assert link_grant["passwordRevoked"]
    assert (await get_account(anonymous_client, grant)).status_code == 401
    assert (await sign_in(anonymous_client)).status_code == 401


async def test_later_link_revokes_nothing(anonymous_client, mailer):
    first_grant = await sign_in_by_link(anonymous_client, mailer)
    password_grant = (await change_password(anonymous_client, first_grant)).json()

    second_grant = await sign_in_by_link(anonymous_client, mailer)

    assert not second_grant["passwordRevoked"]
    assert (await get_account(anonymous_client, password_grant)).status_code == 200
    assert (await sign_in(anonymous_client, password=NEW_PASSWORD)).status_code == 200


@pytest.mark.parametrize("mailer", [None])
async def test_link_is_unavailable_without_a_mailer(anonymous_client):
    assert get_error(await request_link(anonymous_client)) == (503, "mail_unavailable")
