import * as fs from "node:fs";
import { join } from "node:path";

import sharp from "sharp";

import { clean, compress } from "../engine";
import { decodeHeif } from "../heif";
import { photo } from "../jpeg";
import { readPdf } from "../pdf";

/** These say that the fault is ours, and no input may bring them about. */
const OUR_FAULTS = ["unexpected", "resultUnreadable", "metadataRemains", "storageFailed"];
const MAX_GROWTH_BYTES = 150_000_000;
const MAX_COMPARED_PIXELS = 1_000_000;

const bytesInUse = () => process.memoryUsage().heapUsed + process.memoryUsage().arrayBuffers;

/** What an independent reader sees, as text, or null where it refuses the file. */
async function viewOf(kind, bytes) {
  try {
    if (kind === "pdf") return (await readPdf(bytes)).texts.map((text) => `${text}\f`).join("") || null;
    if (kind === "heic" || kind === "heif") return (await decodeHeif(bytes))[0].data.toString("base64");
    const picture = sharp(bytes, {
      autoOrient: true,
      ignoreIcc: true,
      limitInputPixels: MAX_COMPARED_PIXELS,
    });
    return (await picture.raw().toBuffer()).toString("base64");
  } catch {
    return null;
  }
}

/** Decoding HEVC takes a process of its own, so the codec is given a JPEG in its place. */
function withoutHevc(host, sandbox) {
  const convert = async (conversion, output) => {
    if (!/\.hei[cf]$/.test(conversion.input)) return host.codec.convert(conversion, output);
    fs.writeFileSync(join(sandbox, "stand-in.jpg"), await photo(16, 16));
    return host.codec.convert({ ...conversion, input: "stand-in.jpg" }, output);
  };
  return { ...host, codec: { ...host.codec, convert } };
}

/** Takes any bytes through both modes. Gives how each ended, and a line for each fault. */
export async function trial(bytes) {
  const faults = [];
  const idleBytes = bytesInUse();
  const adapt = (host, sandbox) => ({
    ...withoutHevc(host, sandbox),
    async pause() {
      if (bytesInUse() - idleBytes > MAX_GROWTH_BYTES) throw new Error("runaway memory");
      await host.pause();
    },
  });
  const options = { adapt, onBug: (error) => faults.push(`${error.stack}`) };
  const rows = { compress: await compress(bytes, options), clean: await clean(bytes, options) };

  const { kind } = rows.clean;
  const before = rows.compress.output || rows.clean.output ? await viewOf(kind, bytes) : null;
  for (const [mode, { reason, output, outUri }] of Object.entries(rows)) {
    if (OUR_FAULTS.includes(reason)) faults.push(`${mode} ends as ${reason}`);
    if (!output || before === null || output.equals(bytes)) continue;
    const after = await viewOf(outUri.endsWith(".jpg") ? "jpeg" : kind, output);
    if (after === null) faults.push(`${mode} gives a file that no longer opens`);
    else if (after !== before && (mode === "clean" || kind === "pdf")) {
      // Where a picture's data is broken, libheif shows whatever its memory held.
      if ((await viewOf(kind, bytes)) === before) faults.push(`${mode} changes what is shown`);
    }
  }
  if (rows.compress.outBytes > bytes.length) faults.push("compress gives a larger file");
  if (rows.clean.output && !(await clean(rows.clean.output, options)).output?.equals(rows.clean.output)) {
    faults.push("cleaning twice changes the file");
  }
  return { endings: Object.values(rows).map(({ status, reason }) => reason ?? status), faults };
}
