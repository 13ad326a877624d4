import { test as base, expect } from "@playwright/test";
import * as fs from "node:fs";

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 }, screen: { width: 390, height: 844 } };
export const TABLET = { viewport: { width: 1180, height: 820 }, screen: { width: 1180, height: 820 } };

/** Playwright takes the screen's size only as a context option. */
export const sized = ({ viewport, screen }) => ({ viewport, contextOptions: { screen } });

/** Only the window: Playwright's own call would shrink the screen too, and make a phone of a tablet. */
export async function resize(page, width, height) {
  const session = await page.context().newCDPSession(page);
  const { width: screenWidth, height: screenHeight } = TABLET.screen;
  const metrics = { width, height, screenWidth, screenHeight, deviceScaleFactor: 1, mobile: false };
  await session.send("Emulation.setDeviceMetricsOverride", metrics);
  await page.waitForFunction((size) => `${innerWidth}x${innerHeight}` === size, `${width}x${height}`);
}

/** A list takes in its first rows over several frames. */
async function letRowsIn() {
  for (let frame = 0; frame < 24; frame++) await new Promise(requestAnimationFrame);
}

async function listSandbox() {
  const walk = async (folder, prefix) => {
    const paths = [];
    for await (const [name, entry] of folder.entries()) {
      paths.push(...(entry.kind === "file" ? [prefix + name] : await walk(entry, `${prefix}${name}/`)));
    }
    return paths;
  };
  return (await walk(await navigator.storage.getDirectory(), "")).sort();
}

/** Once a key has been pressed, a control's name holds its shortcut too. */
function withAnyChord(name) {
  const escaped = name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
  return new RegExp(`^${escaped.replace(/:|$/, "( (Ctrl\\+|⌘).)?$&")}$`);
}

function driverFor(page, testInfo) {
  const button = (name) => page.getByRole("button", { name: withAnyChord(name) });
  const originals = [];
  const app = {
    page,
    button,
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    row: (name) => page.getByRole("group", { name, exact: true }),
    tab: (name) => page.getByRole("tab", { name: withAnyChord(name) }),
    sandbox: () => page.evaluate(listSandbox),
    originalsAreIntact: () => originals.every(({ path, bytes }) => fs.readFileSync(path).equals(bytes)),

    /** Writes real files to the disk and opens the picker. Gives the call that chooses them. */
    async pick(files, openPicker = () => button("Files").click()) {
      const paths = (await Promise.all(files)).map(({ name, bytes }) => {
        const path = testInfo.outputPath(String(originals.length), name);
        fs.mkdirSync(testInfo.outputPath(String(originals.length)), { recursive: true });
        fs.writeFileSync(path, bytes);
        originals.push({ path, name, bytes });
        return path;
      });
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), openPicker()]);
      return () => chooser.setFiles(paths);
    },

    /** Picks files, and waits until they have been checked. */
    async add(files, openPicker = undefined, checking = "Checking") {
      const choose = await app.pick(files, openPicker);
      await choose();
      await expect(app.row(originals.at(-files.length).name).first()).toBeVisible();
      await page.evaluate(letRowsIn);
      await expect(app.text(checking)).toHaveCount(0);
    },

    /** The files that `action` downloads, which is how the browser shares and saves. */
    async downloads(count, action) {
      const seen = [];
      const record = (download) => seen.push(download);
      page.on("download", record);
      await action();
      await expect.poll(() => seen.length).toBe(count);
      page.off("download", record);
      return Promise.all(
        seen.map(async (file) => ({
          name: file.suggestedFilename(),
          bytes: fs.readFileSync(await file.path()),
        })),
      );
    },

    async run(start = "Start") {
      await button(start).click();
      await expect(button("Done")).toBeVisible({ timeout: 120_000 });
    },
  };
  return app;
}

/** Opens a fresh install. The test fails if the page throws, logs an error or calls on another host. */
export const test = base.extend({
  ...sized(PHONE),
  app: async ({ page, context, baseURL }, run, testInfo) => {
    const faults = [];
    context.on("request", (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== "data:" && origin !== baseURL) faults.push(`request to ${request.url()}`);
    });
    page.on("pageerror", (error) => faults.push(error.stack));
    page.on("console", (message) => message.type() === "error" && faults.push(message.text()));
    // Listening from the start, or a picker that a key opens at once could be missed.
    page.on("filechooser", () => undefined);
    await page.goto("/", { waitUntil: "networkidle" });
    await expect(page.getByRole("tab")).toHaveCount(4);
    await page.evaluate(() => new Promise(requestIdleCallback));
    await run(driverFor(page, testInfo));
    expect(faults).toEqual([]);
  },
});
