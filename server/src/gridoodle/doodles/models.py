from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gridoodle.database import Base


class DoodleItem(Base):
    """Triggers reject a write by anyone but the author, and any delete that is not a cascade from the photo."""

    __tablename__ = "doodle_items"
    __table_args__ = (Index(None, "album_id", "sequence"), Index(None, "photo_id", "author_id"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    album_id: Mapped[UUID]
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id", ondelete="CASCADE"))
    # Not a foreign key: the tombstones of a deleted account outlive its user row.
    author_id: Mapped[UUID] = mapped_column(index=True)
    # Each write names its user here. The trigger checks it and stores NULL, so a later write cannot inherit it.
    updated_by: Mapped[UUID | None]
    # NULL marks a tombstone, which keeps a resent add deleted.
    data: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    # The album sequence number of the add, which is the stacking order.
    z: Mapped[int] = mapped_column(BigInteger)
    # The album sequence number of the latest change to this row.
    sequence: Mapped[int] = mapped_column(BigInteger)
    # The socket whose update is the latest change, if that was an update. It detects a late update from an older one.
    update_connection_id: Mapped[str | None]
    created_at: Mapped[datetime]
