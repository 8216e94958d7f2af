from dataclasses import dataclass

from namiar.ai.client import AiClient
from namiar.bulletin.records import BulletinClient
from namiar.notifications.interfaces import Mailer, PushGateway
from namiar.plans.interfaces import EntitlementService


@dataclass(frozen=True, kw_only=True)
class Services:
    """The external services that an entry point injects. `None` means not configured."""

    ai_client: AiClient
    bulletin_client: BulletinClient
    mailer: Mailer | None
    push_gateway: PushGateway | None
    entitlement_service: EntitlementService | None
