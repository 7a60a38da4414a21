"""Synthetic photos with matching detector output, analyzed once per test process."""

from functools import cache

import numpy as np

from gridoodle.ai.drawing.strokes import classify_stroke
from gridoodle.ai.drawing.targets import find_target
from gridoodle.vision.scene import analyze_scene
from tests.ai.strokes import create_stroke
from tests.vision.fake_detector import FakeDetector
from tests.vision.photos import GRASS_GREEN, SKY_BLUE, draw_photo

BODY = (0.5, 0.85, 0.17, 0.32)
HEAD = (0.5, 0.42, 0.09, 0.16)
PET = (0.5, 0.62, 0.16, 0.3)
PET_AT_TOP = (0.5, 0.41, 0.16, 0.4)
PET_EYES = [(x, 0.24, 0.012, 0.016, "black") for x in (0.45, 0.55)]
BALL = (0.8, 0.8, 0.03, 0.04, "white")
PHOTOS = {
    "pet at top": (
        draw_photo(GRASS_GREEN, ellipses=[(*PET_AT_TOP, "tan"), *PET_EYES]),
        FakeDetector(subject_ellipses=(PET_AT_TOP,)),
    ),
    "pet with unsegmented head": (
        draw_photo(GRASS_GREEN, ellipses=[(*PET, "tan"), (0.5, 0.27, 0.07, 0.09, "maroon")]),
        FakeDetector(subject_ellipses=(PET,)),
    ),
    "pet below a ball": (
        draw_photo(GRASS_GREEN, ellipses=[(*PET, "tan"), (0.5, 0.2, 0.04, 0.05, "white")]),
        FakeDetector(subject_ellipses=(PET,)),
    ),
    "person and ball": (draw_photo(GRASS_GREEN, ellipses=[BALL]), FakeDetector(((0.5, 0.45, 0.2, 0),), (BODY, HEAD))),
    "person": (draw_photo(SKY_BLUE, ground=GRASS_GREEN), FakeDetector(((0.5, 0.45, 0.2, 0),), (BODY, HEAD))),
    "tilted person": (draw_photo("gray"), FakeDetector(((0.5, 0.45, 0.2, 0.3),), (BODY, HEAD))),
    "group": (draw_photo("white"), FakeDetector(tuple((x, 0.4, 0.16, 0) for x in (0.3, 0.5, 0.7)))),
    "close-up": (draw_photo("tan", size=(384, 512)), FakeDetector(((0.5, 0.45, 0.95, -0.2),), ((0.5, 0.5, 0.6, 0.6),))),
    "pet": (draw_photo(GRASS_GREEN, ellipses=[(*PET, "tan")]), FakeDetector(subject_ellipses=(PET,))),
    "landscape": (draw_photo(SKY_BLUE, ground=GRASS_GREEN), FakeDetector()),
    "night": (draw_photo((12, 12, 25)), FakeDetector()),
    "sea": (draw_photo((20, 180, 190), size=(512, 128)), FakeDetector()),
    "white": (draw_photo("white"), FakeDetector()),
    "orange": (draw_photo((255, 130, 20)), FakeDetector()),
}


@cache
def get_scene(photo_name):
    photo, detector = PHOTOS[photo_name]
    return analyze_scene(np.asarray(photo), detector)


def get_target(photo_name, curve_name, center, size):
    return find_target(get_scene(photo_name), classify_stroke(create_stroke(curve_name, center, size)))
