import "./real-animations";
import { screen } from "@testing-library/react-native";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import { LibraryIndex } from "@/services/replay/library-index";

import { createAsset } from "./library-fixture";
import { createReplayPhone, pressButton, renderReplay, runAccessibilityAction } from "./render-replay";

const server = setUpTestServer();

const SPARSE_ASSETS = [createAsset("a", "2026-07-04"), createAsset("b", "2026-03-15"), createAsset("c", "2025-07-20")];

afterEach(() => jest.restoreAllMocks());

function getDialText() {
  return screen.getByLabelText("Month").props["aria-valuetext"];
}

/** Resolves with the month on which the dial has settled. */
async function flickDial(phone, velocityX) {
  const getShownMonths = () => getCachedMonths(phone).join();
  const previousMonths = getShownMonths();
  const dial = createGestureController("month-dial");
  const touch = { x: 375, y: 20, velocityX };
  dial.begin(touch);
  dial.activate(touch);
  dial.end(touch);
  await waitUntil(() => {
    expect(getCachedMonths(phone)).toHaveLength(1);
    expect(getShownMonths()).not.toBe(previousMonths);
  });
  return getShownMonths();
}

function getCachedMonths(phone) {
  return phone.account.queryClient.getQueriesData({ queryKey: ["replay", "photos"] }).map(([queryKey]) => queryKey[2]);
}

async function renderIndexedReplay(libraryOptions) {
  const fixture = await createReplayPhone(server, libraryOptions);
  await renderReplay(fixture.phone);
  await screen.findByLabelText(/^Today's card/);
  return fixture;
}

test("the library is not read until the user allows it", async () => {
  const { phone, library } = await createReplayPhone(server, { assets: SPARSE_ASSETS }, "undetermined");
  await renderReplay(phone);
  await screen.findByText("Turn back the months");
  expect(library.queries).toEqual([]);
  await pressButton("Continue");
  expect(await screen.findByText("July 2026")).toBeOnTheScreen();
});

test("denied access leads to the phone's settings", async () => {
  const { phone } = await createReplayPhone(server, {}, "denied");
  await renderReplay(phone);
  await pressButton("Open settings");
  expect(phone.services.permissions.openSettingsCount).toBe(1);
});

test("an empty library shows no card and no dial", async () => {
  const { phone } = await createReplayPhone(server, { assets: [] });
  await renderReplay(phone);
  await screen.findByText("No photos yet");
  expect(screen.queryByLabelText(/Today's card|Month/)).toBeNull();
});

test("a failed library query can be retried", async () => {
  const { phone, library } = await createReplayPhone(server, { assets: SPARSE_ASSETS });
  library.interceptQuery = jest.fn().mockRejectedValueOnce(new Error("Library unavailable"));
  await renderReplay(phone);
  await pressButton("Retry");
  expect(await screen.findByText("July 2026")).toBeOnTheScreen();
});

test("Select more shows the newly granted photos", async () => {
  const { phone } = await createReplayPhone(server, { assets: SPARSE_ASSETS, grantedCount: 0 }, "limited");
  await renderReplay(phone);
  await screen.findByText("No photos selected");
  await pressButton("Select more");
  expect(await screen.findByLabelText("Photo from July 4, 2026")).toBeOnTheScreen();
});

test("after limited access changes from {a, b} to {b, c} with no event, b and c show and the card leaves a", async () => {
  const [a, b, c] = [createAsset("a", "2026-01-10"), createAsset("b", "2026-01-28"), createAsset("c", "2026-01-05")];
  const { phone, library } = await createReplayPhone(server, { assets: [a, b] }, "limited");
  const getCardAssets = () => phone.account.database.getRows("SELECT asset_id FROM daily_cards");
  await renderReplay(phone);
  await screen.findByLabelText(/^Today's card/);
  expect(await getCardAssets()).toEqual([{ asset_id: "a" }]);

  library.setAssets([b, c]);
  phone.services.lifecycle.enterForeground();

  await screen.findByLabelText("Photo from January 5, 2026");
  expect(screen.getByLabelText("Photo from January 28, 2026")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Photo from January 10, 2026")).toBeNull();
  await waitUntil(async () => expect(await getCardAssets()).toEqual([{ asset_id: "c" }]));
});

test.each([40_000, 100_000])(
  "with %d photos the first month shows after one query, before indexing ends",
  async (photoCount) => {
    const { phone, library } = await createReplayPhone(server, { photoCount, yearCount: 15 });
    library.interceptQuery = () => (library.queries.length === 0 ? Promise.resolve() : new Promise(() => {}));
    await renderReplay(phone);
    await screen.findAllByLabelText("Photo from January 10, 2027");
    expect(getDialText()).toBe("January 2027, Finding photos…");
    expect(library.queries).toEqual([{ orderBy: "creationTime", offset: 0, limit: 500, resultCount: 500 }]);
  },
);

test("a screen reader steps the dial over the empty months", async () => {
  await renderIndexedReplay({ assets: SPARSE_ASSETS });
  await runAccessibilityAction("Month", "decrement");
  await screen.findByLabelText("Photo from March 15, 2026");
  await waitUntil(() => expect(getDialText()).toBe("March 2026, 1 photo"));
});

test("a screen reader jumps a year back", async () => {
  await renderIndexedReplay({ assets: SPARSE_ASSETS });
  await runAccessibilityAction("Month", "previousYear");
  expect(await screen.findByLabelText("Photo from July 20, 2025")).toBeOnTheScreen();
});

test("the dial stays on its month when a newer month appears", async () => {
  const { library } = await renderIndexedReplay({ assets: SPARSE_ASSETS });
  await runAccessibilityAction("Month", "decrement");
  library.setAssets([createAsset("new", "2026-12-24"), createAsset("d", "2026-03-16"), ...SPARSE_ASSETS]);
  library.emitChange();
  await waitUntil(() => expect(getDialText()).toBe("March 2026, 2 photos"));
});

test("a fast spin through 100,000 photos reads only the month where it settles", async () => {
  const { phone, library } = await renderIndexedReplay({ photoCount: 100_000, yearCount: 15 });
  const queryCount = library.queries.length;
  const getPhotos = jest.spyOn(LibraryIndex.prototype, "getPhotos");
  expect(await flickDial(phone, 5000)).toBe("2020-06");
  expect(new Set(getPhotos.mock.calls.map(([month]) => month))).toEqual(new Set(["2020-06"]));
  expect(library.queries).toHaveLength(queryCount);
});

test("only the month on screen stays in memory, however far the dial goes", async () => {
  const { phone } = await renderIndexedReplay({ photoCount: 3000 });
  for (let flickIndex = 0; flickIndex < 3; flickIndex++) {
    await flickDial(phone, 1500);
  }
  expect(getCachedMonths(phone)).toEqual(["2025-01"]);
});

test("a slow drag ticks once a month, and the grid follows before the finger lifts", async () => {
  const { phone } = await renderIndexedReplay({ assets: SPARSE_ASSETS });
  const dial = createGestureController("month-dial");
  dial.begin({ x: 375, y: 20 });
  dial.activate({ x: 375, y: 20 });
  dial.update({ x: 489, y: 20 });
  await screen.findByLabelText("Photo from March 15, 2026");
  dial.update({ x: 613, y: 20 });
  await screen.findByLabelText("Photo from July 20, 2025");
  expect(phone.services.feedback.haptics).toEqual(["tick", "tick"]);
});

test("a tap on a month's label turns the dial to it", async () => {
  await renderIndexedReplay({ assets: SPARSE_ASSETS });
  const dial = createGestureController("month-dial");
  dial.begin({ x: 150, y: 50 });
  dial.fail();
  expect(await screen.findByLabelText("Photo from July 20, 2025")).toBeOnTheScreen();
});

test("scrubbing through 100 cloud-only photos downloads none", async () => {
  const { phone, library } = await renderIndexedReplay({ photoCount: 100, isInCloud: true });
  await flickDial(phone, 3000);
  await screen.findAllByLabelText(/^Photo from/);
  expect(library.downloadedAssetIds).toEqual([]);
});

test("a month counts as visited once it has stayed on screen, and a month spun past does not", async () => {
  const { phone } = await renderIndexedReplay({ assets: SPARSE_ASSETS });
  const getVisits = () => phone.account.database.getRows("SELECT * FROM month_visits WHERE month < '2026-07'");
  await flickDial(phone, 3000);
  await waitUntil(async () => expect(await getVisits()).toEqual([{ month: "2025-07", visit_count: 1 }]));
});
