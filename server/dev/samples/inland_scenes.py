import numpy as np

from dev.samples.painter import LEFT, RIGHT, Painter, get_arc_points, get_curve_points


def paint_lake() -> Painter:
    painter = Painter(["#5b7fd6", "#e9a6c7", "#ffd9a8"], 52, seed=4)
    painter.draw_glow(62, 36, (30, 22), "#fff1c9")
    painter.fill_circle(62, 33, 7, "#fffaf0")
    painter.draw_cloud(8, 20, 14, "#f3cfe2")
    painter.draw_ridge(42, 6, ["#9a7cc0", "#f3bcc0"])
    painter.draw_ridge(51, 4, ["#5d5ba6", "#b78fc0"])
    painter.draw_forest(painter.draw_ridge(61, 0.7, ["#26305f", "#26305f"]), 8, "#26305f")
    painter.draw_reflection(63, "#3a5ba855")
    painter.fill_polygon([(33, 82), *get_curve_points((35, 86), (47, 88), (59, 86)), (61, 82), (47, 83.5)], "#e8503a")
    for x in (42, 52):
        painter.fill_box(x - 1.5, 78, (3, 5.4), "#1c2147", 1)
        painter.fill_circle(x, 76.4, 1.4, "#1c2147")
        painter.draw_line([(x + 2, 78), (x - 5, 89)], 0.45, "#ffe2b8")
    return painter


def paint_campsite() -> Painter:
    painter = Painter(["#0b1038", "#26307a", "#8a5aa8"], 68, seed=2)
    painter.draw_stars(60)
    painter.draw_ridge(57, 5, ["#2b2a6b", "#5a448f"])
    painter.draw_forest(painter.draw_ridge(72, 1.5, ["#131a42", "#0b0f2a"]), 15, "#131a42")
    painter.draw_glow(50, 83, (36, 13), "#ff9a3d", 0.65)
    painter.fill_gradient([(40, 58), (58, 60), (72, 82), (55, 85)], "#f2782f", "#d9482b")
    painter.fill_gradient([(40, 58), (55, 85), (23, 84)], "#ffb547", "#ff8c38")
    painter.fill_gradient([(40, 64), (46, 84.7), (33, 84.3)], "#fff6cf", "#ffdf80")
    painter.draw_line([(14, 86), (40, 58), (58, 60), (82, 83)], 0.25, "#ffdca8")
    for x, height in ((-8, 70), (3, 48), (98, 56), (110, 76)):
        painter.draw_pine(x, 100, height, "#070a20")
    return painter


def paint_aurora() -> Painter:
    painter = Painter(["#060b2b", "#0c2f55", "#14707a"], 66, seed=9)
    for x in np.linspace(LEFT, RIGHT, 520):
        for base, phase, color in ((30, 2.2, "#b58cff"), (44, 0, "#5dffb8")):
            y = base + 9 * np.sin(x * 0.06 + phase) + 2.5 * np.sin(x * 0.19) - x * 0.06
            height = 24 + 5 * np.sin(x * 0.9) + painter.random.uniform(0, 5)
            for fraction in np.linspace(0.08, 1, 12) ** 1.6:
                painter.draw_line([(x, y + fraction * 2), (x, y - height * fraction)], 0.5, color + "09")
    painter.draw_stars(58)
    painter.draw_ridge(58, 4, ["#cfeaf2", "#1c4a6e"], 0.55)
    painter.draw_forest(painter.draw_ridge(70, 0.5, ["#08182e", "#08182e"]), 8, "#08182e")
    painter.fill_box(58, 65, (11, 7), "#b8392f")
    painter.fill_polygon([(56.5, 65.5), (63.5, 59.5), (70.5, 65.5)], "#e9f6fa")
    painter.fill_box(62, 66.5, (3, 3), "#ffe08a")
    painter.draw_reflection(72, "#06183866")
    return painter


def draw_balloon(painter: Painter, x: float, y: float, radius: float, colors: tuple[str, str]) -> None:
    for side in (-1, 1):
        rope = [(x + side * radius * 0.2, y + radius * 1.3), (x + side * radius * 0.1, y + radius * 1.6)]
        painter.draw_line(rope, radius * 0.02, "#5b3a32")
    painter.fill_box(x - radius * 0.13, y + radius * 1.55, (radius * 0.26, radius * 0.2), "#7a4a36", radius * 0.04)
    outline = [
        *get_arc_points(0, 0, (1, 1), 150, 390),
        *get_curve_points((0.866, 0.5), (0.65, 0.85), (0.2, 1.32)),
        *get_curve_points((-0.2, 1.32), (-0.65, 0.85), (-0.866, 0.5)),
    ]
    for index, width in enumerate((1, 0.8, 0.52, 0.18)):
        painter.fill_polygon([(x + dx * radius * width, y + dy * radius) for dx, dy in outline], colors[index % 2])


def paint_balloons() -> Painter:
    painter = Painter(["#4fb0e8", "#aee0f2", "#ffe9c7"], 78, seed=5)
    painter.draw_glow(5, 70, (40, 28), "#fff7dc")
    for x, y, size in ((6, 24, 15), (100, 56, 17), (26, 66, 10)):
        painter.draw_cloud(x, y, size, "#f7fcff")
    painter.draw_ridge(76, 3.5, ["#d9a6b8", "#f8d9c4"])
    painter.draw_ridge(85, 3, ["#c9737c", "#eba98f"], 0.4)
    painter.draw_ridge(94, 2.5, ["#8a435e", "#a8566a"], 0.35)
    draw_balloon(painter, 14, 48, 6, ("#2f8f9d", "#fff4de"))
    draw_balloon(painter, 86, 24, 8, ("#ffb52e", "#fff4de"))
    draw_balloon(painter, 50, 34, 21, ("#ee4b5a", "#fff4de"))
    return painter


def paint_desert() -> Painter:
    painter = Painter(["#f2617a", "#ffa15e", "#ffe29a"], 62, seed=7)
    painter.draw_glow(36, 46, (34, 28), "#fff3c2")
    painter.fill_circle(36, 46, 15, "#fff6d6")
    painter.fill_gradient([(62, 68), (70, 52), (71, 43), (84, 42), (86, 51), (97, 53), (108, 68)], "#c9506a", "#f2946b")
    painter.draw_ridge(64, 2.5, ["#e8784f", "#f7a967"], 0.2)
    painter.draw_ridge(75, 3.5, ["#c24d4a", "#e8804f"], 0.15)
    painter.draw_ridge(88, 3.5, ["#7a2c4d", "#a33f4d"], 0.15)
    for x, y, size in ((70, 98, 1.0), (10, 80, 0.4)):
        for left, top, width, height in (
            (-3, 46, 6, 48),
            (-12, 35, 4.5, 15),
            (-12, 24, 12, 4.5),
            (8, 40, 4.5, 15),
            (0, 29, 12.5, 4.5),
        ):
            painter.fill_box(x + left * size, y - top * size, (width * size, height * size), "#3d1c40", 2.2 * size)
    return painter


def paint_tulips() -> Painter:
    painter = Painter(["#3f9be0", "#a6dcf5", "#f2fbf2"], 62, seed=3)
    for x, y, size in ((8, 30, 17), (98, 20, 14), (34, 50, 8)):
        painter.draw_cloud(x, y, size, "#ffffff")
    painter.draw_ridge(60, 1, ["#6fae86", "#2f7a4d"])
    painter.fill_gradient([(60, 34), (68, 34), (72, 63), (56, 63)], "#8a4a3a", "#5e3230")
    painter.fill_polygon(get_arc_points(64, 34, (5, 5), 180, 360), "#35304a")
    painter.fill_box(62, 56, (4, 7), "#fff4de", 1)
    for angle in np.radians([25, 115, 205, 295]):
        along, across = np.array([np.cos(angle), np.sin(angle)]), np.array([-np.sin(angle), np.cos(angle)])
        sail = [(64, 34) + along * length + across * width for length, width in ((5, 0), (22, 0), (22, 5), (5, 4))]
        painter.fill_polygon([(x, y) for x, y in sail], "#fff8ea")
        painter.draw_line([(64, 34), (sail[1][0], sail[1][1])], 0.6, "#35304a")
    colors = [("#e8364f", "#ff6673"), ("#ffc21f", "#ffe066"), ("#f56aa6", "#ffa3cb"), ("#ff7f2a", "#ffa65c")]
    for depth in np.linspace(0.2, 1.03, 46) ** 2:
        for row in range(-16, 17):
            for offset, shade in painter.random.uniform((-0.33, 0), (0.33, 2), (6, 2)):
                x, y = 45 + (row + offset) * (4 + 22 * depth), 62 + 38 * depth + shade * depth
                painter.fill_circle(x, y, 0.3 + 1.1 * depth, colors[row % 4][int(shade)])
    return painter
