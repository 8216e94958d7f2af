from datetime import UTC, datetime, timedelta

from namiar.bulletin.importer import import_new_notices


async def test_health_before_the_first_import(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.json() == {"database": "ok", "lastImportAt": None, "lastImportAgeSeconds": None}


async def test_health_reports_the_age_of_the_last_import(
    anonymous_client, session_factory, bulletin_client, time_machine
):
    time_machine.move_to(datetime(2027, 1, 8, 5, tzinfo=UTC), tick=False)
    await import_new_notices(session_factory=session_factory, bulletin_client=bulletin_client)
    time_machine.shift(timedelta(hours=2))

    response = await anonymous_client.get("/health")

    assert response.json() == {
        "database": "ok",
        "lastImportAt": "2027-01-08T05:00:00Z",
        "lastImportAgeSeconds": 7200,
    }
