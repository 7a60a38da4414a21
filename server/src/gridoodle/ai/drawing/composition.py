"""Collects the elements of one variant. Every element passes through `add_element`, which enforces the constraints."""

from dataclasses import dataclass
from itertools import count
from typing import Self

import numpy as np

from gridoodle.ai.drawing.artwork import MOTIF_SIZE, create_sticker
from gridoodle.ai.drawing.colors import choose_accents
from gridoodle.ai.drawing.curves import create_rotation, sample_pixels, split_curve
from gridoodle.ai.drawing.guides import Guide, create_guide_curves
from gridoodle.ai.drawing.paths import Layer, measure_bounds, rasterize_layers
from gridoodle.ai.drawing.targets import Target
from gridoodle.vision.arrays import FloatArray, Mask
from gridoodle.vision.masks import compute_clearance, dilate_mask

# In pixels. It absorbs the rounding of rasterized footprints and of the encoded coordinates.
SAFETY_MARGIN = 2
MAX_HIDDEN_FRACTION = 0.55
# A frame needs most of its length to be recognized.
MAX_HIDDEN_FRAME_FRACTION = 0.25


@dataclass(frozen=True)
class Element:
    name: str
    layers: list[Layer]
    is_behind_subject: bool


@dataclass(frozen=True)
class Placement:
    position: FloatArray
    size: float
    rotation: float = 0
    is_mirrored: bool = False

    @classmethod
    def create_heading(cls, position: FloatArray, size: float, angle: float, max_pitch: float) -> Self:
        """Face towards `angle`. A motif that heads left is mirrored, so that it is never upside down."""
        is_mirrored = bool(np.cos(angle) < 0)
        pitch = float(np.clip(np.arcsin(np.sin(angle)), -max_pitch, max_pitch))
        return cls(position, size, -pitch if is_mirrored else pitch, is_mirrored)


class Composition:
    def __init__(self, target: Target, guide: Guide, is_behind_subject: bool, random: np.random.Generator) -> None:
        self.target = target
        self.scene = target.scene
        self.unit = target.scene.unit
        self.random = random
        self.elements: list[Element] = []
        self.painted_area = np.zeros_like(self.scene.subject)
        self._guide = guide
        # What hides the elements that pass behind the subject.
        self.occluder = self._choose_occluder() if is_behind_subject else np.zeros_like(self.scene.subject)
        self._accents = choose_accents(self.scene.hue_histogram)
        self._accent_indexes = count()
        self._occluder_area = dilate_mask(self.occluder, SAFETY_MARGIN)
        self._eye_area = dilate_mask(self.scene.eyes, SAFETY_MARGIN)
        self._unoccluded_eye_area = dilate_mask(self.scene.eyes & ~self.occluder, SAFETY_MARGIN)

    def create_curves(self, offset: float = 0) -> list[FloatArray]:
        return create_guide_curves(self._guide, self.target, offset * self.unit)

    def add_element(
        self,
        name: str,
        layers: list[Layer],
        *,
        is_in_front: bool = False,
        min_visible_fraction: float = 0.5,
        max_protected_fraction: float = 0.1,
        max_overlap_fraction: float = 1,
    ) -> bool:
        """Add the element and return True, unless it leaves the frame, covers an eye or exceeds a limit.

        The limits are the fraction of the element that the occluder leaves visible, and the fractions of its visible
        part that lie on `Target.protected_area` and on earlier elements.
        """
        low, high = measure_bounds(layers)
        if (low < SAFETY_MARGIN / 2).any() or (high > self.scene.size - SAFETY_MARGIN / 2).any():
            return False
        footprint = rasterize_layers(layers, self.painted_area.shape)
        visible = footprint if is_in_front else footprint & ~self.occluder
        footprint_area, visible_area = np.count_nonzero(footprint), np.count_nonzero(visible)
        if (
            (footprint & (self._eye_area if is_in_front else self._unoccluded_eye_area)).any()
            or visible_area <= min_visible_fraction * footprint_area
            or np.count_nonzero(visible & self.target.protected_area) > max_protected_fraction * visible_area
            or np.count_nonzero(visible & self.painted_area) > max_overlap_fraction * visible_area
        ):
            return False
        is_occluded = not is_in_front and bool((footprint & self._occluder_area).any())
        self.elements.append(Element(name, layers, is_behind_subject=is_occluded))
        self.painted_area |= visible
        return True

    def create_sticker(self, name: str, placement: Placement) -> list[Layer]:
        """Each call advances to the next accent colour, so that repeated motifs differ."""
        index = next(self._accent_indexes)
        accents = [self._accents[(index + step) % len(self._accents)] for step in (0, 2)]
        scale = np.diag([-1 if placement.is_mirrored else 1, 1]) * placement.size / MOTIF_SIZE
        return create_sticker(name, scale @ create_rotation(placement.rotation), placement.position, accents, self.unit)

    def move_into_frame(self, layers: list[Layer], max_distance: float) -> list[Layer]:
        low, high = measure_bounds(layers)
        shift = np.maximum(SAFETY_MARGIN - low, 0) - np.maximum(high - self.scene.size + SAFETY_MARGIN, 0)
        shift = np.clip(shift, -max_distance, max_distance)
        return [layer.translate(shift) for layer in layers]

    def split_around_obstacles(self, curve: FloatArray, width: float) -> list[FloatArray]:
        """Return the parts of `curve` where a line of `width` stays inside the frame and off every visible face."""
        faces = self.scene.face_area & ~self.occluder
        is_clear = sample_pixels(compute_clearance(faces), curve) > width / 2 + 2 * SAFETY_MARGIN
        return split_curve(curve, is_clear, round(3 * self.unit) + 3)

    def _choose_occluder(self) -> Mask:
        """Return the subject, unless it would hide most of the guide, as it does for a stroke drawn on it."""
        subject = self.scene.subject
        if self._guide is Guide.NONE:
            is_hidden = self.target.is_on_subject and not self.target.heads
        else:
            curves = self.create_curves(offset=2 if self._guide is Guide.OUTLINE else 0)
            hidden_count = sum(sample_pixels(subject, curve).sum() for curve in curves)
            max_fraction = (
                MAX_HIDDEN_FRAME_FRACTION if self._guide in (Guide.LOOP, Guide.OUTLINE) else MAX_HIDDEN_FRACTION
            )
            is_hidden = hidden_count > max_fraction * sum(map(len, curves))
        occluder = np.zeros_like(subject) if is_hidden else subject
        return occluder if self.target.enclosed_object is None else occluder | self.target.enclosed_object
