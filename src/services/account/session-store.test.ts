import { createSignedInPhone, createSignedOutPhone } from "@tests/support/phone";
import { advanceServerClock, setUpExclusiveTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

import { createApiClient } from "@/services/api/client";
import { getErrorMessage } from "@/services/api/error-messages";
import { getMe, logout, refreshSession } from "@/services/api/generated";

import { persistedQueryOptions } from "./query-client";

const server = setUpExclusiveTestServer();

const getStatus = (phone) => phone.session.getState().status;
const getRefreshToken = (phone) => JSON.parse(phone.services.secureStore.items.get("session")).refreshToken;
const countRefreshes = (phone) => phone.network.requests.filter(({ path }) => path === "/auth/refresh").length;

const expireAccessTokens = () => advanceServerClock(server, 2 * 3_600_000);

test("the session and its user are restored offline", async () => {
  const phone = await createSignedInPhone(server);
  phone.network.setOnline(false);

  await phone.restart();

  expect(getStatus(phone)).toBe("signedIn");
  expect(phone.sync.getCurrentUser()).toMatchObject({
    displayName: "Mia",
    timezone: "Europe/Lisbon",
    isPremium: false,
  });
});

test("a cancelled sign-in is not an error", async () => {
  const phone = createSignedOutPhone(server, { identity: { requestIdToken: async () => null } });
  await phone.restart();

  await phone.session.getState().signIn();

  expect(getStatus(phone)).toBe("signedOut");
});

test.each([
  ["a forged ID token", (phone) => (phone.services.identity.requestIdToken = async () => ({ idToken: "forged" }))],
  ["an unreachable server", (phone) => phone.network.setReachable(false)],
])("%s fails the sign-in and stores nothing", async (_name, injectFailure) => {
  const phone = createSignedOutPhone(server);
  await phone.restart();
  injectFailure(phone);

  const error = await phone.session
    .getState()
    .signIn()
    .catch((reason) => reason);

  expect(getErrorMessage(error)).toBe("Sign-in failed, try again.");
  expect(getStatus(phone)).toBe("signedOut");
  expect(phone.services.secureStore.items.size).toBe(0);
});

test("concurrent requests with an expired token share one refresh", async () => {
  const phone = await createSignedInPhone(server);
  await expireAccessTokens();

  const responses = await Promise.all(Array.from({ length: 5 }, () => getMe({ client: phone.account.api })));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect(countRefreshes(phone)).toBe(1);
});

test("an upload recovers from an expired token", async () => {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum();
  await expireAccessTokens();

  await phone.addPhoto(album.id);
  await phone.waitUntilDrained();

  expect(countRefreshes(phone)).toBe(1);
  expect(phone.sync.getAlbum(album.id).photos).toMatchObject([{ upload: { status: "done" } }]);
});

test("a socket recovers from an expired token", async () => {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum({ photoCount: 1 });
  await phone.openAlbum(album.id);
  await expireAccessTokens();

  phone.network.closeSockets();
  const itemId = await phone.drawStroke(album.photos[0].id);
  await phone.waitUntilDrained();

  expect(countRefreshes(phone)).toBe(1);
  expect(await phone.fetchServerItemIds(album.id)).toEqual([itemId]);
});

test.each([
  ["a lost response", (send) => send().then(() => Promise.reject(new TypeError("fetch failed")))],
  ["a 503", async () => new Response("", { status: 503 })],
  ["a proxy's 401", async () => new Response("<html>", { status: 401 })],
])("%s to the refresh does not sign out", async (_name, failRefresh) => {
  const phone = await createSignedInPhone(server);
  phone.network.interceptRequest = ({ path }, send) => (path === "/auth/refresh" ? failRefresh(send) : send());
  await expireAccessTokens();

  await expect(getMe({ client: phone.account.api })).rejects.toMatchObject({ isAxiosError: true });
  phone.network.resetInterceptor();

  expect((await getMe({ client: phone.account.api })).status).toBe(200);
  expect(getStatus(phone)).toBe("signedIn");
});

test("a refused refresh token signs out, and the outbox is sent after the next sign-in", async () => {
  const phone = await createSignedInPhone(server);
  await logout({ client: createApiClient(phone.services), body: { refreshToken: getRefreshToken(phone) } });
  phone.network.setOnline(false);
  const albumId = await phone.sync.createAlbum("Lisbon");
  await expireAccessTokens();

  phone.network.setOnline(true);
  await waitUntil(() => expect(getStatus(phone)).toBe("signedOut"));
  await phone.session.getState().signIn();
  await phone.waitUntilDrained();

  expect(phone.sync.getAlbum(albumId).isPending).toBe(false);
});

test("sign-out revokes the refresh token", async () => {
  const phone = await createSignedInPhone(server);
  const body = { refreshToken: getRefreshToken(phone) };

  await phone.session.getState().signOut();

  expect(phone.services.secureStore.items.has("session")).toBe(false);
  const request = { client: createApiClient(phone.services), body };
  await waitUntil(() => expect(refreshSession(request)).rejects.toMatchObject({ status: 401 }));
});

test("an offline sign-out revokes the refresh token when a later launch has a connection", async () => {
  const phone = await createSignedInPhone(server);
  const body = { refreshToken: getRefreshToken(phone) };
  phone.network.setOnline(false);
  await phone.restart();
  await phone.session.getState().signOut();
  await phone.restart();

  phone.network.setOnline(true);

  await waitUntil(() => expect(phone.services.secureStore.items.size).toBe(0));
  await expect(refreshSession({ client: createApiClient(phone.services), body })).rejects.toMatchObject({
    status: 401,
  });
});

test("a response that reaches a closed session store does not undo a later sign-out", async () => {
  const phone = await createSignedInPhone(server);
  await phone.account.refreshUser();
  const releaseRequests = phone.network.holdRequests(/^\/me$/);
  phone.network.requests.length = 0;
  const userRefresh = phone.account.refreshUser();
  await waitUntil(() => expect(phone.network.requests.map(({ path }) => path)).toContain("/me"));
  await phone.restart();
  await phone.session.getState().signOut();

  releaseRequests();
  await userRefresh;

  expect(phone.services.secureStore.items.has("session")).toBe(false);
});

test("another account on the same phone sees no album, operation, value or query of the first", async () => {
  const phone = await createSignedInPhone(server);
  await phone.createAlbum();
  await phone.account.keyValues.setValue("card", 1);
  await phone.account.queryClient.fetchQuery({ ...persistedQueryOptions, queryKey: ["posters"], queryFn: () => [1] });
  phone.network.setOnline(false);
  await phone.sync.createAlbum("Unsent");
  await phone.session.getState().signOut();

  phone.network.setOnline(true);
  phone.login = { subject: "jun", name: "Jun" };
  await phone.session.getState().signIn();

  expect(phone.sync.getAlbums()).toEqual([]);
  expect(phone.sync.getState().outbox).toEqual([]);
  expect(await phone.account.keyValues.getValue("card")).toBeNull();
  expect(phone.account.queryClient.getQueryData(["posters"])).toBeUndefined();
});

test("only a persisted query is restored after a restart", async () => {
  const phone = await createSignedInPhone(server);
  await phone.account.queryClient.fetchQuery({ ...persistedQueryOptions, queryKey: ["posters"], queryFn: () => [1] });
  await phone.account.queryClient.fetchQuery({ queryKey: ["billing"], queryFn: () => [2] });
  await phone.account.database.runTransaction([]);

  await phone.restart();

  expect(phone.account.queryClient.getQueriesData({})).toEqual([[["posters"], [1]]]);
});

test("foregrounding refreshes the user", async () => {
  const phone = await createSignedInPhone(server);
  await server.callDevRoute("/dev/premium", { subject: phone.login.subject, days: 30 });
  phone.services.getTimezone = () => "Asia/Tokyo";

  phone.services.lifecycle.enterForeground();

  await waitUntil(() => expect(phone.sync.getCurrentUser()).toMatchObject({ timezone: "Asia/Tokyo", isPremium: true }));
});
