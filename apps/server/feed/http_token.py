"""OAuth 2 client credentials for the feed."""

import time
from dataclasses import dataclass

import httpx
from django.views.decorators.debug import sensitive_variables
from pydantic import BaseModel, Field, SecretStr, ValidationError

from feed.errors import FeedError
from feed.http_errors import check_status, translate_request_errors

ENDPOINT_NAME = "the token endpoint"
# A token is renewed early, so that it cannot expire while a request is in flight.
USABLE_LIFETIME_FRACTION = 0.9


@dataclass(frozen=True)
class ClientCredentials:
    token_url: str
    client_id: SecretStr
    client_secret: SecretStr


class TokenResponse(BaseModel):
    access_token: str = Field(pattern=r"^[[:graph:]]+$", repr=False)
    expires_in: float


class TokenCache:
    """Requests an access token when it has none that is still valid."""

    def __init__(self, client: httpx.Client, credentials: ClientCredentials) -> None:
        self._client = client
        self._credentials = credentials
        self._token: SecretStr | None = None
        self._renewal_timestamp = 0.0

    def get_token(self) -> SecretStr:
        if self._token is None or time.time() >= self._renewal_timestamp:
            response = self._request_token()
            self._token = SecretStr(response.access_token)
            self._renewal_timestamp = time.time() + response.expires_in * USABLE_LIFETIME_FRACTION
        return self._token

    def discard_token(self) -> None:
        self._token = None

    @sensitive_variables()
    def _request_token(self) -> TokenResponse:
        form = {
            "grant_type": "client_credentials",
            "client_id": self._credentials.client_id.get_secret_value(),
            "client_secret": self._credentials.client_secret.get_secret_value(),
        }
        with translate_request_errors(ENDPOINT_NAME):
            response = self._client.post(self._credentials.token_url, data=form)
        if response.status_code in (httpx.codes.BAD_REQUEST, httpx.codes.UNAUTHORIZED):
            raise FeedError(
                f"{ENDPOINT_NAME} returned HTTP {response.status_code}; "
                "check FEED_CLIENT_ID and FEED_CLIENT_SECRET"
            )
        check_status(response, ENDPOINT_NAME)
        try:
            return TokenResponse.model_validate_json(response.content)
        except ValidationError:
            # A ValidationError quotes its input, which can contain the token.
            raise FeedError(
                f"{ENDPOINT_NAME} returned no valid access_token and expires_in"
            ) from None
