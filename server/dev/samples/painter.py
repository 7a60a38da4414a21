"""Drawing primitives for illustrated scenes.

A scene is 4:3. Its centre square, which a grid cell shows, spans 0 to 100 on both axes, so x runs from LEFT to RIGHT.
"""

from collections.abc import Iterable, Sequence

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageChops, ImageColor, ImageDraw

Point = tuple[float, float]

PIXELS_PER_UNIT = 18
CANVAS_SIZE = (2400, 1800)
OUTPUT_SIZE = (1600, 1200)
LEFT, RIGHT = -50 / 3, 100 + 50 / 3


def get_arc_points(x: float, y: float, radii: Point, start: float = 0, end: float = 360) -> list[Point]:
    """Angles are in degrees, clockwise from the right."""
    angles = np.radians(np.linspace(start, end, 48))
    return [(x + radii[0] * np.cos(angle), y + radii[1] * np.sin(angle)) for angle in angles]


def get_curve_points(start: Point, control: Point, end: Point) -> list[Point]:
    t = np.linspace(0, 1, 24)[:, None]
    points = (1 - t) ** 2 * start + 2 * t * (1 - t) * control + t**2 * end
    return [(x, y) for x, y in points]


def convert_to_pixels(points: Iterable[Point]) -> list[Point]:
    return [((x - LEFT) * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT) for x, y in points]


def create_gradient(colors: Sequence[str], top: float, bottom: float) -> Image.Image:
    rows = np.arange(CANVAS_SIZE[1]) / PIXELS_PER_UNIT
    channels = np.array([ImageColor.getrgb(color) for color in colors]).T
    column = np.stack([np.interp(rows, np.linspace(top, bottom, len(colors)), values) for values in channels], -1)
    return Image.fromarray(column[:, None].astype(np.uint8)).resize(CANVAS_SIZE, Image.Resampling.NEAREST)


class Painter:
    def __init__(self, sky_colors: Sequence[str], horizon: float, seed: int) -> None:
        self.random = np.random.default_rng(seed)
        self._image = create_gradient(sky_colors, 0, horizon)
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def fill_polygon(self, points: Iterable[Point], color: str) -> None:
        self._draw.polygon(convert_to_pixels(points), color)

    def fill_gradient(self, points: Sequence[Point], *colors: str) -> None:
        mask = Image.new("L", CANVAS_SIZE)
        ImageDraw.Draw(mask).polygon(convert_to_pixels(points), 255)
        self._image.paste(create_gradient(colors, min(y for _, y in points), max(y for _, y in points)), mask=mask)

    def fill_ellipse(self, x: float, y: float, radii: Point, color: str) -> None:
        self.fill_polygon(get_arc_points(x, y, radii), color)

    def fill_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self._draw.circle(convert_to_pixels([(x, y)])[0], radius * PIXELS_PER_UNIT, color)

    def fill_box(self, x: float, y: float, size: Point, color: str, radius: float = 0) -> None:
        corners = convert_to_pixels([(x, y), (x + size[0], y + size[1])])
        self._draw.rounded_rectangle(corners, radius * PIXELS_PER_UNIT, color)

    def draw_line(self, points: Iterable[Point], width: float, color: str) -> None:
        self._draw.line(convert_to_pixels(points), color, round(width * PIXELS_PER_UNIT), joint="curve")

    def draw_glow(self, x: float, y: float, radii: Point, color: str, opacity: float = 0.8) -> None:
        xs, ys = np.meshgrid(np.linspace(LEFT, RIGHT, 400), np.linspace(0, 100, 300))
        alpha = opacity * np.exp(-(((xs - x) / radii[0]) ** 2) - ((ys - y) / radii[1]) ** 2)
        self._image.paste(color, mask=Image.fromarray((alpha * 255).astype(np.uint8)).resize(CANVAS_SIZE))

    def draw_ridge(self, y: float, height: float, colors: Sequence[str], roughness: float = 0.5) -> list[Point]:
        """Fill a random skyline that varies around `y` by about `height`, and return its points."""
        xs = np.linspace(LEFT, RIGHT, 400)
        offsets: NDArray[np.float64] = np.zeros_like(xs)
        for octave in range(6):
            offsets += roughness**octave * np.sin(xs * 0.055 * 2.1**octave + self.random.uniform(0, 7))
        points = list(zip(xs, y + offsets * height, strict=True))
        base = min(100, y + 3 * height + 12)
        self.fill_gradient([*points, (RIGHT, base), (LEFT, base)], *colors)
        self.fill_box(LEFT, base - 0.1, (RIGHT - LEFT, 100), colors[-1])
        return points

    def draw_water(self, horizon: float, *colors: str) -> None:
        self.fill_gradient([(LEFT, horizon), (RIGHT, horizon), (RIGHT, 100), (LEFT, 100)], *colors)
        self.draw_ripples(horizon, 50, 70, "#ffffff28")

    def draw_ripples(self, horizon: float, x: float, spread: float, color: str) -> None:
        for depth in self.random.uniform(0.1, 1, 70) ** 2:
            width = self.random.uniform(3, 9) * (0.5 + depth)
            left = x + self.random.uniform(-spread, spread) * (0.6 + depth) - width / 2
            self.fill_box(left, horizon + depth * (100 - horizon), (width, 0.3 + depth * 0.5), color, 0.3)

    def draw_reflection(self, horizon: float, tint: str) -> None:
        row = round(horizon * PIXELS_PER_UNIT)
        self._image.paste(
            self._image.crop((0, 0, CANVAS_SIZE[0], row)).transpose(Image.Transpose.FLIP_TOP_BOTTOM), (0, row)
        )
        self.fill_box(LEFT, horizon, (RIGHT - LEFT, 100), tint)
        self.draw_ripples(horizon, 50, 70, "#ffffff38")

    def draw_stars(self, bottom: float) -> None:
        for x, y, size in self.random.uniform((LEFT, 0, 0), (RIGHT, bottom, 1), (260, 3)):
            self.fill_circle(x, y, 0.08 + 0.22 * size**4, "#ffffffcc")

    def draw_cloud(self, x: float, y: float, size: float, color: str) -> None:
        self.fill_box(x - size, y - size * 0.28, (2 * size, size * 0.28), color, size * 0.14)
        for offset, radius in ((-0.5, 0.27), (-0.05, 0.42), (0.45, 0.3)):
            self.fill_circle(x + offset * size, y - radius * size, radius * size, color)

    def draw_pine(self, x: float, y: float, height: float, color: str) -> None:
        self.fill_box(x - height * 0.02, y - height * 0.2, (height * 0.04, height * 0.3), color)
        for tier in range(6):
            top, half_width = y - height * (1 - tier * 0.125), height * (0.07 + tier * 0.03)
            self.fill_polygon(
                [(x, top), (x + half_width, top + height * 0.27), (x - half_width, top + height * 0.27)], color
            )

    def draw_forest(self, ridge: Sequence[Point], height: float, color: str) -> None:
        for x, y in ridge[::6]:
            self.draw_pine(x, y + 1.5, height * self.random.uniform(0.55, 1.1), color)

    def render_image(self) -> Image.Image:
        """Downscale to smooth the edges, and add film grain, which also hides banding in the gradients."""
        image = self._image.resize(OUTPUT_SIZE, Image.Resampling.HAMMING)
        grain = Image.fromarray(self.random.integers(0, 9, OUTPUT_SIZE[::-1], np.uint8)).convert("RGB")
        return ImageChops.add(image, grain, offset=-4)
