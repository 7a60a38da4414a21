from fastapi import APIRouter, status

from gridoodle.auth.dependencies import CurrentUser
from gridoodle.dependencies import Now, Session
from gridoodle.notifications import service
from gridoodle.notifications.schemas import PushTokenRequest

router = APIRouter(tags=["notifications"])


@router.put("/me/push-tokens", status_code=status.HTTP_204_NO_CONTENT)
async def register_push_token(body: PushTokenRequest, user: CurrentUser, session: Session, now: Now) -> None:
    await service.save_push_token(session, user.id, body.token, now)
