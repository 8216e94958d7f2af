"""The loopback HTTP app with the bulletin stand-in and the routes of the dev commands.

Each route returns the lines that its command prints.
"""

from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Request
from pydantic import AfterValidator

from dev import actions
from dev.environment import DevEnvironment
from dev.notices.form_values import format_body_time
from dev.samples.schedule import draft_unscheduled_contracts
from namiar.bulletin.notices import LotOutcome
from namiar.error_handlers import register_error_handlers
from namiar.plans.interfaces import PlanName
from namiar.schemas import ApiModel
from namiar.tenders.facts import get_tender_id

BULLETIN_PATH = "/bulletin"

router = APIRouter()


def create_control_app(environment: DevEnvironment) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.environment = environment
    register_error_handlers(app)
    app.include_router(router)
    if environment.bulletin is not None:
        app.mount(BULLETIN_PATH, environment.bulletin.app)
    return app


def get_environment(request: Request) -> DevEnvironment:
    environment: DevEnvironment = request.app.state.environment
    return environment


def _normalize_tender_id(text: str) -> str:
    """Accept the notice number that the app shows, with or without its version."""
    return "-".join(get_tender_id(text.upper()).split("-")[:3])


EnvironmentDependency = Annotated[DevEnvironment, Depends(get_environment)]


class TenderSelection(ApiModel):
    tender_id: Annotated[str, AfterValidator(_normalize_tender_id)] | None = None


class DeadlineMove(TenderSelection):
    working_day_count: int


class ResultPublication(TenderSelection):
    outcome: LotOutcome


class PlanChange(ApiModel):
    email: str
    plan: PlanName


@router.post("/notices")
async def publish_notices(environment: EnvironmentDependency) -> list[str]:
    contracts = draft_unscheduled_contracts()
    await actions.import_drafts(environment, contracts)
    return [f"Published {len(contracts)} notices and ran the daily job"]


@router.post("/corrections")
async def move_deadlines(body: DeadlineMove, environment: EnvironmentDependency) -> list[str]:
    corrections = await actions.move_deadlines(
        environment, tender_id=body.tender_id, working_day_count=body.working_day_count
    )
    return [
        f"Moved to {format_body_time(correction.new_deadline_at)}: {correction.contract.title}"
        for correction in corrections
        if correction.new_deadline_at is not None
    ]


@router.post("/results")
async def publish_results(body: ResultPublication, environment: EnvironmentDependency) -> list[str]:
    results = await actions.publish_results(
        environment, tender_id=body.tender_id, outcome=body.outcome
    )
    return [f"{body.outcome.capitalize()}: {result.contract.title}" for result in results]


@router.post("/plans")
async def set_plan(body: PlanChange, environment: EnvironmentDependency) -> list[str]:
    await actions.set_plan(environment, email=body.email, plan=body.plan)
    return [f"{body.email} is on the {body.plan} plan"]
