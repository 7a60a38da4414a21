"""Generates strokes that resemble touch input: distorted, noisy, reversed, and with a gap or an overshoot."""

import numpy as np

from gridoodle.ai.drawing.curves import create_rotation, interpolate_points

FRACTIONS = np.linspace(0, 1, 160)
ANGLES = 2 * np.pi * FRACTIONS


def create_polar_curve(radii, angles):
    return np.column_stack([radii * np.sin(angles), -radii * np.cos(angles)])


CLOSED_CURVES = {
    "circle": create_polar_curve(1, ANGLES),
    "heart": np.column_stack(
        [
            13 * np.sin(ANGLES) - 2 * np.sin(3 * ANGLES),
            -13 * np.cos(ANGLES) + 5 * np.cos(2 * ANGLES) + 2 * np.cos(3 * ANGLES) + np.cos(4 * ANGLES),
        ]
    ),
    "star": create_polar_curve(np.resize([1, 0.42], 11), np.linspace(0, 2 * np.pi, 11)),
    "pentagram": create_polar_curve(1, np.linspace(0, 4 * np.pi, 6)),
    "triangle": create_polar_curve(1, np.linspace(0, 2 * np.pi, 4)),
    "rectangle": np.array([(0, 0), (1, 0), (1, 1), (0, 1), (0, 0)]),
    "cloud": create_polar_curve(1 + 0.3 * np.abs(np.sin(3 * ANGLES)), ANGLES),
}
OPEN_CURVES = {
    "arc": create_polar_curve(1, np.linspace(-1.4, 1.4, 60)),
    "line": np.array([(0, 0), (1, 1)]),
    "wave": np.column_stack([FRACTIONS, np.sin(2.5 * ANGLES)]),
    "zigzag": np.column_stack([np.arange(7), np.resize([1, 0], 7)]),
    "spiral": create_polar_curve(0.1 + FRACTIONS, 2.6 * ANGLES),
    "freeform": np.column_stack([FRACTIONS + 0.22 * np.sin(2 * ANGLES), np.cos(2 * ANGLES) * 0.5 - 0.6 * FRACTIONS]),
    "scribble": np.column_stack([np.resize([0, 1], 12), np.arange(12)]),
    "dot": np.zeros((1, 2)),
}
CURVE_NAMES = [*CLOSED_CURVES, *OPEN_CURVES]


def create_stroke(name, center, size, seed=0, rotation=0.0):
    """Return the curve `name` stretched to `size` around `center`. An odd `seed` reverses its direction."""
    random = np.random.default_rng(seed)
    if name in CLOSED_CURVES:
        fractions = (random.uniform() + FRACTIONS * random.uniform(0.96, 1.1)) % 1
        points = interpolate_points(CLOSED_CURVES[name], fractions)
    else:
        points = interpolate_points(OPEN_CURVES[name], FRACTIONS)
    if name != "dot":
        points = (points - points.min(axis=0)) / np.ptp(points, axis=0) - 0.5
        points += 0.02 * np.sin(np.outer(FRACTIONS, random.uniform(4, 14, 2)) + random.uniform(0, 7, 2))
    points = points * size + random.normal(0, 0.003 * np.max(size), points.shape) * (name != "dot")
    return (points @ create_rotation(rotation) + center)[:: -1 if seed % 2 else 1]
