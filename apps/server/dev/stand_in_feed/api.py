"""What the stand-in feed answers, apart from how the bytes are sent."""

import gzip
import hashlib
import secrets
import time
from dataclasses import dataclass, field
from http import HTTPStatus

from django.utils.http import http_date

from dev.feed_format import open_document
from feed import paths
from feed.errors import FeedError
from feed.source import FeedSource

CLIENT_ID = "stand-in-client"
CLIENT_SECRET = "stand-in-secret"
TOKEN_LIFETIME_SECONDS = 86400
GZIP_MAGIC = b"\x1f\x8b"


@dataclass(frozen=True)
class Response:
    status: HTTPStatus
    body: bytes = b""
    headers: dict[str, str] = field(default_factory=dict)


UNAUTHORIZED_RESPONSE = Response(HTTPStatus.UNAUTHORIZED, b"invalid token")


@dataclass(frozen=True)
class FileVersion:
    digest: bytes = b""
    modified_timestamp: int = 0


class FeedApi:
    def __init__(self, source: FeedSource) -> None:
        self.source = source
        self.valid_tokens: set[str] = set()
        self._versions_by_path: dict[str, FileVersion] = {}

    def issue_token(self, form: dict[str, str]) -> Response:
        expected_form = {
            "grant_type": "client_credentials",
            "client_id": CLIENT_ID,
            "client_secret": CLIENT_SECRET,
        }
        if form != expected_form:
            return Response(HTTPStatus.BAD_REQUEST, b'{"error":"invalid_client"}')
        token = secrets.token_urlsafe()
        self.valid_tokens.add(token)
        document = {"access_token": token, "expires_in": TOKEN_LIFETIME_SECONDS}
        return Response(HTTPStatus.OK, open_document(document).read())

    def get_file(self, path: str, authorization: str, if_modified_since: str) -> Response:
        if authorization not in {f"Bearer {token}" for token in self.valid_tokens}:
            return UNAUTHORIZED_RESPONSE
        try:
            with self.source.open(path) as stream:
                content = stream.read()
        except FeedError as error:
            return Response(HTTPStatus.BAD_REQUEST, str(error).encode())

        last_modified = self._update_last_modified(path, content)
        if if_modified_since == last_modified:
            return Response(HTTPStatus.NOT_MODIFIED)
        headers = {"Last-Modified": last_modified}
        # The real feed sends the TRA fares as a gzip file, without Content-Encoding.
        if path != paths.TRA_FARES:
            headers["Content-Encoding"] = "gzip"
        body = content if content.startswith(GZIP_MAGIC) else gzip.compress(content, 1)
        return Response(HTTPStatus.OK, body, headers)

    def _update_last_modified(self, path: str, content: bytes) -> str:
        digest = hashlib.sha256(content).digest()
        version = self._versions_by_path.get(path, FileVersion())
        if version.digest != digest:
            # HTTP dates have whole seconds, and a file can change twice within one.
            version = FileVersion(digest, max(int(time.time()), version.modified_timestamp + 1))
            self._versions_by_path[path] = version
        return http_date(version.modified_timestamp)
