"""Vector paths as cubic Bézier segments, and the layers that paint them."""

from dataclasses import dataclass, replace
from typing import Self

import cv2
import numpy as np

from gridoodle.ai.drawing.curves import is_closed, resample_curve
from gridoodle.vision.arrays import FloatArray, Mask

# An N x 4 x 2 array: the control points of N consecutive segments. It is closed when it ends where it starts.
Subpath = FloatArray

_STEPS = np.linspace(0, 1, 7)
_BERNSTEIN = np.column_stack(
    [(1 - _STEPS) ** 3, 3 * _STEPS * (1 - _STEPS) ** 2, 3 * _STEPS**2 * (1 - _STEPS), _STEPS**3]
)
_LINE_TO_CUBIC = np.array([(3, 0), (2, 1), (1, 2), (0, 3)]) / 3
_QUADRATIC_TO_CUBIC = np.array([(3, 0, 0), (1, 2, 0), (0, 2, 1), (0, 0, 3)]) / 3


@dataclass(frozen=True)
class Layer:
    subpaths: list[Subpath]
    fill: str | None = None
    stroke: str | None = None
    stroke_width: float = 0

    def translate(self, shift: FloatArray) -> Self:
        return replace(self, subpaths=[subpath + shift for subpath in self.subpaths])


def convert_to_cubic(control_points: FloatArray) -> FloatArray:
    """Raise the degree of segments with 2 (line), 3 (quadratic) or 4 control points."""
    matrix = {2: _LINE_TO_CUBIC, 3: _QUADRATIC_TO_CUBIC, 4: np.eye(4)}[control_points.shape[-2]]
    return np.asarray(matrix @ control_points)


def create_polyline_subpath(points: FloatArray) -> Subpath:
    return convert_to_cubic(np.stack([points[:-1], points[1:]], axis=1))


def create_smooth_subpath(points: FloatArray, spacing: float) -> Subpath:
    """Approximate a polyline with a quadratic B-spline that has a control point every `spacing` pixels."""
    controls = resample_curve(points, spacing)
    joints = (controls[:-1] + controls[1:]) / 2
    if is_closed(points):
        return convert_to_cubic(np.stack([joints, controls[1:], np.roll(joints, -1, axis=0)], axis=1))
    joints[0], joints[-1] = controls[0], controls[-1]
    return convert_to_cubic(np.stack([joints[:-1], controls[1:-1], joints[1:]], axis=1))


def flatten_subpath(subpath: Subpath) -> FloatArray:
    return np.asarray((_BERNSTEIN @ subpath).reshape(-1, 2))


def measure_bounds(layers: list[Layer]) -> tuple[FloatArray, FloatArray]:
    """Return the corners of the painted area, including the stroke widths."""
    points = [(flatten_subpath(np.concatenate(layer.subpaths)), layer.stroke_width / 2) for layer in layers]
    low = np.min([layer_points.min(axis=0) - margin for layer_points, margin in points], axis=0)
    high = np.max([layer_points.max(axis=0) + margin for layer_points, margin in points], axis=0)
    return low, high


def rasterize_layers(layers: list[Layer], shape: tuple[int, ...]) -> Mask:
    pixels = np.zeros(shape[:2], np.uint8)
    for layer in layers:
        polylines = [np.rint(flatten_subpath(subpath)).astype(np.int32) for subpath in layer.subpaths]
        if layer.fill:
            cv2.fillPoly(pixels, polylines, (1,))
        if layer.stroke:
            cv2.polylines(pixels, polylines, False, (1,), int(np.ceil(layer.stroke_width)))
    return pixels.astype(np.bool_)


def format_subpath(subpath: Subpath) -> str:
    """Return SVG path data in relative integers, with the lowest degree that represents each segment."""
    start, first, second, end = np.moveaxis(subpath, 1, 0)
    quadratic_control = (3 * first - start) / 2
    is_quadratic = np.abs(quadratic_control - (3 * second - end) / 2).max(axis=1) < 1
    is_line = is_quadratic & (np.abs(quadratic_control - (start + end) / 2).max(axis=1) < 1)
    commands = [_format_command("M", np.rint(start[0]))]
    for index, segment in enumerate(subpath):
        if is_line[index]:
            name, points = "l", segment[3:]
        elif is_quadratic[index]:
            name, points = "q", np.array([quadratic_control[index], end[index]])
        else:
            name, points = "c", segment[1:]
        # Rounding before the subtraction keeps rounding errors from accumulating along the path.
        commands.append(_format_command(name, np.rint(points) - np.rint(start[index])))
    return "".join(commands) + ("z" if np.allclose(start[0], end[-1]) else "")


def _format_command(name: str, values: FloatArray) -> str:
    return name + " ".join(map(str, values.astype(int).ravel().tolist())).replace(" -", "-")
