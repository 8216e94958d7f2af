"""The metadata of every table. Importing a `models` module registers its tables."""

import namiar.accounts.models
import namiar.awards.models
import namiar.bulletin.models
import namiar.explanations.models
import namiar.jobs.models
import namiar.matching.models
import namiar.notifications.models
import namiar.plans.models
import namiar.profiles.models
import namiar.rate_limits.models
import namiar.tenders.models
import namiar.workspace.models  # noqa: F401
from namiar.database import Base

metadata = Base.metadata
