import asyncio
import time
from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from typing import TYPE_CHECKING
from urllib.parse import urlsplit

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from gridoodle.storage.base import SIGNED_URL_LIFETIME, ObjectNotFoundError, StorageUnavailableError, StoredObject
from gridoodle.storage.signing import create_url_signer

if TYPE_CHECKING:
    from types_boto3_s3 import S3Client

MAX_KEYS_PER_DELETE = 1000
CLIENT_CONFIG = Config(
    signature_version="s3v4",
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
    connect_timeout=3,
    read_timeout=20,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=32,
)


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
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
        public_client = session.client("s3", endpoint_url=public_endpoint_url or endpoint_url, config=CLIENT_CONFIG)
        bucket_url = public_client.generate_presigned_url("head_bucket", {"Bucket": bucket})
        self._bucket_url = urlsplit(bucket_url)._replace(query="")

    async def put_object(self, key: str, content: bytes, content_type: str) -> None:
        with translate_errors():
            await asyncio.to_thread(
                self._client.put_object, Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
            )

    async def get_object(self, key: str) -> bytes:
        with translate_errors():
            response = await asyncio.to_thread(self._client.get_object, Bucket=self._bucket, Key=key)
            return await asyncio.to_thread(response["Body"].read)

    async def delete_objects(self, keys: Sequence[str]) -> None:
        for start in range(0, len(keys), MAX_KEYS_PER_DELETE):
            with translate_errors():
                response = await asyncio.to_thread(
                    self._client.delete_objects,
                    Bucket=self._bucket,
                    Delete={"Objects": [{"Key": key} for key in keys[start : start + MAX_KEYS_PER_DELETE]]},
                )
            if failures := response.get("Errors"):
                raise StorageUnavailableError(f"The object store failed to delete {len(failures)} objects")

    async def list_objects(self) -> AsyncIterator[StoredObject]:
        pages = iter(self._client.get_paginator("list_objects_v2").paginate(Bucket=self._bucket))
        with translate_errors():
            while page := await asyncio.to_thread(next, pages, None):
                for item in page.get("Contents", []):
                    yield StoredObject(item["Key"], item["LastModified"])

    def create_signed_url(self, key: str) -> str:
        credentials, region = self._credentials.get_frozen_credentials(), self._client.meta.region_name
        signer = create_url_signer(self._bucket_url, credentials, region, self._url_lifetime, int(time.time()))
        return signer.sign_url(key)
