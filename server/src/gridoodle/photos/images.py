"""Turns an untrusted upload into upright JPEG files without metadata."""

import asyncio
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from io import BufferedReader, BytesIO
from typing import BinaryIO, TypeVar

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from gridoodle.photos.color import convert_to_srgb, flatten_image, is_srgb
from gridoodle.photos.errors import CorruptImageError, ImageTooLargeError, UnsupportedImageError
from gridoodle.photos.jpeg import strip_jpeg_metadata

# Pillow's JPEG plugin also opens MPO files.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")
MAX_PIXEL_COUNT = 64_000_000
MAX_JPEG_EDGE = 65_500
PREVIEW_LONG_EDGE = 2048
THUMBNAIL_SHORT_EDGE = 512
THUMBNAIL_QUALITY = 80
PREVIEW_QUALITY = 85
ORIGINAL_QUALITY = 95

# Bounds the memory and CPU that uploads take from the event loop: one decoded image can need 256 MB.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")

Result = TypeVar("Result")


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    width: int
    height: int


@dataclass(frozen=True)
class PreviewImages:
    preview: EncodedImage
    thumbnail: EncodedImage


async def process_image(normalize: Callable[[bytes], Result], source: bytes | BinaryIO) -> Result:
    """Run `normalize` in a worker thread. A file is read only in that thread, so a queued one costs no memory."""

    def read_and_normalize() -> Result:
        return normalize(source if isinstance(source, bytes) else source.read())

    return await asyncio.get_running_loop().run_in_executor(IMAGE_EXECUTOR, read_and_normalize)


def normalize_preview(content: bytes) -> PreviewImages:
    with open_image(content) as image:
        preview_size = scale_size(image.size, PREVIEW_LONG_EDGE / max(image.size))
        if preview_size == image.size and is_upright_jpeg(image) and is_srgb(image.info.get("icc_profile")):
            preview = EncodedImage(strip_jpeg_metadata(content), *image.size)
            thumbnail_source = image
        else:
            thumbnail_source = decode_upright(image, preview_size)
            preview = encode_jpeg(thumbnail_source, PREVIEW_QUALITY)
        thumbnail_size = scale_size(thumbnail_source.size, THUMBNAIL_SHORT_EDGE / min(thumbnail_source.size))
        thumbnail = encode_jpeg(decode_upright(thumbnail_source, thumbnail_size), THUMBNAIL_QUALITY)
        return PreviewImages(preview, thumbnail)


def normalize_original(content: bytes) -> EncodedImage:
    """Keep the full resolution. An upright JPEG also keeps its compressed data and its colour profile."""
    with open_image(content) as image:
        if not is_upright_jpeg(image):
            return encode_jpeg(decode_upright(image, image.size), ORIGINAL_QUALITY)
        original = EncodedImage(strip_jpeg_metadata(content), *image.size)
        # Decoding at the smallest scale is the cheapest check that the compressed data is complete.
        image.draft(None, (1, 1))
        image.load()
        return original


@contextmanager
def open_image(content: bytes) -> Iterator[Image.Image]:
    """Check the header against the limits before any decoding, and report decoding failures as API errors."""
    too_large_message = f"The image exceeds {MAX_PIXEL_COUNT} pixels, or {MAX_JPEG_EDGE} pixels on one edge"
    try:
        # Given a bare BytesIO, Pillow copies the content while it holds the GIL.
        with Image.open(BufferedReader(BytesIO(content)), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_JPEG_EDGE:
                raise ImageTooLargeError(too_large_message)
            yield image
    except UnidentifiedImageError as error:
        raise UnsupportedImageError(f"The file is not in one of the formats {', '.join(ACCEPTED_FORMATS)}") from error
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(too_large_message) from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise CorruptImageError("The image is truncated or damaged") from error


def scale_size(size: tuple[int, int], factor: float) -> tuple[int, int]:
    """Scale `size` down by `factor`, and never up."""
    width, height = (max(1, round(edge * min(factor, 1))) for edge in size)
    return width, height


def get_orientation(image: Image.Image) -> object:
    return image.getexif().get(ExifTags.Base.Orientation, 1)


def is_upright_jpeg(image: Image.Image) -> bool:
    return image.format in {"JPEG", "MPO"} and image.mode in {"RGB", "L"} and get_orientation(image) == 1


def decode_upright(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    """Return `image` scaled to `size` and then rotated upright, in sRGB and without metadata."""
    orientation, icc_profile = get_orientation(image), image.info.get("icc_profile")
    image.draft(None, size)
    result = flatten_image(image).resize(size, Image.Resampling.HAMMING, reducing_gap=1.25)
    # Only the orientation is carried over, because rotating would otherwise rewrite untrusted EXIF data.
    result.info = {}
    result.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(result, in_place=True)
    return convert_to_srgb(result, icc_profile)


def encode_jpeg(image: Image.Image, quality: int) -> EncodedImage:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=quality)
    return EncodedImage(buffer.getvalue(), *image.size)
