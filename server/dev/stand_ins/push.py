from typing import NamedTuple
from uuid import UUID

from namiar.database import SessionFactory
from namiar.notifications.devices import DeviceRegistry


class RecordedSend(NamedTuple):
    user_id: UUID
    text: str


class RecordingPushGateway(DeviceRegistry):
    """Prints each push and records it in `sends`. An account without a device receives none."""

    def __init__(self, session_factory: SessionFactory) -> None:
        super().__init__(session_factory)
        self.sends: list[RecordedSend] = []

    async def send_notification(self, *, user_id: UUID, text: str) -> None:
        devices = await self.list_devices(user_id=user_id)
        if devices:
            self.sends.append(RecordedSend(user_id, text))
            print(f"Push to user_id={user_id}, device_count={len(devices)}: {text}", flush=True)
