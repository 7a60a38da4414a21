import { createAsset, createIndexedFixture } from "@tests/replay/library-fixture";

import { addToDay } from "@/utils/local-dates";

const TODAY = "2027-01-10";
const SEASON_ASSET = createAsset("season", "2026-01-12T12:00Z");
const OLD_ASSET = createAsset("old", "2020-06-12T12:00Z");

async function getAssetIds(cards, dayCount) {
  const assetIds = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    assetIds.push((await cards.ensureCard(addToDay(TODAY, dayIndex, "day"), "UTC")).assetId);
  }
  return assetIds;
}

test("a photo from this time last year comes first", async () => {
  const { cards } = await createIndexedFixture({ assets: [OLD_ASSET, SEASON_ASSET] });
  expect(await cards.ensureCard(TODAY, "UTC")).toMatchObject({
    assetId: "season",
    reason: "sameSeason",
    isOpened: false,
  });
});

test.each([
  ["2025-12-25T23:59-05:00", "unseen"],
  ["2025-12-26T00:00-05:00", "sameSeason"],
  ["2026-01-25T23:59-05:00", "sameSeason"],
  ["2026-01-26T00:00-05:00", "unseen"],
])("in New York a photo taken at %s has the reason %s", async (time, reason) => {
  const { cards } = await createIndexedFixture({ assets: [createAsset("a", time)] }, "America/New_York");
  expect(await cards.ensureCard(TODAY, "America/New_York")).toMatchObject({ reason });
});

test("without a photo from the season, the least visited month gives the card", async () => {
  const assets = [OLD_ASSET, createAsset("rare", "2021-06-12"), createAsset("frequent", "2022-06-12")];
  const { cards, index } = await createIndexedFixture({ assets });
  for (const month of ["2020-06", "2020-06", "2021-06", "2022-06", "2022-06"]) {
    await index.recordVisit(month);
  }
  expect(await cards.ensureCard(TODAY, "UTC")).toMatchObject({ assetId: "rare", reason: "unseen" });
});

test("an empty library has no card", async () => {
  const { cards } = await createIndexedFixture({ assets: [] });
  expect(await cards.ensureCard(TODAY, "UTC")).toBeNull();
});

test("the day's card stays the same when a better photo arrives", async () => {
  const { cards, library, updateIndex } = await createIndexedFixture({ assets: [OLD_ASSET] });
  await cards.ensureCard(TODAY, "UTC");
  library.setAssets([OLD_ASSET, SEASON_ASSET]);
  await updateIndex();
  expect(await cards.ensureCard(TODAY, "UTC")).toMatchObject({ assetId: "old" });
});

test("any photo is preferred to a screenshot from the season", async () => {
  const { cards } = await createIndexedFixture({ assets: [OLD_ASSET, { ...SEASON_ASSET, isScreenshot: true }] });
  expect(await cards.ensureCard(TODAY, "UTC")).toMatchObject({ assetId: "old" });
});

test("no photo repeats within 60 cards", async () => {
  const { cards } = await createIndexedFixture({ photoCount: 61 });
  expect(new Set(await getAssetIds(cards, 61)).size).toBe(61);
});

test("a library of two photos alternates between them", async () => {
  const { cards } = await createIndexedFixture({ assets: [OLD_ASSET, SEASON_ASSET] });
  expect(await getAssetIds(cards, 4)).toEqual(["season", "old", "season", "old"]);
});

test.each([
  ["its own day", TODAY],
  ["a later day", "2027-01-11"],
])("a hidden photo is no card on %s", async (_name, day) => {
  const { cards } = await createIndexedFixture({ assets: [SEASON_ASSET] });
  await cards.ensureCard(TODAY, "UTC");
  await cards.hideAsset("season");
  expect(await cards.ensureCard(day, "UTC")).toBeNull();
});

test("a card whose photo was deleted is chosen again", async () => {
  const { cards, index } = await createIndexedFixture({ assets: [OLD_ASSET, SEASON_ASSET] });
  await cards.ensureCard(TODAY, "UTC");
  await index.deletePhotos(["season"]);
  expect(await cards.ensureCard(TODAY, "UTC")).toMatchObject({ assetId: "old", isOpened: false });
});

test("a card with a draft outlives its photo in the library", async () => {
  const { cards, index } = await createIndexedFixture({ assets: [OLD_ASSET, SEASON_ASSET] });
  await cards.ensureCard(TODAY, "UTC");
  await cards.setPhotoId(TODAY, "draft-1");
  await index.deletePhotos(["season"]);
  expect(await cards.ensureCard(TODAY, "UTC")).toMatchObject({ assetId: "season", photoId: "draft-1" });
});
