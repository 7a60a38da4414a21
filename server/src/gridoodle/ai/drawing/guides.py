"""The curves that a recipe draws along, derived from the stroke."""

from enum import StrEnum

import numpy as np

from gridoodle.ai.drawing.artwork import load_motif
from gridoodle.ai.drawing.curves import (
    close_curve,
    compute_normals,
    create_ellipse,
    fit_curve_inside,
    get_bounds,
    interpolate_points,
    measure_length,
    sample_pixels,
    smooth_curve,
    split_curve,
)
from gridoodle.ai.drawing.paths import flatten_subpath
from gridoodle.ai.drawing.strokes import Stroke, StrokeShape
from gridoodle.ai.drawing.targets import Target
from gridoodle.vision.arrays import FloatArray, Mask
from gridoodle.vision.masks import close_gaps, compute_clearance, dilate_mask, find_outlines
from gridoodle.vision.scene import Scene

# Lengths are in `Scene.unit`.
EDGE_MARGIN = 7
LOOP_EDGE_MARGIN = 2.2
MIN_CURVE_EXTENT = 18
MIN_HORIZONTAL_WIDTH = 25
MIN_BASELINE_WIDTH = 40
# Following a longer stroke would clutter the photo.
MAX_CURVE_LENGTH = 420


class Guide(StrEnum):
    NONE = "none"
    GESTURE = "gesture"  # The stroke in drawing order.
    LEFT_TO_RIGHT = "left_to_right"
    HORIZONTAL = "horizontal"  # A horizontal stroke from left to right.
    BASELINE = "baseline"  # A long horizontal stroke without its oscillation.
    SAGGING = "sagging"  # The baseline, bent downward between its ends.
    VERTICAL = "vertical"  # A vertical stroke from bottom to top.
    LOOP = "loop"  # A closed stroke, smoothed and clockwise.
    ARCH = "arch"  # An elliptical arch over the stroke's bounding box.
    OUTLINE = "outline"  # The contour of the enclosed object.
    AREA = "area"  # An ellipse around a scribble.


def is_guide_available(guide: Guide, target: Target) -> bool:
    stroke, unit = target.stroke, target.scene.unit
    width, height = stroke.size / unit
    is_path = stroke.loop is None and not stroke.is_scribble
    is_traceable = (
        is_path and max(width, height) > MIN_CURVE_EXTENT and measure_length(stroke.points) < MAX_CURVE_LENGTH * unit
    )
    horizontal_span, vertical_span = np.abs(stroke.points[-1] - stroke.points[0]) / unit
    match guide:
        case Guide.NONE:
            return True
        case Guide.OUTLINE:
            return target.enclosed_object is not None
        case Guide.AREA:
            return stroke.is_scribble
        case Guide.LOOP:
            return stroke.loop is not None
        case Guide.GESTURE | Guide.LEFT_TO_RIGHT:
            return bool(is_traceable)
        case Guide.VERTICAL:
            return bool(is_traceable and stroke.is_vertical and vertical_span > 0.7 * height)
        case Guide.ARCH:
            is_convex_up = stroke.points[:, 1].mean() < stroke.points[[0, -1], 1].mean()
            return bool(is_path and is_convex_up and width > max(MIN_CURVE_EXTENT, 0.7 * height))
        case Guide.HORIZONTAL | Guide.BASELINE | Guide.SAGGING:
            min_width = MIN_HORIZONTAL_WIDTH if guide is Guide.HORIZONTAL else MIN_BASELINE_WIDTH
            return bool(is_traceable and horizontal_span > max(min_width, 0.7 * width, 1.4 * height, 3 * vertical_span))


def create_guide_curves(guide: Guide, target: Target, offset: float) -> list[FloatArray]:
    """Return curves with one point per pixel, `offset` pixels above or outside the guide."""
    unit = target.scene.unit
    if guide is Guide.OUTLINE and target.enclosed_object is not None:
        return _create_outline_curves(target.enclosed_object, offset, unit)
    edge_margin = np.full(2, (LOOP_EDGE_MARGIN if guide is Guide.LOOP else EDGE_MARGIN) * unit)
    curve = _create_curve(guide, target.stroke, target.scene)
    curve = smooth_curve(fit_curve_inside(curve, edge_margin, target.scene.size - edge_margin), unit)
    return [smooth_curve(curve + offset * compute_normals(curve), 1 + abs(offset) / 2)]


def _create_curve(guide: Guide, stroke: Stroke, scene: Scene) -> FloatArray:
    if stroke.loop is not None:
        return _create_loop(stroke.loop, stroke.shape, scene)
    points, unit = stroke.points, scene.unit
    match guide:
        case Guide.GESTURE:
            start_radius, end_radius = np.linalg.norm(points[[0, -1]] - stroke.center, axis=1)
            # A motif at the inner end of a spiral would cover it.
            return points[::-1] if stroke.shape is StrokeShape.SPIRAL and start_radius > end_radius else points
        case Guide.VERTICAL:
            return points if points[0, 1] >= points[-1, 1] else points[::-1]
        case Guide.AREA:
            return create_ellipse(stroke.center, np.maximum(0.6 * stroke.size, 0.8 * MIN_CURVE_EXTENT * unit))
        case Guide.ARCH:
            return _create_arch(stroke)
        case Guide.BASELINE:
            return _create_baseline(stroke)
        case Guide.SAGGING:
            return _add_sag(_create_baseline(stroke), unit)
        case _:
            return points if points[0, 0] <= points[-1, 0] else points[::-1]


def _create_loop(loop: FloatArray, shape: StrokeShape, scene: Scene) -> FloatArray:
    """Regularize a heart or a circle, and enlarge a small loop so that motifs clear its content."""
    low, high = get_bounds(loop)
    margin = np.maximum(scene.unit, (MIN_CURVE_EXTENT * scene.unit - (high - low)) / 2)
    edge_margin = LOOP_EDGE_MARGIN * scene.unit
    if shape is StrokeShape.HEART:
        loop = smooth_curve(flatten_subpath(load_motif("heart")[0].layer.subpaths[0]), 2.5)
    elif shape is StrokeShape.CIRCLE:
        loop = smooth_curve(loop, measure_length(loop) / 28)
    return _stretch_curve(
        loop, np.maximum(low - margin, edge_margin), np.minimum(high + margin, scene.size - edge_margin)
    )


def _create_arch(stroke: Stroke) -> FloatArray:
    width, height = stroke.size
    angles = np.linspace(np.pi - 0.2, 0.2, 60)
    arch = np.column_stack([np.cos(angles), -np.sin(angles)])
    size = np.array([width, np.clip(height, 0.32 * width, 0.6 * width)])
    return _stretch_curve(arch, stroke.center - size / 2, stroke.center + size / 2)


def _create_baseline(stroke: Stroke) -> FloatArray:
    columns, rows = stroke.points.T
    degree = 1 if stroke.shape in (StrokeShape.WAVE, StrokeShape.ZIGZAG) else 2
    baseline_columns = np.linspace(columns.min(), columns.max(), 120)
    return np.column_stack([baseline_columns, np.polyval(np.polyfit(columns, rows, degree), baseline_columns)])


def _add_sag(baseline: FloatArray, unit: float) -> FloatArray:
    """Leave a baseline that is already curved; bend a straight one downward in one or two spans."""
    fractions = np.linspace(0, 1, len(baseline))
    chord = interpolate_points(baseline[[0, -1]], fractions)
    width = measure_length(chord)
    if np.abs(baseline - chord).max() > 0.08 * width:
        return baseline
    span_count = 1 if width < 80 * unit else 2
    sag = np.abs(np.sin(fractions * np.pi * span_count)) - 0.6
    return np.asarray(chord + np.outer(sag, (0, 0.12 * width / span_count)))


def _stretch_curve(points: FloatArray, low: FloatArray, high: FloatArray) -> FloatArray:
    return np.asarray((points - points.min(axis=0)) / np.ptp(points, axis=0) * (high - low) + low)


def _create_outline_curves(enclosed_object: Mask, offset: float, unit: float) -> list[FloatArray]:
    mask = dilate_mask(close_gaps(enclosed_object, 2.5 * unit + offset / 2), offset + unit / 2)
    # Where the object touches the frame, the contour runs along the frame and is no part of the outline.
    frame_distances = compute_clearance(np.zeros_like(mask))
    curves = []
    for outline in find_outlines(mask):
        curve = smooth_curve(close_curve(outline), unit)
        curves += split_curve(curve, sample_pixels(frame_distances, curve) > 1.5 * unit, round(14 * unit))
    return curves
