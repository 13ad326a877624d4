// Runs tools/<name>/main.ts from a cached bundle. With --jitless it is interpreted, as on a phone.
import { spawn } from "node:child_process";
import * as fs from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const [name, ...words] = process.argv.slice(2);
const bundle = join(root, ".cache", `${name}.cjs`);
const inputList = `${bundle}.inputs.json`;

/** @returns {boolean} */
function isFresh() {
  const builtAt = fs.statSync(inputList, { throwIfNoEntry: false })?.mtimeMs;
  if (builtAt === undefined) return false;
  /** @type {string[]} */
  const inputs = JSON.parse(fs.readFileSync(inputList, "utf8"));
  return inputs.every(
    (input) => (fs.statSync(join(root, input), { throwIfNoEntry: false })?.mtimeMs ?? NaN) < builtAt,
  );
}

/** Renames into place, so that a run beside this one never reads half a file.
 * @param {string} path @param {string} text @returns {void} */
function replaceFile(path, text) {
  fs.writeFileSync(`${path}.${process.pid}`, text);
  fs.renameSync(`${path}.${process.pid}`, path);
}

if (!isFresh()) {
  const startedAt = new Date();
  const { build } = await import("esbuild");
  const { outputFiles, metafile } = await build({
    absWorkingDir: root,
    entryPoints: [`tools/${name}/main.ts`],
    bundle: true,
    platform: "node",
    target: "node20",
    mainFields: ["module", "main"],
    external: ["sharp", "libheif-js", "@hyzyla/pdfium", "esbuild", "@playwright/test"],
    metafile: true,
    write: false,
  });
  fs.mkdirSync(join(root, ".cache"), { recursive: true });
  replaceFile(bundle, outputFiles[0].text);
  replaceFile(inputList, JSON.stringify(Object.keys(metafile.inputs)));
  // A source saved during the build may not be in it.
  fs.utimesSync(inputList, startedAt, startedAt);
}

const flags = words.includes("--jitless") ? ["--jitless", "--no-expose-wasm"] : [];
const child = spawn(process.execPath, [...flags, bundle, ...words.filter((word) => word !== "--jitless")], {
  stdio: "inherit",
});
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => child.kill("SIGINT"));
child.on("exit", (code) => process.exit(code ?? 1));
