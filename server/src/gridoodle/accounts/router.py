from fastapi import APIRouter

from gridoodle.accounts.service import delete_user_data
from gridoodle.auth.dependencies import CurrentUserId
from gridoodle.cleanup.objects import try_delete_unreferenced_objects
from gridoodle.dependencies import Context, Now

router = APIRouter(tags=["users"])


@router.delete("/me", status_code=204)
async def delete_account(user_id: CurrentUserId, context: Context, now: Now) -> None:
    """Succeeds again for an account that is already deleted, so that a lost response can be retried."""
    async with context.session_factory.begin() as session:
        keys = await delete_user_data(session, user_id, now)
    await try_delete_unreferenced_objects(context, keys)
