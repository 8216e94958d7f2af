from itertools import count

import pytest

from namiar.clock import get_current_time
from namiar.tenders.models import TenderChange
from namiar.workspace.models import WorkspaceRow
from tests.factories import commit_row, create_match, create_tender


@pytest.fixture
def create_matched_tender(session, user):
    """`entry` holds the columns of the tender's workspace entry."""

    async def create_matched_tender(*, visible=True, entry=None, **overrides):
        tender = await create_tender(session, **overrides)
        await create_match(session, user, tender, visible=visible)
        if entry:
            await commit_row(session, WorkspaceRow(user_id=user.id, tender_id=tender.id, **entry))
        return tender

    return create_matched_tender


@pytest.fixture
def create_change(session):
    serial_numbers = count(90_000_000)

    async def create_change(tender, **overrides):
        fields = {
            "notice_number": f"2027/BZP {next(serial_numbers)}/01",
            "kind": "corrected",
            "published_at": get_current_time(),
        }
        return await commit_row(session, TenderChange(tender_id=tender.id, **fields | overrides))

    return create_change
