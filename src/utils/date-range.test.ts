import { formatDateRange, formatWeek } from "./date-range";

test.each([
  ["2027-01-04", "Jan 4 – 10"],
  ["2026-12-28", "Dec 28 – Jan 3"],
])("the week from %s reads %s", (weekStart, expectedText) => {
  expect(formatWeek(weekStart)).toBe(expectedText);
});

test.each([
  ["2027-01-08T09:00", "2027-01-08T21:00", "Jan 8, 2027"],
  ["2027-01-08", "2027-01-10", "Jan 8 – 10, 2027"],
  ["2027-01-30", "2027-02-02", "Jan 30 – Feb 2, 2027"],
  ["2026-01-08", "2027-01-10", "Jan 8, 2026 – Jan 10, 2027"],
])("%s to %s reads %s", (start, end, expectedText) => {
  expect(formatDateRange(start, end)).toBe(expectedText);
});
