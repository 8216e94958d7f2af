from datetime import date

from namiar.schemas import ApiModel


class MatchStatus(ApiModel):
    """Counts for the Europe/Warsaw day `quota_date`.

    `daily_limit` is null on Standard. `checked_tender_count` is the number of tenders compared
    with the profile on the latest day with a check, and null while nothing is imported.
    `is_recheck_offered` is true from an upgrade until the next check of all open tenders.
    """

    quota_date: date
    visible_count: int
    hidden_count: int
    daily_limit: int | None
    checked_tender_count: int | None
    is_checking: bool
    is_recheck_offered: bool
