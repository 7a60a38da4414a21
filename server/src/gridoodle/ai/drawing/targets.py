"""Relates a stroke to the photo: the heads that it crowns, the object that it encloses, the region that it lies in."""

from dataclasses import dataclass
from enum import StrEnum

import numpy as np

from gridoodle.ai.drawing.curves import create_rotation, sample_pixels
from gridoodle.ai.drawing.strokes import Stroke
from gridoodle.vision.arrays import FloatArray, Mask
from gridoodle.vision.detector import Face
from gridoodle.vision.masks import (
    compute_distance_to,
    dilate_mask,
    erode_mask,
    fill_polygon,
    get_mask_bounds,
    split_components,
)
from gridoodle.vision.regions import Region
from gridoodle.vision.saliency import measure_edge_support, measure_solidity, run_grabcut
from gridoodle.vision.scene import Scene

MAX_HEAD_ROTATION = 0.55
MIN_REGION_FRACTION = 0.35


class Setting(StrEnum):
    """Where a stroke is. Several settings can apply at once; PLAIN means that no region does."""

    HEAD = "head"
    FACE = "face"
    OBJECT = "object"
    LARGE_LOOP = "large_loop"
    SKY = "sky"
    NIGHT = "night"
    WATER = "water"
    FOLIAGE = "foliage"
    PLAIN = "plain"
    ANY = "any"


@dataclass(frozen=True)
class Head:
    """`face` is None for an animal or object. `max_sink` is how far below `top` headwear may sit."""

    top: FloatArray
    width: float
    rotation: float
    max_sink: float
    face: Face | None


@dataclass(frozen=True)
class Target:
    scene: Scene
    stroke: Stroke
    # 1% of the photo's typical edge in pixels. Recipes give their lengths in this unit.
    unit: float
    heads: list[Head]
    enclosed_object: Mask | None
    # Faces, and whatever the stroke encloses. Only what is worn may cover much of it.
    protected_area: Mask
    is_on_subject: bool
    settings: frozenset[Setting]


def find_target(scene: Scene, stroke: Stroke) -> Target:
    unit = min(float(np.sqrt(scene.size.prod())), 1.3 * scene.short_edge) / 100
    loop_area = np.zeros_like(scene.subject) if stroke.loop is None else fill_polygon(stroke.loop, scene.subject.shape)
    is_large_loop = _is_large_loop(scene, loop_area, unit)
    heads, head_setting = _find_heads(scene, stroke, loop_area, unit)
    enclosed_object = _find_enclosed_object(scene, stroke, loop_area, unit)
    settings = {Setting.ANY}
    # A large loop is about its content, whatever lies under the loop itself.
    if not is_large_loop:
        settings.update(_find_region_settings(scene, stroke, unit))
    if heads:
        settings.add(head_setting)
    if enclosed_object is not None:
        settings.add(Setting.OBJECT)
    if is_large_loop:
        settings.add(Setting.LARGE_LOOP)
    is_on_subject = bool(sample_pixels(scene.subject, stroke.points).mean() > 0.6)
    framed_area = erode_mask(loop_area & is_large_loop, 10 * unit) if enclosed_object is None else enclosed_object
    protected_area = scene.face_area | framed_area
    return Target(scene, stroke, unit, heads, enclosed_object, protected_area, is_on_subject, frozenset(settings))


def _is_large_loop(scene: Scene, loop_area: Mask, unit: float) -> bool:
    """Return whether the loop is a frame. A medium loop around nothing is a sketch of something round instead."""
    side = np.sqrt(loop_area.sum()) / unit
    if side < 32:
        return False
    center_area = erode_mask(loop_area, 0.2 * side * unit)
    has_content = (center_area & (scene.subject | (scene.prominence > 0.8))).sum() > 0.08 * center_area.sum()
    return bool(side > 55 or has_content or scene.prominence[center_area].sum() > 0.3 * center_area.sum())


def _find_region_settings(scene: Scene, stroke: Stroke, unit: float) -> list[Setting]:
    nearby = dilate_mask(fill_polygon(stroke.points, scene.subject.shape), 6 * unit) & ~scene.subject
    settings = [
        Setting(region)
        for region, mask in scene.regions.items()
        if mask[nearby].sum() > MIN_REGION_FRACTION * nearby.sum() or mask.mean() > 0.6
    ]
    return settings or [Setting.PLAIN]


def _find_heads(scene: Scene, stroke: Stroke, loop_area: Mask, unit: float) -> tuple[list[Head], Setting]:
    """Return the heads that the stroke is drawn above (HEAD), or else the faces that it is on or around (FACE)."""
    extent = stroke.size.max()
    heads = [_estimate_head(face, scene.subject) for face in scene.faces]
    heads_on_stroke = [
        head
        for head, face in zip(heads, scene.faces, strict=True)
        if np.linalg.norm(stroke.center - face.center) < 0.5 * face.size and extent < 3 * face.size
    ]
    if heads_on_stroke:
        return heads_on_stroke, Setting.FACE
    if _contains_face(scene, loop_area):
        return [], Setting.HEAD
    heads_below = [head for head in heads if _is_above_head(stroke, head, unit)]
    is_around_subject = scene.subject[loop_area].sum() > 0.35 * loop_area.sum()
    if not heads_below and not is_around_subject and not sample_pixels(scene.face_area, stroke.center[None])[0]:
        head = _estimate_head_from_mask(scene, stroke, unit)
        heads_below = [head] if head and _is_above_head(stroke, head, unit) else []
    if not heads_below:
        return [], Setting.HEAD
    span = np.ptp([head.top[0] for head in heads_below])
    max_extent = span + max(2.4 * heads_below[0].width, 30 * unit)
    return (heads_below if extent < max_extent else []), Setting.HEAD


def _is_above_head(stroke: Stroke, head: Head, unit: float) -> bool:
    across, down = ((stroke.points - head.top) @ create_rotation(-head.rotation)).T
    reach = max(head.width, 14 * unit)
    is_near = (np.abs(across) < 0.3 * reach) & (down > -0.8 * reach) & (down < head.max_sink + 0.15 * reach)
    return bool(is_near.any() and np.median(down) < head.max_sink + 0.3 * reach)


def _estimate_head(face: Face, subject: Mask) -> Head:
    """Follow the face's vertical axis to the edge of the subject mask, which accounts for the hair."""
    rotation = float(np.clip(face.rotation, -MAX_HEAD_ROTATION, MAX_HEAD_ROTATION))
    up = np.array([0.0, -1.0]) @ create_rotation(rotation)
    heights = np.linspace(0.72, 1.0, 15) * face.size
    is_inside = sample_pixels(subject, face.center + np.outer(heights, up))
    height = float(heights[-1] if is_inside.all() else heights[is_inside.argmin()]) - 0.06 * face.size
    return Head(face.center + up * height, 1.15 * face.size, rotation, height - 0.52 * face.size, face)


def _estimate_head_from_mask(scene: Scene, stroke: Stroke, unit: float) -> Head | None:
    """Treat the highest part of the subject below the stroke as a head, which covers pets, toys and food."""
    half_width = max(stroke.size[0] / 2, 5 * unit)
    tops = np.where(scene.subject.any(axis=0), scene.subject.argmax(axis=0), np.inf)
    columns = np.flatnonzero((np.abs(np.arange(len(tops)) - stroke.center[0]) < half_width) & np.isfinite(tops))
    if len(columns) < 4 * unit:
        return None
    cap_columns = columns[tops[columns] < np.quantile(tops[columns], 0.2) + 0.3 * half_width]
    column = cap_columns[len(cap_columns) // 2]
    top = np.array([column, tops[column]], np.float64)
    # The head is the largest circle that fits into the mask and touches the top.
    radii = np.arange(1.0, 30 * unit)
    clearances = sample_pixels(compute_distance_to(~scene.subject), top + np.outer(radii, (0, 1)))
    width = min(2 * radii[clearances > 0.75 * radii].max(initial=0), max(2.6 * half_width, 24 * unit))
    gap = top[1] - stroke.points[:, 1].max()
    if (
        not 4 * unit < width < 56 * unit
        or top[1] < 5 * unit
        or gap > 7 * unit
        or stroke.size.max() > 1.9 * width + 6 * unit
    ):
        return None
    central_columns = cap_columns[np.abs(cap_columns - column) <= max(0.3 * width, 2)]
    slope = np.polyfit(central_columns, tops[central_columns], 1)[0] if len(central_columns) > 2 else 0
    rotation = float(np.clip(np.arctan(slope), -0.3, 0.3))
    return Head(top + np.array([0, 0.05 * width]), width, rotation, 0.15 * width, None)


def _contains_face(scene: Scene, loop_area: Mask) -> bool:
    return any(sample_pixels(loop_area, face.center[None])[0] for face in scene.faces)


def _find_enclosed_object(scene: Scene, stroke: Stroke, loop_area: Mask, unit: float) -> Mask | None:
    """Return whole subjects inside the loop, or else the part of one that it singles out, or else any other object."""
    if loop_area.sum() < (9 * unit) ** 2:
        return None
    components = [part for part in split_components(scene.subject, 0.05) if loop_area[part].mean() > 0.6]
    if components:
        return np.asarray(np.any(components, axis=0))
    crossing_fraction = sample_pixels(scene.subject, stroke.points).mean()
    if crossing_fraction < 0.35 and scene.subject[erode_mask(loop_area, 2 * unit)].sum() > 0.12 * loop_area.sum():
        part = split_components(scene.subject & dilate_mask(loop_area, 2 * unit), 1)[0]
        return part if _is_centered(part & loop_area, loop_area) else None
    if _contains_face(scene, loop_area):
        return None
    # The loop tells GrabCut where an object is that the analysis of the whole photo did not find.
    low, high = get_mask_bounds(dilate_mask(loop_area, 9 * unit))
    window = np.s_[int(low[1]) : int(high[1]), int(low[0]) : int(high[0])]
    foreground, background = erode_mask(loop_area, 1.5 * unit), ~dilate_mask(loop_area, 2 * unit)
    mask = np.zeros_like(loop_area)
    mask[window] = run_grabcut(scene.image[window], foreground=foreground[window], background=background[window])
    return mask if _is_distinct_object(scene, mask, loop_area) else None


def _is_distinct_object(scene: Scene, mask: Mask, loop_area: Mask) -> bool:
    if mask.sum() < 0.06 * loop_area.sum() or not _is_centered(mask, loop_area):
        return False
    is_cloud = scene.regions[Region.SKY][mask].mean() > 0.6
    return not is_cloud and measure_solidity(mask) > 0.4 and measure_edge_support(scene.image, mask) > 0.78


def _is_centered(mask: Mask, loop_area: Mask) -> bool:
    """A loop is drawn evenly around its object, so a mask off the loop's centre is something else."""
    (low, high), (loop_low, loop_high) = get_mask_bounds(mask), get_mask_bounds(loop_area)
    return bool((np.abs(low + high - loop_low - loop_high) / 2 < 0.1 * (loop_high - loop_low)).all())
