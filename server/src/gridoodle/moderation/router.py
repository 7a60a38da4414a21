from fastapi import APIRouter

from gridoodle.auth.dependencies import CurrentUser, CurrentUserId
from gridoodle.cleanup.objects import try_delete_unreferenced_objects
from gridoodle.dependencies import Context, Now, Session, UserId
from gridoodle.moderation import service
from gridoodle.moderation.schemas import ReportRequest
from gridoodle.users.schemas import Person
from gridoodle.users.service import get_signed_in_user

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=204)
async def report_content(body: ReportRequest, user: CurrentUser, session: Session, now: Now) -> None:
    await service.create_report(session, user, body, now)


@router.get("/me/blocks")
async def list_blocked_people(user: CurrentUser, session: Session) -> list[Person]:
    return [Person.from_user(blocked_user) for blocked_user in await service.list_blocked_users(session, user)]


@router.put("/me/blocks/{userId}", status_code=204)
async def block_person(blocked_id: UserId, user_id: CurrentUserId, context: Context, now: Now) -> None:
    async with context.session_factory.begin() as session:
        image_keys = await service.block_user(session, await get_signed_in_user(session, user_id), blocked_id, now)
    await try_delete_unreferenced_objects(context, image_keys)


@router.delete("/me/blocks/{userId}", status_code=204)
async def unblock_person(blocked_id: UserId, user_id: CurrentUserId, context: Context) -> None:
    async with context.session_factory.begin() as session:
        image_keys = await service.unblock_user(session, await get_signed_in_user(session, user_id), blocked_id)
    await try_delete_unreferenced_objects(context, image_keys)
