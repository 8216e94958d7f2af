from datetime import timedelta

import pytest

from namiar.clock import get_current_time
from tests.accounts.requests import (
    NEW_PASSWORD,
    PASSWORD,
    change_password,
    get_account,
    get_error,
    sign_in,
    sign_in_by_link,
)


@pytest.fixture
async def password_grant(anonymous_client, mailer):
    """A session of a verified account whose password is `PASSWORD`."""
    grant = await sign_in_by_link(anonymous_client, mailer)
    return (await change_password(anonymous_client, grant, newPassword=PASSWORD)).json()


async def test_language_change_is_returned_and_stored(client):
    response = await client.put("/account/language", json={"language": "en"})

    assert response.json()["language"] == "en"
    assert (await client.get("/account")).json() == response.json()


async def test_password_change_replaces_the_password(anonymous_client, grant):
    await change_password(anonymous_client, grant, currentPassword=PASSWORD)

    assert (await sign_in(anonymous_client, password=PASSWORD)).status_code == 401
    assert (await sign_in(anonymous_client, password=NEW_PASSWORD)).status_code == 200


async def test_password_change_replaces_every_token_with_a_new_one(anonymous_client, grant):
    other_grant = (await sign_in(anonymous_client)).json()

    new_grant = (await change_password(anonymous_client, grant, currentPassword=PASSWORD)).json()

    assert (await get_account(anonymous_client, grant)).status_code == 401
    assert (await get_account(anonymous_client, other_grant)).status_code == 401
    assert (await get_account(anonymous_client, new_grant)).status_code == 200


@pytest.mark.parametrize("current_password", [None, "", "inne-haslo"])
async def test_password_change_needs_the_current_one(anonymous_client, grant, current_password):
    response = await change_password(anonymous_client, grant, currentPassword=current_password)

    assert get_error(response) == (403, "wrong_current_password")


async def test_short_new_password_is_refused(anonymous_client, grant):
    response = await change_password(
        anonymous_client, grant, currentPassword=PASSWORD, newPassword="asfalt"
    )

    assert get_error(response) == (422, "password_too_short")


async def test_magic_link_allows_a_password_reset(anonymous_client, mailer, password_grant):
    link_grant = await sign_in_by_link(anonymous_client, mailer)

    await change_password(anonymous_client, link_grant)

    assert link_grant["account"]["passwordResetAllowedUntil"] is not None
    assert (await sign_in(anonymous_client, password=NEW_PASSWORD)).status_code == 200


async def test_magic_link_allows_no_reset_in_other_sessions(
    anonymous_client, mailer, password_grant
):
    await sign_in_by_link(anonymous_client, mailer)

    assert (await change_password(anonymous_client, password_grant)).status_code == 403


async def test_password_reset_ends_after_15_minutes(
    anonymous_client, mailer, password_grant, time_machine
):
    link_grant = await sign_in_by_link(anonymous_client, mailer)

    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert (await change_password(anonymous_client, link_grant)).status_code == 403


async def test_account_without_a_password_sets_one_at_any_time(
    anonymous_client, mailer, time_machine
):
    link_grant = await sign_in_by_link(anonymous_client, mailer)
    time_machine.move_to(get_current_time() + timedelta(days=30))

    response = await change_password(anonymous_client, link_grant)

    assert response.json()["account"]["hasPassword"]
