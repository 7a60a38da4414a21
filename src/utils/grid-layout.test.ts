import { getCropRect, getGridLayout, getLayoutSize, getMissingPhotoCount } from "./grid-layout";

test.each([
  [0, 1],
  [1, 1],
  [2, 2],
  [3, 3],
  [4, 4],
  [5, 9],
  [9, 9],
  [10, 16],
  [16, 16],
])("%i photos use the %i-cell layout", (photoCount, expectedSize) => {
  expect(getLayoutSize(photoCount)).toBe(expectedSize);
});

test.each([
  [0, 2],
  [1, 1],
  [2, 0],
  [5, 4],
  [9, 0],
  [10, 6],
])("%i photos need %i more to fill the grid", (photoCount, expectedCount) => {
  expect(getMissingPhotoCount(photoCount)).toBe(expectedCount);
});

test("the two-cell layout is stacked", () => {
  expect(getGridLayout(2, 100, 4)).toMatchObject({ height: 204, cells: [{ y: 0 }, { y: 104 }] });
});

test("the three-cell layout has one large cell above two small ones", () => {
  expect(getGridLayout(3, 100, 4).cells).toEqual([
    { x: 0, y: 0, width: 100, height: 100 },
    { x: 0, y: 104, width: 48, height: 48 },
    { x: 52, y: 104, width: 48, height: 48 },
  ]);
});

test("a panorama is cropped to a square and not stretched", () => {
  expect(getCropRect({ width: 2048, height: 512, cropOffset: 0.5 })).toEqual({ x: 768, y: 0, width: 512, height: 512 });
});
