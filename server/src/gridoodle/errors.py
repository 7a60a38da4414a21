from typing import ClassVar

from gridoodle.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """A refusal that reaches the client as `{code, message}`. Each domain declares its subclasses in `errors.py`."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self))


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"


class IdConflictError(ApiError):
    """A client-generated ID is already in use. The message reveals nothing about the existing row."""

    status_code = 409
    code = "id_conflict"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
