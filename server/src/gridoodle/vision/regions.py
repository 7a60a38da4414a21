"""Classifies the background by colour, texture and position."""

from enum import StrEnum

import cv2
import numpy as np

from gridoodle.vision.arrays import FloatArray, Mask, RgbImage
from gridoodle.vision.image import blur_values, convert_to_hsv, convert_to_lab
from gridoodle.vision.masks import smooth_mask, split_components

MAX_NIGHT_LIGHTNESS = 25
MIN_SKY_HUE = 190
MAX_SKY_TEXTURE = 2.2
MIN_REGION_AREA = 0.12


class Region(StrEnum):
    SKY = "sky"
    NIGHT = "night"
    WATER = "water"
    FOLIAGE = "foliage"


def find_regions(image: RgbImage, subject: Mask) -> dict[Region, Mask]:
    """Return disjoint masks outside `subject`. A pixel may belong to no region."""
    hue, saturation, value = np.moveaxis(convert_to_hsv(cv2.blur(image, (5, 5)).astype(np.uint8)), -1, 0)
    lightness = convert_to_lab(image)[..., 0]
    is_colored = (saturation > 0.2) & (value > 0.08) & ~subject
    # Dry grass is olive and leaves in shade are teal, so dark pixels have a wider range of green hues.
    is_green = is_colored & np.where(value < 0.52, (hue > 35) & (hue < 188), (hue > 55) & (hue < 160))
    is_blue = is_colored & ~is_green & (hue >= 160) & (hue < 250) & (value > 0.25)

    foliage = smooth_mask(is_green, 6)
    water = _find_water(is_blue, hue, saturation) & ~foliage
    remainder = ~(subject | foliage | water)
    is_dark_photo = np.median(lightness[~subject]) < MAX_NIGHT_LIGHTNESS if not subject.all() else False
    night = remainder & is_dark_photo & (blur_values(lightness, 6) < MAX_NIGHT_LIGHTNESS)
    is_smooth = blur_values(np.abs(lightness - blur_values(lightness, 2)), 5) < MAX_SKY_TEXTURE
    # Teal at the top of a photo is a wall or a lamp more often than a sky.
    is_sky_blue = is_blue & (hue >= MIN_SKY_HUE)
    sky = _find_sky((is_smooth | is_blue) & (value > 0.25) & remainder & ~night, is_sky_blue, is_smooth, subject)
    return {Region.SKY: sky, Region.NIGHT: night, Region.WATER: water, Region.FOLIAGE: foliage}


def _find_water(is_blue: Mask, hue: FloatArray, saturation: FloatArray) -> Mask:
    """Blue is water when it lies low in the frame, or extends there and is greener or deeper than a sky."""
    water = np.zeros_like(is_blue)
    for component in split_components(smooth_mask(is_blue, 6), 0.2):
        rows = np.nonzero(component)[0] / len(component)
        has_water_color = np.median(hue[component]) < MIN_SKY_HUE or np.median(saturation[component]) > 0.85
        if component.mean() > MIN_REGION_AREA and (rows.min() > 0.3 or (rows.max() > 0.7 and has_water_color)):
            water |= component
    return water


def _find_sky(candidates: Mask, is_blue: Mask, is_smooth: Mask, subject: Mask) -> Mask:
    """Sky touches the top edge, and is either partly blue or a smooth band above a detailed landscape."""
    is_landscape = not subject.any() and is_smooth[len(is_smooth) // 2 :].mean() < 0.3
    sky = np.zeros_like(candidates)
    for component in split_components(smooth_mask(candidates, 4), 0.1):
        top_coverage = component[0].mean()
        is_large = component.mean() > MIN_REGION_AREA and top_coverage > 0.25
        if is_large and (is_blue[component].mean() > 0.3 or (is_landscape and top_coverage > 0.8)):
            sky |= component & candidates
    return sky
