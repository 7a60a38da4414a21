import { createDoodleLink } from "@/services/api/generated";

import { captureScreen } from "../support/capture";
import { answerDialog, expect, getButton, openRoute, test } from "../support/fixtures";
import { addLibraryPhotos, getPhotoCell, holdPhotoCell } from "../support/photos";
import { readSamplePhoto } from "../support/users";

const LONG_TITLE = "The unbelievably long weekend in Lisboa!";
const FRIEND_NAMES = [
  "Jun",
  "Sam",
  "Kai",
  "Noor",
  "Maximiliana Featherstonehaugh",
  "李明",
  "Élodie",
  "Omar",
  "Priya",
  "Tomás",
  "Zoë",
];

test("sign-in", async ({ openApp }) => {
  const page = await openApp({ login: { subject: "noor", name: "Noor" } }, { isSignedOut: true });
  await getButton(page, "Continue with Google").waitFor({ timeout: 120_000 });
  await captureScreen(page, "sign-in");
  await page.route("**/auth/google", (route) => route.abort());
  await getButton(page, "Continue with Google").click();
  await page.getByText("Sign-in failed, try again.").waitFor();
  await captureScreen(page, "sign-in-failed");
});

test("the seeded albums", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ subject: "jun", name: "Jun" }));
  for (const title of ["Our best week", "Space camp", "Coast road"]) {
    await getButton(page, new RegExp(title)).click();
    await getPhotoCell(page, 1).waitFor();
    await page.waitForTimeout(3000);
    await captureScreen(page, `editor-${title.toLowerCase().replaceAll(" ", "-")}`);
    await getButton(page, "Back").click();
  }
  await captureScreen(page, "albums");
  await page.getByRole("radio", { name: "Complete" }).click();
  await captureScreen(page, "albums-complete");
  await page.getByRole("link", { name: /Expires in/ }).click();
  await captureScreen(page, "expiry");
});

test("a new user", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await page.getByText("No albums yet").waitFor();
  await captureScreen(page, "albums-empty");
  await getButton(page, "New album").click();
  await page.getByLabel("Title").fill(`${LONG_TITLE}!`);
  await captureScreen(page, "new-album-too-long");
  await page.getByLabel("Title").fill("Paris weekend");
  await captureScreen(page, "new-album");
  await getButton(page, "Create").click();
  await getButton(page, "Add a photo to cell 1").waitFor();
  await captureScreen(page, "editor-empty");
  await getButton(page, "Add a photo to cell 1").click();
  await captureScreen(page, "add-photos");
  await getButton(page, /^Camera/).click();
  await expect(getButton(page, "Take photo")).toBeEnabled();
  await captureScreen(page, "camera");
  await getButton(page, "Take photo").click();
  await captureScreen(page, "camera-review");
  await getButton(page, "Use photo").click();
  await getButton(page, "Invite").click();
  await captureScreen(page, "invite");
});

test("loading and failure", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { isSignedOut: true });
  const { promise: release, resolve: releaseRequests } = Promise.withResolvers<void>();
  await page.route(/:\d+\/albums(\?|$)/, async (route) => {
    await release;
    await route.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } });
  });
  await getButton(page, "Continue with Google").click({ timeout: 120_000 });
  await page.getByLabel("Loading albums").waitFor();
  await captureScreen(page, "albums-loading");
  releaseRequests();
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "albums-error");
  await openRoute(page, "/albums/00000000-0000-4000-8000-000000000000");
  await page.getByText("This album isn't available").waitFor();
  await captureScreen(page, "editor-unavailable");
  await openRoute(page, "/nothing-here");
  await captureScreen(page, "not-found");
});

test("uploads, offline and a refused photo", async ({ createUser, openApp, server }) => {
  const [mia, jun] = [await createUser(), await createUser({ name: "Jun" })];
  const album = await mia.createAlbum({ photoCount: 14, members: [jun] });
  const page = await openApp(mia, { path: `/albums/${album.id}` });
  await getPhotoCell(page, 14).waitFor();
  const { promise: release, resolve: releaseRequests } = Promise.withResolvers<void>();
  await page.route("**/photos", async (route) => {
    await release;
    await route.fulfill({ status: 503, headers: { "Access-Control-Allow-Origin": "*" } });
  });
  await addLibraryPhotos(page, [await readSamplePhoto(server, 14), await readSamplePhoto(server, 15)]);
  await getPhotoCell(page, 16).waitFor();
  await captureScreen(page, "editor-uploading");
  releaseRequests();
  await getButton(page, /didn't upload/).waitFor();
  await captureScreen(page, "editor-upload-failed");
  await page.context().setOffline(true);
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await captureScreen(page, "editor-offline");
  await getButton(page, "Add").click();
  await captureScreen(page, "editor-full");
  await answerDialog(page, "OK");
  await jun.addPhoto(album.id);
  await page.context().setOffline(false);
  await getButton(page, /couldn't sync/).click();
  await captureScreen(page, "unsent");
});

test("a long title and twelve members", async ({ createUser, openApp }) => {
  const mia = await createUser();
  const members = await Promise.all(FRIEND_NAMES.map((name) => createUser({ name })));
  const album = await mia.createAlbum({ title: LONG_TITLE, photoCount: 3, members });
  await mia.createAlbum({ title: "Two of us", photoCount: 2 });
  const page = await openApp(mia);
  await page.getByText(LONG_TITLE).waitFor();
  await captureScreen(page, "albums-long-title");
  await openApp(members[0]!, { path: `/photos/${album.photos[1]!.id}` });
  await getButton(page, new RegExp(LONG_TITLE)).click();
  await page.getByText("Jun is doodling").waitFor();
  await captureScreen(page, "editor-long-title");
  await holdPhotoCell(page, 1);
  await captureScreen(page, "photo-menu");
  await getButton(page, "Remove photo").click();
  await answerDialog(page, "Remove photo");
  await captureScreen(page, "editor-photo-removed");
  await getButton(page, "Album options").click();
  await captureScreen(page, "album-menu");
  await getButton(page, "Members").click();
  await captureScreen(page, "members");
  await getButton(page, "Report or block Jun").click();
  await page.getByRole("radio", { name: "Spam" }).click();
  await captureScreen(page, "report");
});

test("joining", async ({ createUser, openApp }) => {
  const [mia, jun] = [await createUser(), await createUser({ name: "Jun" })];
  const album = await mia.createAlbum({ photoCount: 1 });
  const { data: link } = await createDoodleLink({ client: mia.api, path: { photoId: album.photos[0]!.id } });
  const page = await openApp(jun, { path: "/join" });
  await captureScreen(page, "join");
  await page.getByLabel("Code or link").fill("2222 2222");
  await getButton(page, "Join").click();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "join-invalid");
  await openRoute(page, "/join/22222222");
  await getButton(page, "Go to Albums").waitFor();
  await captureScreen(page, "link-invalid");
  await page.goto(album.inviteUrl);
  await captureScreen(page, "landing-invite");
  await page.goto(link.url);
  await captureScreen(page, "landing-doodle-link");
});

test("denied permissions", async ({ createUser, openApp }) => {
  const mia = await createUser();
  const album = await mia.createAlbum();
  const page = await openApp(mia, { path: "/join", permissions: { camera: "denied", photos: "denied" } });
  await captureScreen(page, "join-camera-denied");
  await openRoute(page, `/camera/${album.id}`);
  await captureScreen(page, "camera-denied");
  await openRoute(page, `/add/${album.id}`);
  await getButton(page, /^Library/).click();
  await captureScreen(page, "library-denied");
});
