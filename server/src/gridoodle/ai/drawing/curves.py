"""Geometry of polylines. A closed polyline repeats its first point at the end."""

import numpy as np

from gridoodle.vision.arrays import FloatArray, Mask


def measure_length(points: FloatArray) -> float:
    return float(np.linalg.norm(np.diff(points, axis=0), axis=1).sum())


def get_bounds(points: FloatArray) -> tuple[FloatArray, FloatArray]:
    return points.min(axis=0), points.max(axis=0)


def is_closed(points: FloatArray) -> bool:
    return len(points) > 3 and bool(np.allclose(points[0], points[-1]))


def close_curve(points: FloatArray) -> FloatArray:
    return np.vstack([points, points[:1]])


def interpolate_points(points: FloatArray, fractions: FloatArray) -> FloatArray:
    """Return the points at `fractions` of the arc length."""
    distances = np.concatenate([[0], np.cumsum(np.linalg.norm(np.diff(points, axis=0), axis=1))])
    return np.column_stack([np.interp(fractions * distances[-1], distances, axis) for axis in points.T])


def resample_curve(points: FloatArray, spacing: float) -> FloatArray:
    return interpolate_points(points, np.linspace(0, 1, max(3, round(measure_length(points) / spacing) + 1)))


def smooth_curve(points: FloatArray, sigma: float) -> FloatArray:
    """Resample to one point per pixel and apply a Gaussian filter. An open curve keeps its end points."""
    samples = resample_curve(points, 1)
    radius = max(1, round(3 * sigma))
    kernel = np.exp(-0.5 * (np.arange(-radius, radius + 1) / sigma) ** 2)
    if is_closed(points):
        padded = np.pad(samples[:-1], ((radius, radius + 1), (0, 0)), mode="wrap")
    else:
        padded = np.pad(samples, ((radius, radius), (0, 0)), mode="reflect", reflect_type="odd")
    return np.column_stack([np.convolve(axis, kernel / kernel.sum(), mode="valid") for axis in padded.T])


def compute_normals(points: FloatArray) -> FloatArray:
    """Return unit normals, which point up on a left-to-right curve and outward on a clockwise one."""
    tangents = np.gradient(points, axis=0)
    if is_closed(points):
        tangents[0] = tangents[-1] = points[1] - points[-2]
    lengths = np.maximum(np.linalg.norm(tangents, axis=1, keepdims=True), 1e-9)
    return np.asarray(tangents[:, ::-1] * (1, -1) / lengths)


def create_rotation(angle: float) -> FloatArray:
    """Return the matrix for which `points @ matrix` rotates clockwise on screen."""
    return np.array([[np.cos(angle), np.sin(angle)], [-np.sin(angle), np.cos(angle)]])


def create_ellipse(center: FloatArray, radii: FloatArray) -> FloatArray:
    """Return a closed, clockwise polyline."""
    angles = np.linspace(0, 2 * np.pi, 90)
    return np.asarray(center + radii * np.column_stack([np.cos(angles), np.sin(angles)]))


def fit_curve_inside(points: FloatArray, low: FloatArray, high: FloatArray) -> FloatArray:
    """Shrink and move `points` as little as necessary to lie between the corners `low` and `high`."""
    curve_low, curve_high = get_bounds(points)
    size = np.minimum(curve_high - curve_low, high - low)
    scale = size / np.maximum(curve_high - curve_low, 1e-9)
    return np.asarray((points - curve_low) * scale + np.clip(curve_low, low, high - size))


def split_curve(points: FloatArray, is_kept: Mask, min_point_count: int) -> list[FloatArray]:
    """Return the runs of consecutive points for which `is_kept` is true."""
    if is_closed(points) and not is_kept.all():
        shift = -int(np.argmin(is_kept))
        points, is_kept = np.roll(points, shift, axis=0), np.roll(is_kept, shift)
    edges = np.flatnonzero(np.diff(np.concatenate([[0], is_kept, [0]])))
    return [points[start:end] for start, end in edges.reshape(-1, 2) if end - start >= min_point_count]


def sample_pixels(values: FloatArray | Mask, points: FloatArray) -> FloatArray:
    """Return `values` at the pixel nearest to each of `points`, which can also be a single point."""
    columns, rows = np.clip(np.rint(points), 0, np.array(values.shape[::-1]) - 1).astype(int).T
    return np.asarray(values[rows, columns], np.float64)
