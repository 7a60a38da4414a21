from dataclasses import dataclass
from typing import Protocol

import numpy as np

from gridoodle.vision.arrays import FloatArray, RgbImage


@dataclass(frozen=True)
class Face:
    """A face in the pixel coordinates of the analyzed image. `size` is the side of its box, eyebrows to chin."""

    center: FloatArray
    size: float
    left_eye: FloatArray
    right_eye: FloatArray
    mouth: FloatArray

    @property
    def eye_center(self) -> FloatArray:
        return (self.left_eye + self.right_eye) / 2

    @property
    def is_frontal(self) -> bool:
        return bool(np.linalg.norm(self.right_eye - self.left_eye) > 0.32 * self.size)

    @property
    def rotation(self) -> float:
        """Clockwise roll in radians. `left_eye` is the eye on the viewer's left."""
        delta_x, delta_y = self.right_eye - self.left_eye
        return float(np.arctan2(delta_y, delta_x))


class Detector(Protocol):
    """The neural network inference behind cut-outs and AI doodles. It is pickled to reach the worker process."""

    def detect_faces(self, image: RgbImage) -> list[Face]: ...

    def segment_subject(self, image: RgbImage) -> FloatArray:
        """Return the probability that each pixel belongs to a person or a similar subject."""
        ...
