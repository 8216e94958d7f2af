from email.message import EmailMessage


class PrintingMailer:
    """Prints each message and records it in `messages`."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def send_message(self, message: EmailMessage) -> None:
        self.messages.append(message)
        print(f"E-mail to {message['To']}: {message['Subject']}\n{get_text(message)}", flush=True)


def get_text(message: EmailMessage) -> str:
    body = message.get_body(preferencelist=["plain"])
    return "" if body is None else str(body.get_content())
