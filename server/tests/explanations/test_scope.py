from datetime import date

import pytest

from namiar.language import Language
from tests.explanations.points import explain_tender
from tests.factories import build_lot


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        (
            "1. Przedmiotem zamówienia jest remont dachu remizy w Lipowej Woli, zgodnie z "
            "załącznikiem 3.\n2. Gmina nie dzieli zamówienia.",
            "Remont dachu remizy w Lipowej Woli.",
        ),
        ("Szczegółowy opis jest w SWZ.", "Przebudowa drogi gminnej w Zalesiu."),
        (
            "Zakres obejmuje:\n1) wymianę krawężników,\n2) Nowy chodnik.",
            "Przebudowa drogi gminnej w Zalesiu. "
            "W zakresie m.in.: wymiana krawężników; nowy chodnik.",
        ),
    ],
)
def test_scope_has_the_subject_without_stock_phrases(description, expected):
    assert explain_tender(scope=description).scope == expected


def test_long_subject_loses_its_trailing_clause():
    subject = "Budowa świetlicy wiejskiej z kuchnią, sceną i parkingiem w Lipowej Woli"

    assert explain_tender(scope=f"{subject} w ramach {'programu ' * 30}").scope == f"{subject}."


def test_english_scope_starts_with_the_cpv_label():
    assert explain_tender(language=Language.ENGLISH).scope.startswith("Road construction works.")


@pytest.mark.parametrize(
    ("duration", "language", "expected"),
    [
        ({"count": 1, "unit": "months"}, Language.POLISH, "1 miesiąc."),
        ({"count": 12, "unit": "months"}, Language.POLISH, "12 miesięcy."),
        ({"count": 22, "unit": "months"}, Language.POLISH, "22 miesiące."),
        ({"count": 5, "unit": "years"}, Language.POLISH, "5 lat."),
        ({"count": 1, "unit": "days"}, Language.ENGLISH, "1 day."),
        ({"ends_on": date(2027, 9, 30)}, Language.POLISH, "do 30 września 2027."),
        (
            {"starts_on": date(2027, 3, 1), "ends_on": date(2027, 9, 30)},
            Language.ENGLISH,
            "from 1 March 2027 to 30 September 2027.",
        ),
    ],
)
def test_scope_has_the_duration(duration, language, expected):
    assert explain_tender(duration=duration, language=language).scope.endswith(expected)


def test_one_lots_duration_is_not_given_for_all_lots():
    lots = [build_lot(duration={"count": count, "unit": "days"}) for count in (30, 60)]

    scope = explain_tender(lots=lots, duration=lots[0].duration).scope

    assert scope.endswith("Czas realizacji zależy od części.")


def test_estimated_value_is_labelled_as_net():
    assert explain_tender(value_pln=9500).scope.endswith("9\u00a0500\u00a0zł netto.")
