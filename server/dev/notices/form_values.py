"""The fixed values and number formats of the bulletin's notice forms."""

from datetime import UTC, datetime
from decimal import Decimal

from namiar.bulletin.notices import LotOutcome
from namiar.clock import WARSAW
from namiar.cpv.vocabulary import get_cpv_label
from namiar.language import Language
from namiar.tenders.facts import OrderType, ProcedureType, Voivodeship

ORDER_TYPE_CODES = {
    OrderType.WORKS: "Works",
    OrderType.SUPPLIES: "Delivery",
    OrderType.SERVICES: "Services",
}
ORDER_TYPE_LABELS = {
    OrderType.WORKS: "Roboty budowlane",
    OrderType.SUPPLIES: "Dostawy",
    OrderType.SERVICES: "Usługi",
}
# The point of article 275 of the procurement act, which is also the last digit of `tenderType`.
PROCEDURE_VARIANTS = {
    ProcedureType.BASIC_WITHOUT_NEGOTIATION: 1,
    ProcedureType.BASIC_WITH_OPTIONAL_NEGOTIATION: 2,
    ProcedureType.BASIC_WITH_NEGOTIATION: 3,
}
OUTCOME_CODES = {
    LotOutcome.AWARDED: "zawarcieUmowy",
    LotOutcome.CANCELLED: "uniewaznienie",
    LotOutcome.UNDECIDED: "nieRozstrzygnieto",
}
# "cześć" is the form's own misspelling.
OUTCOME_LABELS = {
    LotOutcome.AWARDED: "Postępowanie/cześć postępowania zakończyła się zawarciem umowy",
    LotOutcome.CANCELLED: "Postępowanie/cześć postępowania zakończyła się unieważnieniem",
    LotOutcome.UNDECIDED: "Nie rozstrzygnięto",
}
VOIVODESHIP_LABELS = {
    Voivodeship.DOLNOSLASKIE: "dolnośląskie",
    Voivodeship.KUJAWSKO_POMORSKIE: "kujawsko-pomorskie",
    Voivodeship.LUBELSKIE: "lubelskie",
    Voivodeship.LUBUSKIE: "lubuskie",
    Voivodeship.LODZKIE: "łódzkie",
    Voivodeship.MALOPOLSKIE: "małopolskie",
    Voivodeship.MAZOWIECKIE: "mazowieckie",
    Voivodeship.OPOLSKIE: "opolskie",
    Voivodeship.PODKARPACKIE: "podkarpackie",
    Voivodeship.PODLASKIE: "podlaskie",
    Voivodeship.POMORSKIE: "pomorskie",
    Voivodeship.SLASKIE: "śląskie",
    Voivodeship.SWIETOKRZYSKIE: "świętokrzyskie",
    Voivodeship.WARMINSKO_MAZURSKIE: "warmińsko-mazurskie",
    Voivodeship.WIELKOPOLSKIE: "wielkopolskie",
    Voivodeship.ZACHODNIOPOMORSKIE: "zachodniopomorskie",
}


def get_polish_cpv_label(code: str) -> str:
    label = get_cpv_label(code, Language.POLISH)
    if label is None:
        raise ValueError(f"CPV code {code!r} is not in the vocabulary")
    return label


def format_json_time(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).isoformat().replace("+00:00", "Z")


def format_body_time(timestamp: datetime) -> str:
    return f"{timestamp.astimezone(WARSAW):%Y-%m-%d %H:%M}"


def format_item_amount(amount: Decimal) -> str:
    """Return `amount` as a numeric item has it: `202674,42 PLN`."""
    return f"{amount:.2f} PLN".replace(".", ",")


def format_text_amount(amount: Decimal) -> str:
    """Return `amount` as authorities most often type it in free text: `7 000,00 zł`."""
    return f"{amount:,.2f} zł".replace(",", " ").replace(".", ",")
