"""The areas of a photo that artwork must not cover. Each function returns a mask of the eyes and one of the faces."""

import cv2
import numpy as np

from gridoodle.vision.arrays import FloatArray, Mask
from gridoodle.vision.detector import Face
from gridoodle.vision.image import blur_values
from gridoodle.vision.masks import compute_clearance, dilate_mask, fill_circle, get_mask_bounds, split_components

EYE_RADIUS_PER_FACE_SIZE = 0.12
FACE_RADIUS_PER_FACE_SIZE = 0.62
MAX_DARK_SPOT_COUNT = 6
MIN_DARK_SPOT_CONTRAST = 9


def mark_faces(faces: list[Face], shape: tuple[int, ...]) -> tuple[Mask, Mask]:
    eyes, face_area = np.zeros(shape, np.bool_), np.zeros(shape, np.bool_)
    for face in faces:
        face_area |= fill_circle(face.center, face.size * FACE_RADIUS_PER_FACE_SIZE, shape)
        for eye in (face.left_eye, face.right_eye):
            eyes |= fill_circle(eye, face.size * EYE_RADIUS_PER_FACE_SIZE, shape)
    return eyes, face_area


def estimate_animal_faces(lightness: FloatArray, subject: Mask) -> tuple[Mask, Mask]:
    """The face model detects only people, so treat the darkest spots in the upper part of each subject as eyes."""
    eyes = np.zeros_like(subject)
    for component in split_components(subject, 0.2):
        low, high = get_mask_bounds(component)
        sigma = max(1.5, 0.025 * float(np.sqrt(component.sum())))
        # A dark background would otherwise cancel the contrast of an eye near the silhouette.
        subject_lightness = np.where(component, lightness, lightness[component].mean())
        contrast = blur_values(subject_lightness, 2.5 * sigma) - blur_values(subject_lightness, sigma)
        contrast[compute_clearance(~component) < 1.5 * sigma] = 0
        contrast[round(low[1] + 0.6 * (high[1] - low[1])) :] = 0
        for _ in range(MAX_DARK_SPOT_COUNT):
            _, max_contrast, _, location = cv2.minMaxLoc(contrast)
            if max_contrast < MIN_DARK_SPOT_CONTRAST:
                break
            eyes |= fill_circle(np.array(location), 3 * sigma, eyes.shape)
            contrast[eyes] = 0
    eyes &= subject
    return eyes, dilate_mask(eyes, 0.05 * np.sqrt(subject.sum()))
