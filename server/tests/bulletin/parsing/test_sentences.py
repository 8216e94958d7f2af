import pytest

from namiar.bulletin.parsing.sentences import split_sentences


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Remont dachu. Wymiana okien.", ["Remont dachu.", "Wymiana okien."]),
        ("1. Remont przy ul. Polnej im. J. Nowaka.", ["1. Remont przy ul. Polnej im. J. Nowaka."]),
        ("Remont dachu\nszkoły w\nZalesiu", ["Remont dachu szkoły w Zalesiu"]),
        ("Zakres:\na) dach,\n- okna", ["Zakres:", "a) dach,", "- okna"]),
        ("Zakres: 1) dach, 2) okna; drzwi", ["Zakres:", "1) dach,", "2) okna;", "drzwi"]),
        ("Polisa na\n50.000 zł", ["Polisa na 50.000 zł"]),
    ],
)
def test_splits_sentences_and_list_items(text, expected):
    assert split_sentences(text) == expected
