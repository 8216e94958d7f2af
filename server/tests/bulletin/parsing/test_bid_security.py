import pytest

from namiar.bulletin.parsing.bid_security import parse_bid_security


@pytest.mark.parametrize(
    "text",
    [
        "6500",
        "6 500,00",
        "Wadium: 6 500,0 zł",
        "Wadium: 6. 500,00 zł",
        "Wadium w kwocie PLN 6 500",
        "Wadium o wartości 6.500,00 z",
        "Wadium w kwocie 6 500 zl.",
        "Wadium w kwocie 6 500,00 brutto",
        "Wadium w kwocie 6 500\nzł",
        "Wadium w kwocie 6\n500,00 zł",
        "Wadium w kwocie 6 500 (sześć tysięcy pięćset) złotych",
        "Kwota wadium to 6500 (słownie: sześć tysięcy pięćset złotych)",
        "Wadium w kwocie 6500,00 (słownie: sześć tysięcy pięćset 00/100 zł)",
        "Wadium w kwocie 6 500,00 zł (słownie: sześć tysięcy pięćset złotych 00 groszy)",
        "Wadium w kwocie 6 500 00/100 zł",
        "Wadium w kwocie sześć tysięcy pięćset złotych.",
        "Wadium w kwocie 6,5 tys. zł",
        "Wadium w kwocie 6,500 zł (słownie: sześć tysięcy pięćset złotych)",
        "Wadium w kwocie 6 500 zł (słownie: szesć tysięcy pięćsett złotych)",
        "Zgodnie z rozdziałem 12 SWZ wadium wynosi 6 500 zł.",
        "Wadium 6 500 zł. Kwotę 6 500,00 zł należy przelać na rachunek gminy.",
        "Wadium 6 500 zł.\n10. Złożenie gwarancji: 78-520 Złocieniec, art. 97 ust. 7.",
        "Wadium 6 500 zł na rachunek 12 3456 7890 0000 0000 1234 5678 PLN.",
        "Wadium 6 500 zł, rachunek w PLN: 12345678900000000012345678",
        "Wadium 6 500 zł do dnia 18.01.2027 r. do godz. 10,00.",
        "Wadium 6 500 zł. Opłata skarbowa od pełnomocnictwa to 17 zł.",
        "Wadium wynosi 1,5 % wartości zamówienia, tj. 6 500 zł.",
        "Wadium dla całego zadania 6 500 zł",
        "Wadium dla zadania nr 1 6 500 zł",
    ],
)
def test_finds_the_single_amount(text):
    assert parse_bid_security(text, lot_numbers=[]) == (6500, {})


@pytest.mark.parametrize(
    "text",
    [
        "",
        "Zgodnie z rozdziałem 17 SWZ",
        "17.1. Wadium opisano w SWZ",
        "Wadium wynosi 1,50 % ceny oferty.",
        "Wadium wynosi 1 000,00 EUR.",
        "Wadium wynosi 0,00 zł.",
        "Wadium wnosi się na rachunek 12 3456 7890 0000 0000 1234 5678.",
        "Wadium wynosi 60 000,00 zł (słownie: czterdzieści tysięcy złotych).",
        "Wadium wynosi 10 00,00 zł.",
        "Wadium wynosi 5 000 zł. Wadium wynosi 8 000 zł.",
        f"Wadium wynosi {'9' * 15} zł.",
    ],
)
def test_returns_no_amount_when_unsure(text):
    assert parse_bid_security(text, lot_numbers=[]) == (None, {})


@pytest.mark.parametrize(
    "text",
    [
        "Część nr I – 1.200,00 zł\nCzęść nr II – 700,00 zł",
        "dla I części 1 200 zł, dla II części 700 zł",
        "dla 1 części 1 200 zł, dla 2 części 700 zł",
        "1 część: 1 200 zł\n2 część: 700 zł",
        "Pakiet Nr 1 - 1 200,00 zł\nPakiet Nr 2- 700,00 zł",
        "Pakiet 1 - 1 200,00\nPakiet 2 - 700,00",
        "ZADANIE NR 1 – 1200 PLN; ZADANIE NR 2 – 700 PLN",
        "dla zadania częściowego nr 1: 1 200 zł\ndla zadania częściowego nr 2: 700 zł",
        "Dotyczy modułu I-II:\n- moduł I w kwocie 1200 zł,\n- moduł II w kwocie 700 zł",
        "cz. 1 - 1200 zł, cz. 2 - 700 zł",
        "zad.1 1200 zł zad.2 700 zł",
        "Część 01: 1200 zł\nCzęść 02: 700 zł",
        "część druga: 700 zł, część pierwsza: 1200 zł",
        "Część 1 1 200,00 zł\nCzęść 2 700,00 zł",
        "Część 1.\nKwota: 1 200 zł\nCzęść 2.\nKwota: 700 zł",
        "Część 1: 1200\nCzęść 2: 700",
        "części I w wysokości: 1 200,00 (słownie: tysiąc dwieście); części II w wysokości: 700,00",
        "Część 1 – zadanie 4, droga 1520K: 1 200 zł\nCzęść 2 – zadanie 1: 700 zł",
        "Część 1 (Przebudowa szkoły – część II): 1 200 zł\nCzęść 2 (Boisko): 700 zł",
        "Część 1: 1 200 zł, tytułem „część 1”\nCzęść 2: 700 zł, tytułem „część 2”",
        "700 zł dla części 2 oraz 1 200 zł dla części 1",
        "1) 1 200 zł (słownie: tysiąc dwieście złotych) – część I\n2) 700 zł – część II",
        "Wadium wynosi 1 900 zł za całość, w tym część 1: 1 200 zł, część 2: 700 zł",
        "Wadium dla części 1 i 2 łącznie 1 900 zł:\nCzęść 1: 1 200 zł\nCzęść 2: 700 zł",
        "Część 1: 1 200 zł\nCzęść 2: 700 zł\nRazem za części 1 i 2: 1 900 zł",
        "Wadium dla każdej części:\nCzęść 1: 1 200 zł\nCzęść 2: 700 zł",
        "Wadium dla każdej części:\nZadanie 1: 1 200 zł\nZadanie 2: 700 zł",
        "Wadium dla każdej części:\na) nabiał – 1 200 zł\nb) pieczywo – 700 zł",
        "Część A: 1 200 zł\nCzęść B: 700 zł",
        "Pakiet 7: 1 200 zł\nPakiet 12: 700 zł",
        "1. 1 200,00 zł\n2. 700,00 zł",
    ],
)
def test_assigns_amounts_to_lots(text):
    assert parse_bid_security(text, lot_numbers=[1, 2]) == (700, {1: 1200, 2: 700})


@pytest.mark.parametrize(
    ("text", "expected_lot_numbers"),
    [
        ("Część 1: nie jest wymagane. Część 2: 900 zł", [2]),
        ("Gmina nie wymaga wadium dla części 1. Dla części 2 wynosi ono 900 zł.", [2]),
        ("Część 1: 0,00 zł\nCzęść 2: 900 zł", [2]),
        ("Wadium 900 zł tylko dla części III.", [3]),
        ("Dla części 1 i 3 po 900 zł", [1, 3]),
        ("Części I-III: 900 zł", [1, 2, 3]),
        ("Wadium wynosi 900 zł dla każdej z części.", [1, 2, 3]),
        ("Wadium wynosi 900 zł.", []),
        ("Wadium wynosi 900 zł. Formy opisano w części II SWZ.", []),
        ("Zgodnie z częścią III SWZ wadium wynosi 900 zł.", []),
    ],
)
def test_assigns_an_amount_only_to_the_lots_that_it_names(text, expected_lot_numbers):
    bid_security = parse_bid_security(text, lot_numbers=[1, 2, 3])

    assert bid_security == (900, dict.fromkeys(expected_lot_numbers, 900))


def test_smallest_amount_is_unknown_when_one_lot_is_unreadable():
    text = "Część 1: 900 zł\nCzęść 2: 500 zł (słownie: pięć tysięcy złotych)"

    assert parse_bid_security(text, lot_numbers=[1, 2]) == (None, {1: 900})
