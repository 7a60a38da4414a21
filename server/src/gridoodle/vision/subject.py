"""Subject segmentation in two stages, each with a confidence threshold: no mask is better than a wrong one."""

import numpy as np

from gridoodle.vision.arrays import FloatArray, Mask, RgbImage
from gridoodle.vision.detector import Detector, Face
from gridoodle.vision.masks import (
    close_gaps,
    fill_circle,
    get_mask_bounds,
    get_mask_window,
    measure_border_contact,
    measure_solidity,
    smooth_mask,
    split_components,
)
from gridoodle.vision.saliency import compute_saliency, measure_edge_support, run_grabcut

MIN_CERTAINTY_WITH_FACE = 0.6
MIN_CERTAINTY_WITHOUT_FACE = 0.76
MIN_GRABCUT_CONFIDENCE = 0.78
MIN_SUBJECT_AREA = 0.02
MIN_RELATIVE_COMPONENT_AREA = 0.2


def segment_with_model(image: RgbImage, detector: Detector, faces: list[Face]) -> Mask | None:
    """Return a mask that contains every face in `faces`, or None when the model is uncertain."""
    probabilities = detector.segment_subject(image)
    if (probabilities > 0.5).mean() < MIN_SUBJECT_AREA:
        return None
    certainty = (probabilities > 0.85).sum() / (probabilities > 0.15).sum()
    if certainty < (MIN_CERTAINTY_WITH_FACE if faces else MIN_CERTAINTY_WITHOUT_FACE):
        return None
    # A threshold below 0.5 errs towards keeping hair, ears and hands.
    mask = _refine_probabilities(image, detector, probabilities) > 0.42
    face_masks = [fill_circle(face.center, face.size * 0.4, image.shape) for face in faces]
    if any(mask[face_mask].sum() < 0.7 * face_mask.sum() for face_mask in face_masks):
        return None
    mask = smooth_mask(close_gaps(mask, 3), 1.5)
    components = split_components(mask, MIN_RELATIVE_COMPONENT_AREA)
    for component in split_components(mask, 0.005):
        if any(component[face_mask].any() for face_mask in face_masks):
            components.append(component)
    return np.asarray(np.any(components + face_masks, axis=0)) if components else None


def segment_with_saliency(image: RgbImage) -> Mask | None:
    """Return a compact object that stands out from the image's border, or None when there is none."""
    saliency = compute_saliency(image)
    border = np.ones(image.shape[:2], np.bool_)
    border[2:-2, 2:-2] = False
    mask = run_grabcut(image, foreground=saliency > 0.3, background=border)
    if not MIN_SUBJECT_AREA < mask.mean() < 0.75:
        return None
    # GrabCut stops at the forced border, so contact with it is measured further inside.
    isolation = 1 - min(1, 3 * measure_border_contact(mask[6:-6, 6:-6]))
    confidence = measure_edge_support(image, mask) * isolation * min(1, measure_solidity(mask) / 0.7)
    return mask if confidence >= MIN_GRABCUT_CONFIDENCE else None


def _refine_probabilities(image: RgbImage, detector: Detector, probabilities: FloatArray) -> FloatArray:
    """Segment the subject's bounding box again, where a small subject gets more of the model's resolution."""
    low, high = get_mask_bounds(probabilities > 0.5)
    window = get_mask_window(probabilities > 0.5, 0.15 * (high - low).max())
    refined = probabilities.copy()
    refined[window] = (probabilities[window] + detector.segment_subject(image[window])) / 2
    return refined
