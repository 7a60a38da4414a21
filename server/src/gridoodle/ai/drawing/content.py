"""Distinguishes an area that shows an object from an empty background, without a model."""

from gridoodle.vision.arrays import Mask
from gridoodle.vision.masks import dilate_mask
from gridoodle.vision.saliency import find_distinct_pixels
from gridoodle.vision.scene import Scene

MIN_EDGE_FRACTION = 0.02
# In square units. It lets a small object count inside a large loop.
SMALL_OBJECT_EDGE_AREA = 8
MIN_MEAN_PROMINENCE = 0.45


def find_content_pixels(scene: Scene, area: Mask) -> Mask:
    return find_distinct_pixels(scene.image, area, 4 * scene.unit)


def has_content(scene: Scene, area: Mask, content_pixels: Mask) -> bool:
    """Return whether `area` is detailed, or has sharp edges at `content_pixels`. Clouds and bokeh have neither."""
    edges = scene.sharp_edges & area
    min_edge_count = MIN_EDGE_FRACTION * area.sum()
    if edges.sum() > min_edge_count and scene.prominence[area].mean() > MIN_MEAN_PROMINENCE:
        return True
    content_edges = edges & dilate_mask(content_pixels, 2)
    return bool(content_edges.sum() > min(min_edge_count, SMALL_OBJECT_EDGE_AREA * scene.unit**2))
