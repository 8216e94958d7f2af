from datetime import UTC, datetime

import pytest

from namiar.bulletin.notices import NoticeParseError
from namiar.bulletin.parsing.correction import parse_correction_notice
from tests.bulletin.parsing.markup import build_item, build_items, build_record

PREVIOUS_DEADLINE = datetime(2027, 1, 18, 9, tzinfo=UTC)
NEW_DEADLINE = datetime(2027, 1, 22, 10, tzinfo=UTC)


def parse_correction(*fragments):
    defaults = build_items({"3.1": "Ogłoszenie o zamówieniu", "3.2": "2027/BZP 00000077"})
    return parse_correction_notice(build_record(*fragments, defaults, objectId=None))


def build_change(item_title, previous_value, new_value):
    return (
        f"<h3>3.4.1.) Opis zmiany: </h3>{item_title}"
        f"<p> Przed zmianą: <br/> {previous_value} </p><p> Po zmianie: <br/> {new_value} </p>"
    )


def build_deadline_change(previous_value, new_value):
    return build_change("8.1. Termin składania ofert", previous_value, new_value)


def build_free_text(text):
    return f"<h2>SEKCJA IV INFORMACJE DODATKOWE</h2>{text}"


def test_links_to_the_corrected_notice_without_its_version():
    correction = parse_correction(build_item("3.2", "2027/BZP 00000099/01"))

    assert correction.corrected_bzp_number == "2027/BZP 00000099"


def test_rejects_a_correction_without_a_corrected_notice():
    with pytest.raises(NoticeParseError, match=r"item 3\.2"):
        parse_correction(build_item("3.2", "brak"))


def test_reads_the_deadline_among_similar_dates():
    correction = parse_correction(
        build_change("8.3. Termin otwarcia ofert", "2027-01-18 10:30", "2027-01-22 11:30"),
        build_deadline_change("2027-01-18 10:00", "2027-01-22 11:00"),
        build_change("8.4. Termin związania ofertą", "2027-02-16", "2027-02-20"),
    )

    assert correction.previous_deadline_at == PREVIOUS_DEADLINE
    assert correction.new_deadline_at == NEW_DEADLINE


def test_item_8_1_is_recognised_by_its_number():
    correction = parse_correction(build_change("8.1. Data", "2027-01-18 10:00", "2027-01-22 11:00"))

    assert correction.new_deadline_at == NEW_DEADLINE


def test_deadline_can_move_earlier():
    correction = parse_correction(build_deadline_change("2027-01-29 11:00", "2027-01-22 11:00"))

    assert correction.new_deadline_at == NEW_DEADLINE


def test_previous_value_can_be_empty():
    correction = parse_correction(build_deadline_change("", "2027-01-22 11:00"))

    assert (correction.previous_deadline_at, correction.new_deadline_at) == (None, NEW_DEADLINE)


@pytest.mark.parametrize(
    "text",
    [
        "Termin składania ofert:<br/>Przed zmianą: 2027-01-18 10:00<br/>Po zmianie: 2027-01-22 "
        "11:00<br/>Termin otwarcia ofert:<br/>Po zmianie: 2027-01-22 11:30",
        "Było: termin składania ofert 18.01.2027 r. godz. 10:00, otwarcie 18.01.2027 10:30. "
        "Jest: termin składania ofert 22.01.2027 r. godz. 11:00, otwarcie 22.01.2027 11:30.",
        "Termin składania ofert jest: 18.01.2027 10:00, powinno być: 22.01.2027 11:00",
        "Zmiana terminu składania ofert z 18.01.2027 godz. 10.00 na 22.01.2027 godz. 11.00.",
        "Przesuwa się termin składania ofert na dzień 22 stycznia 2027 roku do godziny 11:00.",
        "Nowy termin składania ofert: 2027-01-22 11:00",
        "Nowy termin składania ofert: 2027-01-22 11:00 (dotychczas 2027-01-18 10:00)",
    ],
)
def test_reads_a_deadline_from_free_text(text):
    assert parse_correction(build_free_text(text)).new_deadline_at == NEW_DEADLINE


@pytest.mark.parametrize(
    "fragment",
    [
        build_change("4.2.10. Data końcowa", "2027-06-30", "2027-07-31"),
        build_change("8.3. Termin otwarcia ofert", "2027-01-18 10:30", "2027-01-18 12:00"),
        build_deadline_change("2027-01-18 10:00", ""),
        build_free_text("Termin składania ofert 18.01.2027 10:00 pozostaje bez zmian."),
        build_free_text("Zmiana terminu składania ofert z 18.01.2027 10:00 na 22.01.2027."),
    ],
)
def test_other_changes_give_no_deadline(fragment):
    assert parse_correction(fragment).new_deadline_at is None


def test_correction_of_another_notice_type_gives_no_deadline():
    correction = parse_correction(
        build_item("3.1", "Ogłoszenie o wykonaniu umowy"),
        build_deadline_change("2027-01-18 10:00", "2027-01-22 11:00"),
    )

    assert (correction.corrects_contract_notice, correction.new_deadline_at) == (False, None)
