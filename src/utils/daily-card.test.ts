import { getSeasonWindow, pickLeastVisitedMonth } from "./daily-card";

test("the card of 2028-02-29 looks from 2027-02-13 to 2027-03-15", () => {
  expect(getSeasonWindow("2028-02-29")).toEqual({ firstDay: "2027-02-13", lastDay: "2027-03-15" });
});

test("the window crosses a year's end", () => {
  expect(getSeasonWindow("2027-01-10")).toEqual({ firstDay: "2025-12-26", lastDay: "2026-01-25" });
});

test("a past month with more visits is preferred to the current month", () => {
  const months = [
    { month: "2024-05", visitCount: 9 },
    { month: "2027-01", visitCount: 0 },
  ];
  expect(pickLeastVisitedMonth(months, "2027-01-10")).toBe("2024-05");
});

test("a tie is broken differently from day to day", () => {
  const months = ["2020-01", "2021-01", "2022-01"].map((month) => ({ month, visitCount: 0 }));
  const pickedMonths = Array.from({ length: 20 }, (_, index) => pickLeastVisitedMonth(months, `2027-01-${10 + index}`));
  expect(new Set(pickedMonths).size).toBe(3);
});
