"""Writes `openapi.json`, from which the app's API types and input limits are generated."""

import json
import secrets
from pathlib import Path
from unittest.mock import Mock

from pydantic import SecretStr
from pydantic.json_schema import models_json_schema

from namiar import input_limits
from namiar.app import create_app
from namiar.events.schemas import EventAuthentication, LiveEvent
from namiar.services import Services
from namiar.settings import Settings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def main() -> None:
    # Describing the routes opens no connection and calls no service.
    settings = Settings(
        database_url="postgresql://localhost/unused", secret_key=SecretStr(secrets.token_urlsafe())
    )
    document = create_app(settings, Mock(Services)).openapi()

    _, websocket_schemas = models_json_schema(
        [(EventAuthentication, "validation"), (LiveEvent, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"].update(websocket_schemas["$defs"])
    document["x-input-limits"] = {
        name: value for name, value in vars(input_limits).items() if name.isupper()
    }
    OPENAPI_PATH.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n", "utf-8")


if __name__ == "__main__":
    main()
