from fastapi.security.utils import get_authorization_scheme_param
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from gridoodle.auth.tokens import verify_access_token
from gridoodle.context import AppContext
from gridoodle.error_handlers import create_error_response
from gridoodle.errors import ApiError, RequestTooLargeError

MAX_JSON_BYTES = 1024 * 1024
MAX_UPLOAD_BYTES = 60 * 1024 * 1024


def is_upload_request(headers: Headers) -> bool:
    return headers.get("content-type", "").lower().startswith("multipart/form-data")


class RequestLimitMiddleware:
    """Refuses oversized bodies and anonymous uploads unread. FastAPI buffers a body before any dependency runs."""

    def __init__(self, app: ASGIApp, context: AppContext) -> None:
        self.app = app
        self.context = context

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        try:
            max_byte_count = self.check_headers(Headers(scope=scope))
        except ApiError as error:
            await create_error_response(error)(scope, receive, send)
            return
        # A chunked body declares no length, so it is counted as it arrives.
        await RequestBodyLimitMiddleware(self.app, max_byte_count)(scope, receive, send)

    def check_headers(self, headers: Headers) -> int:
        """Return the body size limit for a request with `headers`, or raise the reason to refuse it."""
        is_upload = is_upload_request(headers)
        if is_upload:
            _, token = get_authorization_scheme_param(headers.get("authorization"))
            verify_access_token(self.context.settings, token, self.context.clock.now())
        max_byte_count = MAX_UPLOAD_BYTES if is_upload else MAX_JSON_BYTES
        content_length = int(headers.get("content-length", 0))
        if content_length > max_byte_count:
            raise RequestTooLargeError(f"Content-Length={content_length} exceeds the limit of {max_byte_count} bytes")
        return max_byte_count
