import asyncio

from namiar.metadata import metadata
from tests.accounts.requests import build_headers, get_error, sign_in, sign_up
from tests.factories import create_authorization_headers, create_match, create_profile, create_user
from tests.security.account_data import dump_account_tables, is_account_table
from tests.security.operations import PROTECTED_OPERATIONS, send_valid_request


async def test_populated_account_has_a_row_in_every_account_table(session, populated_user):
    table_names = {table_name for table_name, _ in await dump_account_tables(session)}

    assert table_names == {
        table.name for table in metadata.sorted_tables if is_account_table(table)
    }


async def test_deletion_leaves_no_row_in_any_account_table(client, session, populated_user):
    await client.delete("/account")

    assert await dump_account_tables(session) == set()


async def test_sign_in_fails_after_deletion(anonymous_client):
    grant = (await sign_up(anonymous_client)).json()

    await anonymous_client.delete("/account", headers=build_headers(grant))

    assert get_error(await sign_in(anonymous_client)) == (401, "wrong_credentials")


async def test_deletion_during_another_request_causes_no_server_error(
    anonymous_client, session, settings, tender
):
    failed_operation_ids = []
    for operation in PROTECTED_OPERATIONS:
        user = await create_user(session)
        await create_profile(session, user)
        await create_match(session, user, tender)
        headers = await create_authorization_headers(session, user, settings)

        responses = await asyncio.gather(
            anonymous_client.delete("/account", headers=headers),
            send_valid_request(anonymous_client, operation, tender_id=tender.id, headers=headers),
        )

        if any(response.is_server_error for response in responses):
            failed_operation_ids.append(operation.id)
    assert failed_operation_ids == []
