import pytest

from namiar.cpv.service import normalize_cpv_codes
from namiar.cpv.vocabulary import CATEGORIES_BY_DIGITS
from namiar.errors import DomainError, ErrorCode
from namiar.language import Language


@pytest.mark.parametrize(
    "text",
    [
        "45233120-6",
        "45233120",
        "452331206",
        "45233120 – 6",
        "45233120\u00a0\u2011\u00a06",
        "45.23.31.20-6",
        "45 23 31 20-6",
        "45 233 120-6",
        " CPV: 45233120-6. ",
        "12.45233120-6",
        "45233120-6 (Roboty w zakresie budowy dróg)",
    ],
)
def test_every_spelling_gives_the_same_code(text):
    assert normalize_cpv_codes([text]) == ["45233120-6"]


@pytest.mark.parametrize("separator", [",", "; ", "\n", "\r\n- ", "\n2. ", " ", "\t", " - ", " i "])
@pytest.mark.parametrize(
    "codes",
    [("45233120-6", "03220000-9"), ("45233120", "03220000"), ("45.23.31.20", "03.22.00.00")],
)
def test_pasted_list_is_split(codes, separator):
    assert normalize_cpv_codes([separator.join(codes)]) == ["45233120-6", "03220000-9"]


@pytest.mark.parametrize("language", Language)
def test_every_code_can_be_pasted_with_its_label(language):
    categories = CATEGORIES_BY_DIGITS.values()
    lines = [f"{category.code} - {category.get_label(language)}" for category in categories]

    assert normalize_cpv_codes(["\n".join(lines)]) == [category.code for category in categories]


def test_duplicates_collapse():
    assert normalize_cpv_codes(["45233120", "45.23.31.20-6"]) == ["45233120-6"]


def test_blank_text_is_ignored():
    assert normalize_cpv_codes(["", " \n"]) == []


@pytest.mark.parametrize("text", ["99999999-9", "45233120-5", "4523312-6", "45233120-66", "drogi"])
def test_error_names_the_invalid_code(text):
    with pytest.raises(DomainError, match=text) as error:
        normalize_cpv_codes(["03220000-9", text])

    assert error.value.code == ErrorCode.INVALID_CPV_CODE
