from functools import partial

import httpx
import pytest

from dev.stand_ins.bulletin import BulletinStandIn
from namiar.bulletin.client import HttpBulletinClient
from namiar.bulletin.importer import import_new_notices, import_notices
from tests.bulletin.importing.support import FaultInjectingTransport, build_record, get_date

BASE_URL = "http://bulletin.test"


@pytest.fixture
def stand_in():
    return BulletinStandIn()


@pytest.fixture
def transport(stand_in):
    return FaultInjectingTransport(stand_in.app)


@pytest.fixture
async def http_client(transport):
    async with httpx.AsyncClient(transport=transport, base_url=BASE_URL) as client:
        yield client


@pytest.fixture
def request_interval_seconds():
    return 0


@pytest.fixture
def bulletin_client(http_client, request_interval_seconds):
    return HttpBulletinClient(
        http_client=http_client,
        base_url=BASE_URL,
        request_interval_seconds=request_interval_seconds,
    )


@pytest.fixture
def run_daily_import(session_factory, bulletin_client):
    return partial(
        import_new_notices, session_factory=session_factory, bulletin_client=bulletin_client
    )


@pytest.fixture
def run_backfill(session_factory, bulletin_client):
    return partial(
        import_notices,
        session_factory=session_factory,
        bulletin_client=bulletin_client,
        first_date=get_date(-30),
        last_date=get_date(0),
    )


@pytest.fixture
def import_drafts(stand_in, run_backfill):
    """Publishes and imports each draft in a run of its own, which reads only its day."""

    async def import_each_draft(*drafts):
        for draft in drafts:
            stand_in.publish_records([build_record(draft)])
            publication_date = draft.published_at.date()
            await run_backfill(first_date=publication_date, last_date=publication_date)

    return import_each_draft
