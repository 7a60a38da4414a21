from base64 import b64encode

import pytest
from hypothesis import given
from hypothesis import strategies as st

from gridoodle.doodles.points import decode_points, encode_points

COORDINATES = st.integers(0, 4096)


def test_points_are_zigzag_varint_deltas():
    assert encode_points([(100, 1), (99, 1)]) == b64encode(bytes([0xC8, 0x01, 0x02, 0x01, 0x00])).decode()


def test_second_order_points_are_differences_between_deltas():
    assert decode_points("~yAECyAEAAgIDAg==") == [(100, 1), (200, 1), (301, 2), (400, 4)]


def test_second_order_points_that_leave_the_grid_are_refused():
    with pytest.raises(ValueError, match="coordinates from 0 to 4096"):
        decode_points("~" + encode_points([(0, 0), (3000, 0), (3000, 0)]))


@given(st.lists(st.tuples(COORDINATES, COORDINATES), min_size=1))
def test_points_survive_a_round_trip(points):
    assert decode_points(encode_points(points)) == points


@given(st.sampled_from(["", "~"]), st.text() | st.binary().map(lambda content: b64encode(content).decode()))
def test_any_text_is_refused_or_decodes_to_points_on_the_grid(prefix, text):
    try:
        points = decode_points(prefix + text)
    except ValueError:
        return
    assert all(0 <= x <= 4096 and 0 <= y <= 4096 for x, y in points)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"\x02", "coordinate pairs"),
        (b"\x02\x02\x80", "ends inside a varint"),
        (b"\x80\x80\x80\x00\x00", "more than 21 bits"),
        (b"\x01\x00", "coordinates from 0 to 4096"),
    ],
)
def test_malformed_points_are_refused(content, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        decode_points(b64encode(content).decode())
