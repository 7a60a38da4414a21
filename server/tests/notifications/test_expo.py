import json
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest

from gridoodle.notifications.expo import ExpoPushSender
from gridoodle.notifications.senders import DeliveryStatus, DeliveryTicket, PushMessage

MESSAGE = PushMessage("ExponentPushToken[a]", "Title", "Body", "/week?posterId=1", timedelta(hours=1))


def create_sender(response, requests=None):
    def handle_request(request):
        if requests is not None:
            requests.append(request)
        if isinstance(response, Exception):
            raise response
        return response

    return ExpoPushSender(httpx.AsyncClient(transport=httpx.MockTransport(handle_request)), "secret")


def create_error(name):
    return {"status": "error", "message": "Failed", "details": {"error": name}}


async def test_request_has_the_access_token_route_and_ttl():
    requests = []

    await create_sender(httpx.Response(200, json={"data": []}), requests).send_messages([MESSAGE])

    [request] = requests
    assert (request.url, request.headers["Authorization"]) == ("https://exp.host/--/api/v2/push/send", "Bearer secret")
    assert json.loads(request.content) == [
        {
            "to": "ExponentPushToken[a]",
            "title": "Title",
            "body": "Body",
            "data": {"url": "/week?posterId=1"},
            "sound": "default",
            "ttl": 3600,
        }
    ]


async def test_error_tickets_in_a_200_response_are_classified():
    errors = map(create_error, ["DeviceNotRegistered", "MessageRateExceeded", "MessageTooBig"])
    sender = create_sender(httpx.Response(200, json={"data": [{"status": "ok", "id": "r1"}, *errors]}))

    assert await sender.send_messages([MESSAGE] * 4) == [
        DeliveryTicket(DeliveryStatus.ACCEPTED, "r1"),
        DeliveryTicket(DeliveryStatus.DEVICE_NOT_REGISTERED),
        DeliveryTicket(DeliveryStatus.RETRYABLE),
        DeliveryTicket(DeliveryStatus.REJECTED),
    ]


@pytest.mark.parametrize(
    ("response", "expected_status"),
    [
        (httpx.Response(400), DeliveryStatus.REJECTED),
        (httpx.Response(429), DeliveryStatus.RETRYABLE),
        (httpx.Response(503), DeliveryStatus.RETRYABLE),
        (httpx.Response(200, text="<html>"), DeliveryStatus.RETRYABLE),
        (httpx.ConnectTimeout("timeout"), DeliveryStatus.RETRYABLE),
    ],
)
async def test_failed_request_gives_every_message_its_status(response, expected_status):
    assert await create_sender(response).send_messages([MESSAGE] * 2) == [DeliveryTicket(expected_status)] * 2


async def test_token_of_another_project_fails_only_its_own_message():
    def handle_request(request):
        tokens = [message["to"] for message in json.loads(request.content)]
        if len(set(tokens)) > 1:
            return httpx.Response(400, json={"errors": [{"code": "PUSH_TOO_MANY_EXPERIENCE_IDS"}]})
        ticket = {"status": "ok"} if tokens[0] == MESSAGE.token else create_error("InvalidCredentials")
        return httpx.Response(200, json={"data": [ticket] * len(tokens)})

    sender = ExpoPushSender(httpx.AsyncClient(transport=httpx.MockTransport(handle_request)), None)

    tickets = await sender.send_messages([MESSAGE, replace(MESSAGE, token="ExponentPushToken[foreign]"), MESSAGE])

    assert [ticket.status.name for ticket in tickets] == ["ACCEPTED", "REJECTED", "ACCEPTED"]


async def test_receipts_omit_pending_messages():
    data = {"r1": {"status": "ok"}, "r2": create_error("DeviceNotRegistered")}

    receipts = await create_sender(httpx.Response(200, json={"data": data})).get_receipts(["r1", "r2", "r3"])

    assert receipts == {"r1": DeliveryStatus.ACCEPTED, "r2": DeliveryStatus.DEVICE_NOT_REGISTERED}


@pytest.mark.parametrize(("status_code", "expected"), [(500, {}), (400, {"r1": DeliveryStatus.REJECTED})])
async def test_failed_receipt_request_stays_pending_unless_refused(status_code, expected):
    assert await create_sender(httpx.Response(status_code)).get_receipts(["r1"]) == expected
