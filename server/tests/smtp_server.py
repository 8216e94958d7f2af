"""A minimal SMTP server on a loopback port: RFC 5321 with STARTTLS and AUTH PLAIN."""

import asyncio
import base64
import email
import email.policy
from contextlib import asynccontextmanager, suppress


class SmtpServer:
    """Records what it receives. `replies` overrides the reply to a command, or to `END_OF_DATA`."""

    END_OF_DATA = "."

    def __init__(self, starttls_context):
        self.port = None
        self.replies = {}
        self.is_unresponsive = False
        self.credentials = []
        self.recipients = []
        self.messages = []
        self._starttls_context = starttls_context

    async def handle_connection(self, reader, writer):
        with suppress(OSError):
            if self.is_unresponsive:
                await reader.read()
            else:
                await self._handle_commands(reader, writer)
        writer.close()

    async def _handle_commands(self, reader, writer):
        def send_reply(command, default_reply):
            writer.write(f"{self.replies.get(command, default_reply)}\r\n".encode())

        send_reply(None, "220 localhost")
        while line := await reader.readline():
            verb, _, argument = line.decode().strip().partition(" ")
            match command := verb.upper():
                case "EHLO":
                    starttls = "250-STARTTLS\r\n" if self._starttls_context else ""
                    send_reply(command, f"250-localhost\r\n{starttls}250 AUTH PLAIN")
                case "STARTTLS":
                    send_reply(command, "220 Ready")
                    await writer.start_tls(self._starttls_context)
                case "AUTH":
                    credentials = base64.b64decode(argument.removeprefix("PLAIN ")).decode()
                    self.credentials.append(tuple(credentials.split("\0")[1:]))
                    send_reply(command, "235 Accepted")
                case "RCPT":
                    self.recipients.append(argument.removeprefix("TO:").strip("<>"))
                    send_reply(command, "250 OK")
                case "DATA":
                    send_reply(command, "354 Continue")
                    self.messages.append(await _read_message(reader))
                    send_reply(self.END_OF_DATA, "250 Queued")
                case "QUIT":
                    send_reply(command, "221 Closing")
                case _:
                    send_reply(command, "250 OK")


async def _read_message(reader):
    content = await reader.readuntil(b"\r\n.\r\n")
    content = content.removesuffix(b".\r\n").replace(b"\r\n..", b"\r\n.")
    return email.message_from_bytes(content, policy=email.policy.default)


@asynccontextmanager
async def serve_smtp(*, implicit_tls_context=None, starttls_context=None):
    server = SmtpServer(starttls_context)
    listener = await asyncio.start_server(
        server.handle_connection, "127.0.0.1", 0, ssl=implicit_tls_context
    )
    async with listener:
        server.port = listener.sockets[0].getsockname()[1]
        yield server
