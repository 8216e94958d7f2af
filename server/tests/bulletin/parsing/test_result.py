from decimal import Decimal

import pytest

from namiar.bulletin.notices import LotOutcome, NoticeParseError, ResultLot
from namiar.bulletin.parsing.result import parse_result_notice
from tests.bulletin.parsing.markup import build_item, build_items, build_lot, build_record


def parse_result(*fragments, **fields):
    defaults = {"procedureResult": "zawarcieUmowy"}
    return parse_result_notice(build_record(*fragments, **defaults | fields))


def test_undivided_procedure_is_lot_1():
    result = parse_result(
        build_items({"4.5.3": "45233120-6 - Drogi", "6.1": "4", "6.4": "480000,5 PLN"}),
        contractors=[{"contractorName": "Trakt-Bud"}],
    )

    assert result.lots == [
        ResultLot(
            lot_number=1,
            outcome=LotOutcome.AWARDED,
            main_cpv_code="45233120-6",
            offer_count=4,
            winning_price_pln=Decimal("480000.50"),
            winner_name="Trakt-Bud",
        )
    ]


def test_links_to_the_contract_notice_without_its_version():
    result = parse_result(build_item("2.14", "2026/BZP 00000077/03"))

    assert result.contract_bzp_number == "2026/BZP 00000077"


def test_lots_are_indexed_by_number_when_the_notice_covers_only_some():
    result = parse_result(
        build_lot(1, {"4.5.3": "15500000-3 - Nabiał"}),
        build_lot(2, {"4.5.3": "15810000-9 - Pieczywo"}),
        "<h2>SEKCJA V ZAKOŃCZENIE</h2><h3>Część 2</h3><h2>SEKCJA VI OFERTY (dla części 2)</h2>",
        build_item("6.4", "9000 PLN"),
        procedureResult=";zawarcieUmowy",
        contractors=[{"contractorName": None}, {"contractorName": "Piekarnia Kłos"}],
    )

    assert [
        (lot.lot_number, lot.main_cpv_code, lot.winning_price_pln, lot.winner_name)
        for lot in result.lots
    ] == [(2, "15810000-9", 9000, "Piekarnia Kłos")]


def test_reads_each_outcome_segment():
    result = parse_result(
        *(build_lot(number, {}) for number in (1, 2, 3)),
        procedureResult="uniewaznienie;nieRozstrzygnieto;zawarcieUmowy",
    )

    assert [lot.outcome for lot in result.lots] == ["cancelled", "undecided", "awarded"]


def test_outcome_without_the_json_field_is_the_value_of_item_5_1():
    label = "Zakończono zawarciem umowy albo unieważnieniem:"

    result = parse_result(build_item("5.1", "unieważnieniem", label), procedureResult=None)

    assert result.lots[0].outcome == LotOutcome.CANCELLED


def test_rejects_a_result_without_any_outcome():
    with pytest.raises(NoticeParseError, match="procedureResult"):
        parse_result(build_item("6.1", "2"), procedureResult=None)


def test_cancelled_lot_has_no_price_or_winner():
    items = build_items({"6.4": "9000 PLN", "7.3.1": "Trakt-Bud"})

    (lot,) = parse_result(items, procedureResult="uniewaznienie").lots

    assert (lot.winning_price_pln, lot.winner_name) == (None, None)


@pytest.mark.parametrize(
    ("items", "expected"),
    [
        ({"6.4": "9000"}, 9000),
        ({"6.4": "1 209 000,00 PLN"}, 1209000),
        ({"6.2": "100 PLN", "6.3": "200 PLN", "6.4": "9000 PLN", "8.2": "11070 EUR"}, 9000),
        ({"6.4": "9000 EUR"}, None),
        ({"6.4": "0 PLN"}, None),
        ({"8.2": "9000 PLN"}, None),
    ],
)
def test_winning_price_is_a_positive_amount_in_item_6_4(items, expected):
    assert parse_result(build_items(items)).lots[0].winning_price_pln == expected


@pytest.mark.parametrize(("text", "expected"), [("0", 0), ("", None), ("2147483648", None)])
def test_offer_count_is_as_stated_when_it_fits_the_column(text, expected):
    assert parse_result(build_item("6.1", text)).lots[0].offer_count == expected


def test_winner_without_the_json_field_is_the_first_line_of_item_7_3_1():
    result = parse_result(build_item("7.3.1", "Trakt-Bud"), "<p>Pozostali: Most-Pol</p>")

    assert result.lots[0].winner_name == "Trakt-Bud"
