import { reduceTouch, releaseTouchResults } from "./touch-reducer";
import { INITIAL_TOUCH_STATE, type TouchContext, type TouchEffect, type TouchInput } from "./touch-state";
import { getCanvasLayout } from "./view";

/** The photo covers x 8 to 368 and y 0 to 360, so its centre is at (188, 180). */
const layout = getCanvasLayout({ width: 100, height: 100 }, { width: 376, height: 360 });
const item = {
  id: "sticker",
  bounds: { x: -500, y: -500, width: 1000, height: 1000 },
  transform: { x: 1024, y: 1024, scale: 1, rotation: 0 },
};
const PEN: TouchContext = { layout, pen: { color: "#FFD60A", width: 56 }, draggableItems: [], pinchableItem: null };
const SELECT = { ...PEN, pen: null };
const ITEM_SELECTED = { ...PEN, draggableItems: [item], pinchableItem: item };

type Step = [TouchInput["phase"], id: number, x?: number, y?: number];

function runTouches(context: TouchContext, steps: Step[]) {
  let state = INITIAL_TOUCH_STATE;
  const effects: TouchEffect[] = [];
  for (const [phase, id, x = 0, y = 0] of steps) {
    const result = reduceTouch(state, { phase, pointers: [{ id, x, y }] }, context);
    state = result.state;
    effects.push(...result.effects);
  }
  return { state, effects, effectTypes: effects.map(({ type }) => type), lastEffect: effects.at(-1) };
}

const DOUBLE_ZOOM: Step[] = [
  ["down", 0, 168, 180],
  ["down", 1, 208, 180],
  ["move", 0, 148, 180],
  ["move", 1, 228, 180],
  ["up", 0],
  ["up", 1],
];

describe("drawing", () => {
  test("one finger draws a stroke on the grid", () => {
    const { state } = runTouches(PEN, [
      ["down", 0, 8, 0],
      ["move", 0, 188, 90],
      ["up", 0],
    ]);
    expect(state.finishedStrokes).toEqual([
      {
        serial: 1,
        color: "#FFD60A",
        width: 56,
        points: [
          { x: 0, y: 0 },
          { x: 2048, y: 1024 },
        ],
      },
    ]);
  });

  test("a finger that barely moves is a tap", () => {
    expect(
      runTouches(PEN, [
        ["down", 0, 100, 100],
        ["move", 0, 103, 100],
        ["up", 0],
      ]).lastEffect?.type,
    ).toBe("tap");
  });

  test("a stroke that leaves the photo stays on its edge", () => {
    const { state } = runTouches(PEN, [
      ["down", 0, 188, 180],
      ["move", 0, 500, -50],
    ]);
    expect(state.stroke?.points.at(-1)).toEqual({ x: 4096, y: 0 });
  });

  test("a second finger cancels the stroke", () => {
    const { effectTypes } = runTouches(PEN, [
      ["down", 0, 100, 100],
      ["down", 1, 200, 100],
    ]);
    expect(effectTypes).toEqual(["strokeStart", "strokeCancel"]);
  });

  test("the finger that remains after a pinch does not draw", () => {
    const { state } = runTouches(PEN, [
      ["down", 0, 100, 100],
      ["down", 1, 200, 100],
      ["up", 1],
      ["move", 0, 150, 150],
      ["up", 0],
    ]);
    expect(state.finishedStrokes).toEqual([]);
  });

  test("an interruption keeps the stroke", () => {
    const { lastEffect } = runTouches(PEN, [
      ["down", 0, 100, 100],
      ["move", 0, 150, 100],
      ["cancel", 0],
      ["cancel", 0],
      ["up", 0],
    ]);
    expect(lastEffect).toEqual({ type: "strokeEnd", serial: 1 });
  });

  test("a stroke splits at 4,000 points, and the next one starts where it ended", () => {
    const moves = Array.from({ length: 4009 }, (_, index): Step => ["move", 0, 20 + (index % 150) * 2, 100]);
    const [first, second] = runTouches(PEN, [["down", 0, 10, 100], ...moves, ["up", 0]]).state.finishedStrokes;
    expect([first!.points.length, second!.points.length, second!.points[0]]).toEqual([4000, 11, first!.points.at(-1)]);
  });

  test("a finished stroke stays until a scene with its serial arrives", () => {
    const { state } = runTouches(PEN, [
      ["down", 0, 100, 100],
      ["up", 0],
      ["down", 0, 200, 100],
      ["up", 0],
    ]);
    expect(releaseTouchResults(state, 1).finishedStrokes.map(({ serial }) => serial)).toEqual([2]);
  });
});

describe("the view", () => {
  test("spreading two fingers zooms around them", () => {
    expect(runTouches(PEN, DOUBLE_ZOOM).state.zoom).toEqual({ x: expect.closeTo(0), y: 0, scale: 2 });
  });

  test("the pen keeps its width on the screen when zoomed", () => {
    expect(runTouches(PEN, [...DOUBLE_ZOOM, ["down", 0, 100, 100]]).state.stroke?.width).toBe(28);
  });

  test("panning stops at the photo's edge", () => {
    expect(runTouches(SELECT, [...DOUBLE_ZOOM, ["down", 0, 0, 180], ["move", 0, 900, 180]]).state.zoom.x).toBe(172);
  });

  test.each([
    [100, { type: "swipe", step: 1 }],
    [300, { type: "swipe", step: -1 }],
    [230, { type: "zoomEnd", zoom: { x: 0, y: 0, scale: 1 } }],
  ])("without a pen, a drag from x 200 to %d gives %j", (x, expectedEffect) => {
    expect(
      runTouches(SELECT, [
        ["down", 0, 200, 180],
        ["move", 0, x, 180],
        ["up", 0],
      ]).lastEffect,
    ).toEqual(expectedEffect);
  });
});

describe("items", () => {
  const pressOnItem: Step = ["down", 0, 98, 90];

  test("a finger on the selected item moves it instead of drawing", () => {
    expect(runTouches(ITEM_SELECTED, [pressOnItem, ["move", 0, 278, 90], ["up", 0]]).effects).toEqual([
      { type: "dragStart", itemId: "sticker" },
      {
        type: "dragEnd",
        serial: 1,
        itemId: "sticker",
        transform: { x: 3072, y: 1024, scale: 1, rotation: 0 },
        isDeleted: false,
      },
    ]);
  });

  test("an item snaps to the centre", () => {
    expect(runTouches(ITEM_SELECTED, [pressOnItem, ["move", 0, 184, 90]]).state.drag?.transform.x).toBe(2048);
  });

  test("moves within the snap distance give one snap effect", () => {
    const { effectTypes } = runTouches(ITEM_SELECTED, [pressOnItem, ["move", 0, 184, 90], ["move", 0, 192, 90]]);
    expect(effectTypes).toEqual(["dragStart", "snap"]);
  });

  test("two fingers scale and rotate the selected item", () => {
    const { state } = runTouches(ITEM_SELECTED, [pressOnItem, ["down", 1, 148, 90], ["move", 1, 98, 190]]);
    expect(state.drag?.transform).toEqual({ x: 1024, y: 1024, scale: 2, rotation: expect.closeTo(Math.PI / 2) });
  });

  test("a slight rotation snaps to upright", () => {
    expect(
      runTouches(ITEM_SELECTED, [pressOnItem, ["down", 1, 198, 90], ["move", 1, 198, 94]]).state.drag?.transform
        .rotation,
    ).toBe(0);
  });

  test.each([
    ["up", true],
    ["cancel", false],
  ] as const)("over the delete target, the phase %s gives isDeleted %s", (phase, isDeleted) => {
    expect(runTouches(ITEM_SELECTED, [pressOnItem, ["move", 0, 188, 320], [phase, 0]]).lastEffect).toMatchObject({
      type: "dragEnd",
      isDeleted,
    });
  });
});
