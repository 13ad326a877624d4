import { LANGUAGE_CODES, LANGUAGES } from "../locales";
import { photoFile, scanFile, textFile } from "../tests/support/everydayFiles";
import { expect, sized, test } from "./support/app";

/** Two clicks on one spot, as a finger makes them. The page sets the gap, so a busy machine cannot stretch it. */
async function doubleTap(button, gapMs) {
  await button.click({ trial: true });
  await button.evaluate((node, gap) => {
    const { x, y, width, height } = node.getBoundingClientRect();
    const at = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true };
    const tap = () => {
      const target = document.elementFromPoint(at.clientX, at.clientY);
      for (const type of ["mousedown", "mouseup", "click"]) target.dispatchEvent(new MouseEvent(type, at));
    };
    const second = new Promise((resolve) => setTimeout(() => resolve(tap()), gap));
    tap();
    return second;
  }, gapMs);
}

test("a slow double tap acts once", async ({ app, page }) => {
  await app.add([textFile("a.pdf"), textFile("b.pdf"), scanFile("long.pdf", 40)]);
  let pickerCount = 0;
  page.on("filechooser", () => pickerCount++);
  const twice = (name) => doubleTap(app.button(name), 350);

  await twice("Take a.pdf off the list");
  await expect(page.getByRole("group")).toHaveText([/^b\.pdf/, /^long\.pdf/]);
  await app.button("Preview page: b.pdf").click();
  await twice("Use this profile");
  await expect(app.row("b.pdf")).toContainText("Queued");
  await twice("Start");
  await expect(app.row("long.pdf")).toContainText("Processing");
  await twice("Cancel");
  await expect(app.button("Continue with 1 file")).toBeVisible();
  await twice("Done");
  await twice("Give up");
  await expect(app.text("Add PDFs or images")).toBeVisible();

  await app.tab("Clean").click();
  expect(pickerCount).toBe(0);
  await app.add([textFile()]);
  await twice("Remove");
  await expect(app.text("1 file is ready")).toBeVisible();
});

test("the profile and target are in view beside Start, and Change leads to them", async ({ app, page }) => {
  await app.add(["a", "b", "c", "d", "e", "f"].map((name) => textFile(`${name}.pdf`)));
  await expect(app.text("Balanced · No PDF target")).toBeInViewport({ ratio: 1 });
  await app.button("Change").click();
  await expect(page.getByRole("radio", { name: /^Small/ })).toBeInViewport({ ratio: 1 });
});

test("a second tab leaves the first one's files alone, and takes over when that is closed", async ({
  app,
  page,
  context,
}) => {
  await app.add([textFile()]);
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("The app is open in another tab")).toBeVisible();
  await app.run();
  await expect(app.text("1 file is ready")).toBeVisible();

  await page.close();
  await expect(second.getByText("Your results are ready")).toBeVisible();
});

test.describe("at 320×568", () => {
  const size = { width: 320, height: 568 };
  test.use(sized({ viewport: size, screen: size }));

  test("in every language, Files and Photos are in view, and Results' buttons take one row", async ({
    app,
    page,
  }) => {
    await app.add([photoFile("a.jpg"), photoFile("b.jpg")]);
    await app.run();
    for (const language of LANGUAGE_CODES) {
      const { tabs, queue, results, common } = LANGUAGES[language].translation;
      await page.evaluate(
        (settings) => localStorage.setItem("settings", settings),
        JSON.stringify({ language }),
      );
      await page.reload();
      for (const tab of [tabs.clean, tabs.compress]) {
        await app.tab(tab).dispatchEvent("click");
        for (const source of [queue.files, queue.photos])
          await expect(app.button(source)).toBeInViewport({ ratio: 1 });
      }
      await app.button(queue.view).dispatchEvent("click");
      const share = await app.button(results.shareAll).boundingBox();
      const done = await app.button(common.done).boundingBox();
      expect([language, share.y, share.height <= 64]).toEqual([language, done.y, true]);
    }
  });
});
