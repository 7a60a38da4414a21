from uuid import UUID

from pydantic import Field

from gridoodle.ai.models import AiJobState
from gridoodle.doodles.data import AiData, EncodedPoints
from gridoodle.schemas import ApiModel


class TraceData(ApiModel):
    points: EncodedPoints


class CreateAiJobRequest(ApiModel):
    id: UUID
    photo_id: UUID
    trace_data: TraceData


class AiJobResponse(ApiModel):
    id: UUID
    state: AiJobState
    variants: list[AiData] = Field(description="Best fit first. Empty until the state is done.")
