import pytest

from namiar.bulletin.parsing.lot_titles import LOT_TITLE_MAX_LENGTH, build_lot_titles
from tests.bulletin.parsing.markup import build_items, build_lot, parse_contract


@pytest.fixture
def divided_tender():
    return parse_contract(
        build_lot(1, {"4.2.2": "Nabiał", "4.2.5": "12000 PLN", "4.2.6": "15500000-3 - Nabiał"}),
        build_items({"4.2.10": "6 miesiące", "4.3.5": "Cena", "4.3.6": "100"}),
        build_lot(2, {"4.2.2": "Chleb", "4.2.5": "8000 PLN", "4.2.6": "15810000-9 - Pieczywo"}),
        build_items({"4.2.10": "30 dni", "4.3.5": "Koszt", "4.3.6": "100"}),
        "<h2>SEKCJA VI - WARUNKI</h2>",
        build_items({"6.4": "Tak", "6.4.1": "Część 2: 300 zł"}),
    )


def test_undivided_tender_has_no_lots():
    assert parse_contract(build_items({"4.1.8": "Nie", "4.2.2": "Dach"})).lots == []


def test_each_lot_has_its_own_values(divided_tender):
    assert [
        (lot.value_pln, lot.main_cpv_code, lot.criteria[0].name, lot.bid_security_pln)
        for lot in divided_tender.lots
    ] == [(12000, "15500000-3", "Cena", None), (8000, "15810000-9", "Koszt", 300)]


def test_scope_and_cpv_codes_cover_every_lot(divided_tender):
    assert divided_tender.scope == "Nabiał\nChleb"
    assert divided_tender.cpv_codes == ["15500000-3", "15810000-9"]


def test_tender_has_the_criteria_and_duration_of_its_first_lot(divided_tender):
    assert divided_tender.criteria == divided_tender.lots[0].criteria
    assert divided_tender.duration == divided_tender.lots[0].duration


def test_lot_values_are_not_added_up(divided_tender):
    assert divided_tender.value_pln is None


@pytest.mark.parametrize(
    ("weight_items", "expected"),
    [
        ([{"4.3.6": "60,00"}, {"4.3.6": "40"}], [60, 40]),
        ([{"4.3.6": "57,5"}, {"4.3.6": "48"}], [57.5, 48]),
        ([{"4.3.7": "1"}, {"4.3.7": "2"}], [None, None]),
        ([{}, {"4.3.6": "40"}], [None, 40]),
    ],
)
def test_weights_stay_as_stated(weight_items, expected):
    tender = parse_contract(*(build_items({"4.3.5": "Cena"} | items) for items in weight_items))

    assert [criterion.weight_pct for criterion in tender.criteria] == expected


@pytest.mark.parametrize(
    "description",
    [
        "Część 2: dostawa ryb",
        "Część B – Dostawa ryb",
        "Zadanie nr II\n„Dostawa ryb”",
        "Pakiet 7 - Dostawa ryb.\nTowar musi być świeży.",
        "1. Przedmiotem zamówienia jest dostawa\nryb. Towar musi być świeży.",
        "Część 2 zamówienia obejmuje dostawę ryb zgodnie z załącznikiem nr 2 do SWZ.",
        "Żywność dla szkoły.\nDostawa ryb",
        "Żywność w podziale: Część I: Dostawa mięsa, Część II: Dostawa ryb, Część III: Jaja",
    ],
)
def test_title_is_what_distinguishes_the_lot(description):
    titles = build_lot_titles({1: "Żywność dla szkoły.\nDostawa mięsa", 2: description})

    assert titles[2] == "Dostawa ryb"


def test_long_title_is_truncated():
    assert len(build_lot_titles({1: "Dostawa ryb " * 30})[1]) <= LOT_TITLE_MAX_LENGTH


def test_titles_drop_a_long_common_opening():
    opening = "Całoroczne utrzymanie " + "zieleni oraz " * 10 + "chodników w sołectwie"

    titles = build_lot_titles({1: f"{opening} Lipowa", 2: f"{opening} Zalesie"})

    assert titles == {1: "…chodników w sołectwie Lipowa", 2: "…chodników w sołectwie Zalesie"}


def test_title_is_the_cpv_label_when_the_description_only_refers_to_documents():
    items = {"4.2.2": "Szczegółowy opis jest w SWZ.", "4.2.6": "15810000-9 - Pieczywo"}

    assert parse_contract(build_lot(1, items)).lots[0].title == "Pieczywo"
