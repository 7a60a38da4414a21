import { screen, userEvent } from "@testing-library/react-native";
import { createJpeg } from "@tests/support/images";
import { createSignedInPhone, type TestPhone } from "@tests/support/phone";
import { pressButton } from "@tests/support/press";
import { renderScreen } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";
import { createSharedAlbum } from "@tests/support/shared-album";
import { waitUntil } from "@tests/support/wait-until";

import ExportRoute from "@/app/(app)/(fullscreen)/export/[albumId]";
import PastExportRoute from "@/app/(app)/(fullscreen)/exports/[exportId]";
import PastExportsRoute from "@/app/(app)/albums/[albumId]/exports";
import { readImageSize } from "@/rendering/image";
import { listExports } from "@/services/api/generated";

import { waitForImageFile } from "./fixtures";

const server = setUpTestServer();

const ROUTES = {
  "export/[albumId]": ExportRoute,
  "exports/[exportId]": PastExportRoute,
  "albums/[albumId]/exports": PastExportsRoute,
};

async function openExportScreen({ photoCount = 2, isPremium = false } = {}) {
  const phone = await createSignedInPhone(server, { isPremium });
  const album = await phone.createAlbum({ photoCount });
  const router = await renderScreen(phone, ROUTES, `/export/${album.id}`);
  return { phone, album, router, ...phone.services };
}

async function fetchExports(phone: TestPhone, albumId: string) {
  await phone.waitUntilDrained();
  return (await listExports({ client: phone.account.api, path: { albumId } })).data;
}

test("Save and then Share give one 2048 px export that the album keeps", async () => {
  const { phone, album, sharing } = await openExportScreen();

  await pressButton("Save");
  const content = await waitForImageFile(sharing.savedImageUris);
  await pressButton("Share");
  await waitForImageFile(sharing.sharedImageUris);

  expect(readImageSize(content).height).toBe(2048);
  expect(await fetchExports(phone, album.id)).toMatchObject([
    { format: "collage", resolution: "standard", height: 2048 },
  ]);
});

test("a Premium export has 4096 px", async () => {
  const { phone, album, sharing } = await openExportScreen({ isPremium: true });

  await pressButton("Share");

  expect(readImageSize(await waitForImageFile(sharing.sharedImageUris)).height).toBe(4096);
  expect(await fetchExports(phone, album.id)).toMatchObject([{ resolution: "high" }]);
});

test("High opens Premium for a free user", async () => {
  const { router } = await openExportScreen();

  await pressButton("High · 4096 px, needs Premium");

  await waitUntil(() => expect(router.getPathname()).toBe("/premium"));
});

test("a denied save permission offers Open settings and saves nothing", async () => {
  const { permissions, feedback, sharing } = await openExportScreen();
  permissions.statuses.savePhotos = "denied";

  await pressButton("Save");

  await waitUntil(() => expect(permissions.openSettingsCount).toBe(1));
  expect(feedback.confirmations).toMatchObject([{ confirmLabel: "Open settings" }]);
  expect(sharing.savedImageUris).toEqual([]);
});

test("a cancelled export is not saved or uploaded", async () => {
  const { phone, album, sharing, feedback } = await openExportScreen();
  const download = Promise.withResolvers<Uint8Array>();
  const readImage = jest.spyOn(phone.account.images, "readImage").mockReturnValue(download.promise);

  await pressButton("Save");
  await pressButton("Cancel");
  await screen.findByRole("button", { name: "Share" });
  download.resolve(createJpeg());
  readImage.mockRestore();
  await userEvent.press(screen.getByRole("radio", { name: "Photo" }));
  await pressButton("Share");
  await waitForImageFile(sharing.sharedImageUris);

  expect(sharing.savedImageUris).toEqual([]);
  expect(feedback.alerts).toEqual([]);
  expect(await fetchExports(phone, album.id)).toMatchObject([{ format: "photo" }]);
});

test("an offline export is shared at once, listed as waiting and uploaded later", async () => {
  const { phone, album, sharing } = await openExportScreen();
  await screen.findByRole("button", { name: "Share" });
  phone.network.setOnline(false);

  await pressButton("Share");
  await waitForImageFile(sharing.sharedImageUris);
  await pressButton("Past exports");
  await screen.findByText("Waiting to upload");
  phone.network.setOnline(true);

  expect(await screen.findByRole("button", { name: /^Collage, .* · 2048 px$/ })).toBeOnTheScreen();
  expect(await fetchExports(phone, album.id)).toHaveLength(1);
});

test("sharing the photo format creates its doodle link", async () => {
  const { sharing } = await openExportScreen();

  await userEvent.press(await screen.findByRole("radio", { name: "Photo" }));
  await pressButton("Share");
  await pressButton(/Send link$/);

  await waitUntil(() => expect(sharing.sharedTexts).toEqual([expect.stringMatching(/\/d\/[\w-]+$/)]));
});

test("an album whose grid is not full says how many photos are missing", async () => {
  await openExportScreen({ photoCount: 5 });

  expect(await screen.findByText("4 more to fill the grid")).toBeOnTheScreen();
});

test("a member opens and shares another member's past export", async () => {
  const { owner, friend, album } = await createSharedAlbum(server, 2);
  const bytes = createJpeg({ width: 100, height: 200 });
  await owner.sync.uploadExport({ albumId: album.id, format: "scrapbook", resolution: "standard", bytes });
  await owner.waitUntilDrained();
  await renderScreen(friend, ROUTES, `/albums/${album.id}/exports`);

  await pressButton(/^Scrapbook/);
  await screen.findByLabelText("Exported image");
  await pressButton("Share");

  expect(readImageSize(await waitForImageFile(friend.services.sharing.sharedImageUris))).toEqual({
    width: 100,
    height: 200,
  });
});
