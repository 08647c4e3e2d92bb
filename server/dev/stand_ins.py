"""Replacements for the services that development cannot reach."""

from dataclasses import dataclass, field
from uuid import UUID

from dateutil.relativedelta import relativedelta

from pincite.clock import get_current_time
from pincite.errors import UnauthorizedError
from pincite.integrations.id_tokens import Authorization, VerifiedIdentity
from pincite.integrations.purchase_verifier import VerifiedPurchase
from pincite.purchases.schemas import ProductId

DEV_PREFIX = "dev-"


@dataclass
class MemoryMailer:
    codes_by_email: dict[str, str] = field(default_factory=dict)

    async def send_sign_in_code(self, email: str, code: str, lifetime_minutes: int) -> None:
        self.codes_by_email[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)


class DevPurchaseVerifier:
    """Confirms every transaction whose id starts with `dev-`."""

    async def verify_purchase(
        self, product_id: str, store_transaction_id: str, user_id: UUID
    ) -> VerifiedPurchase | None:
        if not store_transaction_id.startswith(DEV_PREFIX):
            return None
        if product_id == ProductId.PRO_MONTHLY:
            return VerifiedPurchase(expires_at=get_current_time() + relativedelta(months=1))
        return VerifiedPurchase(expires_at=None)


@dataclass
class DevIdentityClient:
    """Accepts the ID token `dev-<email>`."""

    revoked_tokens: list[str] = field(default_factory=list)

    async def verify_identity(
        self, id_token: str, nonce: str, authorization: Authorization
    ) -> VerifiedIdentity:
        if not id_token.startswith(DEV_PREFIX):
            raise UnauthorizedError("invalid_id_token", f"idToken must start with {DEV_PREFIX}.")
        return VerifiedIdentity(
            subject=id_token,
            vouched_email=id_token.removeprefix(DEV_PREFIX),
            refresh_token=authorization.code,
        )

    async def revoke_token(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)
