from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from gridoodle.database import Base


class Poster(Base):
    """A user's poster for one week. The jobs lock the user's row before they change it or its photos."""

    __tablename__ = "posters"
    __table_args__ = (UniqueConstraint("user_id", "week_start"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    week_start: Mapped[date]
    revision: Mapped[int]
    # NULL hides a poster whose photos were all removed. The row stays, so that a restore sends no second notification.
    hero_photo_id: Mapped[UUID | None]
    image_key: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[datetime]


class PosterPhoto(Base):
    """The posters' own copy of a photo's row, which outlives the album and keeps the photo's objects referenced.

    It is also the work queue. Database triggers insert it with the photo, and set `due_at` when the photo is removed
    or restored and when its user changes timezone.
    """

    __tablename__ = "poster_photos"
    __table_args__ = (
        Index(None, "due_at", postgresql_where=text("due_at IS NOT NULL")),
        Index(None, "cutout_due_at", postgresql_where=text("cutout_due_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Assigned once, with `day_index`, so that a later timezone change cannot put the photo on a second poster.
    poster_id: Mapped[UUID | None] = mapped_column(ForeignKey("posters.id", ondelete="CASCADE"), index=True)
    day_index: Mapped[int] = mapped_column(server_default="0")
    is_removed: Mapped[bool] = mapped_column(server_default=false())
    thumbnail_key: Mapped[str] = mapped_column(index=True)
    preview_key: Mapped[str] = mapped_column(index=True)
    width: Mapped[int]
    height: Mapped[int]
    crop_offset: Mapped[float]
    doodle_count: Mapped[int]
    added_at: Mapped[datetime]
    # When the poster job next examines this row. NULL when the poster is up to date with it.
    due_at: Mapped[datetime | None]
    # NULL until computed and after a failure; the API then returns a fallback shape.
    cutout: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    cutout_due_at: Mapped[datetime | None]
    cutout_attempt_count: Mapped[int] = mapped_column(server_default="0")


class PosterDoodle(Base):
    """A doodle item of the hero photo, as it was at the poster's latest revision."""

    __tablename__ = "poster_doodles"

    poster_id: Mapped[UUID] = mapped_column(ForeignKey("posters.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    photo_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    z: Mapped[int] = mapped_column(BigInteger)
    data: Mapped[dict[str, Any]] = mapped_column(JSON)
