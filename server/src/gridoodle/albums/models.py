from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gridoodle.database import Base


class Album(Base):
    __tablename__ = "albums"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    title: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True)
    # Number of the latest change to the album, its members, photos or doodles. Incremented under the row lock.
    sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    last_edit_at: Mapped[datetime]
    purge_warned_at: Mapped[datetime | None]
    originals_purged_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class Membership(Base):
    __tablename__ = "memberships"

    album_id: Mapped[UUID] = mapped_column(ForeignKey("albums.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    color_index: Mapped[int]
    joined_at: Mapped[datetime]


class AlbumBan(Base):
    """Keeps a removed member out until the owner resets the invite code."""

    __tablename__ = "album_bans"

    album_id: Mapped[UUID] = mapped_column(ForeignKey("albums.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)


class FailedInviteAttempt(Base):
    __tablename__ = "failed_invite_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    address: Mapped[str] = mapped_column(index=True)
    attempted_at: Mapped[datetime]
