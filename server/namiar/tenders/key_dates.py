"""The last days to send questions and to order the bid security transfer.

Days are Europe/Warsaw days, and a day that is not a working day rounds to the earlier one.
"""

from datetime import date, datetime, timedelta
from functools import lru_cache

import holidays

from namiar.clock import get_warsaw_date

# Prawo zamówień publicznych, art. 284 ust. 2.
QUESTION_PERIOD = timedelta(days=4)
ONE_DAY = timedelta(days=1)

_POLISH_HOLIDAYS = holidays.country_holidays("PL")


def get_questions_due_date(earliest_deadline_at: datetime) -> date:
    """`earliest_deadline_at` is the earliest deadline that the tender has had.

    An extension does not move the last day for questions (art. 284 ust. 5).
    """
    return _round_down_to_working_day(get_warsaw_date(earliest_deadline_at) - QUESTION_PERIOD)


def get_bid_security_due_date(deadline_at: datetime) -> date:
    """A transfer ordered on the deadline's day can reach the authority after the deadline."""
    return _round_down_to_working_day(get_warsaw_date(deadline_at) - ONE_DAY)


@lru_cache(maxsize=1024)
def _round_down_to_working_day(day: date) -> date:
    while not _POLISH_HOLIDAYS.is_working_day(day):
        day -= ONE_DAY
    return day
