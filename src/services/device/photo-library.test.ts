import { Asset, MediaLibrary, Query } from "expo-media-library";
import { Platform } from "react-native";

import { devicePhotoLibrary } from "./photo-library";

jest.mock("expo-media-library", () => ({
  AssetField: { CREATION_TIME: "creationTime", MODIFICATION_TIME: "modificationTime", MEDIA_TYPE: "mediaType" },
  MediaSubtype: { SCREENSHOT: "screenshot" },
  MediaType: { IMAGE: "image" },
  Asset: jest.fn(),
  Query: jest.fn(),
  MediaLibrary: { addListener: jest.fn(), presentPermissionsPicker: jest.fn() },
}));

const FIRST_PAGE = { orderBy: "creationTime", offset: 0, limit: 500 };

function mockQuery(assets) {
  const query = { exeForMetadata: jest.fn().mockResolvedValue(assets) };
  for (const method of ["eq", "orderBy", "offset", "limit"]) {
    query[method] = jest.fn().mockReturnValue(query);
  }
  Query.mockReturnValue(query);
  return query;
}

function mockAsset(methods = {}) {
  const asset = {
    getFilename: jest.fn().mockResolvedValue("IMG_1.HEIC"),
    getIsInCloud: jest.fn().mockResolvedValue(true),
    getUri: jest.fn().mockResolvedValue("file:///IMG_1.HEIC"),
    ...methods,
  };
  Asset.mockReturnValue(asset);
  return asset;
}

test("a query asks for one page of photos only, newest first", async () => {
  const query = mockQuery([]);
  await devicePhotoLibrary.getAssets({ orderBy: "modificationTime", offset: 1000, limit: 500 });
  expect(query.eq.mock.calls).toEqual([["mediaType", "image"]]);
  expect(query.orderBy.mock.calls).toEqual([
    [{ key: "modificationTime", ascending: false }],
    [{ key: "creationTime", ascending: false }],
  ]);
  expect(query.offset.mock.calls).toEqual([[1000]]);
  expect(query.limit.mock.calls).toEqual([[500]]);
});

test("times stay in milliseconds, and a missing one is null", async () => {
  mockQuery([{ id: "ph://1", modificationTime: 1_749_556_800_000, filename: null }]);
  expect(await devicePhotoLibrary.getAssets(FIRST_PAGE)).toEqual([
    { id: "ph://1", creationTime: null, modificationTime: 1_749_556_800_000, isScreenshot: false },
  ]);
});

test.each([
  [{ filename: "IMG_1.PNG", mediaSubtypes: ["screenshot"] }, true],
  [{ filename: "IMG_2.HEIC", mediaSubtypes: ["livePhoto"] }, false],
  [{ filename: "Screenshot_20250610-120000.png" }, true],
  [{ filename: "PXL_20250610.jpg" }, false],
])("%j has isScreenshot=%s", async (metadata, isScreenshot) => {
  mockQuery([{ id: "1", ...metadata }]);
  expect(await devicePhotoLibrary.getAssets(FIRST_PAGE)).toMatchObject([{ isScreenshot }]);
});

test("only iOS reports a cloud-only asset, and checking does not download it", async () => {
  const asset = mockAsset();
  expect(await devicePhotoLibrary.getAvailability("1")).toBe(Platform.select({ ios: "cloud", android: "local" }));
  expect(asset.getUri).not.toHaveBeenCalled();
});

test("an asset that the module cannot find is missing", async () => {
  mockAsset({ getFilename: jest.fn().mockRejectedValue(new Error("Asset not found")) });
  expect(await devicePhotoLibrary.getAvailability("1")).toBe("missing");
});

test("the original is a file on iOS and the content URI on Android", async () => {
  mockAsset();
  expect(await devicePhotoLibrary.getOriginalUri("content://media/1")).toBe(
    Platform.select({ ios: "file:///IMG_1.HEIC", android: "content://media/1" }),
  );
});

test("a change event passes on the deleted IDs where the system names them", () => {
  const listener = jest.fn();
  devicePhotoLibrary.subscribeToChanges(listener);
  const [emitEvent] = MediaLibrary.addListener.mock.lastCall;
  emitEvent({ hasIncrementalChanges: true, deletedAssets: ["ph://1"] });
  emitEvent({ hasIncrementalChanges: false });
  expect(listener.mock.calls).toEqual([[["ph://1"]], [[]]]);
});
