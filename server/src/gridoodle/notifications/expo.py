"""Client of the Expo push API. It classifies each failure; the caller schedules the retries."""

from collections.abc import Sequence
from typing import Any, Literal

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from gridoodle.notifications.senders import DeliveryStatus, DeliveryTicket, PushMessage

EXPO_PUSH_URL = "https://exp.host/--/api/v2/push"
REQUEST_TIMEOUT_SECONDS = 20
MIXED_PROJECTS_ERROR_CODE = "PUSH_TOO_MANY_EXPERIENCE_IDS"
STATUS_BY_ERROR: dict[str | None, DeliveryStatus] = {
    "DeviceNotRegistered": DeliveryStatus.DEVICE_NOT_REGISTERED,
    "MessageRateExceeded": DeliveryStatus.RETRYABLE,
}

logger = structlog.get_logger()


class ErrorDetails(BaseModel):
    error: str | None = None


class ExpoResult(BaseModel):
    """A ticket or a receipt. Either can report an error inside an HTTP 200 response."""

    status: Literal["ok", "error"]
    id: str | None = None
    details: ErrorDetails = ErrorDetails()


class TicketsResponse(BaseModel):
    data: list[ExpoResult]


class ReceiptsResponse(BaseModel):
    data: dict[str, ExpoResult]


class ExpoPushSender:
    def __init__(self, client: httpx.AsyncClient, access_token: str | None) -> None:
        self._client = client
        self._headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}

    async def send_messages(self, messages: Sequence[PushMessage]) -> list[DeliveryTicket]:
        try:
            content = await self._post_json("send", [serialize_message(message) for message in messages])
            tickets = TicketsResponse.model_validate_json(content).data
        except (httpx.HTTPError, ValidationError) as error:
            if len(messages) > 1 and is_mixed_projects_error(error):
                middle = len(messages) // 2
                return await self.send_messages(messages[:middle]) + await self.send_messages(messages[middle:])
            status = classify_request_error(error)
            logger.warning("push_request_failed", error=describe_request_error(error), status=status.name)
            return [DeliveryTicket(status)] * len(messages)
        return [DeliveryTicket(classify_result(ticket), receipt_id=ticket.id) for ticket in tickets]

    async def get_receipts(self, receipt_ids: Sequence[str]) -> dict[str, DeliveryStatus]:
        try:
            content = await self._post_json("getReceipts", {"ids": list(receipt_ids)})
            receipts = ReceiptsResponse.model_validate_json(content).data
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("receipt_request_failed", error=describe_request_error(error))
            is_retryable = classify_request_error(error) is DeliveryStatus.RETRYABLE
            return {} if is_retryable else dict.fromkeys(receipt_ids, DeliveryStatus.REJECTED)
        return {receipt_id: classify_result(receipt) for receipt_id, receipt in receipts.items()}

    async def _post_json(self, path: str, payload: object) -> bytes:
        response = await self._client.post(
            f"{EXPO_PUSH_URL}/{path}", json=payload, headers=self._headers, timeout=REQUEST_TIMEOUT_SECONDS
        )
        return response.raise_for_status().content


def serialize_message(message: PushMessage) -> dict[str, Any]:
    return {
        "to": message.token,
        "title": message.title,
        "body": message.body,
        "data": {"url": message.url},
        "sound": "default",
        "ttl": int(message.time_to_live.total_seconds()),
    }


def classify_result(result: ExpoResult) -> DeliveryStatus:
    if result.status == "ok":
        return DeliveryStatus.ACCEPTED
    logger.warning("push_message_failed", error=result.details.error)
    return STATUS_BY_ERROR.get(result.details.error, DeliveryStatus.REJECTED)


def is_mixed_projects_error(error: Exception) -> bool:
    """Expo refuses a whole request if one token is from another project, and any user can register such a token."""
    return isinstance(error, httpx.HTTPStatusError) and MIXED_PROJECTS_ERROR_CODE in error.response.text


def classify_request_error(error: Exception) -> DeliveryStatus:
    is_refusal = (
        isinstance(error, httpx.HTTPStatusError)
        and error.response.is_client_error
        and error.response.status_code != httpx.codes.TOO_MANY_REQUESTS
    )
    return DeliveryStatus.REJECTED if is_refusal else DeliveryStatus.RETRYABLE


def describe_request_error(error: Exception) -> str:
    """Omit the response body, which can quote push tokens."""
    return f"HTTP {error.response.status_code}" if isinstance(error, httpx.HTTPStatusError) else type(error).__name__
