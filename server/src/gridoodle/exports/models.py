from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gridoodle.database import Base


class ExportFormat(StrEnum):
    PHOTO = "photo"
    COLLAGE = "collage"
    SCRAPBOOK = "scrapbook"


class ExportResolution(StrEnum):
    STANDARD = "standard"
    HIGH = "high"


class Export(Base):
    __tablename__ = "exports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    album_id: Mapped[UUID] = mapped_column(ForeignKey("albums.id", ondelete="CASCADE"), index=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    format: Mapped[ExportFormat]
    resolution: Mapped[ExportResolution]
    image_key: Mapped[str] = mapped_column(index=True)
    thumbnail_key: Mapped[str] = mapped_column(index=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]
