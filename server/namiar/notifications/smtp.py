"""Sends e-mail through the server at `SMTP_URL`."""

import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import unquote, urlsplit

from namiar.clock import get_current_time
from namiar.notifications.interfaces import MailError
from namiar.settings import SMTP_DEFAULT_PORTS

# The app treats a request as offline after 10 seconds.
SEND_TIMEOUT_SECONDS = 8

# Separate threads, so that a slow mail server does not exhaust the default executor.
_smtp_executor = ThreadPoolExecutor(max_workers=8, thread_name_prefix="smtp")


class SmtpMailer:
    """`smtps://` uses implicit TLS and `smtp://` requires STARTTLS. Both verify the certificate.

    `smtp+plain://` is unencrypted, for a relay on the same host.
    """

    def __init__(
        self, *, smtp_url: str, mail_from: str, timeout_seconds: float = SEND_TIMEOUT_SECONDS
    ) -> None:
        self._url = urlsplit(smtp_url)
        self._mail_from = mail_from
        self._timeout_seconds = timeout_seconds
        self._tls_context = ssl.create_default_context()

    async def send_message(self, message: EmailMessage) -> None:
        message["From"] = self._mail_from
        message["Date"] = format_datetime(get_current_time())
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        loop = asyncio.get_running_loop()
        try:
            # The socket timeout applies to each reply, and this one to the whole exchange.
            async with asyncio.timeout(self._timeout_seconds):
                await loop.run_in_executor(_smtp_executor, self._deliver_message, message)
        except OSError as error:
            raise MailError(f"SMTP_URL: {_describe_failure(error)}") from None

    def _deliver_message(self, message: EmailMessage) -> None:
        with self._open_connection() as connection:
            if self._url.scheme == "smtp":
                connection.starttls(context=self._tls_context)
            if self._url.username:
                connection.login(unquote(self._url.username), unquote(self._url.password or ""))
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host = self._url.hostname or ""
        port = self._url.port or SMTP_DEFAULT_PORTS[self._url.scheme]
        if self._url.scheme == "smtps":
            return smtplib.SMTP_SSL(
                host, port, timeout=self._timeout_seconds, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=self._timeout_seconds)


def _describe_failure(error: OSError) -> str:
    """Omit the text of the server's reply, because a spam filter may quote the magic link."""
    match error:
        case smtplib.SMTPResponseException():
            return f"{type(error).__name__} with reply code {error.smtp_code}"
        case smtplib.SMTPRecipientsRefused():
            return "the recipient was refused"
        case _:
            return repr(error)
