"""Recipe steps that place single motifs. Lengths are in `Scene.unit`; `draw` returns False when it does not fit."""

from itertools import cycle, islice
from typing import Literal

import numpy as np
from pydantic import BaseModel

from gridoodle.ai.drawing.composition import Composition, Placement
from gridoodle.ai.drawing.curves import measure_length, sample_pixels
from gridoodle.ai.drawing.paths import measure_bounds
from gridoodle.ai.drawing.targets import Setting
from gridoodle.vision.arrays import FloatArray, Mask
from gridoodle.vision.image import blur_values
from gridoodle.vision.masks import compute_clearance, compute_distance_to, fill_polygon

MIN_FIGURE_SIZE = 21
MAX_FIGURE_SIZE = 42
MAX_FIGURE_SIZE_ON_SUBJECT = 27
MAX_CLUSTER_MOTIF_SIZE = 19
MIN_CLUSTER_COUNT = 3
SEARCH_STRIDE = 4


class FigureStep(BaseModel, extra="forbid"):
    """One large motif in the free space nearest to the stroke, sized like the stroke."""

    type: Literal["figure"]
    motif: str

    def draw(self, composition: Composition) -> bool:
        for placement in self._rank_placements(composition):
            layers = composition.move_into_frame(composition.create_sticker(self.motif, placement), placement.size)
            if composition.add_element(self.motif, layers, min_visible_fraction=0.9, max_protected_fraction=1):
                return True
        return False

    def _rank_placements(self, composition: Composition) -> list[Placement]:
        """Return the lowest-cost placement for each of several sizes, in order of cost."""
        target, scene = composition.target, composition.scene
        extent = 0.7 * target.stroke.size.max() + 0.35 * target.stroke.size.min()
        max_size = MAX_FIGURE_SIZE_ON_SUBJECT if target.is_on_subject else MAX_FIGURE_SIZE
        full_size = np.clip(extent, MIN_FIGURE_SIZE * target.scene.unit, max_size * target.scene.unit)
        positions = _list_pixels(np.ones_like(scene.subject))
        distance_costs = np.linalg.norm(positions - target.stroke.center, axis=1) / full_size
        eye_clearances = sample_pixels(compute_clearance(scene.eyes), positions)
        prominence_clearances = sample_pixels(compute_distance_to(scene.prominence > 0.9), positions)
        pixel_costs = 8.0 * target.protected_area + (0.6 if target.is_on_subject else 3.0) * scene.subject
        rotation = composition.random.uniform(-0.16, 0.16)
        candidates = []
        for scale in (1, 0.8, 0.62, 0.4):
            size = scale * full_size
            overlap_costs = blur_values(
                pixel_costs[::SEARCH_STRIDE, ::SEARCH_STRIDE], size / (3.5 * SEARCH_STRIDE)
            ).ravel()
            clearance_costs = 0.6 * (prominence_clearances < 0.5 * size) + 100 * (eye_clearances < 0.58 * size)
            costs = distance_costs + overlap_costs + clearance_costs + 0.8 * (1 - scale) + 4 * (1 - scale) ** 2
            position = positions[costs.argmin()]
            # Motifs face right, so one in the right half is mirrored to look into the photo.
            candidates.append((costs.min(), Placement(position, size, rotation, position[0] > scene.size[0] / 2)))
        return [placement for _, placement in sorted(candidates, key=lambda candidate: candidate[0])]


class EndStep(BaseModel, extra="forbid"):
    """A motif at the end of the guide, or at both ends. With `max_pitch` it faces the direction of travel."""

    type: Literal["end"]
    motif: str
    size: float
    is_at_both_ends: bool = False
    max_pitch: float | None = None
    # The distance from the end of the guide to the motif's centre, as a multiple of its size.
    offset: float = 0.35

    def draw(self, composition: Composition) -> bool:
        [curve] = composition.create_curves()
        max_size = self.size * composition.unit
        size = float(np.clip(0.34 * measure_length(curve), 0.6 * max_size, max_size))
        curves = [curve[::-1], curve] if self.is_at_both_ends else [curve]
        return all(self._add_at_end(composition, directed_curve, size) for directed_curve in curves)

    def _add_at_end(self, composition: Composition, curve: FloatArray, size: float) -> bool:
        delta_x, delta_y = curve[-1] - curve[max(0, len(curve) - round(0.4 * size) - 2)]
        angle = float(np.arctan2(delta_y, delta_x))
        for scale in (1, 0.75):
            position = curve[-1] + self.offset * scale * size * np.array([np.cos(angle), np.sin(angle)])
            placement = Placement(position, scale * size, composition.random.uniform(-0.1, 0.1))
            if self.max_pitch is not None:
                placement = Placement.create_heading(position, scale * size, angle, self.max_pitch)
            layers = composition.move_into_frame(composition.create_sticker(self.motif, placement), size)
            if self.is_at_both_ends:
                is_added = composition.add_element(self.motif, layers, min_visible_fraction=0.1)
            else:
                # A single motif is the drawing's main figure, so the subject never hides it.
                is_added = composition.add_element(self.motif, layers, is_in_front=True, max_protected_fraction=0.02)
            if is_added:
                return True
        return False


class ClusterStep(BaseModel, extra="forbid"):
    """Motifs of decreasing size that fill a closed guide from its centre."""

    type: Literal["cluster"]
    motifs: list[str]
    max_count: int = 9

    def draw(self, composition: Composition) -> bool:
        [curve] = composition.create_curves()
        area = fill_polygon(curve, composition.painted_area.shape)
        max_size = min(0.6 * np.sqrt(area.sum()), MAX_CLUSTER_MOTIF_SIZE * composition.unit)
        positions = _list_pixels(area)
        center_distances = np.linalg.norm((positions - curve.mean(axis=0)) / np.ptp(curve, axis=0), axis=1)
        for name, size in zip(cycle(self.motifs), max_size * np.geomspace(1, 0.45, self.max_count), strict=False):
            obstacles = composition.painted_area | composition.target.protected_area | composition.occluder
            is_free = sample_pixels(compute_clearance(obstacles), positions) > 0.54 * size
            if is_free.any():
                position = positions[is_free][center_distances[is_free].argmin()]
                placement = Placement(position, size, composition.random.uniform(-0.3, 0.3))
                composition.add_element(name, composition.create_sticker(name, placement))
        return len(composition.elements) >= MIN_CLUSTER_COUNT


class ScatterStep(BaseModel, extra="forbid"):
    """Small motifs spread evenly through the free space around what is already drawn."""

    type: Literal["scatter"]
    motifs: list[str]
    count: int = 5
    size: float = 8.5
    max_distance: float = 4

    def draw(self, composition: Composition) -> bool:
        target, scene, unit = composition.target, composition.scene, composition.unit
        obstacles = composition.painted_area | target.protected_area
        if Setting.HEAD in target.settings or not target.is_on_subject:
            obstacles |= scene.subject
        low, high = measure_bounds([layer for element in composition.elements for layer in element.layers])
        max_size = float(np.clip(0.27 * (high - low).max(), 0.6 * self.size * unit, self.size * unit))
        positions = _list_pixels(
            compute_distance_to(composition.painted_area) < max_size / 2 + self.max_distance * unit
        )
        clearances = sample_pixels(compute_clearance(obstacles), positions)
        flatness = 1 - 0.8 * sample_pixels(scene.prominence, positions)
        separations = np.full(len(positions), float(scene.size.max()))
        sizes = max_size * np.resize([1, 0.75, 0.9, 0.65, 0.8], self.count)
        for name, size in zip(islice(cycle(self.motifs), self.count), sizes, strict=True):
            # The position farthest from the earlier ones, with some noise, gives an even but irregular spread.
            scores = separations * flatness * composition.random.uniform(0.8, 1, len(positions))
            scores[(clearances < 0.55 * size + unit) | (separations < 1.3 * max_size)] = 0
            if scores.any():
                position = positions[scores.argmax()]
                placement = Placement(position, size, composition.random.uniform(-0.3, 0.3))
                composition.add_element(name, composition.create_sticker(name, placement))
                separations = np.minimum(separations, np.linalg.norm(positions - position, axis=1))
        return True


def _list_pixels(mask: Mask) -> FloatArray:
    return np.argwhere(mask[::SEARCH_STRIDE, ::SEARCH_STRIDE])[:, ::-1].astype(np.float64) * SEARCH_STRIDE
