import { captureScreen } from "../support/capture";
import { answerDialog, expect, getButton, openRoute, signIn, test } from "../support/fixtures";
import { addLibraryPhotos, getPhotoCell, longPressPhotoCell, waitForCellDoodles } from "../support/photos";
import { deferRequests, sendServerError } from "../support/requests";
import { readSamplePhoto } from "../support/users";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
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

test("the seeded albums", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ subject: "jun", name: "Jun" }));
  for (const [title, photoCount] of Object.entries({ "Our best week": 9, "Space camp": 4, "Coast road": 5 })) {
    await getButton(page, new RegExp(title)).click();
    await waitForCellDoodles(page, photoCount);
    await captureScreen(page, `editor-${title.toLowerCase().replaceAll(" ", "-")}`);
    await getButton(page, "Back").click();
  }
  await captureScreen(page, "albums");
  await getButton(page, /^Options for the photo/).click();
  await captureScreen(page, "shared-photo-menu");
  await page.goBack();
  await page.getByRole("radio", { name: "Complete" }).click();
  await captureScreen(page, "albums-complete");
  await page.getByRole("link", { name: /Expires in/ }).click();
  await captureScreen(page, "expiry");
  await page.goBack();
  await page.getByText("Slow Sundays").click();
  await captureScreen(page, "editor-expiring");
});

test("a new user who is offline", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  // The preview downloads the artwork that a phone has in its bundle.
  await expect(page.locator("img[src*=empty-albums]")).toHaveJSProperty("complete", true);
  await page.context().setOffline(true);
  await captureScreen(page, "albums-empty-offline");
  await getButton(page, "New album").click();
  await page.getByLabel("Title").fill("Paris weekend");
  await getButton(page, "Create").click();
  await getButton(page, "Invite").click();
  await captureScreen(page, "invite-offline");
  await page.goBack();
  await getButton(page, "Back").click();
  await captureScreen(page, "albums-offline");
  await page.getByRole("radio", { name: "Complete" }).click();
  await captureScreen(page, "albums-filter-empty");
});

test("an album that is slow and then fails", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  const releaseRequests = await deferRequests(page, new RegExp(`/albums/${UNKNOWN_ID}`));
  await openRoute(page, `/albums/${UNKNOWN_ID}`);
  await page.getByLabel("Loading album", { exact: true }).waitFor();
  await captureScreen(page, "editor-loading");
  await openRoute(page, `/export/${UNKNOWN_ID}`);
  await page.getByLabel("Loading export").waitFor();
  await captureScreen(page, "export-loading");
  releaseRequests();
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "export-error");
  await getButton(page, "Close").click();
  await captureScreen(page, "editor-error");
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
  const releaseRequests = await deferRequests(page, /:\d+\/albums(\?|$)/, sendServerError);
  await signIn(page);
  await page.getByLabel("Loading albums").waitFor();
  await captureScreen(page, "albums-loading");
  releaseRequests();
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "albums-error");
  await openRoute(page, `/albums/${UNKNOWN_ID}`);
  await page.getByText("This album isn't available").waitFor();
  await captureScreen(page, "editor-unavailable");
});

test("uploads, offline and a refused photo", async ({ createUser, openApp, server }) => {
  const [mia, jun] = [await createUser(), await createUser({ name: "Jun" })];
  const album = await mia.createAlbum({ photoCount: 14, members: [jun] });
  const page = await openApp(mia, { path: `/albums/${album.id}` });
  await getPhotoCell(page, 14).waitFor();
  const releaseRequests = await deferRequests(page, "**/photos", sendServerError);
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
  await longPressPhotoCell(page, 1);
  await captureScreen(page, "photo-menu");
  await getButton(page, "Remove photo").click();
  await answerDialog(page, "Remove photo");
  await captureScreen(page, "editor-photo-removed");
  await getButton(page, "Album options").click();
  await captureScreen(page, "album-menu");
  await getButton(page, "Rename").click();
  await captureScreen(page, "rename-album");
  await page.goBack();
  await expect(page.getByLabel("Title")).toBeHidden();
  await openRoute(page, `/invite/${album.id}`);
  await captureScreen(page, "invite-many-members");
  await getButton(page, /12 members$/).click();
  await captureScreen(page, "members");
  await getButton(page, "Report or block Jun").click();
  await page.getByRole("radio", { name: "Spam" }).click();
  await captureScreen(page, "report");
});

test("a camera that fails", async ({ createUser, openApp }) => {
  const mia = await createUser();
  const album = await mia.createAlbum();
  const page = await openApp(mia);
  await page.route("**/dev/photos", sendServerError);
  await openRoute(page, `/camera/${album.id}`);
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "camera-error");
  await openRoute(page, "/join");
  await page.getByText("You can enter the code below.").waitFor();
  await captureScreen(page, "join-camera-error");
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
