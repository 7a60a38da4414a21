"""Converts a composition from pixels to a doodle item."""

from dataclasses import dataclass, field

import numpy as np

from gridoodle.ai.drawing.composition import Composition, Element
from gridoodle.ai.drawing.curves import close_curve
from gridoodle.ai.drawing.paths import Subpath, create_polyline_subpath, format_subpath, measure_bounds
from gridoodle.doodles.data import AiData, Transform, VectorShape
from gridoodle.doodles.points import GRID_SIZE
from gridoodle.vision.arrays import FloatArray, Mask
from gridoodle.vision.masks import find_outlines, simplify_polyline


@dataclass(frozen=True)
class _Style:
    element_name: str
    fill: str | None
    stroke: str | None
    stroke_width: int
    is_behind_subject: bool


@dataclass
class _Batch:
    style: _Style
    subpaths: list[Subpath] = field(default_factory=list)
    bounds: list[tuple[FloatArray, FloatArray]] = field(default_factory=list)

    def intersects(self, low: FloatArray, high: FloatArray) -> bool:
        lows, highs = np.moveaxis(np.array(self.bounds), 1, 0)
        return bool(((lows < high) & (highs > low)).all(axis=1).any())


def encode_composition(composition: Composition) -> AiData:
    scene, elements = composition.scene, composition.elements
    scale = GRID_SIZE / scene.short_edge
    low, high = measure_bounds([layer for element in elements for layer in element.layers])
    grid_center = np.rint((low + high) / 2 / scene.size * GRID_SIZE)
    center = grid_center / GRID_SIZE * scene.size
    shapes = [
        VectorShape(
            path="".join(format_subpath((subpath - center) * scale) for subpath in batch.subpaths),
            fill=batch.style.fill,
            stroke=batch.style.stroke,
            stroke_width=batch.style.stroke_width,
            is_behind_subject=batch.style.is_behind_subject,
        )
        for batch in _batch_layers(elements, scale)
    ]
    is_occluded = any(element.is_behind_subject for element in elements)
    return AiData(
        type="ai",
        shapes=shapes,
        subject_path=_format_mask(composition.occluder, scene.size) if is_occluded else None,
        transform=Transform(x=int(grid_center[0]), y=int(grid_center[1]), scale=1, rotation=0),
    )


def _batch_layers(elements: list[Element], scale: float) -> list[_Batch]:
    """Merge the equal layers of a repeated motif into one shape wherever that cannot change what covers what."""
    batches: list[_Batch] = []
    for element in elements:
        for layer in element.layers:
            stroke_width = round(layer.stroke_width * scale)
            style = _Style(element.name, layer.fill, layer.stroke, stroke_width, element.is_behind_subject)
            bounds = measure_bounds([layer])
            batch = _find_batch(batches, style, bounds)
            if batch is None:
                batch = _Batch(style)
                batches.append(batch)
            batch.subpaths += layer.subpaths
            batch.bounds.append(bounds)
    return batches


def _find_batch(batches: list[_Batch], style: _Style, bounds: tuple[FloatArray, FloatArray]) -> _Batch | None:
    for index in reversed(range(len(batches))):
        if batches[index].style == style:
            return None if any(batch.intersects(*bounds) for batch in batches[index:]) else batches[index]
    return None


def _format_mask(mask: Mask, image_size: FloatArray) -> str:
    polygons = [simplify_polyline(outline + 0.5, 0.9, is_closed=True) for outline in find_outlines(mask)]
    subpaths = [create_polyline_subpath(close_curve(polygon) / image_size * GRID_SIZE) for polygon in polygons]
    return "".join(map(format_subpath, subpaths))
