import json
from urllib.parse import quote

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from sqlalchemy import delete

from namiar.ai.lexical import LexicalAiClient
from namiar.rate_limits.models import RateLimitCounter
from tests.factories import create_authorization_headers
from tests.security.operations import OPERATIONS, build_valid_body
from tests.security.strategies import build_value_strategy, unusual_texts

BODY_OPERATIONS = [operation for operation in OPERATIONS if operation.body_schema]
PARAMETER_OPERATIONS = [operation for operation in OPERATIONS if operation.parameters]
MALFORMED_BODIES = [
    b"",
    b"null",
    b"[]",
    b"{",
    b"\xff\xfe\xfd",
    b'"\\ud83d"',
    b"9" * 5000,
    b"[" * 5000,
]


@pytest.fixture
def ai_client():
    return LexicalAiClient()


async def send_content(client, operation, content, headers):
    headers = {**headers, "Content-Type": "application/json"}
    return await client.request(operation.method, operation.path, content=content, headers=headers)


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=str)
@hypothesis_settings(max_examples=40)
@given(data=st.data())
async def test_unusual_body_causes_no_server_error(
    anonymous_client, session, settings, populated_user, tender, operation, data
):
    valid_body = build_valid_body(operation, tender_id=tender.id, text="Drobex")
    body = data.draw(build_value_strategy(operation.body_schema, valid_body))
    # Examples share the fixtures, and an earlier one may have reached a limit or revoked a token.
    await session.execute(delete(RateLimitCounter))
    headers = await create_authorization_headers(session, populated_user, settings)

    response = await send_content(anonymous_client, operation, json.dumps(body), headers)

    assert not response.is_server_error


@pytest.mark.parametrize("operation", PARAMETER_OPERATIONS, ids=str)
@hypothesis_settings(max_examples=20)
@given(data=st.data())
async def test_unusual_parameter_causes_no_server_error(client, operation, data):
    [parameter] = operation.parameters
    text = data.draw(unusual_texts | build_value_strategy(parameter["schema"]))
    name, value = parameter["name"], quote(text, safe="", errors="surrogatepass")
    is_in_path = parameter["in"] == "path"
    url = (
        operation.path.format(**{name: value}) if is_in_path else f"{operation.path}?{name}={value}"
    )

    response = await client.request(operation.method, url)

    assert not response.is_server_error


async def test_malformed_body_is_an_invalid_request_everywhere(client):
    codes = {
        (await send_content(client, operation, content, {})).json()["code"]
        for operation in BODY_OPERATIONS
        for content in MALFORMED_BODIES
    }

    assert codes == {"invalid_request"}
