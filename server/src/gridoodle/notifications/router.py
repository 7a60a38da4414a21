from fastapi import APIRouter

from gridoodle.auth.dependencies import CurrentClaims
from gridoodle.auth.refresh_tokens import ensure_family_active
from gridoodle.dependencies import Now, Session
from gridoodle.notifications import service
from gridoodle.notifications.schemas import PushTokenRequest

router = APIRouter(tags=["notifications"])


@router.put("/me/push-tokens", status_code=204)
async def register_push_token(body: PushTokenRequest, claims: CurrentClaims, session: Session, now: Now) -> None:
    await ensure_family_active(session, user_id=claims.user_id, family_id=claims.family_id)
    await service.save_push_token(session, body.token, user_id=claims.user_id, family_id=claims.family_id, now=now)
