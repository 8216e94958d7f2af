from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from namiar.bulletin.notices import NoticeParseError
from namiar.bulletin.parsing.contract import parse_contract_notice
from namiar.tenders.facts import OrderType, Period, ProcedureType, Voivodeship
from tests.bulletin.parsing.markup import (
    build_contract_record,
    build_item,
    build_items,
    build_record,
    parse_contract,
)


def test_identifies_a_tender_by_its_number_without_the_version():
    tender = parse_contract(noticeNumber="2027/BZP 00000123/04")

    assert (tender.id, tender.version) == ("2027-BZP-00000123", 4)


def test_notice_url_ends_with_the_escaped_object_id():
    assert parse_contract(objectId="a/b").notice_url.endswith("/notice-details/id/a%2Fb")


def test_json_deadline_is_current_and_item_8_1_is_original():
    tender = parse_contract(submittingOffersDate="2027-01-25T09:00:00Z")

    assert tender.deadline_at == datetime(2027, 1, 25, 9, tzinfo=UTC)
    assert tender.original_deadline_at == datetime(2027, 1, 18, 9, tzinfo=UTC)


def test_item_8_1_is_warsaw_summer_time():
    tender = parse_contract(build_item("8.1", "2027-07-12 10:00"))

    assert tender.deadline_at == datetime(2027, 7, 12, 8, tzinfo=UTC)


@pytest.mark.parametrize(
    ("json_name", "item_number", "value", "field_name", "expected"),
    [
        ("orderObject", "2.3", "Nowy<br/>most", "title", "Nowy most"),
        ("orderType", "4.1.3", "Usługi", "order_type", OrderType.SERVICES),
        ("tenderId", "2.4", "ocds-148610-1", "procedure_id", "ocds-148610-1"),
        ("organizationProvince", "1.5.4", "łódzkie", "voivodeship", Voivodeship.LODZKIE),
        ("organizationProvince", "1.5.4", "warmińsko-mazurskie", "voivodeship", "PL28"),
    ],
)
def test_null_json_field_is_read_from_the_body(json_name, item_number, value, field_name, expected):
    tender = parse_contract(build_item(item_number, value), **{json_name: None})

    assert getattr(tender, field_name) == expected


def test_first_of_several_authorities_and_addresses_counts():
    tender = parse_contract(
        build_items({"1.2": "Gmina Lipowa", "1.5.2": "Lipowa"}),
        build_items({"1.2": "Kancelaria Pełnomocnika", "1.5.2": "Warszawa"}),
        organizationName=None,
    )

    assert (tender.authority_name, tender.authority_city) == ("Gmina Lipowa", "Lipowa")


def test_title_is_one_line():
    assert parse_contract(orderObject=" Remont\r\ndachu ").title == "Remont dachu"


def test_no_text_contains_nul_or_a_lone_surrogate():
    tender = parse_contract(build_item("4.2.2", "Da\x00c\ud800h"), orderObject="Re\x00mon\udc00t")

    assert (tender.title, tender.scope) == ("Remont", "Dach")


def test_description_can_be_in_item_4_2_3():
    assert parse_contract(build_item("4.2.3", "Nowy system")).scope == "Nowy system"


@pytest.mark.parametrize(
    ("tender_type", "items", "expected"),
    [
        ("1.1.2", {}, ProcedureType.BASIC_WITH_OPTIONAL_NEGOTIATION),
        ("1.2", {}, ProcedureType.INNOVATION_PARTNERSHIP),
        (None, {"2.16": "art. 275 pkt 3 ustawy"}, ProcedureType.BASIC_WITH_NEGOTIATION),
        ("11.1.1", {"2.17": "art. 275 pkt 1 ustawy"}, ProcedureType.BASIC_WITHOUT_NEGOTIATION),
        ("2.1", {}, ProcedureType.OTHER),
    ],
)
def test_reads_the_procedure_type(tender_type, items, expected):
    assert parse_contract(build_items(items), tenderType=tender_type).procedure_type == expected


@pytest.mark.parametrize(
    ("items", "expected"),
    [
        ({"4.1.5": "202000,4 PLN"}, Decimal("202000.40")),
        ({"4.1.5": "202000"}, 202000),
        ({"4.1.4": "Tak", "4.1.5": "900000 PLN", "4.1.6": "240000 PLN"}, 240000),
        ({"4.1.4": "Tak", "4.1.5": "900000 PLN"}, None),
        ({"4.1.7": "500000 PLN"}, 500000),
        ({"4.1.5": "50000 EUR"}, None),
        ({"4.1.5": "0 PLN"}, None),
        ({}, None),
    ],
)
def test_value_is_the_amount_stated_for_this_procedure(items, expected):
    assert parse_contract(build_items(items)).value_pln == expected


def test_main_cpv_code_precedes_the_additional_ones():
    tender = parse_contract(
        build_item("4.2.6", "45233120-6 - Drogi"),
        "<h3>4.2.7.) Dodatkowy kod CPV:</h3><p>03100000-2 - Rośliny</p><p>45233120-6 - Drogi</p>",
    )

    assert (tender.main_cpv_code, tender.cpv_codes) == ("45233120-6", ["45233120-6", "03100000-2"])


def test_json_cpv_labels_can_contain_commas():
    tender = parse_contract(cpvCode="15300000-1 (Owoce, warzywa),15500000-3 (Nabiał)")

    assert tender.cpv_codes == ["15300000-1", "15500000-3"]


@pytest.mark.parametrize(
    ("items", "expected"),
    [
        ({"6.4": "Nie", "6.4.1": "5 000 zł"}, (False, None)),
        ({"6.4": "Tak", "6.4.1": "5\u00a0000 zł"}, (True, 5000)),
        ({"6.4": "Tak", "6.4.1": "Opisano w SWZ"}, (True, None)),
    ],
)
def test_bid_security_has_three_states(items, expected):
    tender = parse_contract(build_items(items))

    assert (tender.bid_security_required, tender.bid_security_pln) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("90 dni", Period(count=90, unit="days")),
        ("12 miesiące", Period(count=12, unit="months")),
        ("2 lata", Period(count=2, unit="years")),
        ("do 2027-12-31", Period(ends_on=date(2027, 12, 31))),
        (
            "od 2027-03-01 do 2027-04-02",
            Period(starts_on=date(2027, 3, 1), ends_on=date(2027, 4, 2)),
        ),
        ("do 2027-02-30", None),
        ("99999999999 dni", None),
    ],
)
def test_reads_duration_and_offer_validity(text, expected):
    tender = parse_contract(build_items({"4.2.10": text, "8.4": text}))

    assert tender.duration == tender.offer_validity == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("http://bip.example/a,1,b.html?x=1&amp;y=2", "http://bip.example/a,1,b.html?x=1&y=2"),
        ("www.bip.example", "https://www.bip.example"),
        ("zakupy.example/pn/1", "https://zakupy.example/pn/1"),
        ("https//zakupy.example", "https://zakupy.example"),
        ("ttps://zakupy.example", "https://zakupy.example"),
        ("Adres: (https://zakupy.example/1).", "https://zakupy.example/1"),
        ("www.bip.example lub https://zakupy.example/pn/1", "https://zakupy.example/pn/1"),
        ("ftp://pliki.example/swz", None),
        ("javascript:alert(1)", None),
        ("jan.nowak@gmina.example", None),
        ("m.in. w siedzibie", None),
        ("podano w SWZ", None),
    ],
)
def test_procedure_url_is_an_http_address_or_none(text, expected):
    assert parse_contract(build_item("3.1", text)).procedure_url == expected


@pytest.mark.parametrize("text", ["Nie dotyczy", "nie dotyczy.", "-", "Brak"])
def test_drops_items_that_do_not_apply(text):
    tender = parse_contract(build_items({"5.4": text, "5.6": text, "5.7": "Wykaz robót"}))

    assert tender.participation_conditions is None
    assert [item.item_number for item in tender.required_documents] == ["5.7"]


def test_other_terms_keep_free_text_and_affirmed_items():
    tender = parse_contract(
        build_item("6.3", "Nie", label="Aukcja:"),
        build_item("6.5", "Tak", label="Zabezpieczenie:"),
        "<h2>SEKCJA IX – POZOSTAŁE INFORMACJE</h2>Wizja w piątek.",
    )

    assert {item.item_number: item.text for item in tender.other_terms} == {
        "6.5": "Zabezpieczenie: Tak",
        "IX": "Wizja w piątek.",
    }


def test_raw_hash_changes_with_the_json_deadline():
    extended_tender = parse_contract(submittingOffersDate="2027-01-25T09:00:00Z")

    assert extended_tender.raw_hash != parse_contract().raw_hash


def test_raw_hash_changes_with_the_body():
    assert parse_contract(build_item("7.3", "Tak")).raw_hash != parse_contract().raw_hash


def test_raw_hash_ignores_the_order_of_json_fields():
    reversed_record = dict(reversed(build_contract_record().items()))

    assert parse_contract_notice(reversed_record).raw_hash == parse_contract().raw_hash


@pytest.mark.parametrize(
    "json_name", ["noticeNumber", "publicationDate", "htmlBody", "objectId", "orderObject"]
)
def test_error_names_the_missing_field(json_name):
    with pytest.raises(NoticeParseError, match=json_name):
        parse_contract(**{json_name: None})


def test_rejects_a_body_that_ends_before_the_bid_security():
    record = build_record(build_item("4.2.2", "Dach"), submittingOffersDate="2027-01-25T09:00:00Z")

    with pytest.raises(NoticeParseError, match=r"item 6\.4"):
        parse_contract_notice(record)
