from dataclasses import dataclass

import cv2
import numpy as np

from gridoodle.vision.arrays import FloatArray, Mask, RgbImage
from gridoodle.vision.detector import Detector, Face
from gridoodle.vision.image import blur_values, convert_to_hsv, convert_to_lab, get_size
from gridoodle.vision.masks import dilate_mask, erode_mask, fill_circle, get_mask_bounds, split_components
from gridoodle.vision.regions import Region, find_regions
from gridoodle.vision.subject import segment_with_model, segment_with_saliency

EYE_RADIUS_PER_FACE_SIZE = 0.12
FACE_RADIUS_PER_FACE_SIZE = 0.62
MAX_DARK_SPOT_COUNT = 4
MIN_DARK_SPOT_CONTRAST = 9


@dataclass(frozen=True)
class Scene:
    """Everything that is known about one photo. All masks have the shape of `image`, and any can be empty."""

    image: RgbImage
    faces: list[Face]
    subject: Mask
    eyes: Mask
    face_area: Mask
    regions: dict[Region, Mask]
    lightness: FloatArray
    # From 0 on a flat background to 1 on a small object that stands out, such as a distant person.
    prominence: FloatArray
    hue_histogram: FloatArray

    @property
    def size(self) -> FloatArray:
        return get_size(self.image)

    @property
    def short_edge(self) -> float:
        return float(self.size.min())


def analyze_scene(image: RgbImage, detector: Detector) -> Scene:
    faces = detector.detect_faces(image)
    empty = np.zeros(image.shape[:2], np.bool_)
    eyes, face_area = empty.copy(), empty.copy()
    for face in faces:
        face_area |= fill_circle(face.center, face.size * FACE_RADIUS_PER_FACE_SIZE, image.shape)
        for eye in (face.left_eye, face.right_eye):
            eyes |= fill_circle(eye, face.size * EYE_RADIUS_PER_FACE_SIZE, image.shape)

    lightness = convert_to_lab(image)[..., 0]
    subject = segment_with_model(image, detector, faces)
    if subject is not None and not faces:
        eyes = _estimate_animal_eyes(lightness, subject)
        face_area = dilate_mask(eyes, 0.08 * np.sqrt(subject.sum()))
    if subject is not None:
        face_area &= subject
    elif not faces:
        subject = segment_with_saliency(image)
    if subject is None:
        subject = empty
    regions = find_regions(image, subject)
    hue_histogram = _compute_hue_histogram(image, subject)
    prominence = np.minimum(blur_values(np.abs(blur_values(lightness, 2) - blur_values(lightness, 14)), 6) / 16, 1)
    return Scene(image, faces, subject, eyes, face_area | eyes, regions, lightness, prominence, hue_histogram)


def _estimate_animal_eyes(lightness: FloatArray, subject: Mask) -> Mask:
    """The face model only knows people, so mark the darkest round spots in the upper part of each subject."""
    eyes = np.zeros_like(subject)
    for component in split_components(subject, 0.2):
        low, high = get_mask_bounds(component)
        sigma = max(1.5, 0.025 * float(np.sqrt(component.sum())))
        contrast = (blur_values(lightness, 2.5 * sigma) - blur_values(lightness, sigma)) * erode_mask(
            component, 1.5 * sigma
        )
        contrast[round(low[1] + 0.6 * (high[1] - low[1])) :] = 0
        for _ in range(MAX_DARK_SPOT_COUNT):
            _, max_contrast, _, location = cv2.minMaxLoc(contrast)
            if max_contrast < MIN_DARK_SPOT_CONTRAST:
                break
            eyes |= fill_circle(np.array(location), 3 * sigma, eyes.shape)
            contrast[eyes] = 0
    return eyes & subject


def _compute_hue_histogram(image: RgbImage, subject: Mask) -> FloatArray:
    """Return one bin per degree of hue. Vivid pixels count most, and the subject's count threefold."""
    hue, saturation, value = np.moveaxis(convert_to_hsv(image), -1, 0)
    weights = (saturation * value) ** 3 * (1 + 2 * subject)
    return np.histogram(hue, bins=360, range=(0, 360), weights=weights)[0].astype(np.float64)
