import pytest
from pydantic import TypeAdapter
from sqlalchemy import insert

from namiar.dependencies import SessionDependency
from namiar.workspace.models import WorkspaceRow
from tests.accounts.requests import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    consume_link,
    get_link_url,
    request_link_token,
)
from tests.events.sockets import open_authenticated_socket
from tests.factories import create_authorization_headers
from tests.security.account_data import PRIVATE_TEXT
from tests.security.operations import OPERATIONS, send_valid_request

# The Base64 form of `{"`, with which every JWT starts.
SESSION_TOKEN_PREFIX = "eyJ"


async def test_no_operation_logs_a_token_password_address_or_note(
    log_stream, anonymous_client, session, settings, populated_user, tender
):
    for operation in sorted(OPERATIONS, key=lambda operation: operation.id == "delete_account"):
        headers = await create_authorization_headers(session, populated_user, settings)
        await send_valid_request(
            anonymous_client, operation, tender_id=tender.id, text=PRIVATE_TEXT, headers=headers
        )

    log = log_stream.getvalue()
    secrets = [SESSION_TOKEN_PREFIX, PASSWORD, NEW_PASSWORD, EMAIL, PRIVATE_TEXT]
    assert log.count("request_completed") >= len(OPERATIONS)
    assert [secret for secret in secrets if secret in log] == []


async def test_magic_link_is_not_logged(log_stream, anonymous_client, mailer):
    token = await request_link_token(anonymous_client, mailer)

    # Some mail clients percent-encode the fragment's delimiter, which moves it into the query.
    await anonymous_client.get(get_link_url(mailer.messages[-1]).replace("#", "%23"))
    await consume_link(anonymous_client, token)

    assert log_stream.getvalue().count("request_completed") == 3
    assert token not in log_stream.getvalue()


async def test_websocket_token_is_not_logged(log_stream, base_url, client):
    async with open_authenticated_socket(base_url, client.headers):
        assert "/events" in log_stream.getvalue()

    assert SESSION_TOKEN_PREFIX not in log_stream.getvalue()


async def violate_constraint(session: SessionDependency):
    await session.execute(
        insert(WorkspaceRow).values(user_id=None, tender_id="1", note=PRIVATE_TEXT)
    )


async def fail_validation():
    TypeAdapter(int).validate_python(PRIVATE_TEXT)


async def return_invalid_response() -> int:
    return PRIVATE_TEXT


@pytest.mark.parametrize(
    ("endpoint", "expected_message"),
    [
        (violate_constraint, "violates not-null constraint"),
        (fail_validation, "int_parsing"),
        (return_invalid_response, "int_parsing"),
    ],
)
async def test_logged_exception_omits_the_value_that_caused_it(
    log_stream, app, anonymous_client, endpoint, expected_message
):
    app.get("/failure")(endpoint)

    await anonymous_client.get("/failure")

    assert expected_message in log_stream.getvalue()
    assert PRIVATE_TEXT not in log_stream.getvalue()
