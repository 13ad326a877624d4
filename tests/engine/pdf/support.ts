import { PDFDocument } from "pdf-lib";

import { memorySource } from "@/engine/bytes/sources";
import { inspect } from "@/engine/pdf/inspect";
import { PdfDocument } from "@/engine/pdf/read/document";
import { writePage } from "@/engine/pdf/preview/onePage";
import { writeCompressed } from "@/engine/pdf/writeCompressed";
import { inJob } from "@/tests/support/engine";
import { bytesOf } from "@/tests/support/pdf";

export const withDocument = (bytes, work) =>
  inJob(async (job) => work(await PdfDocument.open(memorySource(bytes), job)));

const written = (bytes, write) =>
  withDocument(bytes, async (doc) => {
    const file = await doc.job.open(await write(doc));
    return Buffer.from(await file.read(0, file.size));
  });

/** The writer's result, whether or not it is smaller. */
export const rewritten = (bytes, hook = async () => null) =>
  written(bytes, (doc) => writeCompressed(doc, hook));
export const pageAlone = (bytes, index, hook) => written(bytes, (doc) => writePage(doc, index, hook));
export const factsOf = (bytes) => inJob((job) => inspect(memorySource(bytes), job));

/** pdf-lib's own parser, which shares no code with the engine's. */
export const loaded = (bytes) => PDFDocument.load(bytes.toString("base64"), { updateMetadata: false });

export function edited(bytes, pattern, replacement) {
  const text = bytes.toString("latin1");
  const changed = text.replace(pattern, replacement);
  if (changed === text) throw new Error(`${pattern} is not in the file`);
  return bytesOf(changed);
}

export const countOf = (text, part) => text.split(part).length - 1;
