from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from namiar.bulletin.parsing.amounts import AMOUNT_LIMIT, parse_amount
from namiar.bulletin.parsing.bid_security import parse_bid_security
from namiar.bulletin.parsing.number_words import parse_number_words


@st.composite
def generate_typed_amounts(draw):
    """Generate an amount together with one way to type it."""
    amount = draw(st.decimals(min_value=1, max_value=10**9, places=2))
    thousands_separator = draw(st.sampled_from(["", " ", ".", ". "]))
    decimal_separator = draw(st.sampled_from([",", ".", ", "]))
    currency = draw(st.sampled_from([" zł", "zł", " PLN", " złotych", ".zł", " ZŁ", ",- zł"]))
    integer, fraction = f"{amount:,.2f}".split(".")
    text = integer.replace(",", thousands_separator)
    if fraction != "00" or draw(st.booleans()):
        text += decimal_separator + fraction
    return amount, text + currency


@given(generate_typed_amounts())
def test_every_typed_format_gives_the_same_amount(typed_amount):
    expected, text = typed_amount

    assert parse_amount(text) == expected


@given(generate_typed_amounts())
def test_every_typed_format_is_found_in_a_sentence(typed_amount):
    expected, text = typed_amount

    bid_security = parse_bid_security(f"1. Wadium wynosi {text}. 2. Forma dowolna.", lot_numbers=[])

    assert bid_security.amount == expected


@given(st.lists(generate_typed_amounts(), min_size=2, max_size=12), st.sampled_from([": ", " - "]))
def test_every_typed_format_is_assigned_to_its_lot(typed_amounts, separator):
    lots = dict(enumerate(typed_amounts, start=1))
    text = "\n".join(f"Część {number}{separator}{typed}" for number, (_, typed) in lots.items())

    bid_security = parse_bid_security(text, lot_numbers=list(lots))

    assert bid_security.amounts_by_lot == {number: amount for number, (amount, _) in lots.items()}


@given(st.text() | st.text("0123456789 .,"), st.sampled_from(["", " zł", " mln zł"]))
def test_any_text_gives_none_or_an_amount_that_fits_the_column(text, suffix):
    amount = parse_amount(text + suffix)

    assert amount is None or (0 <= amount < AMOUNT_LIMIT and amount == round(amount, 2))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("120500,6 PLN", "120500.60"),
        ("64000", "64000"),
        ("50.000", "50000"),
        ("1,250,000.50 PLN", "1250000.50"),
        ("150 tys. zł", "150000"),
        ("1,5 mln zł", "1500000"),
    ],
)
def test_parses_amount(text, expected):
    assert parse_amount(text) == Decimal(expected)


@pytest.mark.parametrize(
    "text", ["", "1200 EUR", "5,000", "10 000,000", "12 34", "1 0000", "007", "9" * 15, "-5"]
)
def test_rejects_foreign_ambiguous_or_malformed_amount(text):
    assert parse_amount(text) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tysiąc sto złotych 00/100", 1100),
        ("Dwadzieścia trzy tysiące czterysta 00/100 zł", 23400),
        ("jeden milion dwiescie tysiecy PLN", 1_200_000),
        ("dziesiec tysięcyy złotych", None),
        ("przelewem", None),
    ],
)
def test_parses_number_words(text, expected):
    assert parse_number_words(text) == expected
