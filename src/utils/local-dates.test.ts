import { getDayStartTime, getLocalDay, getLocalMonth } from "./local-dates";

test("2025-12-20T01:30Z is 19 December in New York", () => {
  expect(getLocalDay(Date.parse("2025-12-20T01:30Z"), "America/New_York")).toBe("2025-12-19");
});

test.each([
  ["2026-01-01T02:00Z", "America/New_York", "2025-12"],
  ["2025-02-28T12:00Z", "Pacific/Kiritimati", "2025-03"],
  ["2025-06-15T12:00Z", "Asia/Tokyo", "2025-06"],
])("%s in %s belongs to %s", (time, timezone, expectedMonth) => {
  expect(getLocalMonth(Date.parse(time), timezone)).toBe(expectedMonth);
});

test.each([
  ["2027-03-14", "America/New_York", "2027-03-14T05:00:00.000Z"],
  ["2027-03-15", "America/New_York", "2027-03-15T04:00:00.000Z"],
  ["2027-01-10", "Asia/Kathmandu", "2027-01-09T18:15:00.000Z"],
  ["2018-11-04", "America/Sao_Paulo", "2018-11-04T03:00:00.000Z"],
])("%s in %s starts at %s", (day, timezone, expectedTime) => {
  expect(new Date(getDayStartTime(day, timezone)).toISOString()).toBe(expectedTime);
});
