import { screen, waitFor } from "@testing-library/react-native";
import { createSignedInPhone, createSignedOutPhone } from "@tests/support/phone";
import { renderApp } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";

const server = setUpTestServer();

test("a launch without credentials opens the sign-in screen", async () => {
  const app = await renderApp(createSignedOutPhone(server));

  await waitFor(() => expect(app.getPathname()).toBe("/sign-in"));
});

test("an offline launch with stored credentials shows the stored albums", async () => {
  const phone = await createSignedInPhone(server);
  await phone.createAlbum({ title: "Lisbon" });
  phone.network.setOnline(false);

  await renderApp(phone);

  expect(await screen.findByText("Lisbon")).toBeOnTheScreen();
});
