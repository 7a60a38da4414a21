import { findMonthIndex, getMonthsPerSecond, getSnapIndex, getTouchOffset, limitPosition } from "./dial";

const GEOMETRY = { centerX: 195, radius: 289 };

test("a touch 24 degrees clockwise from the top is two months away", () => {
  expect(getTouchOffset(195 + 117.5, 289 - 264, GEOMETRY)).toBeCloseTo(2, 1);
});

test("a dial released without speed snaps to the nearest month", () => {
  expect(getSnapIndex(3.6, 0, 180)).toBe(4);
});

test("a soft flick moves one month", () => {
  expect(getSnapIndex(10, getMonthsPerSecond(200, GEOMETRY), 180)).toBe(11);
});

test("two hard flicks cross ten years", () => {
  const monthsPerSecond = getMonthsPerSecond(2400, GEOMETRY);
  expect(getSnapIndex(getSnapIndex(0, monthsPerSecond, 180), monthsPerSecond, 180)).toBe(136);
});

test.each([
  [500, 11],
  [-500, 0],
])("a spin at %d months a second stops at the end, index %d", (monthsPerSecond, expectedIndex) => {
  expect(getSnapIndex(5, monthsPerSecond, 12)).toBe(expectedIndex);
});

test("dragging far past an end stretches by less than half a month", () => {
  expect(limitPosition(-100, 12)).toBeCloseTo(-0.4);
  expect(limitPosition(100, 12)).toBeCloseTo(11.4);
});

test.each([
  ["2025-07", 0],
  ["2025-05", 1],
  ["1999-01", 2],
])("the month %s resolves to index %d", (month, expectedIndex) => {
  expect(findMonthIndex([{ month: "2025-07" }, { month: "2025-03" }, { month: "2020-01" }], month)).toBe(expectedIndex);
});
