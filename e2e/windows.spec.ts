import { gpsPhotoFile, scanFile, textFile } from "../tests/support/everydayFiles";
import { expect, resize, sized, TABLET, test } from "./support/app";

const DARK_CARD = "rgb(30, 41, 59)";

async function previewWithTarget(app) {
  await app.add([scanFile("scan.pdf", 2, 600)]);
  await app.page.getByLabel("PDF target size (MB)").fill("0.01");
  await app.button("Preview page: scan.pdf").click();
  await expect(app.page.getByText(/xpected to fit/)).toBeVisible();
}

test.describe("on a tablet", () => {
  test.use({ ...sized(TABLET), colorScheme: "dark" });

  test("the metadata sheet stays in the window as that changes size", async ({ app, page }) => {
    await resize(page, 820, 1180);
    await app.tab("Clean").click();
    await app.add([gpsPhotoFile()]);
    await app.button("Metadata: holiday.jpg").click();
    for (const [width, height] of [
      [820, 540],
      [820, 1180],
      [960, 500],
    ]) {
      await resize(page, width, height);
      await expect(app.button("Close")).toBeInViewport({ ratio: 1 });
      await expect(page.getByTestId("finding-thumbnail")).toBeInViewport({ ratio: 1 });
    }
  });

  test("nothing stays dark when a screen is pushed just as the system turns light", async ({ app, page }) => {
    const darkCount = () =>
      page.evaluate(
        (dark) =>
          [...document.querySelectorAll("div")].filter(
            (node) => getComputedStyle(node).backgroundColor === dark,
          ).length,
        DARK_CARD,
      );
    // The page is kept busy, so that the switch and the key fall between the same two frames.
    const stall = () =>
      page.evaluate(() => {
        for (const end = performance.now() + 60; performance.now() < end;);
      });
    const toggleHelp = () =>
      page.evaluate(() => dispatchEvent(new KeyboardEvent("keydown", { key: "/", ctrlKey: true })));
    for (let round = 0; round < 8; round++) {
      await expect.poll(darkCount).toBeGreaterThan(0);
      await Promise.all([stall(), page.emulateMedia({ colorScheme: "light" }), toggleHelp()]);
      await expect.poll(darkCount).toBe(0);
      await page.emulateMedia({ colorScheme: "dark" });
    }
    await page.keyboard.press("Control+4");
    await expect(app.tab("More")).toHaveAttribute("aria-selected", "true");
  });

  test("Preview's two columns of controls stand apart", async ({ app, page }) => {
    await previewWithTarget(app);
    const next = await app.button("Next page").boundingBox();
    expect((await app.text("Zoom").boundingBox()).x - next.x - next.width).toBeGreaterThan(24);
    const small = await page.getByRole("radio", { name: "Small" }).boundingBox();
    expect((await app.button("Use this profile").boundingBox()).x - small.x - small.width).toBeGreaterThan(
      16,
    );
  });
});

test.describe("in German, in a 320 split", () => {
  test.use({ ...sized(TABLET), locale: "de-DE" });

  test("a button's icon and shortcut keep clear of its edges", async ({ app, page }) => {
    await resize(page, 320, 568);
    await page.keyboard.press("Tab");
    await expect(app.button("Dateien")).toHaveText(/O$/);
    const margins = await app.button("Dateien").evaluate((button) => {
      const [own, first, last] = [button, button.firstChild, button.lastChild].map((node) =>
        node.getBoundingClientRect(),
      );
      return [first.left - own.left, own.right - last.right];
    });
    expect(Math.min(...margins)).toBeGreaterThan(8);
  });
});

for (const [width, height, paneHeight] of [
  [390, 844, 150],
  [320, 568, 120],
]) {
  test(`at ${width}×${height}, Preview shows both pages and the profiles at once, also with a target`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await previewWithTarget(app);
    for (const view of [
      ...(await page.getByTestId("pane").all()),
      page.getByRole("radio", { name: "Small" }),
    ])
      await expect(view).toBeInViewport({ ratio: 0.99 });
    expect((await page.getByTestId("pane").last().boundingBox()).height).toBeGreaterThan(paneHeight);
    await expect(app.button("Next page")).toBeInViewport();
  });
}

test("at 320×568, Results shows that files are unfinished, and Continue, without scrolling", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.add([textFile(), scanFile("long.pdf", 40)]);
  await app.button("Start").click();
  await expect(app.text("2 of 2")).toBeVisible();
  await app.button("Cancel").click();
  await expect(page.getByText(/^1 file is unfinished\./)).toBeInViewport({ ratio: 1 });
  await expect(app.button("Continue with 1 file")).toBeInViewport({ ratio: 1 });
});
