import cv2
import numpy as np

from gridoodle.vision.arrays import FloatArray, Mask
from gridoodle.vision.image import blur_values


def compute_distance_to(mask: Mask) -> FloatArray:
    """Return each pixel's Euclidean distance to the nearest pixel of `mask`."""
    return cv2.distanceTransform((~mask).astype(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_5).astype(np.float64)


def compute_clearance(mask: Mask) -> FloatArray:
    """Return each pixel's distance to `mask` or to the image's border, whichever is nearer."""
    return compute_distance_to(np.pad(mask, 1, constant_values=True))[1:-1, 1:-1]


def dilate_mask(mask: Mask, radius: float) -> Mask:
    return compute_distance_to(mask) <= radius


def erode_mask(mask: Mask, radius: float) -> Mask:
    return ~dilate_mask(~mask, radius)


def close_gaps(mask: Mask, radius: float) -> Mask:
    return erode_mask(dilate_mask(mask, radius), radius) | mask


def smooth_mask(mask: Mask, sigma: float) -> Mask:
    return blur_values(mask.astype(np.float64), sigma) > 0.5


def split_components(mask: Mask, min_relative_area: float) -> list[Mask]:
    """Return the connected components with at least `min_relative_area` of the largest one's area, largest first."""
    _, labels, stats, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    areas = stats[1:, cv2.CC_STAT_AREA]
    return [labels == index + 1 for index in np.argsort(-areas) if areas[index] >= min_relative_area * areas.max()]


def partition_mask(mask: Mask, seed: Mask, other_seed: Mask) -> Mask:
    """Return the pixels of `mask` that a path inside it connects to `seed` sooner than to `other_seed`."""
    labels = (seed + 2 * other_seed).astype(np.uint8)
    while True:
        dilated_labels = cv2.dilate(labels, np.ones((3, 3), np.uint8))
        frontier = mask & (labels == 0) & (dilated_labels > 0)
        if not frontier.any():
            return np.asarray(labels == 1)
        labels[frontier] = dilated_labels[frontier]


def find_outlines(mask: Mask) -> list[FloatArray]:
    """Return the outer contour of each component, clockwise on screen with one point per pixel, largest first."""
    contours, _ = cv2.findContours(mask.astype(np.uint8), cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE)
    return [contour[::-1, 0].astype(np.float64) for contour in sorted(contours, key=cv2.contourArea, reverse=True)]


def fill_polygon(polygon: FloatArray, shape: tuple[int, ...]) -> Mask:
    return cv2.fillPoly(np.zeros(shape[:2], np.uint8), [np.rint(polygon).astype(np.int32)], (1,)).astype(np.bool_)


def fill_circle(center: FloatArray, radius: float, shape: tuple[int, ...]) -> Mask:
    rows, columns = np.ogrid[: shape[0], : shape[1]]
    return np.asarray(np.hypot(columns - center[0], rows - center[1]) <= radius)


def get_mask_bounds(mask: Mask) -> tuple[FloatArray, FloatArray]:
    left, top, width, height = cv2.boundingRect(mask.astype(np.uint8))
    return np.array([left, top], np.float64), np.array([left + width, top + height], np.float64)


def get_mask_window(mask: Mask, margin: float) -> tuple[slice, slice]:
    """Return the index of the bounding box of `mask`, extended by `margin` pixels."""
    low, high = get_mask_bounds(mask)
    (left, top), (right, bottom) = np.maximum(low - margin, 0).astype(int), (high + margin).astype(int)
    return np.s_[top:bottom, left:right]


def measure_solidity(mask: Mask) -> float:
    """Return the ratio of the mask's area to the area of its convex hull."""
    points = np.argwhere(mask).astype(np.int32)
    return min(1, len(points) / max(1, cv2.contourArea(cv2.convexHull(points)))) if len(points) else 0


def measure_border_contact(mask: Mask) -> float:
    """Return the fraction of the image's border that `mask` touches."""
    return float(np.concatenate([mask[0], mask[-1], mask[:, 0], mask[:, -1]]).mean())


def simplify_polyline(points: FloatArray, tolerance: float, *, is_closed: bool) -> FloatArray:
    return cv2.approxPolyDP(points.astype(np.float32), tolerance, is_closed)[:, 0].astype(np.float64)
