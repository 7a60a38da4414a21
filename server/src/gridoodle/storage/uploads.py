import secrets
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager

from gridoodle.cleanup.objects import delete_unreferenced_objects
from gridoodle.context import AppContext
from gridoodle.errors import ApiError
from gridoodle.photos.images import EncodedImage


@asynccontextmanager
async def store_images(
    context: AppContext, key_prefix: str, images: Mapping[str, EncodedImage]
) -> AsyncIterator[dict[str, str]]:
    """Store `images` and yield their keys by name. On exit, delete those that the block has committed no row for.

    A block that removes the keys that it commits saves the query for their references.
    """
    # A key is never reused, so no upload overwrites a cached image or adopts one that the sweep is about to delete.
    keys = {name: f"{key_prefix}/{name}-{secrets.token_hex(8)}.jpg" for name in images}
    for name, image in images.items():
        await context.storage.put_object(keys[name], image.content, "image/jpeg")
    unclaimed_keys = dict(keys)
    try:
        yield unclaimed_keys
    except ApiError:
        # After any other error a commit may still be in progress, so the objects are left to the daily sweep.
        await delete_unreferenced_objects(context, keys.values())
        raise
    await delete_unreferenced_objects(context, unclaimed_keys.values())
