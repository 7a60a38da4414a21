"""Finds what a closed stroke encloses."""

from dataclasses import dataclass

import numpy as np

from gridoodle.ai.drawing.content import find_content_pixels, has_content
from gridoodle.ai.drawing.curves import sample_pixels
from gridoodle.ai.drawing.strokes import Stroke, StrokeShape
from gridoodle.vision.arrays import Mask
from gridoodle.vision.masks import (
    dilate_mask,
    erode_mask,
    fill_polygon,
    get_mask_bounds,
    get_mask_window,
    measure_solidity,
    partition_mask,
    split_components,
)
from gridoodle.vision.saliency import measure_edge_support, run_grabcut
from gridoodle.vision.scene import Scene

# Loop sizes are the square root of the area, in `Scene.unit`.
MIN_LOOP_SIZE = 4
MIN_OUTLINED_LOOP_SIZE = 12
# Below this size, a heart or a star is usually a sketch of that shape. Above MAX_SKETCH_SIZE, every loop is a frame.
MIN_SYMBOL_FRAME_SIZE = 30
MAX_SKETCH_SIZE = 46
SYMBOL_SHAPES = (StrokeShape.HEART, StrokeShape.STAR, StrokeShape.CLOUD, StrokeShape.TRIANGLE)

MIN_CONTENT_COVERAGE = 0.96
MAX_CUT_FRACTION = 0.2
MIN_EDGE_SUPPORT = 0.78
EROSION_RADII = (1.5, 3, 5, 7, 10)


@dataclass(frozen=True)
class Enclosure:
    """`object_mask` is None when the content of `area` has no reliable outline."""

    area: Mask
    object_mask: Mask | None


def find_enclosure(scene: Scene, stroke: Stroke) -> Enclosure | None:
    """Return None for an open stroke, and for a loop that sketches a shape instead of selecting content."""
    if stroke.loop is None:
        return None
    area = fill_polygon(stroke.loop, scene.subject.shape)
    size = np.sqrt(area.sum()) / scene.unit
    if size < MIN_LOOP_SIZE:
        return None
    content_pixels = find_content_pixels(scene, area)
    has_face = _contains_face(scene, area)
    if not (has_face or size > MAX_SKETCH_SIZE or has_content(scene, area, content_pixels)):
        return None
    object_mask = _find_object(scene, area, content_pixels) if size > MIN_OUTLINED_LOOP_SIZE else None
    is_sketch = stroke.shape in SYMBOL_SHAPES and size < MIN_SYMBOL_FRAME_SIZE
    return None if is_sketch and object_mask is None and not has_face else Enclosure(area, object_mask)


def _contains_face(scene: Scene, area: Mask) -> bool:
    return any(sample_pixels(area, face.center) for face in scene.faces)


def _find_object(scene: Scene, area: Mask, content_pixels: Mask) -> Mask | None:
    mask = _select_subject(scene, area)
    # Content that lies on a neighbouring subject is not missing from `mask`.
    if mask is not None and (
        _contains_face(scene, mask) or _covers_content(scene, mask | scene.subject, content_pixels)
    ):
        return mask
    # GrabCut separates colours, so it would cut a person at the collar, and it takes seconds on a uniform area.
    if _contains_face(scene, area) or not content_pixels.any():
        return None
    mask = _segment_by_color(scene, area)
    return mask if mask is not None and _covers_content(scene, mask, content_pixels) else None


def _select_subject(scene: Scene, area: Mask) -> Mask | None:
    """Return the subjects inside `area`, or else the part of one that joins the rest along a short cut."""
    subject = _remove_neighbors(scene, area)
    components = [component for component in split_components(subject, 0.05) if area[component].mean() > 0.7]
    if components:
        mask = np.any(components, axis=0)
    elif subject[area].mean() > 0.12:
        mask = split_components(subject & dilate_mask(area, 2 * scene.unit), 1)[0]
    else:
        return None
    border = dilate_mask(mask, 2) & ~mask
    is_separable = border.any() and scene.subject[border].mean() < MAX_CUT_FRACTION
    return np.asarray(mask) if is_separable and _is_centered(mask & area, area) else None


def _remove_neighbors(scene: Scene, area: Mask) -> Mask:
    """Split touching subjects where the mask is narrowest, and drop those that lie mostly outside `area`."""
    subject = scene.subject
    for radius in EROSION_RADII:
        cores = split_components(erode_mask(subject, radius * scene.unit), 0.02)
        inner_cores = [core for core in cores if area[core].mean() > 0.6]
        outer_cores = [core for core in cores if area[core].mean() < 0.4]
        if inner_cores and outer_cores:
            subject = partition_mask(subject, np.any(inner_cores, axis=0), np.any(outer_cores, axis=0))
    return subject


def _segment_by_color(scene: Scene, area: Mask) -> Mask | None:
    """Seed GrabCut with the loop, which finds an object that the analysis of the whole photo missed."""
    window = get_mask_window(area, 9 * scene.unit)
    foreground, background = erode_mask(area, 1.5 * scene.unit), ~dilate_mask(area, 2 * scene.unit)
    mask = np.zeros_like(area)
    mask[window] = run_grabcut(scene.image[window], foreground=foreground[window], background=background[window])
    is_object = (
        mask.sum() > 0.06 * area.sum()
        and _is_centered(mask, area)
        and measure_solidity(mask) > 0.4
        and measure_edge_support(scene.image, mask) > MIN_EDGE_SUPPORT
    )
    return mask if is_object else None


def _covers_content(scene: Scene, mask: Mask, content_pixels: Mask) -> bool:
    """An outline of a mask that omits part of the content, such as a head, would cut through it."""
    covered_pixels = content_pixels & dilate_mask(mask, scene.unit)
    return bool(covered_pixels.sum() >= MIN_CONTENT_COVERAGE * content_pixels.sum())


def _is_centered(mask: Mask, area: Mask) -> bool:
    """A loop is drawn evenly around its object, so a mask off the centre of `area` is something else."""
    (low, high), (area_low, area_high) = get_mask_bounds(mask), get_mask_bounds(area)
    return bool((np.abs(low + high - area_low - area_high) / 2 < 0.12 * (area_high - area_low)).all())
