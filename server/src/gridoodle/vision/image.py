from io import BytesIO

import cv2
import numpy as np
from PIL import Image

from gridoodle.doodles.points import GRID_SIZE
from gridoodle.vision.arrays import FloatArray, RgbImage

ANALYSIS_LONG_EDGE = 512
MIN_EDGE = 32


def decode_for_analysis(content: bytes) -> RgbImage:
    """Decode an upright image and resize it to the one scale that all pixel thresholds in this package assume."""
    with Image.open(BytesIO(content)) as image:
        return resize_long_edge(np.asarray(image.convert("RGB")), ANALYSIS_LONG_EDGE)


def resize_long_edge(image: RgbImage, long_edge: int) -> RgbImage:
    """Keep the aspect ratio, except that no edge gets shorter than MIN_EDGE."""
    width, height = np.maximum(MIN_EDGE, np.rint(get_size(image) * long_edge / max(image.shape[:2]))).astype(int)
    return cv2.resize(image, (width, height), interpolation=cv2.INTER_AREA).astype(np.uint8)


def get_size(image: RgbImage) -> FloatArray:
    return np.array([image.shape[1], image.shape[0]], dtype=np.float64)


def convert_to_grid(points: FloatArray, image_size: FloatArray) -> list[tuple[int, int]]:
    return [(round(x), round(y)) for x, y in np.clip(points / image_size, 0, 1) * GRID_SIZE]


def convert_to_lab(image: RgbImage) -> FloatArray:
    return cv2.cvtColor(image.astype(np.float32) / 255, cv2.COLOR_RGB2Lab).astype(np.float64)


def convert_to_hsv(image: RgbImage) -> FloatArray:
    """Return hue in degrees, and saturation and value from 0 to 1."""
    return cv2.cvtColor(image.astype(np.float32) / 255, cv2.COLOR_RGB2HSV).astype(np.float64)


def blur_values(values: FloatArray, sigma: float) -> FloatArray:
    return cv2.GaussianBlur(values.astype(np.float32), (0, 0), sigma).astype(np.float64)
