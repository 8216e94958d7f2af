from uuid import UUID

from namiar.plans.interfaces import FREE_ENTITLEMENT, Entitlement, EntitlementStatus, PlanName

STANDARD_ENTITLEMENT = Entitlement(plan=PlanName.STANDARD, status=EntitlementStatus.ACTIVE)


class FakeEntitlementService:
    """Returns the entitlement that is set for an e-mail address, and the free plan otherwise."""

    def __init__(self) -> None:
        self.entitlements_by_email: dict[str, Entitlement] = {}

    async def get_entitlement(
        self, *, user_id: UUID, email: str, email_verified: bool
    ) -> Entitlement:
        return self.entitlements_by_email.get(email, FREE_ENTITLEMENT)
