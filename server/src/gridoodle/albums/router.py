from typing import Annotated

from fastapi import APIRouter, Query, Request

from gridoodle.albums import invites, members, service
from gridoodle.albums.access import get_member_album, lock_member_album
from gridoodle.albums.errors import InvalidInviteError
from gridoodle.albums.responses import build_album_response, build_album_responses
from gridoodle.albums.schemas import AlbumPage, AlbumResponse, CreateAlbumRequest, JoinAlbumRequest, RenameAlbumRequest
from gridoodle.auth.dependencies import CurrentUser, CurrentUserId
from gridoodle.dependencies import AlbumId, Context, Now, Session, UserId
from gridoodle.users.service import get_signed_in_user

router = APIRouter(prefix="/albums", tags=["albums"])


@router.get("")
async def list_albums(
    user: CurrentUser,
    session: Session,
    context: Context,
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
) -> AlbumPage:
    albums, next_cursor = await service.list_albums(session, user, cursor=cursor, limit=limit)
    return AlbumPage(items=await build_album_responses(session, context, albums), next_cursor=next_cursor)


@router.post("", status_code=201)
async def create_album(
    body: CreateAlbumRequest, user: CurrentUser, session: Session, context: Context, now: Now
) -> AlbumResponse:
    album = await service.create_album(session, user, album_id=body.id, title=body.title, now=now)
    return await build_album_response(session, context, album)


@router.post("/join")
async def join_album(
    body: JoinAlbumRequest, request: Request, user_id: CurrentUserId, context: Context, now: Now
) -> AlbumResponse:
    host = request.client.host if request.client else ""
    # The refusal is raised after the commit, so that the failed attempt is counted.
    async with context.session_factory.begin() as session:
        user = await get_signed_in_user(session, user_id)
        if album := await invites.join_by_invite(session, user_id=user.id, text=body.invite_code, host=host, now=now):
            return await build_album_response(session, context, album)
    raise InvalidInviteError("This invite is no longer valid.")


@router.get("/{albumId}")
async def get_album(album_id: AlbumId, user: CurrentUser, session: Session, context: Context) -> AlbumResponse:
    return await build_album_response(session, context, await get_member_album(session, album_id, user.id))


@router.patch("/{albumId}")
async def rename_album(
    album_id: AlbumId, body: RenameAlbumRequest, user: CurrentUser, session: Session, context: Context, now: Now
) -> AlbumResponse:
    album = await service.rename_album(session, user, album_id=album_id, title=body.title, now=now)
    return await build_album_response(session, context, album)


@router.delete("/{albumId}", status_code=204)
async def delete_album(album_id: AlbumId, user: CurrentUser, session: Session, now: Now) -> None:
    await service.delete_album(session, user, album_id, now)


@router.post("/{albumId}/keep")
async def keep_album(
    album_id: AlbumId, user: CurrentUser, session: Session, context: Context, now: Now
) -> AlbumResponse:
    """Restart the cleanup period, as any edit does."""
    return await build_album_response(session, context, await service.keep_album(session, user, album_id, now))


@router.post("/{albumId}/invite-code")
async def reset_invite_code(album_id: AlbumId, user: CurrentUser, session: Session, context: Context) -> AlbumResponse:
    album = await service.lock_owned_album(session, user, album_id)
    await invites.replace_invite_code(session, album)
    return await build_album_response(session, context, album)


@router.delete("/{albumId}/members/{userId}")
async def remove_member(
    album_id: AlbumId, member_id: UserId, user: CurrentUser, session: Session, context: Context, now: Now
) -> AlbumResponse | None:
    """Remove a member. With the caller's own ID, leave the album and get null."""
    album = await lock_member_album(session, album_id, user.id)
    await members.remove_member(session, album, actor_id=user.id, user_id=member_id, now=now)
    return None if member_id == user.id else await build_album_response(session, context, album)
