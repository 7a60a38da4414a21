from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from gridoodle.database import Base

# Literal SQL, because the planner cannot match a partial index against bound parameters.
IS_UNFINISHED_SQL = "state IN ('queued', 'running')"


class AiJobState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


class AiJob(Base):
    __tablename__ = "ai_jobs"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "created_at", postgresql_where=text(IS_UNFINISHED_SQL)),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The row outlives its photo, because deleting an album must not refund the use.
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"), index=True)
    trace_points: Mapped[str]
    state: Mapped[AiJobState] = mapped_column(default=AiJobState.QUEUED)
    variants: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    # Another worker may claim a running job after this instant.
    lease_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
