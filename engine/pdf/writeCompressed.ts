import { CompressCleaner } from "./clean/forCompress";
import { leftoversOf } from "./clean/leftovers";
import { isXmp } from "./clean/recognise";
import { cutFont, withSubsetNames } from "./fonts";
import { refuseXfa } from "./inspect";
import type { PdfStream } from "./objects";
import type { PdfDocument } from "./read/document";
import { claimedStandard } from "./standards";
import { after } from "./unparsed/later";
import { Repacker } from "./write/repack";
import { rewrite, type StreamHook, type WalkPlan } from "./write/walk";

export interface Listeners {
  readonly onProgress?: (fraction: number) => void;
  /** Hears of each stream that is written, with the bytes of its final data. */
  readonly onStream?: (stream: PdfStream, key: string, bytes: number) => Promise<void> | void;
}

/** Writes the whole document with every lossless saving. A stream that the hook replaces is written as it comes. */
export async function writeCompressed(
  doc: PdfDocument,
  hook: StreamHook,
  { onProgress, onStream }: Listeners = {},
): Promise<string> {
  await refuseXfa(doc);
  const standard = await claimedStandard(doc);
  const cleaner = new CompressCleaner(doc, await leftoversOf(doc));
  const repacker = new Repacker(doc);
  const editStream: StreamHook = async (stream, key) => {
    const replacement = await hook(stream, key);
    if (replacement === "omit") return replacement;
    await cleaner.editStreamDict(stream, replacement?.dict);
    const edited = replacement ?? (await cleaner.strip(stream, key));
    // The archive and print standards want XMP readable without a PDF parser.
    if (edited || (standard && isXmp(stream))) return edited;
    const cut = key.startsWith("FontFile") ? await cutFont(doc, stream) : null;
    return cut ?? repacker.repack(stream);
  };
  const plan: WalkPlan = {
    trailer: cleaner.trailer(),
    mergesCopies: true,
    editText: (text, number) =>
      after(cleaner.withoutLeftovers(text, number), (left) =>
        after(withSubsetNames(doc, left), (named) => cleaner.editText(named, number)),
      ),
    async editStream(stream, key) {
      const edited = await editStream(stream, key);
      if (onStream && edited !== "omit") await onStream(stream, key, (edited ?? stream).data.size);
      return edited;
    },
    onProgress,
  };
  const path = await rewrite(doc, plan, { version: doc.version, isPacked: !standard?.forbidsObjectStreams });
  await doc.store.checkUnreadEntries();
  return path;
}
