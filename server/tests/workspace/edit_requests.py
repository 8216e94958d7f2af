"""Builds and sends edits as the app's offline queue does."""

from datetime import timedelta
from uuid import uuid4

from namiar.clock import get_current_time


def build_edit(tender, operation_type, *, minutes_ago=0, **fields):
    return {
        "id": str(uuid4()),
        "tenderId": tender.id,
        "editedAt": (get_current_time() - timedelta(minutes=minutes_ago)).isoformat(),
        "operation": {"type": operation_type, **fields},
    }


async def send_edits(client, *edits):
    response = await client.post("/workspace/edits", json={"edits": edits})
    assert response.status_code == 200, response.text
    return response.json()


async def send_edit(client, tender, operation_type, **fields):
    return await send_edits(client, build_edit(tender, operation_type, **fields))


async def get_entry(client, tender):
    entries = (await client.get("/workspace")).json()
    return {entry["tenderId"]: entry for entry in entries}[tender.id]
