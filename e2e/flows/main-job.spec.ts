import type { Page } from "@playwright/test";

import { countInkPixels, drawStroke, expectDoodleCount } from "../support/canvas";
import { expect, getButton, test } from "../support/fixtures";
import { shareImage } from "../support/keepsakes";
import { addLibraryPhotos, createPlainPhoto, getPhotoCell } from "../support/photos";
import { countImageColors } from "../support/pixels";

const PINK = "#FF7AAE";
const SKY_BLUE = "#64D2FF";

async function drawLine(page: Page, colorName: string, y: number) {
  await page.getByRole("radio", { name: colorName }).click();
  await getButton(page, /^Pen width/).click();
  await page.getByRole("radio", { name: /^Thick/ }).click();
  await drawStroke(
    page,
    [
      [0.3, y],
      [0.7, y],
    ],
    12,
  );
}

test("two friends create, join, fill, doodle on and export one album", async ({ createUser, openApp }) => {
  const mia = await openApp(await createUser());
  const jun = await openApp(await createUser({ name: "Jun" }));

  await test.step("Mia creates an album and Jun scans its code", async () => {
    await getButton(mia, "New album").click();
    await mia.getByLabel("Title").fill("Paris weekend");
    await getButton(mia, "Create").click();
    await getButton(mia, "Invite").click();
    await getButton(mia, "Copy link").click();
    const inviteUrl = await mia.evaluate(() => preview.sharing.clipboardText);
    await mia.goBack();

    await getButton(jun, "Scan a code").click();
    await jun.getByText("Point at a friend's code").waitFor();
    await jun.evaluate((text) => preview.camera.showCode(text), inviteUrl);
    await expect(jun.getByRole("heading", { name: "Paris weekend" })).toBeVisible();
    await expect(mia.getByText("Jun is here")).toBeVisible();
  });

  await test.step("they fill the grid from the library and the camera", async () => {
    await expect(getButton(mia, "Export")).toBeDisabled();
    const photo = await createPlainPhoto(mia);
    await addLibraryPhotos(mia, [photo, photo, photo]);
    await getPhotoCell(jun, 3).waitFor();
    await getButton(jun, "Add").click();
    await getButton(jun, /^Camera/).click();
    await getButton(jun, "Take photo").click();
    await getButton(jun, "Use photo").click();
    await expect(mia.getByText("4/16", { exact: true })).toBeVisible();
  });

  await test.step("acceptance check 4: each sees the other's stroke", async () => {
    await Promise.all([getPhotoCell(mia, 1).click(), getPhotoCell(jun, 1).click()]);
    await drawLine(mia, "Pink", 0.42);
    await drawLine(jun, "Sky blue", 0.58);
    await Promise.all([expectDoodleCount(mia, 2), expectDoodleCount(jun, 2)]);
    await expect.poll(() => countInkPixels(jun, PINK)).toBeGreaterThan(200);
    await expect.poll(() => countInkPixels(mia, SKY_BLUE)).toBeGreaterThan(200);
  });

  await test.step("the exported collage is 2048 px wide and has both members' ink", async () => {
    await getButton(jun, "Back").click();
    await getButton(jun, "Export").click();
    const { content, width, height } = await shareImage(jun);
    expect([width, height]).toEqual([2048, 2048]);
    // Inside the first cell, whose photo is plain grey.
    const pixelCounts = await countImageColors(jun, content, { x: 100, y: 100, width: 850, height: 850 }, [
      PINK,
      SKY_BLUE,
    ]);
    expect(Math.min(...pixelCounts)).toBeGreaterThan(2000);
  });
});
