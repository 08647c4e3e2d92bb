import pytest

from dev.settings import load_dev_settings
from pincite.errors import UnavailableError
from pincite.integrations.mail import SmtpMailer
from tests.support.mail import serve_smtp


def create_mailer(port, security):
    return SmtpMailer(
        load_dev_settings(
            smtp_host="127.0.0.1",
            smtp_port=port,
            smtp_security=security,
            mail_from="Pincite <sign-in@example.org>",
        )
    )


async def test_code_reaches_the_smtp_server():
    async with serve_smtp() as inbox:
        await create_mailer(inbox.port, "none").send_sign_in_code("ada@example.org", "012345", 10)

    [message] = inbox.messages
    assert message["To"] == "ada@example.org"
    assert "012345" in message.get_payload()


async def test_starttls_never_falls_back_to_plain_text():
    async with serve_smtp() as inbox:
        mailer = create_mailer(inbox.port, "starttls")
        with pytest.raises(UnavailableError):
            await mailer.send_sign_in_code("ada@example.org", "012345", 10)

    assert inbox.messages == []
