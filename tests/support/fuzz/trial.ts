import * as fs from "node:fs";
import { getHeapStatistics } from "node:v8";

import sharp from "sharp";

import { placeFor } from "@/tools/node/files";

import { clean, compress } from "../engine";
import { decodeHeif } from "../heif";
import { photo } from "../jpeg";
import { readPdf } from "../pdf";

/** These say that the fault is ours, and no input may bring them about. */
const OUR_FAULTS = ["unexpected", "resultUnreadable", "metadataRemains", "storageFailed"];
const MAX_GROWTH_BYTES = 150_000_000;
const MAX_COMPARED_PIXELS = 1_000_000;

function bytesInUse() {
  const { used_heap_size: heap, external_memory: buffers } = getHeapStatistics();
  return heap + buffers;
}

/** What an independent reader sees: a PDF's text by page, or a picture's pixels. Null where it refuses the file. */
async function viewOf(kind, bytes) {
  try {
    if (kind === "pdf") return await readPdf(bytes).then(({ texts }) => (texts.length > 0 ? texts : null));
    if (kind === "heic" || kind === "heif") return (await decodeHeif(bytes, MAX_COMPARED_PIXELS))[0].data;
    const options = { autoOrient: true, ignoreIcc: true, limitInputPixels: MAX_COMPARED_PIXELS };
    return await sharp(bytes, options).raw().toBuffer();
  } catch {
    return null;
  }
}

/** PDFium stops at damage that the engine reads past, so a result may show more text than its original. */
function keepsText(before, after) {
  return before.every((text, page) => text.split("\r\n").every((line) => after[page]?.includes(line)));
}

let standIn;

/** Decoding HEVC takes a process of its own, so every HEIF is answered with the same JPEG. */
function withoutHevc(host, sandbox) {
  const convert = async (conversion, output) => {
    if (!/\.hei[cf]$/.test(conversion.input)) return host.codec.convert(conversion, output);
    fs.writeFileSync(placeFor(sandbox, output), await (standIn ??= photo(16, 16)));
  };
  return { ...host, codec: { ...host.codec, convert } };
}

function watchingMemory(host) {
  const idleBytes = bytesInUse();
  const pause = () =>
    bytesInUse() - idleBytes > MAX_GROWTH_BYTES ? Promise.reject(new Error("runaway memory")) : host.pause();
  return { ...host, pause };
}

/**
 * Takes any bytes through both modes, and gives how each ended. A fault is always ours. A difference needs a look, as
 * readers disagree about what a damaged file shows.
 */
export async function trial(bytes) {
  const [faults, differences] = [[], []];
  const options = {
    adapt: (host, sandbox) => watchingMemory(withoutHevc(host, sandbox)),
    onBug: (error) => faults.push(`${error.stack}`),
  };
  const rows = { compress: await compress(bytes, options), clean: await clean(bytes, options) };

  const { kind } = rows.clean;
  const before = rows.compress.output || rows.clean.output ? await viewOf(kind, bytes) : null;
  for (const [mode, { reason, output, outUri }] of Object.entries(rows)) {
    if (OUR_FAULTS.includes(reason)) faults.push(`${mode} ends as ${reason}`);
    if (!output || before === null || output.equals(bytes)) continue;
    const after = await viewOf(outUri.endsWith(".jpg") ? "jpeg" : kind, output);
    if (after === null) faults.push(`${mode} gives a file that no longer opens`);
    else if (kind === "pdf" ? !keepsText(before, after) : mode === "clean" && !after.equals(before)) {
      differences.push(`${mode} changes what is shown`);
    }
  }
  // Taking a location out is worth a few bytes.
  const hadLocation = rows.clean.present.includes("location");
  if (rows.compress.outBytes > bytes.length && !hadLocation) faults.push("compress gives a larger file");
  if (hadLocation && rows.clean.output && rows.compress.output) {
    const { present } = await clean(rows.compress.output, options);
    if (present.includes("location")) faults.push("compress keeps a location");
  }
  if (rows.clean.output && !(await clean(rows.clean.output, options)).output?.equals(rows.clean.output)) {
    faults.push("cleaning twice changes the file");
  }
  return { endings: Object.values(rows).map(({ status, reason }) => reason ?? status), faults, differences };
}
