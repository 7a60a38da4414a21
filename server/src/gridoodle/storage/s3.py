import asyncio
from collections.abc import AsyncIterator, Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from typing import TYPE_CHECKING, TypeVar

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from cachetools import TTLCache

from gridoodle.storage.base import SIGNED_URL_LIFETIME, ObjectNotFoundError, StorageUnavailableError, StoredObject

if TYPE_CHECKING:
    from types_boto3_s3 import S3Client

MAX_KEYS_PER_DELETE = 1000
MAX_CONNECTION_COUNT = 32
MAX_CACHED_URL_COUNT = 20_000
# A signed URL is reused for this part of its lifetime, because boto3 needs about 0.5 ms to sign one.
URL_REUSE_FRACTION = 1 / 6
CLIENT_CONFIG = Config(
    signature_version="s3v4",
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
    connect_timeout=3,
    read_timeout=20,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=MAX_CONNECTION_COUNT,
)
# Calls to an unresponsive store would otherwise fill the default executor, which sign-in needs.
S3_EXECUTOR = ThreadPoolExecutor(MAX_CONNECTION_COUNT, thread_name_prefix="s3")

Result = TypeVar("Result")


async def run_s3_call(call: Callable[[], Result]) -> Result:
    try:
        return await asyncio.get_running_loop().run_in_executor(S3_EXECUTOR, call)
    except (BotoCoreError, ClientError) as error:
        if isinstance(error, ClientError) and error.response["Error"]["Code"] == "NoSuchKey":
            raise ObjectNotFoundError("The object store has no object with this key") from error
        raise StorageUnavailableError("The object store is unreachable or refused the request") from error


class S3Storage:
    """Any S3-compatible store. The host is part of a signature, so URLs are signed for `public_endpoint_url`."""

    def __init__(
        self,
        session: boto3.Session,
        bucket: str,
        *,
        endpoint_url: str | None = None,
        public_endpoint_url: str | None = None,
        url_lifetime: timedelta = SIGNED_URL_LIFETIME,
    ) -> None:
        credentials = session.get_credentials()
        if credentials is None:
            raise ValueError("boto3 found no credentials: set AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY")
        self._credentials = credentials
        self._bucket = bucket
        self._url_lifetime = url_lifetime
        self._client: S3Client = session.client("s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG)
        self._public_client: S3Client = session.client(
            "s3", endpoint_url=public_endpoint_url or endpoint_url, config=CLIENT_CONFIG
        )
        self._signed_urls: TTLCache[tuple[str | None, str], str] = TTLCache(
            MAX_CACHED_URL_COUNT, ttl=url_lifetime.total_seconds() * URL_REUSE_FRACTION
        )

    async def put_object(self, key: str, content: bytes, content_type: str) -> None:
        await run_s3_call(
            lambda: self._client.put_object(Bucket=self._bucket, Key=key, Body=content, ContentType=content_type)
        )

    async def get_object(self, key: str) -> bytes:
        return await run_s3_call(lambda: self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read())

    async def delete_objects(self, keys: Sequence[str]) -> None:
        for start in range(0, len(keys), MAX_KEYS_PER_DELETE):
            batch = keys[start : start + MAX_KEYS_PER_DELETE]
            response = await run_s3_call(
                partial(
                    self._client.delete_objects,
                    Bucket=self._bucket,
                    Delete={"Objects": [{"Key": key} for key in batch]},
                )
            )
            if failures := response.get("Errors"):
                raise StorageUnavailableError(f"The object store failed to delete {len(failures)} objects")

    async def list_objects(self) -> AsyncIterator[StoredObject]:
        pages = iter(self._client.get_paginator("list_objects_v2").paginate(Bucket=self._bucket))
        while page := await run_s3_call(lambda: next(pages, None)):
            for item in page.get("Contents", []):
                yield StoredObject(item["Key"], item["LastModified"])

    def create_signed_url(self, key: str) -> str:
        # A URL expires with the temporary credentials that signed it, so it is not reused once they are replaced.
        cache_key = (self._credentials.access_key, key)
        url = self._signed_urls.get(cache_key)
        if url is None:
            url = self._signed_urls[cache_key] = self._public_client.generate_presigned_url(
                "get_object", {"Bucket": self._bucket, "Key": key}, int(self._url_lifetime.total_seconds())
            )
        return url
