import pytest

from namiar.ai.client import AiError
from namiar.input_limits import CHECKLIST_TEXT_MAX_LENGTH
from namiar.language import Language
from namiar.tenders.facts import NoticeItem
from tests.ai.chat_completions.replies import build_reply, get_prompt_data
from tests.factories import build_lot, build_tender_facts, create_match, create_tender

TENDER = build_tender_facts(participation_conditions="Wykonawca wykaże\ndwie roboty drogowe.")


def build_point(*, subject="references", text="Zbierz referencje.", quotation=None):
    return {"subject": subject, "text": text, "quotation": quotation}


async def request_prepare_points(ai_client, route, points, *, tender=TENDER):
    route.return_value = build_reply({"scope": "Nowa droga.", "prepare": points, "risks": []})
    explanation = await ai_client.explain_tender(tender=tender, language=Language.POLISH)
    return explanation.prepare


async def test_quotation_gets_the_number_of_its_item(ai_client, completions_route):
    points = [build_point(quotation="„wykaże dwie roboty drogowe”")]

    [point] = await request_prepare_points(ai_client, completions_route, points)

    assert point.quotation == NoticeItem(item_number="5.4", text="wykaże dwie roboty drogowe")


@pytest.mark.parametrize("quotation", ["wykaże pięć robót drogowych", "", None])
async def test_quotation_outside_the_notice_is_dropped(ai_client, completions_route, quotation):
    points = [build_point(quotation=quotation)]

    [point] = await request_prepare_points(ai_client, completions_route, points)

    assert point.quotation is None


async def test_points_with_one_subject_become_one_key(ai_client, completions_route):
    points = [build_point(), build_point(subject="staff"), build_point(text="Dołącz wykaz.")]

    first_point, second_point = await request_prepare_points(ai_client, completions_route, points)

    assert (first_point.key, second_point.key) == ("references", "staff")
    assert first_point.text == "Zbierz referencje. Dołącz wykaz."


async def test_unknown_subject_is_invalid_output(ai_client, completions_route):
    with pytest.raises(AiError):
        await request_prepare_points(ai_client, completions_route, [build_point(subject="other")])


async def test_prepare_text_fits_a_checklist_item(ai_client, completions_route):
    points = [build_point(text="referencje " * 40)]

    [point] = await request_prepare_points(ai_client, completions_route, points)

    assert len(point.text) <= CHECKLIST_TEXT_MAX_LENGTH


async def test_bounded_prompt_has_a_part_of_every_item(ai_client, completions_route):
    items = [NoticeItem(item_number=f"7.{index}", text="droga " * 5000) for index in range(15)]
    tender = build_tender_facts(other_terms=items, lots=[build_lot()] * 500)

    await request_prepare_points(ai_client, completions_route, [], tender=tender)

    call = completions_route.calls.last
    assert len(call.request.content) < 32_000
    assert all(get_prompt_data(call)["items"][item.item_number] for item in items)


async def test_route_returns_the_model_explanation(client, session, user, completions_route):
    tender = await create_tender(session)
    await create_match(session, user, tender)
    output = {"scope": "Nowa droga.", "prepare": [], "risks": [build_point()]}
    completions_route.return_value = build_reply(output)

    response = await client.post(f"/tenders/{tender.id}/explanation")

    assert response.json() == {
        "scope": "Nowa droga.",
        "prepare": [],
        "risks": [{"key": "references", "text": "Zbierz referencje.", "quotation": None}],
    }
