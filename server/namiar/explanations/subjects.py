from enum import StrEnum, auto


class Subject(StrEnum):
    """The `key` of an explanation point. A subject occurs at most once in each list.

    Checklist ticks are stored under these values, so renaming one loses them.
    """

    OFFER_FORM = auto()
    PRELIMINARY_DECLARATION = auto()
    PRICE_BREAKDOWN = auto()
    BID_SECURITY = auto()
    REFERENCES = auto()
    STAFF = auto()
    EQUIPMENT = auto()
    PERMITS = auto()
    INSURANCE = auto()
    FINANCES = auto()
    REVENUE = auto()
    PRODUCT_DOCUMENTS = auto()
    SAMPLES = auto()
    TAX_CERTIFICATES = auto()
    CRIMINAL_RECORD = auto()
    REGISTER_EXTRACT = auto()
    CAPITAL_GROUP = auto()
    PARTICIPATION_CONDITIONS = auto()
    SITE_VISIT = auto()
    RESERVED_CONTRACT = auto()
    SHORT_DEADLINE = auto()
    PERFORMANCE_BOND = auto()
    CRITERIA = auto()
    LOTS = auto()
    OPTIONS = auto()
    EMPLOYMENT = auto()
    CONDITIONAL_FUNDING = auto()
    NEGOTIATION = auto()
    ELECTRONIC_AUCTION = auto()
    DESIGN_AND_BUILD = auto()
    LUMP_SUM = auto()
    # Only a language model reports the subjects below.
    SHORT_DURATION = auto()
    WARRANTY = auto()
    PENALTIES = auto()
    PAYMENT = auto()
