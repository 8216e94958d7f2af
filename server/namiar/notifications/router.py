from fastapi import APIRouter

from namiar.accounts.dependencies import CurrentPrincipal
from namiar.dependencies import ServicesDependency, SessionDependency
from namiar.errors import DomainError, ErrorCode
from namiar.notifications.devices import delete_session_device
from namiar.notifications.schemas import PushRegistration

router = APIRouter(tags=["notifications"])


@router.put("/push-device", status_code=204)
async def register_push_device(
    body: PushRegistration,
    principal: CurrentPrincipal,
    session: SessionDependency,
    services: ServicesDependency,
) -> None:
    if services.push_gateway is None:
        raise DomainError(ErrorCode.PUSH_UNAVAILABLE, "PUSH_GATEWAY_URL is not set")
    # The gateway uses its own connection. Requests that held two could exhaust the pool.
    await session.commit()
    await services.push_gateway.register_device(
        user_id=principal.user.id,
        session_id=principal.user_session.id,
        token=body.token,
        platform=body.platform,
    )


@router.delete("/push-device", status_code=204)
async def unregister_push_device(principal: CurrentPrincipal, session: SessionDependency) -> None:
    await delete_session_device(session, session_id=principal.user_session.id)
