"""Loads the SVG files in motifs/ and turns them into stickers.

A motif is centred on the origin, about MOTIF_SIZE units across, and faces right. The origin of headwear is the top of
a head that is MOTIF_SIZE units wide. The classes `accent` and `second-accent` mark fills that follow the photo.
"""

from dataclasses import dataclass, replace
from functools import cache
from math import ceil, pi
from pathlib import Path

import numpy as np
import svgelements

from gridoodle.ai.drawing.colors import DARK_INK, LIGHT_INK
from gridoodle.ai.drawing.paths import Layer, Subpath, convert_to_cubic, rasterize_layers
from gridoodle.vision.arrays import FloatArray

MOTIF_DIRECTORY = Path(__file__).parent / "motifs"
MOTIF_SIZE = 100
ACCENT_CLASSES = ("accent", "second-accent")


@dataclass(frozen=True)
class MotifPart:
    layer: Layer
    accent_index: int | None
    # A part that lies within earlier parts needs no border, which keeps the result small.
    is_on_silhouette: bool


def create_sticker(name: str, matrix: FloatArray, position: FloatArray, accents: list[str], unit: float) -> list[Layer]:
    """Transform the motif, and put a white border behind its dark outline, so that it contrasts with any photo."""
    scale = float(np.sqrt(abs(np.linalg.det(matrix))))
    border_width = float(np.clip(4 * scale, 0.45 * unit, 0.9 * unit))
    layers = []
    silhouettes: dict[float, list[Subpath]] = {}
    for part in load_motif(name):
        subpaths = [subpath @ matrix + position for subpath in part.layer.subpaths]
        stroke_width = part.layer.stroke_width * scale
        if part.layer.stroke == DARK_INK:
            # Outlines vary less than the motif's size, so that all motifs have a similar line weight.
            stroke_width = float(np.clip(stroke_width, 0.3 * unit, 0.85 * unit if part.layer.fill else np.inf))
        fill = part.layer.fill if part.accent_index is None else accents[part.accent_index]
        layers.append(replace(part.layer, subpaths=subpaths, fill=fill, stroke_width=stroke_width))
        if part.is_on_silhouette and part.layer.stroke == DARK_INK:
            silhouettes.setdefault(stroke_width + 2 * border_width, []).extend(subpaths)
    return [Layer(subpaths, None, LIGHT_INK, width) for width, subpaths in silhouettes.items()] + layers


def list_motif_names() -> list[str]:
    return sorted(path.stem for path in MOTIF_DIRECTORY.glob("*.svg"))


@cache
def load_motif(name: str) -> list[MotifPart]:
    document = svgelements.SVG.parse(str(MOTIF_DIRECTORY / f"{name}.svg"))
    canvas_shape = (int(document.height), int(document.width))
    center = np.array(canvas_shape[::-1]) / 2
    covered = np.zeros(canvas_shape, np.bool_)
    parts = []
    for element in document.select(lambda element: isinstance(element, svgelements.Shape)):
        subpaths = [_convert_subpath(subpath) for subpath in abs(svgelements.Path(element)).as_subpaths()]
        stroke = _convert_color(element.stroke)
        layer = Layer(subpaths, _convert_color(element.fill), stroke, element.implicit_stroke_width if stroke else 0)
        pixels = rasterize_layers([layer], canvas_shape)
        class_name = element.values.get("class")
        parts.append(
            MotifPart(
                layer=replace(layer, subpaths=[subpath - center for subpath in subpaths]),
                accent_index=ACCENT_CLASSES.index(class_name) if class_name else None,
                is_on_silhouette=bool((pixels & ~covered).sum() > 0.03 * pixels.sum()),
            )
        )
        covered |= pixels
    return parts


def _convert_subpath(subpath: svgelements.Subpath) -> Subpath:
    curves = []
    for segment in subpath:
        if isinstance(segment, svgelements.Arc):
            curves += segment.as_cubic_curves(ceil(abs(segment.sweep) / (0.51 * pi)))
        elif not isinstance(segment, svgelements.Move) and (len(segment) > 2 or segment.start != segment.end):
            curves.append(segment)
    return np.array([convert_to_cubic(np.array([(point.x, point.y) for point in curve])) for curve in curves])


def _convert_color(color: svgelements.Color) -> str | None:
    return None if color.value is None else str(color.hexrgb).upper()
