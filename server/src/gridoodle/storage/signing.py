"""Signature Version 4 for GET URLs.

A page of albums has up to 960 URLs. boto3 needs almost a millisecond of the event loop for each, mostly to resolve
the endpoint again, so the signature is computed here. A test compares the result with boto3's.
"""

import hashlib
import hmac
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from urllib.parse import SplitResult, quote, urlencode

from botocore.credentials import ReadOnlyCredentials

ALGORITHM = "AWS4-HMAC-SHA256"
DEFAULT_PORTS = {"http": ":80", "https": ":443"}


@dataclass(frozen=True)
class UrlSigner:
    """Holds the parts of a signature that are equal for all keys that are signed within one second."""

    bucket_url: SplitResult
    query: str
    string_to_sign_prefix: str
    signing_key: bytes

    def sign_url(self, key: str) -> str:
        scheme, netloc = self.bucket_url.scheme, self.bucket_url.netloc
        host = netloc.lower().removesuffix(DEFAULT_PORTS[scheme])
        path = f"{self.bucket_url.path.rstrip('/')}/{quote(key)}"
        canonical_request = f"GET\n{path}\n{self.query}\nhost:{host}\n\nhost\nUNSIGNED-PAYLOAD"
        string_to_sign = self.string_to_sign_prefix + hashlib.sha256(canonical_request.encode()).hexdigest()
        signature = hmac.digest(self.signing_key, string_to_sign.encode(), "sha256").hex()
        return f"{scheme}://{netloc}{path}?{self.query}&X-Amz-Signature={signature}"


@lru_cache(maxsize=1)
def create_url_signer(
    bucket_url: SplitResult, credentials: ReadOnlyCredentials, region: str, lifetime: timedelta, unix_seconds: int
) -> UrlSigner:
    timestamp = datetime.fromtimestamp(unix_seconds, UTC).strftime("%Y%m%dT%H%M%SZ")
    scope = f"{timestamp[:8]}/{region}/s3/aws4_request"
    signing_key = f"AWS4{credentials.secret_key}".encode()
    for part in scope.split("/"):
        signing_key = hmac.digest(signing_key, part.encode(), "sha256")
    parameters = {
        "X-Amz-Algorithm": ALGORITHM,
        "X-Amz-Credential": f"{credentials.access_key}/{scope}",
        "X-Amz-Date": timestamp,
        "X-Amz-Expires": str(int(lifetime.total_seconds())),
        "X-Amz-SignedHeaders": "host",
    }
    if credentials.token:
        parameters["X-Amz-Security-Token"] = credentials.token
    query = urlencode(sorted(parameters.items()), quote_via=quote)
    return UrlSigner(bucket_url, query, f"{ALGORITHM}\n{timestamp}\n{scope}\n", signing_key)
