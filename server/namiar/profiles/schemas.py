from typing import Annotated

from pydantic import Field, StringConstraints

from namiar import input_limits
from namiar.cpv.schemas import CpvEntry
from namiar.schemas import ApiModel, Money, StorableText
from namiar.tenders.facts import Voivodeship

CompanyName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=input_limits.COMPANY_NAME_MAX_LENGTH
    ),
    StorableText,
]
Description = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=input_limits.DESCRIPTION_MAX_LENGTH),
    StorableText,
]
# One keyword or code, or a pasted list of them.
ListText = Annotated[str, Field(max_length=input_limits.CPV_QUERY_MAX_LENGTH), StorableText]


class ProfileCriteria(ApiModel):
    description: Description = ""
    keywords: list[ListText] = Field(default=[], max_length=input_limits.KEYWORD_MAX_COUNT)
    excluded_keywords: list[ListText] = Field(default=[], max_length=input_limits.KEYWORD_MAX_COUNT)
    cpv_codes: list[ListText] = Field(default=[], max_length=input_limits.CPV_CODE_MAX_COUNT)
    regions: list[Voivodeship] = Field(default=[], max_length=len(Voivodeship))


class ProfileInput(ProfileCriteria):
    name: CompanyName


class Profile(ApiModel):
    name: str
    description: str
    keywords: list[str]
    excluded_keywords: list[str]
    cpv_codes: list[CpvEntry]
    regions: list[Voivodeship]
    small_firm_threshold_pln: Money


class ThresholdChange(ApiModel):
    small_firm_threshold_pln: Annotated[Money, Field(ge=0, le=input_limits.THRESHOLD_MAX_PLN)]


class SuggestionRequest(ApiModel):
    sentence: Description


class Suggestion(ApiModel):
    keywords: list[str]
    cpv_codes: list[CpvEntry]


class ProfilePreview(ApiModel):
    matching_tender_count: int
    open_tender_count: int
