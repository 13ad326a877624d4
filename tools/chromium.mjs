import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { chromium } from "@playwright/test";

const PROGRAMS = ["chromium", "chromium-browser", "google-chrome"];

/** CHROMIUM, else one on PATH, else Playwright's own, which it installs. Throws when there is none to be had.
 * @returns {string} */
export function findChromium() {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const onPath = PROGRAMS.flatMap((program) => folders.map((folder) => join(folder, program))).find(
    existsSync,
  );
  const found = process.env.CHROMIUM ?? onPath;
  if (found) return found;
  if (!existsSync(chromium.executablePath())) {
    execFileSync(process.execPath, ["node_modules/@playwright/test/cli.js", "install", "chromium"], {
      stdio: "inherit",
    });
  }
  return chromium.executablePath();
}
