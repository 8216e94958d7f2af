import pytest

from namiar.profiles.criteria import split_keywords


@pytest.mark.parametrize(
    "texts",
    [
        ["droga", "kostka brukowa"],
        ["droga,kostka brukowa"],
        [" droga ;  kostka\u00a0 brukowa; "],
        ["droga\r\n\r\nkostka brukowa\n"],
        ["droga\tkostka brukowa"],
        ["- droga\n• kostka brukowa"],
        ["1. droga\n2) kostka brukowa"],
        ['"droga", „kostka brukowa”'],
        ["droga, kostka brukowa, ..."],
    ],
)
def test_pasted_list_equals_separate_keywords(texts):
    assert split_keywords(texts) == ["droga", "kostka brukowa"]


def test_duplicates_collapse_to_the_first_spelling():
    assert split_keywords(["Mała  łódź", "MAŁA ŁÓDŹ", "mala lodz"]) == ["Mała łódź"]


def test_decomposed_diacritics_are_composed():
    assert split_keywords(["dro\u0301g"]) == ["dróg"]


@pytest.mark.parametrize("keyword", ["linia 0,4 kV", "C++", ".NET", "2.5D", "wod.-kan."])
def test_punctuation_of_a_keyword_is_kept(keyword):
    assert split_keywords([keyword]) == [keyword]
