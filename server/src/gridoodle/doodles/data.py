"""The content of a doodle item.

Positions are integers on a 4096 x 4096 grid stretched over the whole upright photo. Lengths (`width`, `size`) are in
1/4096 of the photo's short edge, so that they are equal in both directions.
"""

from typing import Annotated, Literal

import regex
from pydantic import AfterValidator, Field

from gridoodle.doodles.points import GRID_SIZE, MAX_ENCODED_LENGTH, decode_coordinates
from gridoodle.schemas import ApiModel
from gridoodle.text import count_graphemes

MAX_TEXT_GRAPHEMES = 200
# A grapheme can stack any number of combining marks, so code points have a limit of their own.
MAX_GRAPHEME_LENGTH = 32
MAX_SHAPE_COUNT = 1000
MAX_PATH_LENGTH = 65_536

_EMOJI = regex.compile(r"(?=\p{Extended_Pictographic}|\p{Regional_Indicator}{2}|[#*0-9]\uFE0F?\u20E3)\X")
_PAIR = r"(?:[ ,]*+-?[0-9]{1,5}+(?:\.[0-9]++)?+(?![0-9])){2}"
_PATH = regex.compile(rf"(?=[Mm])(?:(?:[MmLl](?:{_PAIR})++|[Qq](?:{_PAIR * 2})++|[Cc](?:{_PAIR * 3})++|[Zz]) *+)++")


def validate_points(points: str) -> str:
    decode_coordinates(points)
    return points


def _validate_text(text: str) -> str:
    if not text.strip() or "\x00" in text:
        raise ValueError("text must not be blank or contain NUL")
    grapheme_count = count_graphemes(text)
    if grapheme_count > MAX_TEXT_GRAPHEMES:
        raise ValueError(f"text must have at most {MAX_TEXT_GRAPHEMES} graphemes, got {grapheme_count}")
    return text


def _validate_emoji(emoji: str) -> str:
    if not _EMOJI.fullmatch(emoji):
        raise ValueError("emoji must be exactly one emoji")
    return emoji


def _validate_path(path: str) -> str:
    if not _PATH.fullmatch(path):
        raise ValueError("path must be SVG path data of M, L, Q, C and Z commands that starts with M")
    return path


Color = Annotated[str, Field(pattern=r"^#[0-9A-F]{6}$")]
Coordinate = Annotated[int, Field(ge=0, le=GRID_SIZE)]
StrokeWidth = Annotated[int, Field(ge=1, le=512)]
EncodedPoints = Annotated[
    str,
    Field(
        max_length=MAX_ENCODED_LENGTH,
        description="Base64 of zigzag LEB128 varints: x and y, then the deltas of each next point. "
        "After a leading `~`, each delta but the first is stored as its difference from the previous one.",
    ),
    AfterValidator(validate_points),
]
PathData = Annotated[str, Field(max_length=MAX_PATH_LENGTH), AfterValidator(_validate_path)]


class Transform(ApiModel):
    """Position of an item's centre, its scale factor, and its clockwise rotation in radians."""

    x: Coordinate
    y: Coordinate
    scale: float = Field(ge=0.05, le=20)
    rotation: float = Field(ge=-7, le=7)


class StrokeData(ApiModel):
    type: Literal["stroke"]
    color: Color
    width: StrokeWidth
    points: EncodedPoints


class TextData(ApiModel):
    type: Literal["text"]
    text: Annotated[str, Field(max_length=MAX_TEXT_GRAPHEMES * MAX_GRAPHEME_LENGTH), AfterValidator(_validate_text)]
    color: Color
    font: Literal["handwriting", "marker", "serif"]
    has_background: bool
    transform: Transform


class EmojiData(ApiModel):
    type: Literal["emoji"]
    emoji: Annotated[str, Field(max_length=MAX_GRAPHEME_LENGTH), AfterValidator(_validate_emoji)]
    transform: Transform


class StickerData(ApiModel):
    type: Literal["sticker"]
    sticker_id: str = Field(pattern=r"^[a-z0-9-]{1,64}$")
    transform: Transform


class VectorShape(ApiModel):
    path: PathData = Field(description="SVG path data in length units, with the item's centre as the origin.")
    fill: Color | None
    stroke: Color | None
    stroke_width: int = Field(ge=0, le=512)
    is_behind_subject: bool


class AiData(ApiModel):
    type: Literal["ai"]
    shapes: list[VectorShape] = Field(min_length=1, max_length=MAX_SHAPE_COUNT, description="In drawing order.")
    subject_path: PathData | None = Field(
        description="SVG path data on the photo's grid. Shapes with isBehindSubject are not drawn inside it."
    )
    transform: Transform


DoodleData = Annotated[StrokeData | TextData | EmojiData | StickerData | AiData, Field(discriminator="type")]
