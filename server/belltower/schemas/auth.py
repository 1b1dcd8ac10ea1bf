"""Sign-in. The OAuth 2.0 messages keep that protocol's snake_case names."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from belltower.schemas.base import RequestModel, ResponseModel

RedirectUri = Annotated[str, Field(max_length=500)]


class OAuthRequestModel(RequestModel):
    model_config = ConfigDict(alias_generator=None)


class AuthorizationRequest(OAuthRequestModel):
    school_id: UUID
    client_id: Literal["belltower"]
    response_type: Literal["code"]
    redirect_uri: RedirectUri
    state: str = Field(pattern=r"^[ -~]{1,256}$")
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]


class TokenRequest(OAuthRequestModel):
    grant_type: Literal["authorization_code"]
    client_id: Literal["belltower"]
    code: str = Field(min_length=1, max_length=200)
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
    redirect_uri: RedirectUri


class TokenResponse(ResponseModel):
    model_config = ConfigDict(alias_generator=None)

    access_token: str
    token_type: Literal["Bearer"] = "Bearer"
    expires_in: int


class SignInCodeRedemption(RequestModel):
    sign_in_code: str = Field(min_length=1, max_length=64)
    idempotency_key: UUID | None = Field(
        default=None, description="A random value that lets this client retry after a timeout."
    )
