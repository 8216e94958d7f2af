import json

import pytest

from tests.accounts.requests import get_error


@pytest.fixture
def failing_path(app):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    return "/failure"


def parse_log(log_stream):
    return [json.loads(line) for line in log_stream.getvalue().splitlines()]


async def test_unknown_path_has_the_error_shape(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {
        "code": "not_found",
        "message": "Not Found",
        "retryAfterSeconds": None,
    }


async def test_wrong_method_names_the_allowed_one(anonymous_client):
    response = await anonymous_client.get("/auth/magic/consume")

    assert get_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "POST"


async def test_validation_error_names_the_field_without_its_value(anonymous_client):
    response = await anonymous_client.post("/auth/signin", json={"password": "tajne" * 300})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"] == "body.email: missing; body.password: string_too_long"


async def test_unhandled_exception_gives_500_without_details(
    anonymous_client, log_stream, failing_path
):
    response = await anonymous_client.get(failing_path)

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text


async def test_unhandled_exception_is_logged_with_the_request_id(
    anonymous_client, log_stream, failing_path
):
    response = await anonymous_client.get(failing_path)

    [entry] = [entry for entry in parse_log(log_stream) if entry["event"] == "request_failed"]
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert entry["exception"].endswith("RuntimeError: internal detail")


async def test_request_is_logged_as_json_with_its_route(anonymous_client, log_stream):
    response = await anonymous_client.get("/tenders/2027-1")

    expected_fields = {
        "event": "request_completed",
        "request_id": response.headers["X-Request-Id"],
        "method": "GET",
        "route": "/tenders/{tender_id}",
        "status_code": 401,
    }
    assert parse_log(log_stream)[-1].items() >= expected_fields.items()


async def test_large_response_is_compressed(anonymous_client):
    response = await anonymous_client.get("/auth/magic/open", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


async def test_account_data_is_not_cacheable(client):
    assert (await client.get("/account")).headers["Cache-Control"] == "no-store"
