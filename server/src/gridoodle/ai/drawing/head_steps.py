"""Recipe steps that attach motifs to heads. `draw` returns False when the step does not fit."""

from itertools import product
from typing import Literal

import numpy as np
from pydantic import BaseModel

from gridoodle.ai.drawing.composition import Composition, Placement
from gridoodle.ai.drawing.curves import create_rotation
from gridoodle.ai.drawing.heads import Head
from gridoodle.vision.detector import Face

# In `Scene.unit`.
MIN_HEADWEAR_WIDTH = 15
MIN_HEADWEAR_SCALE = 0.72


class HeadwearStep(BaseModel, extra="forbid"):
    """A motif that fits and tilts with each head. Near the top of the frame it moves down, tilts aside and shrinks."""

    type: Literal["headwear"]
    motif: str
    # The largest rotation around the head, in radians. It is 0 for a motif that must be symmetric.
    max_tilt: float = 0

    def draw(self, composition: Composition) -> bool:
        results = [self._add_to_head(composition, head) for head in composition.target.heads]
        return any(results)

    def _add_to_head(self, composition: Composition, head: Head) -> bool:
        for placement in self._rank_placements(head, composition.unit):
            layers = composition.move_into_frame(
                composition.create_sticker(self.motif, placement), 0.04 * placement.size
            )
            if composition.add_element(self.motif, layers, is_in_front=True, max_protected_fraction=1):
                return True
        return False

    def _rank_placements(self, head: Head, unit: float) -> list[Placement]:
        """Return placements in order of their deviation from the full size on top of the head."""
        width = max(head.width, min(MIN_HEADWEAR_WIDTH * unit, 1.7 * head.width))
        tilts = np.unique(np.linspace(-self.max_tilt, self.max_tilt, 5))
        candidates = []
        for scale, depth_fraction, tilt in product(np.linspace(1, MIN_HEADWEAR_SCALE, 3), np.linspace(0, 1, 4), tilts):
            cost = 3 * (1 - scale) + 0.6 * depth_fraction + 0.9 * abs(tilt) + 0.5 * abs(head.rotation + tilt)
            anchor = head.get_anchor(depth_fraction * head.max_depth, tilt)
            candidates.append((cost, Placement(anchor, scale * width, head.rotation + tilt)))
        return [placement for _, placement in sorted(candidates, key=lambda candidate: candidate[0])]


class FacePairStep(BaseModel, extra="forbid"):
    """A mirrored pair of motifs on each frontal face. `offset` from its middle and `size` are multiples of the face."""

    type: Literal["face_pair"]
    motif: str
    offset: tuple[float, float]
    size: float
    is_behind_subject: bool = False
    is_required: bool = False
    # In `Scene.unit`.
    min_face_size: float = 0

    def draw(self, composition: Composition) -> bool:
        faces = [head.face for head in composition.target.heads if head.face and head.face.is_frontal]
        min_size = self.min_face_size * composition.unit
        results = [self._add_to_face(composition, face) for face in faces if face.size >= min_size]
        return any(results) or not self.is_required

    def _add_to_face(self, composition: Composition, face: Face) -> bool:
        if self.is_behind_subject and not composition.occluder.any():
            return False
        layers = []
        for side in (-1, 1):
            offset = np.multiply(self.offset, (side, 1)) * face.size @ create_rotation(face.rotation)
            position = (face.eye_center + face.mouth) / 2 + offset
            placement = Placement(position, self.size * face.size, face.rotation, is_mirrored=side < 0)
            layers += composition.create_sticker(self.motif, placement)
        return composition.add_element(
            self.motif, layers, is_in_front=not self.is_behind_subject, max_protected_fraction=1
        )
