from fastapi import APIRouter

from gridoodle.auth.dependencies import CurrentUser
from gridoodle.dependencies import Now
from gridoodle.users.schemas import UpdateUserRequest, UserResponse

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(user: CurrentUser, now: Now) -> UserResponse:
    return UserResponse.from_user(user, now)


@router.patch("/me")
async def update_me(body: UpdateUserRequest, user: CurrentUser, now: Now) -> UserResponse:
    if body.timezone is not None:
        user.timezone = body.timezone
    if body.are_notifications_enabled is not None:
        user.are_notifications_enabled = body.are_notifications_enabled
    return UserResponse.from_user(user, now)
