import asyncio

import httpx
import pytest
import stamina

from namiar.ai.chat_completions.endpoint import InvalidOutputError
from namiar.ai.chat_completions.outputs import ExplanationOutput, ScoringOutput, SuggestionOutput
from namiar.ai.client import AiUnavailableError
from tests.ai.chat_completions.replies import build_reply, get_request_body

VALID_OUTPUT = {"keywords": ["chodnik"], "cpv_codes": []}
INVALID_REPLIES = {
    "prose": build_reply(content="Here are some keywords"),
    "missing_field": build_reply({"keywords": []}),
    "null_content": build_reply(),
    "refusal": build_reply(refusal="I cannot help with that."),
    "truncated": build_reply(VALID_OUTPUT, finish_reason="length"),
    "filtered": build_reply(VALID_OUTPUT, finish_reason="content_filter"),
    "rejected_prompt": httpx.Response(400, json={"error": {"code": "context_length_exceeded"}}),
}


@pytest.fixture
def no_backoff():
    with stamina.set_testing(True, attempts=100, cap=True):
        yield


@pytest.fixture
def retry_delays():
    delays = []
    stamina.instrumentation.set_on_retry_hooks([lambda details: delays.append(details.wait_for)])
    yield delays
    stamina.instrumentation.set_on_retry_hooks(None)


async def request_keywords(ai_client):
    suggestion = await ai_client.suggest_profile(sentence="Układamy chodniki", tender_index=None)
    return suggestion.keywords


async def test_request_has_the_key_model_token_limit_and_schema(ai_client, completions_route):
    completions_route.return_value = build_reply(VALID_OUTPUT)

    await request_keywords(ai_client)

    call = completions_route.calls.last
    body = get_request_body(call)
    assert call.request.headers["Authorization"] == "Bearer test-key"
    assert [message["role"] for message in body.pop("messages")] == ["system", "user"]
    assert body == {
        "model": "model-1",
        "max_completion_tokens": 2000,
        "response_format": {
            "type": "json_schema",
            "json_schema": {
                "name": "SuggestionOutput",
                "strict": True,
                "schema": SuggestionOutput.model_json_schema(),
            },
        },
    }


@pytest.mark.parametrize("output_type", [ScoringOutput, SuggestionOutput, ExplanationOutput])
def test_schema_follows_the_rules_of_strict_mode(output_type):
    root = output_type.model_json_schema()
    schemas = [root, *root.get("$defs", {}).values()]

    for schema in filter(lambda schema: schema["type"] == "object", schemas):
        assert schema["additionalProperties"] is False
        assert schema["required"] == list(schema["properties"])
        assert all(len(field) == 1 for field in schema["properties"].values() if "$ref" in field)


@pytest.mark.parametrize("reply", INVALID_REPLIES.values(), ids=INVALID_REPLIES)
async def test_invalid_output_is_retried(ai_client, completions_route, reply):
    completions_route.side_effect = [reply, build_reply({"keywords": ["bruk"], "cpv_codes": []})]

    assert await request_keywords(ai_client) == ["bruk"]


async def test_second_invalid_output_raises(ai_client, completions_route):
    completions_route.return_value = INVALID_REPLIES["prose"]

    with pytest.raises(InvalidOutputError):
        await request_keywords(ai_client)

    assert completions_route.call_count == 2


async def test_429_is_retried_after_the_stated_delay(ai_client, completions_route, retry_delays):
    rate_limit_reply = httpx.Response(429, headers={"Retry-After": "0.02"})
    completions_route.side_effect = [rate_limit_reply, build_reply(VALID_OUTPUT)]

    assert await request_keywords(ai_client) == ["chodnik"]
    assert retry_delays == [0.02]


async def test_long_retry_after_is_an_outage(ai_client, completions_route):
    completions_route.respond(429, headers={"Retry-After": "3600"})

    with pytest.raises(AiUnavailableError, match="429"):
        await request_keywords(ai_client)

    assert completions_route.call_count == 1


@pytest.mark.usefixtures("no_backoff")
@pytest.mark.parametrize(
    "failure", [httpx.Response(429), httpx.Response(503), httpx.ConnectError, httpx.ReadTimeout]
)
async def test_transient_failure_is_an_outage_after_three_attempts(
    ai_client, completions_route, failure
):
    completions_route.side_effect = [failure] * 4

    with pytest.raises(AiUnavailableError):
        await request_keywords(ai_client)

    assert completions_route.call_count == 3


@pytest.mark.parametrize(
    "reply",
    [
        httpx.Response(400, json={"error": {"code": "unsupported_parameter"}}),
        httpx.Response(401, json={"error": {"code": "invalid_api_key"}}),
        httpx.Response(200, html="<h1>Sign in</h1>"),
        httpx.Response(200, json={"choices": []}),
    ],
)
async def test_misconfigured_endpoint_is_an_outage(ai_client, completions_route, reply):
    completions_route.return_value = reply

    with pytest.raises(AiUnavailableError, match="AI_BASE_URL"):
        await request_keywords(ai_client)


async def test_concurrent_requests_are_capped(ai_client, completions_route):
    active_requests = set()
    active_counts = []

    async def record_concurrency(request):
        active_requests.add(request)
        await asyncio.sleep(0)
        active_counts.append(len(active_requests))
        active_requests.remove(request)
        return build_reply(VALID_OUTPUT)

    completions_route.side_effect = record_concurrency

    await asyncio.gather(*(request_keywords(ai_client) for _ in range(6)))

    assert max(active_counts) == 2
