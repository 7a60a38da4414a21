import { deviceFiles } from "./files";

const CONTENT = new Uint8Array([1, 2, 3]);

test("a file written into a new directory reads back", async () => {
  await deviceFiles.writeFile("documents/new/directory/a.jpg", CONTENT);
  expect(await deviceFiles.readFile("documents/new/directory/a.jpg")).toEqual(CONTENT);
});

test("a moved file replaces the one at its destination", async () => {
  await deviceFiles.writeFile("cache/source.jpg", CONTENT);
  await deviceFiles.writeFile("documents/destination.jpg", new Uint8Array([9]));
  await deviceFiles.moveFile(deviceFiles.getUri("cache/source.jpg"), "documents/destination.jpg");
  expect(await deviceFiles.readFile("documents/destination.jpg")).toEqual(CONTENT);
});

test("a listing has relative paths and sizes, and no subdirectories", async () => {
  await deviceFiles.writeFile("cache/images/a.jpg", CONTENT);
  await deviceFiles.writeFile("cache/images/nested/b.jpg", CONTENT);
  expect(await deviceFiles.listFiles("cache/images")).toMatchObject([{ path: "cache/images/a.jpg", byteCount: 3 }]);
});

test("deleting a directory deletes its files", async () => {
  await deviceFiles.writeFile("documents/account/a.jpg", CONTENT);
  await deviceFiles.deletePath("documents/account");
  expect(await deviceFiles.hasFile("documents/account/a.jpg")).toBe(false);
});

test("a missing directory lists as empty", async () => {
  expect(await deviceFiles.listFiles("cache/missing")).toEqual([]);
});
