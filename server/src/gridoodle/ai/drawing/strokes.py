"""Classifies a traced stroke with geometric rules that ignore its direction, start point, scale and aspect ratio."""

from dataclasses import dataclass
from enum import StrEnum
from itertools import pairwise

import cv2
import numpy as np

from gridoodle.ai.drawing.curves import (
    close_curve,
    create_rotation,
    get_bounds,
    interpolate_points,
    measure_length,
    smooth_curve,
)
from gridoodle.vision.arrays import FloatArray
from gridoodle.vision.masks import dilate_mask, erode_mask, fill_polygon, find_outlines

MAX_DOT_PIXELS = 12
# Classification runs on the stroke scaled to this extent, so the thresholds below are percentages of it.
EXTENT = 100
MAX_CLASSIFIED_LENGTH = 2000
MAX_LOOP_GAP = 50
MAX_END_DISTANCE = 30
MAX_LINE_DEVIATION = 9
MIN_PEAK_HEIGHT = 3.5
MIN_CARET_HEIGHT = 30
# The ratio of a stroke's length to the diagonal of its bounding box.
MIN_SCRIBBLE_DENSITY = 3.4


class StrokeShape(StrEnum):
    DOT = "dot"
    CIRCLE = "circle"
    HEART = "heart"
    STAR = "star"
    TRIANGLE = "triangle"
    RECTANGLE = "rectangle"
    CLOUD = "cloud"
    ARC = "arc"
    LINE = "line"
    WAVE = "wave"
    ZIGZAG = "zigzag"
    SPIRAL = "spiral"
    FREEFORM = "freeform"


@dataclass(frozen=True)
class Stroke:
    """`points` are smoothed and in drawing order. `loop` is the clockwise outline of a closed stroke."""

    shape: StrokeShape
    points: FloatArray
    loop: FloatArray | None

    @property
    def size(self) -> FloatArray:
        return np.asarray(np.ptp(self.points, axis=0))

    @property
    def center(self) -> FloatArray:
        return np.asarray(self.points.min(axis=0) + self.size / 2)

    @property
    def is_vertical(self) -> bool:
        return bool(self.size[1] > 1.5 * self.size[0])

    @property
    def is_scribble(self) -> bool:
        """Whether an open stroke shades an area instead of describing a path."""
        is_dense = measure_length(self.points) > MIN_SCRIBBLE_DENSITY * np.linalg.norm(self.size)
        return bool(is_dense and self.loop is None and self.shape is not StrokeShape.SPIRAL)


def classify_stroke(points: FloatArray) -> Stroke:
    low, high = get_bounds(points)
    extent = float((high - low).max())
    if extent < MAX_DOT_PIXELS:
        return Stroke(StrokeShape.DOT, np.linspace(low, high, 3), None)
    scale = EXTENT / extent
    if measure_length(points) * scale > MAX_CLASSIFIED_LENGTH:
        return Stroke(StrokeShape.FREEFORM, points, None)
    normalized = smooth_curve((points - low) * scale, 1.5)
    smoothed = smooth_curve(normalized / scale + low, 1)
    if _is_spiral(normalized):
        return Stroke(StrokeShape.SPIRAL, smoothed, None)
    outline = _find_loop_outline(normalized)
    if outline is None:
        return Stroke(_classify_open_curve(normalized), smoothed, None)
    loop = smooth_curve(close_curve(outline / EXTENT * (high - low) + low), 2)
    return Stroke(_classify_outline(outline), smoothed, loop)


def _is_spiral(points: FloatArray) -> bool:
    """A spiral winds around its centre more than one and a half times while its radius changes steadily."""
    offsets = (points - points.mean(axis=0)) / np.maximum(np.ptp(points, axis=0), 1)
    angles = np.unwrap(np.arctan2(offsets[:, 1], offsets[:, 0]))
    inner_radius, outer_radius = sorted(part.mean() for part in _split_ends(np.linalg.norm(offsets, axis=1)))
    return bool(abs(angles[-1] - angles[0]) > 2.8 * np.pi and inner_radius < 0.6 * outer_radius)


def _split_ends(values: FloatArray) -> tuple[FloatArray, FloatArray]:
    count = len(values) // 5
    return values[:count], values[-count:]


def _find_loop_outline(points: FloatArray) -> FloatArray | None:
    """Return the outline of the enclosed area, stretched to a square, or None when the ends are far apart."""
    size = np.ptp(points, axis=0)
    if size.min() < 0.15 * EXTENT:
        return None
    square = interpolate_points(points / size * EXTENT, np.linspace(0, 1, 400))
    start_points, end_points = _split_ends(square)
    # The closest pair of points near the two ends closes the loop, which also removes an overshoot.
    gaps = np.linalg.norm(start_points[:, None] - end_points, axis=-1)
    start_index, end_index = np.unravel_index(gaps.argmin(), gaps.shape)
    polygon = square[start_index : len(square) - len(end_points) + end_index + 1]
    if gaps.min() > min(MAX_LOOP_GAP, 0.19 * measure_length(polygon)):
        return None
    # Ends that extend far beyond the loop make it a curl within an open stroke.
    signed_distances = [cv2.pointPolygonTest(polygon.astype(np.float32), end, True) for end in square[[0, -1]].tolist()]
    if -min(signed_distances) > MAX_END_DISTANCE:
        return None
    margin = 8
    area = fill_polygon(polygon + margin, (EXTENT + 2 * margin,) * 2)
    # The outer contour includes the centre of a pentagram, which the even-odd fill leaves empty.
    area = fill_polygon(find_outlines(dilate_mask(area, 2))[0], area.shape)
    outlines = find_outlines(dilate_mask(erode_mask(area, 3), 1))
    if not outlines or cv2.contourArea(outlines[0].astype(np.float32)) < 0.15 * EXTENT**2:
        return None
    return outlines[0] - margin


def _classify_outline(outline: FloatArray) -> StrokeShape:
    """Count the concavities of the outline, then compare its convex hull with the enclosing triangle and rectangle."""
    contour = outline.astype(np.float32)
    hull = cv2.convexHull(contour)
    hull_area = cv2.contourArea(hull)
    solidity = cv2.contourArea(contour) / hull_area
    triangularity = hull_area / cv2.minEnclosingTriangle(hull)[0]
    rectangularity = hull_area / np.prod(cv2.minAreaRect(hull)[1])
    concavities = _find_concavities(outline, hull[:, 0].astype(np.float64))
    depths = [depth for depth, _ in concavities]

    if solidity < 0.8 and sum(depth > 7 for depth in depths) >= 4:
        return StrokeShape.STAR
    if sum(depth > 3.5 for depth in depths) >= 4 and solidity < 0.94 and triangularity < 0.76:
        return StrokeShape.CLOUD
    if concavities:
        depth, (x, y) = concavities[0]
        is_top_notch = depth > 8 and 25 < x < 75 and y < 52
        is_top_heavy = cv2.moments(hull)["m01"] / hull_area < 0.48 * EXTENT
        if is_top_notch and is_top_heavy and solidity > 0.7 and triangularity > 0.655 and rectangularity < 0.85:
            return StrokeShape.HEART
    if triangularity > 0.8:
        return StrokeShape.TRIANGLE
    if solidity < 0.85:
        return StrokeShape.FREEFORM
    # Any quadrilateral counts, because a quickly drawn rectangle is skewed. A circle fills 79% of one.
    quadrilateral_area = cv2.contourArea(cv2.approxPolyN(hull, 4))
    return StrokeShape.RECTANGLE if hull_area > 0.87 * quadrilateral_area else StrokeShape.CIRCLE


def _find_concavities(outline: FloatArray, hull: FloatArray) -> list[tuple[float, FloatArray]]:
    """Return the depth and the deepest point of each part of `outline` that leaves `hull`, deepest first."""
    depths = np.array([cv2.pointPolygonTest(hull.astype(np.float32), (x, y), True) for x, y in outline.tolist()])
    order = np.roll(np.arange(len(outline)), -int(depths.argmin()))
    runs = np.split(order, np.flatnonzero(depths[order] < 1))
    deepest_indexes = [run[depths[run].argmax()] for run in runs if len(run) > 3]
    return sorted(((float(depths[index]), outline[index]) for index in deepest_indexes), key=lambda pair: -pair[0])


def _classify_open_curve(points: FloatArray) -> StrokeShape:
    """Rotate the curve's main axis onto the x axis, then count its peaks and measure how round they are."""
    along, across = (points @ create_rotation(-_estimate_axis_angle(points))).T
    if np.abs(np.diff(along)).sum() > 1.7 * np.ptp(along):
        return StrokeShape.FREEFORM
    extrema = _find_extrema(across, max(MIN_PEAK_HEIGHT, 0.25 * np.ptp(across)))
    peak_count = len(extrema) - 2
    if np.ptp(across) < MAX_LINE_DEVIATION and (peak_count < 3 or np.ptp(across) < 5):
        return StrokeShape.LINE
    segments = [np.s_[start : end + 1] for start, end in pairwise(extrema)]
    if peak_count <= 1:
        # The area under a parabola is 2/3 of its bounding box; under a caret it is 1/2.
        area = cv2.contourArea(np.column_stack([along, across]).astype(np.float32))
        if area > 0.575 * np.ptp(along) * np.ptp(across):
            return StrokeShape.ARC
        return StrokeShape.TRIANGLE if np.ptp(across) > MIN_CARET_HEIGHT else StrokeShape.LINE
    # The first and last segments can be partial, so only those between two peaks show the shape.
    roundness = np.mean([_measure_roundness(along[segment], across[segment]) for segment in segments[1:-1]])
    return StrokeShape.WAVE if roundness > 0.585 else StrokeShape.ZIGZAG


def _estimate_axis_angle(points: FloatArray) -> float:
    """Use the drift from the first half to the second, which a wave's phase at its ends hardly affects."""
    half_count = len(points) // 2
    delta_x, delta_y = points[half_count:].mean(axis=0) - points[:half_count].mean(axis=0) + points[-1] - points[0]
    return float(np.arctan2(delta_y, delta_x))


def _find_extrema(values: FloatArray, min_height: float) -> list[int]:
    """Return the indexes of both ends and of each peak or valley that stands out by `min_height`."""
    extrema = [0]
    direction = 0.0
    for index, value in enumerate(values):
        change = value - values[extrema[-1]]
        if change * direction > 0:
            extrema[-1] = index
        elif abs(change) > min_height:
            extrema.append(index)
            direction = np.sign(change)
    return extrema


def _measure_roundness(along: FloatArray, across: FloatArray) -> float:
    """Return the mean distance from the segment's middle height: 0.5 for a straight segment, 0.64 for a sine."""
    heights = np.abs(2 * (across - across.min()) / np.ptp(across) - 1)
    return float(np.average(heights, weights=np.abs(np.gradient(along)) + 0.05))
