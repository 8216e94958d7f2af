import asyncio

import pytest
from sqlalchemy import select, update

from dev.stand_ins.push import RecordingPushGateway
from namiar.accounts.models import UserSession
from namiar.clock import get_current_time
from namiar.notifications.models import PushDevice
from tests.factories import create_authorization_headers, create_user


@pytest.fixture
def push_gateway(session_factory):
    return RecordingPushGateway(session_factory)


async def register_token(client, token, headers=None):
    body = {"token": token, "platform": "ios"}
    response = await client.put("/push-device", json=body, headers=headers)
    assert response.status_code == 204, response.text


async def list_tokens(session):
    return sorted(await session.scalars(select(PushDevice.token)))


async def test_registered_device_receives_a_push(client, user, push_gateway):
    await register_token(client, "phone")

    await push_gateway.send_notification(user_id=user.id, text="Nowe przetargi")

    assert push_gateway.sends == [(user.id, "Nowe przetargi")]


async def test_token_belongs_to_the_account_that_registered_it_last(
    client, session, settings, user, push_gateway
):
    other_user = await create_user(session)
    await register_token(client, "phone")
    other_headers = await create_authorization_headers(session, other_user, settings)
    await register_token(client, "phone", other_headers)

    for recipient in (user, other_user):
        await push_gateway.send_notification(user_id=recipient.id, text="Nowe przetargi")

    assert [send.user_id for send in push_gateway.sends] == [other_user.id]


async def test_new_token_replaces_the_sessions_previous_token(client, session):
    await register_token(client, "previous")
    await register_token(client, "rotated")

    assert await list_tokens(session) == ["rotated"]


async def test_concurrent_registrations_leave_one_token(client, session):
    await asyncio.gather(*(register_token(client, f"token-{index % 3}") for index in range(6)))

    assert len(await list_tokens(session)) == 1


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "/push-device"), ("POST", "/auth/signout")]
)
async def test_only_this_sessions_device_is_removed(client, session, settings, user, method, path):
    await register_token(client, "phone")
    tablet_headers = await create_authorization_headers(session, user, settings)
    await register_token(client, "tablet", tablet_headers)

    await client.request(method, path)

    assert await list_tokens(session) == ["tablet"]


async def test_expired_session_receives_no_push(client, session, user, push_gateway):
    await register_token(client, "phone")
    await session.execute(update(UserSession).values(expires_at=get_current_time()))
    await session.commit()

    await push_gateway.send_notification(user_id=user.id, text="Nowe przetargi")

    assert push_gateway.sends == []


@pytest.mark.parametrize("push_gateway", [None])
async def test_registration_is_refused_without_a_gateway(client):
    response = await client.put("/push-device", json={"token": "phone", "platform": "android"})

    assert (response.status_code, response.json()["code"]) == (503, "push_unavailable")
