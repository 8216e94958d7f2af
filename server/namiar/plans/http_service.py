"""The `EntitlementService` that queries the operator's website.

Request: `POST ENTITLEMENT_URL` with `{"userId", "email", "emailVerified"}`.
Reply: 200 with `{"plan", "status", "currentPeriodEnd"}`. For an account that it does not know,
the website returns the free plan. A 404 is an error, so that a wrong URL downgrades no account.
"""

from uuid import UUID

import httpx
from pydantic import SecretStr, ValidationError

from namiar.plans.interfaces import Entitlement, EntitlementError


class HttpEntitlementService:
    def __init__(
        self, *, http_client: httpx.AsyncClient, url: str, token: SecretStr | None
    ) -> None:
        self._http_client = http_client
        self._url = url
        self._headers = {"Authorization": f"Bearer {token.get_secret_value()}"} if token else {}

    async def get_entitlement(
        self, *, user_id: UUID, email: str, email_verified: bool
    ) -> Entitlement:
        body = {"userId": str(user_id), "email": email, "emailVerified": email_verified}
        try:
            response = await self._http_client.post(self._url, json=body, headers=self._headers)
        except httpx.HTTPError as error:
            raise EntitlementError(f"request failed with {type(error).__name__}") from error
        if response.status_code != httpx.codes.OK:
            raise EntitlementError(f"reply has status_code={response.status_code}, expected 200")
        try:
            return Entitlement.model_validate_json(response.content)
        except ValidationError as error:
            problem = error.errors()[0]
            raise EntitlementError(
                f"reply is invalid at {list(problem['loc'])}: {problem['msg']}"
            ) from error
