import type { PdfDocument } from "./document";
import { refuseXfa } from "./inspect";
import { dictOf, nameOf } from "./objects";
import { onePageTrailer } from "./onePage";
import { rewrite, type StreamHook } from "./walk";

export type { Replacement, StreamHook } from "./walk";

const OTHER_PAGES = /\/Type\s*\/(?:Pages?|Catalog|StructElem)\b/;

export async function writeCompressed(
  doc: PdfDocument,
  hook: StreamHook,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  await refuseXfa(doc);
  const [Root, Info, ID] = ["Root", "Info", "ID"].map((key) => doc.trailer.get(nameOf(key)));
  const plan = {
    trailer: dictOf({ Root, Info, ID }),
    mergesCopies: true,
    editText: (text: string) => text,
    editStream: hook,
    onProgress,
  };
  return rewrite(doc, plan, { version: doc.version, isPacked: true });
}

/** Writes the page with this index, counted from 0, as a document of its own. */
export async function writePage(doc: PdfDocument, index: number, hook?: StreamHook): Promise<string> {
  return rewrite(
    doc,
    {
      trailer: await onePageTrailer(doc, index),
      mergesCopies: true,
      editText: (text, ref) => (!doc.isAdded(ref) && OTHER_PAGES.test(text) ? "null" : text),
      editStream: hook ?? (async () => null),
    },
    { version: doc.version, isPacked: false },
  );
}
