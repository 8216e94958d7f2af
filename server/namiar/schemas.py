"""The base class and field types of API schemas."""

from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel

from namiar.text import remove_unstorable_characters


class ApiModel(BaseModel):
    """A model with camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        frozen=True,
        json_schema_serialization_defaults_required=True,
    )


def _sanitize_input(value: object) -> object:
    return remove_unstorable_characters(value) if isinstance(value, str) else value


# Put it last in `Annotated[str, ...]`, so that it runs before the length constraints.
StorableText = BeforeValidator(_sanitize_input)

Money = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]
