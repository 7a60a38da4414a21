from functools import cache

from fastapi import APIRouter
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from gridoodle.accounts.router import router as accounts_router
from gridoodle.ai.router import router as ai_router
from gridoodle.albums.router import router as albums_router
from gridoodle.auth.router import router as auth_router
from gridoodle.billing.router import router as billing_router
from gridoodle.doodles.router import router as doodles_router
from gridoodle.errors import ErrorResponse
from gridoodle.exports.router import router as exports_router
from gridoodle.health import router as health_router
from gridoodle.links.router import router as links_router
from gridoodle.moderation.router import router as moderation_router
from gridoodle.notifications.router import router as notifications_router
from gridoodle.pages.router import router as pages_router
from gridoodle.photos.router import router as photos_router
from gridoodle.posters.router import router as posters_router
from gridoodle.realtime.router import router as realtime_router
from gridoodle.storage.router import router as storage_router
from gridoodle.users.router import router as users_router


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@cache
def create_api_router() -> APIRouter:
    api_router = APIRouter(
        responses={"default": {"model": ErrorResponse, "description": "Refusal or failure"}},
        generate_unique_id_function=get_operation_id,
    )
    for router in (
        health_router,
        auth_router,
        users_router,
        accounts_router,
        albums_router,
        photos_router,
        links_router,
        moderation_router,
        storage_router,
        pages_router,
        doodles_router,
        realtime_router,
        exports_router,
        posters_router,
        notifications_router,
        billing_router,
        ai_router,
    ):
        api_router.include_router(router)
    return api_router
