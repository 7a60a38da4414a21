from fastapi import APIRouter

from gridoodle.auth.dependencies import CurrentUser
from gridoodle.dependencies import Now, Session, UserId
from gridoodle.moderation import service
from gridoodle.moderation.schemas import ReportRequest
from gridoodle.users.schemas import Person

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=204)
async def report_content(body: ReportRequest, user: CurrentUser, session: Session, now: Now) -> None:
    await service.create_report(session, user, body, now)


@router.get("/me/blocks")
async def list_blocked_people(user: CurrentUser, session: Session) -> list[Person]:
    return [Person.from_user(blocked_user) for blocked_user in await service.list_blocked_users(session, user)]


@router.put("/me/blocks/{userId}", status_code=204)
async def block_person(blocked_id: UserId, user: CurrentUser, session: Session, now: Now) -> None:
    await service.block_user(session, user, blocked_id, now)


@router.delete("/me/blocks/{userId}", status_code=204)
async def unblock_person(blocked_id: UserId, user: CurrentUser, session: Session) -> None:
    await service.unblock_user(session, user, blocked_id)
