"""The test clients connect from 127.0.0.1, which is a trusted proxy by default."""

import httpx
import pytest

from namiar.accounts.limits import (
    MAGIC_LINK_LIMITS,
    PASSWORD_CHANGE_LIMIT,
    SIGN_IN_LIMITS,
    SIGN_UP_LIMIT,
)
from namiar.app import create_app
from namiar.rate_limits.service import RateLimitSubject, enforce_rate_limit
from tests.accounts.requests import (
    EMAIL,
    change_password,
    get_error,
    request_link,
    sign_in,
    sign_up,
)

SIGN_IN_ATTEMPT_COUNT = SIGN_IN_LIMITS.per_email_and_client.max_count
OWNER_ADDRESS = "198.51.100.7"
STRANGER_ADDRESS = "203.0.113.9"


def build_proxy_headers(*addresses):
    return {"X-Forwarded-For": ", ".join(addresses)}


def open_client(app, *, address="127.0.0.1"):
    transport = httpx.ASGITransport(app, client=(address, 50000))
    return httpx.AsyncClient(transport=transport, base_url="http://testserver")


async def send_wrong_passwords(client, *, headers=None, attempt_count=SIGN_IN_ATTEMPT_COUNT):
    for _ in range(attempt_count):
        await sign_in(client, password="inne-haslo", headers=headers)


async def exhaust_limit(session, rule, **subject):
    for _ in range(rule.max_count):
        await enforce_rate_limit(session, rule=rule, subject=RateLimitSubject(**subject))


async def test_correct_password_is_refused_after_too_many_wrong_ones(anonymous_client):
    await sign_up(anonymous_client)
    await send_wrong_passwords(anonymous_client)

    assert get_error(await sign_in(anonymous_client)) == (429, "rate_limited")


async def test_refusal_states_the_delay_in_its_header_and_body(anonymous_client):
    await send_wrong_passwords(anonymous_client)

    response = await sign_in(anonymous_client)

    assert 0 < int(response.headers["Retry-After"]) == response.json()["retryAfterSeconds"] <= 900


async def test_successful_sign_in_resets_the_failed_attempts(anonymous_client):
    await sign_up(anonymous_client)
    await send_wrong_passwords(anonymous_client, attempt_count=SIGN_IN_ATTEMPT_COUNT - 1)
    await sign_in(anonymous_client)

    assert (await sign_in(anonymous_client)).status_code == 200


async def test_one_stranger_cannot_lock_the_owner_out(anonymous_client):
    await sign_up(anonymous_client)
    await send_wrong_passwords(
        anonymous_client,
        headers=build_proxy_headers(STRANGER_ADDRESS),
        attempt_count=SIGN_IN_LIMITS.per_email.max_count,
    )

    response = await sign_in(anonymous_client, headers=build_proxy_headers(OWNER_ADDRESS))

    assert response.status_code == 200


async def test_wrong_passwords_do_not_lock_out_a_colleague_at_the_same_address(anonymous_client):
    await sign_up(anonymous_client, email="kadry@drobex.example")
    await send_wrong_passwords(anonymous_client)

    assert (await sign_in(anonymous_client, email="kadry@drobex.example")).status_code == 200


async def test_limit_holds_across_api_instances(anonymous_client, settings, services):
    await send_wrong_passwords(anonymous_client)
    other_app = create_app(settings, services)

    async with other_app.router.lifespan_context(other_app), open_client(other_app) as other_client:
        assert (await sign_in(other_client)).status_code == 429


async def test_header_from_a_client_behind_the_proxy_does_not_evade_the_limit(anonymous_client):
    await send_wrong_passwords(anonymous_client, headers=build_proxy_headers(STRANGER_ADDRESS))

    response = await sign_in(
        anonymous_client, headers=build_proxy_headers(OWNER_ADDRESS, STRANGER_ADDRESS)
    )

    assert response.status_code == 429


async def test_header_from_a_direct_client_does_not_evade_the_limit(app):
    async with open_client(app, address=STRANGER_ADDRESS) as client:
        await send_wrong_passwords(client)

        response = await sign_in(client, headers=build_proxy_headers(OWNER_ADDRESS))

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:2::2", 429),
        ("2001:db8:0:1::1", "2001:db8:1:1::1", 401),
        (STRANGER_ADDRESS, f"::ffff:{STRANGER_ADDRESS}", 429),
        (f"::ffff:{STRANGER_ADDRESS}", f"::ffff:{OWNER_ADDRESS}", 401),
    ],
)
async def test_addresses_of_one_subscriber_share_a_limit(
    anonymous_client, first_address, second_address, expected_status
):
    await send_wrong_passwords(anonymous_client, headers=build_proxy_headers(first_address))

    response = await sign_in(anonymous_client, headers=build_proxy_headers(second_address))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("send_request", "rule", "subject"),
    [
        (sign_up, SIGN_UP_LIMIT, {"client_address": "127.0.0.1"}),
        (sign_in, SIGN_IN_LIMITS.per_client, {"client_address": "127.0.0.1"}),
        (sign_in, SIGN_IN_LIMITS.per_email, {"email": EMAIL}),
        (request_link, MAGIC_LINK_LIMITS.per_client, {"client_address": "127.0.0.1"}),
        (request_link, MAGIC_LINK_LIMITS.per_email, {"email": EMAIL}),
    ],
)
async def test_exhausted_limit_refuses_the_request(
    anonymous_client, session, send_request, rule, subject
):
    await exhaust_limit(session, rule, **subject)

    assert get_error(await send_request(anonymous_client)) == (429, "rate_limited")


async def test_office_behind_one_address_signs_up_60_accounts(anonymous_client):
    responses = [
        await sign_up(anonymous_client, email=f"osoba{index}@drobex.example") for index in range(60)
    ]

    assert {response.status_code for response in responses} == {201}


async def test_one_client_mails_at_most_five_links_to_an_address(anonymous_client, mailer):
    for email in [EMAIL, EMAIL.upper()] * 4:
        await request_link(anonymous_client, email=email)

    assert len(mailer.messages) == 5


async def test_one_stranger_cannot_block_the_magic_link_of_the_owner(anonymous_client):
    for _ in range(MAGIC_LINK_LIMITS.per_email.max_count):
        await request_link(anonymous_client, headers=build_proxy_headers(STRANGER_ADDRESS))

    response = await request_link(anonymous_client, headers=build_proxy_headers(OWNER_ADDRESS))

    assert response.status_code == 204


async def test_guesses_of_the_current_password_are_limited(anonymous_client):
    grant = (await sign_up(anonymous_client)).json()
    for _ in range(PASSWORD_CHANGE_LIMIT.max_count):
        await change_password(anonymous_client, grant, currentPassword="inne-haslo")

    assert get_error(await change_password(anonymous_client, grant)) == (429, "rate_limited")
