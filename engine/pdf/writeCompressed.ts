import { CompressCleaner } from "./clean/forCompress";
import { leftoversOf } from "./clean/leftovers";
import { isXmp } from "./clean/recognise";
import { cutFont, withSubsetNames } from "./fonts";
import { refuseXfa } from "./inspect";
import type { PdfDocument } from "./read/document";
import { claimedStandard } from "./standards";
import { after } from "./unparsed/later";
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
    editStream,
    onProgress,
  };
  const path = await rewrite(doc, plan, { version: doc.version, isPacked: !standard?.forbidsObjectStreams });
  await doc.store.checkUnreadEntries();
  return path;
}
