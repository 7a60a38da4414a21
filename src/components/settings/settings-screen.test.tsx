import { createFakePermissions } from "@dev/permissions.fake";
import { fireEvent, screen } from "@testing-library/react-native";
import { createSignedInPhone } from "@tests/support/phone";
import { pressButton } from "@tests/support/press";
import { renderApp } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

import { getMe } from "@/services/api/generated";

const server = setUpTestServer();

const createPhone = (statuses = {}) => createSignedInPhone(server, { permissions: createFakePermissions(statuses) });

test("a permission changed in the phone's settings shows after foregrounding", async () => {
  const phone = await createPhone({ camera: "denied" });
  await renderApp(phone, "/settings");
  await screen.findByRole("button", { name: /Camera.*Open settings/ });
  phone.services.permissions.statuses.camera = "granted";
  phone.services.lifecycle.enterForeground();
  expect(await screen.findByRole("button", { name: /Camera.*Allowed/ })).toBeOnTheScreen();
});

test("the notification switch is stored on the server", async () => {
  const phone = await createPhone({ notifications: "granted" });
  const otherPhone = await createSignedInPhone(server, { subject: phone.login.subject });
  await renderApp(phone, "/settings");
  await fireEvent(await screen.findByRole("switch", { name: "Notifications" }), "valueChange", false);
  await waitUntil(async () =>
    expect((await getMe({ client: otherPhone.account.api })).data.areNotificationsEnabled).toBe(false),
  );
});

test("signing out warns about unsent changes", async () => {
  const phone = await createPhone();
  phone.network.setOnline(false);
  await phone.sync.createAlbum("Lisbon");
  await renderApp(phone, "/settings");
  await pressButton("Sign out");
  expect(phone.services.feedback.confirmations).toMatchObject([{ title: "Sign out with 1 unsent change?" }]);
});

test("deleting the account returns to sign-in and transfers a shared album to the next member", async () => {
  const [mia, jun] = [await createPhone(), await createSignedInPhone(server, { name: "Jun" })];
  const album = await mia.createAlbum();
  await jun.sync.joinAlbum(album.inviteCode);
  await jun.openAlbum(album.id);
  await renderApp(mia, "/settings");
  await pressButton("Delete account");
  expect(await screen.findByText("Continue with Google")).toBeOnTheScreen();
  await waitUntil(() => expect(jun.sync.getAlbum(album.id).ownerId).toBe(jun.account.userId));
});
