from benchmarks.api.query_counter import record_queries
from namiar.awards.models import LotResult
from namiar.awards.service import MIN_PROCEDURE_COUNT
from namiar.clock import get_current_time
from namiar.input_limits import EDIT_BATCH_MAX_COUNT
from namiar.tenders.models import TenderChange
from namiar.workspace.models import StoredChecklistItem, WorkspaceRow
from tests.factories import build_lot, create_match, create_profile, create_tender
from tests.workspace.edit_requests import build_edit, send_edits


async def create_staged_tender(session, user, *, row_count):
    """The tender has `row_count` lots, changes, lot results and checklist items."""
    numbers = range(1, row_count + 1)
    tender = await create_tender(session, lots=[build_lot(number=number) for number in numbers])
    items = [StoredChecklistItem(key=str(number), text="A", is_custom=True) for number in numbers]
    session.add(
        WorkspaceRow(user_id=user.id, tender_id=tender.id, stage="preparing", checklist_items=items)
    )
    for number in numbers:
        notice = {
            "tender_id": tender.id,
            "notice_number": str(number),
            "published_at": get_current_time(),
        }
        session.add(TenderChange(**notice, kind="result_published"))
        session.add(
            LotResult(
                **notice,
                procedure_id=tender.procedure_id,
                lot_number=number,
                title=tender.title,
                outcome="awarded",
                main_cpv_code=tender.main_cpv_code,
                winning_price_pln=1000 * number,
            )
        )
    await create_match(session, user, tender)
    return tender


async def create_rows(session, user, *, row_count):
    """Create `row_count` staged, archived and hidden matches, and return a staged tender."""
    for _ in range(row_count):
        staged_tender = await create_staged_tender(session, user, row_count=row_count)
        archived_tender = await create_tender(session, deadline_at="2025-01-10T09:00:00Z")
        await create_match(session, user, archived_tender)
        await create_match(session, user, await create_tender(session), visible=False)
    return staged_tender


async def count_queries_by_path(client, paths, tender):
    query_counts = {}
    for path in paths:
        with record_queries() as statements:
            response = await client.get(path.format(tender_id=tender.id), params={"cursor": "9999"})
        response.raise_for_status()
        query_counts[path] = len(statements)
    return query_counts


async def test_query_count_of_every_read_endpoint_is_constant(app, client, session, user):
    paths = [path for path, operations in app.openapi()["paths"].items() if "get" in operations]
    await create_profile(session, user)
    tender = await create_rows(session, user, row_count=MIN_PROCEDURE_COUNT)
    initial_counts = await count_queries_by_path(client, paths, tender)

    tender = await create_rows(session, user, row_count=10)

    assert all(initial_counts.values())
    assert await count_queries_by_path(client, paths, tender) == initial_counts


async def test_query_count_of_an_edit_batch_is_constant(client, session, user):
    tenders = [await create_tender(session) for _ in range(EDIT_BATCH_MAX_COUNT // 2)]
    edits = []
    for index, tender in enumerate(tenders):
        await create_match(session, user, tender, visible=index % 3 != 1)
        edits.append(build_edit(tender, "set_stage", stage=None if index % 2 else "preparing"))
        edits.append(build_edit(tender, "add_checklist_item", key="a", text="Kosztorys"))

    with record_queries() as single_edit_statements:
        await send_edits(client, edits[0])
    with record_queries() as batch_statements:
        await send_edits(client, *edits)

    assert len(batch_statements) == len(single_edit_statements)
