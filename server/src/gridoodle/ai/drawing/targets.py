"""Relates a stroke to the photo: the heads that it refers to, what it encloses, and the region that it lies in."""

from dataclasses import dataclass
from enum import StrEnum

import numpy as np

from gridoodle.ai.drawing.curves import create_ellipse, sample_pixels
from gridoodle.ai.drawing.enclosures import find_enclosure
from gridoodle.ai.drawing.heads import Head, find_heads_at_stroke, find_heads_below_stroke
from gridoodle.ai.drawing.strokes import Stroke, StrokeShape
from gridoodle.vision.arrays import Mask
from gridoodle.vision.detector import Face
from gridoodle.vision.masks import dilate_mask, erode_mask, fill_circle, fill_polygon
from gridoodle.vision.scene import Scene

MIN_REGION_FRACTION = 0.35
MIN_DOMINANT_REGION_FRACTION = 0.6
# Fractions of the photo's height.
MAX_TOP_POSITION = 0.3
MIN_GROUND_POSITION = 0.7
# In `Scene.unit`.
TAP_RADIUS = 12


class Setting(StrEnum):
    """Where a stroke is. Several settings can apply at once."""

    HEAD = "head"  # Above a head.
    FACE = "face"  # On or closely around a face.
    UPPER_LIP = "upper_lip"
    OBJECT = "object"  # Around an object whose outline is known.
    ENCLOSURE = "enclosure"  # Around any content.
    SKY = "sky"
    NIGHT = "night"
    WATER = "water"
    FOLIAGE = "foliage"
    PLAIN = "plain"  # In none of the four regions above.
    TOP = "top"
    GROUND = "ground"
    ANY = "any"


@dataclass(frozen=True)
class Target:
    scene: Scene
    stroke: Stroke
    heads: list[Head]
    enclosed_object: Mask | None
    # Faces, and whatever the stroke encloses. Only headwear and face paint may cover much of it.
    protected_area: Mask
    settings: frozenset[Setting]

    @property
    def is_on_subject(self) -> bool:
        return bool(sample_pixels(self.scene.subject, self.stroke.points).mean() > 0.6)


def find_target(scene: Scene, stroke: Stroke) -> Target:
    settings = {Setting.ANY}
    if heads := find_heads_at_stroke(scene, stroke):
        settings.add(Setting.FACE)
        if any(head.face and _is_on_upper_lip(stroke, head.face) for head in heads):
            settings.add(Setting.UPPER_LIP)
    elif heads := find_heads_below_stroke(scene, stroke):
        settings.add(Setting.HEAD)
    elif stroke.shape is StrokeShape.DOT and (target := _find_tapped_object(scene, stroke)):
        return target
    protected_area = scene.face_area.copy()
    for head in heads:
        protected_area |= fill_circle(head.center, head.width / 2, protected_area.shape)
    enclosure = None if Setting.HEAD in settings else find_enclosure(scene, stroke)
    if enclosure is None:
        settings |= _find_location_settings(scene, stroke)
        return Target(scene, stroke, heads, None, protected_area, frozenset(settings))
    settings.add(Setting.ENCLOSURE)
    if enclosure.object_mask is None:
        content = erode_mask(enclosure.area, 0.18 * np.sqrt(enclosure.area.sum()))
    else:
        content = enclosure.object_mask
        settings.add(Setting.OBJECT)
    return Target(scene, stroke, heads, enclosure.object_mask, protected_area | content, frozenset(settings))


def _is_on_upper_lip(stroke: Stroke, face: Face) -> bool:
    distance = np.linalg.norm(stroke.center - (0.8 * face.mouth + 0.2 * face.eye_center))
    return bool(stroke.loop is None and distance < 0.13 * face.size and stroke.size.max() < face.size)


def _find_tapped_object(scene: Scene, stroke: Stroke) -> Target | None:
    """A tap on a small, isolated object is equivalent to a loop around it."""
    loop = create_ellipse(stroke.center, np.full(2, TAP_RADIUS * scene.unit))
    target = find_target(scene, Stroke(StrokeShape.CIRCLE, loop, loop))
    is_tapped = target.enclosed_object is not None and sample_pixels(
        dilate_mask(target.enclosed_object, 2 * scene.unit), stroke.center
    )
    return target if is_tapped else None


def _find_location_settings(scene: Scene, stroke: Stroke) -> set[Setting]:
    nearby_area = dilate_mask(fill_polygon(stroke.points, scene.subject.shape), 6 * scene.unit)
    # The subject is left out, unless so little background remains that it says nothing about the stroke.
    background_count = max((nearby_area & ~scene.subject).sum(), nearby_area.sum() / 2)
    settings = {
        Setting(region)
        for region, mask in scene.regions.items()
        if mask[nearby_area].sum() > MIN_REGION_FRACTION * background_count
        or mask.mean() > MIN_DOMINANT_REGION_FRACTION
    }
    position = stroke.center[1] / scene.size[1]
    is_on_ground = position > MIN_GROUND_POSITION and not settings & {Setting.SKY, Setting.WATER}
    if is_on_ground:
        # A dark area this low is a shadow or a floor, not the night sky.
        settings.discard(Setting.NIGHT)
    settings = settings or {Setting.PLAIN}
    if is_on_ground:
        settings.add(Setting.GROUND)
    if position < MAX_TOP_POSITION:
        settings.add(Setting.TOP)
    return settings
