import { screen, userEvent } from "@testing-library/react-native";
import { createSignedInPhone } from "@tests/support/phone";
import { pressButton } from "@tests/support/press";
import { renderApp } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

const server = setUpTestServer();

async function openJoinScreen() {
  const [mia, jun] = [await createSignedInPhone(server), await createSignedInPhone(server, { name: "Jun" })];
  const album = await mia.createAlbum({ title: "Lisbon" });
  await mia.openAlbum(album.id);
  await renderApp(jun, "/join");
  await screen.findByText("Point at a friend's code");
  return { mia, jun, album };
}

async function submitText(text) {
  await userEvent.paste(screen.getByLabelText("Code or link"), text);
  await pressButton("Join");
}

test("acceptance check 12: scanning a friend's QR code adds the album, with the user as participant", async () => {
  const { mia, jun, album } = await openJoinScreen();
  jun.services.camera.showCode(album.inviteUrl);
  await screen.findByRole("heading", { name: "Lisbon" });
  await pressButton("Back");
  expect(await screen.findByRole("button", { name: /Lisbon/ })).toBeOnTheScreen();
  await waitUntil(() =>
    expect(mia.sync.getAlbum(album.id).members[1]).toMatchObject({ displayName: "Jun", role: "participant" }),
  );
});

test("a link in a pasted sentence opens the album", async () => {
  const { album } = await openJoinScreen();
  await submitText(`come draw with us ${album.inviteUrl.toLowerCase()}!`);
  expect(await screen.findByRole("heading", { name: "Lisbon" })).toBeOnTheScreen();
});

test("an unknown code says that the invite is no longer valid", async () => {
  await openJoinScreen();
  await submitText("2222 2222");
  expect(await screen.findByText("This invite is no longer valid.")).toBeOnTheScreen();
});
