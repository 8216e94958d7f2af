from typing import Annotated

from pydantic import Field

from namiar.notifications.interfaces import DevicePlatform
from namiar.schemas import ApiModel


class PushRegistration(ApiModel):
    """`token` is the native APNs or FCM device token."""

    token: Annotated[str, Field(max_length=1000, pattern=r"^[!-~]+$")]
    platform: DevicePlatform
