import { createAiData, createTextData } from "@tests/support/doodle-data";

import { countRemainingCharacters, getRequiredFeature } from "./doodle-rules";

const freeText = createTextData("hi 😀", { color: "#FFFFFF" });
const premiumText = createTextData("hi", { color: "#FF3B30" });

test.each([
  ["adding text with an emoji in a free colour", null, freeText, null],
  ["changing to a Premium colour", freeText, premiumText, "colors"],
  ["editing text that keeps its Premium colour", premiumText, { ...premiumText, text: "bye" }, null],
  ["adding an AI doodle", null, createAiData(), "ai"],
  ["moving an AI doodle", createAiData(), createAiData(), null],
  ["deleting an AI doodle", createAiData(), null, null],
])("the required feature for %s", (_title, before, after, expectedFeature) => {
  expect(getRequiredFeature({ itemId: "a", before, after })).toBe(expectedFeature);
});

test("a family emoji counts as one character", () => {
  expect(countRemainingCharacters("👩‍👩‍👧".repeat(200))).toBe(0);
});
