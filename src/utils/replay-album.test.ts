import { findReplayAlbum, getNextReplayTitle } from "./replay-album";

function createAlbum(fields = {}) {
  return { title: "Replay", ownerId: "mia", members: [{ id: "mia" }], photoCount: 3, isReadOnly: false, ...fields };
}

test("the first Replay album is called Replay", () => {
  expect(getNextReplayTitle([createAlbum({ title: "Paris" })], "mia")).toBe("Replay");
});

test("the latest Replay album with room is used", () => {
  expect(findReplayAlbum([createAlbum(), createAlbum({ title: "Replay 2" })], "mia").title).toBe("Replay 2");
});

test.each([
  ["full", { photoCount: 16 }],
  ["shared", { members: [{ id: "mia" }, { id: "jun" }] }],
  ["read-only", { isReadOnly: true }],
])("a %s Replay album rolls over to Replay 2", (_name, fields) => {
  const albums = [createAlbum(fields)];
  expect(findReplayAlbum(albums, "mia")).toBeUndefined();
  expect(getNextReplayTitle(albums, "mia")).toBe("Replay 2");
});

test.each(["Replay 2026", "Replay night", "Our Replay"])("an album titled %s is not the Replay album", (title) => {
  expect(findReplayAlbum([createAlbum({ title })], "mia")).toBeUndefined();
});
