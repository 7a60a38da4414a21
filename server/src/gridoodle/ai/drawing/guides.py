"""The curves that a recipe draws along, derived from the stroke."""

from enum import StrEnum

import numpy as np

from gridoodle.ai.drawing.artwork import load_motif
from gridoodle.ai.drawing.curves import (
    close_curve,
    compute_normals,
    fit_curve_inside,
    get_bounds,
    interpolate_points,
    measure_length,
    sample_pixels,
    smooth_curve,
    split_curve,
)
from gridoodle.ai.drawing.paths import flatten_subpath
from gridoodle.ai.drawing.strokes import StrokeShape
from gridoodle.ai.drawing.targets import Target
from gridoodle.vision.arrays import FloatArray, Mask
from gridoodle.vision.masks import close_gaps, compute_clearance, dilate_mask, find_outlines

FRAME_INSET = 7
MIN_CURVE_EXTENT = 18
# A longer stroke is a scribble, and following it would fill the photo with a tangle.
MAX_CURVE_LENGTH = 420


class Guide(StrEnum):
    NONE = "none"
    GESTURE = "gesture"  # The stroke in drawing order.
    STROKE = "stroke"  # The stroke from left to right.
    STRING = "string"  # The same, but only for a horizontal stroke.
    BASELINE = "baseline"  # A horizontal stroke without its oscillation.
    SWAG = "swag"  # The baseline, sagging like a string.
    LOOP = "loop"  # A closed stroke, smoothed and clockwise.
    ARCH = "arch"  # An elliptical arch over the stroke's bounding box.
    OUTLINE = "outline"  # The contour of the enclosed object.


def is_guide_available(guide: Guide, target: Target) -> bool:
    width, height = target.stroke.size / target.unit
    length = measure_length(target.stroke.points) / target.unit
    is_traceable = target.stroke.loop is None and length < MAX_CURVE_LENGTH
    match guide:
        case Guide.NONE:
            return True
        case Guide.OUTLINE:
            return target.enclosed_object is not None
        case Guide.GESTURE | Guide.STROKE:
            return bool(is_traceable and max(width, height) > MIN_CURVE_EXTENT)
        case Guide.LOOP:
            return target.stroke.loop is not None and min(width, height) > MIN_CURVE_EXTENT
        case Guide.ARCH:
            return bool(width > MIN_CURVE_EXTENT and width > 0.7 * height)
        case Guide.STRING | Guide.BASELINE | Guide.SWAG:
            travel = abs(target.stroke.points[-1, 0] - target.stroke.points[0, 0]) / target.unit
            return bool(is_traceable and travel > max(1.4 * MIN_CURVE_EXTENT, 0.7 * width, 1.4 * height))


def create_guide_curves(guide: Guide, target: Target, offset: float) -> list[FloatArray]:
    """Return curves with one point per pixel, `offset` pixels above or outside the guide."""
    if guide is Guide.OUTLINE and target.enclosed_object is not None:
        return _create_outline_curves(target.enclosed_object, offset, target.unit)
    inset = np.full(2, FRAME_INSET * target.unit)
    curve = smooth_curve(fit_curve_inside(_create_curve(guide, target), inset, target.scene.size - inset), target.unit)
    return [smooth_curve(curve + offset * compute_normals(curve), 1 + abs(offset) / 2)]


def _create_curve(guide: Guide, target: Target) -> FloatArray:
    stroke = target.stroke
    if guide is Guide.GESTURE:
        start_radius, end_radius = np.linalg.norm(stroke.points[[0, -1]] - stroke.center, axis=1)
        # A motif at the inner end of a spiral would cover it.
        return (
            stroke.points[::-1] if stroke.shape is StrokeShape.SPIRAL and start_radius > end_radius else stroke.points
        )
    if guide is Guide.ARCH:
        width, height = stroke.size
        angles = np.linspace(np.pi - 0.2, 0.2, 60)
        arch = np.column_stack([np.cos(angles), -np.sin(angles)])
        size = np.array([width, np.clip(height, 0.32 * width, 0.6 * width)])
        return _stretch_curve(arch, stroke.center - size / 2, stroke.center + size / 2)
    if stroke.shape is StrokeShape.HEART:
        return _stretch_curve(flatten_subpath(load_motif("heart")[0].layer.subpaths[0]), *get_bounds(stroke.points))
    if stroke.loop is not None:
        return smooth_curve(stroke.loop, 3 * target.unit) if stroke.shape is StrokeShape.CIRCLE else stroke.loop
    points = stroke.points if stroke.points[0, 0] <= stroke.points[-1, 0] else stroke.points[::-1]
    if guide in (Guide.STROKE, Guide.STRING):
        return points
    columns = np.linspace(points[:, 0].min(), points[:, 0].max(), 120)
    degree = 1 if stroke.shape in (StrokeShape.WAVE, StrokeShape.ZIGZAG) else 2
    baseline = np.column_stack([columns, np.polyval(np.polyfit(points[:, 0], points[:, 1], degree), columns)])
    return _add_sag(baseline, target.unit) if guide is Guide.SWAG else baseline


def _add_sag(baseline: FloatArray, unit: float) -> FloatArray:
    """Leave a baseline that is already curved; hang a straight one in one or two swags."""
    fractions = np.linspace(0, 1, len(baseline))
    chord = interpolate_points(baseline[[0, -1]], fractions)
    width = measure_length(chord)
    if np.abs(baseline - chord).max() > 0.08 * width:
        return baseline
    swag_count = 1 if width < 80 * unit else 2
    sag = np.abs(np.sin(fractions * np.pi * swag_count)) - 0.6
    return np.asarray(chord + np.outer(sag, (0, 0.12 * width / swag_count)))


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
