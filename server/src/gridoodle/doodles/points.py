"""The stroke codec: base64 of zigzag LEB128 varints, x and y of the first point, then the deltas of each next one.

After SECOND_ORDER_PREFIX, each delta but the first is stored as its difference from the previous one. The app chooses
that form for a smooth stroke, where it is smaller.
"""

from base64 import b64encode
from binascii import a2b_base64
from collections.abc import Iterable
from itertools import accumulate

GRID_SIZE = 4096
MAX_POINT_COUNT = 4000
SECOND_ORDER_PREFIX = "~"
# Three varint bytes hold any delta on the grid, and base64 turns them into four characters.
MAX_VARINT_BITS = 21
MAX_ENCODED_LENGTH = MAX_POINT_COUNT * 2 * 4

# Nearly every delta has one byte, and a lookup is three times as fast as the arithmetic.
SINGLE_BYTE_DELTAS = [(value >> 1) ^ -(value & 1) for value in range(0x80)]

Point = tuple[int, int]


def encode_points(points: Iterable[Point]) -> str:
    content = bytearray()
    previous_x = previous_y = 0
    for x, y in points:
        for delta in (x - previous_x, y - previous_y):
            value = delta * 2 if delta >= 0 else -delta * 2 - 1
            while value >= 0x80:
                content.append(value & 0x7F | 0x80)
                value >>= 7
            content.append(value)
        previous_x, previous_y = x, y
    return b64encode(content).decode()


def decode_points(encoded: str) -> list[Point]:
    return list(zip(*decode_coordinates(encoded), strict=True))


def decode_coordinates(encoded: str) -> tuple[list[int], list[int]]:
    """Decode the x and y values of 1 to MAX_POINT_COUNT points on the grid, and raise ValueError for anything else."""
    deltas = _decode_varints(a2b_base64(encoded.removeprefix(SECOND_ORDER_PREFIX), strict_mode=True))
    if len(deltas) % 2 or not 1 <= len(deltas) // 2 <= MAX_POINT_COUNT:
        raise ValueError(f"points must hold 1 to {MAX_POINT_COUNT} coordinate pairs, got {len(deltas)} coordinates")
    if encoded.startswith(SECOND_ORDER_PREFIX):
        deltas[2::2], deltas[3::2] = accumulate(deltas[2::2]), accumulate(deltas[3::2])
    xs, ys = list(accumulate(deltas[::2])), list(accumulate(deltas[1::2]))
    coordinates = xs + ys
    if min(coordinates) < 0 or max(coordinates) > GRID_SIZE:
        raise ValueError(f"points must have coordinates from 0 to {GRID_SIZE}")
    return xs, ys


def _decode_varints(content: bytes) -> list[int]:
    values = []
    value = shift = 0
    for byte in content:
        if byte >= 0x80:
            value += (byte - 0x80) << shift
            shift += 7
            if shift == MAX_VARINT_BITS:
                raise ValueError(f"points holds a varint of more than {MAX_VARINT_BITS} bits")
        elif shift:
            value += byte << shift
            values.append((value >> 1) ^ -(value & 1))
            value = shift = 0
        else:
            values.append(SINGLE_BYTE_DELTAS[byte])
    if shift:
        raise ValueError("points ends inside a varint")
    return values
