from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from namiar.language import Language
from namiar.schemas import ApiModel, StorableText

# The service validates these strings, so that each violation has its own error code.
CredentialText = Annotated[str, Field(max_length=1000), StorableText]


class SignInRequest(ApiModel):
    email: CredentialText
    password: CredentialText


class SignUpRequest(SignInRequest):
    language: Language = Language.POLISH


class MagicLinkRequest(ApiModel):
    email: CredentialText
    language: Language = Language.POLISH


class MagicLinkToken(ApiModel):
    token: CredentialText


class PasswordChange(ApiModel):
    current_password: CredentialText | None = None
    new_password: CredentialText


class LanguageChange(ApiModel):
    language: Language


class Account(ApiModel):
    """Until `password_reset_allowed_until`, a password change needs no current password."""

    id: UUID
    email: str
    email_verified: bool
    language: Language
    has_password: bool
    password_reset_allowed_until: datetime | None


class SessionGrant(ApiModel):
    token: str
    expires_at: datetime
    account: Account


class MagicLinkGrant(SessionGrant):
    """`password_revoked` is true when verifying the address removed an earlier password."""

    password_revoked: bool
