"""Decorative outlines for a photo whose subject cannot be segmented with confidence."""

import numpy as np

from gridoodle.vision.arrays import FloatArray
from gridoodle.vision.schemas import CutoutKind

FALLBACK_KINDS = (CutoutKind.SCISSOR, CutoutKind.STAMP, CutoutKind.TORN)
STAMP_NOTCHES_PER_SHORT_EDGE = 9
MAX_STAMP_NOTCHES = 24


def create_fallback_outline(kind: CutoutKind, size: FloatArray, random: np.random.Generator) -> FloatArray:
    """Return a polygon that nearly fills the rectangle from the origin to `size`."""
    creators = {
        CutoutKind.SCISSOR: _create_scissor_outline,
        CutoutKind.STAMP: _create_stamp_outline,
        CutoutKind.TORN: _create_torn_outline,
    }
    return creators[kind](size, random)


def _create_scissor_outline(size: FloatArray, random: np.random.Generator) -> FloatArray:
    points = []
    for start, direction, inward, length in _list_edges(size):
        for offset in (random.uniform(0.1, 0.2) * size.min(), length - random.uniform(0.1, 0.2) * size.min()):
            points.append(start + direction * offset + inward * random.uniform(0, 0.06) * size.min())
    return np.array(points)


def _create_stamp_outline(size: FloatArray, _random: np.random.Generator) -> FloatArray:
    angles = np.linspace(0, np.pi, 7)[:, None]
    parts = []
    for start, direction, inward, length in _list_edges(size):
        notch_count = min(round(STAMP_NOTCHES_PER_SHORT_EDGE * length / size.min()), MAX_STAMP_NOTCHES)
        spacing = length / notch_count
        notch = 0.3 * size.min() / STAMP_NOTCHES_PER_SHORT_EDGE * (inward * np.sin(angles) - direction * np.cos(angles))
        parts += [start[None], *(start + direction * spacing * index + notch for index in range(1, notch_count))]
    return np.concatenate(parts)


def _create_torn_outline(size: FloatArray, random: np.random.Generator) -> FloatArray:
    parts = []
    for start, direction, inward, length in _list_edges(size):
        margin = 0.06 * size.min()
        offsets = np.linspace(margin, length - margin, 28)
        drift = np.interp(offsets, np.linspace(0, length, 7), random.uniform(0, 0.75, 7))
        depths = (drift + random.uniform(0, 0.25, len(offsets))) * margin
        parts.append(start + np.outer(offsets, direction) + np.outer(depths, inward))
    return np.concatenate(parts)


def _list_edges(size: FloatArray) -> list[tuple[FloatArray, FloatArray, FloatArray, float]]:
    """Return the start, direction, inward normal and length of each edge of the rectangle, clockwise."""
    corners = np.array([(0, 0), (1, 0), (1, 1), (0, 1)]) * size
    directions = np.array([(1.0, 0), (0, 1), (-1, 0), (0, -1)])
    return [(corners[index], directions[index], directions[(index + 1) % 4], size[index % 2]) for index in range(4)]
