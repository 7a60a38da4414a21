import { type LiveStroke, LiveStrokes } from "./live-strokes";
import { StrokeRecorder } from "./stroke-recorder";

const [FIRST, SECOND, THIRD] = [
  { x: 10, y: 10 },
  { x: 20, y: 30 },
  { x: 40, y: 5 },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A recorder whose messages go straight to a friend's `LiveStrokes`. */
function startRelayedStroke({ isRelayed = true } = {}) {
  const messageTypes: string[] = [];
  let strokes: LiveStroke[] = [];
  const receiver = new LiveStrokes((nextStrokes) => (strokes = nextStrokes));
  const recorder = new StrokeRecorder("photo", (message) => {
    messageTypes.push(message.type);
    receiver.applyEvent({ ...message, authorId: "mia" });
  });
  recorder.startStroke("stroke", { color: "#FFD60A", width: 56, points: [FIRST] }, { isRelayed });
  recorder.addPoint(SECOND);
  jest.advanceTimersByTime(40);
  return { recorder, receiver, messageTypes, getPoints: () => strokes.map(({ points }) => points) };
}

test("a friend's copy grows batch by batch", () => {
  const { recorder, getPoints } = startRelayedStroke();
  recorder.addPoint(THIRD);
  jest.advanceTimersByTime(200);
  expect(getPoints()).toEqual([[FIRST, SECOND, THIRD]]);
});

test("an interval without new points sends no message", () => {
  const { messageTypes } = startRelayedStroke();
  jest.advanceTimersByTime(200);
  expect(messageTypes).toEqual(["stroke.live"]);
});

test("cancelling removes the friend's copy", () => {
  const { recorder, getPoints } = startRelayedStroke();
  recorder.cancelStroke();
  expect(getPoints()).toEqual([]);
});

test("a cancelled stroke cannot be finished", () => {
  const { recorder } = startRelayedStroke();
  recorder.cancelStroke();
  expect(recorder.finishStroke()).toBeNull();
});

test("a trace for the AI tool is not relayed", () => {
  expect(startRelayedStroke({ isRelayed: false }).messageTypes).toEqual([]);
});

test("a batch that arrives after its item is ignored", () => {
  const { recorder, receiver, getPoints } = startRelayedStroke();
  receiver.setShownItems([{ id: "stroke" }]);
  recorder.addPoint(THIRD);
  jest.advanceTimersByTime(40);
  expect(getPoints()).toEqual([]);
});

test("the copy disappears after five seconds without a message", () => {
  const { getPoints } = startRelayedStroke();
  jest.advanceTimersByTime(5000);
  expect(getPoints()).toEqual([]);
});
