from dataclasses import replace

import pytest

from namiar.ai.client import REASON_MAX_LENGTH
from namiar.ai.lexical import LexicalAiClient
from namiar.cpv.vocabulary import CATEGORIES_BY_DIGITS
from namiar.language import Language
from namiar.relevance.candidates import MATCH_MIN_SCORE, Candidate, MatchingProfile
from tests.relevance.scoring import ROAD_PROFILE, build_food_tender, build_tender, find_candidates


async def get_reason(profile, tender, score=80):
    [candidate] = find_candidates(profile, tender)
    candidates = [candidate._replace(lexical_score=score)]
    [result] = await LexicalAiClient().score_tenders(profile=profile, candidates=candidates)
    return result.reason


async def test_reason_starts_with_the_keywords_in_the_title():
    reason = await get_reason(ROAD_PROFILE, build_tender("Przebudowa drogi z chodnikiem"))

    assert reason == "Przebudowa drogi i chodnik, jak w Twoim profilu; kod CPV z Twojego profilu."


async def test_strong_match_is_called_a_speciality():
    reason = await get_reason(ROAD_PROFILE, build_tender("Przebudowa drogi"), score=90)

    assert reason == "Przebudowa drogi to Twoja specjalność; kod CPV z Twojego profilu."


async def test_weak_match_asks_for_a_check_of_the_scope():
    reason = await get_reason(ROAD_PROFILE, build_tender("Budowa chodnika"), score=62)

    assert reason == "Chodnik, jak w Twoim profilu; sprawdź, czy odpowiada Ci cały zakres."


async def test_reason_adds_the_keywords_that_only_the_scope_has():
    reason = await get_reason(ROAD_PROFILE, build_tender("Przebudowa drogi", scope="Z chodnikiem."))

    assert reason == "Przebudowa drogi, jak w Twoim profilu; w zakresie także chodnik."


async def test_reason_does_not_claim_a_keyword_whose_words_belong_to_other_phrases():
    tender = build_tender("Remont drogi gminnej i przebudowa wiaduktu")

    assert await get_reason(ROAD_PROFILE, tender) == (
        "Roboty w zakresie budowy dróg – kod CPV z Twojego profilu."
    )


async def test_single_word_in_the_title_is_joined_by_a_keyword_of_the_scope():
    tender = build_tender("Budowa chodnika", scope="Przebudowa drogi.")

    reason = await get_reason(ROAD_PROFILE, tender, score=90)

    assert reason.startswith("Chodnik i przebudowa drogi to Twoja specjalność")


async def test_english_reason_quotes_the_polish_keyword():
    profile = replace(ROAD_PROFILE, language=Language.ENGLISH)

    reason = await get_reason(profile, build_tender("Budowa chodnika", "45233161-5"))

    assert reason == "About “chodnik”, as in your profile; a CPV code close to yours."


async def test_reason_names_a_keyword_in_the_scope():
    tender = build_tender("Remont ulicy Polnej", scope="Ułożenie chodników.")

    reason = await get_reason(MatchingProfile(keywords=("chodnik",)), tender)

    assert reason == "Chodnik w zakresie zamówienia."


@pytest.mark.parametrize(
    ("lot_titles", "expected_reason"),
    [
        (["Nabiał", "Pieczywo"], "Pieczywo w części 2."),
        (["Pieczywo żytnie", "Nabiał", "Pieczywo pszenne"], "Pieczywo w częściach 1 i 3."),
        (["Pieczywo"] * 5, "Pieczywo w 5 częściach zamówienia."),
    ],
)
async def test_reason_names_the_fitting_lots(lot_titles, expected_reason):
    profile = MatchingProfile(keywords=("pieczywo",))

    assert await get_reason(profile, build_food_tender(*lot_titles)) == expected_reason


@pytest.mark.parametrize(
    ("profile_code", "expected_reason"),
    [
        ("45233140-2", "Roboty drogowe – kod CPV z Twojego profilu."),
        ("45233000-9", "Roboty drogowe – kod CPV z Twojej kategorii."),
        ("45233120-6", "Roboty drogowe – kod CPV zbliżony do Twojego."),
    ],
)
async def test_reason_without_keywords_starts_with_the_label(profile_code, expected_reason):
    profile = MatchingProfile(cpv_codes=(profile_code,))

    assert await get_reason(profile, build_tender("Remont drogi", "45233140-2")) == expected_reason


async def test_reason_does_not_claim_a_keyword_whose_words_are_far_apart():
    tender = build_tender("Wymiana dachu", "45261210-9", scope="Remont rynien.")

    reason = await get_reason(MatchingProfile(keywords=("remont dachu",)), tender)

    assert reason == "Zakres zbliżony do frazy „remont dachu”."


async def test_reason_mentions_a_selected_region():
    profile = MatchingProfile(keywords=("chodnik",), regions=("PL14",))

    reason = await get_reason(profile, build_tender("Budowa chodnika", voivodeship="PL14"))

    assert reason == "Chodnik, jak w Twoim profilu; zamawiający z Twojego regionu."


async def test_reason_omits_a_keyword_that_a_longer_one_contains():
    profile = MatchingProfile(keywords=("meble", "meble biurowe"))

    reason = await get_reason(profile, build_tender("Dostawa mebli biurowych", "39130000-2"))

    assert reason == "Meble biurowe, jak w Twoim profilu."


async def test_reason_restores_the_diacritics_of_a_known_keyword():
    profile = MatchingProfile(keywords=("zwir",))

    reason = await get_reason(profile, build_tender("Dostawa żwiru", "14212120-7"))

    assert reason == "Żwir, jak w Twoim profilu."


@pytest.mark.parametrize(
    ("keyword", "expected_text"),
    [
        ("BUDOWA CHODNIKA", "budowa chodnika"),
        ("Chodnik", "chodnik"),
        ("OPRAWY LED", "oprawy LED"),
        ("ZRID", "ZRID"),
        ("Polbruk", "Polbruk"),
    ],
)
async def test_reason_keeps_capitals_only_in_acronyms_and_names(keyword, expected_text):
    profile = MatchingProfile(keywords=("droga", keyword))

    reason = await get_reason(profile, build_tender("Remont drogi", scope=keyword))

    assert reason == f"Droga i {expected_text}, jak w Twoim profilu."


async def test_reason_with_the_longest_label_fits_the_limit():
    category = max(CATEGORIES_BY_DIGITS.values(), key=lambda item: len(item.polish_label))
    profile = MatchingProfile(cpv_codes=(category.code,), regions=("PL14",))

    reason = await get_reason(profile, build_tender(category.polish_label, category.code))

    assert len(reason) <= REASON_MAX_LENGTH


async def test_candidate_below_the_match_score_is_omitted():
    candidate = Candidate(build_tender("Budowa szpitala"), MATCH_MIN_SCORE - 1)

    assert await LexicalAiClient().score_tenders(profile=ROAD_PROFILE, candidates=[candidate]) == []
