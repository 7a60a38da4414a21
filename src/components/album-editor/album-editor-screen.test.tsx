import { createFakePermissions } from "@dev/permissions.fake";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { createStrokeData } from "@tests/support/doodle-data";
import { createPhotoUri } from "@tests/support/images";
import { createSignedInPhone } from "@tests/support/phone";
import { pressButton } from "@tests/support/press";
import { renderApp } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

const server = setUpTestServer();

async function renderEditor(phone, album) {
  await renderApp(phone, `/albums/${album.id}`);
  await fireEvent(await screen.findByTestId("photo-grid"), "layout", {
    nativeEvent: { layout: { width: 358, height: 0 } },
  });
}

async function openEditor({ photoCount = 0, ...services } = {}) {
  const phone = await createSignedInPhone(server, services);
  await renderEditor(phone, await phone.createAlbum({ photoCount }));
  return phone.services;
}

async function openPhotoMenu(cellNumber) {
  const cell = await screen.findByRole("button", { name: new RegExp(`^Photo ${cellNumber},`) });
  await fireEvent(cell, "accessibilityAction", { nativeEvent: { actionName: "options" } });
}

async function addFromLibrary(services, uris) {
  services.photoPicker.uris = uris;
  await pressButton("Add");
  await pressButton(/^Library/);
}

test("a new album opens in the editor under its title", async () => {
  await renderApp(await createSignedInPhone(server));
  await pressButton("New album");
  await userEvent.paste(await screen.findByLabelText("Title"), "  Paris  weekend ");
  await pressButton("Create");
  expect(await screen.findByRole("heading", { name: "Paris weekend" })).toBeOnTheScreen();
});

test("acceptance check 2: five photos show nine cells with four placeholders, and Export is disabled", async () => {
  await addFromLibrary(
    await openEditor(),
    Array.from({ length: 5 }, () => createPhotoUri()),
  );
  await screen.findByText("4 more to fill the grid");
  expect(screen.getAllByRole("button", { name: /^Photo \d/ })).toHaveLength(5);
  expect(screen.getAllByRole("button", { name: /^Add a photo to cell/ })).toHaveLength(4);
  expect(screen.getByRole("button", { name: "Export" })).toBeDisabled();
});

test("acceptance check 3: adding to an album with 16 photos shows the album-full alert", async () => {
  const { feedback } = await openEditor({ photoCount: 16 });
  await pressButton("Add");
  expect(feedback.alerts).toMatchObject([{ title: "Album is full (16 photos)." }]);
});

test("acceptance check 11: a denied camera shows the explanation, whose button opens the settings", async () => {
  const { permissions } = await openEditor({ permissions: createFakePermissions({ camera: "denied" }) });
  await pressButton("Add");
  await pressButton(/^Camera/);
  expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();
  await pressButton("Open settings");
  expect(permissions.openSettingsCount).toBe(1);
});

test("denied photo access shows the explanation with Open settings", async () => {
  await addFromLibrary(await openEditor({ permissions: createFakePermissions({ photos: "denied" }) }), []);
  expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

test("one unreadable file in a selection does not stop the others", async () => {
  const services = await openEditor();
  await addFromLibrary(services, [createPhotoUri(), "data:image/jpeg;base64,aGVsbG8=", createPhotoUri()]);
  await waitUntil(() =>
    expect(services.feedback.alerts).toEqual([
      { title: "That file isn't a photo we can open. Try another one.", message: "2 of 3 photos were added." },
    ]),
  );
});

test("removing a photo names the people who doodled on it", async () => {
  const [mia, jun] = [await createSignedInPhone(server), await createSignedInPhone(server, { name: "Jun" })];
  const album = await mia.createAlbum({ photoCount: 1 });
  await jun.sync.joinAlbum(album.inviteCode);
  await jun.sync.addDoodle({
    photoId: album.photos[0].id,
    itemId: jun.services.createUuid(),
    data: createStrokeData([[10, 10]], "#FFFFFF"),
  });
  await jun.waitUntilDrained();
  await mia.openAlbum(album.id);
  await renderEditor(mia, album);
  await screen.findByRole("button", { name: "Photo 1, 1 doodle" });
  await openPhotoMenu(1);
  await pressButton("Remove photo");
  expect(mia.services.feedback.confirmations).toMatchObject([{ message: "The doodles by Jun go with it." }]);
});

test("Undo restores a removed photo", async () => {
  await openEditor({ photoCount: 2 });
  await openPhotoMenu(2);
  await pressButton("Remove photo");
  await screen.findByText("1 more to fill the grid");
  await pressButton("Undo");
  expect(await screen.findByText("Ready to export")).toBeOnTheScreen();
});

test("the Undo banner does not cover a sheet", async () => {
  await openEditor({ photoCount: 1 });
  await openPhotoMenu(1);
  await pressButton("Remove photo");
  await screen.findByText("Photo removed");
  await pressButton("Album options");
  await screen.findByText("Past exports");
  expect(screen.queryByText("Photo removed")).toBeNull();
});
