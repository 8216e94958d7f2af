from datetime import timedelta

import pytest

from namiar.clock import get_current_time
from namiar.tenders.models import ChangeKind, TenderChange
from tests.factories import (
    commit_row,
    create_authorization_headers,
    create_match,
    create_tender,
    create_user,
)
from tests.security.account_data import PRIVATE_TEXT, dump_account_tables
from tests.security.operations import (
    PROTECTED_OPERATIONS,
    send_valid_request,
)

HIDDEN_TITLE = "Remont ukrytego mostu"


@pytest.fixture
def call_every_operation(anonymous_client, session, settings):
    """Return a function that calls every protected operation as `user`: writes, then reads."""
    operations = sorted(
        PROTECTED_OPERATIONS,
        key=lambda operation: (operation.id == "delete_account", operation.method == "get"),
    )

    async def collect_responses(user, tender):
        responses = {}
        for operation in operations:
            # A new token each time, because some operations revoke theirs.
            headers = await create_authorization_headers(session, user, settings)
            responses[operation.id] = await send_valid_request(
                anonymous_client, operation, tender_id=tender.id, headers=headers
            )
        return responses

    return collect_responses


@pytest.fixture(params=[10, -30], ids=["open", "archived"])
async def hidden_tender(request, session, user):
    now = get_current_time()
    tender = await create_tender(
        session, title=HIDDEN_TITLE, deadline_at=now + timedelta(days=request.param)
    )
    change = TenderChange(
        tender_id=tender.id, notice_number="1", kind=ChangeKind.CORRECTED, published_at=now
    )
    await commit_row(session, change)
    await create_match(session, user, tender, visible=False, reason=PRIVATE_TEXT)
    return tender


def find_operations_that_return(responses, *texts):
    return {
        operation_id
        for operation_id, response in responses.items()
        if any(text in response.text for text in texts)
    }


async def test_owner_can_call_every_operation(call_every_operation, populated_user, tender):
    responses = await call_every_operation(populated_user, tender)

    assert [name for name, response in responses.items() if response.is_error] == []


async def test_no_operation_returns_data_of_another_account(
    call_every_operation, session, populated_user, tender
):
    competitor = await create_user(session)
    await create_match(session, competitor, tender)

    responses = await call_every_operation(competitor, tender)

    private_texts = (PRIVATE_TEXT, populated_user.email, str(populated_user.id))
    assert find_operations_that_return(responses, *private_texts) == set()


async def test_no_operation_changes_data_of_another_account(
    call_every_operation, session, populated_user, tender
):
    expected_rows = await dump_account_tables(session)
    competitor = await create_user(session)
    await create_match(session, competitor, tender)

    await call_every_operation(competitor, tender)

    assert await dump_account_tables(session) == expected_rows


async def test_no_operation_returns_a_tender_that_only_another_account_matched(
    call_every_operation, session, populated_user, tender
):
    responses = await call_every_operation(await create_user(session), tender)

    assert find_operations_that_return(responses, tender.title) == set()


async def test_no_operation_lists_a_hidden_match(call_every_operation, user, hidden_tender, tender):
    responses = await call_every_operation(user, tender)

    assert find_operations_that_return(responses, hidden_tender.id) == set()


async def test_no_operation_returns_a_hidden_match_by_its_id(
    call_every_operation, user, hidden_tender, ai_client
):
    responses = await call_every_operation(user, hidden_tender)

    hidden_texts = (HIDDEN_TITLE, PRIVATE_TEXT, ChangeKind.CORRECTED, ai_client.explanation.scope)
    assert find_operations_that_return(responses, *hidden_texts) == set()
