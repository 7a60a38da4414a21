import { screen } from "@testing-library/react-native";
import { createStrokeData } from "@tests/support/doodle-data";
import { readFileUri } from "@tests/support/images";
import { createSignedInPhone, type TestPhone } from "@tests/support/phone";
import { renderScreen } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";
import { createStore, useStore } from "zustand";

import { useCellImageUri } from "@/hooks/use-cell-image-uri";
import { CellImageCache } from "@/services/rendered-images/cell-image-cache";
import type { DoodleView, PhotoView } from "@/services/sync/types";

import { decodeImage } from "./fixtures";

const server = setUpTestServer();

function createDot(id: string, color: string): DoodleView {
  return { id, photoId: "", authorId: "", z: 1, data: createStrokeData([[2048, 2048]], color, 400) };
}

const RED_DOT = createDot("red", "#FF0000");
const BLUE_DOT = createDot("blue", "#0000FF");

async function renderCell(phone: TestPhone, photo: PhotoView, items: DoodleView[] | null) {
  const store = createStore(() => ({ items }));
  const results: { items: DoodleView[] | null; uri: string | null }[] = [];
  function Cell() {
    const state = useStore(store);
    results.push({ ...state, uri: useCellImageUri(photo, state.items) });
    return null;
  }
  await renderScreen(phone, { index: Cell });
  const readCenterColor = async () => decodeImage(await readFileUri(results.at(-1)!.uri!)).getColorName(320, 320);
  return {
    waitForColor: (color: string) => waitUntil(async () => expect(await readCenterColor()).toBe(color)),
    /** Resolves with the URI of the first render that has the new items. */
    async setItems(newItems: DoodleView[]) {
      store.setState({ items: newItems });
      await waitUntil(() => expect(results.at(-1)!.items).toBe(newItems));
      return results.find((result) => result.items === newItems)!.uri;
    },
  };
}

async function createDoodledCell(items: DoodleView[], color: string) {
  const phone = await createSignedInPhone(server);
  const photo = (await phone.createAlbum({ photoCount: 1 })).photos[0]!;
  const cell = await renderCell(phone, photo, items);
  await cell.waitForColor(color);
  return { phone, photo, cell };
}

function listCellFiles(phone: TestPhone) {
  return phone.services.files.listFiles(`${phone.account.cacheDirectory}/cells`);
}

test("the previous render stays until the one with a new doodle replaces its file", async () => {
  const { phone, cell } = await createDoodledCell([RED_DOT], "red");

  expect(await cell.setItems([RED_DOT, BLUE_DOT])).not.toBeNull();

  await cell.waitForColor("blue");
  expect(await listCellFiles(phone)).toHaveLength(1);
});

test("a deleted doodle disappears before the next render", async () => {
  const { cell } = await createDoodledCell([RED_DOT, BLUE_DOT], "blue");

  expect(await cell.setItems([RED_DOT])).toBeNull();

  await cell.waitForColor("red");
});

test("deleting the last doodle deletes the file", async () => {
  const { phone, cell } = await createDoodledCell([RED_DOT], "red");

  expect(await cell.setItems([])).toBeNull();

  await waitUntil(async () => expect(await listCellFiles(phone)).toEqual([]));
});

test("without items, the last render is shown after a restart", async () => {
  const { phone, photo } = await createDoodledCell([RED_DOT], "red");
  await screen.unmount();
  await phone.restart();

  const cell = await renderCell(phone, photo, null);

  await expect(cell.waitForColor("red")).resolves.toBeUndefined();
});

test("beyond its limit the cache evicts the least recently rendered photo", async () => {
  const phone = await createSignedInPhone(server);
  const { photos } = await phone.createAlbum({ photoCount: 3 });
  const cache = new CellImageCache(phone.services, phone.account, 2);

  for (const photo of photos) {
    await cache.renderCell({ ...photo, items: [RED_DOT], isLarge: false });
  }

  expect([...cache.store.getState()!.keys()]).toEqual([photos[1]!.id, photos[2]!.id]);
  expect(await listCellFiles(phone)).toHaveLength(2);
});
