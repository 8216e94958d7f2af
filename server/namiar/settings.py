"""Settings, read from environment variables with the same names in upper case."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=2)
    secret_key: SecretStr

    public_url: str | None = None
    app_link_base: str = "namiar://"
    trusted_proxies: str = "127.0.0.1"
    password_hash_rounds: int = Field(default=12, ge=4, le=16)

    bulletin_url: str = "https://ezamowienia.gov.pl/mo-board/api/v1"
    bulletin_request_interval_seconds: float = Field(default=2.1, ge=0)

    ai_base_url: str | None = None
    ai_model: str | None = None
    ai_api_key: SecretStr | None = None
    ai_max_concurrent_requests: int = Field(default=4, ge=1)
    ai_daily_candidate_limit: int = Field(default=200, ge=1)

    smtp_url: SecretStr | None = None
    mail_from: str | None = None

    push_gateway_url: str | None = None
    push_gateway_token: SecretStr | None = None
    push_ios_topic: str = "pl.namiar.app"

    entitlement_url: str | None = None
    entitlement_token: SecretStr | None = None
