import numpy as np

from gridoodle.vision.arrays import FloatArray

DARK_INK = "#3D2B4F"
LIGHT_INK = "#FFFFFF"
# The CIE lightness at which both inks have the same contrast ratio is near 54. The higher value favours light ink.
MAX_LIGHTNESS_FOR_LIGHT_INK = 62
MAX_LOW_CONTRAST_FRACTION = 0.15

# Accents snap to the artwork's palette, because a photo's own colours are often too dull to look like stickers.
ACCENTS_BY_HUE = {
    0: "#FF7B7B",
    27: "#FFA24C",
    52: "#FFD84D",
    120: "#8BE3B0",
    205: "#7FD3FF",
    265: "#B9A0FF",
    330: "#FF8FBC",
}
COMPLEMENTARY_ACCENTS = ("#FF8FBC", "#FFD84D", "#7FD3FF", "#B9A0FF")
ACCENT_COUNT = 4


def choose_accents(hue_histogram: FloatArray) -> list[str]:
    """Return the palette colours nearest to the photo's two strongest hues, followed by others for variety."""
    differences = np.abs(np.arange(360)[:, None] - np.array(list(ACCENTS_BY_HUE)))
    nearest_indexes = np.minimum(differences, 360 - differences).argmin(axis=1)
    weights = np.bincount(nearest_indexes, hue_histogram)
    colors = list(ACCENTS_BY_HUE.values())
    photo_accents = [colors[index] for index in np.argsort(-weights)[:2] if weights[index] > 0.05 * weights.sum()]
    return list(dict.fromkeys([*photo_accents, *COMPLEMENTARY_ACCENTS]))[:ACCENT_COUNT]


def choose_ink(lightness: FloatArray) -> tuple[str, str | None]:
    """Return the ink for a line over pixels of `lightness`, and a casing colour if part of the line needs one."""
    light_fraction = float((lightness > MAX_LIGHTNESS_FOR_LIGHT_INK).mean())
    if light_fraction > 1 - MAX_LOW_CONTRAST_FRACTION:
        return DARK_INK, None
    return LIGHT_INK, DARK_INK if light_fraction > MAX_LOW_CONTRAST_FRACTION else None
