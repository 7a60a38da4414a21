import { findChangedItems } from "./item-changes";

test.each([
  ["removing both ends", "bcd", "ae"],
  ["inserting in the middle", "abxcde", "x"],
  ["swapping the last two", "abced", "de"],
  ["repeating an item", "abcdea", "a"],
])("%s of abcde gives %s and changes %s", (_name, nextItems, expectedItems) => {
  expect(findChangedItems("abcde".split(""), nextItems.split("")).join("")).toBe(expectedItems);
});
