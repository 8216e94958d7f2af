import pytest

from namiar.accounts.sessions import revoke_all_sessions
from namiar.app import create_app
from namiar.events.publisher import publish_event
from namiar.events.schemas import EventType
from tests.accounts.requests import get_error
from tests.database_proxy import open_database_proxy
from tests.events.sockets import (
    open_authenticated_socket,
    open_socket,
    receive_close_code,
    receive_event,
    send_token,
)

CHANGE_EVENTS = set(EventType) - {EventType.READY}


@pytest.fixture
async def proxy(database_url):
    async with open_database_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture
async def app(proxy, settings, services, session_factory, monkeypatch):
    """An API that connects through `proxy`. The `session` fixture connects directly."""
    monkeypatch.setattr("namiar.events.listener.RECONNECT_INTERVAL_SECONDS", 0.05)
    app = create_app(settings.model_copy(update={"database_url": proxy.database_url}), services)
    async with app.router.lifespan_context(app):
        yield app


async def receive_refetch_events(socket):
    return {await receive_event(socket) for _ in CHANGE_EVENTS}


@pytest.mark.parametrize("path", ["/account", "/health"])
async def test_request_during_an_outage_gets_503(client, proxy, path):
    proxy.stop_listening()

    assert get_error(await client.get(path)) == (503, "database_unavailable")


async def test_first_request_after_a_restart_succeeds(client, proxy):
    await client.get("/account")

    proxy.stop_listening()
    await proxy.start_listening()

    assert (await client.get("/account")).status_code == 200


async def test_socket_opened_during_an_outage_is_told_to_retry(base_url, client, proxy):
    proxy.stop_listening()

    async with open_socket(base_url) as socket:
        await send_token(socket, client.headers)

        assert await receive_close_code(socket) == 1013


async def test_restart_makes_open_sockets_refetch_everything(base_url, client, proxy):
    async with open_authenticated_socket(base_url, client.headers) as socket:
        proxy.stop_listening()
        await proxy.start_listening()

        assert await receive_refetch_events(socket) == CHANGE_EVENTS


async def test_events_are_delivered_again_after_a_restart(base_url, client, proxy, session, user):
    async with open_authenticated_socket(base_url, client.headers) as socket:
        proxy.stop_listening()
        await proxy.start_listening()
        await receive_refetch_events(socket)

        await publish_event(session, event_type=EventType.PLAN_CHANGED, user_ids=[user.id])
        await session.commit()

        assert await receive_event(socket) == "plan_changed"


async def test_revocation_missed_during_an_outage_closes_the_socket(
    base_url, client, proxy, session, user
):
    async with open_authenticated_socket(base_url, client.headers) as socket:
        proxy.stop_listening()
        await revoke_all_sessions(session, user_id=user.id)
        await session.commit()
        await proxy.start_listening()

        assert await receive_close_code(socket) == 4401
