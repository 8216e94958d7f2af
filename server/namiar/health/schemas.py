from datetime import datetime
from typing import Literal

from namiar.schemas import ApiModel


class Health(ApiModel):
    """An unreachable database gives `database_unavailable` instead.

    The import fields are null until a daily import has succeeded.
    """

    database: Literal["ok"]
    last_import_at: datetime | None
    last_import_age_seconds: int | None
