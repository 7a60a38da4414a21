"""Synthetic photos. Positions are fractions of the image, as in FakeDetector."""

import numpy as np
from PIL import Image, ImageDraw

from tests.support.images import encode_image

SKY_BLUE = (120, 175, 235)
GRASS_GREEN = (70, 150, 60)


def draw_photo(background, *, ground=None, ellipses=(), size=(512, 384)):
    """`ground` colours the lower 40%. Each ellipse is (x, y, x radius, y radius, colour)."""
    width, height = size
    image = Image.new("RGB", size, background)
    draw = ImageDraw.Draw(image)
    if ground:
        draw.rectangle((0, 0.6 * height, width, height), ground)
    for x, y, radius_x, radius_y, color in ellipses:
        box = np.array([x - radius_x, y - radius_y, x + radius_x, y + radius_y]) * (width, height, width, height)
        draw.ellipse(box.tolist(), color)
    return image


def encode_photo(*arguments, **options):
    return encode_image(draw_photo(*arguments, **options), "PNG")
