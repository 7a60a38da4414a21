import asyncio
from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from gridoodle.database_outages import DatabaseUnavailableError
from gridoodle.dependencies import Context
from gridoodle.realtime.service import Realtime
from gridoodle.schemas import ApiModel

READINESS_TIMEOUT_SECONDS = 5

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthResponse:
    return HealthResponse()


@router.get("/ready", include_in_schema=False)
async def get_readiness(request: Request, context: Context) -> HealthResponse:
    """The object store is not checked, because sync and sign-in work without it."""
    realtime: Realtime = request.app.state.realtime
    if not realtime.listener.subscribed.is_set():
        raise DatabaseUnavailableError("This process has no LISTEN connection")
    async with asyncio.timeout(READINESS_TIMEOUT_SECONDS), context.engine.connect() as connection:
        await connection.execute(select(1))
    return HealthResponse()
