"""Validation and normalisation of e-mail addresses."""

from email_validator import EmailNotValidError, ValidatedEmail, validate_email

from namiar.errors import DomainError, ErrorCode

# Mail software decodes an RFC 2047 encoded word, and would deliver to a different address.
ENCODED_WORD_PREFIX = "=?"


def normalize_email(text: str) -> str:
    """Return the address in lower case without surrounding spaces, or raise `invalid_email`."""
    return _parse_email(text).normalized.lower()


def encode_email(email: str) -> str:
    """Return `email` with its domain in ASCII (IDNA), as SMTP requires."""
    address = _parse_email(email)
    return f"{address.local_part}@{address.ascii_domain}"


def _parse_email(text: str) -> ValidatedEmail:
    if ENCODED_WORD_PREFIX in text:
        raise DomainError(ErrorCode.INVALID_EMAIL, "email contains an encoded word")
    try:
        return validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise DomainError(ErrorCode.INVALID_EMAIL, "email is not a valid address") from error
