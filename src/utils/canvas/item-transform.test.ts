import { applyTransformStep, getInitialTransform } from "./item-transform";
import { getCanvasLayout, NO_ZOOM } from "./view";

const layout = getCanvasLayout({ width: 100, height: 100 }, { width: 376, height: 360 });
const size = { width: 1000, height: 1000 };

test("a new item lands beside one that is already in the centre", () => {
  expect(getInitialTransform(size, [{ x: 2048, y: 2048 }], layout, NO_ZOOM)).toEqual({
    x: 2417,
    y: 2417,
    scale: 1,
    rotation: 0,
  });
});

test("a new item lands in the middle of a zoomed view, at its usual size on the screen", () => {
  expect(getInitialTransform(size, [], layout, { x: 0, y: 180, scale: 2 })).toEqual({
    x: 2048,
    y: 1024,
    scale: 0.5,
    rotation: 0,
  });
});

test("text that is taller than the photo shrinks to fit", () => {
  expect(getInitialTransform({ width: 3000, height: 8192 }, [], layout, NO_ZOOM).scale).toBe(0.45);
});

test("a step stays within the server's limits", () => {
  const transform = { x: 4000, y: 100, scale: 19, rotation: 3 };
  expect(applyTransformStep(transform, { x: 256, y: -256, scale: 1.25, rotation: 1 })).toEqual({
    x: 4096,
    y: 0,
    scale: 20,
    rotation: 4 - 2 * Math.PI,
  });
});
