from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Path, Request, status

from gridoodle.ai.schemas import AiJobResponse, CreateAiJobRequest
from gridoodle.ai.service import enqueue_job, get_own_job
from gridoodle.ai.worker import AiJobWorker
from gridoodle.auth.dependencies import CurrentUser, CurrentUserId
from gridoodle.dependencies import Now, Session

router = APIRouter(prefix="/ai/jobs", tags=["ai"])


@router.post("", status_code=status.HTTP_202_ACCEPTED)
async def create_ai_job(
    body: CreateAiJobRequest, user: CurrentUser, session: Session, now: Now, request: Request, tasks: BackgroundTasks
) -> AiJobResponse:
    job = await enqueue_job(session, user, body, now)
    worker: AiJobWorker = request.app.state.ai_worker
    # Background tasks run after the commit, when the worker can see the row.
    tasks.add_task(worker.notify_job_queued)
    return AiJobResponse.model_validate(job)


@router.get("/{jobId}")
async def get_ai_job(
    job_id: Annotated[UUID, Path(alias="jobId")], user_id: CurrentUserId, session: Session
) -> AiJobResponse:
    return AiJobResponse.model_validate(await get_own_job(session, job_id, user_id))
