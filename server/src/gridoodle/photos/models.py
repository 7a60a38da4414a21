from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gridoodle.database import Base

CENTERED_CROP_OFFSET = 0.5


class PhotoSource(StrEnum):
    CAMERA = "camera"
    LIBRARY = "library"
    REPLAY = "replay"
    CARD = "card"


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (Index(None, "added_by", "added_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    album_id: Mapped[UUID] = mapped_column(ForeignKey("albums.id", ondelete="CASCADE"), index=True)
    added_by: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    cell_index: Mapped[int]
    source: Mapped[PhotoSource]
    thumbnail_key: Mapped[str]
    preview_key: Mapped[str]
    original_key: Mapped[str | None]
    width: Mapped[int]
    height: Mapped[int]
    # Position of the square crop along the long edge: 0 is the top or left, 1 the bottom or right.
    crop_offset: Mapped[float] = mapped_column(default=CENTERED_CROP_OFFSET)
    doodle_count: Mapped[int] = mapped_column(default=0)
    added_at: Mapped[datetime]
    removed_at: Mapped[datetime | None]
