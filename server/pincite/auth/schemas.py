from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from pincite.accounts.schemas import UserResponse
from pincite.models.auth import IdentityProvider
from pincite.schemas import RequestSchema, Schema

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(RequestSchema):
    email: EmailAddress


class CodeVerification(RequestSchema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=20)]


class PlatformSignIn(RequestSchema):
    provider: IdentityProvider
    id_token: str = Field(max_length=10_000)
    nonce: str = Field(min_length=1, max_length=200)
    authorization_code: str | None = Field(None, max_length=2000, description="Required by Apple.")
    redirect_uri: str | None = Field(
        None, max_length=2000, description="For Apple, the one sent in the authorization request."
    )


class SessionResponse(Schema):
    token: str
    user: UserResponse


class ProvidersResponse(Schema):
    providers: list[IdentityProvider]


class NonceResponse(Schema):
    nonce: str
