import { randomUUID } from "node:crypto";

import { act, waitFor } from "@testing-library/react-native";
import { createSignedInPhone } from "@tests/support/phone";
import { renderAccountHook, renderScreen } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";
import { createSharedAlbum } from "@tests/support/shared-album";
import { router, Stack } from "expo-router";
import { createElement } from "react";

import { useAlbum, useAlbums, useListPolling } from "./use-albums";
import { useAlbumDoodles } from "./use-doodles";
import { useImageUri } from "./use-image-uri";

const server = setUpTestServer();

test("a list that never loaded is an error offline and loads on reconnect", async () => {
  const phone = await createSignedInPhone(server);
  phone.network.setOnline(false);
  const { result } = await renderAccountHook(phone, useAlbums);
  await waitFor(() => expect(result.current.status).toBe("error"));

  phone.network.setOnline(true);

  await waitFor(() => expect(result.current).toMatchObject({ status: "ready", albums: [] }));
});

test("going back to the list shows a friend's change", async () => {
  const { owner, friend, album } = await createSharedAlbum(server, 0);
  function ListScreen() {
    useAlbums();
    useListPolling();
    return null;
  }
  await renderScreen(friend, { _layout: () => createElement(Stack), index: ListScreen });
  await waitFor(() => expect(friend.account.queryClient.isFetching()).toBe(0));
  await act(() => router.push("/other"));
  await owner.sync.renameAlbum(album.id, "Sintra");
  await owner.waitUntilDrained();

  await act(() => router.back());

  await waitFor(() => expect(friend.sync.getAlbum(album.id).title).toBe("Sintra"));
});

test("an album of which the user is not a member is unavailable", async () => {
  const albumId = randomUUID();
  const { result } = await renderAccountHook(await createSignedInPhone(server), () => useAlbum(albumId));

  await waitFor(() => expect(result.current.status).toBe("unavailable"));
});

test("opening an album makes its previews available offline", async () => {
  const { friend, album } = await createSharedAlbum(server, 2);

  await renderAccountHook(friend, () => useAlbum(album.id));

  await waitFor(async () => {
    const checks = album.photos.map(({ preview }) => friend.account.images.isAvailableOffline(preview));
    expect(await Promise.all(checks)).toEqual([true, true]);
  });
});

test("a stroke on one photo leaves the album and the other photo's items identical", async () => {
  const { owner, friend, album, photoIds } = await createSharedAlbum(server, 2);
  await owner.drawStroke(photoIds[0]);
  const { result } = await renderAccountHook(friend, () => ({ ...useAlbum(album.id), ...useAlbumDoodles(album.id) }));
  await friend.openAlbum(album.id);
  await waitFor(() => expect(result.current.itemsByPhotoId.get(photoIds[0])).toHaveLength(1));
  const initial = result.current;

  await owner.drawStroke(photoIds[1]);
  await waitFor(() => expect(result.current.itemsByPhotoId.get(photoIds[1])).toHaveLength(1));

  expect(result.current.album).toBe(initial.album);
  expect(result.current.itemsByPhotoId.get(photoIds[0])).toBe(initial.itemsByPhotoId.get(photoIds[0]));
});

test("an image that failed to download offline appears after reconnecting", async () => {
  const { friend, album } = await createSharedAlbum(server);
  friend.network.setOnline(false);
  const { result } = await renderAccountHook(friend, () => useImageUri(album.photos[0].thumbnail));
  await waitFor(() => expect(friend.account.queryClient.isFetching()).toBe(0));
  expect(result.current).toBeNull();

  friend.network.setOnline(true);

  await waitFor(() => expect(result.current).toMatch(/^blob:/));
});

test("an image whose download and its repetition fail appears without a reconnect", async () => {
  const { friend, album } = await createSharedAlbum(server);
  const { thumbnail } = album.photos[0];
  let failureCount = 0;
  friend.network.interceptRequest = async ({ path }, send) =>
    path.includes(thumbnail.key) && failureCount++ < 2 ? new Response("", { status: 503 }) : send();

  const { result } = await renderAccountHook(friend, () => useImageUri(thumbnail));

  await waitFor(() => expect(result.current).toMatch(/^blob:/));
});
