from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from pincite.errors import UnavailableError
from pincite.settings import Settings

# Below the app's 15 s request timeout.
SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str, lifetime_minutes: int) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        settings.require_settings("Sending sign-in codes", "smtp_host", "mail_from")
        self._settings = settings

    async def send_sign_in_code(self, email: str, code: str, lifetime_minutes: int) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = email
        message["Subject"] = f"{code} is your Pincite sign-in code"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(
            f"Enter {code} in Pincite to sign in. The code works for {lifetime_minutes} minutes.\n"
            "\nIf you did not ask for it, you can ignore this message.\n"
        )
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                # Both are explicit, as the default falls back to plain text.
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise UnavailableError(
                "mail_unavailable", f"The mail server failed with {type(error).__name__}."
            ) from error
