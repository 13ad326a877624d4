import { execFile } from "node:child_process";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

export const PROJECT = join(__dirname, "../..");

/** Runs a program or script from node_modules offline, and gives what it printed. */
export async function runTool(name, words, cwd = PROJECT) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  // Jest's marks would make Babel build for tests.
  delete env.NODE_ENV;
  delete env.JEST_WORKER_ID;
  const program = join(PROJECT, "node_modules", name.includes("/") ? "" : ".bin", name);
  return (await promisify(execFile)(process.execPath, [program, ...words], { cwd, env, maxBuffer: Infinity }))
    .stdout;
}

/** A folder that is deleted when the test file ends. */
export function temporaryFolder() {
  const folder = fs.mkdtempSync(join(tmpdir(), "compressor-build-"));
  afterAll(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const textOf = (...path) => fs.readFileSync(join(...path), "utf8");

export function filesIn(folder, pattern) {
  const paths = fs.readdirSync(folder, { recursive: true }).filter((path) => pattern.test(path));
  return paths.sort().map((path) => join(folder, path));
}

/** The first group of every match. */
export const allOf = (pattern, text) => [...text.matchAll(pattern)].map((match) => match[1]);
