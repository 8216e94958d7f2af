"""Builds small invented records from single items, including items that no valid draft has."""

from namiar.bulletin.parsing.contract import parse_contract_notice


def build_item(item_number, value, label="Pozycja:"):
    return f'<h3 class="mb-0">{item_number}.) {label} <span class="normal">{value}</span></h3>'


def build_items(values_by_item_number):
    return "".join(build_item(number, value) for number, value in values_by_item_number.items())


def build_lot(lot_number, values_by_item_number):
    return f"<h3>Część {lot_number}</h3>{build_items(values_by_item_number)}"


def build_record(*fragments, **fields):
    return {
        "objectId": "08dc0000-0000-0000-0000-000000000001",
        "noticeNumber": "2027/BZP 00000123/01",
        "publicationDate": "2027-01-04T09:08:07.1234567Z",
        "orderObject": "Remont świetlicy w Zalesiu",
        "organizationName": "Gmina Dębowa Góra",
        "htmlBody": f"<html><body><main>{''.join(fragments)}</main></body></html>",
    } | fields


def build_contract_record(*fragments, **fields):
    """The first occurrence of an item counts, so `fragments` override the defaults."""
    defaults = build_items({"6.4": "Nie", "8.1": "2027-01-18 10:00"})
    return build_record(*fragments, "<h2>SEKCJA VI - WARUNKI</h2>", defaults, **fields)


def parse_contract(*fragments, **fields):
    return parse_contract_notice(build_contract_record(*fragments, **fields))
