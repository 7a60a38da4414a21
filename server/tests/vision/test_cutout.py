from uuid import UUID

import cv2
import numpy as np
import pytest
from PIL import UnidentifiedImageError

from gridoodle.vision.cutout import compute_cutout, create_cutout, create_fallback_cutout
from tests.vision.fake_detector import FakeDetector
from tests.vision.photos import encode_photo

PHOTO_ID = UUID(int=0)
PLAIN_PHOTO = encode_photo("gray")
BODY = (0.5, 0.7, 0.2, 0.3)
HEAD = (0.5, 0.3, 0.1, 0.15)
FACE = (0.5, 0.3, 0.2, 0)


class UncertainDetector(FakeDetector):
    def segment_subject(self, image):
        return 0.6 * super().segment_subject(image)


def contains_point(cutout, x, y):
    return cv2.pointPolygonTest(np.array(cutout.outline, np.int32), (x * 4096, y * 4096), False) > 0


def get_relative_bounds(cutout):
    return [*np.min(cutout.outline, axis=0) / 4096, *np.max(cutout.outline, axis=0) / 4096]


def test_outline_follows_the_segmented_person():
    cutout = compute_cutout(FakeDetector((FACE,), (BODY, HEAD)), PHOTO_ID, PLAIN_PHOTO)

    assert cutout.kind == "subject"
    assert get_relative_bounds(cutout) == pytest.approx([0.3, 0.15, 0.7, 1], abs=0.02)


def test_mask_that_omits_a_face_falls_back_to_a_shape():
    assert compute_cutout(FakeDetector((FACE,), (BODY,)), PHOTO_ID, PLAIN_PHOTO).kind == "scissor"


def test_uncertain_mask_falls_back_to_a_shape():
    assert compute_cutout(UncertainDetector((FACE,), (BODY, HEAD)), PHOTO_ID, PLAIN_PHOTO).kind == "scissor"


def test_adjacent_subjects_share_one_outline():
    detector = FakeDetector(subject_ellipses=((0.34, 0.5, 0.15, 0.3), (0.66, 0.5, 0.15, 0.3)))

    cutout = compute_cutout(detector, PHOTO_ID, PLAIN_PHOTO)

    assert cutout.kind == "subject"
    assert get_relative_bounds(cutout) == pytest.approx([0.19, 0.2, 0.81, 0.8], abs=0.02)


def test_distant_subjects_fall_back_to_a_shape():
    detector = FakeDetector(subject_ellipses=((0.15, 0.5, 0.1, 0.3), (0.85, 0.5, 0.1, 0.3)))

    assert compute_cutout(detector, PHOTO_ID, PLAIN_PHOTO).kind == "scissor"


def test_object_that_the_model_misses_is_segmented_by_color():
    photo = encode_photo("white", ellipses=[(0.5, 0.5, 0.2, 0.3, "red")])

    cutout = compute_cutout(FakeDetector(), PHOTO_ID, photo)

    assert cutout.kind == "subject"
    assert get_relative_bounds(cutout) == pytest.approx([0.3, 0.2, 0.7, 0.8], abs=0.02)


def test_photo_with_a_face_is_never_segmented_by_color():
    photo = encode_photo("white", ellipses=[(*BODY, "red")])

    assert compute_cutout(FakeDetector((FACE,)), PHOTO_ID, photo).kind == "scissor"


def test_landscape_falls_back_to_a_shape():
    assert compute_cutout(FakeDetector(), PHOTO_ID, encode_photo("skyblue", ground="green")).kind == "scissor"


@pytest.mark.parametrize("photo_id_value", range(6))
def test_fallback_shape_contains_faces_at_both_ends_of_a_panorama(photo_id_value):
    detector = FakeDetector(faces=((0.1, 0.4, 0.2, 0), (0.9, 0.4, 0.2, 0)))

    cutout = compute_cutout(detector, UUID(int=photo_id_value), encode_photo("gray", size=(1200, 400)))

    assert contains_point(cutout, 0.07, 0.25)
    assert contains_point(cutout, 0.93, 0.25)


def test_fallback_shape_varies_with_the_photo_id():
    assert [create_fallback_cutout(UUID(int=value), 400, 300).kind for value in range(3)] == [
        "scissor",
        "stamp",
        "torn",
    ]


@pytest.mark.parametrize("size", [(1, 1), (44, 2048), (2048, 44)])
@pytest.mark.parametrize("photo_id_value", range(3))
def test_extreme_photo_size_gives_a_polygon_on_the_grid(size, photo_id_value):
    cutout = compute_cutout(FakeDetector(), UUID(int=photo_id_value), encode_photo("gray", size=size))

    assert 8 <= len(cutout.outline) < 600
    assert 0 <= np.min(cutout.outline) < np.max(cutout.outline) <= 4096


async def test_undecodable_image_raises_from_the_worker_process():
    with pytest.raises(UnidentifiedImageError):
        await create_cutout(FakeDetector(), PHOTO_ID, b"not an image")
