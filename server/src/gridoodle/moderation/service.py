from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, delete, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.access import get_member_album
from gridoodle.errors import InvalidRequestError
from gridoodle.moderation.models import Block, Report
from gridoodle.moderation.schemas import ReportRequest
from gridoodle.photos.access import get_accessible_photo
from gridoodle.posters.models import Poster
from gridoodle.posters.revisions import select_author_poster_ids, start_revisions
from gridoodle.users.models import User


async def create_report(session: AsyncSession, user: User, request: ReportRequest, now: datetime) -> None:
    """A repeated report is stored once."""
    if request.photo_id is not None:
        album_id = (await get_accessible_photo(session, request.photo_id, user.id)).album_id
    elif request.album_id is not None:
        album_id = (await get_member_album(session, request.album_id, user.id)).id
    else:
        raise InvalidRequestError("A report needs albumId or photoId")
    values = {
        "reporter_id": user.id,
        "album_id": album_id,
        "photo_id": request.photo_id,
        "reported_user_id": request.reported_user_id,
        "reason": request.reason,
    }
    if await session.scalar(select(Report.id).filter_by(**values).limit(1)) is None:
        session.add(Report(**values, created_at=now))


async def list_latest_reports(session: AsyncSession, limit: int) -> Sequence[Report]:
    return (await session.scalars(select(Report).order_by(Report.created_at.desc()).limit(limit))).all()


async def list_blocked_users(session: AsyncSession, user: User) -> Sequence[User]:
    statement = select(User).join(Block, Block.blocked_id == User.id).where(Block.blocker_id == user.id)
    return (await session.scalars(statement.order_by(User.display_name, User.id))).all()


async def block_user(session: AsyncSession, user: User, blocked_id: UUID, now: datetime) -> list[str]:
    """Idempotent, and does nothing for an account that does not exist. Return the keys of superseded poster images."""
    if blocked_id == user.id:
        raise InvalidRequestError("userId must differ from the caller's ID")
    row = (
        select(literal(user.id), User.id, literal(now))
        .where(User.id == blocked_id)
        # Waits for a deletion of that account, which would otherwise violate the foreign key.
        .with_for_update(read=True, key_share=True)
    )
    statement = insert(Block).from_select([Block.blocker_id, Block.blocked_id, Block.created_at], row)
    is_changed = await session.scalar(statement.on_conflict_do_nothing().returning(Block.blocked_id)) is not None
    return await invalidate_poster_images(session, user, blocked_id) if is_changed else []


async def unblock_user(session: AsyncSession, user: User, blocked_id: UUID) -> list[str]:
    """Idempotent. Return the keys of superseded poster images."""
    statement = delete(Block).where(Block.blocker_id == user.id, Block.blocked_id == blocked_id)
    is_changed = await session.scalar(statement.returning(Block.blocked_id)) is not None
    return await invalidate_poster_images(session, user, blocked_id) if is_changed else []


async def invalidate_poster_images(session: AsyncSession, user: User, author_id: UUID) -> list[str]:
    """A rendered poster shows or omits the author's doodles according to the blocks at the time of rendering."""
    shows_author = Poster.id.in_(select_author_poster_ids(author_id))
    return await start_revisions(session, and_(Poster.user_id == user.id, shows_author))
