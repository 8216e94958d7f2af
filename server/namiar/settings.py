"""Settings, read from environment variables with the same names in upper case."""

import re
from collections.abc import Collection
from email.utils import parseaddr
from ipaddress import ip_network
from typing import Annotated, Self
from urllib.parse import SplitResult, urlsplit

from pydantic import AfterValidator, Field, SecretStr, ValidationError, model_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

SECRET_KEY_MIN_LENGTH = 32
SECRET_KEY_MIN_DISTINCT_CHARACTERS = 8
SECRET_KEY_PLACEHOLDER = re.compile(r"(change|replace).?(me|this)|your.?secret", re.IGNORECASE)
SMTP_DEFAULT_PORTS = {"smtp": 587, "smtps": 465, "smtp+plain": 25}

# Setting a key requires the settings in its value.
DEPENDENT_SETTINGS = {
    "ai_base_url": ("ai_model", "ai_api_key"),
    "ai_model": ("ai_base_url", "ai_api_key"),
    "ai_api_key": ("ai_base_url", "ai_model"),
    "smtp_url": ("mail_from", "public_url"),
    "mail_from": ("smtp_url",),
    "push_gateway_token": ("push_gateway_url",),
    "entitlement_token": ("entitlement_url",),
}


def _split_url(url: str, *, schemes: Collection[str]) -> SplitResult:
    prefixes = " or ".join(f"{scheme}://" for scheme in schemes)
    # The messages of `urlsplit` quote parts of the address, which may be a password.
    error = ValueError(f"must be an address with a host that starts with {prefixes}")
    try:
        parts = urlsplit(url)
        is_valid = parts.scheme in schemes and parts.hostname and parts.port != 0
    except ValueError:
        raise error from None
    if not is_valid:
        raise error
    return parts


def _validate_http_url(url: str) -> str:
    _split_url(url, schemes=("https", "http"))
    return url


def _validate_smtp_url(url: SecretStr) -> SecretStr:
    parts = _split_url(url.get_secret_value(), schemes=SMTP_DEFAULT_PORTS)
    if parts.scheme == "smtp+plain" and parts.username:
        raise ValueError("must not have credentials with smtp+plain://, which is unencrypted")
    return url


def _validate_database_url(url: str) -> str:
    error = ValueError("must have the form postgresql://user:password@host:port/database")
    if not url.startswith(("postgresql://", "postgres://")):
        raise error
    try:
        host = make_url(url).host
    except ValueError:
        raise error from None
    if host and "@" in host:
        raise ValueError("must have each @ of the password written as %40")
    return url


def _validate_secret_key(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    if (
        len(value) < SECRET_KEY_MIN_LENGTH
        or len(set(value)) < SECRET_KEY_MIN_DISTINCT_CHARACTERS
        or SECRET_KEY_PLACEHOLDER.search(value)
    ):
        raise ValueError(
            f"must be at least {SECRET_KEY_MIN_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret_key


def _validate_app_link_base(base: str) -> str:
    if not re.fullmatch(r"[a-z][a-z0-9+.-]*://(\S*/)?", base):
        raise ValueError("must end with a slash, as in namiar:// or exp://192.168.0.2:8081/--/")
    return base


def _validate_trusted_proxies(proxies: str) -> str:
    """Refuse Uvicorn's `*`, with which a client's own X-Forwarded-For would be trusted."""
    for proxy in proxies.split(","):
        try:
            ip_network(proxy.strip())
        except ValueError:
            raise ValueError(f"{proxy.strip()!r} is not an IP address or network") from None
    return proxies


def _validate_mail_from(sender: str) -> str:
    if not re.fullmatch(r"[!-~]+@[!-~]+", parseaddr(sender)[1]):
        raise ValueError("must have the form `name@example.com` or `Name <name@example.com>`")
    return sender


HttpUrlText = Annotated[str, AfterValidator(_validate_http_url)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True, hide_input_in_errors=True, str_strip_whitespace=True
    )

    database_url: Annotated[str, AfterValidator(_validate_database_url)] = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=2)
    secret_key: Annotated[SecretStr, AfterValidator(_validate_secret_key)]

    public_url: HttpUrlText | None = None
    app_link_base: Annotated[str, AfterValidator(_validate_app_link_base)] = "namiar://"
    trusted_proxies: Annotated[str, AfterValidator(_validate_trusted_proxies)] = "127.0.0.1,::1"
    password_hash_rounds: int = Field(default=12, ge=4, le=16)

    bulletin_url: HttpUrlText = "https://ezamowienia.gov.pl/mo-board/api/v1"
    bulletin_request_interval_seconds: float = Field(default=2.1, ge=0)

    ai_base_url: HttpUrlText | None = None
    ai_model: str | None = None
    ai_api_key: SecretStr | None = None
    ai_max_concurrent_requests: int = Field(default=4, ge=1)
    ai_daily_candidate_limit: int = Field(default=200, ge=1)

    smtp_url: Annotated[SecretStr, AfterValidator(_validate_smtp_url)] | None = None
    mail_from: Annotated[str, AfterValidator(_validate_mail_from)] | None = None

    push_gateway_url: HttpUrlText | None = None
    push_gateway_token: SecretStr | None = None
    push_ios_topic: str = "pl.namiar.app"

    entitlement_url: HttpUrlText | None = None
    entitlement_token: SecretStr | None = None

    @model_validator(mode="after")
    def _validate_dependent_settings(self) -> Self:
        problems_by_missing_name = {
            required_name: f"{required_name.upper()}: is required when {name.upper()} is set"
            for name, required_names in DEPENDENT_SETTINGS.items()
            for required_name in required_names
            if getattr(self, name) is not None and getattr(self, required_name) is None
        }
        if problems_by_missing_name:
            raise ValueError("\n".join(problems_by_missing_name.values()))
        return self


class SettingsError(Exception):
    """The message has one line for each invalid environment variable."""


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        raise SettingsError("\n".join(map(_describe_problem, error.errors()))) from None


def _describe_problem(problem: ErrorDetails) -> str:
    message = problem["msg"].removeprefix("Value error, ")
    if not problem["loc"]:
        return message
    variable_name = str(problem["loc"][0]).upper()
    return f"{variable_name}: {'is not set' if problem['type'] == 'missing' else message}"
