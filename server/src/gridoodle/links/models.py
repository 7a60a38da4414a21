from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gridoodle.database import Base
from gridoodle.links.tokens import generate_link_token


class DoodleLink(Base):
    """Grants access to one photo. Revoking a link deletes its row, and with it every guest's access."""

    __tablename__ = "doodle_links"
    __table_args__ = (UniqueConstraint("photo_id", "created_by"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    token: Mapped[str] = mapped_column(unique=True, default=generate_link_token)
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id", ondelete="CASCADE"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]


class LinkGuest(Base):
    __tablename__ = "link_guests"

    link_id: Mapped[UUID] = mapped_column(ForeignKey("doodle_links.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    joined_at: Mapped[datetime]
