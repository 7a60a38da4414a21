from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from gridoodle.context import AppContext
from gridoodle.storage.base import ObjectStorage


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def begin_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory.begin() as session:
        yield session


async def get_current_time(context: Context) -> datetime:
    return context.clock.now()


async def get_storage(context: Context) -> ObjectStorage:
    return context.storage


# The function scope commits before the response is sent, so a success response implies a durable write.
Session = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
Now = Annotated[datetime, Depends(get_current_time)]
Storage = Annotated[ObjectStorage, Depends(get_storage)]

AlbumId = Annotated[UUID, Path(alias="albumId")]
PhotoId = Annotated[UUID, Path(alias="photoId")]
UserId = Annotated[UUID, Path(alias="userId")]
