import pytest

from dev.environment import open_environment
from tests.dev.seeded_server import FREE_EMAIL, STANDARD_EMAIL


async def test_published_notices_become_matches(seeded_server):
    previous_count = len(await seeded_server.fetch_matches(STANDARD_EMAIL))

    await seeded_server.send_command("/notices")

    assert len(await seeded_server.fetch_matches(STANDARD_EMAIL)) > previous_count


@pytest.mark.parametrize(
    ("path", "body", "expected_kind"),
    [
        ("/corrections", {"working_day_count": 5}, "deadline_moved"),
        ("/results", {"outcome": "cancelled"}, "cancelled"),
        ("/results", {"outcome": "awarded"}, "result_published"),
    ],
)
async def test_command_changes_a_staged_tender_by_default(seeded_server, path, body, expected_kind):
    previous_changes = await seeded_server.fetch_json(FREE_EMAIL, "/changes")

    await seeded_server.send_command(path, **body)

    changes = await seeded_server.fetch_json(FREE_EMAIL, "/changes")
    [new_change] = [change for change in changes if change not in previous_changes]
    assert new_change["kind"] == expected_kind


async def test_notice_number_selects_the_tender(seeded_server):
    matches = await seeded_server.fetch_matches(STANDARD_EMAIL)
    path = f"/tenders/{max(matches, key=lambda match: match['matchedOn'])['tenderId']}"
    notice_number = (await seeded_server.fetch_json(STANDARD_EMAIL, path))["noticeNumber"]

    await seeded_server.send_command("/results", tender_id=notice_number, outcome="cancelled")

    assert (await seeded_server.fetch_json(STANDARD_EMAIL, path))["isCancelled"]


async def test_upgrade_reveals_the_hidden_matches(seeded_server):
    await seeded_server.send_command("/plans", email=FREE_EMAIL.upper(), plan="standard")

    assert (await seeded_server.fetch_json(FREE_EMAIL, "/matches/status"))["hiddenCount"] == 0


async def test_plan_survives_a_restart(seeded_server):
    await seeded_server.send_command("/plans", email=FREE_EMAIL, plan="standard")

    async with open_environment(seeded_server.environment.settings, bulletin=None) as environment:
        assert environment.entitlement_service.entitlements_by_email[FREE_EMAIL].plan == "standard"


async def test_unknown_email_is_named_in_the_error(seeded_server):
    response = await seeded_server.send_command("/plans", email="nikt@example.com", plan="free")

    assert response.json()["message"] == "No account has email='nikt@example.com'"
