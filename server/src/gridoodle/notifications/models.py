from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from gridoodle.database import Base


class PushToken(Base):
    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The refresh token family of the sign-in that registered this token. The token is deleted when that family ends.
    family_id: Mapped[UUID] = mapped_column(index=True)
    registered_at: Mapped[datetime]


class Notification(Base):
    """One message to one device or mailbox, inserted in the transaction that causes it and sent at least once."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("due_at IS NOT NULL")),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # NULL for mail.
    push_token: Mapped[str | None] = mapped_column(ForeignKey("push_tokens.token", ondelete="CASCADE"), index=True)
    # Set on a cleanup warning, whose delivery the purge of this album waits for.
    warned_album_id: Mapped[UUID | None] = mapped_column(ForeignKey("albums.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    body: Mapped[str]
    url: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Time of the next send attempt or, once `sent_at` is set, of the receipt check. NULL when no work remains.
    due_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None] = mapped_column(index=True)
    receipt_id: Mapped[str | None]
    created_at: Mapped[datetime]
