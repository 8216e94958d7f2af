"""Builds the real services from the settings."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import httpx
import structlog
from fastapi import FastAPI

from namiar.ai.chat_completions.client import ChatCompletionsAiClient
from namiar.ai.client import AiClient
from namiar.ai.lexical import LexicalAiClient
from namiar.app import create_app_with_services_factory
from namiar.bulletin.client import HttpBulletinClient
from namiar.database import SessionFactory
from namiar.logging_config import configure_logging
from namiar.notifications.gorush import GorushPushGateway
from namiar.notifications.interfaces import Mailer, PushGateway
from namiar.notifications.smtp import SmtpMailer
from namiar.plans.http_service import HttpEntitlementService
from namiar.plans.interfaces import EntitlementService
from namiar.services import Services
from namiar.settings import Settings, load_settings

EFFECTS_OF_UNSET_SETTINGS = {
    "ai_base_url": "the lexical engine scores, suggests and explains",
    "smtp_url": "magic links are unavailable",
    "push_gateway_url": "push notifications are unavailable",
    "entitlement_url": "the Standard plan is unavailable",
}

logger = structlog.get_logger(__name__)


def create_production_app() -> FastAPI:
    """Uvicorn calls this in each API process."""
    configure_logging()
    settings = load_settings()
    return create_app_with_services_factory(settings, partial(open_services, settings))


@asynccontextmanager
async def open_services(
    settings: Settings, session_factory: SessionFactory
) -> AsyncIterator[Services]:
    # No connection limit: with one, a slow service would block the requests to the others.
    limits = httpx.Limits(max_connections=None, max_keepalive_connections=20)
    async with httpx.AsyncClient(limits=limits) as http_client:
        yield Services(
            ai_client=_create_ai_client(settings, http_client),
            bulletin_client=HttpBulletinClient(
                http_client=http_client,
                base_url=settings.bulletin_url,
                request_interval_seconds=settings.bulletin_request_interval_seconds,
            ),
            mailer=_create_mailer(settings),
            push_gateway=_create_push_gateway(settings, http_client, session_factory),
            entitlement_service=_create_entitlement_service(settings, http_client),
        )


def log_unconfigured_services(settings: Settings) -> None:
    for name, effect in EFFECTS_OF_UNSET_SETTINGS.items():
        if getattr(settings, name) is None:
            logger.info("service_not_configured", setting=name.upper(), effect=effect)


def _create_ai_client(settings: Settings, http_client: httpx.AsyncClient) -> AiClient:
    if settings.ai_base_url is None or settings.ai_model is None:
        return LexicalAiClient()
    return ChatCompletionsAiClient(
        http_client=http_client,
        base_url=settings.ai_base_url,
        model=settings.ai_model,
        api_key=settings.ai_api_key,
        max_concurrent_requests=settings.ai_max_concurrent_requests,
    )


def _create_mailer(settings: Settings) -> Mailer | None:
    if settings.smtp_url is None or settings.mail_from is None:
        return None
    return SmtpMailer(smtp_url=settings.smtp_url.get_secret_value(), mail_from=settings.mail_from)


def _create_push_gateway(
    settings: Settings, http_client: httpx.AsyncClient, session_factory: SessionFactory
) -> PushGateway | None:
    if settings.push_gateway_url is None:
        return None
    return GorushPushGateway(
        http_client=http_client,
        session_factory=session_factory,
        base_url=settings.push_gateway_url,
        token=settings.push_gateway_token,
        ios_topic=settings.push_ios_topic,
    )


def _create_entitlement_service(
    settings: Settings, http_client: httpx.AsyncClient
) -> EntitlementService | None:
    if settings.entitlement_url is None:
        return None
    return HttpEntitlementService(
        http_client=http_client, url=settings.entitlement_url, token=settings.entitlement_token
    )
