import ssl
import subprocess

import pytest

from dev.stand_ins.mailer import get_text
from namiar.accounts.magic_link_content import build_message
from namiar.language import Language
from namiar.notifications.interfaces import MailError
from namiar.notifications.smtp import SmtpMailer
from tests.smtp_server import SmtpServer, serve_smtp

LINK_URL = "https://api.example.com/auth/magic/open?language=pl#token=" + "x" * 43
TLS_MODES = [("smtp", "starttls_context"), ("smtps", "implicit_tls_context")]


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key in `key.pem` beside it."""
    directory = tmp_path_factory.mktemp("tls")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem "
        "-subj /CN=smtp.example -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    return context


@pytest.fixture
def trusted_tls_context(tls_context, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return tls_context


async def send_message(smtp_url, **options):
    mailer = SmtpMailer(smtp_url=smtp_url, mail_from="Namiar <konto@namiar.example>", **options)
    await mailer.send_message(
        build_message(email="biuro@drobex.example", link_url=LINK_URL, language=Language.POLISH)
    )


async def test_message_reaches_its_recipient_intact():
    async with serve_smtp() as server:
        await send_message(f"smtp+plain://127.0.0.1:{server.port}")

    [message] = server.messages
    assert server.recipients == ["biuro@drobex.example"]
    assert message["Subject"] == "Twój link do logowania w aplikacji Namiar"
    assert LINK_URL in get_text(message).splitlines()


async def test_mailer_adds_the_originator_headers():
    async with serve_smtp() as server:
        await send_message(f"smtp+plain://127.0.0.1:{server.port}")

    [message] = server.messages
    assert message["From"] == "Namiar <konto@namiar.example>"
    assert message["Message-ID"].endswith("@namiar.example>")
    assert message["Date"].datetime is not None


@pytest.mark.parametrize(("scheme", "context_name"), TLS_MODES)
async def test_mailer_authenticates_over_tls(trusted_tls_context, scheme, context_name):
    async with serve_smtp(**{context_name: trusted_tls_context}) as server:
        await send_message(f"{scheme}://konto%40namiar.example:a%2Fb@127.0.0.1:{server.port}")

    assert server.credentials == [("konto@namiar.example", "a/b")]
    assert len(server.messages) == 1


@pytest.mark.parametrize(("scheme", "context_name"), TLS_MODES)
async def test_untrusted_certificate_is_refused(tls_context, scheme, context_name):
    async with serve_smtp(**{context_name: tls_context}) as server:
        with pytest.raises(MailError, match="CERTIFICATE_VERIFY_FAILED"):
            await send_message(f"{scheme}://127.0.0.1:{server.port}")


async def test_certificate_of_another_host_is_refused(trusted_tls_context):
    async with serve_smtp(starttls_context=trusted_tls_context) as server:
        with pytest.raises(MailError, match="Hostname mismatch"):
            await send_message(f"smtp://localhost:{server.port}")


async def test_server_without_starttls_receives_no_credentials():
    async with serve_smtp() as server:
        with pytest.raises(MailError, match="STARTTLS"):
            await send_message(f"smtp://konto:haslo@127.0.0.1:{server.port}")

    assert server.credentials == []


async def test_refused_recipient_is_a_mail_error():
    async with serve_smtp() as server:
        server.replies["RCPT"] = "550 No such user"

        with pytest.raises(MailError, match="recipient was refused"):
            await send_message(f"smtp+plain://127.0.0.1:{server.port}")


async def test_error_omits_a_link_that_the_server_quotes():
    async with serve_smtp() as server:
        server.replies[SmtpServer.END_OF_DATA] = f"554 Blocked URL {LINK_URL}"

        with pytest.raises(MailError, match=r"^SMTP_URL: SMTPDataError with reply code 554$"):
            await send_message(f"smtp+plain://127.0.0.1:{server.port}")


async def test_stopped_server_is_a_mail_error():
    async with serve_smtp() as server:
        smtp_url = f"smtp+plain://127.0.0.1:{server.port}"

    with pytest.raises(MailError, match="ConnectionRefusedError"):
        await send_message(smtp_url)


async def test_unresponsive_server_is_a_mail_error():
    async with serve_smtp() as server:
        server.is_unresponsive = True

        with pytest.raises(MailError, match=r"TimeoutError|timed out"):
            await send_message(f"smtp+plain://127.0.0.1:{server.port}", timeout_seconds=0.2)
