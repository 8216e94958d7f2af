"""The `PushGateway` for a gorush relay (https://github.com/appleboy/gorush).

gorush lists failed deliveries in its reply only with `core.sync: true`. Without that setting
pushes are delivered, but failures are not reported and unregistered tokens are not removed.
"""

import asyncio
from collections.abc import Sequence
from uuid import UUID

import httpx
from pydantic import BaseModel, SecretStr, ValidationError

from namiar.database import SessionFactory
from namiar.notifications.devices import DeviceRegistry
from namiar.notifications.interfaces import DevicePlatform, PushError
from namiar.notifications.models import PushDevice

REQUEST_TIMEOUT_SECONDS = 10
NOTIFICATION_TITLE = "Namiar"
ANDROID_CHANNEL_ID = "matches"
IOS_PLATFORM_CODE = 1
ANDROID_PLATFORM_CODE = 2

# gorush forwards the APNs reason or the FCM message as text. `BadDeviceToken` is excluded:
# APNs also returns it for valid tokens when the relay uses the wrong APNs environment.
UNREGISTERED_TOKEN_ERRORS = frozenset(
    {"Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found."}
)


class DeliveryFailure(BaseModel):
    notif_id: str = ""
    error: str


class PushReply(BaseModel):
    """`counts` excludes the notifications for a platform that the relay has disabled."""

    counts: int
    logs: list[DeliveryFailure]


class GorushPushGateway(DeviceRegistry):
    def __init__(
        self,
        *,
        http_client: httpx.AsyncClient,
        session_factory: SessionFactory,
        base_url: str,
        token: SecretStr | None,
        ios_topic: str,
    ) -> None:
        super().__init__(session_factory)
        self._http_client = http_client
        self._url = f"{base_url.rstrip('/')}/api/push"
        self._headers = {"Authorization": f"Bearer {token.get_secret_value()}"} if token else {}
        self._ios_topic = ios_topic

    async def send_notification(self, *, user_id: UUID, text: str) -> None:
        """Send `text` to the account's devices. Raise `PushError` if a registered one fails."""
        devices = await self.list_devices(user_id=user_id)
        if not devices:
            return
        reply = await self._post_notifications(
            [self._build_notification(device, text) for device in devices]
        )

        unregistered_ids = {
            failure.notif_id for failure in reply.logs if failure.error in UNREGISTERED_TOKEN_ERRORS
        }
        if unregistered_ids:
            await self.delete_devices(
                tokens=[
                    device.token
                    for device in devices
                    if _get_notification_id(device) in unregistered_ids
                ]
            )

        errors = {failure.error for failure in reply.logs} - UNREGISTERED_TOKEN_ERRORS
        if errors:
            raise PushError(_redact_tokens(f"gorush reported errors={sorted(errors)}", devices))
        if reply.counts < len(devices):
            raise PushError(
                f"gorush accepted {reply.counts} of {len(devices)} notifications: "
                "check its ios.enabled and android.enabled settings"
            )

    def _build_notification(self, device: PushDevice, text: str) -> dict[str, object]:
        notification = {
            "notif_id": _get_notification_id(device),
            "tokens": [device.token],
            "title": NOTIFICATION_TITLE,
            "message": text,
        }
        if device.platform == DevicePlatform.IOS:
            return {**notification, "platform": IOS_PLATFORM_CODE, "topic": self._ios_topic}
        # On Android `topic` is a broadcast target, so it must stay unset.
        return {
            **notification,
            "platform": ANDROID_PLATFORM_CODE,
            "android": {"notification": {"channel_id": ANDROID_CHANNEL_ID}},
        }

    async def _post_notifications(self, notifications: list[dict[str, object]]) -> PushReply:
        try:
            # httpx's timeout applies to each read, so it does not bound the whole request.
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                response = await self._http_client.post(
                    self._url,
                    json={"notifications": notifications},
                    headers=self._headers,
                    timeout=None,
                )
        except (httpx.HTTPError, TimeoutError) as error:
            raise PushError(f"gorush request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise PushError(f"gorush returned status_code={response.status_code}")
        try:
            return PushReply.model_validate_json(response.content)
        except ValidationError:
            # The validation error quotes the reply, which can contain device tokens.
            raise PushError("gorush reply lacks valid `counts` and `logs` fields") from None


def _get_notification_id(device: PushDevice) -> str:
    """gorush masks the tokens in `logs` by default, so `notif_id` identifies the device."""
    return str(device.session_id)


def _redact_tokens(message: str, devices: Sequence[PushDevice]) -> str:
    """An APNs transport error quotes the request URL, which ends with the device token."""
    for device in devices:
        message = message.replace(device.token, "[token]")
    return message
