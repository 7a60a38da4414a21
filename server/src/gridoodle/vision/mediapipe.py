"""MediaPipe's selfie segmentation and full-range face detection models, run by OpenCV's DNN module."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np

from gridoodle.vision.arrays import FloatArray, RgbImage
from gridoodle.vision.detector import Face

SEGMENTATION_INPUT_SIZE = 256
FACE_INPUT_SIZE = 192
FACE_ANCHOR_STRIDE = 4
MIN_FACE_SCORE = 0.55
# False detections are mostly small textures, which only the tiles resolve.
MIN_TILE_FACE_SCORE = 0.68
MAX_FACE_OVERLAP = 0.2
TILE_FRACTION = 0.6


@dataclass(frozen=True)
class MediaPipeDetector:
    segmentation_model_path: Path
    face_model_path: Path

    def detect_faces(self, image: RgbImage) -> list[Face]:
        """Search the whole image and four overlapping tiles, because the model misses faces below 10% of its input."""
        height, width = image.shape[:2]
        tile_height, tile_width = round(height * TILE_FRACTION), round(width * TILE_FRACTION)
        candidates = self._detect_in_tile(image, 0, 0)
        for top in (0, height - tile_height):
            for left in (0, width - tile_width):
                tile = image[top : top + tile_height, left : left + tile_width]
                detections = self._detect_in_tile(tile, left, top)
                # A tile can truncate a face, so a detection in the whole image takes precedence.
                candidates += [(score / 2, face) for score, face in detections if score > MIN_TILE_FACE_SCORE]
        boxes = [[*(face.center - face.size / 2), face.size, face.size] for _, face in candidates]
        indexes = cv2.dnn.NMSBoxes(boxes, [score for score, _ in candidates], 0, MAX_FACE_OVERLAP)
        return [candidates[index][1] for index in indexes]

    def segment_subject(self, image: RgbImage) -> FloatArray:
        """Average the image and its mirror image, so that unstable regions get an intermediate probability."""
        return (self._segment(image) + self._segment(image[:, ::-1])[:, ::-1]) / 2

    def _segment(self, image: RgbImage) -> FloatArray:
        network = _load_network(self.segmentation_model_path)
        resized = cv2.resize(image, (SEGMENTATION_INPUT_SIZE,) * 2, interpolation=cv2.INTER_AREA)
        network.setInput(cv2.dnn.blobFromImage(resized, 1 / 255))
        probabilities = network.forward().reshape(SEGMENTATION_INPUT_SIZE, SEGMENTATION_INPUT_SIZE)
        return cv2.resize(probabilities, (image.shape[1], image.shape[0])).astype(np.float64)

    def _detect_in_tile(self, tile: RgbImage, left: int, top: int) -> list[tuple[float, Face]]:
        side = max(tile.shape[:2])
        square = np.pad(tile, ((0, side - tile.shape[0]), (0, side - tile.shape[1]), (0, 0)))
        resized = cv2.resize(square, (FACE_INPUT_SIZE,) * 2, interpolation=cv2.INTER_AREA)
        network = _load_network(self.face_model_path)
        network.setInput(cv2.dnn.blobFromImage(resized, 1 / 127.5, mean=(127.5,) * 3))
        logits, regressors = sorted(network.forward(network.getUnconnectedOutLayersNames()), key=np.size)
        scores = 1 / (1 + np.exp(-np.clip(logits.ravel(), -50, 50)))
        # Each anchor regresses 8 pairs: the box's centre and size, both eyes, the nose, the mouth and both ears.
        pairs = regressors.reshape(-1, 8, 2).astype(np.float64)
        scale = side / FACE_INPUT_SIZE
        detections = []
        for index in np.flatnonzero(scores > MIN_FACE_SCORE):
            row, column = divmod(int(index), FACE_INPUT_SIZE // FACE_ANCHOR_STRIDE)
            anchor = (np.array([column, row]) + 0.5) * FACE_ANCHOR_STRIDE
            center, _, left_eye, right_eye, _, mouth, *_ = (pairs[index] + anchor) * scale + (left, top)
            face = Face(center, float(pairs[index, 1, 0] * scale), left_eye, right_eye, mouth)
            detections.append((float(scores[index]), face))
        return detections


@cache
def _load_network(model_path: Path) -> cv2.dnn.Net:
    return cv2.dnn.readNetFromTFLite(str(model_path))
