"""The grid's layouts, and the assignment of photos to cells, which is valid until the album next changes."""

from collections.abc import Sequence
from typing import Literal, get_args
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.photos.errors import AlbumFullError, CellOutOfRangeError
from gridoodle.photos.models import Photo

LayoutSize = Literal[1, 2, 3, 4, 9, 16]
LAYOUT_SIZES: tuple[LayoutSize, ...] = get_args(LayoutSize)
MAX_PHOTO_COUNT = LAYOUT_SIZES[-1]


def get_layout_size(photo_count: int) -> LayoutSize:
    return next(size for size in LAYOUT_SIZES if size >= photo_count)


def is_grid_complete(photo_count: int) -> bool:
    return photo_count >= 2 and photo_count in LAYOUT_SIZES


async def list_grid_photos(session: AsyncSession, album_id: UUID) -> Sequence[Photo]:
    statement = select(Photo).where(Photo.album_id == album_id, Photo.removed_at.is_(None)).order_by(Photo.cell_index)
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()


def choose_free_cell(photos: Sequence[Photo], preferred_index: int | None) -> int:
    """Return the first free cell from `preferred_index` on, wrapping around, in the layout for one more photo."""
    if len(photos) >= MAX_PHOTO_COUNT:
        raise AlbumFullError(f"Album is full ({MAX_PHOTO_COUNT} photos).")
    free_indexes = set(range(get_layout_size(len(photos) + 1))) - {photo.cell_index for photo in photos}
    return min(free_indexes, key=lambda index: (index < (preferred_index or 0), index))


def reclaim_cell(photos: Sequence[Photo], previous_index: int) -> int:
    """Return the cell for a restored photo. In a full grid, later photos shift to undo the compaction."""
    free_index = choose_free_cell(photos, previous_index)
    if len(photos) not in LAYOUT_SIZES or previous_index >= free_index:
        return free_index
    for photo in photos[previous_index:]:
        photo.cell_index += 1
    return previous_index


def move_photo(photos: Sequence[Photo], photo: Photo, cell_index: int) -> None:
    """Put `photo` in `cell_index`. A photo that is already there takes the vacated cell."""
    layout_size = get_layout_size(len(photos))
    if cell_index >= layout_size:
        raise CellOutOfRangeError(f"cellIndex={cell_index} is outside the layout of {layout_size} cells")
    for occupant in photos:
        if occupant.cell_index == cell_index:
            occupant.cell_index = photo.cell_index
            break
    photo.cell_index = cell_index


async def compact_cells(session: AsyncSession, album_id: UUID) -> None:
    """Renumber the cells in order if the layout has shrunk and left a photo outside it."""
    photos = await list_grid_photos(session, album_id)
    if photos and photos[-1].cell_index >= get_layout_size(len(photos)):
        for index, photo in enumerate(photos):
            photo.cell_index = index
