from dataclasses import replace

import pytest

from namiar.relevance.candidates import MatchingProfile
from tests.relevance.scoring import ROAD_PROFILE, build_tender, passes_pre_filter


@pytest.mark.parametrize(
    ("profile_code", "tender_code", "expected"),
    [
        ("45233120-6", "45215140-0", True),
        ("45233120-6", "45310000-3", False),
        ("45233120-6", "45000000-7", False),
    ],
)
def test_codes_must_share_three_digits(profile_code, tender_code, expected):
    profile = MatchingProfile(cpv_codes=(profile_code,))

    assert passes_pre_filter(profile, build_tender("Inwestycja", tender_code)) is expected


def test_division_code_of_a_profile_covers_its_groups():
    profile = MatchingProfile(cpv_codes=("45000000-7",))

    assert passes_pre_filter(profile, build_tender("Inwestycja", "45310000-3"))


@pytest.mark.parametrize(
    ("keyword", "title"),
    [
        ("droga", "Remonty dróg"),
        ("sprzątanie", "Usługa sprzątania"),
        ("zwir", "DOSTAWA ŻWIRU"),
        ("olej napedowy", "Zakup oleju napędowego"),
        ("artykuły biurowe", "Zakup materiałów biurowych"),
    ],
)
def test_keyword_passes_in_any_form(keyword, title):
    assert passes_pre_filter(MatchingProfile(keywords=(keyword,)), build_tender(title))


def test_keyword_at_the_end_of_a_long_scope_passes():
    tender = build_tender("Inwestycja", scope="Opis robót. " * 2000 + "Budowa chodnika.")

    assert passes_pre_filter(MatchingProfile(keywords=("chodnik",)), tender)


@pytest.mark.parametrize("keyword", ["sprzątanie", "sprzęt medyczny", "dla", "++"])
def test_absent_keyword_does_not_pass(keyword):
    tender = build_tender("Dostawa sprzętu dla szkoły ++")

    assert not passes_pre_filter(MatchingProfile(keywords=(keyword,)), tender)


def test_description_alone_does_not_pass():
    profile = MatchingProfile(description="Budujemy drogi.", keywords=("wiadukt",))

    assert not passes_pre_filter(profile, build_tender("Budowa drogi"))


@pytest.mark.parametrize(
    ("regions", "voivodeship", "expected"),
    [
        ((), "PL14", True),
        (("PL12", "PL14"), "PL14", True),
        (("PL12",), "PL14", False),
        (("PL12",), None, True),
    ],
)
def test_regions_filter_on_the_voivodeship(regions, voivodeship, expected):
    tender = build_tender("Przebudowa drogi", voivodeship=voivodeship)

    assert passes_pre_filter(replace(ROAD_PROFILE, regions=regions), tender) is expected


@pytest.mark.parametrize("excluded_keyword", ["most", "sygnalizacja swietlna"])
def test_excluded_keyword_in_title_or_scope_rejects_the_tender(excluded_keyword):
    tender = build_tender("Przebudowa drogi i mostu", scope="Montaż sygnalizacji świetlnej.")
    profile = replace(ROAD_PROFILE, excluded_keywords=(excluded_keyword,))

    assert not passes_pre_filter(profile, tender)


def test_distant_words_of_an_excluded_keyword_do_not_reject_the_tender():
    tender = build_tender("Przebudowa drogi", scope="Leśna to nazwa sąsiedniej ulicy.")

    assert passes_pre_filter(replace(ROAD_PROFILE, excluded_keywords=("droga leśna",)), tender)
