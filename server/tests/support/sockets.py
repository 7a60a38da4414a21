import asyncio
import json
from collections import deque
from contextlib import AsyncExitStack, suppress

from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from gridoodle.albums.models import Album
from gridoodle.realtime.messages import ServerMessage

RECEIVE_TIMEOUT_SECONDS = 30


class SocketClient:
    """A protocol client that checks each frame against ServerMessage and records every event in `events`."""

    def __init__(self, websocket):
        self.websocket = websocket
        self.events = []
        self._unread_events = deque()

    async def send(self, *messages):
        for message in messages:
            await self.websocket.send(json.dumps(message))

    async def receive_next(self):
        if not self._unread_events:
            frame = await asyncio.wait_for(self.websocket.recv(), RECEIVE_TIMEOUT_SECONDS)
            ServerMessage.model_validate_json(frame)
            message = json.loads(frame)
            self._unread_events.extend(message["events"] if message["type"] == "batch" else [message])
        self.events.append(self._unread_events.popleft())
        return self.events[-1]

    async def receive(self, *event_types):
        while (event := await self.receive_next())["type"] not in event_types:
            pass
        return event

    async def submit(self, operation):
        """Send `operation` and return "ack" or the error's code."""
        await self.send(operation)
        reply = await self.receive("ack", "error")
        assert reply["operationId"] == operation.get("operationId")
        return reply.get("code", "ack")

    async def add_item(self, operation):
        assert await self.submit(operation) == "ack"
        return operation["id"]

    async def receive_close_code(self):
        with suppress(ConnectionClosed):
            while True:
                await self.receive_next()
        return self.websocket.close_code

    def get_events(self, *event_types):
        return [event for event in self.events if event["type"] in event_types]

    def get_items(self):
        """Return the items that the app would show after the events received so far, in stacking order."""
        items = {}
        for event in self.events:
            for item in [event["item"]] if "item" in event else event.get("items", []):
                items[item["id"]] = item
        return sorted((item for item in items.values() if item["data"]), key=lambda item: item["z"])

    def get_item_ids(self):
        return [item["id"] for item in self.get_items()]

    async def wait_for_item(self, item_id):
        while item_id not in self.get_item_ids():
            await self.receive_next()


class SocketFactory(AsyncExitStack):
    """Opens sockets to one server, and drops them all on exit."""

    def __init__(self, websocket_url):
        super().__init__()
        self.websocket_url = websocket_url

    async def open(self, query):
        websocket = await connect(f"{self.websocket_url}/ws?{query}", max_size=None, compression=None, proxy=None)
        self.callback(websocket.transport.abort)
        return SocketClient(websocket)

    async def authenticate(self, user, target, *, last_sequence=0):
        """`target` is an Album for a member, or a Photo for a link guest."""
        client = await self.open(f"{'albumId' if isinstance(target, Album) else 'photoId'}={target.id}")
        await client.send({"type": "auth", "accessToken": user.access_token, "lastSequence": last_sequence})
        return client

    async def connect(self, user, target, *, last_sequence=0):
        client = await self.authenticate(user, target, last_sequence=last_sequence)
        assert (await client.receive_next())["type"] == "sync"
        return client
