from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from gridoodle.schemas import ApiModel
from gridoodle.users.models import User
from gridoodle.users.timezones import TimezoneName

DERIVED_COLOR_COUNT = 8


class Tier(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


def get_tier(user: User, now: datetime) -> Tier:
    return Tier.PREMIUM if user.is_premium(now) else Tier.FREE


class Person(ApiModel):
    """What other people may know about a user."""

    id: UUID
    display_name: str
    avatar_url: str | None
    color_index: int

    @classmethod
    def from_user(cls, user: User, color_index: int | None = None) -> Self:
        """Without a membership's `color_index`, derive a stable one from the user's ID."""
        return cls(
            id=user.id,
            display_name=user.display_name,
            avatar_url=user.avatar_url,
            color_index=user.id.int % DERIVED_COLOR_COUNT if color_index is None else color_index,
        )


class UserResponse(ApiModel):
    id: UUID
    display_name: str
    email: str | None
    avatar_url: str | None
    timezone: str
    tier: Tier
    premium_until: datetime | None
    are_notifications_enabled: bool

    @classmethod
    def from_user(cls, user: User, now: datetime) -> Self:
        return cls(
            id=user.id,
            display_name=user.display_name,
            email=user.email,
            avatar_url=user.avatar_url,
            timezone=user.timezone,
            tier=get_tier(user, now),
            premium_until=user.premium_until,
            are_notifications_enabled=user.are_notifications_enabled,
        )


class UpdateUserRequest(ApiModel):
    timezone: TimezoneName | None = None
    are_notifications_enabled: bool | None = None
