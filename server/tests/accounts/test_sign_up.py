import asyncio

import bcrypt
import pytest
from sqlalchemy import select

from namiar.accounts.models import User
from tests.accounts.requests import EMAIL, PASSWORD, get_account, get_error, sign_up


async def test_sign_up_grants_a_token_for_an_unverified_account(anonymous_client):
    grant = (await sign_up(anonymous_client, language="en")).json()

    response = await get_account(anonymous_client, grant)

    assert response.json() == {
        "id": grant["account"]["id"],
        "email": EMAIL,
        "emailVerified": False,
        "language": "en",
        "hasPassword": True,
        "passwordResetAllowedUntil": None,
    }


async def test_password_is_stored_as_a_bcrypt_hash(grant, session):
    password_hash = await session.scalar(select(User.password_hash))

    assert bcrypt.checkpw(PASSWORD.encode(), password_hash.encode())


@pytest.mark.parametrize("email", [EMAIL, " Biuro@DROBEX.example\n", f"\u00a0{EMAIL}"])
async def test_registered_address_is_refused_in_any_spelling(anonymous_client, grant, email):
    response = await sign_up(anonymous_client, email=email)

    assert get_error(response) == (409, "email_already_registered")


async def test_concurrent_sign_ups_create_one_account(anonymous_client):
    responses = await asyncio.gather(*(sign_up(anonymous_client) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "biuro",
        "biuro@drobex",
        "biuro@drobex,pl",
        "jan kowalski@drobex.example",
        "a@drobex.example, b@drobex.example",
        "a@drobex.example\r\nBcc: b@drobex.example",
        "=?utf-8?q?prezes?=@drobex.example",
        "a" * 250 + "@drobex.example",
    ],
)
async def test_malformed_address_is_refused(anonymous_client, email):
    assert get_error(await sign_up(anonymous_client, email=email)) == (422, "invalid_email")


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [
        ("a" * 7, "password_too_short"),
        ("a" * 73, "password_too_long"),
        ("ż" * 37, "password_too_long"),
    ],
)
async def test_password_outside_the_limits_is_refused(anonymous_client, password, expected_code):
    assert get_error(await sign_up(anonymous_client, password=password)) == (422, expected_code)


@pytest.mark.parametrize("password", ["a" * 8, "ż" * 36])
async def test_password_at_a_limit_is_accepted(anonymous_client, password):
    assert (await sign_up(anonymous_client, password=password)).status_code == 201
