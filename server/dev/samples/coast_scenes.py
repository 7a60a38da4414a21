import numpy as np

from dev.samples.painter import LEFT, RIGHT, Painter, get_arc_points, get_curve_points


def draw_palm(painter: Painter, base: tuple[float, float], x: float, y: float) -> None:
    painter.draw_line(get_curve_points(base, (base[0] + 1, y + 20), (x, y)), 2.6, "#7a5240")
    for index, angle in enumerate(np.radians(np.linspace(150, 390, 8))):
        tip = (x + 25 * np.cos(angle), y + 15 * np.sin(angle) + 6)
        middle_x, middle_y = x + 13 * np.cos(angle), y + 15 * np.sin(angle) - 6
        upper_edge = get_curve_points((x, y), (middle_x + 3 * np.cos(angle), middle_y - 4), tip)
        lower_edge = get_curve_points(tip, (middle_x - 3 * np.cos(angle), middle_y + 6), (x, y))
        painter.fill_polygon([*upper_edge, *lower_edge], ("#157a5b", "#2aa06b")[index % 2])
    for offset in (-1.6, 1.6):
        painter.fill_circle(x + offset, y + 2, 1.8, "#5b3a32")


def paint_beach() -> Painter:
    painter = Painter(["#2f9fe8", "#8fd8f5", "#e6f9fa"], 52, seed=1)
    painter.draw_cloud(100, 44, 16, "#ffffff")
    painter.draw_cloud(48, 48, 9, "#ffffff")
    painter.draw_water(52, "#128fc2", "#4fdcd0", "#bff5e0")
    shore = painter.draw_ridge(76, 2.2, ["#f2d39b", "#fdeac0"], 0.3)
    painter.draw_line(shore, 1.6, "#ffffff")
    painter.fill_ellipse(68, 91, (18, 3), "#c9965a55")
    painter.fill_polygon([(52, 88), (64, 87), (60, 95), (45, 96)], "#3f7fe0")
    painter.draw_line([(70, 91), (70, 58)], 0.7, "#fff8ea")
    for index, width in enumerate((19, 13.5, 5)):
        painter.fill_polygon(get_arc_points(70, 70, (width, 11), 180, 360), ("#f2504f", "#fff8ea")[index % 2])
    draw_palm(painter, (4, 96), 17, 28)
    return painter


def draw_sailboat(painter: Painter, x: float, y: float, size: float) -> None:
    for shape, color in (
        ([(-0.5, 0), (0.55, 0), (0.38, 0.13), (-0.4, 0.13)], "#2c1c4d"),
        ([(-0.01, 0), (-0.01, -1.2), (0.01, -1.2), (0.01, 0)], "#2c1c4d"),
        ([*get_curve_points((-0.03, -1.15), (-0.38, -0.6), (-0.47, -0.07)), (-0.03, -0.07)], "#fff3e0"),
        ([*get_curve_points((0.03, -1), (0.45, -0.55), (0.5, -0.07)), (0.03, -0.07)], "#ffc9b8"),
    ):
        painter.fill_polygon([(x + dx * size, y + dy * size) for dx, dy in shape], color)


def paint_sailboat() -> Painter:
    painter = Painter(["#43318f", "#d9569b", "#ff9266", "#ffd27a"], 62, seed=6)
    painter.draw_glow(30, 56, (34, 22), "#ffe9a8")
    painter.fill_circle(30, 56, 12, "#fff3c7")
    for x, y, width in ((-10, 34, 38), (4, 38, 30), (78, 44, 36), (88, 26, 30)):
        painter.fill_box(x, y, (width, 1.8), "#ffd2c266", 0.9)
    painter.draw_water(62, "#e8708a", "#74409b", "#2b2468")
    painter.draw_ripples(62, 30, 8, "#ffe2a3d0")
    draw_sailboat(painter, 64, 76, 36)
    draw_sailboat(painter, 103, 65, 9)
    return painter


def paint_lighthouse() -> Painter:
    painter = Painter(["#1c3a78", "#5f86c9", "#ffc9ad"], 68, seed=8)
    painter.draw_stars(26)
    painter.draw_cloud(8, 60, 18, "#f5cfc9")
    for spread in np.linspace(3, 13, 8):
        painter.fill_polygon([(62, 27), (LEFT, 22 - spread), (LEFT, 22 + spread)], "#fff3c214")
    painter.draw_water(68, "#6f8fc7", "#17356e")
    cliff = [(28, 100), (36, 88), (41, 86), (45, 74), (RIGHT, 70), (RIGHT, 100)]
    painter.fill_gradient(cliff, "#4a4468", "#1a1d3d")
    painter.fill_gradient([*get_curve_points((43, 76), (66, 63), (RIGHT, 66)), (RIGHT, 75)], "#4f9470", "#2c5f5e")
    for index, top in enumerate(range(32, 72, 8)):
        upper, lower = 4 + index * 0.6, 4.6 + index * 0.6
        band = [(62 - upper, top), (62 + upper, top), (62 + lower, top + 8), (62 - lower, top + 8)]
        painter.fill_polygon(band, ("#fff4e6", "#e0434a")[index % 2])
    painter.draw_glow(62, 27, (11, 11), "#fff0b3", 0.9)
    painter.fill_box(59, 24, (6, 7), "#fff7cf")
    painter.fill_box(56, 30.5, (12, 1.6), "#22244a", 0.5)
    painter.fill_polygon([(57.5, 24), (62, 18.5), (66.5, 24)], "#e0434a")
    painter.fill_box(60.4, 66, (3.2, 6), "#22244a", 1)
    return painter


def paint_city() -> Painter:
    painter = Painter(["#1d1a5e", "#8a3f9e", "#ff8a7a"], 72, seed=11)
    painter.draw_stars(30)
    for color, max_height, window_probability in (("#8a4a9e", 42, 0), ("#47307a", 36, 0.2), ("#1c1745", 25, 0.5)):
        x = LEFT
        while x < RIGHT:
            column_count, height = int(painter.random.integers(3, 6)), painter.random.uniform(0.4, 1) * max_height
            painter.fill_box(x, 74 - height, (column_count * 2 + 1, height), color)
            if height > 0.85 * max_height:
                painter.draw_line([(x + column_count, 74 - height), (x + column_count, 68 - height)], 0.4, color)
            for y in np.arange(76 - height, 72, 2.6):
                for column in np.flatnonzero(painter.random.random(column_count) < window_probability):
                    painter.fill_box(x + 1 + column * 2, y, (1, 1.3), "#ffd98a")
            x += column_count * 2 + painter.random.uniform(1, 3)
    painter.draw_reflection(74, "#2a1f6e88")
    return painter


def paint_harbor() -> Painter:
    painter = Painter(["#4aa8ec", "#d4f1fa"], 50, seed=12)
    painter.draw_cloud(100, 20, 15, "#ffffff")
    painter.draw_cloud(-2, 26, 11, "#ffffff")
    colors = ("#f2a03d", "#4f9ed1", "#e85d5d", "#ffd45c", "#58b8a0", "#f28fb1", "#7f7fd1", "#f2784b")
    for index, color in enumerate(colors):
        x, top = LEFT + index * 16.7, painter.random.uniform(33, 44)
        painter.fill_box(x, top, (16.7, 72 - top), color)
        painter.fill_polygon([(x - 0.5, top), (x + 8.3, top - 8), (x + 17.2, top)], ("#8a3f38", "#3d3f5c")[index % 2])
        painter.fill_circle(x + 8.3, top - 3, 1.2, "#fff8ea")
        for y in np.arange(top + 3, 59, 7.5):
            for column in range(3):
                painter.fill_box(x + 2 + column * 4.7, y, (3.2, 4.8), "#fff8ea", 0.3)
                painter.fill_box(x + 2.5 + column * 4.7, y + 0.5, (2.2, 3.8), "#35507a")
        painter.fill_box(x + 6.3, 64.5, (4, 8), "#3d3345", 1.6)
    painter.fill_box(LEFT, 71, (RIGHT - LEFT, 3), "#8f8a94")
    painter.draw_reflection(74, "#1a6aa899")
    return painter


def paint_ice_cream() -> Painter:
    painter = Painter(["#4fc9c4", "#b5f0dc"], 100, seed=10)
    painter.draw_glow(50, 42, (42, 42), "#f0fff2", 0.6)
    painter.fill_gradient([(35, 58), (65, 58), (50, 97)], "#f0b56b", "#d18a45")
    for fraction in (0.2, 0.4, 0.6, 0.8):
        for side in (-1, 1):
            start = (50 + side * (15 - 30 * fraction), 58)
            painter.draw_line([start, (50 + side * 15 * (1 - fraction), 58 + 39 * fraction)], 0.5, "#b8733a")
    for y, radius, colors in ((53, 17, ("#fff6dc", "#f7dfae")), (35, 15, ("#ffa8c5", "#f2739e"))):
        painter.fill_gradient(get_arc_points(50, y, (radius, radius), 165, 375), *colors)
        for offset in np.linspace(-0.85, 0.85, 6):
            painter.fill_circle(50 + offset * radius, y + 5.5 - abs(offset), 3.8, colors[1])
    for index, (x, y, dx, dy) in enumerate(painter.random.uniform((40, 25, -1.5, -1), (60, 37, 1.5, 1), (22, 4))):
        painter.draw_line([(x, y), (x + dx, y + dy)], 0.6, ("#ffffff", "#ffe066", "#64d2ff")[index % 3])
    painter.draw_line(get_curve_points((50, 15), (51, 10), (55, 8)), 0.5, "#3d6b3a")
    painter.fill_circle(50, 18, 3.8, "#d9233f")
    painter.fill_circle(48.8, 16.8, 0.9, "#ffffffaa")
    return painter
