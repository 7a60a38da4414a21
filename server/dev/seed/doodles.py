"""The doodles on the seeded photos. Positions and sizes are percentages of the photo's centre square."""

from dataclasses import dataclass
from math import radians

import numpy as np

from dev.samples.painter import Point
from dev.seed import motifs
from gridoodle.doodles.data import StrokeData, TextData, Transform
from gridoodle.doodles.points import GRID_SIZE, encode_points

WHITE, PINK, YELLOW, BLUE = "#FFFFFF", "#FF7AAE", "#FFD60A", "#64D2FF"
PEN_WIDTH = 60
# The renderer derives the pen's speed, and so its width, from the distance between points.
POINT_SPACING = 25


def convert_to_grid(point: Point, photo_size: tuple[int, int]) -> tuple[int, int]:
    x, y = (
        int(np.clip(GRID_SIZE * (0.5 + (value / 100 - 0.5) * min(photo_size) / edge), 0, GRID_SIZE))
        for value, edge in zip(point, photo_size, strict=True)
    )
    return x, y


def resample_stroke(points: list[tuple[int, int]]) -> list[tuple[int, int]]:
    xs, ys = np.array(points).T
    distances = np.concatenate([[0], np.cumsum(np.hypot(np.diff(xs), np.diff(ys)))])
    steps = np.linspace(0, distances[-1], int(distances[-1] / POINT_SPACING) + 2)
    return [(round(np.interp(step, distances, xs)), round(np.interp(step, distances, ys))) for step in steps]


@dataclass(frozen=True)
class Drawing:
    motif: motifs.Motif
    color: str
    x: float
    y: float
    radius: float
    degrees: float = 0

    def create_items(self, photo_size: tuple[int, int]) -> list[StrokeData]:
        factor = self.radius * np.exp(1j * radians(self.degrees))
        items = []
        for stroke in self.motif:
            points = [complex(self.x, self.y) + complex(x, y) * factor for x, y in stroke]
            grid_points = resample_stroke([convert_to_grid((point.real, point.imag), photo_size) for point in points])
            items.append(
                StrokeData(type="stroke", color=self.color, width=PEN_WIDTH, points=encode_points(grid_points))
            )
        return items


@dataclass(frozen=True)
class Caption:
    text: str
    x: float
    y: float
    degrees: float = -5

    def create_items(self, photo_size: tuple[int, int]) -> list[TextData]:
        x, y = convert_to_grid((self.x, self.y), photo_size)
        transform = Transform(x=x, y=y, scale=1, rotation=radians(self.degrees))
        return [
            TextData(
                type="text", text=self.text, color=WHITE, font="handwriting", has_background=False, transform=transform
            )
        ]


Doodles = list[Drawing | Caption]

DOODLES_BY_SAMPLE: dict[str, Doodles] = {
    "cat": [
        Drawing(motifs.GLASSES, PINK, 56, 42, 41, 8),
        Drawing(motifs.CROWN, YELLOW, 60, 14, 15, 8),
        Drawing(motifs.HEART, PINK, 12, 70, 7, -15),
        Drawing(motifs.SPARKLE, WHITE, 90, 74, 6),
        Drawing(motifs.SPARKLE, YELLOW, 16, 14, 6),
        Caption("the boss", 30, 89),
    ],
    "coffee": [
        Drawing(motifs.HEART, WHITE, 47, 36, 9),
        Drawing(motifs.SPARKLE, YELLOW, 10, 16, 7),
        Drawing(motifs.SPARKLE, YELLOW, 90, 24, 5),
        Caption("but first...", 38, 86),
    ],
    "astronaut": [
        Drawing(motifs.STAR, YELLOW, 20, 16, 8, -12),
        Drawing(motifs.SPARKLE, PINK, 66, 12, 6),
        Drawing(motifs.SMILE, BLUE, 77, 86, 11),
        Caption("our hero", 28, 88),
    ],
    "galaxies": [
        Drawing(motifs.PLANET, PINK, 34, 34, 22, -18),
        Drawing(motifs.STAR, YELLOW, 80, 20, 8, 10),
        Drawing(motifs.MOON, BLUE, 78, 58, 9),
        Caption("you are here", 46, 82),
    ],
    "rocket": [
        Drawing(motifs.MOON, YELLOW, 20, 17, 9),
        Drawing(motifs.STAR, WHITE, 88, 44, 5),
        Drawing(motifs.SPARKLE, PINK, 34, 50, 6),
        Caption("3, 2, 1...", 66, 16, 5),
    ],
    "lake": [
        Drawing(motifs.HEART, PINK, 47, 67, 5),
        Drawing(motifs.BIRD, WHITE, 30, 24, 6, -8),
        Drawing(motifs.FISH, YELLOW, 80, 84, 9, 15),
        Caption("5 am club", 64, 12, 3),
    ],
    "campsite": [
        Drawing(motifs.MOON, YELLOW, 76, 20, 10),
        Drawing(motifs.STAR, WHITE, 22, 16, 6, -10),
        Drawing(motifs.SPARKLE, BLUE, 48, 12, 5),
        Caption("home tonight", 42, 38),
    ],
    "aurora": [Drawing(motifs.STAR, YELLOW, 82, 14, 7, 12), Caption("no filter!", 36, 86)],
    "balloons": [
        Drawing(motifs.HEART, PINK, 80, 62, 7, 14),
        Drawing(motifs.BIRD, WHITE, 16, 9, 6),
        Caption("up we go", 48, 90),
    ],
    "desert": [
        Drawing(motifs.SMILE, PINK, 36, 46, 11),
        Drawing(motifs.CROWN, WHITE, 71, 45, 8, 8),
        Caption("so. hot.", 30, 15),
    ],
    "tulips": [
        Drawing(motifs.ARCH, PINK, 22, 58, 19),
        Drawing(motifs.ARCH, YELLOW, 22, 58, 16),
        Drawing(motifs.ARCH, BLUE, 22, 58, 13),
        Drawing(motifs.SUN, YELLOW, 36, 14, 11),
    ],
    "beach": [
        Drawing(motifs.SUN, YELLOW, 80, 19, 14),
        Drawing(motifs.WAVE, WHITE, 32, 61, 13),
        Drawing(motifs.HEART, PINK, 26, 87, 7, -10),
    ],
    "sailboat": [
        Drawing(motifs.BIRD, WHITE, 18, 20, 7, -10),
        Drawing(motifs.BIRD, WHITE, 36, 13, 5, 6),
        Drawing(motifs.HEART, YELLOW, 84, 16, 7, 12),
        Caption("golden hour", 66, 90, -3),
    ],
    "lighthouse": [
        Drawing(motifs.STAR, YELLOW, 86, 14, 7, 10),
        Drawing(motifs.FISH, PINK, 16, 82, 10, 12),
        Caption("made it!", 26, 43),
    ],
    "city": [
        Drawing(motifs.FIREWORK, YELLOW, 24, 19, 14),
        Drawing(motifs.FIREWORK, PINK, 56, 14, 9),
        Drawing(motifs.FIREWORK, BLUE, 82, 23, 12),
        Caption("last night", 50, 88),
    ],
    "harbor": [
        Drawing(motifs.SUN, YELLOW, 20, 14, 11),
        Drawing(motifs.HEART, PINK, 74, 17, 7, 10),
        Caption("moving here", 50, 88, -3),
    ],
    "ice-cream": [
        Drawing(motifs.HEART, PINK, 17, 30, 9, -15),
        Drawing(motifs.HEART, PINK, 84, 62, 7, 15),
        Drawing(motifs.SPARKLE, WHITE, 80, 22, 8),
        Drawing(motifs.SPARKLE, YELLOW, 20, 70, 7),
    ],
}

# For photos of unknown content, whose subject is probably near the centre.
CORNER_DOODLES: list[Doodles] = [
    [
        Drawing(motifs.HEART, PINK, 15, 16, 9, -14),
        Drawing(motifs.SPARKLE, WHITE, 87, 18, 6),
        Caption("best day", 50, 88),
    ],
    [Drawing(motifs.SUN, YELLOW, 83, 17, 13), Drawing(motifs.WAVE, BLUE, 26, 88, 18)],
    [Drawing(motifs.CROWN, YELLOW, 18, 15, 12, -12), Caption("iconic", 66, 88)],
    [Drawing(motifs.STAR, YELLOW, 14, 15, 8, -10), Drawing(motifs.HEART, PINK, 85, 83, 8, 12)],
]
