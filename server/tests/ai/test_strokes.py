import numpy as np
import pytest

from gridoodle.ai.drawing.strokes import classify_stroke
from tests.ai.strokes import ANGLES, FRACTIONS, create_polar_curve, create_stroke


@pytest.mark.parametrize(
    ("curve_name", "size", "expected_shape"),
    [
        ("circle", (200, 200), "circle"),
        ("circle", (300, 110), "circle"),
        ("heart", (200, 180), "heart"),
        ("heart", (90, 150), "heart"),
        ("star", (200, 200), "star"),
        ("pentagram", (200, 200), "star"),
        ("triangle", (120, 220), "triangle"),
        ("rectangle", (300, 140), "rectangle"),
        ("cloud", (260, 150), "cloud"),
        ("arc", (300, 120), "arc"),
        ("arc", (300, -70), "arc"),
        ("line", (300, 0), "line"),
        ("line", (0, 300), "line"),
        ("wave", (300, 60), "wave"),
        ("zigzag", (120, 60), "zigzag"),
        ("spiral", (200, 200), "spiral"),
        ("freeform", (300, 150), "freeform"),
        ("dot", (0, 0), "dot"),
    ],
)
def test_shape_is_recognized_from_any_start_point_and_direction(curve_name, size, expected_shape):
    strokes = [create_stroke(curve_name, (250, 250), size, seed, rotation=0.05 * (seed - 3)) for seed in range(6)]

    assert {classify_stroke(points).shape for points in strokes} == {expected_shape}


def test_vertical_wave_is_a_wave():
    assert classify_stroke(create_stroke("wave", (250, 250), (300, 60), rotation=np.pi / 2)).shape == "wave"


@pytest.mark.parametrize("turn_count", [0.87, 1.3, 2])
def test_circle_may_stop_short_or_overshoot(turn_count):
    assert classify_stroke(create_polar_curve(100 + 8 * FRACTIONS, ANGLES * turn_count) + 250).shape == "circle"


def test_caret_is_a_triangle_without_a_loop():
    stroke = classify_stroke(np.array([(0.0, 100), (70, 0), (140, 100)]))

    assert (stroke.shape, stroke.loop) == ("triangle", None)


def test_line_with_a_shallow_bend_is_a_line():
    assert classify_stroke(np.array([(0.0, 40), (130, 0), (260, 40)])).shape == "line"


def test_wave_with_a_low_amplitude_is_a_wave():
    points = np.column_stack([400 * FRACTIONS, 14 * np.cos(2 * ANGLES)])

    assert classify_stroke(points).shape == "wave"


def test_random_points_are_freeform():
    assert classify_stroke(np.random.default_rng(0).uniform(0, 500, (4000, 2))).shape == "freeform"
