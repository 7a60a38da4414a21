from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from gridoodle.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    google_subject: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str | None]
    display_name: Mapped[str]
    avatar_url: Mapped[str | None]
    timezone: Mapped[str] = mapped_column(default="UTC")
    are_notifications_enabled: Mapped[bool] = mapped_column(default=True)
    premium_until: Mapped[datetime | None]
    # Start of the current unbroken subscription. AI periods renew monthly from this instant.
    premium_since: Mapped[datetime | None]
    created_at: Mapped[datetime]

    def is_premium(self, now: datetime) -> bool:
        return self.premium_until is not None and self.premium_until > now
