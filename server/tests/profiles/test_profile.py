import pytest

from namiar.cpv.vocabulary import CATEGORIES_BY_DIGITS
from namiar.profiles.router import SAVE_RULE
from tests.event_capture import capture_events
from tests.factories import create_profile, create_user


async def put_profile(client, **fields):
    return await client.put("/profile", json={"name": "Drobex", **fields})


async def put_threshold(client, amount):
    return await client.put("/profile/threshold", json={"smallFirmThresholdPln": amount})


async def test_profile_is_null_until_this_account_saves_one(client, session):
    await create_profile(session, await create_user(session))

    assert (await client.get("/profile")).json() is None


async def test_saved_profile_is_returned_with_cpv_labels(client):
    await put_profile(
        client,
        description="Budujemy drogi.",
        keywords=["asfalt"],
        excludedKeywords=["projekt; nadzór"],
        cpvCodes=["45233120-6"],
        regions=["PL14", "PL12", "PL14"],
    )

    assert (await client.get("/profile")).json() == {
        "name": "Drobex",
        "description": "Budujemy drogi.",
        "keywords": ["asfalt"],
        "excludedKeywords": ["projekt", "nadzór"],
        "cpvCodes": [{"code": "45233120-6", "label": "Roboty w zakresie budowy dróg"}],
        "regions": ["PL14", "PL12"],
        "smallFirmThresholdPln": 20000,
    }


@pytest.mark.parametrize(
    "fields",
    [{}, {"keywords": [" , ;\n"], "cpvCodes": [" "]}, {"excludedKeywords": ["projekt"]}],
)
async def test_profile_without_keywords_and_codes_is_not_saved(client, fields):
    response = await put_profile(client, **fields)

    assert response.json()["code"] == "profile_empty"
    assert (await client.get("/profile")).json() is None


async def test_cpv_spellings_are_stored_as_one_code(client):
    response = await put_profile(
        client, cpvCodes=["45233120", "45233120 – 6", "45.23.31.20-6, 90910000-9"]
    )

    assert [entry["code"] for entry in response.json()["cpvCodes"]] == ["45233120-6", "90910000-9"]


async def test_wrong_check_digit_is_refused_with_the_code(client):
    error = (await put_profile(client, cpvCodes=["45233120-7"])).json()

    assert error["code"] == "invalid_cpv_code"
    assert "45233120-7" in error["message"]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"keywords": [", ".join(f"k{index}" for index in range(31))]}, "keywords has 31"),
        ({"cpvCodes": [", ".join(list(CATEGORIES_BY_DIGITS)[:51])]}, "cpvCodes has 51"),
        ({"keywords": ["droga, x"]}, "keywords item 'x' has length 1"),
        ({"keywords": ["droga"], "excludedKeywords": ["a" * 81]}, "has length 81"),
    ],
)
async def test_limits_apply_after_splitting(client, fields, expected_message):
    error = (await put_profile(client, **fields)).json()

    assert error["code"] == "invalid_request"
    assert expected_message in error["message"]


async def test_duplicates_do_not_count_towards_the_limit(client):
    pasted_list = ", ".join(f"k{index}" for index in range(30))

    response = await put_profile(client, keywords=[pasted_list, pasted_list.upper()])

    assert len(response.json()["keywords"]) == 30


async def test_save_queues_a_check(client):
    await put_profile(client, keywords=["droga"])

    assert (await client.get("/matches/status")).json()["isChecking"]


async def test_second_save_replaces_the_criteria_and_keeps_the_threshold(client):
    await put_profile(client, keywords=["droga"])
    await put_threshold(client, 35_000.5)

    profile = (await put_profile(client, keywords=["most"])).json()

    assert (profile["keywords"], profile["smallFirmThresholdPln"]) == (["most"], 35_000.5)


async def test_threshold_reply_has_the_stored_precision(client, session, user):
    await create_profile(session, user)

    response = await put_threshold(client, 1000.129)

    assert response.json()["smallFirmThresholdPln"] == 1000.13


async def test_threshold_change_queues_no_check(client, session, user):
    await create_profile(session, user)

    await put_threshold(client, 5000)

    assert not (await client.get("/matches/status")).json()["isChecking"]


async def test_threshold_change_needs_a_profile(client):
    assert (await put_threshold(client, 5000)).json()["code"] == "not_found"


async def test_each_change_publishes_profile_changed(client, user, database_url):
    async with capture_events(database_url) as events:
        await put_profile(client, keywords=["droga"])
        await put_threshold(client, 5000)

    assert events == [("profile_changed", [user.id])] * 2


async def test_saves_are_rate_limited(client):
    responses = [await put_profile(client) for _ in range(SAVE_RULE.max_count + 1)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]
