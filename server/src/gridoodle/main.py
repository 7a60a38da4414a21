from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from gridoodle.ai.worker import run_ai_worker
from gridoodle.backends import Backends
from gridoodle.context import AppContext, create_context
from gridoodle.error_handlers import add_error_handlers
from gridoodle.realtime.service import run_realtime
from gridoodle.request_limits import RequestLimitMiddleware
from gridoodle.routes import create_api_router
from gridoodle.scheduler import run_scheduler
from gridoodle.settings import Settings
from gridoodle.upload_priority import UploadPriorityMiddleware


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.engine.dispose)
        app.state.realtime = await stack.enter_async_context(run_realtime(context))
        app.state.ai_worker = await stack.enter_async_context(run_ai_worker(context))
        if app.state.should_schedule_jobs:
            await stack.enter_async_context(run_scheduler(context))
        yield


def create_app(settings: Settings, backends: Backends, *, should_schedule_jobs: bool = False) -> FastAPI:
    context = create_context(settings, backends)
    app = FastAPI(title="Gridoodle", lifespan=run_background_tasks, openapi_url=None)
    app.state.context = context
    app.state.should_schedule_jobs = should_schedule_jobs
    app.include_router(create_api_router())
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(UploadPriorityMiddleware, gate=context.writer_gate)
    app.add_middleware(RequestLimitMiddleware, context=context)
    add_error_handlers(app)
    return app
