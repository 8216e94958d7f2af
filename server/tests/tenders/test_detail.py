import pytest

from namiar.cpv.vocabulary import get_cpv_label
from namiar.language import Language
from tests.factories import build_lot, create_match, create_tender, create_user


async def get_detail(client, tender):
    response = await client.get(f"/tenders/{tender.id}")
    assert response.status_code == 200, response.text
    return response.json()


async def test_detail_extends_the_match_with_the_notices_facts(client, create_matched_tender):
    tender = await create_matched_tender(
        original_deadline_at="2047-02-22T09:00:00Z",
        cpv_codes=[],
        duration={"count": 6, "unit": "months"},
        offer_validity={"ends_on": "2047-03-23"},
        performance_bond_required=True,
        participation_conditions="Dwie podobne roboty.",
        procedure_url="https://platform.example/7",
    )
    [match] = (await client.get("/matches")).json()["matches"]

    assert await get_detail(client, tender) == match | {
        "noticeNumber": tender.notice_number,
        "authorityCity": "Zalesie",
        "voivodeship": "PL14",
        "orderType": "works",
        "procedureType": "basic_without_negotiation",
        "originalDeadlineAt": "2047-02-22T09:00:00Z",
        "currency": "PLN",
        "scope": tender.scope,
        "cpvCodes": [],
        "criteria": [{"name": "Cena", "weightPct": 100}],
        "lots": [],
        "duration": {"count": 6, "unit": "months", "startsOn": None, "endsOn": None},
        "offerValidity": {"count": None, "unit": None, "startsOn": None, "endsOn": "2047-03-23"},
        "performanceBondRequired": True,
        "participationConditions": "Dwie podobne roboty.",
        "noticeUrl": tender.notice_url,
        "procedureUrl": "https://platform.example/7",
        "changes": [],
        "explanation": None,
    }


async def test_each_lot_has_its_own_amounts(client, create_matched_tender):
    lots = [build_lot(number=1, value_pln=80000), build_lot(number=2, bid_security_pln=1500)]
    tender = await create_matched_tender(lots=lots)

    detail = await get_detail(client, tender)

    amounts = [(lot["number"], lot["valuePln"], lot["bidSecurityPln"]) for lot in detail["lots"]]
    assert amounts == [(1, 80000, None), (2, None, 1500)]


@pytest.mark.parametrize("language", Language)
async def test_cpv_labels_are_in_the_accounts_language(
    client, session, user, create_matched_tender, language
):
    user.language = language
    await session.commit()
    code = "45233120-6"
    tender = await create_matched_tender(cpv_codes=[code], lots=[build_lot(cpv_codes=[code])])

    detail = await get_detail(client, tender)

    expected_entries = [{"code": code, "label": get_cpv_label(code, language)}]
    assert detail["cpvCodes"] == detail["lots"][0]["cpvCodes"] == expected_entries


async def test_detail_lists_its_own_changes_newest_first(
    client, create_matched_tender, create_change
):
    tender = await create_matched_tender()
    await create_change(tender, kind="corrected")
    await create_change(tender, kind="cancelled")
    await create_change(await create_matched_tender(), kind="result_published")

    detail = await get_detail(client, tender)

    assert [change["kind"] for change in detail["changes"]] == ["cancelled", "corrected"]


async def test_detail_includes_the_cached_explanation(client, create_matched_tender):
    tender = await create_matched_tender()
    explanation = (await client.post(f"/tenders/{tender.id}/explanation")).json()

    assert (await get_detail(client, tender))["explanation"] == explanation


async def test_tender_without_a_visible_match_is_not_found(client, session, create_matched_tender):
    hidden_tender = await create_matched_tender(visible=False)
    foreign_tender = await create_tender(session)
    await create_match(session, await create_user(session), foreign_tender)

    for tender_id in (hidden_tender.id, foreign_tender.id, "2027-BZP-99999999"):
        response = await client.get(f"/tenders/{tender_id}")
        assert (response.status_code, response.json()["code"]) == (404, "not_found")
