from dataclasses import replace

import numpy as np
import pytest

from gridoodle.ai.drawing.strokes import classify_stroke
from gridoodle.ai.drawing.targets import find_target
from gridoodle.vision.masks import fill_circle, get_mask_bounds
from tests.ai.scenes import get_scene, get_target
from tests.ai.strokes import create_stroke


@pytest.mark.parametrize(
    ("photo_name", "curve_name", "center", "size", "expected_settings"),
    [
        pytest.param("landscape", "circle", (400, 320), (60, 60), {"foliage", "ground"}, id="loop on a flat area"),
        pytest.param("night", "line", (256, 350), (400, 0), {"plain", "ground"}, id="dark ground"),
        pytest.param("landscape", "zigzag", (256, 130), (70, 30), {"sky"}, id="zigzag above nothing"),
        pytest.param("person", "triangle", (256, 112), (50, 50), {"head", "sky"}, id="hat that overlaps the hair"),
    ],
)
def test_settings_follow_the_position_and_the_content(photo_name, curve_name, center, size, expected_settings):
    assert get_target(photo_name, curve_name, center, size).settings - {"any", "top"} == expected_settings


def test_circle_around_an_object_above_the_subject_is_not_headwear():
    assert "enclosure" in get_target("pet below a ball", "circle", (256, 77), (70, 70)).settings


def test_spiral_above_a_subject_without_a_face_is_not_headwear():
    assert get_target("pet", "spiral", (256, 80), (70, 70)).heads == []


def test_shoulder_is_not_a_head():
    assert get_target("person", "arc", (322, 228), (40, 16)).heads == []


def test_enclosed_object_excludes_a_touching_neighbor():
    subject = fill_circle((170, 192), 90, (384, 512)) | fill_circle((316, 192), 60, (384, 512))
    image = np.where(subject[..., None], 90, 255).repeat(3, axis=2).astype(np.uint8)
    image[170:215, 265:285] = (255, 0, 0)
    scene = replace(get_scene("white"), image=image, subject=subject)

    target = find_target(scene, classify_stroke(create_stroke("circle", (185, 192), (230, 230))))

    low, high = get_mask_bounds(target.enclosed_object)
    assert [low[0], high[0]] == pytest.approx([80, 259], abs=8)


def test_enclosed_object_includes_a_head_that_the_subject_mask_omits():
    target = get_target("pet with unsegmented head", "circle", (256, 212), (240, 330))

    assert target.enclosed_object[100, 256]
