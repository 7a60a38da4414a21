"""Recipe steps that draw along the guide. Lengths are in `Scene.unit`; `draw` returns False when it does not fit."""

from itertools import pairwise
from typing import Literal

import numpy as np
from pydantic import BaseModel

from gridoodle.ai.drawing.colors import DARK_INK, LIGHT_INK, choose_ink
from gridoodle.ai.drawing.composition import Composition, Placement
from gridoodle.ai.drawing.curves import (
    compute_normals,
    interpolate_points,
    is_closed,
    measure_length,
    sample_pixels,
    smooth_curve,
)
from gridoodle.ai.drawing.paths import Layer, Subpath, create_polyline_subpath, create_smooth_subpath
from gridoodle.doodles.data import Color
from gridoodle.vision.arrays import FloatArray

OUTLINE_WIDTH = 0.36
BORDER_WIDTH = 0.6
MAX_SEGMENT_COUNT = 90
MIN_DRAWN_FRACTION = 0.55


class LineStep(BaseModel, extra="forbid"):
    """A solid line, dashes or rays. Without `color` its ink contrasts with the photo; with it, it has an outline."""

    type: Literal["line"]
    style: Literal["solid", "dashed", "rays"] = "solid"
    color: Color | None = None
    width: float = 0.8
    # `offset` is perpendicular to the guide, and `shift` is to the right.
    offset: float = 0
    shift: float = 0
    is_required: bool = True

    def draw(self, composition: Composition) -> bool:
        unit = composition.unit
        curves = [curve + np.array([self.shift * unit, 0]) for curve in composition.create_curves(self.offset)]
        casing_width = (self.width + 2 * OUTLINE_WIDTH) * unit
        clearance = casing_width + (7 * unit if self.style == "rays" else 0)
        runs = [run for curve in curves for run in composition.split_around_obstacles(curve, clearance)]
        length = sum(map(measure_length, runs))
        if length <= MIN_DRAWN_FRACTION * sum(map(measure_length, curves)):
            return not self.is_required
        spacing = max(2.2 * unit, length / MAX_SEGMENT_COUNT)
        subpaths = [subpath for run in runs for subpath in self._create_subpaths(run, spacing, unit)]
        color, casing = choose_ink(sample_pixels(composition.scene.lightness, np.concatenate(runs)))
        if self.color:
            color, casing = self.color, DARK_INK if color == DARK_INK or casing else None
        layers = [Layer(subpaths, None, casing, casing_width)] if casing else []
        layers.append(Layer(subpaths, None, color, self.width * unit * (0.8 if color == DARK_INK else 1)))
        return composition.add_element("line", layers, min_visible_fraction=0.3) or not self.is_required

    def _create_subpaths(self, run: FloatArray, spacing: float, unit: float) -> list[Subpath]:
        if self.style == "solid":
            return [create_smooth_subpath(run, spacing)]
        mark_count = max(1, round(measure_length(run) / (2 * spacing)))
        indexes = np.linspace(0, len(run) - 1, 2 * mark_count + 1).astype(int)
        if self.style == "dashed":
            dashes = zip(indexes[:-1:2], indexes[1::2], strict=True)
            return [create_smooth_subpath(run[start : end + 1], np.inf) for start, end in dashes]
        normals = compute_normals(run)
        return [
            create_polyline_subpath(run[index] + np.outer((-1, 1), normals[index]) * unit * (1.2, 2.8)[ray_index % 2])
            for ray_index, index in enumerate(indexes[1::2])
        ]


class RibbonStep(BaseModel, extra="forbid"):
    """Parallel bands of colour, outermost first. `taper` is the width at the start, relative to the end."""

    type: Literal["ribbon"]
    colors: list[Color]
    taper: float = 1
    max_width: float

    def draw(self, composition: Composition) -> bool:
        unit = composition.unit
        [curve] = composition.create_curves()
        width = min(0.17 * measure_length(curve), self.max_width * unit)
        curve = smooth_curve(curve, 0.6 * width)
        offsets = compute_normals(curve) * width * np.linspace(self.taper, 1, len(curve))[:, None]
        spacing = max(3 * unit, measure_length(curve) / 24)
        fractions = np.linspace(0.5, -0.5, len(self.colors) + 1)
        edges = [create_smooth_subpath(curve + fraction * offsets, spacing) for fraction in fractions]
        outline = [_join_edges(edges[0], edges[-1])]
        layers = [
            Layer(outline, None, LIGHT_INK, (OUTLINE_WIDTH + 2 * BORDER_WIDTH) * unit),
            # Each band extends under the next one, so that antialiasing leaves no seam between them.
            *(Layer([_join_edges(edge, edges[-1])], color) for edge, color in zip(edges, self.colors, strict=False)),
            Layer(outline, None, DARK_INK, 1.2 * OUTLINE_WIDTH * unit),
        ]
        return composition.add_element("ribbon", layers, max_protected_fraction=0.02)


class RepeatStep(BaseModel, extra="forbid"):
    """Motifs at regular intervals. `spacing` and `offset` (upward or outward) are multiples of the motif's size."""

    type: Literal["repeat"]
    motifs: list[str]
    size: float
    spacing: float = 1.3
    offset: float = 0
    guide_offset: float = 0
    # "normal" is perpendicular to the guide, "heading" faces along it, and "leaf" branches off it.
    orientation: Literal["upright", "normal", "heading", "leaf"] = "upright"
    is_alternating: bool = False
    size_variation: float = 0.15
    growth: float = 0
    min_count: int = 3
    max_count: int = 14
    max_overlap: float = 0.3

    def draw(self, composition: Composition) -> bool:
        curves = composition.create_curves(self.guide_offset)
        length = sum(map(measure_length, curves))
        size = min(self.size * composition.unit, max(length / 4, 0.6 * self.size * composition.unit))
        spacing = max(self.spacing * size, length / self.max_count)
        results: list[bool] = []
        for curve in curves:
            count = max(1, round(measure_length(curve) / spacing))
            bounds = np.linspace(0, 1, count + 1) if is_closed(curve) else np.linspace(0.02, 0.98, count + 1)
            for start, end in pairwise(bounds):
                before, position, after = interpolate_points(curve, np.linspace(start, end, 5)[1:4])
                scale = 1 + self.growth * (start + end - 1) / 2
                is_added = self._add_motif(composition, len(results), position, after - before, size * scale)
                is_hidden = sample_pixels(composition.occluder, position)
                if is_added or not is_hidden:
                    results.append(is_added)
        return sum(results) >= max(self.min_count, MIN_DRAWN_FRACTION * len(results))

    def _add_motif(
        self, composition: Composition, index: int, position: FloatArray, tangent: FloatArray, size: float
    ) -> bool:
        angle = float(np.arctan2(tangent[1], tangent[0]))
        side = -1 if self.is_alternating and index % 2 else 1
        size *= 1 + composition.random.uniform(-1, 1) * self.size_variation
        position = position + side * self.offset * size * np.array([np.sin(angle), -np.cos(angle)])
        match self.orientation:
            case "upright":
                placement = Placement(position, size, composition.random.uniform(-0.25, 0.25))
            case "normal":
                placement = Placement(position, size, angle + composition.random.uniform(-0.06, 0.06))
            case "heading":
                placement = Placement.create_heading(position, size, angle, max_pitch=0.5)
            case "leaf":
                placement = Placement(position, size, angle - side * 0.95)
        name = self.motifs[index % len(self.motifs)]
        layers = composition.move_into_frame(composition.create_sticker(name, placement), 0.4 * size)
        return composition.add_element(name, layers, min_visible_fraction=0.4, max_overlap_fraction=self.max_overlap)


def _join_edges(outer_edge: Subpath, inner_edge: Subpath) -> Subpath:
    end_cap = create_polyline_subpath(np.array([outer_edge[-1, -1], inner_edge[-1, -1]]))
    start_cap = create_polyline_subpath(np.array([inner_edge[0, 0], outer_edge[0, 0]]))
    return np.concatenate([outer_edge, end_cap, inner_edge[::-1, ::-1], start_cap])
