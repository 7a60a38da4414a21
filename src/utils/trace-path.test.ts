import { addToDay } from "./local-dates";
import { createTracePath, extendCoverage, getResumePoint, isTraceComplete } from "./trace-path";

const BOUNDS = { x: 26, y: 68, width: 306, height: 38 };
const path = createTracePath("2027-01-10", BOUNDS);

function traceStroke(points, initialCoverage = []) {
  return points.reduce(
    (coverage, point, index) => extendCoverage(path, coverage, points[index - 1] ?? point, point),
    initialCoverage,
  );
}

test("79% coverage leaves the card sealed", () => {
  expect(isTraceComplete(traceStroke(path.slice(0, 79)))).toBe(false);
});

test("80% coverage opens the card", () => {
  expect(isTraceComplete(traceStroke(path.slice(0, 80)))).toBe(true);
});

test("tracing from right to left opens the card", () => {
  expect(isTraceComplete(traceStroke(path.toReversed()))).toBe(true);
});

test("a fast stroke with few touch events opens the card", () => {
  expect(isTraceComplete(traceStroke(path.filter((_, index) => index % 11 === 0)))).toBe(true);
});

test("a finger 15 points off the line still traces it", () => {
  expect(isTraceComplete(traceStroke(path.map(({ x, y }) => ({ x, y: y + 15 }))))).toBe(true);
});

test("tapping the two ends covers nothing", () => {
  expect(traceStroke([path[99]], traceStroke([path[0]]))).not.toContain(true);
});

test("scribbling elsewhere covers nothing", () => {
  const scribble = Array.from({ length: 60 }, (_, index) => ({ x: (index % 2) * 350, y: index % 40 }));
  expect(traceStroke(scribble)).not.toContain(true);
});

test("going over the same half twice does not open the card", () => {
  expect(isTraceComplete(traceStroke([...path.slice(0, 50), ...path.slice(0, 50).toReversed()]))).toBe(false);
});

test("the resume point is the end of the covered range", () => {
  expect(getResumePoint(path, traceStroke(path.slice(0, 30)))).toEqual(path[29]);
});

describe("the paths of a year", () => {
  const paths = Array.from({ length: 365 }, (_, index) =>
    createTracePath(addToDay("2027-01-01", index, "day"), BOUNDS),
  );

  test("all differ", () => {
    expect(new Set(paths.map((points) => points[50].y)).size).toBe(365);
  });

  test("have 100 points each", () => {
    expect(new Set(paths.map((points) => points.length))).toEqual(new Set([100]));
  });
});
