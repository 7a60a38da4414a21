from typing import Annotated

from fastapi import APIRouter, File

from gridoodle.auth.dependencies import CurrentUser, CurrentUserId
from gridoodle.cooperative import iterate_cooperatively
from gridoodle.dependencies import AlbumId, Context, Session, Storage
from gridoodle.exports import service
from gridoodle.exports.schemas import CreateExportForm, ExportResponse

router = APIRouter(tags=["exports"])


@router.post("/exports")
async def create_export(
    form: Annotated[CreateExportForm, File()], user_id: CurrentUserId, context: Context
) -> ExportResponse:
    return ExportResponse.from_export(await service.add_export(context, user_id, form), context.storage)


@router.get("/albums/{albumId}/exports")
async def list_exports(
    album_id: AlbumId, user: CurrentUser, session: Session, storage: Storage
) -> list[ExportResponse]:
    """The 200 most recent exports by all members, newest first."""
    exports = await service.list_exports(session, album_id, user.id)
    return [ExportResponse.from_export(export, storage) async for export in iterate_cooperatively(exports)]
