from enum import StrEnum


class Language(StrEnum):
    POLISH = "pl"
    ENGLISH = "en"
