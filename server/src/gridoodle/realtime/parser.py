import json

from pydantic import ValidationError

from gridoodle.doodles.schemas import MAX_SAFE_INTEGER
from gridoodle.errors import ApiError
from gridoodle.realtime.messages import ClientMessage

MAX_DESCRIPTION_LENGTH = 300


class InvalidMessageError(ApiError):
    status_code = 422
    code = "invalid_message"

    def __init__(self, message: str, operation_id: int | None = None) -> None:
        super().__init__(message)
        self.operation_id = operation_id


def parse_client_message(frame: str | bytes) -> ClientMessage:
    try:
        return ClientMessage.model_validate_json(frame)
    except ValidationError as error:
        detail = error.errors(include_input=False)[0]
        description = f"{'.'.join(map(str, detail['loc'])) or 'message'}: {detail['msg']}"
        raise InvalidMessageError(description[:MAX_DESCRIPTION_LENGTH], _find_operation_id(frame)) from error


def _find_operation_id(frame: str | bytes) -> int | None:
    """Tell the client which outbox entry is invalid. Unlike pydantic's parser, `json` reads past a lone surrogate."""
    try:
        operation_id = json.loads(frame)["operationId"]
    except (ValueError, KeyError, TypeError, RecursionError):
        return None
    return operation_id if type(operation_id) is int and 0 <= operation_id <= MAX_SAFE_INTEGER else None
