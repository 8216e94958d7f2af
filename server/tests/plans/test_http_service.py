import json
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest
from pydantic import SecretStr

from namiar.plans.http_service import HttpEntitlementService
from namiar.plans.interfaces import Entitlement, EntitlementError

URL = "https://website.example/api/entitlement"
USER_ID = uuid4()
STANDARD_REPLY = {"plan": "standard", "status": "active"}


@pytest.fixture
def route(respx_mock):
    return respx_mock.post(URL)


async def get_entitlement():
    async with httpx.AsyncClient() as http_client:
        service = HttpEntitlementService(http_client=http_client, url=URL, token=SecretStr("key"))
        return await service.get_entitlement(
            user_id=USER_ID, email="biuro+przetargi@example.com", email_verified=True
        )


async def test_request_has_the_account_in_its_body_and_a_bearer_token(route):
    route.respond(json=STANDARD_REPLY)

    await get_entitlement()

    request = route.calls.last.request
    assert request.url == URL
    assert request.headers["Authorization"] == "Bearer key"
    assert json.loads(request.content) == {
        "userId": str(USER_ID),
        "email": "biuro+przetargi@example.com",
        "emailVerified": True,
    }


async def test_reply_is_parsed_and_unknown_fields_are_ignored(route):
    route.respond(
        json={
            "plan": "standard",
            "status": "past_due",
            "currentPeriodEnd": "2027-02-01T01:00:00+01:00",
            "invoiceId": 7,
        }
    )

    assert await get_entitlement() == Entitlement(
        plan="standard", status="past_due", current_period_end=datetime(2027, 2, 1, tzinfo=UTC)
    )


@pytest.mark.parametrize("status_code", [302, 401, 404, 500])
async def test_status_other_than_200_is_an_error(route, status_code):
    route.respond(status_code, json=STANDARD_REPLY)

    with pytest.raises(EntitlementError, match=f"status_code={status_code}"):
        await get_entitlement()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("plan", "premium"),
        ("status", None),
        ("currentPeriodEnd", "2027-02-01T00:00:00"),
        ("currentPeriodEnd", "9999-12-31T23:59:59-05:00"),
    ],
)
async def test_invalid_field_is_an_error_that_names_it(route, field, value):
    route.respond(json=STANDARD_REPLY | {field: value})

    with pytest.raises(EntitlementError, match=field):
        await get_entitlement()


async def test_html_reply_is_an_error(route):
    route.respond(html="<h1>Przerwa techniczna</h1>")

    with pytest.raises(EntitlementError, match="Invalid JSON"):
        await get_entitlement()


@pytest.mark.parametrize("error_type", [httpx.ConnectError, httpx.ReadTimeout])
async def test_transport_failure_is_an_error(route, error_type):
    route.mock(side_effect=error_type)

    with pytest.raises(EntitlementError, match=error_type.__name__):
        await get_entitlement()
