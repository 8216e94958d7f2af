"""Every operation of the OpenAPI document, with a valid request for each."""

import secrets
from dataclasses import dataclass
from unittest.mock import Mock
from uuid import uuid4

from namiar.app import create_app
from namiar.clock import get_current_time
from namiar.settings import Settings
from tests.accounts.requests import EMAIL, NEW_PASSWORD, PASSWORD

PUBLIC_OPERATION_IDS = {
    "sign_up",
    "sign_in",
    "request_magic_link",
    "consume_magic_link",
    "get_health",
}


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    definition: dict

    def __str__(self):
        return self.id

    @property
    def parameters(self):
        return self.definition.get("parameters", [])

    @property
    def body_schema(self):
        request_body = self.definition.get("requestBody")
        return request_body and request_body["content"]["application/json"]["schema"]


_settings = Settings(
    database_url="postgresql://localhost/unused", secret_key=secrets.token_urlsafe()
)
DOCUMENT = create_app(_settings, Mock()).openapi()
OPERATIONS_BY_ID = {
    definition["operationId"]: Operation(definition["operationId"], method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
OPERATIONS = list(OPERATIONS_BY_ID.values())
PROTECTED_OPERATIONS = [
    operation for operation in OPERATIONS if operation.id not in PUBLIC_OPERATION_IDS
]


def resolve_schema(schema):
    if "$ref" not in schema:
        return schema
    return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def build_valid_body(operation, *, tender_id, text):
    """`text` becomes the company name, the note, a checklist item and the device token."""
    edit_operations = [
        {"type": "set_stage", "stage": "preparing"},
        {"type": "set_note", "note": text},
        {"type": "add_checklist_item", "key": "custom", "text": text},
    ]
    edit_fields = {"tenderId": tender_id, "editedAt": get_current_time().isoformat()}
    bodies = {
        "sign_up": {"email": EMAIL, "password": PASSWORD},
        "sign_in": {"email": EMAIL, "password": PASSWORD},
        "request_magic_link": {"email": EMAIL},
        "consume_magic_link": {"token": text},
        "change_language": {"language": "en"},
        "change_password": {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD},
        "save_profile": {"name": text, "keywords": ["chodnik"]},
        "change_threshold": {"smallFirmThresholdPln": 5000},
        "suggest_profile": {"sentence": "Budujemy drogi i chodniki"},
        "preview_profile": {"keywords": ["chodnik"]},
        "search_cpv_codes": {"query": "drogi"},
        "register_push_device": {"token": text, "platform": "ios"},
        "apply_edits": {
            "edits": [
                {"id": str(uuid4()), "operation": item} | edit_fields for item in edit_operations
            ]
        },
    }
    return bodies[operation.id] if operation.body_schema else None


async def send_valid_request(client, operation, *, tender_id, text="Drobex", headers=None):
    """Every path and query parameter of the API is a tender id."""
    return await client.request(
        operation.method,
        operation.path.format(tender_id=tender_id),
        params={item["name"]: tender_id for item in operation.parameters if item["in"] == "query"},
        json=build_valid_body(operation, tender_id=tender_id, text=text),
        headers=headers,
    )
