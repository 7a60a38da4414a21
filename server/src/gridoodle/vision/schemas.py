from enum import StrEnum

from gridoodle.schemas import ApiModel


class CutoutKind(StrEnum):
    SUBJECT = "subject"
    SCISSOR = "scissor"
    STAMP = "stamp"
    TORN = "torn"


class Cutout(ApiModel):
    """The part of a photo that a sticker shows, as a closed polygon on the photo's 4096 grid."""

    kind: CutoutKind
    outline: list[tuple[int, int]]
