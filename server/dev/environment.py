"""The production services with stand-ins for mail, push, entitlements and the bulletin."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, replace

from sqlalchemy import select

from dev.stand_ins.bulletin import BulletinStandIn
from dev.stand_ins.entitlements import FakeEntitlementService
from dev.stand_ins.mailer import PrintingMailer
from dev.stand_ins.push import RecordingPushGateway
from namiar.accounts.models import User
from namiar.ai.client import AiClient
from namiar.database import SessionFactory, open_database
from namiar.jobs.daily import run_daily_job
from namiar.plans.interfaces import Entitlement
from namiar.plans.models import CachedEntitlement
from namiar.production import open_services
from namiar.services import Services
from namiar.settings import Settings


@dataclass(frozen=True, kw_only=True)
class DevEnvironment:
    """`bulletin` is `None` when `settings.bulletin_url` is not the stand-in's address."""

    settings: Settings
    session_factory: SessionFactory
    services: Services
    bulletin: BulletinStandIn | None
    mailer: PrintingMailer
    push_gateway: RecordingPushGateway
    entitlement_service: FakeEntitlementService

    def replace_ai_client(self, ai_client: AiClient) -> "DevEnvironment":
        return replace(self, services=replace(self.services, ai_client=ai_client))

    async def run_daily_job(self) -> None:
        await run_daily_job(
            session_factory=self.session_factory, services=self.services, settings=self.settings
        )


@asynccontextmanager
async def open_environment(
    settings: Settings, *, bulletin: BulletinStandIn | None
) -> AsyncIterator[DevEnvironment]:
    async with (
        open_database(settings) as session_factory,
        open_services(settings, session_factory) as production_services,
    ):
        mailer = PrintingMailer()
        push_gateway = RecordingPushGateway(session_factory)
        entitlement_service = await _restore_entitlement_service(session_factory)
        yield DevEnvironment(
            settings=settings,
            session_factory=session_factory,
            services=replace(
                production_services,
                mailer=mailer,
                push_gateway=push_gateway,
                entitlement_service=entitlement_service,
            ),
            bulletin=bulletin,
            mailer=mailer,
            push_gateway=push_gateway,
            entitlement_service=entitlement_service,
        )


async def _restore_entitlement_service(session_factory: SessionFactory) -> FakeEntitlementService:
    """Fill the in-memory fake from the cached entitlements, so that plans survive a restart."""
    service = FakeEntitlementService()
    statement = select(User.email, CachedEntitlement).join_from(User, CachedEntitlement)
    async with session_factory() as session:
        for email, cached_entitlement in await session.execute(statement):
            service.entitlements_by_email[email] = Entitlement.model_validate(cached_entitlement)
    return service
