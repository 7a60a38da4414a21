import { screen } from "@testing-library/react-native";
import { createSignedInPhone, type TestPhone } from "@tests/support/phone";
import { pressButton } from "@tests/support/press";
import { renderScreen } from "@tests/support/render";
import { setUpExclusiveTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

import WeekRoute from "@/app/(app)/(tabs)/week";
import { listPosters } from "@/services/api/generated";

import { decodeImage, waitForImageFile } from "./fixtures";

const server = setUpExclusiveTestServer();

let currentTime = 0;

async function setTime(now: string): Promise<void> {
  currentTime = Date.parse(now);
  await server.callDevRoute("/dev/clock", { now });
}

async function advanceClockToSundayEvening(): Promise<void> {
  const { now } = await server.callDevRoute<{ now: string }>("/dev/clock/sunday", { timezone: "Europe/Lisbon" });
  currentTime = Date.parse(now);
}

/** Adds one photo in each colour on Wednesday, 3 March 2027. */
async function createWeek(colors: string[]) {
  await setTime("2027-03-03T12:00Z");
  const phone = await createSignedInPhone(server, { getCurrentTime: () => currentTime });
  const album = await phone.createAlbum();
  const photoIds: string[] = [];
  for (const color of colors) {
    photoIds.push(await phone.addPhoto(album.id, { color }));
  }
  await phone.waitUntilDrained();
  return { phone, album, photoIds };
}

async function createTwoPosters() {
  const { phone, album } = await createWeek(["blue"]);
  await setTime("2027-03-10T12:00Z");
  await phone.addPhoto(album.id);
  await phone.waitUntilDrained();
  await advanceClockToSundayEvening();
  return phone;
}

function openWeekTab(phone: TestPhone, query = "") {
  return renderScreen(phone, { week: WeekRoute }, `/week${query}`);
}

async function fetchPosters(phone: TestPhone) {
  return (await listPosters({ client: phone.account.api })).data.items;
}

/** Jest lays nothing out, so the image never mounts, and the enabled button shows that it is ready. */
async function shareStory(phone: TestPhone) {
  await screen.findByRole("button", { name: "Share as story", disabled: false });
  await pressButton("Share as story");
  return decodeImage(await waitForImageFile(phone.services.sharing.sharedImageUris));
}

test("acceptance check 10: after Sunday 19:00 the most-doodled photo is the polaroid of a 1080x1920 story", async () => {
  const { phone, photoIds } = await createWeek(["red", "blue", "lime"]);
  await phone.drawStroke(photoIds[1]!);
  await phone.waitUntilDrained();
  await advanceClockToSundayEvening();
  await openWeekTab(phone);

  const image = await shareStory(phone);

  expect(screen.getByText("3 photos, one poster")).toBeOnTheScreen();
  expect(image.size).toEqual({ width: 1080, height: 1920 });
  expect(image.getColorName(540, 1100)).toBe("blue");
});

test("before Sunday the tab shows the empty state and the count so far", async () => {
  const { phone } = await createWeek(["red", "blue"]);
  await openWeekTab(phone);

  expect(await screen.findByText("Add photos this week to get a poster on Sunday.")).toBeOnTheScreen();
  expect(screen.getByText("2 photos so far for Sunday")).toBeOnTheScreen();
});

test("a render that the server refuses as stale is replaced by one of the new revision", async () => {
  const { phone, photoIds } = await createWeek(["red", "blue"]);
  await advanceClockToSundayEvening();
  const uploadStatuses: number[] = [];
  phone.network.interceptRequest = async ({ method, path }, send) => {
    const isUpload = method === "PUT" && path.startsWith("/posters/");
    if (isUpload && uploadStatuses.length === 0) {
      await phone.sync.removePhoto(photoIds[1]!);
      await phone.waitUntilDrained();
      await server.callDevRoute("/dev/jobs/run", {});
    }
    const response = await send();
    uploadStatuses.push(...(isUpload ? [response.status] : []));
    return response;
  };
  await openWeekTab(phone);

  await waitUntil(() => expect(uploadStatuses).toEqual([409, 200]));

  const [poster] = await fetchPosters(phone);
  expect(decodeImage(await phone.account.images.readImage(poster!.image!)).getColorName(540, 1100)).toBe("red");
});

test("a listed poster whose image was superseded is replaced by a render of the new revision", async () => {
  const { phone, photoIds } = await createWeek(["red", "blue"]);
  await advanceClockToSundayEvening();
  await openWeekTab(phone);
  await waitUntil(async () => expect((await fetchPosters(phone))[0]!.image).not.toBeNull());
  await screen.unmount();
  const otherPhone = await createSignedInPhone(server, { subject: phone.login.subject });
  otherPhone.network.interceptRequest = async ({ path }, send) => {
    const response = await send();
    if (path === "/posters") {
      otherPhone.network.resetInterceptor();
      await phone.sync.removePhoto(photoIds[1]!);
      await phone.waitUntilDrained();
      await server.callDevRoute("/dev/jobs/run", {});
    }
    return response;
  };

  await openWeekTab(otherPhone);

  expect((await shareStory(otherPhone)).getColorName(540, 1100)).toBe("red");
});

test("a poster that was opened once can be shared offline after a restart", async () => {
  const { phone } = await createWeek(["blue"]);
  await advanceClockToSundayEvening();
  await openWeekTab(phone);
  await waitUntil(async () => expect((await fetchPosters(phone))[0]!.image).not.toBeNull());
  await screen.unmount();
  phone.network.setOnline(false);
  await phone.restart();
  await openWeekTab(phone);

  expect((await shareStory(phone)).getColorName(540, 1100)).toBe("blue");
});

test("Earlier week shows the previous poster", async () => {
  const phone = await createTwoPosters();
  await openWeekTab(phone);

  await pressButton("Earlier week");

  await screen.findByRole("button", { name: "Earlier week", disabled: true });
  expect((await shareStory(phone)).getColorName(540, 1100)).toBe("blue");
});

test("a notification opens the poster that it names", async () => {
  const phone = await createTwoPosters();
  const [, earlierPoster] = await fetchPosters(phone);

  await openWeekTab(phone, `?posterId=${earlierPoster!.id}`);

  expect((await shareStory(phone)).getColorName(540, 1100)).toBe("blue");
});

test("a failed load offers Retry", async () => {
  const { phone } = await createWeek([]);
  phone.network.setReachable(false);
  await openWeekTab(phone);
  await screen.findByText("Couldn't load your week");
  phone.network.setReachable(true);

  await pressButton("Retry");

  expect(await screen.findByText("Add photos this week to get a poster on Sunday.")).toBeOnTheScreen();
});
