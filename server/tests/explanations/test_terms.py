from datetime import UTC, datetime, timedelta

import pytest

from namiar.explanations.subjects import Subject
from tests.explanations.points import explain_tender, get_point, get_text
from tests.factories import build_lot


@pytest.mark.parametrize(
    ("amount", "lot_amounts", "expected"),
    [
        (4000, [], "Wadium 4 000 zł"),
        ("1250.50", [], "Wadium 1 250,50 zł"),
        (None, [], "Wadium (kwotę sprawdź w SWZ)"),
        (700, [1200, 700], "Wadium od 700 zł do 1 200 zł, zależnie od części"),
        (700, [700, 700], "Wadium 700 zł na każdą część"),
        (700, [None, 700], "Wadium 700 zł na część 2"),
        (700, [700, None, 700], "Wadium 700 zł na niektóre części"),
    ],
)
def test_bid_security_has_its_amount(amount, lot_amounts, expected):
    lots = [
        build_lot(number=number, bid_security_pln=lot_amount)
        for number, lot_amount in enumerate(lot_amounts, start=1)
    ]

    explanation = explain_tender(bid_security_required=True, bid_security_pln=amount, lots=lots)

    assert get_text(explanation.prepare, Subject.BID_SECURITY) == expected


def test_performance_bond_has_its_percentage_when_stated():
    items = {"IX": "Zabezpieczenie należytego wykonania umowy to 2,5 % ceny."}

    risks = explain_tender(performance_bond_required=True, items=items).risks

    assert get_text(risks, Subject.PERFORMANCE_BOND).endswith("umowy: 2,5% ceny.")


@pytest.mark.parametrize(
    ("items", "subject", "expected"),
    [
        ({"5.5": "Oświadczenie: Tak"}, Subject.PRELIMINARY_DECLARATION, "Oświadczenie z art. 125"),
        ({"5.11": "Dołącz kosztorys ofertowy."}, Subject.PRICE_BREAKDOWN, "Kosztorys ofertowy"),
        ({"5.11": "Gmina nie żąda kosztorysu ofertowego."}, Subject.PRICE_BREAKDOWN, None),
        ({"5.6": "Odpis z KRS"}, Subject.REGISTER_EXTRACT, "Odpis z KRS lub CEIDG (na wezwanie)"),
        ({"5.8": "Dwie próbki tkaniny"}, Subject.SAMPLES, "Próbki oferowanych produktów"),
        (
            {"5.8": "W przypadku lamp równoważnych dołącz karty katalogowe."},
            Subject.PRODUCT_DOCUMENTS,
            "Karty produktów, jeśli oferujesz zamienniki",
        ),
    ],
)
def test_document_becomes_something_to_prepare(items, subject, expected):
    assert get_text(explain_tender(items=items).prepare, subject) == expected


@pytest.mark.parametrize(
    ("items", "subject"),
    [
        ({"2.11": "Zastrzeżone: Tak"}, Subject.RESERVED_CONTRACT),
        ({"4.1.10": "Tylko na jedną część"}, Subject.LOTS),
        ({"4.2.9": "Opcja obejmuje 20% dostaw."}, Subject.OPTIONS),
        ({"5.9": "Uzupełnienie: Nie", "5.8": "Atest higieniczny"}, Subject.PRODUCT_DOCUMENTS),
        ({"6.3": "Aukcja: Tak"}, Subject.ELECTRONIC_AUCTION),
        ({"6.7": "Unieważnienie bez dotacji: Tak"}, Subject.CONDITIONAL_FUNDING),
        ({"7.6": "Zatrudnienie brukarzy na umowę o pracę"}, Subject.EMPLOYMENT),
        ({"IX": "Cena ma charakter ryczałtowy."}, Subject.LUMP_SUM),
    ],
)
def test_term_becomes_a_risk_with_its_quotation(items, subject):
    quotation = get_point(explain_tender(items=items).risks, subject).quotation

    assert (quotation.item_number, quotation.text) == next(iter(items.items()))


@pytest.mark.parametrize(("order_type", "expected"), [("works", True), ("services", False)])
def test_design_and_build_is_a_risk_only_in_works(order_type, expected):
    risks = explain_tender(
        scope="Hala w formule zaprojektuj i wybuduj", order_type=order_type
    ).risks

    assert bool(get_point(risks, Subject.DESIGN_AND_BUILD)) is expected


def test_optional_negotiation_is_a_risk():
    risks = explain_tender(procedure_type="basic_with_optional_negotiation").risks

    assert get_text(risks, Subject.NEGOTIATION).startswith("Negocjacje są możliwe")


def test_limit_on_won_lots_is_a_risk():
    lots = [build_lot(number=number) for number in (1, 2, 3)]

    risks = explain_tender(lots=lots, items={"4.1.12": "Limit części: 2"}).risks

    assert get_text(risks, Subject.LOTS) == "Możesz wygrać najwyżej 2 z 3 części."


@pytest.mark.parametrize(
    "items",
    [
        {"IX": "Gmina wymaga udziału w wizji lokalnej."},
        {"IX": "Wizja lokalna jest obowiązkowa."},
        {"5.11": "Karta obecności na wizji lokalnej"},
    ],
)
def test_mandatory_site_visit_is_on_the_checklist(items):
    assert get_point(explain_tender(items=items).prepare, Subject.SITE_VISIT)


@pytest.mark.parametrize(
    "text", ["Gmina zaleca wizję lokalną.", "Kto chce, musi zapisać się na wizję lokalną."]
)
def test_optional_site_visit_is_only_advice(text):
    risks = explain_tender(items={"IX": text}).risks

    assert get_text(risks, Subject.SITE_VISIT) == "Przed wyceną warto skorzystać z wizji lokalnej."


@pytest.mark.parametrize(
    "text",
    [
        "Gmina nie przewiduje wizji lokalnej.",
        "Gmina nie przewiduje obowiązku ani możliwości odbycia wizji lokalnej.",
        "Gmina nie wymaga wizji lokalnej.",
        "Gmina nie dopuszcza wizji lokalnej.",
        "Gmina nie nakłada obowiązku odbycia wizji lokalnej.",
        "Wizja lokalna nie jest obowiązkowa.",
    ],
)
def test_negated_site_visit_adds_nothing(text):
    assert explain_tender(items={"IX": text}) == explain_tender()


@pytest.mark.parametrize(
    ("order_type", "day_count", "expected"),
    [
        ("supplies", 7, "Mało czasu na ofertę: 7 dni od ogłoszenia."),
        ("supplies", 14, None),
        ("works", 14, "Mało czasu na ofertę: 14 dni od ogłoszenia."),
        ("works", 21, None),
    ],
)
def test_deadline_is_short_near_the_statutory_minimum(order_type, day_count, expected):
    published_at = datetime(2027, 1, 4, 12, tzinfo=UTC)

    explanation = explain_tender(
        order_type=order_type,
        published_at=published_at,
        deadline_at=published_at + timedelta(days=day_count),
    )

    assert get_text(explanation.risks, Subject.SHORT_DEADLINE) == expected


@pytest.mark.parametrize(
    ("weights", "expected"),
    [
        ({"Cena": 100}, "Liczy się tylko cena."),
        ({"Cena": 60, "Gwarancja": 40}, "O wyborze decydują: cena (60%) i okres gwarancji (40%)."),
        ({"Cena": None, "Smak {dań}": None}, "O wyborze decydują: cena i „Smak {dań}”."),
        (
            {"Cena": 60, "Jakość": 60},
            "O wyborze decydują: cena (60%) i jakość (60%). "
            "Wagi nie sumują się do 100, więc sprawdź je w SWZ.",
        ),
    ],
)
def test_criteria_are_summarised(weights, expected):
    criteria = [{"name": name, "weight_pct": weight} for name, weight in weights.items()]

    assert get_text(explain_tender(criteria=criteria).risks, Subject.CRITERIA) == expected


def test_criteria_that_differ_between_lots_are_flagged():
    lots = [build_lot(), build_lot(number=2, criteria=[{"name": "Jakość", "weight_pct": 100}])]

    assert "pierwszej części" in get_text(explain_tender(lots=lots).risks, Subject.CRITERIA)
