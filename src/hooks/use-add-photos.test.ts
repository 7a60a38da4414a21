import { createPhotoUri } from "@tests/support/images";
import { createSignedInPhone } from "@tests/support/phone";
import { renderScreen } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";
import { useEffect } from "react";

import { useAddCapturedPhoto } from "./use-add-photos";

const server = setUpTestServer();

test.each([
  ["active", /^\/$/],
  ["originalsPurged", /^\/keep\//],
])("a photo captured for an album with state=%s leads to the path %s", async (state, expectedPath) => {
  const phone = await createSignedInPhone(server);
  const { id: albumId } = await phone.createAlbum();
  phone.network.setOnline(false);
  await phone.sync.saveAlbum({ ...phone.sync.getState().albums.get(albumId), state });
  function CameraScreen() {
    const { mutate } = useAddCapturedPhoto({ albumId });
    useEffect(() => mutate(createPhotoUri()), [mutate]);
    return null;
  }

  const router = await renderScreen(phone, { camera: CameraScreen }, "/camera");

  await waitUntil(() => expect(router.getPathname()).toMatch(expectedPath));
});
