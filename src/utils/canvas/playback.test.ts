import { createStrokeData } from "@tests/support/doodle-data";

import { getPlaybackStep } from "./playback";

const data = createStrokeData([[0, 0]]);
const createItems = (length: number) => Array.from({ length }, (_, index) => ({ id: `item-${index}`, data }));

test("a few items play one by one, and then playback ends", () => {
  expect([0, 1, 2].map((stepIndex) => getPlaybackStep(createItems(2), stepIndex)?.itemId)).toEqual([
    "item-0",
    "item-1",
    undefined,
  ]);
});

test("5,000 items finish in 75 short steps", () => {
  expect(getPlaybackStep(createItems(5000), 74)).toEqual({ itemCount: 5000, itemId: "item-4999", duration: 120 });
});

test("a photo without items has no step", () => {
  expect(getPlaybackStep([], 0)).toBeNull();
});
