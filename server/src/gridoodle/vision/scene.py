from dataclasses import dataclass

import numpy as np

from gridoodle.vision.arrays import FloatArray, Mask, RgbImage
from gridoodle.vision.detector import Detector, Face
from gridoodle.vision.face_masks import estimate_animal_faces, mark_faces
from gridoodle.vision.image import blur_values, convert_to_hsv, convert_to_lab, get_size
from gridoodle.vision.regions import Region, find_regions
from gridoodle.vision.subject import segment_with_model, segment_with_saliency

EDGE_CONTRAST_RANGE = (3.5, 5)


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
    sharp_edges: Mask
    hue_histogram: FloatArray

    @property
    def size(self) -> FloatArray:
        return get_size(self.image)

    @property
    def short_edge(self) -> float:
        return float(self.size.min())

    @property
    def unit(self) -> float:
        """1% of the photo's typical edge, in pixels. Layout lengths are multiples of it."""
        return min(float(np.sqrt(self.size.prod())), 1.3 * self.short_edge) / 100


def analyze_scene(image: RgbImage, detector: Detector) -> Scene:
    faces = detector.detect_faces(image)
    lightness = convert_to_lab(image)[..., 0]
    eyes, face_area = mark_faces(faces, lightness.shape)
    subject = segment_with_model(image, detector, faces)
    if subject is not None:
        if not faces:
            eyes, face_area = estimate_animal_faces(lightness, subject)
        face_area &= subject
    elif not faces:
        subject = segment_with_saliency(image)
    if subject is None:
        subject = np.zeros_like(eyes)
    return Scene(
        image=image,
        faces=faces,
        subject=subject,
        eyes=eyes,
        face_area=face_area | eyes,
        regions=find_regions(image, subject),
        lightness=lightness,
        prominence=_compute_prominence(lightness),
        sharp_edges=_find_sharp_edges(lightness),
        hue_histogram=_compute_hue_histogram(image, subject),
    )


def _compute_prominence(lightness: FloatArray) -> FloatArray:
    local_contrast = np.abs(blur_values(lightness, 2) - blur_values(lightness, 14))
    return np.minimum(blur_values(local_contrast, 6) / 16, 1)


def _find_sharp_edges(lightness: FloatArray) -> Mask:
    """The threshold is lower in a photo that is soft throughout."""
    contrast = np.abs(lightness - blur_values(lightness, 2))
    return np.asarray(contrast > np.clip(np.quantile(contrast, 0.97), *EDGE_CONTRAST_RANGE))


def _compute_hue_histogram(image: RgbImage, subject: Mask) -> FloatArray:
    """Return one bin per degree of hue. Vivid pixels count most, and the subject's count threefold."""
    hue, saturation, value = np.moveaxis(convert_to_hsv(image), -1, 0)
    weights = (saturation * value) ** 3 * (1 + 2 * subject)
    return np.histogram(hue, bins=360, range=(0, 360), weights=weights)[0].astype(np.float64)
