from datetime import date

import pytest

from namiar.date_range import DateRangeError, parse_date_range


@pytest.fixture(autouse=True)
def _set_current_date(time_machine):
    time_machine.move_to("2027-09-15T12:00:00Z")


@pytest.mark.parametrize(
    "text", ["2027-01-08", "2027-1-8", "2027/01/08", "08.01.2027", "8.1.2027", " 8.01.2027 r. "]
)
def test_each_spelling_gives_the_same_date(text):
    assert parse_date_range(from_text=text, to_text=text) == (date(2027, 1, 8), date(2027, 1, 8))


@pytest.mark.parametrize(
    "text", ["01/08/2027", "08-01-2027", "8.1.27", "0027-01-08", "wczoraj", ""]
)
def test_ambiguous_date_is_refused(text):
    with pytest.raises(DateRangeError, match=r"^--from: .* write YYYY-MM-DD or DD\.MM\.YYYY$"):
        parse_date_range(from_text=text, to_text="2027-09-01")


def test_nonexistent_date_is_refused():
    with pytest.raises(DateRangeError, match=r"^--to: '30\.02\.2027' is not a date"):
        parse_date_range(from_text="1.2.2027", to_text="30.02.2027")


def test_reversed_range_is_refused():
    with pytest.raises(DateRangeError, match="--from: 2027-02-01 is later than --to 2027-01-02"):
        parse_date_range(from_text="1.2.2027", to_text="2.1.2027")


def test_range_in_the_future_is_refused():
    with pytest.raises(DateRangeError, match="--from: 2027-09-16 is in the future"):
        parse_date_range(from_text="16.9.2027", to_text="17.9.2027")


def test_range_ends_at_the_current_date():
    assert parse_date_range(from_text="1.9.2027", to_text="30.9.2027")[1] == date(2027, 9, 15)
