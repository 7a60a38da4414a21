from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageCms

SRGB_PROFILE = ImageCms.createProfile("sRGB")


def flatten_image(image: Image.Image) -> Image.Image:
    """Return an opaque 8-bit image in mode RGB, L or CMYK, with transparent areas on white."""
    if image.mode == "I;16":
        # A plain conversion would clip every value above 255.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in {"RGB", "L", "CMYK"} else image.convert("RGB")


def is_srgb(icc_profile: bytes | None) -> bool:
    """An absent or unreadable profile counts as sRGB, as it does in browsers and on phones."""
    if icc_profile:
        with suppress(ImageCms.PyCMSError):
            return ImageCms.getProfileDescription(BytesIO(icc_profile)).startswith("sRGB")
    return True


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if icc_profile and not is_srgb(icc_profile):
        # A profile that does not match the image's mode is ignored.
        with suppress(ImageCms.PyCMSError):
            return ImageCms.profileToProfile(image, BytesIO(icc_profile), SRGB_PROFILE, outputMode="RGB") or image
    return image if image.mode == "RGB" else image.convert("RGB")
