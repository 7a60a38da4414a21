"""Pen drawings as lists of strokes. Each is centred on the origin and spans about -1 to 1."""

import numpy as np

from dev.samples.painter import Point, get_arc_points, get_curve_points

Motif = list[list[Point]]


def create_rays(count: int, inner_radius: float) -> Motif:
    angles = np.linspace(0, 2 * np.pi, count, endpoint=False)
    return [[(radius * np.cos(angle), radius * np.sin(angle)) for radius in (inner_radius, 1)] for angle in angles]


def create_wave(amplitude: float, period_count: float) -> list[Point]:
    return [(x, amplitude * np.sin(x * np.pi * period_count)) for x in np.linspace(-1, 1, 60)]


HEART: Motif = [
    [
        (np.sin(t) ** 3, -(13 * np.cos(t) - 5 * np.cos(2 * t) - 2 * np.cos(3 * t) - np.cos(4 * t)) / 16)
        for t in np.linspace(0, 2 * np.pi, 80)
    ]
]
STAR: Motif = [
    [
        (radius * np.sin(index * np.pi / 5), -radius * np.cos(index * np.pi / 5))
        for index, radius in enumerate([1, 0.45] * 5 + [1])
    ]
]
SPARKLE: Motif = [[(0.8 * np.cos(t) ** 3, np.sin(t) ** 3) for t in np.linspace(0, 2 * np.pi, 60)]]
CROWN: Motif = [
    [
        *[(-0.8, 0.5), (-1, -0.45), (-0.42, 0), (0, -0.75), (0.42, 0), (1, -0.45)],
        *get_curve_points((0.8, 0.5), (0, 0.3), (-0.8, 0.5)),
    ]
]
SMILE: Motif = [
    [(-0.35, -0.4), (-0.35, -0.15)],
    [(0.35, -0.4), (0.35, -0.15)],
    get_arc_points(0, 0, (0.65, 0.6), 20, 160),
]
SUN: Motif = [get_arc_points(0, 0, (0.48, 0.48), -80, 290), *create_rays(9, 0.72)]
FIREWORK: Motif = create_rays(11, 0.4)
MOON: Motif = [[*get_arc_points(0, 0, (1, 1), 50, 290), *get_curve_points((0.34, -0.94), (-0.65, 0.1), (0.64, 0.77))]]
PLANET: Motif = [get_arc_points(0, 0, (0.55, 0.55)), get_arc_points(0, 0, (1.1, 0.26), -58, 238)]
BIRD: Motif = [[*get_curve_points((-1, 0), (-0.4, -0.6), (0, 0.25)), *get_curve_points((0, 0.25), (0.4, -0.6), (1, 0))]]
WAVE: Motif = [create_wave(0.13, 3)]
ARCH: Motif = [get_arc_points(0, 0, (1, 1), 180, 360)]
FISH: Motif = [
    [*get_curve_points((1, 0.4), (-0.2, -1), (-1, 0)), *get_curve_points((-1, 0), (-0.2, 1), (1, -0.4)), (1, 0.4)],
    [(-0.5, -0.06), (-0.48, -0.06)],
]
GLASSES: Motif = [
    get_arc_points(-0.6, 0, (0.4, 0.39), 0, 370),
    get_arc_points(0.6, 0, (0.38, 0.37), 180, 550),
    get_curve_points((-0.2, -0.05), (0, -0.22), (0.22, -0.05)),
]
