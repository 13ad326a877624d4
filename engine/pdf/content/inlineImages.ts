import { unlessRefused } from "../../outcomes";
import { PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { mentionsIn } from "./mentions";
import { perDocument } from "./perDocument";
import { readersOf } from "./reader";
import type { DrawnContent } from "./resources";
import { forEachListedContent } from "./streams";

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

/** Each image names its width. Cleaning has already searched the content for names, and almost none has that one. */
async function holdsInlineImage(doc: PdfDocument, streams: DrawnContent["streams"]): Promise<boolean> {
  for (const item of streams) {
    const stream = await doc.resolve(item);
    if (!(stream instanceof PdfStream)) continue;
    const names = (await unlessRefused(mentionsIn(doc, stream.ref.objectNumber, stream)))?.names;
    if (names?.has("W") || names?.has("Width"))
      return (await readersOf(doc).pictures.read(streams))?.hasInlineImage ?? true;
  }
  return false;
}
