import { countInkPixels, drawStroke, expectDoodleCount, getCanvas, startStroke } from "../support/canvas";
import { expect, getButton, test } from "../support/fixtures";

const PINK = "#FF7AAE";

test("two members decorate one photo with ink, text, a sticker and an AI doodle", async ({ createUser, openApp }) => {
  const mia = await createUser({ name: "Mia", isPremium: true });
  const jun = await createUser({ name: "Jun" });
  const album = await mia.createAlbum({ photoCount: 2, members: [jun] });
  const path = `/photos/${album.photos[0]!.id}`;
  const [miaPage, junPage] = await Promise.all([openApp(mia, { path }), openApp(jun, { path })]);
  await expect(getCanvas(junPage)).toBeVisible();
  await expect(miaPage.getByRole("img", { name: "Mia and Jun" })).toBeVisible();

  await test.step("a stroke shows on the friend's screen before the finger lifts", async () => {
    await miaPage.getByRole("radio", { name: "Pink" }).click();
    await startStroke(miaPage, [
      [0.2, 0.4],
      [0.5, 0.4],
      [0.8, 0.4],
    ]);
    await expect(junPage.getByLabel("Mia is drawing")).toBeVisible();
    await expect.poll(() => countInkPixels(junPage, PINK)).toBeGreaterThan(200);
    await expectDoodleCount(junPage, 0);
    await miaPage.mouse.up();
    await expectDoodleCount(junPage, 1);
    await expect(junPage.getByLabel("Mia is drawing")).toBeHidden();
    expect(await countInkPixels(junPage, PINK)).toBeGreaterThan(200);
  });

  await test.step("a tap on a friend's stroke names its author and offers no delete", async () => {
    await drawStroke(junPage, [[0.5, 0.4]]);
    await expect(junPage.getByText("Mia's drawing")).toBeVisible();
    await expect(getButton(junPage, "Delete")).toHaveCount(0);
  });

  await test.step("undo removes only the user's own stroke", async () => {
    await getButton(junPage, "Text").click();
    await junPage.getByRole("textbox", { name: "Text" }).fill("good boy!");
    await getButton(junPage, "Done").click();
    await expectDoodleCount(miaPage, 2);
    await getButton(miaPage, "Undo").click();
    await expectDoodleCount(junPage, 1);
    await expect.poll(() => countInkPixels(junPage, PINK)).toBe(0);
  });

  await test.step("a sticker is added, and deleted by dragging it to the target", async () => {
    await getButton(miaPage, "Sticker").click();
    await getButton(miaPage, "red heart").click();
    await expectDoodleCount(junPage, 2);
    await drawStroke(miaPage, [
      [0.59, 0.56],
      [0.5, 0.92],
    ]);
    await expectDoodleCount(junPage, 1);
  });

  await test.step("one trace gives three ideas, and the chosen one reaches the friend", async () => {
    await getButton(miaPage, "AI").click();
    await expect(miaPage.getByText("10 AI doodles left this month")).toBeVisible();
    await drawStroke(miaPage, [
      [0.2, 0.45],
      [0.35, 0.37],
      [0.65, 0.37],
      [0.8, 0.45],
    ]);
    // The server's first job starts a process and loads the vision models.
    await getButton(miaPage, "Next idea").click({ timeout: 90_000 });
    await expect(miaPage.getByText("Idea 2 of 3")).toBeVisible();
    await expectDoodleCount(junPage, 1);
    await getButton(miaPage, "Add to photo").click();
    await expectDoodleCount(junPage, 2);
  });

  await test.step("a swipe opens the next photo", async () => {
    await getButton(miaPage, "Select").click();
    await drawStroke(miaPage, [
      [0.8, 0.5],
      [0.2, 0.5],
    ]);
    await expect(miaPage.getByText("2 of 2")).toBeVisible();
    await expectDoodleCount(miaPage, 0);
  });
});
