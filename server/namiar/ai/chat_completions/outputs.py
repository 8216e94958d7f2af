"""The JSON that the model must return.

Strict mode requires every property and `additionalProperties: false`, so no field has a default.
Endpoints differ in the range and length keywords that they accept, so the client applies those.
"""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict

from namiar.explanations.subjects import Subject
from namiar.text import collapse_whitespace, remove_unstorable_characters


def _require_text(text: str) -> str:
    if not text:
        raise ValueError("text is empty")
    return text


OutputText = Annotated[
    str, AfterValidator(remove_unstorable_characters), AfterValidator(collapse_whitespace)
]
RequiredOutputText = Annotated[OutputText, AfterValidator(_require_text)]


class StrictOutput(BaseModel):
    model_config = ConfigDict(extra="forbid", hide_input_in_errors=True)


class ScoreOutput(StrictOutput):
    tender_id: str
    # The reason precedes the score, so that the model generates the score from it.
    reason: OutputText
    score: int


class ScoringOutput(StrictOutput):
    scores: list[ScoreOutput]


class SuggestionOutput(StrictOutput):
    keywords: list[OutputText]
    cpv_codes: list[OutputText]


class PointOutput(StrictOutput):
    subject: Subject
    text: RequiredOutputText
    quotation: OutputText | None


class ExplanationOutput(StrictOutput):
    scope: RequiredOutputText
    prepare: list[PointOutput]
    risks: list[PointOutput]
