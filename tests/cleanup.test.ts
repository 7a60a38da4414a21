import { fireEvent, screen } from "@testing-library/react-native";
import { createSignedInPhone } from "@tests/support/phone";
import { pressButton } from "@tests/support/press";
import { renderApp } from "@tests/support/render";
import { advanceServerClock, setUpExclusiveTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

const server = setUpExclusiveTestServer();

const DAY_MS = 86_400_000;

/** Creates an album, and runs the jobs after each of `dayCounts` further days without an edit. */
async function createIdleAlbum(...dayCounts: number[]) {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum();
  for (const dayCount of dayCounts) {
    await advanceServerClock(server, dayCount * DAY_MS);
    await server.callDevRoute("/dev/jobs/run", {});
  }
  const { now } = await server.callDevRoute<{ now: string }>("/dev/clock");
  phone.services.getCurrentTime = () => Date.parse(now);
  return { phone, album };
}

test("acceptance check 8: after 38 days the badge reads 7 days, until the user keeps the album", async () => {
  const { phone } = await createIdleAlbum(38);
  await renderApp(phone);

  await fireEvent.press(await screen.findByRole("link", { name: "Expires in 7 days" }));
  await pressButton("Keep this album");

  await waitUntil(() => expect(screen.queryByText("Expires in 7 days", { includeHiddenElements: true })).toBeNull());
});

test("an archived album says that Premium makes it editable", async () => {
  const { phone, album } = await createIdleAlbum(38, 7.1);
  await renderApp(phone, `/albums/${album.id}`);

  await pressButton(/^Archived. Edit with Premium/);

  expect(await screen.findByText("Premium keeps albums editable")).toBeOnTheScreen();
});
