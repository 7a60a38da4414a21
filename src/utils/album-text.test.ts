import { formatActivity, formatExpiry, formatTimeAgo, getTitleError, normalizeTitle } from "./album-text";

const NOW = Date.parse("2027-03-20T12:00:00Z");

test("a pasted title loses its line breaks and outer spaces", () => {
  expect(normalizeTitle("  Paris\r\n weekend\u00A0")).toBe("Paris weekend");
});

test("a blank title is refused", () => {
  expect(getTitleError("  ")).toBe("Give your album a title.");
});

test("forty family emoji are a valid title", () => {
  expect(getTitleError("👩‍👩‍👧".repeat(40))).toBeNull();
});

test("a title of 41 characters is refused", () => {
  expect(getTitleError("a".repeat(41))).toBe("Use 40 characters or fewer.");
});

test.each([
  ["2027-03-20T12:00:30Z", "just now"],
  ["2027-03-20T11:58:00Z", "2 min ago"],
  ["2027-03-20T09:00:00Z", "3 hours ago"],
  ["2027-03-19T11:00:00Z", "1 day ago"],
  ["2027-02-10T12:00:00Z", "Feb 10"],
  ["2026-02-10T12:00:00Z", "Feb 10, 2026"],
])("an edit at %s reads as %s", (time, expectedText) => {
  expect(formatTimeAgo(time, NOW)).toBe(expectedText);
});

test.each([
  ["2027-03-27T12:00:05Z", "Expires in 7 days"],
  ["2027-03-21T12:00:00Z", "Expires in 1 day"],
  ["2027-03-20T11:00:00Z", "Expires today"],
])("an expiry at %s reads as %s", (time, expectedText) => {
  expect(formatExpiry(time, NOW)).toBe(expectedText);
});

test("people who are doodling are named before people who are looking at the grid", () => {
  expect(formatActivity(["Jun"], ["Sam", "Kai"], 4)).toBe("Jun is doodling");
});
