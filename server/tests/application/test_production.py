import json

from namiar.ai.chat_completions.client import ChatCompletionsAiClient
from namiar.ai.lexical import LexicalAiClient
from namiar.notifications.gorush import GorushPushGateway
from namiar.notifications.smtp import SmtpMailer
from namiar.plans.http_service import HttpEntitlementService
from namiar.production import log_unconfigured_services, open_services
from namiar.settings import load_settings


async def test_unconfigured_services_are_absent(set_environment, session_factory):
    async with open_services(load_settings(), session_factory) as services:
        assert isinstance(services.ai_client, LexicalAiClient)
        assert services.mailer is services.push_gateway is services.entitlement_service is None


async def test_configured_services_are_the_real_clients(set_environment, session_factory):
    set_environment(
        AI_BASE_URL="https://ai.example/v1",
        AI_MODEL="model",
        AI_API_KEY="key",
        SMTP_URL="smtps://mail.example",
        MAIL_FROM="konto@namiar.example",
        PUBLIC_URL="https://api.namiar.example",
        PUSH_GATEWAY_URL="https://push.example",
        ENTITLEMENT_URL="https://namiar.example/entitlement",
    )

    async with open_services(load_settings(), session_factory) as services:
        assert isinstance(services.ai_client, ChatCompletionsAiClient)
        assert isinstance(services.mailer, SmtpMailer)
        assert isinstance(services.push_gateway, GorushPushGateway)
        assert isinstance(services.entitlement_service, HttpEntitlementService)


def test_each_unconfigured_service_is_logged_once(set_environment, log_stream):
    set_environment(PUSH_GATEWAY_URL="https://push.example")

    log_unconfigured_services(load_settings())

    names = [json.loads(line)["setting"] for line in log_stream.getvalue().splitlines()]
    assert names == ["AI_BASE_URL", "SMTP_URL", "ENTITLEMENT_URL"]
