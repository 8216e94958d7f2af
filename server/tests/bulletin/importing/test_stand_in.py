import pytest

from dev.stand_ins.bulletin import BulletinStandIn

PARAMETERS = {
    "NoticeType": "ContractNotice",
    "PublicationDateFrom": "2026-03-02",
    "PublicationDateTo": "2026-03-03",
    "PageSize": "100",
}


def build_minimal_record(object_id, publication_date="2026-03-02T10:00:00Z"):
    return {
        "objectId": object_id,
        "noticeType": "ContractNotice",
        "publicationDate": publication_date,
    }


async def list_object_ids(http_client, **overrides):
    response = await http_client.get("/notice", params=PARAMETERS | overrides)
    return [record["objectId"] for record in response.json()]


async def test_date_filter_covers_whole_utc_days(stand_in, http_client):
    stand_in.publish_records(
        [
            build_minimal_record("a", "2026-03-01T23:59:59.9999999Z"),
            build_minimal_record("b", "2026-03-02T00:00:00Z"),
            build_minimal_record("c", "2026-03-03T23:59:59.9999999Z"),
            build_minimal_record("d", "2026-03-04T00:00:00Z"),
        ]
    )

    assert await list_object_ids(http_client) == ["b", "c"]


async def test_page_follows_the_cursor_in_object_id_order(stand_in, http_client):
    stand_in.publish_records(map(build_minimal_record, "dbca"))

    assert await list_object_ids(http_client, PageSize="2", SearchAfter="a") == ["b", "c"]


@pytest.mark.parametrize("missing_name", PARAMETERS)
async def test_missing_parameter_returns_problem_details(http_client, missing_name):
    parameters = {name: value for name, value in PARAMETERS.items() if name != missing_name}

    response = await http_client.get("/notice", params=parameters)

    assert response.status_code == 400
    assert response.headers["Content-Type"] == "application/problem+json"
    assert list(response.json()["errors"]) == [missing_name]


@pytest.mark.parametrize(
    ("overrides", "expected_status_code"),
    [
        ({"PageNumber": "2"}, 404),
        ({"PageSize": "101"}, 400),
        ({"PageSize": "0"}, 400),
        ({"NoticeType": "Unknown"}, 400),
        ({"PublicationDateTo": "2026-02-30"}, 500),
    ],
)
async def test_invalid_parameter_is_refused(http_client, overrides, expected_status_code):
    response = await http_client.get("/notice", params=PARAMETERS | overrides)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize("stand_in", [BulletinStandIn(max_requests_per_minute=2)])
async def test_request_above_the_rate_limit_returns_an_html_403(http_client):
    responses = [await http_client.get("/notice", params=PARAMETERS) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 403]
    assert responses[-1].headers["Content-Type"].startswith("text/html")
