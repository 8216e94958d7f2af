import pytest

from namiar.cpv.search import RESULT_MAX_COUNT
from namiar.cpv.service import search_vocabulary
from namiar.language import Language


def search_codes(query):
    result = search_vocabulary(query=query, language=Language.POLISH)
    return [entry.code for entry in result.entries]


@pytest.mark.parametrize("query", ["4523", "45.23", " 45 23 "])
def test_code_prefix_lists_general_codes_first(query):
    assert search_codes(query)[:3] == ["45230000-8", "45231000-5", "45232000-2"]


@pytest.mark.parametrize(
    "query", ["Meble biurowe", "mebli biurowych", "biurowe meble", "meble biu", "office furniture"]
)
def test_label_is_found_in_any_form(query):
    assert search_codes(query)[0] == "39130000-2"


def test_diacritics_do_not_change_the_result():
    assert search_codes("sprzatanie") == search_codes("SPRZĄTANIE") != []


def test_general_label_ranks_above_specific_ones():
    assert search_codes("sprzątanie")[0] == "90910000-9"


def test_inflected_word_ranks_above_derived_word():
    assert "45233120-6" in search_codes("droga")


def test_one_unknown_word_is_tolerated():
    assert search_codes("eleganckie meble biurowe")[0] == "39130000-2"


@pytest.mark.parametrize("query", ["45", "usługi"])
def test_result_count_is_limited(query):
    assert len(search_codes(query)) == RESULT_MAX_COUNT


@pytest.mark.parametrize("query", ["", "  ", "qwxz", "%", "🚧", "999"])
def test_meaningless_query_finds_nothing(query):
    assert search_codes(query) == []


async def test_route_labels_entries_in_the_account_language(client, session, user):
    user.language = Language.ENGLISH
    await session.commit()

    response = await client.post("/cpv/search", json={"query": "roboty drogowe"})

    assert response.json()["entries"][0] == {"code": "45233140-2", "label": "Roadworks"}


async def test_route_reports_the_problems_of_a_pasted_list(client):
    query = "45.23.31.40 Roboty drogowe; 45233120-5\n99999999"

    response = await client.post("/cpv/search", json={"query": query})

    assert response.json() == {
        "entries": [{"code": "45233140-2", "label": "Roboty drogowe"}],
        "problems": [
            {"input": "45233120-5", "reason": "wrong_check_digit", "expectedCode": "45233120-6"},
            {"input": "99999999", "reason": "unknown_code", "expectedCode": None},
        ],
        "isCodeList": True,
    }
