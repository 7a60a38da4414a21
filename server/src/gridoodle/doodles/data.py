"""The content of a doodle item.

Positions are integers on a 4096 x 4096 grid stretched over the whole upright photo. Lengths (`width`, `size`) are in
1/4096 of the photo's short edge, so that they are equal in both directions.
"""

from typing import Annotated, Literal

from pydantic import Field

from gridoodle.schemas import ApiModel

GRID_SIZE = 4096

Color = Annotated[str, Field(pattern=r"^#[0-9A-F]{6}$")]
Coordinate = Annotated[int, Field(ge=0, le=GRID_SIZE)]


class Transform(ApiModel):
    """Position of an item's centre, its scale factor, and its clockwise rotation in radians."""

    x: Coordinate
    y: Coordinate
    scale: float = Field(ge=0.05, le=20)
    rotation: float = Field(ge=-7, le=7)


class StrokeData(ApiModel):
    type: Literal["stroke"]
    color: Color
    width: int = Field(ge=1, le=512)
    points: str = Field(description="Base64 of zigzag LEB128 varints: x and y, then the deltas of each next point.")


class TextData(ApiModel):
    type: Literal["text"]
    text: str
    color: Color
    font: Literal["handwriting", "marker", "serif"]
    has_background: bool
    transform: Transform


class EmojiData(ApiModel):
    type: Literal["emoji"]
    emoji: str
    transform: Transform


class StickerData(ApiModel):
    type: Literal["sticker"]
    sticker_id: str = Field(pattern=r"^[a-z0-9-]{1,64}$")
    transform: Transform


class VectorShape(ApiModel):
    path: str = Field(description="SVG path data in length units, with the item's centre as the origin.")
    fill: Color | None
    stroke: Color | None
    stroke_width: int = Field(ge=0, le=512)
    is_behind_subject: bool


class AiData(ApiModel):
    type: Literal["ai"]
    shapes: list[VectorShape] = Field(description="In drawing order.")
    subject_path: str | None = Field(
        description="SVG path data on the photo's grid. Shapes with isBehindSubject are not drawn inside it."
    )
    transform: Transform


DoodleData = Annotated[StrokeData | TextData | EmojiData | StickerData | AiData, Field(discriminator="type")]
