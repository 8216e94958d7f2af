from datetime import UTC, datetime

from namiar.awards.models import LotResult
from namiar.tenders.changes import CHANGE_MAX_COUNT
from namiar.workspace.models import WorkspaceRow
from tests.factories import commit_row, create_user

STAGED = {"stage": "preparing"}


def build_timestamp(day):
    return datetime(2027, 3, day, 9, tzinfo=UTC)


async def create_lot_result(session, tender, change, **fields):
    lot_result = LotResult(
        procedure_id=tender.procedure_id,
        tender_id=tender.id,
        notice_number=change.notice_number,
        published_at=change.published_at,
        title=tender.title,
        **fields,
    )
    await commit_row(session, lot_result)


async def test_moved_deadline_has_the_previous_and_the_new_time(
    client, create_matched_tender, create_change
):
    tender = await create_matched_tender(entry=STAGED)
    change = await create_change(
        tender,
        kind="deadline_moved",
        published_at=build_timestamp(1),
        previous_deadline_at=build_timestamp(5),
        new_deadline_at=build_timestamp(12),
    )

    assert (await client.get("/changes")).json() == [
        {
            "id": change.id,
            "tenderId": tender.id,
            "kind": "deadline_moved",
            "publishedAt": "2027-03-01T09:00:00Z",
            "previousDeadlineAt": "2027-03-05T09:00:00Z",
            "newDeadlineAt": "2027-03-12T09:00:00Z",
            "lotResults": [],
        }
    ]


async def test_result_has_the_winner_price_and_offer_count(
    client, session, create_matched_tender, create_change
):
    tender = await create_matched_tender(entry=STAGED)
    change = await create_change(tender, kind="result_published")
    award = {"offer_count": 4, "winning_price_pln": 98400, "winner_name": "Brukpol"}
    await create_lot_result(session, tender, change, lot_number=1, outcome="awarded", **award)

    [summary] = (await client.get("/changes")).json()

    assert summary["lotResults"] == [
        {
            "lotNumber": 1,
            "outcome": "awarded",
            "offerCount": 4,
            "winningPricePln": 98400,
            "winnerName": "Brukpol",
        }
    ]


async def test_each_change_has_the_lots_of_its_own_notice(
    client, session, create_matched_tender, create_change
):
    tender = await create_matched_tender(entry=STAGED)
    await create_change(tender)
    for lot_numbers in ([3, 1], [2]):
        change = await create_change(tender, kind="result_published")
        for number in lot_numbers:
            await create_lot_result(session, tender, change, lot_number=number, outcome="awarded")

    summaries = (await client.get("/changes")).json()

    lot_numbers = [[lot["lotNumber"] for lot in summary["lotResults"]] for summary in summaries]
    assert lot_numbers == [[2], [1, 3], []]


async def test_tender_that_this_account_has_not_staged_is_excluded(
    client, session, create_matched_tender, create_change
):
    tender = await create_matched_tender(entry={"note": "Bez etapu"})
    other_user = await create_user(session)
    await commit_row(session, WorkspaceRow(user_id=other_user.id, tender_id=tender.id, **STAGED))
    await create_change(tender)

    assert (await client.get("/changes")).json() == []


async def test_changes_are_ordered_by_publication_not_by_import(
    client, create_matched_tender, create_change
):
    ids_by_day = {}
    for day in (3, 1, 2):
        tender = await create_matched_tender(entry=STAGED)
        ids_by_day[day] = (await create_change(tender, published_at=build_timestamp(day))).id

    summaries = (await client.get("/changes")).json()

    assert [summary["id"] for summary in summaries] == [ids_by_day[day] for day in (3, 2, 1)]


async def test_oldest_change_over_the_limit_is_omitted(
    client, create_matched_tender, create_change
):
    tender = await create_matched_tender(entry=STAGED)
    change_ids = [(await create_change(tender)).id for _ in range(CHANGE_MAX_COUNT + 1)]

    summaries = (await client.get("/changes")).json()

    assert sorted(summary["id"] for summary in summaries) == change_ids[1:]
