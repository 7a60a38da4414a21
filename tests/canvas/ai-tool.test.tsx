import { screen } from "@testing-library/react-native";
import { createStrokeData } from "@tests/support/doodle-data";
import type { TestPhone } from "@tests/support/phone";
import { pressButton } from "@tests/support/press";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

import { createAiJob, getBillingStatus } from "@/services/api/generated";

import { createCanvasAlbum, dragFinger, getItemData, renderCanvas, restartOnPhoto, tapCanvas } from "./render-canvas";

const server = setUpTestServer();

// The server's first job starts a process and loads the vision models.
const JOB_TIMEOUT_MS = 90_000;
jest.setTimeout(JOB_TIMEOUT_MS * 2);

function findFirstIdea() {
  return screen.findByText("Idea 1 of 3", {}, { timeout: JOB_TIMEOUT_MS, interval: 250 });
}

async function openAiTool() {
  const context = await createCanvasAlbum(server, { isPremium: true });
  await renderCanvas(context.mia, context.photoId);
  await pressButton("AI");
  await screen.findByText("10 AI doodles left this month");
  return context;
}

function traceLine(): Promise<void> {
  return dragFinger([100, 100], [400, 100]);
}

async function fetchUsesLeft(phone: TestPhone): Promise<number> {
  return (await getBillingStatus({ client: phone.account.api })).data.aiUsesLeft;
}

test("one trace gives three ideas, and the chosen one becomes the only item", async () => {
  const { mia, jun, photoId } = await openAiTool();
  await traceLine();
  await findFirstIdea();
  await pressButton("Previous idea");
  await screen.findByText("Idea 3 of 3");
  await pressButton("Add to photo");
  await waitUntil(() => expect(getItemData(jun, photoId)).toMatchObject([{ type: "ai" }]));
  await pressButton("AI");
  expect(await screen.findByText("9 AI doodles left this month")).toBeOnTheScreen();
  expect(mia.network.sentMessages.filter(({ type }) => type === "stroke.live")).toEqual([]);
});

test("a tap starts no job", async () => {
  const { mia } = await openAiTool();
  await tapCanvas(248, 180);
  expect([screen.queryByText("Sketching three ideas…"), await fetchUsesLeft(mia)]).toEqual([null, 10]);
});

test("the ideas survive a restart and cost one use", async () => {
  const { mia, photoId } = await openAiTool();
  await traceLine();
  await findFirstIdea();
  await restartOnPhoto(mia, photoId);
  await pressButton("AI (doodle ready)");
  await findFirstIdea();
  expect(await fetchUsesLeft(mia)).toBe(9);
});

test("the ideas stay when the user declines to discard them", async () => {
  const { mia } = await openAiTool();
  mia.services.feedback.isConfirming = false;
  await traceLine();
  await findFirstIdea();
  await pressButton("Discard");
  await tapCanvas(248, 180);
  expect(screen.getByText("Idea 1 of 3")).toBeOnTheScreen();
});

test("a job that could not be sent is sent by Try again", async () => {
  const { mia } = await openAiTool();
  mia.network.interceptRequest = (request, sendRequest) =>
    request.url.includes("/ai/jobs") ? Promise.reject(new TypeError("Network request failed")) : sendRequest();
  await traceLine();
  await screen.findByText("Can't reach Gridoodle. Check your connection and try again.");
  mia.network.interceptRequest = (_request, sendRequest) => sendRequest();
  await pressButton("Try again");
  expect(await findFirstIdea()).toBeOnTheScreen();
});

test("offline, the tool says that it needs a connection", async () => {
  const { mia } = await openAiTool();
  mia.network.setOnline(false);
  expect(await screen.findByText("AI doodles need a connection.")).toBeOnTheScreen();
});

test("acceptance check 7: the eleventh AI doodle is refused with the limit message", async () => {
  const { mia, photoId } = await openAiTool();
  const traceData = {
    points: createStrokeData([
      [500, 500],
      [3000, 500],
    ]).points,
  };
  for (let index = 0; index < 10; index++) {
    await createAiJob({ client: mia.account.api, body: { id: mia.services.createUuid(), photoId, traceData } });
  }
  await traceLine();
  expect(await screen.findByText("Monthly AI limit reached.")).toBeOnTheScreen();
});
