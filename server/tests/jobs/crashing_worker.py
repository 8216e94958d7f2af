"""A worker process that sends itself SIGKILL at one call of one function.

Usage: `python -m tests.jobs.crashing_worker FUNCTION_PATH CALL_NUMBER`, with the bulletin's
contract records and the scores by tender id as a JSON pair on standard input.
"""

import asyncio
import json
import pkgutil
import signal
import sys
from itertools import count
from unittest.mock import patch

from dev.stand_ins.push import RecordingPushGateway
from namiar.database import open_database
from namiar.jobs.worker import run_worker
from namiar.services import Services
from namiar.settings import Settings
from tests.fakes import FakeAiClient
from tests.jobs.bulletin_fake import FakeBulletinClient


async def run_until_killed(function_path, call_number):
    ai_client = FakeAiClient()
    contract_records, ai_client.scores_by_tender_id = json.load(sys.stdin)
    settings = Settings()
    function = pkgutil.resolve_name(function_path)
    call_numbers = count(1)

    async with open_database(settings) as session_factory:
        services = Services(
            ai_client=ai_client,
            bulletin_client=FakeBulletinClient(contract_records),
            mailer=None,
            push_gateway=RecordingPushGateway(session_factory),
            entitlement_service=None,
        )

        async def call_or_kill(*arguments, **keyword_arguments):
            if next(call_numbers) == call_number:
                print(json.dumps(services.push_gateway.sends, default=str), flush=True)
                signal.raise_signal(signal.SIGKILL)
            return await function(*arguments, **keyword_arguments)

        with (
            patch(function_path, call_or_kill),
            patch("namiar.matching.matcher.ACCOUNTS_PER_BATCH", 1),
            patch("namiar.jobs.pushes.MAX_CONCURRENT_PUSHES", 1),
        ):
            await run_worker(session_factory=session_factory, services=services, settings=settings)


if __name__ == "__main__":
    asyncio.run(run_until_killed(sys.argv[1], int(sys.argv[2])))
