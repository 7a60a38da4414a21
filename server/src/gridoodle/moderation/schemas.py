from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from gridoodle.schemas import ApiModel
from gridoodle.text import NO_NUL_PATTERN


class ReportRequest(ApiModel):
    album_id: UUID | None = Field(default=None, description="Required without photoId.")
    photo_id: UUID | None = None
    reported_user_id: UUID | None = None
    reason: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000, pattern=NO_NUL_PATTERN)
    ]


class ReportRecord(ReportRequest):
    id: UUID
    reporter_id: UUID | None
    created_at: datetime
