import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, relative } from "node:path";
import { pathToFileURL } from "node:url";

/** One real folder stands for the phone's disk. It keeps its place for a test file, as an app's does for a launch. */
const ROOT = join(tmpdir(), `phone-${process.pid}-${Math.random().toString(36).slice(2)}`);
export const DOCUMENTS = join(ROOT, "app/Documents");
export const CACHE = join(ROOT, "app/Library/Caches");
export const TEMPORARY = join(ROOT, "app/tmp");
export const APP_GROUP = join(ROOT, "group");
/** The person's own files. */
export const OUTSIDE = join(ROOT, "outside");

const ROOMY_BYTES = 64e9;
let capacityBytes = Infinity;

export const uriOf = (path) => pathToFileURL(path).href.replace(/[[\]^|]/g, encodeURIComponent);

function filesUnder(folder) {
  if (!fs.existsSync(folder)) return [];
  const paths = fs.readdirSync(folder, { recursive: true }).map((path) => join(folder, path));
  return paths.filter((path) => fs.statSync(path).isFile()).sort();
}

const usedBytes = () => filesUnder(ROOT).reduce((sum, path) => sum + fs.statSync(path).size, 0);
export const freeBytes = () => (capacityBytes === Infinity ? ROOMY_BYTES : capacityBytes - usedBytes());

export function leaveRoom(bytes) {
  capacityBytes = usedBytes() + bytes;
}

export function put(path, bytes) {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, bytes);
  return path;
}

/** Every file that the app or its libraries hold, by its path from the disk's root. */
export function appFiles() {
  return filesUnder(ROOT)
    .filter((path) => !path.startsWith(OUTSIDE))
    .map((path) => relative(ROOT, path));
}

export function removeDisk() {
  fs.rmSync(ROOT, { recursive: true, force: true });
}

export function formatDisk() {
  removeDisk();
  capacityBytes = Infinity;
  for (const folder of [DOCUMENTS, CACHE, TEMPORARY, APP_GROUP]) fs.mkdirSync(folder, { recursive: true });
}
