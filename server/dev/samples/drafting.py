"""Expands a sample into drafts. `random` selects the details that the sample leaves open."""

from dataclasses import replace
from datetime import datetime
from decimal import Decimal
from random import Random
from uuid import NAMESPACE_URL, uuid5

from dev.notices.drafts import PROCEDURE_ID_PREFIX, Authority, ContractDraft, ResultLotDraft
from dev.notices.form_values import format_text_amount
from dev.samples.catalogue import LOCALITIES, TenderSample, Town, TradeTerms
from namiar.tenders.facts import OrderType, ProcedureType, get_tender_id
from namiar.text import fold_text

# Repeated values approximate the frequencies in the bulletin.
PRICE_WEIGHTS = (60, 60, 60, 60, 80, 100)
PROCEDURE_TYPES = (
    *[ProcedureType.BASIC_WITHOUT_NEGOTIATION] * 5,
    ProcedureType.BASIC_WITH_OPTIONAL_NEGOTIATION,
)
OFFER_COUNTS = (1, 2, 2, 3, 3, 4, 4, 4, 5, 6, 7, 9)
# The natural logarithm of a gross winning price divided by the net estimate.
LOG_PRICE_RATIO_MEAN = 0.1
LOG_PRICE_RATIO_DEVIATION = 0.3

SITE_VISIT_TEXT = (
    "Przed złożeniem oferty wykonawca musi odbyć wizję lokalną w terminie umówionym"
    " z zamawiającym. Oferta złożona bez odbycia wizji zostanie odrzucona."
)


def draft_contract(
    sample: TenderSample,
    *,
    terms: TradeTerms,
    town: Town,
    bzp_number: str,
    published_at: datetime,
    deadline_at: datetime,
    random: Random,
) -> ContractDraft:
    placeholders = {
        "town": town.name,
        "town_locative": town.locative,
        "village_locative": random.choice(LOCALITIES.villages_locative),
        "street_genitive": random.choice(LOCALITIES.streets_genitive),
        "reference_value": format_text_amount(round(sample.estimate_pln / 2, -4)),
    }
    authority_name = LOCALITIES.authority_names[sample.authority].format_map(placeholders)
    host = f"zamowienia.{fold_text(town.name).replace(' ', '-')}.example"
    procedure_url = f"https://{host}/{get_tender_id(bzp_number)}"
    return ContractDraft(
        bzp_number=bzp_number,
        published_at=published_at,
        deadline_at=deadline_at,
        title=sample.title.format_map(placeholders),
        description=sample.description.format_map(placeholders),
        order_type=terms.order_type,
        cpv_codes=sample.cpv_codes,
        authority=Authority(name=authority_name, city=town.name, voivodeship=town.voivodeship),
        procedure_id=f"{PROCEDURE_ID_PREFIX}{uuid5(NAMESPACE_URL, procedure_url)}",
        procedure_type=random.choice(PROCEDURE_TYPES),
        procedure_url=procedure_url,
        value_pln=sample.estimate_pln if sample.states_value else None,
        lots=[
            replace(lot, description=lot.description.format_map(placeholders))
            for lot in sample.lots
        ],
        bid_security_pln=sample.bid_security_pln,
        bid_security_text=sample.bid_security_text,
        criterion_weights=_choose_criterion_weights(terms, random),
        duration=terms.duration,
        participation_conditions=terms.participation_conditions.format_map(placeholders) or None,
        qualification_documents=terms.qualification_documents,
        product_documents=terms.product_documents,
        other_documents=terms.other_documents,
        performance_bond_required=terms.order_type == OrderType.WORKS,
        additional_information=SITE_VISIT_TEXT if sample.requires_site_visit else None,
    )


def draft_awarded_lots(
    sample: TenderSample, *, terms: TradeTerms, random: Random
) -> list[ResultLotDraft]:
    lot_count = len(sample.lots) or 1
    lots = []
    for number in range(1, lot_count + 1):
        ratio = Decimal(random.lognormvariate(LOG_PRICE_RATIO_MEAN, LOG_PRICE_RATIO_DEVIATION))
        lots.append(
            ResultLotDraft(
                number=number,
                offer_count=random.choice(OFFER_COUNTS),
                winning_price_pln=round(sample.estimate_pln / lot_count * ratio, 2),
                winner_name=random.choice(terms.contractors),
            )
        )
    return lots


def _choose_criterion_weights(terms: TradeTerms, random: Random) -> dict[str, int]:
    price_weight = random.choice(PRICE_WEIGHTS)
    weights = {"Cena": price_weight, terms.quality_criterion: 100 - price_weight}
    return {name: weight for name, weight in weights.items() if weight}
