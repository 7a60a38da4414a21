from typing import Annotated

from pydantic import AfterValidator

from gridoodle.schemas import ApiModel
from gridoodle.text import OpaqueString
from gridoodle.users.schemas import UserResponse
from gridoodle.users.timezones import discard_unknown_timezone


class CodeExchangeRequest(ApiModel):
    code: OpaqueString
    code_verifier: OpaqueString


class IdTokenResponse(ApiModel):
    id_token: str


class SignInRequest(ApiModel):
    id_token: OpaqueString
    nonce: OpaqueString | None = None
    # A phone can know a newer timezone than the server does, which must not block its sign-in.
    timezone: Annotated[str | None, AfterValidator(discard_unknown_timezone)] = None


class RefreshTokenRequest(ApiModel):
    refresh_token: OpaqueString


class SessionResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserResponse
