"""The interfaces that deliver e-mail and push notifications."""

from email.message import EmailMessage
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID


class MailError(Exception):
    """The mail server did not accept a message."""


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class PushError(Exception):
    """The push relay did not accept a notification."""


class PushGateway(Protocol):
    async def register_device(
        self, *, user_id: UUID, session_id: UUID, token: str, platform: DevicePlatform
    ) -> None: ...

    async def send_notification(self, *, user_id: UUID, text: str) -> None: ...
