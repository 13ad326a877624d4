const fs = require("node:fs");
const { basename, dirname, join } = require("node:path");

const { buildSync } = require("esbuild");
const { zipSync } = require("fflate");

const ROOT = join(__dirname, "..");
const ARCHIVE = join(ROOT, "services/platform/web/libraries.zip");
const PDF_JS = dirname(require.resolve("pdfjs-dist/package.json"));

/** @returns {[string, Uint8Array][]} */
function pdfJsFiles() {
  const data = ["cmaps", "standard_fonts", "wasm"].flatMap((folder) =>
    fs.readdirSync(join(PDF_JS, folder)).map((name) => `${folder}/${name}`),
  );
  return ["legacy/build/pdf.min.mjs", "legacy/build/pdf.worker.min.mjs", ...data]
    .filter((path) => !path.endsWith("_nowasm_fallback.js"))
    .map((path) => [basename(path), fs.readFileSync(join(PDF_JS, path))]);
}

/** @returns {Uint8Array} */
function codecWorker() {
  return buildSync({
    absWorkingDir: ROOT,
    entryPoints: ["services/platform/web/codecWorker.ts"],
    bundle: true,
    minify: true,
    write: false,
    // libheif-js asks for these only under Node.
    external: ["fs", "path", "crypto"],
  }).outputFiles[0].contents;
}

/**
 * Packs what the browser build loads beside its bundle into one asset, stored uncompressed so that taking a
 * file out costs only a copy.
 * @returns {void}
 */
module.exports = function packWebLibraries() {
  const files = { ...Object.fromEntries(pdfJsFiles()), "codecWorker.js": codecWorker() };
  const archive = zipSync(files, { level: 0, mtime: "2000-01-01" });
  // Writing the same bytes again would reload a page that is open.
  if (fs.existsSync(ARCHIVE) && fs.readFileSync(ARCHIVE).equals(archive)) return;
  fs.writeFileSync(`${ARCHIVE}.${process.pid}`, archive);
  fs.renameSync(`${ARCHIVE}.${process.pid}`, ARCHIVE);
};
