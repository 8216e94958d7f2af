from datetime import timedelta
from uuid import uuid4

import pytest

from namiar.accounts.sessions import SESSION_LIFETIME
from namiar.clock import get_current_time
from namiar.events.publisher import broadcast_event, publish_event
from namiar.events.schemas import EventType
from tests.accounts.requests import NEW_PASSWORD, sign_in_by_link
from tests.events.sockets import (
    open_authenticated_socket,
    open_socket,
    receive_close_code,
    receive_event,
    send_token,
)
from tests.factories import create_authorization_headers, create_user
from tests.servers import wait_until


@pytest.fixture
async def socket(base_url, client):
    """A WebSocket with the token of `client`."""
    async with open_authenticated_socket(base_url, client.headers) as socket:
        yield socket


async def commit_event(session, event_type, *user_ids):
    await publish_event(session, event_type=event_type, user_ids=user_ids)
    await session.commit()


async def test_event_reaches_every_socket_of_the_account(base_url, socket, session, user, settings):
    headers = await create_authorization_headers(session, user, settings)

    async with open_authenticated_socket(base_url, headers) as other_socket:
        await commit_event(session, EventType.WORKSPACE_CHANGED, user.id)

        assert await receive_event(socket) == "workspace_changed"
        assert await receive_event(other_socket) == "workspace_changed"


async def test_event_of_another_account_is_not_sent(socket, session, user):
    other_user = await create_user(session)

    await commit_event(session, EventType.WORKSPACE_CHANGED, other_user.id)
    await commit_event(session, EventType.PLAN_CHANGED, user.id)

    assert await receive_event(socket) == "plan_changed"


async def test_event_of_a_rolled_back_transaction_is_not_sent(
    socket, session_factory, session, user
):
    async with session_factory() as failed_session:
        await publish_event(
            failed_session, event_type=EventType.WORKSPACE_CHANGED, user_ids=[user.id]
        )
    await commit_event(session, EventType.PLAN_CHANGED, user.id)

    assert await receive_event(socket) == "plan_changed"


async def test_event_for_a_thousand_accounts_reaches_the_last_one(socket, session, user):
    await commit_event(session, EventType.MATCHES_CHANGED, *(uuid4() for _ in range(999)), user.id)

    assert await receive_event(socket) == "matches_changed"


async def test_broadcast_reaches_the_socket(socket, session):
    await broadcast_event(session, event_type=EventType.TENDERS_CHANGED)
    await session.commit()

    assert await receive_event(socket) == "tenders_changed"


async def test_later_client_messages_are_ignored(socket, session, user):
    await socket.send("ping")
    await socket.send(b"\x00")

    await commit_event(session, EventType.PLAN_CHANGED, user.id)

    assert await receive_event(socket) == "plan_changed"


@pytest.mark.parametrize(
    "message", ["", "hello", "{}", '{"token": "abc"}', '{"token": "ż😀"}', b"\x00"]
)
async def test_first_message_without_a_valid_token_is_refused(base_url, message):
    async with open_socket(base_url) as socket:
        await socket.send(message)

        assert await receive_close_code(socket) == 4401


async def test_socket_without_a_first_message_is_closed(base_url, monkeypatch):
    monkeypatch.setattr("namiar.events.router.AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    async with open_socket(base_url) as socket:
        assert await receive_close_code(socket) == 1013


async def test_revoked_token_is_refused(base_url, client):
    await client.post("/auth/signout")

    async with open_socket(base_url) as socket:
        await send_token(socket, client.headers)

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/auth/signout", None),
        ("PUT", "/account/password", {"newPassword": NEW_PASSWORD}),
        ("DELETE", "/account", None),
    ],
)
async def test_revocation_closes_the_socket(socket, client, method, path, body):
    await client.request(method, path, json=body)

    assert await receive_close_code(socket) == 4401


async def test_first_magic_link_closes_earlier_sockets(socket, anonymous_client, mailer, user):
    await sign_in_by_link(anonymous_client, mailer, email=user.email)

    assert await receive_close_code(socket) == 4401


async def test_sign_out_of_another_session_keeps_the_socket_open(
    socket, client, session, user, settings
):
    headers = await create_authorization_headers(session, user, settings)

    await client.post("/auth/signout", headers=headers)
    await commit_event(session, EventType.PLAN_CHANGED, user.id)

    assert await receive_event(socket) == "plan_changed"


async def test_token_expiry_closes_the_socket(base_url, session, user, settings, time_machine):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    headers = await create_authorization_headers(session, user, settings)
    time_machine.shift(SESSION_LIFETIME - timedelta(milliseconds=200))

    async with open_authenticated_socket(base_url, headers) as socket:
        assert await receive_close_code(socket) == 4401


async def test_disconnection_removes_the_subscription(app, socket):
    hub = app.state.event_hub
    assert len(hub.list_subscriptions()) == 1

    await socket.close()

    await wait_until(lambda: not hub.list_subscriptions())
