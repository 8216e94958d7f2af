import secrets

import jwt

from namiar.accounts.sessions import SESSION_LIFETIME
from namiar.clock import get_current_time
from tests.security.operations import PROTECTED_OPERATIONS, send_valid_request


async def list_accepting_operations(client):
    """Return the ids of the protected operations that do not answer `unauthenticated`."""
    operation_ids = []
    for operation in PROTECTED_OPERATIONS:
        response = await send_valid_request(client, operation, tender_id="2027-00000001")
        if response.status_code != 401 or response.json()["code"] != "unauthenticated":
            operation_ids.append(operation.id)
    return operation_ids


def replace_token_signature(client, *, key, algorithm):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    client.headers["Authorization"] = f"Bearer {jwt.encode(claims, key, algorithm)}"


async def test_missing_token_is_refused_everywhere(anonymous_client):
    assert await list_accepting_operations(anonymous_client) == []


async def test_expired_token_is_refused_everywhere(client, time_machine):
    time_machine.move_to(get_current_time() + SESSION_LIFETIME)

    assert await list_accepting_operations(client) == []


async def test_revoked_token_is_refused_everywhere(client):
    await client.post("/auth/signout")

    assert await list_accepting_operations(client) == []


async def test_token_signed_with_another_key_is_refused_everywhere(client):
    replace_token_signature(client, key=secrets.token_urlsafe(), algorithm="HS256")

    assert await list_accepting_operations(client) == []


async def test_unsigned_token_is_refused_everywhere(client):
    replace_token_signature(client, key=None, algorithm="none")

    assert await list_accepting_operations(client) == []
