from uuid import UUID

import numpy as np

from gridoodle.vision.detector import Detector
from gridoodle.vision.fallback_shapes import FALLBACK_KINDS, create_fallback_outline
from gridoodle.vision.schemas import Cutout


async def create_cutout(detector: Detector, photo_id: UUID, image_content: bytes) -> Cutout:
    return create_fallback_cutout(photo_id, 1, 1)


def create_fallback_cutout(photo_id: UUID, width: int, height: int) -> Cutout:
    kind = FALLBACK_KINDS[photo_id.int % len(FALLBACK_KINDS)]
    size = np.array([width, height], dtype=np.float64)
    outline = create_fallback_outline(kind, size, np.random.default_rng(photo_id.int))
    return Cutout(kind=kind, outline=np.rint(outline / size * 4096).astype(int).tolist())
