"""The routes that the acceptance tests add to the dev control API."""

from collections import Counter

from fastapi import APIRouter, Request
from pydantic import AwareDatetime

from dev.actions import import_drafts
from dev.control import EnvironmentDependency
from dev.notices.drafts import ContractDraft, CorrectionDraft, ResultDraft
from dev.stand_ins.entitlements import STANDARD_ENTITLEMENT
from dev.stand_ins.mailer import get_text
from namiar.schemas import ApiModel
from tests.security.account_data import dump_account_tables

router = APIRouter()


class Publication(ApiModel):
    contracts: tuple[ContractDraft, ...] = ()
    corrections: tuple[CorrectionDraft, ...] = ()
    results: tuple[ResultDraft, ...] = ()


class Subscription(ApiModel):
    email: str


class AiAvailability(ApiModel):
    is_available: bool


class ClockChange(ApiModel):
    time: AwareDatetime


@router.post("/publications")
async def publish_drafts(body: Publication, environment: EnvironmentDependency) -> Publication:
    """Publish the drafts and run the daily job. The reply has their generated notice numbers."""
    await import_drafts(environment, [*body.contracts, *body.corrections, *body.results])
    return body


@router.post("/subscriptions")
async def activate_subscription(body: Subscription, environment: EnvironmentDependency):
    """Activate Standard on the website only. `/plans` also makes the server read it at once."""
    environment.entitlement_service.entitlements_by_email[body.email] = STANDARD_ENTITLEMENT


@router.post("/ai-availability")
async def set_ai_availability(body: AiAvailability, environment: EnvironmentDependency):
    environment.services.ai_client.is_available = body.is_available


@router.post("/clock")
async def set_clock(body: ClockChange, request: Request):
    request.app.state.clock.move_to(body.time.timestamp())


@router.get("/messages")
async def list_messages(environment: EnvironmentDependency):
    return [
        {"recipient": message["To"], "text": get_text(message)}
        for message in environment.mailer.messages
    ]


@router.get("/pushes")
async def list_push_texts(environment: EnvironmentDependency):
    return [send.text for send in environment.push_gateway.sends]


@router.get("/row-counts")
async def count_account_rows(environment: EnvironmentDependency):
    """Count the rows that belong to any account, by table. Empty tables are omitted."""
    async with environment.session_factory() as session:
        return Counter(table_name for table_name, _ in await dump_account_tables(session))
