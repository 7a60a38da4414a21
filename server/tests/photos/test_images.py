import struct
import zlib

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from gridoodle.errors import ApiError
from gridoodle.photos.errors import CorruptImageError, ImageTooLargeError, UnsupportedImageError
from gridoodle.photos.images import normalize_original, normalize_preview
from tests.photos.color_profiles import create_display_p3_profile
from tests.support.images import create_jpeg, decode_image, encode_image

ORANGE = (200, 100, 50)
WHITE = (255, 255, 255)
NOISE_IMAGE = Image.effect_mandelbrot((96, 64), (-2, -1, 1, 1), 100).convert("RGB")


def normalize_all(content):
    previews = normalize_preview(content)
    return [previews.thumbnail.content, previews.preview.content, normalize_original(content).content]


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


def create_png_header(width, height):
    header = b"IHDR" + struct.pack(">IIBBBBB", width, height, 8, 2, 0, 0, 0)
    return b"\x89PNG\r\n\x1a\n" + struct.pack(">I17sII4s", 13, header, zlib.crc32(header), 0, b"IDAT")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF"])
@pytest.mark.parametrize(
    ("orientation", "expected_size", "red_position"),
    [
        (1, (40, 20), (3, 3)),
        (2, (40, 20), (36, 3)),
        (3, (40, 20), (36, 16)),
        (4, (40, 20), (3, 16)),
        (5, (20, 40), (3, 3)),
        (6, (20, 40), (16, 3)),
        (7, (20, 40), (16, 36)),
        (8, (20, 40), (3, 36)),
    ],
)
def test_orientation_is_applied_and_its_tag_removed(image_format, orientation, expected_size, red_position):
    source = Image.new("RGB", (40, 20), "white")
    source.paste("red", (0, 0, 10, 10))

    for content in normalize_all(encode_image(source, image_format, exif=create_exif(orientation), quality=95)):
        image = decode_image(content)
        assert (image.size, dict(image.getexif())) == (expected_size, {})
        assert image.getpixel(red_position) == pytest.approx((255, 0, 0), abs=30)


def test_display_p3_becomes_srgb_in_the_preview_and_thumbnail():
    source = Image.new("RGB", (32, 32), ORANGE)

    previews = normalize_preview(encode_image(source, quality=100, icc_profile=create_display_p3_profile()))

    for image in (decode_image(previews.preview.content), decode_image(previews.thumbnail.content)):
        assert image.getpixel((16, 16)) == pytest.approx((215, 93, 31), abs=3)
        assert "icc_profile" not in image.info


def test_display_p3_original_keeps_its_profile():
    content = encode_image(Image.new("RGB", (32, 32), ORANGE), icc_profile=create_display_p3_profile())

    assert normalize_original(content).content == content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("orientation", [1, 6])
def test_location_metadata_is_in_no_stored_file(image_format, orientation):
    exif = create_exif(orientation)
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "SECRET-EXIF"
    xmp = b'<x:xmpmeta exif:GPSLatitude="SECRET-XMP"/>'
    content = encode_image(NOISE_IMAGE, image_format, exif=exif, xmp=xmp, comment="SECRET-COMMENT")
    assert b"SECRET-EXIF" in content

    assert [b"SECRET" in stored for stored in normalize_all(content + b"SECRET-TRAILER")] == [False, False, False]


@pytest.mark.parametrize(
    "options",
    [
        {},
        {"progressive": True},
        {"restart_marker_blocks": 1},
        {"icc_profile": ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()},
    ],
    ids=["baseline", "progressive", "restart markers", "sRGB profile"],
)
def test_clean_jpeg_is_stored_byte_for_byte(options):
    content = encode_image(NOISE_IMAGE, **options)

    assert normalize_all(content)[1:] == [content, content]


def test_upright_jpeg_loses_its_metadata_without_being_reencoded():
    content = encode_image(NOISE_IMAGE, exif=create_exif(1), comment="Lisbon")

    assert normalize_preview(content).preview.content == encode_image(NOISE_IMAGE)


@pytest.mark.parametrize(
    ("size", "expected_sizes"),
    [
        ((790, 36861), [(44, 2048), (44, 2048), (790, 36861)]),
        ((12000, 3000), [(2048, 512), (2048, 512), (12000, 3000)]),
        ((2048, 1536), [(683, 512), (2048, 1536), (2048, 1536)]),
        ((1, 9000), [(1, 2048), (1, 2048), (1, 9000)]),
        ((1, 1), [(1, 1), (1, 1), (1, 1)]),
    ],
)
def test_thumbnail_preview_and_original_keep_the_aspect_ratio(size, expected_sizes):
    assert [decode_image(content).size for content in normalize_all(create_jpeg(*size))] == expected_sizes


SECOND_FRAME = {"save_all": True, "append_images": [Image.new("RGB", (16, 16), "blue")]}


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "options", "expected_color"),
    [
        ("CMYK", (55, 155, 205, 0), "JPEG", {}, ORANGE),
        ("L", 90, "JPEG", {}, (90, 90, 90)),
        ("I;16", 32896, "PNG", {}, (128, 128, 128)),
        ("1", 1, "PNG", {}, WHITE),
        ("RGBA", (0, 0, 0, 0), "PNG", {}, WHITE),
        ("RGBA", (0, 0, 0, 128), "WEBP", {}, (127, 127, 127)),
        ("LA", (0, 0), "PNG", {}, WHITE),
        ("P", 0, "GIF", {"transparency": 0}, WHITE),
        ("RGB", ORANGE, "JPEG", {"progressive": True}, ORANGE),
        ("RGB", ORANGE, "JPEG", {"icc_profile": b"not a profile"}, ORANGE),
        ("RGB", ORANGE, "WEBP", {}, ORANGE),
        ("RGB", ORANGE, "AVIF", {}, ORANGE),
        ("RGB", ORANGE, "GIF", SECOND_FRAME, ORANGE),
        ("RGB", ORANGE, "MPO", SECOND_FRAME, ORANGE),
    ],
)
def test_accepted_format_becomes_a_jpeg_with_the_right_color(mode, color, image_format, options, expected_color):
    for content in normalize_all(encode_image(Image.new(mode, (16, 16), color), image_format, **options)):
        image = decode_image(content)
        assert image.format == "JPEG"
        assert image.convert("RGB").getpixel((8, 8)) == pytest.approx(expected_color, abs=4)


@pytest.mark.parametrize("normalize", [normalize_preview, normalize_original])
@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", UnsupportedImageError, id="empty"),
        pytest.param(b"Dear diary", UnsupportedImageError, id="text"),
        pytest.param(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic" + bytes(64), UnsupportedImageError, id="HEIC"),
        pytest.param(b"\0\0\0\x18ftypmif1\0\0\0\0mif1heic" + bytes(64), UnsupportedImageError, id="HEIF"),
        pytest.param(encode_image(NOISE_IMAGE, "TIFF"), UnsupportedImageError, id="TIFF"),
        pytest.param(encode_image(NOISE_IMAGE)[:-200], CorruptImageError, id="truncated JPEG"),
        pytest.param(encode_image(NOISE_IMAGE, "PNG")[:-200], CorruptImageError, id="truncated PNG"),
        pytest.param(create_png_header(8001, 8000), ImageTooLargeError, id="over 64 megapixels"),
        pytest.param(create_png_header(60000, 60000), ImageTooLargeError, id="3,600 megapixels"),
        pytest.param(create_png_header(70000, 1), ImageTooLargeError, id="too wide for JPEG"),
    ],
)
def test_invalid_file_gets_a_specific_error(normalize, content, expected_error):
    with pytest.raises(expected_error):
        normalize(content)


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "AVIF"])
@settings(max_examples=60, deadline=None, derandomize=True, database=None)
@given(changes=st.dictionaries(st.integers(0, 400), st.integers(0, 255), max_size=6))
def test_damaged_file_is_refused_or_stored_as_a_decodable_jpeg(image_format, changes):
    content = bytearray(encode_image(NOISE_IMAGE, image_format, exif=create_exif(1)))
    for index, value in changes.items():
        content[index % len(content)] = value

    try:
        stored_images = [decode_image(stored) for stored in normalize_all(bytes(content))]
    except ApiError:
        return
    assert [(image.format, image.convert("RGB").mode) for image in stored_images] == [("JPEG", "RGB")] * 3
