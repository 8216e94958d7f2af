import json
import os
import signal
import subprocess
import sys

import pytest

from dev.notices.drafts import ContractDraft
from dev.notices.records import build_contract_record

PROCESS_TIMEOUT_SECONDS = 120
KILL_POINTS = {
    "during_import": ("namiar.bulletin.importer.import_page", 2),
    "inside_a_matching_transaction": ("namiar.matching.matcher.queue_pushes", 3),
    "before_the_pushes": ("namiar.jobs.daily.send_queued_pushes", 1),
    "between_pushes": ("namiar.jobs.pushes.claim_pushes", 2),
}


def run_crashing_worker(harness, kill_point, working_directory):
    """Run a worker process until it is killed, and return the pushes that it sent."""
    services, settings = harness.services, harness.settings
    process = subprocess.run(
        [sys.executable, "-m", "tests.jobs.crashing_worker", *map(str, kill_point)],
        input=json.dumps(
            [services.bulletin_client.contract_records, services.ai_client.scores_by_tender_id]
        ),
        env={
            **os.environ,
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
        },
        cwd=working_directory,
        stdout=subprocess.PIPE,
        text=True,
        timeout=PROCESS_TIMEOUT_SECONDS,
    )
    assert process.returncode == -signal.SIGKILL
    return json.loads(process.stdout.splitlines()[-1])


@pytest.mark.parametrize("kill_point", KILL_POINTS.values(), ids=KILL_POINTS)
async def test_restarted_worker_gives_the_result_of_an_undisturbed_run(
    harness, ai_client, bulletin_client, push_gateway, pytestconfig, kill_point
):
    # The best tenders are on the last page, so a partial import would reveal the wrong five.
    drafts = [ContractDraft() for _ in range(8)]
    tender_ids = [draft.tender_id for draft in drafts]
    bulletin_client.contract_records = [build_contract_record(draft) for draft in drafts]
    ai_client.scores_by_tender_id = dict(zip(tender_ids, range(61, 69), strict=True))
    free_users = [await harness.create_account() for _ in range(2)]
    subscribers = [await harness.create_subscriber() for _ in range(2)]

    sends = run_crashing_worker(harness, kill_point, pytestconfig.rootpath)
    async with harness.start_worker():
        await harness.wait_for_finished_runs(1)

    for users, expected_ids in [(free_users, tender_ids[3:]), (subscribers, tender_ids)]:
        for user in users:
            assert await harness.get_visible_ids(user) == set(expected_ids)
            assert (await harness.get_status(user)).visible_count == len(expected_ids)
    sends += [[str(user_id), text] for user_id, text in push_gateway.sends]
    expected_text = "8 nowych przetargów pasuje do Twojego profilu"
    assert sorted(sends) == sorted([str(user.id), expected_text] for user in subscribers)
