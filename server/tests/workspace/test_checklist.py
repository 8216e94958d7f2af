import pytest

from namiar.clock import get_current_time
from namiar.explanations.schemas import ExplanationPoint
from namiar.input_limits import CHECKLIST_MAX_COUNT
from namiar.workspace.checklist import replace_suggested_items
from namiar.workspace.edits import TOMBSTONE_MAX_COUNT, apply_operation
from namiar.workspace.entries import EntryState
from namiar.workspace.schemas import AddChecklistItem, RemoveChecklistItem
from tests.event_capture import capture_events
from tests.workspace.edit_requests import build_edit, get_entry, send_edit, send_edits

FULL_CHECKLIST = {f"item_{index}": "Dokument" for index in range(CHECKLIST_MAX_COUNT)}


@pytest.fixture
def suggest_items(session, user, tender):
    async def suggest_items(**texts_by_key):
        points = [ExplanationPoint(key=key, text=text) for key, text in texts_by_key.items()]
        await replace_suggested_items(session, user_id=user.id, tender_id=tender.id, points=points)
        await session.commit()

    return suggest_items


async def get_checklist(client, tender):
    checklist = (await get_entry(client, tender))["checklist"]
    return [(item["text"], item["isChecked"]) for item in checklist]


async def test_suggested_items_precede_custom_items_in_order(client, tender, suggest_items):
    await send_edit(client, tender, "add_checklist_item", key="custom", text=" Kosztorys ")

    await suggest_items(form="Formularz", bond="Wadium")

    assert (await get_entry(client, tender))["checklist"] == [
        {"key": "form", "text": "Formularz", "isChecked": False, "isCustom": False},
        {"key": "bond", "text": "Wadium", "isChecked": False, "isCustom": False},
        {"key": "custom", "text": "Kosztorys", "isChecked": False, "isCustom": True},
    ]


async def test_item_is_added_and_checked_in_one_batch(client, tender):
    await send_edits(
        client,
        build_edit(tender, "add_checklist_item", key="custom", text="Kosztorys"),
        build_edit(tender, "check_checklist_item", key="custom", isChecked=True),
    )

    assert await get_checklist(client, tender) == [("Kosztorys", True)]


async def test_last_write_wins_per_item(client, tender, suggest_items):
    await suggest_items(form="Formularz", bond="Wadium")
    await send_edit(client, tender, "check_checklist_item", key="form", isChecked=True)

    await send_edits(
        client,
        build_edit(tender, "check_checklist_item", key="form", isChecked=False, minutes_ago=5),
        build_edit(tender, "check_checklist_item", key="bond", isChecked=True, minutes_ago=5),
    )

    assert await get_checklist(client, tender) == [("Formularz", True), ("Wadium", True)]


@pytest.mark.parametrize(
    ("operation_type", "fields"),
    [("add_checklist_item", {"text": "Kosztorys"}), ("check_checklist_item", {"isChecked": True})],
)
async def test_older_edit_does_not_restore_a_removed_item(client, tender, operation_type, fields):
    await send_edit(client, tender, "add_checklist_item", key="a", text="Kosztorys", minutes_ago=9)
    await send_edit(client, tender, "remove_checklist_item", key="a")

    result = await send_edit(client, tender, operation_type, key="a", minutes_ago=5, **fields)

    assert result["rejectedEdits"] == []
    assert await get_checklist(client, tender) == []


async def test_later_check_restores_a_removed_item(client, tender, suggest_items):
    await suggest_items(form="Formularz")
    await send_edit(client, tender, "remove_checklist_item", key="form", minutes_ago=5)

    await send_edit(client, tender, "check_checklist_item", key="form", isChecked=True)

    assert await get_checklist(client, tender) == [("Formularz", True)]


async def test_check_of_an_unknown_item_is_rejected(client, tender):
    result = await send_edit(client, tender, "check_checklist_item", key="a", isChecked=True)

    assert [edit["code"] for edit in result["rejectedEdits"]] == ["not_found"]


async def test_removal_of_an_unknown_item_is_accepted(client, tender):
    result = await send_edit(client, tender, "remove_checklist_item", key="a")

    assert result["rejectedEdits"] == []


async def test_item_over_the_limit_is_rejected_alone(client, tender, suggest_items):
    await suggest_items(**FULL_CHECKLIST)
    addition = build_edit(tender, "add_checklist_item", key="custom", text="Kosztorys")
    check = build_edit(tender, "check_checklist_item", key="item_0", isChecked=True)

    result = await send_edits(client, addition, check)

    assert result["rejectedEdits"] == [{"id": addition["id"], "code": "checklist_full"}]
    checklist = await get_checklist(client, tender)
    assert (len(checklist), checklist[0]) == (CHECKLIST_MAX_COUNT, ("Dokument", True))


async def test_removed_item_does_not_count_towards_the_limit(client, tender, suggest_items):
    await suggest_items(**FULL_CHECKLIST)
    await send_edit(client, tender, "remove_checklist_item", key="item_0")

    await send_edit(client, tender, "add_checklist_item", key="custom", text="Kosztorys")

    assert (await get_checklist(client, tender))[-1] == ("Kosztorys", False)


def test_oldest_tombstones_are_pruned():
    state = EntryState(tender_id="2027-BZP-00000001")
    keys = [str(index) for index in range(TOMBSTONE_MAX_COUNT + 5)]

    for key in keys:
        addition = AddChecklistItem(type="add_checklist_item", key=key, text="Dokument")
        removal = RemoveChecklistItem(type="remove_checklist_item", key=key)
        for operation in (addition, removal):
            state = apply_operation(state, operation, edited_at=get_current_time())

    assert [item.key for item in state.checklist_items] == keys[5:]


async def test_regeneration_updates_texts_and_keeps_checks_by_key(client, tender, suggest_items):
    await suggest_items(form="Formularz", bond="Wadium")
    await send_edit(client, tender, "check_checklist_item", key="form", isChecked=True)

    await suggest_items(bond="Bid security", form="Offer form")

    assert await get_checklist(client, tender) == [("Bid security", False), ("Offer form", True)]


async def test_regeneration_drops_only_unchecked_suggested_items(client, tender, suggest_items):
    await send_edit(client, tender, "add_checklist_item", key="custom", text="Kosztorys")
    await suggest_items(form="Formularz", bond="Wadium")
    await send_edit(client, tender, "check_checklist_item", key="bond", isChecked=True)

    await suggest_items(visit="Wizja lokalna")

    assert await get_checklist(client, tender) == [
        ("Wizja lokalna", False),
        ("Wadium", True),
        ("Kosztorys", False),
    ]


@pytest.mark.parametrize("regenerated_texts", [{"form": "Formularz"}, {}])
async def test_check_queued_before_a_regeneration_applies(
    client, tender, suggest_items, regenerated_texts
):
    await suggest_items(form="Formularz")
    queued_edit = build_edit(tender, "check_checklist_item", key="form", isChecked=True)
    await suggest_items(**regenerated_texts)

    await send_edits(client, queued_edit)

    assert await get_checklist(client, tender) == [("Formularz", True)]


async def test_regeneration_does_not_restore_a_removed_item(client, tender, suggest_items):
    await suggest_items(form="Formularz")
    await send_edit(client, tender, "remove_checklist_item", key="form")
    await suggest_items()

    await suggest_items(form="Formularz")

    assert await get_checklist(client, tender) == []


async def test_dropped_item_returns_when_it_is_suggested_again(client, tender, suggest_items):
    await suggest_items(form="Formularz")
    await suggest_items()

    await suggest_items(form="Formularz")

    assert await get_checklist(client, tender) == [("Formularz", False)]


async def test_unchanged_suggestions_publish_no_second_event(database_url, user, suggest_items):
    async with capture_events(database_url) as events:
        await suggest_items(form="Formularz")
        await suggest_items(form="Formularz")

    assert events == [("workspace_changed", [user.id])]
