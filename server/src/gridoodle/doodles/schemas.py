from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from gridoodle.doodles.data import DoodleData
from gridoodle.schemas import ApiModel

MAX_SAFE_INTEGER = 2**53 - 1

NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class DoodleItemResponse(ApiModel):
    id: UUID
    photo_id: UUID
    author_id: UUID
    z: int = Field(description="Stacking order, which is also the order of drawing. It never changes.")
    data: DoodleData | None = Field(description="Null for a deleted item.")


class DoodlesResponse(ApiModel):
    """The current items whose latest change is at most `sequence`, in any order. A catch-up from it has the rest."""

    sequence: int
    items: list[DoodleItemResponse]


class BaseOperation(ApiModel):
    operation_id: NonNegativeInteger = Field(description="Chosen by the client, and repeated in the ack or error.")
    id: UUID = Field(description="The item's ID.")
    created_at: NonNegativeInteger | None = Field(
        default=None, description="When the user made the edit, in Unix milliseconds. The default is now."
    )


class AddOperation(BaseOperation):
    type: Literal["doodle.add"]
    photo_id: UUID
    data: DoodleData


class UpdateOperation(BaseOperation):
    type: Literal["doodle.update"]
    data: DoodleData


class DeleteOperation(BaseOperation):
    type: Literal["doodle.delete"]


Operation = AddOperation | UpdateOperation | DeleteOperation
