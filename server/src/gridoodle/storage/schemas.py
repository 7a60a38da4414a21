from typing import Self

from pydantic import Field

from gridoodle.schemas import ApiModel
from gridoodle.storage.base import ObjectStorage
from gridoodle.text import OpaqueString


class StoredImage(ApiModel):
    """Cache the image by `key`, because `url` expires."""

    key: str
    url: str

    @classmethod
    def from_key(cls, storage: ObjectStorage, key: str) -> Self:
        return cls(key=key, url=storage.create_signed_url(key))


class SignUrlsRequest(ApiModel):
    keys: list[OpaqueString] = Field(max_length=100)
