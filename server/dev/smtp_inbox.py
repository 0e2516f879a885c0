"""A real SMTP server on the loopback interface that keeps messages instead of delivering them."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session


class SmtpInbox:
    def __init__(self) -> None:
        self.port = 0
        self.last_messages: dict[str, EmailMessage] = {}

    async def handle_DATA(  # noqa: N802 (aiosmtpd's hook name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for email in envelope.rcpt_tos:
            self.last_messages[email] = message
            print(f"Sign-in code for {email}: {self.get_last_code(email)}", flush=True)
        return "250 OK"

    def get_last_code(self, email: str) -> str | None:
        message = self.last_messages.get(email)
        match = re.search(r"\d{6}", message["Subject"]) if message else None
        return match[0] if match else None


@asynccontextmanager
async def serve_smtp_inbox() -> AsyncIterator[SmtpInbox]:
    inbox = SmtpInbox()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0)
    inbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield inbox
