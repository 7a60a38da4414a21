from collections.abc import AsyncIterator
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, File, Path
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.auth.dependencies import CurrentUserId
from gridoodle.dependencies import Context, Now, Storage
from gridoodle.posters import service
from gridoodle.posters.responses import build_poster_responses
from gridoodle.posters.schemas import PosterImageForm, PosterPage, PosterResponse
from gridoodle.users.service import get_signed_in_user

router = APIRouter(tags=["posters"])


async def begin_snapshot(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield session


SnapshotSession = Annotated[AsyncSession, Depends(begin_snapshot, scope="function")]
PosterId = Annotated[UUID, Path(alias="posterId")]


@router.get("/posters")
async def list_posters(
    user_id: CurrentUserId, session: SnapshotSession, storage: Storage, now: Now, cursor: date | None = None
) -> PosterPage:
    """The user's posters, latest week first."""
    user = await get_signed_in_user(session, user_id)
    return await service.build_poster_page(session, storage, user, cursor, now)


@router.get("/posters/{posterId}")
async def get_poster(
    poster_id: PosterId, user_id: CurrentUserId, session: SnapshotSession, storage: Storage
) -> PosterResponse:
    poster = await service.get_poster(session, poster_id, user_id)
    [response] = await build_poster_responses(session, storage, user_id, [poster])
    return response


@router.put("/posters/{posterId}/image")
async def upload_poster_image(
    poster_id: PosterId,
    form: Annotated[PosterImageForm, File()],
    user_id: CurrentUserId,
    context: Context,
) -> PosterResponse:
    return await service.save_poster_image(context, poster_id, user_id, form.revision, form.image.file)
