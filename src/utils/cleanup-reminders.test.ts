import { getCleanupReminders } from "./cleanup-reminders";

const NOW = Date.parse("2027-03-01T12:00:00Z");
const ALBUM = { id: "a", title: "Paris", warningDueAt: "2027-04-01T12:00:00Z", expiresAt: null };

test("a free album is announced when its warning is due", () => {
  expect(getCleanupReminders([ALBUM], NOW)).toMatchObject([
    { url: "/albums/a", deliverAt: Date.parse("2027-04-01T12:00:00Z") },
  ]);
});

test("a warned album is announced again on its last day", () => {
  const [reminder] = getCleanupReminders([{ ...ALBUM, expiresAt: "2027-03-05T12:00:00Z" }], NOW);
  expect(reminder.deliverAt).toBe(Date.parse("2027-03-04T12:00:00Z"));
});

test("an exempt album has no reminder", () => {
  expect(getCleanupReminders([{ ...ALBUM, warningDueAt: null }], NOW)).toEqual([]);
});

test("at most 64 reminders are scheduled", () => {
  expect(getCleanupReminders(Array(100).fill(ALBUM), NOW)).toHaveLength(64);
});
