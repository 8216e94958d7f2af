from tests.ai.chat_completions.replies import build_reply


async def request_suggestion(ai_client, route, *, keywords=(), cpv_codes=()):
    route.return_value = build_reply({"keywords": keywords, "cpv_codes": cpv_codes})
    return await ai_client.suggest_profile(sentence="We lay asphalt roads", tender_index=None)


async def test_unknown_codes_are_dropped(ai_client, completions_route):
    codes = ["45233120-6", "99999999-9", "roads"]

    suggestion = await request_suggestion(ai_client, completions_route, cpv_codes=codes)

    assert suggestion.cpv_codes == ["45233120-6"]


async def test_codes_get_their_correct_check_digit(ai_client, completions_route):
    codes = ["45233120-1", "45233120", "45233222"]

    suggestion = await request_suggestion(ai_client, completions_route, cpv_codes=codes)

    assert suggestion.cpv_codes == ["45233120-6", "45233222-1"]


async def test_keywords_are_distinct_and_within_the_profile_limits(ai_client, completions_route):
    keywords = ["Asfalt", " asfalt ", "", "x" * 81, "remont  dróg"]

    suggestion = await request_suggestion(ai_client, completions_route, keywords=keywords)

    assert suggestion.keywords == ["asfalt", "remont dróg"]
