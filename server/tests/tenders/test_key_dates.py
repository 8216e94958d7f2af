from datetime import datetime

import pytest

from namiar.tenders.key_dates import get_bid_security_due_date, get_questions_due_date


@pytest.mark.parametrize(
    ("deadline_at", "expected_date"),
    [
        pytest.param("2027-02-12T10:00+01:00", "2027-02-08", id="working day"),
        pytest.param("2027-02-11T10:00+01:00", "2027-02-05", id="Sunday"),
        pytest.param("2027-04-02T10:00+02:00", "2027-03-26", id="Easter Monday"),
        pytest.param("2027-05-31T10:00+02:00", "2027-05-26", id="Corpus Christi"),
        pytest.param("2026-12-28T10:00+01:00", "2026-12-23", id="Christmas Eve"),
        pytest.param("2027-02-11T23:30+00:00", "2027-02-08", id="next day in Warsaw"),
        pytest.param("2026-10-26T23:30+01:00", "2026-10-22", id="end of daylight saving time"),
    ],
)
def test_questions_are_due_on_a_working_day_at_least_4_days_earlier(deadline_at, expected_date):
    assert str(get_questions_due_date(datetime.fromisoformat(deadline_at))) == expected_date


@pytest.mark.parametrize(
    ("deadline_at", "expected_date"),
    [
        pytest.param("2027-02-12T23:00+01:00", "2027-02-11", id="working day"),
        pytest.param("2027-02-15T10:00+01:00", "2027-02-12", id="weekend"),
        pytest.param("2027-01-07T10:00+01:00", "2027-01-05", id="Epiphany"),
        pytest.param("2027-01-04T10:00+01:00", "2026-12-31", id="previous year"),
        pytest.param("2024-12-27T10:00+01:00", "2024-12-24", id="Christmas Eve before 2025"),
        pytest.param("2025-12-29T10:00+01:00", "2025-12-23", id="Christmas Eve from 2025"),
        pytest.param("2027-07-14T22:30+00:00", "2027-07-14", id="next day in Warsaw"),
    ],
)
def test_bid_security_is_due_on_the_previous_working_day(deadline_at, expected_date):
    assert str(get_bid_security_due_date(datetime.fromisoformat(deadline_at))) == expected_date
