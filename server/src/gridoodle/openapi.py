from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from gridoodle.realtime.messages import ClientMessage, ServerMessage
from gridoodle.routes import create_api_router


def create_openapi_document() -> dict[str, Any]:
    """Describe the HTTP routes, and add the WebSocket messages, which OpenAPI has no paths for, as schemas."""
    app = FastAPI(title="Gridoodle")
    app.include_router(create_api_router())
    document = app.openapi()
    _, message_schemas = models_json_schema(
        [(ClientMessage, "validation"), (ServerMessage, "serialization")], ref_template="#/components/schemas/{model}"
    )
    schemas = message_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
