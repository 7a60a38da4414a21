import { formatCount, formatNames, getInitial, splitCharacters } from "./text";

test("a family emoji is one character", () => {
  expect(splitCharacters("a👩‍👩‍👧")).toEqual(["a", "👩‍👩‍👧"]);
});

test("the initial of a name keeps its accent", () => {
  expect(getInitial(" e\u0301lodie")).toBe("E\u0301");
});

test.each([
  [["Mia"], "Mia"],
  [["Mia", "Jun"], "Mia and Jun"],
  [["Mia", "Jun", "Sam"], "Mia, Jun and Sam"],
  [["Mia", "Jun", "Sam", "Kai"], "Mia, Jun and 2 others"],
])("%j reads as %s", (names, expectedText) => {
  expect(formatNames(names)).toBe(expectedText);
});

test.each([
  [1, "1 photo"],
  [1200, "1,200 photos"],
])("a count of %i reads as %s", (count, expectedText) => {
  expect(formatCount(count, "photo")).toBe(expectedText);
});
