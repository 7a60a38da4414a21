import numpy as np
import pytest

from gridoodle.vision.scene import analyze_scene
from tests.vision.fake_detector import FakeDetector
from tests.vision.photos import GRASS_GREEN, SKY_BLUE, draw_photo


def list_regions_at(photo, x, y):
    scene = analyze_scene(np.asarray(photo), FakeDetector())
    return [region for region, mask in scene.regions.items() if mask[y, x]]


@pytest.mark.parametrize(
    ("photo", "y", "expected_regions"),
    [
        pytest.param(draw_photo(SKY_BLUE, ground=GRASS_GREEN), 50, ["sky"], id="sky above a meadow"),
        pytest.param(draw_photo(SKY_BLUE, ground=GRASS_GREEN), 330, ["foliage"], id="meadow"),
        pytest.param(draw_photo("wheat", ground=(60, 120, 190)), 330, ["water"], id="lake"),
        pytest.param(draw_photo((0, 80, 220)), 50, ["water"], id="aquarium"),
        pytest.param(draw_photo((12, 12, 25)), 50, ["night"], id="night"),
        pytest.param(draw_photo((60, 190, 190), ground="wheat"), 50, [], id="teal wall"),
        pytest.param(draw_photo("white"), 50, [], id="white wall"),
    ],
)
def test_region_follows_color_and_position(photo, y, expected_regions):
    assert list_regions_at(photo, 256, y) == expected_regions


def test_dark_spots_on_a_subject_without_a_face_count_as_eyes():
    body = (0.5, 0.55, 0.25, 0.4)
    eyes = [(0.42, 0.35, 0.02, 0.025, "black"), (0.58, 0.35, 0.02, 0.025, "black")]
    photo = draw_photo(GRASS_GREEN, ellipses=[(*body, "tan"), *eyes])

    scene = analyze_scene(np.asarray(photo), FakeDetector(subject_ellipses=(body,)))

    assert scene.eyes[134, [215, 256, 297]].tolist() == [True, False, True]


def test_animal_eye_next_to_a_dark_background_is_found():
    body = (0.5, 0.55, 0.25, 0.4)
    photo = draw_photo("black", ellipses=[(*body, "tan"), (0.31, 0.4, 0.014, 0.018, "black")])

    scene = analyze_scene(np.asarray(photo), FakeDetector(subject_ellipses=(body,)))

    assert scene.eyes[154, 159]
