from datetime import datetime

import pytest

from namiar.clock import get_current_date, get_warsaw_date
from tests.dev.seeded_server import FREE_EMAIL, STANDARD_EMAIL


@pytest.fixture(params=[FREE_EMAIL, STANDARD_EMAIL])
def email(request):
    return request.param


@pytest.fixture
async def entries_by_tender_id(seeded_server, email):
    entries = await seeded_server.fetch_json(email, "/workspace")
    return {entry["tenderId"]: entry for entry in entries}


async def test_free_account_has_reached_its_limit(seeded_server):
    status = await seeded_server.fetch_json(FREE_EMAIL, "/matches/status")

    assert status["visibleCount"] == status["dailyLimit"] == 5
    assert status["hiddenCount"] > 0


async def test_standard_account_exceeds_the_free_limit(seeded_server):
    status = await seeded_server.fetch_json(STANDARD_EMAIL, "/matches/status")

    assert status["visibleCount"] > 5


async def test_matches_come_from_several_days(seeded_server, email):
    matches = await seeded_server.fetch_matches(email)

    assert len({match["matchedOn"] for match in matches}) == 5


def test_every_stage_is_in_use(entries_by_tender_id):
    stages = {entry["stage"] for entry in entries_by_tender_id.values()}

    assert stages >= {"considering", "preparing", "submitted"}


@pytest.mark.parametrize("field_name", ["note", "isDismissed"])
def test_an_entry_has_the_field_set(entries_by_tender_id, field_name):
    assert any(entry[field_name] for entry in entries_by_tender_id.values())


def test_a_checklist_is_partly_ticked(entries_by_tender_id):
    [checklist] = filter(None, (entry["checklist"] for entry in entries_by_tender_id.values()))

    assert {item["isChecked"] for item in checklist} == {True, False}


@pytest.fixture
async def tender_in_preparation(seeded_server, email, entries_by_tender_id):
    [entry] = [entry for entry in entries_by_tender_id.values() if entry["stage"] == "preparing"]
    return await seeded_server.fetch_json(email, f"/tenders/{entry['tenderId']}")


def test_tender_in_preparation_is_due_within_three_days(tender_in_preparation):
    deadline_date = get_warsaw_date(datetime.fromisoformat(tender_in_preparation["deadlineAt"]))

    assert 1 <= (deadline_date - get_current_date()).days <= 3


def test_tender_in_preparation_has_lots(tender_in_preparation):
    assert len(tender_in_preparation["lots"]) == 3


async def test_two_of_three_changes_are_unread(seeded_server, email, entries_by_tender_id):
    changes = await seeded_server.fetch_json(email, "/changes")

    assert {
        change["kind"]: change["id"] > entries_by_tender_id[change["tenderId"]]["lastReadChangeId"]
        for change in changes
    } == {"deadline_moved": True, "result_published": True, "cancelled": False}


async def test_api_accepts_the_browser_preview_origin(seeded_server):
    headers = {
        "Origin": "http://localhost:8081",
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization",
    }

    response = await seeded_server.api_client.options("/profile", headers=headers)

    assert response.status_code == 200
