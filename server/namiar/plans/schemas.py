from datetime import datetime

from namiar.plans.interfaces import EntitlementStatus, PlanName
from namiar.schemas import ApiModel


class Plan(ApiModel):
    """`name` is the plan in effect now. `daily_match_limit` is null on Standard.

    The `is_…_available` fields are false when the server has no address for that service.
    """

    name: PlanName
    status: EntitlementStatus
    current_period_end: datetime | None
    daily_match_limit: int | None
    is_standard_available: bool
    is_push_available: bool
