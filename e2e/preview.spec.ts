import { scanFile } from "../tests/support/everydayFiles";
import { expect, PHONE, sized, TABLET, test } from "./support/app";

async function openPreview(app) {
  await app.add([scanFile("scan.pdf", 2, 600)]);
  await app.button("Preview page: scan.pdf").click();
  const panes = ["Original", "Compressed"].map((side) =>
    app.page.getByRole("img", { name: `${side}, page 1` }),
  );
  /** Where the page lies in a pane, and how wide it is, in whole pixels. */
  const placeIn = async (pane) => {
    // By the canvas's parent, since each new drawing replaces the canvas.
    const [frame, sheet] = [await pane.boundingBox(), await pane.locator("div:has(> canvas)").boundingBox()];
    return [sheet.x - frame.x, sheet.y - frame.y, sheet.width].map((px) => Math.round(px) + 0);
  };
  return { panes, places: () => Promise.all(panes.map(placeIn)) };
}

async function drag({ mouse }, from, to) {
  await mouse.move(...from);
  await mouse.down();
  await mouse.move(...to, { steps: 12 });
  await mouse.up();
}

for (const [device, size, paneWidth] of [
  ["phone", PHONE, 366],
  ["tablet", TABLET, 574],
]) {
  test.describe(`on a ${device}`, () => {
    test.use(sized(size));

    test("Preview's pages fill wide panes, and a drag or a zoom in one moves both", async ({ app, page }) => {
      const { panes, places } = await openPreview(app);
      await expect.poll(places).toEqual(Array(2).fill([0, 0, paneWidth]));

      const { x, y } = await panes[1].boundingBox();
      await drag(page, [x + 100, y + 130], [x + 100, y + 10]);
      const [dragged, other] = await places();
      expect(other).toEqual(dragged);
      expect(dragged[1]).toBeLessThan(-80);

      const slider = await page.getByRole("slider", { name: "Zoom" }).boundingBox();
      await drag(page, [slider.x + 40, slider.y + 20], [slider.x + slider.width + 5, slider.y + 20]);
      await expect
        .poll(async () => (await places()).map(([left, , width]) => [left, width]))
        .toEqual(Array(2).fill([-2 * paneWidth, 5 * paneWidth]));
    });
  });
}
