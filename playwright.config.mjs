import { defineConfig } from "@playwright/test";

import { findChromium } from "./tools/chromium.mjs";

const PORT = Number(process.env.E2E_PORT ?? 8137);
const executablePath = findChromium();

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: "75%",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    locale: "en-US",
  },
  projects: [
    { name: "tests", use: { launchOptions: { executablePath } } },
    {
      name: "bench",
      testMatch: "*.bench.ts",
      workers: 1,
      use: { launchOptions: { executablePath, args: ["--js-flags=--jitless"] } },
    },
  ],
  webServer: { command: `node e2e/support/serve.mjs ${PORT}`, port: PORT },
});
