import { createAsset, createIndexedFixture, createLibraryFixture, NOW } from "@tests/replay/library-fixture";

const DAY_MS = 24 * 60 * 60 * 1000;

async function getPhotoIds(index, month = null) {
  return (await index.getPhotos(month, 0, 10_000)).map(({ id }) => id);
}

test("100,000 photos over 15 years are indexed in queries of at most 500", async () => {
  const { library, index, updateIndex } = await createLibraryFixture({ photoCount: 100_000, yearCount: 15 });
  await updateIndex();
  expect(Math.max(...library.queries.map(({ resultCount }) => resultCount))).toBe(500);
  expect(library.queries).toHaveLength(202);
  expect(await index.getPhotoCount()).toBe(100_000);
  expect(await index.getMonths()).toHaveLength(182);
});

test("months are listed newest first, without the empty ones", async () => {
  const assets = [createAsset("a", "2019-03-02"), createAsset("b", "2025-07-04"), createAsset("c", "2025-07-20")];
  const { index } = await createIndexedFixture({ assets });
  expect(await index.getMonths()).toEqual([
    { month: "2025-07", photoCount: 2 },
    { month: "2019-03", photoCount: 1 },
  ]);
});

test("a rescan counts no photo twice", async () => {
  const { index, updateIndex } = await createIndexedFixture({ assets: [createAsset("a", "2025-07-04")] });
  await updateIndex({ isFullScanRequired: true });
  expect(await index.getMonths()).toEqual([{ month: "2025-07", photoCount: 1 }]);
});

test("a month whose last photo is deleted is no longer listed", async () => {
  const assets = [createAsset("a", "2019-03-02"), createAsset("b", "2025-07-04"), createAsset("c", "2025-07-20")];
  const { index } = await createIndexedFixture({ assets });
  await index.deletePhotos(["a", "b"]);
  expect(await index.getMonths()).toEqual([{ month: "2025-07", photoCount: 1 }]);
});

test("creation times of 0, null and the year 50000 go to June 2025, when the photos were modified", async () => {
  const modificationTime = Date.parse("2025-06-10T12:00Z");
  const assets = [0, null, Date.UTC(50000, 0, 1)].map((creationTime) => ({
    id: `${creationTime}`,
    creationTime,
    modificationTime,
  }));
  const { index } = await createIndexedFixture({ assets });
  expect(await index.getMonths()).toEqual([{ month: "2025-06", photoCount: 3 }]);
});

test("month counts are available after a relaunch without any library query", async () => {
  const { library, index, openStorage } = await createIndexedFixture({ photoCount: 3000 });
  const relaunched = await openStorage();
  expect(await relaunched.index.getMonths()).toEqual(await index.getMonths());
  expect(await relaunched.scanner.isIndexComplete()).toBe(true);
  expect(library.queries).toEqual([]);
});

test("a new photo and a deleted recent photo take two queries", async () => {
  const { library, index, updateIndex } = await createIndexedFixture({ photoCount: 3000 });
  library.setAssets([{ id: "new", creationTime: NOW + 1000 }, ...library.getAllAssets().slice(1)]);
  await updateIndex();
  expect(library.queries).toHaveLength(2);
  expect((await getPhotoIds(index)).slice(0, 2)).toEqual(["new", "asset-1"]);
});

test("an old photo deleted without an event leaves the index", async () => {
  const { library, index, updateIndex } = await createIndexedFixture({ photoCount: 3000 });
  library.setAssets(library.getAllAssets().filter(({ id }) => id !== "asset-2500"));
  await updateIndex();
  const photoIds = await getPhotoIds(index);
  expect(photoIds).toHaveLength(2999);
  expect(photoIds).not.toContain("asset-2500");
});

test("an old photo restored from a backup joins the index", async () => {
  const { library, index, updateIndex } = await createIndexedFixture({ photoCount: 3000 });
  library.setAssets([...library.getAllAssets(), createAsset("restored", "2001-05-05")]);
  await updateIndex();
  expect(await getPhotoIds(index, "2001-05")).toEqual(["restored"]);
});

test("a photo whose date was corrected moves to its new month", async () => {
  const { library, index, updateIndex } = await createIndexedFixture({ photoCount: 3000 });
  const correctedAsset = createAsset("asset-2999", "1998-08-08", { modificationTime: NOW + 1000 });
  library.setAssets([...library.getAllAssets().slice(0, -1), correctedAsset]);
  await updateIndex();
  expect(await getPhotoIds(index, "1998-08")).toEqual(["asset-2999"]);
});

test.each([
  ["with limited access", { isFullScanRequired: true }, 0],
  ["after a week", {}, 7],
])("an old photo swapped for another is found %s", async (_name, scanOptions, dayCount) => {
  const { library, index, clock, updateIndex } = await createIndexedFixture({ photoCount: 1200 });
  library.setAssets([...library.getAllAssets().slice(0, -1), createAsset("swapped", "2001-05-05")]);
  clock.now += dayCount * DAY_MS;
  await updateIndex(scanOptions);
  expect((await getPhotoIds(index)).slice(-2)).toEqual(["asset-1198", "swapped"]);
});

test("a change of timezone moves a photo at a month boundary", async () => {
  const { index, clock, updateIndex } = await createIndexedFixture({ assets: [createAsset("a", "2026-01-01T02:00Z")] });
  clock.timezone = "America/New_York";
  await updateIndex();
  expect(await index.getMonths()).toEqual([{ month: "2025-12", photoCount: 1 }]);
});

test("a change during a scan is indexed before the update ends", async () => {
  const { library, index, scanner, updateIndex } = await createLibraryFixture({ photoCount: 1200 });
  library.interceptQuery = async () => {
    if (library.queries.length === 2) {
      library.setAssets(library.getAllAssets().slice(1));
      scanner.markStale();
    }
  };
  await updateIndex();
  expect(await getPhotoIds(index)).toEqual(library.getAllAssets().map(({ id }) => id));
});

test("an aborted scan stops querying and is not recorded as complete", async () => {
  const { library, scanner, updateIndex } = await createLibraryFixture({ photoCount: 3000 });
  const controller = new AbortController();
  await updateIndex({ signal: controller.signal, onProgress: () => controller.abort() });
  expect(library.queries).toHaveLength(2);
  expect(await scanner.isIndexComplete()).toBe(false);
});

test("a failed scan keeps the photos that were indexed before", async () => {
  const { library, index, updateIndex } = await createIndexedFixture({ photoCount: 700 });
  library.interceptQuery = () => Promise.reject(new Error("Library unavailable"));
  await expect(updateIndex()).rejects.toThrow("Library unavailable");
  expect(await index.getPhotoCount()).toBe(700);
});
