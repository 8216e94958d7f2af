import asyncio
import json
from unittest.mock import ANY

import httpx
import pytest
from pydantic import SecretStr

from namiar.accounts.sessions import create_user_session
from namiar.notifications import gorush
from namiar.notifications.interfaces import PushError

IOS_TOKEN = "0123456789abcdef" * 4
ANDROID_TOKEN = "instance:APA91b-android-registration-token"
TEXT = "3 nowe przetargi pasują do Twojego profilu"


@pytest.fixture
def route(respx_mock):
    return respx_mock.post("https://relay.example/api/push")


@pytest.fixture
async def gateway(session_factory):
    async with httpx.AsyncClient() as http_client:
        yield gorush.GorushPushGateway(
            http_client=http_client,
            session_factory=session_factory,
            base_url="https://relay.example/",
            token=SecretStr("key"),
            ios_topic="pl.namiar.app",
        )


@pytest.fixture
async def devices(gateway, session, user):
    for platform, token in [("ios", IOS_TOKEN), ("android", ANDROID_TOKEN)]:
        user_session = await create_user_session(session, user_id=user.id)
        await session.commit()
        await gateway.register_device(
            user_id=user.id, session_id=user_session.id, token=token, platform=platform
        )


def build_responder(errors_by_token):
    """Return a respx side effect that replies as gorush does in sync mode, with masked tokens."""

    def build_response(request):
        notifications = json.loads(request.content)["notifications"]
        logs = [
            {
                "notif_id": notification["notif_id"],
                "type": "failed-push",
                "token": f"**********{token[10:-10]}**********",
                "message": notification["message"],
                "error": errors_by_token[token],
            }
            for notification in notifications
            for token in notification["tokens"]
            if token in errors_by_token
        ]
        body = {"counts": len(notifications), "logs": logs, "success": "ok"}
        return httpx.Response(200, json=body)

    return build_response


async def list_tokens(gateway, user):
    return {device.token for device in await gateway.list_devices(user_id=user.id)}


async def test_one_request_addresses_each_platform_in_its_format(gateway, route, user, devices):
    route.mock(side_effect=build_responder({}))

    await gateway.send_notification(user_id=user.id, text=TEXT)

    [call] = route.calls
    notifications = json.loads(call.request.content)["notifications"]
    common_fields = {"notif_id": ANY, "title": "Namiar", "message": TEXT}
    assert call.request.headers["Authorization"] == "Bearer key"
    assert sorted(notifications, key=lambda notification: notification["platform"]) == [
        {**common_fields, "platform": 1, "tokens": [IOS_TOKEN], "topic": "pl.namiar.app"},
        {
            **common_fields,
            "platform": 2,
            "tokens": [ANDROID_TOKEN],
            "android": {"notification": {"channel_id": "matches"}},
        },
    ]


async def test_account_without_devices_causes_no_request(gateway, respx_mock, user):
    await gateway.send_notification(user_id=user.id, text=TEXT)

    assert not respx_mock.calls


@pytest.mark.parametrize(
    ("token", "error"),
    [(IOS_TOKEN, "Unregistered"), (ANDROID_TOKEN, "Requested entity was not found.")],
)
async def test_unregistered_token_is_removed(gateway, route, user, devices, token, error):
    route.mock(side_effect=build_responder({token: error}))

    await gateway.send_notification(user_id=user.id, text=TEXT)

    assert await list_tokens(gateway, user) == {IOS_TOKEN, ANDROID_TOKEN} - {token}


@pytest.mark.parametrize("error", ["BadDeviceToken", "ServiceUnavailable", "max capacity reached"])
async def test_other_failure_is_raised_and_keeps_the_token(gateway, route, user, devices, error):
    route.mock(side_effect=build_responder({IOS_TOKEN: error}))

    with pytest.raises(PushError, match=error):
        await gateway.send_notification(user_id=user.id, text=TEXT)

    assert await list_tokens(gateway, user) == {IOS_TOKEN, ANDROID_TOKEN}


async def test_error_message_contains_no_device_token(gateway, route, user, devices):
    error = f'Post "https://apns.example/3/device/{IOS_TOKEN}": i/o timeout'
    route.mock(side_effect=build_responder({IOS_TOKEN: error}))

    with pytest.raises(PushError, match="i/o timeout") as raised:
        await gateway.send_notification(user_id=user.id, text=TEXT)

    assert IOS_TOKEN not in str(raised.value)


@pytest.mark.parametrize(
    ("outcome", "expected_message"),
    [
        (httpx.Response(401), "status_code=401"),
        (httpx.Response(200, html="<h1>Welcome</h1>"), "reply lacks"),
        (httpx.Response(200, json={"counts": 1, "logs": []}), "accepted 1 of 2"),
        (httpx.ConnectError, "ConnectError"),
    ],
)
async def test_failed_request_is_raised_without_a_retry(
    gateway, route, user, devices, outcome, expected_message
):
    route.mock(side_effect=[outcome])

    with pytest.raises(PushError, match=expected_message):
        await gateway.send_notification(user_id=user.id, text=TEXT)

    assert route.call_count == 1


async def test_slow_relay_times_out(gateway, route, user, devices, monkeypatch):
    async def wait_indefinitely(request):
        await asyncio.Event().wait()

    monkeypatch.setattr(gorush, "REQUEST_TIMEOUT_SECONDS", 0.01)
    route.mock(side_effect=wait_indefinitely)

    with pytest.raises(PushError, match="TimeoutError"):
        await gateway.send_notification(user_id=user.id, text=TEXT)
