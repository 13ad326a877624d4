import { CompressCleaner } from "./clean/forCompress";
import { isXmp } from "./clean/recognise";
import { cutFont, withSubsetNames } from "./fonts";
import { refuseXfa } from "./inspect";
import type { PdfDocument } from "./read/document";
import { claimedStandard } from "./standards";
import { Repacker } from "./write/repack";
import { rewrite, type StreamHook, type WalkPlan } from "./write/walk";

/** Writes the whole document with every lossless saving. A stream that the hook replaces is written as it comes. */
export async function writeCompressed(
  doc: PdfDocument,
  hook: StreamHook,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  await refuseXfa(doc);
  const standard = await claimedStandard(doc);
  const cleaner = new CompressCleaner(doc);
  const repacker = new Repacker(doc);
  const editStream: StreamHook = async (stream, key) => {
    const replacement = await hook(stream, key);
    if (replacement === "omit") return replacement;
    await cleaner.editStreamDict((replacement ?? stream).dict);
    const edited = replacement ?? (await cleaner.strip(stream, key));
    // The archive and print standards want XMP readable without a PDF parser.
    if (edited || (standard && isXmp(stream))) return edited;
    const cut = key.startsWith("FontFile") ? await cutFont(doc, stream) : null;
    return cut ?? repacker.repack(stream);
  };
  const plan: WalkPlan = {
    trailer: cleaner.trailer(),
    mergesCopies: true,
    editText(text, number) {
      const named = withSubsetNames(doc, text);
      const clean = (edited: string): Promise<string> | string => cleaner.editText(edited, number);
      return typeof named === "string" ? clean(named) : named.then(clean);
    },
    editStream,
    onProgress,
  };
  const path = await rewrite(doc, plan, { version: doc.version, isPacked: !standard?.forbidsObjectStreams });
  await doc.store.checkUnreadEntries();
  return path;
}
