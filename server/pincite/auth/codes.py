"""Sign-in with a one-time code sent by e-mail."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from pincite.accounts.service import find_or_create_user
from pincite.auth.schemas import SessionResponse
from pincite.auth.sessions import create_session
from pincite.clock import get_current_time
from pincite.context import Context
from pincite.errors import UnauthorizedError
from pincite.models.auth import SignInCode

CODE_LIFETIME_MINUTES = 10
MAX_FAILURE_COUNT = 5
ADDRESS_SEND_LIMITS = ["5/15 minutes", "20/day"]
# A campus or a conference shares one IP address.
IP_SEND_LIMIT = "100/hour"


def compute_keyed_hash(context: Context, text: str) -> str:
    key = context.settings.session_secret.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()


async def send_code(context: Context, email: str, ip_address: str) -> None:
    await context.rate_limiter.enforce_limit(IP_SEND_LIMIT, "send_code_by_ip", ip_address)
    for limit in ADDRESS_SEND_LIMITS:
        await context.rate_limiter.enforce_limit(
            limit, "send_code_by_address", compute_keyed_hash(context, email)
        )
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": compute_keyed_hash(context, f"{email}:{code}"),
        "failure_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with context.sessions.begin() as session:
        await session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=["email"], set_=values)
        )
    await context.services.mailer.send_sign_in_code(email, code, CODE_LIFETIME_MINUTES)


async def verify_code(context: Context, email: str, code: str) -> SessionResponse:
    async with context.sessions.begin() as session:
        stored = await session.get(SignInCode, email, with_for_update=True)
        if stored is None or stored.expires_at <= get_current_time():
            raise UnauthorizedError("code_expired", "No unexpired code exists for this address.")
        if stored.failure_count >= MAX_FAILURE_COUNT:
            raise UnauthorizedError(
                "code_locked", f"The code is locked after {MAX_FAILURE_COUNT} wrong attempts."
            )
        if hmac.compare_digest(stored.code_hash, compute_keyed_hash(context, f"{email}:{code}")):
            await session.delete(stored)
            return await create_session(context, session, await find_or_create_user(session, email))
        stored.failure_count += 1
    # Raised after the commit, so that the failure is counted.
    raise UnauthorizedError("invalid_code", "code does not match the code that was sent.")
