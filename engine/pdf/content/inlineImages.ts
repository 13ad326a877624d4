import { latin1 } from "../../bytes/fields";
import { unlessRefused } from "../../outcomes";
import type { PdfDocument } from "../read/document";
import { perDocument } from "./perDocument";
import { readersOf } from "./reader";
import type { DrawnContent } from "./resources";
import { forEachListedContent } from "./streams";

const STEP_BYTES = 64 * 1024;
const IMAGE_START = /BI\s*\//;
const OVERLAP_BYTES = 16;

/** Whether a page, form or pattern holds an image in its content (ISO 32000-1, 8.9.7). Glyphs do not count. */
export const hasInlineImage = perDocument(async (doc: PdfDocument): Promise<boolean> => {
  let isFound = false;
  const seen = new Set<string>();
  await unlessRefused(
    forEachListedContent(doc, async (streams) => {
      if (isFound || seen.has(streams.join())) return;
      seen.add(streams.join());
      isFound = await holdsInlineImage(doc, streams);
    }),
  );
  return isFound;
});

/** Almost no content mentions one, and a search is far quicker than a scan. */
async function holdsInlineImage(doc: PdfDocument, streams: DrawnContent["streams"]): Promise<boolean> {
  const reader = readersOf(doc).pictures;
  const content = await reader.decode(streams);
  for (let at = 0; content && at < content.length; at += STEP_BYTES) {
    await doc.job.checkpoint();
    if (!IMAGE_START.test(latin1(content, at, at + STEP_BYTES + OVERLAP_BYTES))) continue;
    return (await reader.read(streams))?.hasInlineImage ?? true;
  }
  return false;
}
