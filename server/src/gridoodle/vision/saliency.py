"""Segmentation without a model: colours that differ from the image's border, refined by GrabCut."""

from math import ceil

import cv2
import numpy as np

from gridoodle.vision.arrays import FloatArray, Mask, RgbImage
from gridoodle.vision.image import blur_values, convert_to_lab, resize_long_edge
from gridoodle.vision.masks import (
    close_gaps,
    dilate_mask,
    erode_mask,
    fill_polygon,
    find_outlines,
    get_mask_window,
    smooth_mask,
)

SALIENCY_LONG_EDGE = 64
MAX_COLOR_SAMPLES = 200
MIN_DISTINCT_COLOR_DISTANCE = 12
GRABCUT_LONG_EDGE = 192
GRABCUT_ITERATIONS = 3
MIN_GRABCUT_SAMPLES = 20


def compute_saliency(image: RgbImage) -> FloatArray:
    """Return values from 0 to 1: the Lab distance to the nearest common border colour, weighted towards the centre."""
    lab = convert_to_lab(resize_long_edge(image, SALIENCY_LONG_EDGE))
    border = np.concatenate([lab[0], lab[-1], lab[:, 0], lab[:, -1]])
    # A quantile instead of the minimum tolerates a subject that touches the border.
    distance = _compute_color_distance(lab, border, quantile=0.1)
    rows, columns = (np.linspace(-1, 1, count) for count in distance.shape)
    saliency = blur_values(distance, 1) * np.exp(-(rows[:, None] ** 2 + columns**2) / 2)
    return cv2.resize(saliency / max(saliency.max(), 1), (image.shape[1], image.shape[0])).astype(np.float64)


def find_distinct_pixels(image: RgbImage, area: Mask, margin: float) -> Mask:
    """Return the pixels of `area` whose colour does not occur within `margin` pixels around it."""
    window = get_mask_window(area, margin)
    lab = convert_to_lab(resize_long_edge(image[window], SALIENCY_LONG_EDGE))
    surroundings = (dilate_mask(area, margin) & ~area)[window].astype(np.uint8)
    samples = lab[cv2.resize(surroundings, lab.shape[1::-1], interpolation=cv2.INTER_NEAREST_EXACT) > 0]
    distinct_pixels = np.zeros_like(area)
    if len(samples):
        distance = _compute_color_distance(lab, samples[:: ceil(len(samples) / MAX_COLOR_SAMPLES)], quantile=0.02)
        distinct_pixels[window] = cv2.resize(distance, surroundings.shape[::-1]) > MIN_DISTINCT_COLOR_DISTANCE
    return distinct_pixels & area


def run_grabcut(image: RgbImage, *, foreground: Mask, background: Mask) -> Mask:
    """Return the largest region, without holes. `foreground` is an initial estimate; `background` is certain."""
    small_image = resize_long_edge(image, GRABCUT_LONG_EDGE)
    labels = np.select([background, foreground], [cv2.GC_BGD, cv2.GC_PR_FGD], cv2.GC_PR_BGD).astype(np.uint8)
    small_labels = cv2.resize(labels, small_image.shape[1::-1], interpolation=cv2.INTER_NEAREST_EXACT)
    foreground_count = np.count_nonzero(small_labels == cv2.GC_PR_FGD)
    if min(foreground_count, small_labels.size - foreground_count) < MIN_GRABCUT_SAMPLES:
        return np.zeros_like(foreground)
    # GrabCut initializes its colour models with k-means, which draws from OpenCV's global generator.
    cv2.setRNGSeed(0)
    models = np.zeros((1, 65)), np.zeros((1, 65))
    cv2.grabCut(small_image, small_labels, (0, 0, 0, 0), *models, GRABCUT_ITERATIONS, cv2.GC_INIT_WITH_MASK)
    coverage = cv2.resize((small_labels == cv2.GC_PR_FGD).astype(np.float32), image.shape[1::-1])
    outlines = find_outlines(smooth_mask(close_gaps(coverage > 0.5, 5), 2.5))
    return fill_polygon(outlines[0], image.shape) if outlines else np.zeros_like(foreground)


def measure_edge_support(image: RgbImage, mask: Mask) -> float:
    """Return the fraction of the mask's outline across which the colour changes clearly."""
    inner_band, outer_band = mask & ~erode_mask(mask, 6), dilate_mask(mask, 6) & ~mask
    outline = mask & ~erode_mask(mask, 1.5)
    if not outline.any():
        return 0
    lab = convert_to_lab(image)
    inner_color, outer_color = (
        blur_values(lab * band[..., None], 3)[outline]
        / np.maximum(blur_values(band.astype(np.float64), 3)[outline], 1e-3)[:, None]
        for band in (inner_band, outer_band)
    )
    return float(np.minimum(np.linalg.norm(inner_color - outer_color, axis=1) / 25, 1).mean())


def _compute_color_distance(lab: FloatArray, samples: FloatArray, quantile: float) -> FloatArray:
    """Return, for each pixel of `lab`, a quantile of its distances to the colours in `samples`."""
    return np.asarray(np.quantile(np.linalg.norm(lab[:, :, None] - samples, axis=-1), quantile, axis=-1))
