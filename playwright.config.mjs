import { defineConfig } from "@playwright/test";

import { findChromium } from "./tools/chromium.mjs";

const PORT = 8137;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: "50%",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    locale: "en-US",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `node e2e/support/serve.mjs ${PORT}`, port: PORT },
});
