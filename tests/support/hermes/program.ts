import { latin1, latin1Bytes } from "@/engine/bytes/fields";
import { CancelFlag } from "@/engine/cancelFlag";
import { withJob } from "@/engine/job";
import { extractPage, forecast } from "@/engine/pdf/preview";
import { PROFILES } from "@/engine/profiles";
import { zlib } from "@/services/platform/web/zlib";
import { runFiles } from "@/tools/node/runFiles";

import { memoryFiles, memoryOriginal } from "../memoryDisk";

function memoryHost(disk, convert) {
  return {
    pause: () => new Promise((resolve) => setTimeout(resolve, 0)),
    codec: {
      writesHeic: false,
      async convert(conversion, output) {
        disk.set(output, latin1Bytes(await convert(conversion, disk.get(conversion.input))));
      },
    },
    files: memoryFiles(disk),
    zlib,
  };
}

async function process({ name, content, profile = "balanced" }, mode, convert) {
  const disk = new Map();
  const original = memoryOriginal(disk, name, latin1Bytes(content));
  const bugs = [];
  const [row] = await runFiles(memoryHost(disk, convert), [original], {
    mode,
    profile,
    targetBytes: null,
    cancel: new CancelFlag(),
    signedConfirmed: true,
    onBug: (error) => bugs.push(`${error.stack}`),
  });
  const { kind, status, reason, widthPx, heightPx, pageCount, notes, outUri } = row;
  return {
    row: { kind, status, reason, widthPx, heightPx, pageCount, notes, bugs },
    present: row.findings.filter((finding) => finding.present).map((finding) => finding.category),
    outName: outUri && outUri.split("/").pop(),
    output: outUri && latin1(disk.get(outUri)),
  };
}

function preview({ content }, convert) {
  const disk = new Map([["input", latin1Bytes(content)]]);
  return withJob(memoryHost(disk, convert), {}, async (job) => {
    const file = await job.open("input");
    const page = latin1(disk.get(await extractPage(file, 1, PROFILES.small, job)));
    return {
      page,
      estimate: (await forecast(file, { profile: PROFILES.small, targetBytes: null }, job)).bytes,
    };
  });
}

/** Runs alike on Node and Hermes, so it has no Node call, and bytes travel as Latin-1 text. */
export async function runEngine(files, convert) {
  const outcomes = [];
  for (const file of files) {
    const compressed = await process(file, "compress", convert);
    const cleaned = await process(file, "clean", convert);
    const hasPreview = compressed.row.kind === "pdf" && compressed.output;
    outcomes.push({ compressed, cleaned, preview: hasPreview ? await preview(file, convert) : null });
  }
  return outcomes;
}
