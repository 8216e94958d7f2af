import pytest
from hypothesis import given
from hypothesis import strategies as st

from namiar.ai.lexical import LexicalAiClient
from namiar.cpv.service import normalize_cpv_codes
from namiar.cpv.vocabulary import CATEGORIES_BY_DIGITS
from namiar.relevance.suggestions import (
    SUGGESTED_CODE_MAX_COUNT,
    SUGGESTED_KEYWORD_MAX_COUNT,
    build_suggestion,
)
from namiar.relevance.tender_index import TenderIndex
from tests.relevance.scoring import build_tender

EMPTY_INDEX = TenderIndex([])
LABELS = [label for _, *labels in CATEGORIES_BY_DIGITS.values() for label in labels]


@pytest.mark.parametrize(
    "sentence",
    [
        "We lay asphalt roads and pavements",
        "Kładziemy asfalt na drogach i chodnikach.",
        "KLADZIEMY ASFALT NA DROGACH I CHODNIKACH",
    ],
)
async def test_sentence_gives_polish_keywords_in_dictionary_form(sentence):
    suggestion = await LexicalAiClient().suggest_profile(
        sentence=sentence, tender_index=EMPTY_INDEX
    )

    assert suggestion.keywords[:3] == ["nawierzchnia asfaltowa", "drogi", "chodniki"]


@pytest.mark.parametrize(
    ("sentence", "expected_division"),
    [
        ("Budujemy drogi", "45"),
        ("Projektujemy drogi", "71"),
        ("We design roads", "71"),
        ("Odśnieżamy drogi", "90"),
        ("Sprzedajemy żwir na drogi", "14"),
        ("Sprzedajemy samochody", "34"),
        ("We repair cars", "50"),
        ("Ubezpieczamy samochody", "66"),
        ("We supply medical oxygen", "24"),
        ("We service medical equipment", "50"),
    ],
)
def test_activity_decides_between_trades(sentence, expected_division):
    codes = build_suggestion(sentence, EMPTY_INDEX).cpv_codes

    assert {code[:2] for code in codes} == {expected_division}


def test_every_listed_product_is_suggested():
    suggestion = build_suggestion("Zaopatrujemy rolników w nawozy, nasiona i pasze", EMPTY_INDEX)

    assert suggestion.keywords[:3] == ["nawozy", "nasiona", "pasza"]


@pytest.mark.parametrize(
    ("sentence", "expected_code"),
    [("Usługi budowlane", "45210000-2"), ("Ochrona", "79710000-4"), ("Remonty", "45453000-7")],
)
def test_vague_sentence_gives_the_usual_trade(sentence, expected_code):
    assert build_suggestion(sentence, EMPTY_INDEX).cpv_codes[0] == expected_code


@pytest.mark.parametrize(
    ("sentence", "expected_keyword", "expected_code"),
    [
        ("Jesteśmy producentem flag", "flagi", "35821000-5"),
        ("We sell flags", "flagi", "35821000-5"),
        ("Naprawiamy zegary", "naprawa zegarów", "50432000-2"),
    ],
)
def test_word_outside_the_glossary_is_found_in_labels(sentence, expected_keyword, expected_code):
    assert build_suggestion(sentence, EMPTY_INDEX) == ([expected_keyword], [expected_code])


@pytest.mark.parametrize("sentence", ["Budujemy ścieżki rowerowe", "We build cycle paths"])
def test_specialist_gets_only_its_speciality(sentence):
    assert build_suggestion(sentence, EMPTY_INDEX) == (["ścieżka rowerowa"], ["45233162-2"])


def test_label_of_a_whole_phrase_overrides_a_term_within_it():
    suggestion = build_suggestion("Sprzedajemy soczewki kontaktowe", EMPTY_INDEX)

    assert suggestion == (["soczewki kontaktowe"], ["33731000-3"])


def test_seller_of_goods_gets_no_service():
    codes = build_suggestion("We sell animal feed and meal", EMPTY_INDEX).cpv_codes

    assert codes == ["15700000-5"]


@pytest.mark.parametrize(
    ("sentence", "expected_keywords"),
    [
        ("Szyjemy sztandary i haftujemy naszywki", ["sztandary", "naszywki"]),
        ("Organizujemy pokazy fajerwerków", ["pokazy fajerwerków"]),
        ("Budujemy ekrany akustyczne", ["ekrany akustyczne"]),
    ],
)
def test_unknown_objects_of_a_verb_are_suggested_as_typed(sentence, expected_keywords):
    assert build_suggestion(sentence, EMPTY_INDEX).keywords == expected_keywords


@pytest.mark.parametrize(
    ("sentence", "correct_sentence"),
    [
        ("sprzontanie biur", "sprzątanie biur"),
        ("instalacje elektyczne", "instalacje elektryczne"),
        ("catring for schools", "catering for schools"),
    ],
)
def test_misspelled_trade_is_corrected(sentence, correct_sentence):
    expected_suggestion = build_suggestion(correct_sentence, EMPTY_INDEX)

    assert build_suggestion(sentence, EMPTY_INDEX) == expected_suggestion


def test_word_outside_the_labels_takes_the_codes_of_open_tenders():
    index = TenderIndex([build_tender("Budowa tężni w parku", "45212140-9")])

    assert build_suggestion("Budujemy tężnie", index) == (["tężnie"], ["45212140-9"])


@pytest.mark.parametrize(
    "sentence",
    [
        "",
        "asdf qwerty",
        "123 !!! 🚧",
        "Dzień dobry, jak się masz?",
        "We are a small family company with 20 years of experience",
    ],
)
def test_sentence_without_a_trade_gives_nothing(sentence):
    assert build_suggestion(sentence, EMPTY_INDEX) == ([], [])


def test_firm_location_is_not_a_keyword():
    index = TenderIndex([build_tender("Odśnieżanie Zalesia", "90620000-9")])

    assert build_suggestion("Jesteśmy firmą z Zalesia", index) == ([], [])


def test_suggestion_size_is_limited():
    sentence = "Sprzedajemy mięso, ryby, mleko, jaja, chleb, owoce, soki, miód, lody i słodycze"

    keywords, codes = build_suggestion(sentence, EMPTY_INDEX)

    assert (len(keywords), len(codes)) == (SUGGESTED_KEYWORD_MAX_COUNT, SUGGESTED_CODE_MAX_COUNT)


@given(sentence=st.text() | st.sampled_from(LABELS))
def test_suggested_codes_are_valid_and_distinct(sentence):
    codes = build_suggestion(sentence, EMPTY_INDEX).cpv_codes

    assert normalize_cpv_codes(codes) == codes
