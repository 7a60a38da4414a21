import { getCaptureTime } from "./capture-time";

const NOW = Date.parse("2027-01-10T12:00Z");
const MODIFICATION_TIME = Date.parse("2025-06-10T12:00Z");

test.each([
  ["zero", 0],
  ["missing", null],
  ["in the year 50000", Date.UTC(50000, 0, 1)],
  ["in seconds", 1_700_000_000],
  ["at the 1904 epoch", Date.UTC(1904, 0, 1)],
])("a creation time that is %s falls back to the modification time", (_name, creationTime) => {
  expect(getCaptureTime({ creationTime, modificationTime: MODIFICATION_TIME }, NOW)).toBe(MODIFICATION_TIME);
});

test("a scanned print dated 1965 keeps its date", () => {
  expect(getCaptureTime({ creationTime: Date.UTC(1965, 5, 1), modificationTime: MODIFICATION_TIME }, NOW)).toBe(
    Date.UTC(1965, 5, 1),
  );
});

test("a photo without any usable time counts as taken now", () => {
  expect(getCaptureTime({ creationTime: null, modificationTime: 0 }, NOW)).toBe(NOW);
});
