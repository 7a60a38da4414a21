import { screen } from "@testing-library/react-native";
import { createSignedInPhone, createSignedOutPhone } from "@tests/support/phone";
import { pressButton } from "@tests/support/press";
import { renderApp } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";
import { router } from "expo-router";

const server = setUpTestServer();

test("acceptance check 1: signing in on a fresh install shows the empty Albums screen", async () => {
  await renderApp(createSignedOutPhone(server));
  await pressButton("Continue with Google");
  expect(await screen.findByText("No albums yet — create one or scan a friend's code.")).toBeOnTheScreen();
});

test("a forged ID token shows the sign-in failure", async () => {
  await renderApp(createSignedOutPhone(server, { identity: { requestIdToken: async () => ({ idToken: "forged" }) } }));
  await pressButton("Continue with Google");
  expect(await screen.findByText("Sign-in failed, try again.")).toBeOnTheScreen();
});

test("an invite link opened while signed out opens its album after sign-in", async () => {
  const album = await (await createSignedInPhone(server)).createAlbum({ title: "Lisbon" });
  await renderApp(createSignedOutPhone(server, { name: "Jun" }), `/join/${album.inviteCode}`);
  await pressButton("Continue with Google");
  expect(await screen.findByRole("heading", { name: "Lisbon" })).toBeOnTheScreen();
});

test("a link opened over the sign-in screen adds no second sign-in screen", async () => {
  await renderApp(createSignedOutPhone(server));
  await screen.findByText("Continue with Google");
  router.navigate("/join/22222222");
  await screen.findByText("Sign in to open your friend's link.");
  expect(screen.getAllByText("Continue with Google", { includeHiddenElements: true })).toHaveLength(1);
});
