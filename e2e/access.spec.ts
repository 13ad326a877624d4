import axe from "axe-core";

import de from "../locales/de";
import en from "../locales/en";
import { gpsPhotoFile, plainPictureFile, scanFile, signedFile } from "../tests/support/everydayFiles";
import { expect, PHONE, sized, TABLET, test } from "./support/app";

/** Visits every screen, sheet and dialog, in the language of `words`. */
async function tour(app, words, check) {
  const { page, button, tab } = app;
  const visit = async (name, control) => {
    await control.click();
    await check(name);
  };
  const add = (files) => app.add(files, () => button(words.queue.files).click(), words.queue.checking);
  const back = () => button(words.common.back).click();

  await check("empty Compress");
  await add([scanFile("scan.pdf", 30), plainPictureFile("wide.jpg", 17_000, 8)]);
  await check("Compress");
  await button(`${words.queue.previewPage}: scan.pdf`).click();
  await expect(page.getByRole("img")).toHaveCount(2);
  await check("Preview");
  await back();
  await visit("Processing", button(words.queue.compress.start));
  await expect(button(words.common.done)).toBeVisible({ timeout: 120_000 });
  await check("Results");

  await visit("empty Clean", tab(words.tabs.clean));
  await add([gpsPhotoFile(), signedFile()]);
  await check("Clean");
  await visit("the metadata sheet", button(`${words.queue.showMetadata}: holiday.jpg`));
  await button(words.common.close).click();
  await visit("the signed-PDF dialog", button(words.queue.clean.start));
  await button(words.signedDialog.confirm).click();
  await expect(button(words.common.done)).toBeVisible();
  await check("Results of Clean");

  await visit("History", tab(words.tabs.history));
  await visit("a past batch", page.getByRole("button", { name: `, ${words.tabs.clean} ·` }));
  await visit("More", tab(words.tabs.more));
  for (const screen of ["help", "language", "tips", "privacy"]) {
    await visit(screen, button(words.more[screen]));
    await back();
  }
}

async function seriousViolations() {
  const { violations } = await window.axe.run();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

function smallTargets() {
  const controls = document.querySelectorAll("button, input, [role=tab], [role=radio], [role=slider]");
  return [...controls]
    .filter((node) => node.checkVisibility({ visibilityProperty: true }))
    .filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44)
    .map((node) => node.ariaLabel);
}

/** Text that runs out of its box or off the screen, or a word that had to be broken. */
function clippedText() {
  const isShown = (node) => node.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  return [...document.querySelectorAll("[dir=auto]")].filter(isShown).flatMap((node) => {
    const { left, right } = node.getBoundingClientRect();
    const overflows = left < 0 || right > innerWidth || node.scrollWidth > node.clientWidth + 1;
    const text = node.firstChild;
    const isBroken = ({ index, 0: word }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1;
    };
    const breaksWord = text instanceof Text && [...text.data.matchAll(/\p{L}+/gu)].some(isBroken);
    return overflows || breaksWord ? [node.textContent] : [];
  });
}

for (const [device, size, colorScheme] of [
  ["phone", PHONE, "light"],
  ["tablet", TABLET, "dark"],
]) {
  test.describe(`a ${colorScheme} ${device}`, () => {
    test.use({
      viewport: size.viewport,
      colorScheme,
      contextOptions: { ...sized(size).contextOptions, reducedMotion: "reduce" },
    });

    test("axe finds nothing serious on any screen, and every target is 44 points", async ({ app, page }) => {
      await page.evaluate(axe.source);
      await page.keyboard.press("Tab");
      await tour(app, en, async (screen) => {
        expect.soft(await page.evaluate(seriousViolations), screen).toEqual([]);
        expect.soft(await page.evaluate(smallTargets), screen).toEqual([]);
      });
    });
  });
}

test.describe("a 320-wide phone in German", () => {
  const size = { width: 320, height: 640 };
  test.use({ ...sized({ viewport: size, screen: size }), locale: "de-DE" });

  test("follows the system's language, and no text is clipped", async ({ app, page }) => {
    await tour(app, de, async (screen) => expect.soft(await page.evaluate(clippedText), screen).toEqual([]));
  });
});
