import unicodedata

import pytest

from namiar.cpv.vocabulary import get_cpv_category
from namiar.input_limits import KEYWORD_MAX_LENGTH, KEYWORD_MIN_LENGTH
from namiar.language import Language
from namiar.relevance.glossary import TOPICS
from namiar.relevance.language_detection import detect_language
from namiar.relevance.words import POLISH_WORDS


@pytest.mark.parametrize(
    "forms",
    [
        "droga dróg drogi drodze drogach drogowych",
        "sprzątanie sprzątania SPRZATANIU sprzątamy sprzątająca",
        "okno okien oknami okienna",
        "mebel meble mebli meblowa",
        "posiłek posiłki posiłków",
        "ulotka ulotek ulotce",
        "wentylacja wentylacji wentylacyjnych",
        "system systemu systemem systemów",
        "wynajem wynajmu najem",
        "pralnia pralniczych",
        "zieleń zieleni " + unicodedata.normalize("NFD", "zielenią"),
    ],
)
def test_forms_of_a_word_share_a_stem(forms):
    assert len(set(POLISH_WORDS.stem_text(forms))) == 1


@pytest.mark.parametrize(
    "words",
    ["sprzątanie sprzęt", "szkoła szkolenie", "drzwi drzewa", "drób drobny", "druk drukarka"],
)
def test_similar_words_have_different_stems(words):
    assert len(set(POLISH_WORDS.stem_text(words))) == 2


@pytest.mark.parametrize(
    ("text", "expected_subject"),
    [
        ("Dostawa żwiru na remont dróg", "dostawa żwiru"),
        ("Roboty w zakresie odwodnienia", "roboty zakresie odwodnienia"),
        ("Kosimy trawę w parkach, sadzimy krzewy", "koszenie trawy sadzenie krzewów"),
    ],
)
def test_subject_excludes_prepositional_modifiers(text, expected_subject):
    parsed_text = POLISH_WORDS.parse_text(text)

    subject = [parsed_text.stems[position] for position in sorted(parsed_text.subject_positions)]
    assert subject == POLISH_WORDS.stem_text(expected_subject)


@pytest.mark.parametrize(
    ("text", "expected_language"),
    [
        ("Sprzatamy biura", Language.POLISH),
        ("We clean offices", Language.ENGLISH),
        ("roofing", Language.ENGLISH),
        ("", Language.POLISH),
    ],
)
def test_language_is_detected(text, expected_language):
    assert detect_language(text) == expected_language


def test_glossary_codes_exist():
    codes = [code for topic in TOPICS for code in topic.cpv_codes]

    assert [get_cpv_category(code).code for code in codes] == codes


def test_glossary_keywords_are_valid_in_a_profile():
    invalid_keywords = [
        keyword
        for topic in TOPICS
        for keyword in topic.keywords
        if not KEYWORD_MIN_LENGTH <= len(keyword) <= KEYWORD_MAX_LENGTH or "," in keyword
    ]

    assert invalid_keywords == []
