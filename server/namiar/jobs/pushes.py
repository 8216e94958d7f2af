"""Sends the daily run's push notifications, each at most once."""

import asyncio
from dataclasses import dataclass

import structlog
from babel import Locale

from namiar.database import SessionFactory
from namiar.language import Language
from namiar.matching.push_queue import ClaimedPush, claim_pushes, delete_free_plan_pushes
from namiar.notifications.interfaces import PushError, PushGateway

# Pushes are claimed before they are sent, so a killed worker loses at most this many.
MAX_CONCURRENT_PUSHES = 10

# Keyed by CLDR plural category.
PUSH_TEMPLATES = {
    Language.ENGLISH: {
        "one": "{count} new tender matches your profile",
        "other": "{count} new tenders match your profile",
    },
    Language.POLISH: {
        "one": "{count} nowy przetarg pasuje do Twojego profilu",
        "few": "{count} nowe przetargi pasują do Twojego profilu",
        "many": "{count} nowych przetargów pasuje do Twojego profilu",
    },
}

logger = structlog.get_logger()


@dataclass
class PushSummary:
    push_count: int = 0
    failed_push_count: int = 0


def format_push_text(*, match_count: int, language: Language) -> str:
    plural_category = Locale(language).plural_form(match_count)
    return PUSH_TEMPLATES[language][plural_category].format(count=match_count)


async def send_queued_pushes(
    *, session_factory: SessionFactory, push_gateway: PushGateway
) -> PushSummary:
    """Send the pushes of Standard accounts. A failed push is logged and not retried."""
    async with session_factory.begin() as session:
        await delete_free_plan_pushes(session)
    summary = PushSummary()
    while True:
        async with session_factory.begin() as session:
            pushes = await claim_pushes(session, limit=MAX_CONCURRENT_PUSHES)
        if not pushes:
            return summary
        await asyncio.gather(*(_send_push(push_gateway, push, summary) for push in pushes))


async def _send_push(push_gateway: PushGateway, push: ClaimedPush, summary: PushSummary) -> None:
    text = format_push_text(match_count=push.match_count, language=push.language)
    try:
        await push_gateway.send_notification(user_id=push.user_id, text=text)
        summary.push_count += 1
    except PushError as error:
        logger.warning("push_failed", user_id=str(push.user_id), error=str(error))
        summary.failed_push_count += 1
