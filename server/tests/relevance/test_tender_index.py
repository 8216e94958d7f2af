import pytest
from hypothesis import given
from hypothesis import strategies as st

from benchmarks.generated_data import generate_profiles, generate_tenders
from namiar.relevance.candidates import MatchingProfile
from namiar.relevance.tender_index import CANDIDATE_MIN_SCORE, TenderIndex
from tests.relevance.scoring import ROAD_PROFILE, build_tender, find_candidates


@pytest.fixture(scope="module")
def index():
    return TenderIndex(list(generate_tenders(150)))


def test_empty_index_gives_every_profile_an_empty_list():
    assert TenderIndex([]).find_candidates([ROAD_PROFILE, ROAD_PROFILE]) == [[], []]


def test_no_profiles_give_no_lists(index):
    assert index.find_candidates([]) == []


def test_empty_profile_has_no_candidates(index):
    assert index.find_candidates([MatchingProfile()]) == [[]]


def test_candidates_are_ordered_by_score_and_then_by_id():
    candidates = find_candidates(
        ROAD_PROFILE,
        build_tender("Remont ulicy", id="b"),
        build_tender("Przebudowa drogi i chodnika", id="c"),
        build_tender("Remont ulicy", id="a"),
    )

    assert [candidate.tender.id for candidate in candidates] == ["c", "a", "b"]


def test_result_does_not_depend_on_the_other_profiles(index):
    profiles = list(generate_profiles(1500))

    candidate_lists = index.find_candidates(profiles)

    assert any(candidate_lists[::50])
    assert candidate_lists[::50] == [index.find_candidates([item])[0] for item in profiles[::50]]


def test_result_does_not_depend_on_the_other_tenders(index):
    profiles, tenders = list(generate_profiles(50)), index.tenders[::3]

    assert TenderIndex(tenders).find_candidates(profiles) == [
        [candidate for candidate in candidates if candidate.tender in tenders]
        for candidates in index.find_candidates(profiles)
    ]


@pytest.mark.parametrize("tender_count", [0, 3, 70, 150])
def test_selection_equals_an_index_of_the_selected_tenders(index, tender_count):
    profiles = list(generate_profiles(50))
    tenders = sorted(index.tenders, key=lambda tender: tender.title)[:tender_count]

    selection = index.select_tenders({"unknown-id", *(tender.id for tender in tenders)})

    assert selection.find_candidates(profiles) == TenderIndex(tenders).find_candidates(profiles)


@given(text=st.text(), keywords=st.lists(st.text(), max_size=3))
def test_any_text_gives_scores_in_range(text, keywords):
    profile = MatchingProfile(description=text, keywords=(text, *keywords))

    candidates = find_candidates(profile, build_tender(text, "99999999-9", scope=text))

    assert all(CANDIDATE_MIN_SCORE <= item.lexical_score <= 100 for item in candidates)
