import { createFakePermissions } from "@dev/permissions.fake";
import { screen } from "@testing-library/react-native";
import { createSignedInPhone } from "@tests/support/phone";
import { renderApp } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

const server = setUpTestServer();

test("a phone without a push token schedules its own cleanup warning", async () => {
  const phone = await createSignedInPhone(server, { permissions: createFakePermissions({ notifications: "granted" }) });
  const album = await phone.createAlbum({ photoCount: 1 });
  await renderApp(phone);
  await waitUntil(() => expect(phone.services.notifications.scheduled).toMatchObject([{ url: `/albums/${album.id}` }]));
});

test("a tapped notification opens its route", async () => {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum({ title: "Lisbon" });
  await renderApp(phone, "/settings");
  await screen.findByText("Sign out");
  phone.services.notifications.openNotification(`/albums/${album.id}`);
  expect(await screen.findByRole("heading", { name: "Lisbon" })).toBeOnTheScreen();
});

test("a tapped notification closes the open sheet", async () => {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum({ title: "Lisbon" });
  await renderApp(phone, "/blocked");
  await screen.findByText("Nobody is blocked");
  phone.services.notifications.openNotification(`/albums/${album.id}`);
  await screen.findByRole("heading", { name: "Lisbon" });
  expect(screen.queryByText("Nobody is blocked", { includeHiddenElements: true })).toBeNull();
});

test("an unknown route shows the not-found screen", async () => {
  await renderApp(await createSignedInPhone(server), "/nothing-here");
  expect(await screen.findByText("This link leads nowhere")).toBeOnTheScreen();
});
