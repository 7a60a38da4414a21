"""Gives every error response the shape `{code, message}`."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from gridoodle.database_outages import DatabaseUnavailableError, is_database_outage
from gridoodle.errors import ApiError, ErrorResponse, InternalError, InvalidRequestError, RequestTooLargeError


def create_error_response(error: ApiError) -> JSONResponse:
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == HTTPStatus.UNAUTHORIZED else None
    return serialize_error(error.status_code, error.to_response(), headers)


def serialize_error(status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None) -> JSONResponse:
    return JSONResponse(body.model_dump(), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return create_error_response(InvalidRequestError(f"{location}: {first_error['msg']}"))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == RequestTooLargeError.status_code:
            return create_error_response(RequestTooLargeError("The request body exceeds the size limit"))
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return serialize_error(error.status_code, body, error.headers)

    # Starlette re-raises the exception after this response, and the server logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        if is_database_outage(error):
            return create_error_response(DatabaseUnavailableError("The database is unavailable; retry the request"))
        return create_error_response(InternalError("The server failed to process the request"))
