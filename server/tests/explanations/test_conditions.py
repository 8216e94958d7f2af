import pytest

from namiar.explanations.subjects import Subject
from namiar.language import Language
from tests.explanations.points import explain_tender, get_point, get_text
from tests.factories import build_lot

TWO_ROADS = (
    "Wykonawca w okresie ostatnich pięciu lat wykonał co najmniej dwie roboty drogowe\n"
    "za 500.000,00 zł brutto każda."
)


@pytest.mark.parametrize(
    ("conditions", "expected"),
    [
        (TWO_ROADS, "dwóch podobnych robót z ostatnich 5 lat, po co najmniej 500 000 zł"),
        ("Wykonał min. 1 (jedno) zadanie drogowe.", "jednej podobnej roboty"),
        (
            "Wykonał 3 roboty o łącznej wartości 1,2 mln zł.",
            "trzech podobnych robót, łącznie za co najmniej 1 200 000 zł",
        ),
        ("W ciągu ostatnich 3 lat ułożył 900 m2 kostki.", "referencji z podobnych robót"),
    ],
)
def test_references_have_their_count_and_amount(conditions, expected):
    risks = explain_tender(participation_conditions=conditions).risks

    assert get_text(risks, Subject.REFERENCES) == f"Potrzebujesz {expected}."


def test_references_in_english():
    risks = explain_tender(participation_conditions=TWO_ROADS, language=Language.ENGLISH).risks

    assert get_text(risks, Subject.REFERENCES) == (
        "You need two similar works contracts from the last 5 years, "
        "worth at least 500,000 zł each."
    )


def test_one_lots_references_are_not_given_as_the_whole_requirement():
    explanation = explain_tender(
        participation_conditions="Część 1: min. 1 robota za 90 000 zł.\nCzęść 2: min. 2 roboty.",
        lots=[build_lot(number=1), build_lot(number=2)],
    )

    assert get_text(explanation.risks, Subject.REFERENCES) == (
        "Potrzebujesz referencji z podobnych robót. Sprawdź wymagania dla swojej części."
    )


def test_value_of_supervised_works_is_not_the_value_of_the_service():
    explanation = explain_tender(
        participation_conditions="Wykonał jedną usługę nadzoru przy wartości robót 4 mln zł.",
        order_type="services",
    )

    assert get_text(explanation.risks, Subject.REFERENCES) == "Potrzebujesz jednej podobnej usługi."


def test_a_persons_experience_is_not_the_firms_references():
    conditions = "Dysponuje osobą, która nadzorowała co najmniej 2 roboty za 900 000 zł."

    assert not get_point(explain_tender(participation_conditions=conditions).risks, "references")


@pytest.mark.parametrize(
    ("conditions", "expected"),
    [
        ("Kierownik budowy w specjalności drogowej.", "Kierownik z uprawnieniami drogowymi"),
        ("Projektant w specjalności mostowej.", "Projektant z uprawnieniami mostowymi"),
        (
            "Kierownik budowy w specjalności drogowej lub mostowej.",
            "Kierownik z uprawnieniami drogowymi lub mostowymi",
        ),
        (
            "Uprawnienia w specjalnościach:\n- drogowej,\n- elektrycznej.",
            "Osoby z uprawnieniami drogowymi i elektrycznymi",
        ),
        (
            "Osoba w specjalności drogowej z doświadczeniem przy sieciach elektrycznych.",
            "Kierownik z uprawnieniami drogowymi",
        ),
        ("Skieruje do pracy dwie osoby po kursie.", "Wykaz osób z wymaganymi kwalifikacjami"),
        ("Dysponuje tłumaczem z doświadczeniem.", "Wykaz osób z wymaganymi kwalifikacjami"),
        ("Budowa sieci:\n- sanitarnej,\n- elektrycznej.", None),
    ],
)
def test_staff_has_its_licences(conditions, expected):
    prepare = explain_tender(participation_conditions=conditions).prepare

    assert get_text(prepare, Subject.STAFF) == expected


@pytest.mark.parametrize(
    ("conditions", "subject", "expected"),
    [
        ("Ma polisę OC na 200 tys. zł.", Subject.INSURANCE, "Polisa OC na co najmniej 200 000 zł"),
        ("1) polisa OC 50 000 zł\n2) polisa OC 90 000 zł", Subject.INSURANCE, "Polisa OC"),
        ("Ma polisę OC i zdolność kredytową 70 000 zł.", Subject.INSURANCE, "Polisa OC"),
        ("Ma koncesję na handel paliwami.", Subject.PERMITS, "Koncesja URE"),
        ("Ma wpis do rejestru BDO.", Subject.PERMITS, "Wpis do BDO"),
        ("Odnowił dwór wpisany do rejestru zabytków.", Subject.PERMITS, None),
        ("Dysponuje dwiema koparkami.", Subject.EQUIPMENT, "Wykaz wymaganego sprzętu lub pojazdów"),
    ],
)
def test_condition_becomes_something_to_prepare(conditions, subject, expected):
    assert (
        get_text(explain_tender(participation_conditions=conditions).prepare, subject) == expected
    )


@pytest.mark.parametrize(
    ("conditions", "subject", "expected"),
    [
        (
            "Ma środki finansowe 70 000 zł oraz polisę OC na 300 000 zł.",
            Subject.FINANCES,
            "Musisz mieć co najmniej 70 000 zł środków lub zdolności kredytowej.",
        ),
        (
            "Osiąga roczny przychód 2 000 000 zł.",
            Subject.REVENUE,
            "Musisz wykazać co najmniej 2 000 000 zł przychodu.",
        ),
        (
            "Patrz rozdział 8 SWZ.",
            Subject.PARTICIPATION_CONDITIONS,
            "Sprawdź w SWZ, czy spełniasz warunki udziału.",
        ),
    ],
)
def test_condition_becomes_a_risk(conditions, subject, expected):
    assert get_text(explain_tender(participation_conditions=conditions).risks, subject) == expected


@pytest.mark.parametrize(
    "conditions",
    [
        "Gmina nie wymaga polisy OC ani koncesji.",
        "Zdolność kredytowa:\nGmina nie stawia warunku.",
        "Koncesja – nie dotyczy.",
        "Polisa OC nie jest wymagana.",
    ],
)
def test_negated_condition_adds_nothing(conditions):
    assert explain_tender(participation_conditions=conditions) == explain_tender()


def test_negation_does_not_apply_to_the_next_clause():
    conditions = "Gmina nie wymaga koncesji, ale żąda polisy OC."

    prepare = explain_tender(participation_conditions=conditions).prepare

    assert [point.key for point in prepare] == [Subject.OFFER_FORM, Subject.INSURANCE]
