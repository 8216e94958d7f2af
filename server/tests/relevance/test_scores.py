from dataclasses import replace

import pytest

from namiar.relevance.candidates import MATCH_MIN_SCORE, MatchingProfile
from tests.relevance.scoring import (
    ROAD_PROFILE,
    build_food_tender,
    build_tender,
    compute_score,
    find_candidates,
)


@pytest.mark.parametrize(
    "profile",
    [
        ROAD_PROFILE,
        replace(ROAD_PROFILE, description=""),
        replace(ROAD_PROFILE, description="We build roads and pavements."),
        MatchingProfile(keywords=("droga",)),
        MatchingProfile(cpv_codes=("45233120-6",)),
        MatchingProfile(cpv_codes=("45000000-7",)),
    ],
)
def test_complete_or_partial_profile_matches_its_trade(profile):
    assert compute_score(profile, build_tender("Przebudowa drogi w Zalesiu")) >= MATCH_MIN_SCORE


@pytest.mark.parametrize(
    ("title", "code"),
    [
        ("Dokumentacja projektowa przebudowy drogi", "71320000-7"),
        ("Dostawa kruszywa na przebudowę drogi", "14212200-2"),
        ("Nadzór inwestorski nad przebudową drogi", "71247000-1"),
        ("Budowa oświetlenia ulicznego przy chodniku", "45316110-9"),
    ],
)
def test_other_work_on_the_same_object_is_not_a_match(title, code):
    assert compute_score(ROAD_PROFILE, build_tender(title, code)) < MATCH_MIN_SCORE


def test_unrelated_tender_of_the_same_code_group_is_not_a_candidate():
    assert find_candidates(ROAD_PROFILE, build_tender("Remont dachu szkoły", "45261210-9")) == []


def test_own_main_code_matches_when_the_title_names_no_trade():
    assert compute_score(ROAD_PROFILE, build_tender("Nowe oblicze Zalesia")) >= MATCH_MIN_SCORE


def test_more_evidence_gives_a_higher_score():
    titles = ["Nowe oblicze Zalesia", "Remont ulicy Polnej", "Przebudowa drogi i chodnika"]

    low, medium, high = (compute_score(ROAD_PROFILE, build_tender(title)) for title in titles)

    assert low < medium < high <= 100


def test_keywords_without_diacritics_give_the_same_score():
    tender = build_tender("Dostawa mięsa i wędlin", "15100000-9")
    expected_score = compute_score(MatchingProfile(keywords=("mięso", "wędliny")), tender)

    assert compute_score(MatchingProfile(keywords=("MIESO", "wedliny")), tender) == expected_score


def test_one_fitting_lot_makes_a_match():
    tender = build_food_tender("Nabiał", "Pieczywo", "Ryby")

    assert compute_score(MatchingProfile(keywords=("pieczywo",)), tender) >= MATCH_MIN_SCORE


def test_fitting_lot_matches_despite_the_codes_of_another_trade():
    profile = MatchingProfile(keywords=("nabiał",), cpv_codes=("15500000-3",))
    tender = build_food_tender("Warzywa", "Nabiał", "Pieczywo", "Ryby")

    assert compute_score(profile, tender) >= MATCH_MIN_SCORE


@pytest.mark.parametrize(
    ("title", "is_match"), [("Budowa ścieżki rowerowej", True), ("Remont drogi gminnej", False)]
)
def test_specialist_matches_only_its_part_of_the_trade(title, is_match):
    profile = MatchingProfile(keywords=("ścieżka rowerowa",), cpv_codes=("45233162-2",))
    tender = build_tender(title, "45233140-2", scope=title)

    assert (compute_score(profile, tender) >= MATCH_MIN_SCORE) is is_match


def test_firm_that_repairs_goods_matches_a_service_tender():
    profile = MatchingProfile(
        description="Serwisujemy wózki widłowe",
        keywords=("wózek widłowy",),
        cpv_codes=("42415110-2",),
    )
    tender = build_tender("Serwis wózków widłowych", "50000000-5")

    assert compute_score(profile, tender) >= MATCH_MIN_SCORE


def test_general_code_alone_matches_every_trade_within_it():
    tender = build_tender("Dostawa mięsa", "15100000-9")

    assert compute_score(MatchingProfile(cpv_codes=("15000000-8",)), tender) >= MATCH_MIN_SCORE


def test_keywords_narrow_a_general_code():
    profile = MatchingProfile(keywords=("dach",), cpv_codes=("45000000-7",))

    assert compute_score(profile, build_tender("Przebudowa drogi", "45000000-7")) < MATCH_MIN_SCORE


def test_single_keyword_of_a_second_trade_matches():
    profile = replace(ROAD_PROFILE, keywords=(*ROAD_PROFILE.keywords, "odśnieżanie"))

    assert compute_score(profile, build_tender("Odśnieżanie ulic", "90620000-9")) >= MATCH_MIN_SCORE


@pytest.mark.parametrize(
    ("title", "code"), [("Montaż windy", "45313100-5"), ("Konserwacja wind", "50750000-7")]
)
def test_keyword_without_an_activity_matches_any_activity(title, code):
    profile = MatchingProfile(keywords=("winda",))

    assert compute_score(profile, build_tender(title, code)) >= MATCH_MIN_SCORE


@pytest.mark.parametrize(
    "profile", [MatchingProfile(keywords=("sztandar",)), MatchingProfile(cpv_codes=("35821000-5",))]
)
def test_trade_outside_the_glossary_matches(profile):
    tender = build_tender("Wykonanie sztandaru dla szkoły", "35821000-5")

    assert compute_score(profile, tender) >= MATCH_MIN_SCORE


def test_tender_with_only_a_title_matches():
    tender = build_tender("Przebudowa drogi", scope="", cpv_codes=[], order_type=None)

    assert compute_score(ROAD_PROFILE, tender) >= MATCH_MIN_SCORE
