from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_jpeg(width=64, height=48, color="teal"):
    return encode_image(Image.new("RGB", (width, height), color))


def decode_image(content):
    return Image.open(BytesIO(content))
