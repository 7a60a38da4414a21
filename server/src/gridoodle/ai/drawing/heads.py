"""Finds the heads that a stroke refers to, from faces, the subject mask or the stroke itself."""

from dataclasses import dataclass

import numpy as np

from gridoodle.ai.drawing.content import find_content_pixels, has_content
from gridoodle.ai.drawing.curves import create_rotation, sample_pixels
from gridoodle.ai.drawing.strokes import Stroke, StrokeShape
from gridoodle.vision.arrays import FloatArray, Mask
from gridoodle.vision.detector import Face
from gridoodle.vision.masks import compute_distance_to, dilate_mask, fill_circle, fill_polygon
from gridoodle.vision.scene import Scene

MAX_FACE_ROTATION = 0.55
MAX_ESTIMATED_ROTATION = 0.3
# In `Scene.unit`.
MAX_SKETCH_WIDTH = 38
MAX_MASK_HEAD_WIDTH = 48
UP = np.array([0.0, -1.0])


@dataclass(frozen=True)
class Head:
    """`face` is None for an animal or object. `max_depth` is how far below `top` headwear may be placed."""

    top: FloatArray
    width: float
    rotation: float
    max_depth: float
    face: Face | None = None

    @property
    def center(self) -> FloatArray:
        return np.asarray(self.top - self.width / 2 * UP @ create_rotation(self.rotation))

    def get_anchor(self, depth: float, tilt: float) -> FloatArray:
        """Return the point `depth` below the top, rotated by `tilt` around the centre of the head."""
        return np.asarray(self.center + (self.width / 2 - depth) * UP @ create_rotation(self.rotation + tilt))


def find_heads_at_stroke(scene: Scene, stroke: Stroke) -> list[Head]:
    """Return the heads whose face the stroke is on or closely around."""
    return [
        _estimate_head_from_face(face, scene.subject)
        for face in scene.faces
        if np.linalg.norm(stroke.center - face.center) < 0.5 * face.size and stroke.size.max() < 3 * face.size
    ]


def find_heads_below_stroke(scene: Scene, stroke: Stroke) -> list[Head]:
    # A tall wave depicts steam or a trail, not headwear.
    if stroke.is_vertical and stroke.shape is StrokeShape.WAVE:
        return []
    loop_area = np.zeros_like(scene.subject) if stroke.loop is None else fill_polygon(stroke.loop, scene.subject.shape)
    if (loop_area & scene.eyes).any():
        return []
    face_heads = [_estimate_head_from_face(face, scene.subject) for face in scene.faces]
    heads = [head for head in face_heads if _is_above_head(stroke, head, scene.unit)]
    if heads:
        max_extent = np.ptp([head.top[0] for head in heads]) + max(2.4 * heads[0].width, 30 * scene.unit)
        return heads if stroke.size.max() < max_extent else []
    is_around_subject = scene.subject[loop_area].sum() > 0.35 * loop_area.sum()
    if is_around_subject or (scene.faces and sample_pixels(scene.face_area, stroke.center)):
        return []
    # Without a face, a head is only an estimate, so another reading of the stroke takes precedence.
    if stroke.shape is StrokeShape.SPIRAL or _is_circle_around_other_object(scene, stroke, loop_area):
        return []
    head = _estimate_head_from_mask(scene, stroke) or _estimate_head_from_stroke(scene, stroke)
    return [head] if head else []


def _is_circle_around_other_object(scene: Scene, stroke: Stroke, loop_area: Mask) -> bool:
    """A flat ellipse is a halo, whatever lies behind it."""
    if stroke.shape is not StrokeShape.CIRCLE or stroke.size[0] > 1.6 * stroke.size[1]:
        return False
    area = loop_area & ~dilate_mask(scene.subject, 2 * scene.unit)
    return bool(area.any()) and has_content(scene, area, find_content_pixels(scene, area))


def _is_above_head(stroke: Stroke, head: Head, unit: float) -> bool:
    across, down = ((stroke.points - head.top) @ create_rotation(-head.rotation)).T
    radius = max(head.width, 14 * unit)
    is_near = (np.abs(across) < 0.3 * radius) & (down > -0.8 * radius) & (down < head.max_depth + 0.15 * radius)
    return bool(is_near.any() and np.median(down) < head.max_depth + 0.3 * radius)


def _estimate_head_from_face(face: Face, subject: Mask) -> Head:
    """Follow the face's vertical axis to the edge of the subject mask, which accounts for the hair."""
    rotation = float(np.clip(face.rotation, -MAX_FACE_ROTATION, MAX_FACE_ROTATION))
    up = UP @ create_rotation(rotation)
    heights = np.linspace(0.72, 1.0, 15) * face.size
    is_inside = sample_pixels(subject, face.center + np.outer(heights, up))
    height = float(heights[-1] if is_inside.all() else heights[is_inside.argmin()]) - 0.06 * face.size
    return Head(face.center + up * height, 1.15 * face.size, rotation, height - 0.48 * face.size, face)


def _estimate_head_from_mask(scene: Scene, stroke: Stroke) -> Head | None:
    """Treat the highest part of the subject below the stroke as a head, which covers pets, toys and food."""
    unit = scene.unit
    half_width = max(stroke.size[0] / 2, 5 * unit)
    top_rows = np.where(scene.subject.any(axis=0), scene.subject.argmax(axis=0), np.inf)
    is_below_stroke = np.abs(np.arange(len(top_rows)) - stroke.center[0]) < half_width
    columns = np.flatnonzero(is_below_stroke & np.isfinite(top_rows))
    if len(columns) < 4 * unit:
        return None
    top_columns = columns[top_rows[columns] < np.quantile(top_rows[columns], 0.2) + 0.3 * half_width]
    column = top_columns[len(top_columns) // 2]
    top = np.array([column, top_rows[column]], np.float64)
    # The head is the largest circle that fits into the mask and touches the top.
    radii = np.arange(1.0, 30 * unit)
    clearances = sample_pixels(compute_distance_to(~scene.subject), top - np.outer(radii, UP))
    width = min(
        2 * radii[clearances > 0.75 * radii].max(initial=0),
        np.clip(2.6 * half_width, 24 * unit, MAX_MASK_HEAD_WIDTH * unit),
    )
    gap = top[1] - stroke.points[:, 1].max()
    max_extent = min(1.9 * width + 6 * unit, MAX_MASK_HEAD_WIDTH * unit)
    if width < 4 * unit or gap > 7 * unit or stroke.size.max() > max_extent:
        return None
    central_columns = top_columns[np.abs(top_columns - column) <= max(0.3 * width, 2)]
    rotation = _estimate_rotation(central_columns, top_rows[central_columns])
    head = Head(top - 0.05 * width * UP, width, rotation, 0.34 * width)
    is_near_top = stroke.center[1] < top[1] + 0.35 * width
    is_shoulder = any(_is_near_shoulders(top, face) for face in scene.faces)
    return head if is_near_top and not is_shoulder and _is_above_head(stroke, head, unit) else None


def _is_near_shoulders(point: FloatArray, face: Face) -> bool:
    across, down = (point - face.center) / face.size
    return bool(abs(across) < 2 and 0.5 < down < 2)


def _estimate_head_from_stroke(scene: Scene, stroke: Stroke) -> Head | None:
    """Treat whatever lies directly below a compact crown or hat shape as a head, although none was detected."""
    width, height = stroke.size
    if not _is_headwear_sketch(stroke) or width > MAX_SKETCH_WIDTH * scene.unit:
        return None
    top = stroke.center - height / 2 * UP
    radius = max(width / 2, 5 * scene.unit)
    head_area = fill_circle(top - 0.8 * radius * UP, radius, scene.subject.shape)
    contact_area = head_area & fill_circle(top - 0.3 * radius * UP, max(radius / 2, 4 * scene.unit), head_area.shape)
    if not contact_area.any() or not has_content(scene, contact_area, find_content_pixels(scene, head_area)):
        return None
    return Head(top - 0.1 * radius * UP, 1.1 * width, _estimate_rotation(*stroke.points.T), 0.3 * width)


def _is_headwear_sketch(stroke: Stroke) -> bool:
    if stroke.shape is StrokeShape.TRIANGLE:
        apex = stroke.points[stroke.points[:, 1].argmin()]
        return bool(abs(apex[0] - stroke.center[0]) < 0.25 * stroke.size[0])
    return stroke.shape in (StrokeShape.ZIGZAG, StrokeShape.WAVE) and not stroke.is_vertical


def _estimate_rotation(columns: FloatArray, rows: FloatArray) -> float:
    slope = np.polyfit(columns, rows, 1)[0] if len(columns) > 2 else 0
    return float(np.clip(np.arctan(slope), -MAX_ESTIMATED_ROTATION, MAX_ESTIMATED_ROTATION))
