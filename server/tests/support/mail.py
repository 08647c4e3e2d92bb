import asyncio
from contextlib import asynccontextmanager

from aiosmtpd.handlers import Message
from aiosmtpd.smtp import SMTP


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.port = None
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@asynccontextmanager
async def serve_smtp():
    """Runs a plain-text SMTP server on a free loopback port and yields its inbox."""
    inbox = Inbox()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0)
    async with server:
        inbox.port = server.sockets[0].getsockname()[1]
        yield inbox
