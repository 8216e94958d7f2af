import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from namiar.clock import get_current_time
from namiar.input_limits import NOTE_MAX_LENGTH
from namiar.workspace.models import ProcessedEdit
from namiar.workspace.service import PROCESSED_EDIT_RETENTION, delete_expired_edits
from tests.event_capture import capture_events
from tests.factories import (
    build_tender_facts,
    create_authorization_headers,
    create_match,
    create_tender,
    create_user,
)
from tests.workspace.edit_requests import build_edit, get_entry, send_edit, send_edits

FIELD_EDITS = [
    ("set_stage", "stage", "considering", "submitted"),
    ("set_stage", "stage", "preparing", None),
    ("set_note", "note", "Starsza", "Nowsza"),
    ("set_reminders", "remindersEnabled", True, False),
    ("set_dismissed", "isDismissed", False, True),
]


@pytest.fixture
async def other_account_headers(session, settings, tender):
    other_user = await create_user(session)
    await create_match(session, other_user, tender)
    return await create_authorization_headers(session, other_user, settings)


async def test_edit_returns_the_entry_that_the_workspace_lists(client, tender):
    result = await send_edit(client, tender, "set_stage", stage="considering")

    expected_entry = {
        "tenderId": tender.id,
        "stage": "considering",
        "note": "",
        "remindersEnabled": True,
        "isDismissed": False,
        "isOpened": False,
        "lastReadChangeId": 0,
        "checklist": [],
    }
    assert result == {"rejectedEdits": [], "entries": [expected_entry]}
    assert await get_entry(client, tender) == expected_entry


@pytest.mark.parametrize("is_newer_first", [False, True])
@pytest.mark.parametrize(("operation_type", "field", "older_value", "newer_value"), FIELD_EDITS)
async def test_later_edit_wins_in_either_arrival_order(
    client, tender, operation_type, field, older_value, newer_value, is_newer_first
):
    older_edit = build_edit(tender, operation_type, minutes_ago=10, **{field: older_value})
    newer_edit = build_edit(tender, operation_type, minutes_ago=5, **{field: newer_value})

    for edit in [newer_edit, older_edit] if is_newer_first else [older_edit, newer_edit]:
        await send_edits(client, edit)

    assert (await get_entry(client, tender))[field] == newer_value


async def test_older_edit_of_another_field_applies(client, tender):
    await send_edit(client, tender, "set_stage", stage="preparing")
    await send_edit(client, tender, "set_note", note="Z drugiego telefonu", minutes_ago=60)

    entry = await get_entry(client, tender)
    assert (entry["stage"], entry["note"]) == ("preparing", "Z drugiego telefonu")


async def test_clearing_the_stage_keeps_the_note(client, tender):
    await send_edit(client, tender, "set_stage", stage="preparing")
    await send_edit(client, tender, "set_note", note="Zadzwonić")
    await send_edit(client, tender, "set_stage", stage=None)

    entry = await get_entry(client, tender)
    assert (entry["stage"], entry["note"]) == (None, "Zadzwonić")


async def test_future_dated_edit_does_not_block_later_edits(client, tender):
    await send_edit(client, tender, "set_note", note="Pierwsza", minutes_ago=-600)
    await send_edit(client, tender, "set_note", note="Druga")

    assert (await get_entry(client, tender))["note"] == "Druga"


async def test_replay_of_a_future_dated_edit_keeps_a_later_edit(client, tender):
    future_edit = build_edit(tender, "set_note", note="Pierwsza", minutes_ago=-600)
    await send_edits(client, future_edit)
    await send_edit(client, tender, "set_note", note="Druga")

    result = await send_edits(client, future_edit)

    assert result["rejectedEdits"] == []
    assert result["entries"][0]["note"] == "Druga"


async def test_edit_repeated_in_one_batch_applies_once(client, tender):
    first_edit = build_edit(tender, "set_note", note="Pierwsza", minutes_ago=-5)
    second_edit = build_edit(tender, "set_note", note="Druga", minutes_ago=-5)

    result = await send_edits(client, first_edit, second_edit, first_edit)

    assert result["entries"][0]["note"] == "Druga"


async def test_edits_with_equal_times_apply_in_batch_order(client, tender):
    first_edit = build_edit(tender, "set_note", note="Pierwsza")
    second_edit = build_edit(tender, "set_note", note="Druga")

    await send_edits(client, first_edit, second_edit | {"editedAt": first_edit["editedAt"]})

    assert (await get_entry(client, tender))["note"] == "Druga"


async def test_edits_with_capped_times_apply_in_batch_order(client, tender):
    await send_edits(
        client,
        build_edit(tender, "set_note", note="Pierwsza", minutes_ago=-20),
        build_edit(tender, "set_note", note="Druga", minutes_ago=-10),
    )

    assert (await get_entry(client, tender))["note"] == "Druga"


@pytest.mark.parametrize("edited_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
async def test_edit_with_an_extreme_time_can_be_overwritten(client, tender, edited_at):
    edit = build_edit(tender, "set_note", note="Pierwsza") | {"editedAt": edited_at}
    await send_edits(client, edit)
    await send_edit(client, tender, "set_note", note="Druga")

    assert (await get_entry(client, tender))["note"] == "Druga"


async def test_note_of_the_maximum_length_is_stored_as_typed(client, tender):
    note = " Żółć 🚧\n<b>100%</b> ".ljust(NOTE_MAX_LENGTH)

    await send_edit(client, tender, "set_note", note=note)

    assert (await get_entry(client, tender))["note"] == note


async def test_mark_opened_sets_the_flag(client, tender):
    await send_edit(client, tender, "mark_opened")

    assert (await get_entry(client, tender))["isOpened"] is True


async def test_last_read_change_id_never_decreases(client, tender):
    await send_edit(client, tender, "mark_changes_read", lastReadChangeId=2**40)
    await send_edit(client, tender, "mark_changes_read", lastReadChangeId=3)

    assert (await get_entry(client, tender))["lastReadChangeId"] == 2**40


async def test_edits_without_a_visible_match_are_rejected_alone(client, session, user, tender):
    hidden_tender = await create_tender(session)
    await create_match(session, user, hidden_tender, visible=False)
    foreign_tender = await create_tender(session)
    await create_match(session, await create_user(session), foreign_tender)
    invalid_edits = [
        build_edit(inaccessible_tender, "mark_opened")
        for inaccessible_tender in (hidden_tender, foreign_tender, build_tender_facts())
    ]

    result = await send_edits(client, *invalid_edits, build_edit(tender, "mark_opened"))

    assert result["rejectedEdits"] == [
        {"id": edit["id"], "code": "not_found"} for edit in invalid_edits
    ]
    assert [entry["tenderId"] for entry in (await client.get("/workspace")).json()] == [tender.id]


async def test_replay_of_a_rejected_edit_is_rejected_again(client, session, user):
    tender = await create_tender(session)
    edit = build_edit(tender, "set_note", note="Za wcześnie")
    await send_edits(client, edit)
    await create_match(session, user, tender)

    result = await send_edits(client, edit)

    assert result["rejectedEdits"] == [{"id": edit["id"], "code": "not_found"}]


async def test_empty_batch_is_accepted(client):
    assert await send_edits(client) == {"rejectedEdits": [], "entries": []}


async def test_workspace_excludes_another_accounts_entries(client, tender, other_account_headers):
    await send_edit(client, tender, "set_note", note="Poufne")

    assert (await client.get("/workspace", headers=other_account_headers)).json() == []


async def test_edit_ids_are_scoped_to_the_account(client, tender, other_account_headers):
    edit = build_edit(tender, "set_note", note="Notatka")
    await client.post("/workspace/edits", json={"edits": [edit]}, headers=other_account_headers)

    await send_edits(client, edit)

    assert (await get_entry(client, tender))["note"] == "Notatka"


async def test_concurrent_batches_in_opposite_orders_lose_no_field(client, session, user):
    tenders = [await create_tender(session) for _ in range(8)]
    for tender in tenders:
        await create_match(session, user, tender)
    batches = [
        [build_edit(tender, "set_stage", stage="preparing") for tender in tenders],
        [build_edit(tender, "set_note", note="Notatka") for tender in reversed(tenders)],
        [build_edit(tender, "add_checklist_item", key="a", text="A") for tender in tenders],
        [build_edit(tender, "add_checklist_item", key="b", text="B") for tender in tenders[::-1]],
    ]

    await asyncio.gather(*(send_edits(client, *batch) for batch in batches))

    entries = (await client.get("/workspace")).json()
    assert [(entry["stage"], entry["note"], len(entry["checklist"])) for entry in entries] == [
        ("preparing", "Notatka", 2)
    ] * len(tenders)


async def test_batch_publishes_one_event(client, database_url, user, tender):
    edits = [build_edit(tender, "mark_opened"), build_edit(tender, "set_note", note="Notatka")]

    async with capture_events(database_url) as events:
        await send_edits(client, *edits)

    assert events == [("workspace_changed", [user.id])]


async def test_batch_that_changes_no_value_publishes_no_event(client, database_url, tender):
    replayed_edit = build_edit(tender, "set_note", note="Notatka")
    await send_edits(client, replayed_edit)
    superseded_edit = build_edit(tender, "set_note", note="Starsza", minutes_ago=5)
    same_value_edit = build_edit(tender, "set_note", note="Notatka")

    async with capture_events(database_url) as events:
        await send_edits(client, replayed_edit, superseded_edit, same_value_edit)

    assert events == []


async def test_edit_ids_are_deleted_after_the_retention_period(client, session, tender):
    await send_edit(client, tender, "mark_opened")
    expired_at = get_current_time() - PROCESSED_EDIT_RETENTION - timedelta(minutes=1)
    await session.execute(update(ProcessedEdit).values(processed_at=expired_at))
    await session.commit()
    recent_edit = build_edit(tender, "mark_opened")
    await send_edits(client, recent_edit)

    await delete_expired_edits(session)

    edit_ids = await session.scalars(select(ProcessedEdit.edit_id))
    assert [str(edit_id) for edit_id in edit_ids] == [recent_edit["id"]]
