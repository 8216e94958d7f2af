"""Storage of push device tokens, shared by every `PushGateway`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import UserSession
from namiar.clock import get_current_time
from namiar.database import SessionFactory
from namiar.errors import DomainError, ErrorCode
from namiar.notifications.interfaces import DevicePlatform
from namiar.notifications.models import PushDevice

# gorush refuses a request with more than 100 notifications.
NOTIFIED_DEVICE_MAX_COUNT = 100


class DeviceRegistry:
    """The base class of push gateways. Each method is one short transaction."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory

    async def register_device(
        self, *, user_id: UUID, session_id: UUID, token: str, platform: DevicePlatform
    ) -> None:
        """Make `token` the only token of `session_id`, and remove it from any other account."""
        lock_statement = (
            select(UserSession.id)
            .where(UserSession.id == session_id, UserSession.user_id == user_id)
            .with_for_update()
        )
        columns = {"session_id": session_id, "platform": platform}
        async with self._session_factory.begin() as session:
            if await session.scalar(lock_statement) is None:
                raise DomainError(ErrorCode.UNAUTHENTICATED, "session_id is revoked")
            await delete_session_device(session, session_id=session_id)
            await session.execute(
                insert(PushDevice)
                .values(token=token, **columns)
                .on_conflict_do_update(index_elements=[PushDevice.token], set_=columns)
            )

    async def list_devices(self, *, user_id: UUID) -> Sequence[PushDevice]:
        """Return the devices of the account's unexpired sign-ins, newest sign-in first."""
        statement = (
            select(PushDevice)
            .join(UserSession)
            .where(UserSession.user_id == user_id, UserSession.expires_at > get_current_time())
            .order_by(UserSession.expires_at.desc())
            .limit(NOTIFIED_DEVICE_MAX_COUNT)
        )
        async with self._session_factory() as session:
            return (await session.scalars(statement)).all()

    async def delete_devices(self, *, tokens: Sequence[str]) -> None:
        async with self._session_factory.begin() as session:
            await session.execute(delete(PushDevice).where(PushDevice.token.in_(tokens)))


async def delete_session_device(session: AsyncSession, *, session_id: UUID) -> None:
    await session.execute(delete(PushDevice).where(PushDevice.session_id == session_id))
