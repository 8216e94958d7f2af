"""Builds valid values with overridable fields. The `create_` functions also commit them."""

from datetime import timedelta
from itertools import count

from namiar.accounts.models import User
from namiar.accounts.sessions import create_user_session, encode_token
from namiar.clock import get_current_date, get_current_time
from namiar.language import Language
from namiar.matching.models import Match
from namiar.plans.interfaces import EntitlementStatus, PlanName
from namiar.plans.models import CachedEntitlement
from namiar.profiles.models import CompanyProfile
from namiar.tenders.facts import Lot, TenderFacts, get_tender_id
from namiar.tenders.models import Tender, get_tender_columns

_serial_numbers = count(1)


def build_lot(**overrides):
    fields = {
        "number": 1,
        "title": "Odcinek północny",
        "description": "Odcinek północny",
        "value_pln": None,
        "main_cpv_code": "45233120-6",
        "cpv_codes": ["45233120-6"],
        "criteria": [],
        "bid_security_pln": None,
        "duration": None,
    }
    return Lot(**fields | overrides)


def build_tender_facts(**overrides):
    serial_number = next(_serial_numbers)
    bzp_number = f"2027/BZP {serial_number:08}"
    deadline_at = overrides.get("deadline_at", get_current_time() + timedelta(days=10))
    cpv_codes = overrides.get("cpv_codes", ["45233120-6"])
    fields = {
        "id": get_tender_id(bzp_number),
        "notice_number": f"{bzp_number}/01",
        "version": 1,
        "procedure_id": f"ocds-148610-{serial_number}",
        "title": "Przebudowa drogi gminnej w Zalesiu",
        "scope": "Wykonanie nawierzchni asfaltowej i chodnika.",
        "order_type": "works",
        "authority_name": "Gmina Dębowa Góra",
        "authority_city": "Zalesie",
        "voivodeship": "PL14",
        "procedure_type": "basic_without_negotiation",
        "published_at": get_current_time() - timedelta(days=1),
        "deadline_at": deadline_at,
        "original_deadline_at": deadline_at,
        "value_pln": None,
        "currency": "PLN",
        "main_cpv_code": cpv_codes[0] if cpv_codes else None,
        "cpv_codes": cpv_codes,
        "bid_security_required": False,
        "bid_security_pln": None,
        "criteria": [{"name": "Cena", "weight_pct": 100}],
        "lots": [],
        "duration": None,
        "participation_conditions": None,
        "required_documents": [],
        "other_terms": [],
        "performance_bond_required": False,
        "offer_validity": None,
        "procedure_url": None,
        "notice_url": f"https://bulletin.example/{serial_number}",
        "raw_hash": f"hash-{serial_number}",
    }
    return TenderFacts(**fields | overrides)


async def commit_row(session, row):
    session.add(row)
    await session.commit()
    return row


async def create_tender(session, *, cancelled_at=None, **overrides):
    columns = get_tender_columns(build_tender_facts(**overrides))
    return await commit_row(session, Tender(**columns, cancelled_at=cancelled_at))


async def create_user(session, **overrides):
    fields = {"email": f"firma{next(_serial_numbers)}@example.com", "language": Language.POLISH}
    return await commit_row(session, User(**fields | overrides))


async def create_authorization_headers(session, user, settings):
    user_session = await create_user_session(session, user_id=user.id)
    await session.commit()
    return {"Authorization": f"Bearer {encode_token(user_session, settings=settings)}"}


async def create_profile(session, user, **overrides):
    fields = {
        "name": "Drobex",
        "description": "",
        "keywords": ["przebudowa drogi", "chodnik"],
        "excluded_keywords": [],
        "cpv_codes": ["45233120-6"],
        "regions": [],
    }
    return await commit_row(session, CompanyProfile(user_id=user.id, **fields | overrides))


async def create_match(session, user, tender, **overrides):
    fields = {"score": 80, "reason": "Pasuje.", "matched_on": get_current_date(), "visible": True}
    match = Match(user_id=user.id, tender_id=tender.id, **fields | overrides)
    return await commit_row(session, match)


async def create_entitlement(session, user, **overrides):
    fields = {"plan": PlanName.STANDARD, "status": EntitlementStatus.ACTIVE}
    return await commit_row(session, CachedEntitlement(user_id=user.id, **fields | overrides))
