import { createFakePhotoLibrary, type FakeAsset, type FakePhotoLibraryOptions } from "@dev/photo-library.fake";
import { createTestDatabases } from "@tests/support/database";

import { Database } from "@/services/database/database";
import { openKeyValues } from "@/services/database/key-values";
import { openReplayStorage } from "@/services/replay/replay-storage";

export const NOW = Date.parse("2027-01-10T12:00Z");

export function createAsset(id: string, time: string, fields: Partial<FakeAsset> = {}): FakeAsset {
  return { id, creationTime: Date.parse(time), ...fields };
}

/** The replay tables on a fake library, without an account or a server. */
export async function createLibraryFixture(options: Partial<FakePhotoLibraryOptions>, timezone = "UTC") {
  const library = createFakePhotoLibrary({ imageUris: async () => [], newestTime: NOW, ...options });
  const clock = { now: NOW, timezone };
  const database = new Database(await createTestDatabases().openDatabase("replay"));
  const keyValues = await openKeyValues(database);
  const services = { photoLibrary: library, getCurrentTime: () => clock.now, getTimezone: () => clock.timezone };
  const openStorage = () => openReplayStorage({ database, keyValues }, services);
  const storage = await openStorage();
  const updateIndex = (scanOptions = {}) =>
    storage.scanner.updateIndex({
      isFullScanRequired: false,
      signal: new AbortController().signal,
      onProgress: () => {},
      ...scanOptions,
    });
  return { ...storage, library, clock, openStorage, updateIndex };
}

export async function createIndexedFixture(...parameters: Parameters<typeof createLibraryFixture>) {
  const fixture = await createLibraryFixture(...parameters);
  await fixture.updateIndex();
  fixture.library.queries.length = 0;
  return fixture;
}
