from functools import partial
from uuid import UUID

import numpy as np

from gridoodle.vision.arrays import FloatArray, Mask, RgbImage
from gridoodle.vision.detector import Detector, Face
from gridoodle.vision.fallback_shapes import FALLBACK_KINDS, create_fallback_outline
from gridoodle.vision.image import convert_to_grid, decode_for_analysis, get_size
from gridoodle.vision.masks import close_gaps, dilate_mask, find_outlines, simplify_polyline, smooth_mask
from gridoodle.vision.process import run_in_worker_process
from gridoodle.vision.saliency import compute_saliency
from gridoodle.vision.schemas import Cutout, CutoutKind
from gridoodle.vision.subject import segment_with_model, segment_with_saliency

# Without a face, a smaller subject is a detail of a scene, and a larger one is a close-up that the frame truncates.
MIN_AREA_WITHOUT_FACE = 0.05
MAX_AREA_WITHOUT_FACE = 0.7
GAP_RADII = (4, 10, 20)
MAX_FALLBACK_ASPECT_RATIO = 1.35


async def create_cutout(detector: Detector, photo_id: UUID, image_content: bytes) -> Cutout:
    """Run `compute_cutout` in a worker process. Raises TimeoutError, or Pillow's error for an undecodable image."""
    return await run_in_worker_process(partial(compute_cutout, detector, photo_id, image_content))


def compute_cutout(detector: Detector, photo_id: UUID, image_content: bytes) -> Cutout:
    image = decode_for_analysis(image_content)
    faces = detector.detect_faces(image)
    mask = segment_with_model(image, detector, faces)
    # GrabCut separates colours, not bodies, so it never runs on a photo with a face.
    if mask is None and not faces:
        mask = segment_with_saliency(image)
    if mask is not None and (faces or MIN_AREA_WITHOUT_FACE <= mask.mean() <= MAX_AREA_WITHOUT_FACE):
        outline = _trace_single_outline(mask)
        if outline is not None:
            return Cutout(kind=CutoutKind.SUBJECT, outline=convert_to_grid(outline, get_size(image)))
    return _create_shape_cutout(photo_id, get_size(image), *_find_fallback_bounds(image, faces))


def create_fallback_cutout(photo_id: UUID, width: int, height: int) -> Cutout:
    """Return a shape around the whole photo, which needs no pixels."""
    size = np.array([width, height], np.float64)
    return _create_shape_cutout(photo_id, size, np.zeros(2), size)


def _trace_single_outline(mask: Mask) -> FloatArray | None:
    """Return one polygon around all components, or None when they are too far apart to join."""
    for radius in GAP_RADII:
        joined = close_gaps(mask, radius)
        outlines = find_outlines(smooth_mask(dilate_mask(joined, 1) | dilate_mask(joined & ~mask, radius / 4), 2))
        if len(outlines) == 1:
            return simplify_polyline(outlines[0] + 0.5, 0.8, is_closed=True)
    return None


def _find_fallback_bounds(image: RgbImage, faces: list[Face]) -> tuple[FloatArray, FloatArray]:
    """Crop the long edge around the salient region, then extend the crop until it contains every head."""
    image_size = get_size(image)
    size = np.minimum(image_size, image_size.min() * MAX_FALLBACK_ASPECT_RATIO)
    weights = compute_saliency(image) ** 2 + 1e-6
    center = np.array([np.average(indexes, weights=weights) for indexes in np.indices(weights.shape)[::-1]])
    low = np.clip(center - size / 2, 0, image_size - size)
    high = low + size
    for face in faces:
        margin = face.size + 0.15 * size.min()
        low, high = np.minimum(low, face.center - margin), np.maximum(high, face.center + margin)
    return np.maximum(low, 0), np.minimum(high, image_size)


def _create_shape_cutout(photo_id: UUID, image_size: FloatArray, low: FloatArray, high: FloatArray) -> Cutout:
    """The kind and its irregularities depend only on `photo_id`, so a revised poster keeps its shapes."""
    kind = FALLBACK_KINDS[photo_id.int % len(FALLBACK_KINDS)]
    outline = low + create_fallback_outline(kind, high - low, np.random.default_rng(photo_id.int))
    return Cutout(kind=kind, outline=convert_to_grid(outline, image_size))
