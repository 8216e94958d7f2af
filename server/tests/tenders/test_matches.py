from datetime import UTC, datetime, timedelta

import pytest

from namiar.clock import get_current_date, get_current_time
from namiar.tenders import matches
from tests.factories import build_lot, create_match, create_tender, create_user

FRIDAY = datetime(2047, 2, 22, 9, tzinfo=UTC)
ONE_WEEK = timedelta(days=7)


def get_past_time(day_count):
    return get_current_time() - timedelta(days=day_count)


async def get_page(client, cursor=None):
    response = await client.get(f"/matches/archive?cursor={cursor}" if cursor else "/matches")
    assert response.status_code == 200, response.text
    return response.json()


def get_tender_ids(page):
    return [match["tenderId"] for match in page["matches"]]


async def get_only_match(client):
    [match] = (await get_page(client))["matches"]
    return match


async def test_match_has_the_fields_of_its_tender(client, create_matched_tender):
    tender = await create_matched_tender(
        published_at=FRIDAY - 2 * ONE_WEEK,
        deadline_at=FRIDAY,
        value_pln="1250000.50",
        bid_security_required=True,
        bid_security_pln=5000,
    )

    assert await get_only_match(client) == {
        "tenderId": tender.id,
        "revision": tender.revision,
        "title": tender.title,
        "authorityName": tender.authority_name,
        "publishedAt": "2047-02-08T09:00:00Z",
        "deadlineAt": "2047-02-22T09:00:00Z",
        "isCancelled": False,
        "valuePln": 1250000.5,
        "bidSecurity": {"state": "amount_stated", "amountPln": 5000, "coverage": "whole_tender"},
        "questionsDueOn": "2047-02-18",
        "bidSecurityDueOn": "2047-02-21",
        "score": 80,
        "reason": "Pasuje.",
        "matchedOn": str(get_current_date()),
    }


@pytest.mark.parametrize(
    ("is_required", "expected_state", "expected_due_on"),
    [(False, "not_required", None), (True, "amount_not_stated", "2047-02-21")],
)
async def test_bid_security_without_an_amount_is_due_only_when_required(
    client, create_matched_tender, is_required, expected_state, expected_due_on
):
    await create_matched_tender(deadline_at=FRIDAY, bid_security_required=is_required)

    match = await get_only_match(client)

    assert match["bidSecurity"]["state"] == expected_state
    assert match["bidSecurityDueOn"] == expected_due_on


@pytest.mark.parametrize(
    ("lot_amounts", "expected_coverage"),
    [([None, None], "whole_tender"), ([900, 4000], "every_lot"), ([900, None], "some_lots")],
)
async def test_bid_security_coverage_follows_the_lots(
    client, create_matched_tender, lot_amounts, expected_coverage
):
    lots = [build_lot(bid_security_pln=amount) for amount in lot_amounts]
    await create_matched_tender(bid_security_required=True, bid_security_pln=900, lots=lots)

    assert (await get_only_match(client))["bidSecurity"]["coverage"] == expected_coverage


@pytest.mark.parametrize(
    ("week_offsets", "expected_dates"),
    [
        pytest.param([1], ("2047-02-18", "2047-02-28"), id="extended"),
        pytest.param([-1], ("2047-02-11", "2047-02-14"), id="moved earlier"),
        pytest.param([-1, 1], ("2047-02-11", "2047-02-28"), id="moved earlier, then extended"),
    ],
)
async def test_questions_follow_the_earliest_deadline_and_bid_security_the_current_one(
    client, create_matched_tender, create_change, week_offsets, expected_dates
):
    deadlines = [FRIDAY + offset * ONE_WEEK for offset in week_offsets]
    tender = await create_matched_tender(
        original_deadline_at=FRIDAY, deadline_at=deadlines[-1], bid_security_required=True
    )
    for deadline_at in deadlines:
        await create_change(tender, kind="deadline_moved", new_deadline_at=deadline_at)

    match = await get_only_match(client)

    assert (match["questionsDueOn"], match["bidSecurityDueOn"]) == expected_dates


@pytest.mark.parametrize(
    ("closed_day_count", "entry"),
    [
        pytest.param(-1, {"is_dismissed": True}, id="dismissed"),
        pytest.param(6.9, None, id="closed within 7 days"),
        pytest.param(400, {"stage": "submitted"}, id="staged"),
        pytest.param(400, {"note": "Wrócić za rok"}, id="with a note"),
    ],
)
async def test_match_is_current(client, create_matched_tender, closed_day_count, entry):
    tender = await create_matched_tender(deadline_at=get_past_time(closed_day_count), entry=entry)

    page = await get_page(client)

    assert (get_tender_ids(page), page["olderCursor"]) == ([tender.id], None)


async def test_recently_cancelled_match_is_current(client, create_matched_tender):
    await create_matched_tender(cancelled_at=get_past_time(1))

    assert (await get_only_match(client))["isCancelled"] is True


@pytest.mark.parametrize(
    "day_counts",
    [
        pytest.param({"deadline_at": 7.1}, id="closed"),
        pytest.param({"deadline_at": -5, "cancelled_at": 7.1}, id="cancelled before the deadline"),
        pytest.param({"deadline_at": 30, "cancelled_at": 1}, id="cancelled after the deadline"),
    ],
)
async def test_match_closed_over_7_days_ago_is_archived(client, create_matched_tender, day_counts):
    times = {column: get_past_time(day_count) for column, day_count in day_counts.items()}
    tender = await create_matched_tender(**times, entry={"is_opened": True})

    page = await get_page(client)

    assert page["matches"] == []
    assert get_tender_ids(await get_page(client, page["olderCursor"])) == [tender.id]


async def test_hidden_and_foreign_matches_are_in_no_page(client, session, create_matched_tender):
    other_user = await create_user(session)
    for deadline_at in (FRIDAY, get_past_time(30)):
        await create_matched_tender(deadline_at=deadline_at, visible=False)
        tender = await create_tender(session, deadline_at=deadline_at)
        await create_match(session, other_user, tender)

    empty_page = {"matches": [], "olderCursor": None}
    assert await get_page(client) == empty_page
    assert await get_page(client, cursor=tender.id) == empty_page


@pytest.mark.parametrize("match_count", [3, 4])
async def test_archive_pages_list_each_match_once_newest_first(
    client, create_matched_tender, monkeypatch, match_count
):
    monkeypatch.setattr(matches, "ARCHIVE_PAGE_SIZE", 2)
    tender_ids = []
    for _ in range(match_count):
        tender_ids.insert(0, (await create_matched_tender(deadline_at=get_past_time(30))).id)
        await create_matched_tender()

    first_page = await get_page(client, (await get_page(client))["olderCursor"])
    second_page = await get_page(client, first_page["olderCursor"])

    assert get_tender_ids(first_page) == tender_ids[:2]
    assert get_tender_ids(second_page) == tender_ids[2:]
    assert second_page["olderCursor"] is None


@pytest.mark.parametrize("cursor", ["", "\x00", "9" * 41])
async def test_malformed_cursor_is_refused(client, cursor):
    response = await client.get("/matches/archive", params={"cursor": cursor})

    assert response.status_code == 422
