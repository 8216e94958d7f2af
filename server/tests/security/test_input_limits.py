import json

from namiar.input_limits import EDIT_BATCH_MAX_COUNT, NOTE_MAX_LENGTH
from namiar.middleware import BODY_MAX_BYTES
from tests.accounts.requests import get_error
from tests.factories import create_match
from tests.security.operations import OPERATIONS, resolve_schema
from tests.workspace.edit_requests import build_edit

JSON_HEADERS = {"Content-Type": "application/json"}
LIMITING_KEYWORDS_BY_TYPE = {
    "string": {"maxLength", "enum", "const", "format"},
    "array": {"maxItems"},
    "object": {"properties", "maxProperties"},
}


def iterate_schemas(schema, location):
    """Yield `schema` and every schema inside it, each with its location."""
    schema = resolve_schema(schema)
    yield schema, location
    for name, property_schema in schema.get("properties", {}).items():
        yield from iterate_schemas(property_schema, f"{location}.{name}")
    for alternative in schema.get("anyOf", []) + schema.get("oneOf", []):
        yield from iterate_schemas(alternative, location)
    if "items" in schema:
        yield from iterate_schemas(schema["items"], f"{location}[]")


def iterate_request_schemas():
    for operation in OPERATIONS:
        for parameter in operation.parameters:
            yield from iterate_schemas(parameter["schema"], f"{operation.id}.{parameter['name']}")
        if operation.body_schema:
            yield from iterate_schemas(operation.body_schema, f"{operation.id}.body")


def test_every_request_string_and_list_states_a_limit():
    unlimited_locations = [
        location
        for schema, location in iterate_request_schemas()
        if schema.get("type") in LIMITING_KEYWORDS_BY_TYPE
        and LIMITING_KEYWORDS_BY_TYPE[schema["type"]].isdisjoint(schema)
    ]

    assert unlimited_locations == []


async def test_largest_valid_batch_fits_the_body_limit(client, session, user, tender):
    await create_match(session, user, tender)
    note = "🚧" * NOTE_MAX_LENGTH
    edits = [build_edit(tender, "set_note", note=note) for _ in range(EDIT_BATCH_MAX_COUNT)]
    content = json.dumps({"edits": edits}, ensure_ascii=True)

    response = await client.post("/workspace/edits", content=content, headers=JSON_HEADERS)

    assert response.json()["entries"][0]["note"] == note


async def test_oversized_body_is_refused(anonymous_client):
    content = b" " * (BODY_MAX_BYTES + 1)

    response = await anonymous_client.post("/auth/signin", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


async def test_oversized_chunked_body_is_refused_before_its_end(anonymous_client):
    unread_chunks = [b" " * (BODY_MAX_BYTES // 10)] * 20

    async def iterate_chunks():
        while unread_chunks:
            yield unread_chunks.pop()

    response = await anonymous_client.post(
        "/auth/signin", content=iterate_chunks(), headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "body_too_large")
    assert len(unread_chunks) == 9
