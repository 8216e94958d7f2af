import pytest

from namiar.notifications.smtp import SmtpMailer
from tests.accounts.requests import get_error, request_link
from tests.servers import wait_until
from tests.smtp_server import serve_smtp


@pytest.fixture
async def smtp_server():
    async with serve_smtp() as server:
        yield server


@pytest.fixture
def mailer(smtp_server):
    smtp_url = f"smtp+plain://127.0.0.1:{smtp_server.port}"
    return SmtpMailer(smtp_url=smtp_url, mail_from="konto@namiar.example", timeout_seconds=0.5)


async def test_failing_mail_server_gives_503(anonymous_client, smtp_server):
    smtp_server.replies["MAIL"] = "421 Service not available"

    assert get_error(await request_link(anonymous_client)) == (503, "mail_unavailable")


async def test_unresponsive_mail_server_gives_503(anonymous_client, smtp_server):
    smtp_server.is_unresponsive = True

    assert get_error(await request_link(anonymous_client)) == (503, "mail_unavailable")


async def test_sending_holds_no_database_connection(app, anonymous_client, mailer, monkeypatch):
    pool = app.state.session_factory().bind.pool

    async def wait_for_idle_pool(message):
        await wait_until(lambda: pool.checkedout() == 0)

    monkeypatch.setattr(mailer, "send_message", wait_for_idle_pool)

    assert (await request_link(anonymous_client)).status_code == 204
