from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import Base, OwnedRecord, Timestamp


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class SignInCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(OwnedRecord):
    """A session token is valid only while its row exists."""

    __tablename__ = "auth_sessions"
    __table_args__ = (Index(None, "user_id"),)

    created_at: Mapped[Timestamp]
    expires_at: Mapped[datetime]


class Identity(OwnedRecord):
    """An Apple or Google account that signs in to a user."""

    __tablename__ = "identities"
    __table_args__ = (UniqueConstraint("provider", "subject"), Index(None, "user_id"))

    provider: Mapped[IdentityProvider]
    subject: Mapped[str | None]
    # Apple requires this token to be revoked when the account is deleted.
    refresh_token: Mapped[str | None]
