import { textFile } from "../tests/support/everydayFiles";
import { expect, test } from "./support/app";

/** Two taps on one spot. The page's clock stands still between them, but for the gap. */
async function doubleTap(page, control, gapMs) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(gapMs);
  await page.mouse.click(x + width / 2 + 6, y + height / 2 - 4);
  await page.clock.resume();
}

test("a double tap acts once, a slower second tap counts, and the page buttons count every tap", async ({
  app,
  page,
}) => {
  const rows = page.getByRole("group", { name: /\.pdf$/ }).filter({ visible: true });
  const cross = page.getByRole("button", { name: /^Take / }).first();
  await app.add(["a", "b", "c", "d", "e"].map((name) => textFile(`${name}.pdf`)));
  await page.clock.install();
  await doubleTap(page, cross, 80);
  await doubleTap(page, cross, 350);
  await expect(rows).toHaveCount(3);
  await doubleTap(page, cross, 500);
  await expect(rows).toHaveCount(1);

  await app.button("Preview page: e.pdf").click();
  await doubleTap(page, app.button("Next page"), 80);
  await expect(page.getByRole("textbox", { name: "Page" })).toHaveValue("3");

  // The second tap on a tab would otherwise take it back to its first screen.
  await app.tab("More").click();
  await doubleTap(page, app.tab("Compress"), 200);
  await doubleTap(page, app.button("Use this profile"), 200);
  await expect(app.row("e.pdf")).toContainText("Queued");
});

test("long names lose their middle, and keep the end in which they differ", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const start = "Minutes of the annual general meeting of the allotment society, 2027, ";
  await app.add([textFile(`${start}part 1.pdf`)]);
  const row = app.row(`${start}part 1.pdf`);
  const isCut = (text) =>
    row
      .getByText(text)
      .evaluate((node) => node.scrollWidth > node.clientWidth || node.scrollHeight > node.clientHeight);
  expect([await isCut(/^Minutes of.*allotment.$/), await isCut(/^society, 2027, part 1.pdf$/)]).toEqual([
    true,
    false,
  ]);
});
