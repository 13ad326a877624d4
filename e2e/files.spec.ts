import sharp from "sharp";

import { photoFile, scanFile, textFile } from "../tests/support/everydayFiles";
import { phonePhoto } from "../tests/support/heif";
import { expect, test } from "./support/app";

test("a row goes by a swipe or by its button, and its copy with it", async ({ app, page }) => {
  await app.add([textFile("a.pdf"), textFile("b.pdf"), textFile("c.pdf")]);
  const { y, height } = await app.row("a.pdf").boundingBox();
  await page.mouse.move(220, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(10, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(app.row("a.pdf")).toHaveCount(0);

  await app.button("Take c.pdf off the list").click();
  await expect(page.getByRole("group")).toHaveText([/^b\.pdf/]);
  await expect.poll(app.sandbox).toHaveLength(1);
});

test("a HEIC that the picker calls a JPEG becomes a real JPEG, with a note", async ({ app }) => {
  await app.add([{ name: "IMG 1 #é%.jpeg", bytes: phonePhoto() }]);
  await expect(app.row("IMG 1 #é%.jpeg")).toContainText("HEIC ·");
  await app.run();
  await expect(app.row("IMG 1 #é%.jpeg")).toContainText("Saved as JPEG");
  const [result] = await app.downloads(1, () => app.button("Share").click());
  expect((await sharp(result.bytes).metadata()).format).toBe("jpeg");
});

test("a target that is no size is explained, and nothing starts", async ({ app, page }) => {
  await app.add([textFile()]);
  await page.getByLabel("PDF target size (MB)").fill("1,5,");
  await expect(page.getByText(/^Enter a size above zero/)).toBeVisible();
  await app.button("Start").click();
  await expect(app.row("letter.pdf")).toContainText("Queued");

  await page.getByLabel("PDF target size (MB)").fill("1,5");
  await app.run();
  await expect(app.row("letter.pdf")).toContainText("Done");
});

test("progress moves inside one long PDF", async ({ app, page }) => {
  await app.add([scanFile("long.pdf", 40)]);
  await app.button("Start").click();
  await expect(page.getByRole("progressbar", { name: "Overall progress" })).toHaveAttribute(
    "aria-valuenow",
    /^[1-8]\d$/,
  );
});

test("after a reload in mid-batch, finished results stay and the rest is failed with Retry", async ({
  app,
  page,
}) => {
  await app.add([photoFile(), scanFile("long.pdf", 20)]);
  await app.button("Start").click();
  await expect(app.row("long.pdf")).toContainText("Processing");
  await page.reload();

  await expect(app.row("photo.jpg")).toContainText("Done");
  await expect(app.row("long.pdf")).toContainText("FailedThe app was closed");
  expect(await app.sandbox()).toEqual([
    expect.stringMatching(/photo-compressed.jpg$/),
    expect.stringMatching(/^work\//),
    expect.stringMatching(/^work\//),
  ]);

  await app.button("Retry").click();
  await expect(app.text("2 files are ready")).toBeVisible({ timeout: 120_000 });
  await app.button("Done").click();
  await expect
    .poll(app.sandbox)
    .toEqual([expect.stringMatching(/^results\//), expect.stringMatching(/^results\//)]);
});
