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
