from dataclasses import dataclass

import cv2
import numpy as np

from gridoodle.vision.detector import Face


@dataclass(frozen=True)
class FakeDetector:
    """Reports the given geometry. Positions are fractions of the image; face sizes are fractions of its short edge."""

    faces: tuple[tuple[float, float, float, float], ...] = ()  # x, y, size, rotation
    subject_ellipses: tuple[tuple[float, float, float, float], ...] = ()  # x, y, x radius, y radius

    def detect_faces(self, image):
        height, width = image.shape[:2]
        return [
            create_face(x * width, y * height, size * min(width, height), rotation)
            for x, y, size, rotation in self.faces
        ]

    def segment_subject(self, image):
        height, width = image.shape[:2]
        probabilities = np.zeros((height, width))
        for x, y, radius_x, radius_y in self.subject_ellipses:
            ellipse = ((x * width, y * height), (2 * radius_x * width, 2 * radius_y * height), 0)
            cv2.ellipse(probabilities, ellipse, 1, cv2.FILLED)
        return probabilities


def create_face(x, y, size, rotation=0.0):
    center = np.array([x, y])
    axes = size * np.array([[np.cos(rotation), np.sin(rotation)], [-np.sin(rotation), np.cos(rotation)]])
    left_eye, right_eye, mouth = center + np.array([(-0.21, -0.22), (0.21, -0.22), (0, 0.22)]) @ axes
    return Face(center, size, left_eye, right_eye, mouth)
