import { Socket } from "./socket";

function openSocket() {
  const webSocket = { send: jest.fn(), close: jest.fn() };
  const socket = new Socket(webSocket, { type: "auth", accessToken: "token", lastSequence: 0 }, () => undefined);
  const receivePong = () => webSocket.onmessage({ data: '{"type":"pong"}' });
  return { webSocket, socket, receivePong };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a silent socket is pinged after 15 seconds and closed after 10 more", async () => {
  const { webSocket, socket, receivePong } = openSocket();
  receivePong();

  jest.advanceTimersByTime(15_000);
  expect(webSocket.send).toHaveBeenLastCalledWith('{"type":"ping"}');
  expect(webSocket.close).not.toHaveBeenCalled();
  jest.advanceTimersByTime(10_000);

  expect(await socket.closed).toBe(1006);
});

test("a socket that responds to its pings stays open", () => {
  const { webSocket, receivePong } = openSocket();

  for (let index = 0; index < 10; index++) {
    receivePong();
    jest.advanceTimersByTime(24_000);
  }

  expect(webSocket.close).not.toHaveBeenCalled();
});

test("a socket that never opens is closed", async () => {
  const { socket } = openSocket();

  jest.advanceTimersByTime(25_000);

  expect(await socket.closed).toBe(1006);
});
