import pytest

from namiar.cpv.schemas import CpvEntry
from namiar.cpv.service import describe_cpv_codes
from namiar.cpv.vocabulary import CATEGORIES_BY_DIGITS, get_cpv_label, get_cpv_prefix
from namiar.language import Language


def test_vocabulary_has_every_code_of_cpv_2008():
    assert len(CATEGORIES_BY_DIGITS) == 9454


@pytest.mark.parametrize("code", ["45233140-2", "45233140"])
def test_label_is_found_with_or_without_check_digit(code):
    assert get_cpv_label(code, Language.POLISH) == "Roboty drogowe"


def test_unknown_code_has_no_label():
    assert get_cpv_label("99999999-9", Language.POLISH) is None


@pytest.mark.parametrize(
    ("code", "expected_prefix"), [("45230000-8", "4523"), ("30000000-9", "30"), ("03100000", "031")]
)
def test_prefix_keeps_the_significant_digits(code, expected_prefix):
    assert get_cpv_prefix(code) == expected_prefix


def test_codes_are_described_in_the_given_language():
    entries = describe_cpv_codes(["45233140-2"], Language.ENGLISH)

    assert entries == [CpvEntry(code="45233140-2", label="Roadworks")]


def test_unknown_code_is_described_with_an_empty_label():
    entries = describe_cpv_codes(["99999999-9"], Language.POLISH)

    assert entries == [CpvEntry(code="99999999-9", label="")]
