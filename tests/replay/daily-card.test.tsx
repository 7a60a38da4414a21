import { screen } from "@testing-library/react-native";
import { createStrokeData } from "@tests/support/doodle-data";
import { createPhotoUri } from "@tests/support/images";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";
import { router as navigation } from "expo-router";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import { getAlbumDoodles, listAlbums } from "@/services/api/generated";
import { createCardDraft } from "@/services/replay/card-drafts";
import { keepInReplayAlbum } from "@/services/replay/replay-album";

import { createAsset } from "./library-fixture";
import { createReplayPhone, pressButton, renderReplay, runAccessibilityAction } from "./render-replay";

const server = setUpTestServer();

const DAY_MS = 24 * 60 * 60 * 1000;
const SEALED_CARD = /^Today's card: [^,]*$/;
const STROKE = createStrokeData(
  [
    [100, 100],
    [900, 900],
  ],
  "#FFD60A",
);

async function renderCard(cardFields = {}) {
  const assets = [
    createAsset("private-0", "2026-07-04T12:00Z"),
    createAsset("private-1", "2026-01-12T12:00Z", cardFields),
  ];
  const fixture = await createReplayPhone(server, { assets });
  const router = await renderReplay(fixture.phone);
  await screen.findByLabelText(SEALED_CARD);
  return { ...fixture, router };
}

async function waitForPhotoId(router) {
  await waitUntil(() => expect(router.getPathname()).toMatch(/^\/photos\//));
  return router.getPathname().split("/").at(-1);
}

async function openCard(router) {
  await runAccessibilityAction(SEALED_CARD, "activate");
  return waitForPhotoId(router);
}

function addDoodle(phone, photoId) {
  return phone.sync.addDoodle({ photoId, itemId: phone.services.createUuid(), data: STROKE });
}

async function returnOnNextDay({ phone, clock }) {
  navigation.back();
  clock.now += DAY_MS;
  phone.services.lifecycle.enterForeground();
  await screen.findByLabelText("Today's card: Remember this?");
}

function traceDots(startIndex, endIndex) {
  const { d: pathData } = screen.getByTestId("trace-dots", { includeHiddenElements: true }).props;
  const dots = Array.from(pathData.matchAll(/M(\S+) ([^h]+)/g), ([, x, y]) => ({ x: Number(x), y: Number(y) }));
  const gesture = createGestureController("card-trace");
  gesture.begin(dots[startIndex]);
  gesture.activate(dots[startIndex]);
  dots.slice(startIndex, endIndex).forEach((dot) => gesture.update(dot));
  gesture.end();
}

test("a trace in two strokes opens the card and leads to the canvas", async () => {
  const { phone, router } = await renderCard();
  traceDots(0, 17);
  traceDots(16, 34);
  const photoId = await waitForPhotoId(router);
  expect(phone.sync.findPhoto(photoId)).toMatchObject({ kind: "draft", photo: { source: "card" } });
});

test("nothing from the library leaves the phone before Keep, and then exactly that photo and its doodles do", async () => {
  const { phone, router } = await renderCard();
  await runAccessibilityAction("Month", "decrement");
  await pressButton("Photo from January 12, 2026");
  await pressButton("Close");
  const photoId = await openCard(router);
  await addDoodle(phone, photoId);
  await phone.waitUntilDrained();

  const { requests, socketUrls } = phone.network;
  const describeRequest = async ({ method, url, request }) =>
    `${method} ${url.replace(server.url, "")} ${await request.clone().text()}`;
  const descriptions = await Promise.all(requests.filter(({ path }) => path !== "/auth/google").map(describeRequest));
  const accountRequest =
    /^(PATCH \/me \{"timezone":"Europe\/Lisbon"\}|GET \/(me|me\/blocks|albums|shared-photos)(\?limit=\d+)? )$/;
  expect(descriptions.filter((description) => !accountRequest.test(description))).toEqual([]);
  expect(socketUrls).toEqual([]);

  navigation.push(`/keep/${photoId}`);
  await pressButton(/^Replay/);
  await waitUntil(() => expect(phone.services.feedback.toasts).toHaveLength(1));
  await phone.waitUntilDrained();

  const client = phone.account.api;
  const { items: albums } = (await listAlbums({ client })).data;
  expect(albums).toMatchObject([{ title: "Replay", photos: [{ id: photoId, source: "card", width: 30, height: 40 }] }]);
  const { items } = (await getAlbumDoodles({ client, path: { albumId: albums[0].id } })).data;
  expect(items).toMatchObject([{ photoId, data: STROKE }]);
  expect((await Promise.all(requests.map(describeRequest))).join()).not.toMatch(/private-|2026-01-12/);
});

test("an opened card returns to the same draft", async () => {
  const { phone, router } = await renderCard();
  const photoId = await openCard(router);
  await addDoodle(phone, photoId);
  navigation.back();
  await pressButton("Today's card: This time last year, Jan 12, 2026. Continue doodling");
  expect(await waitForPhotoId(router)).toBe(photoId);
});

test("keeping a draft twice leaves one photo, and the card names its album", async () => {
  const { phone, router } = await renderCard();
  const photoId = await openCard(router);
  const albumId = await keepInReplayAlbum(phone.account, photoId);
  expect(await keepInReplayAlbum(phone.account, photoId)).toBe(albumId);
  navigation.back();
  await screen.findByText("Kept in Replay");
  expect(phone.sync.getAlbums()).toMatchObject([{ photoCount: 1 }]);
});

test("a doodled draft stays in Drafts after the next day's card is opened", async () => {
  const fixture = await renderCard();
  const photoId = await openCard(fixture.router);
  await addDoodle(fixture.phone, photoId);
  await returnOnNextDay(fixture);
  await openCard(fixture.router);
  navigation.back();
  await pressButton("Drafts");
  await pressButton(/^Card of Jan 10/);
  expect(await waitForPhotoId(fixture.router)).toBe(photoId);
});

test("a draft without doodles is removed when the next card is opened", async () => {
  const fixture = await renderCard();
  const photoId = await openCard(fixture.router);
  await returnOnNextDay(fixture);
  await openCard(fixture.router);
  expect(fixture.phone.sync.findPhoto(photoId)).toBeNull();
});

test("discarding a draft asks first", async () => {
  const { phone, router } = await renderCard();
  const photoId = await openCard(router);
  await addDoodle(phone, photoId);
  navigation.replace("/drafts");
  await pressButton("Discard Card of Jan 10");
  await screen.findByText("No drafts");
  expect(phone.services.feedback.confirmations).toMatchObject([{ title: "Discard this draft?" }]);
  expect(phone.sync.findPhoto(photoId)).toBeNull();
});

test("Don't show again removes the card and keeps the doodled draft", async () => {
  const { phone, router } = await renderCard();
  await addDoodle(phone, await openCard(router));
  navigation.back();
  await pressButton("Don't show again");
  await waitUntil(() => expect(screen.queryByLabelText(/^Today's card/)).toBeNull());
  expect(screen.getByRole("button", { name: "Drafts" })).toBeOnTheScreen();
});

test("a cloud-only card that fails to download stays open and can be retried", async () => {
  const { library, router, phone } = await renderCard({ isInCloud: true });
  library.interceptDownload = jest.fn().mockRejectedValueOnce(new Error("Offline"));
  await runAccessibilityAction(SEALED_CARD, "activate");
  await pressButton(/Retry$/);
  expect(phone.sync.findPhoto(await waitForPhotoId(router))).toMatchObject({ kind: "draft" });
});

test("an opening that is killed before the card is written leaves no operation or file", async () => {
  const { phone } = await createReplayPhone(server, { assets: [] });
  const cards = { getCopiedCards: async () => [], setPhotoId: jest.fn(() => new Promise(() => {})) };
  void createCardDraft(phone.sync, cards, { day: "2027-01-10" }, createPhotoUri());
  await waitUntil(() => expect(cards.setPhotoId).toHaveBeenCalled());

  await phone.restart();

  expect(phone.sync.getState().outbox).toEqual([]);
  expect(await phone.listPendingFiles()).toEqual([]);
});
