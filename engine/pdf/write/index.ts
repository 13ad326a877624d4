import { unlessRefused } from "../../outcomes";
import { KeyRemover } from "../clean/keyRemover";
import { stripPictures } from "../clean/pictures";
import { isXmp } from "../clean/recognise";
import { trimFont } from "../fonts/tables";
import { refuseXfa } from "../inspect";
import { dictOf, nameOf, type PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { filtersOf } from "../read/filters";
import { claimedStandard } from "../standards";
import { onePageTrailer } from "./onePage";
import { Repacker } from "./repack";
import { type Replacement, rewrite, type StreamHook, type WalkPlan } from "./walk";

export type { Replacement, StreamHook } from "./walk";

const OTHER_PAGES = /\/Type\s*\/(?:Pages?|Catalog|StructElem)\b/;

/** Writes the whole document with every lossless saving. A stream that the hook replaces is written as it comes. */
export async function writeCompressed(
  doc: PdfDocument,
  hook: StreamHook,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  await refuseXfa(doc);
  const standard = await claimedStandard(doc);
  const remover = new KeyRemover(doc, "bulky");
  const repacker = new Repacker(doc);
  const editStream: StreamHook = async (stream, key) => {
    const replacement = await hook(stream, key);
    if (replacement === "omit") return replacement;
    await remover.editStreamDict((replacement ?? stream).dict);
    // The archive and print standards want XMP readable without a PDF parser.
    if (replacement || (standard && isXmp(stream))) return replacement;
    const trimmed = key === "FontFile2" ? await trimFont(doc, stream) : null;
    const repacked = trimmed && (await repacker.repack(trimmed));
    if (repacked && repacked.data.size < stream.data.size) return repacked;
    await repacked?.release?.();
    return stripAndRepack(doc, stream, key, repacker);
  };
  const [Root, Info, ID] = ["Root", "Info", "ID"].map((key) => doc.trailer.get(nameOf(key)));
  const plan: WalkPlan = {
    trailer: dictOf({ Root, Info, ID }),
    mergesCopies: true,
    editText: (text, number) => remover.editText(text, number),
    editStream,
    onProgress,
  };
  const path = await rewrite(doc, plan, { version: doc.version, isPacked: !standard?.forbidsObjectStreams });
  await doc.store.checkUnreadEntries();
  return path;
}

async function stripAndRepack(
  doc: PdfDocument,
  stream: PdfStream,
  key: string,
  repacker: Repacker,
): Promise<Replacement | null> {
  const bare = await unlessRefused(stripPictures(doc, stream, key, { keepsProfile: false }));
  if (!bare) return repacker.repack(stream);
  const wasDeflatedPicture =
    bare.dict.has(nameOf("Filter")) && (await filtersOf(doc, stream))[0].name === "FlateDecode";
  return (await (wasDeflatedPicture ? repacker.deflatePicture(bare) : repacker.repack(bare))) ?? bare;
}

/** Writes the page with this index, counted from 0, as a document of its own. */
export async function writePage(doc: PdfDocument, index: number, hook?: StreamHook): Promise<string> {
  const remover = new KeyRemover(doc, "bulky");
  const plan: WalkPlan = {
    trailer: await onePageTrailer(doc, index),
    mergesCopies: true,
    editText: (text, number) =>
      !doc.isAdded(number) && OTHER_PAGES.test(text) ? "null" : remover.editText(text, number),
    async editStream(stream, key) {
      await remover.editStreamDict(stream.dict);
      return hook ? hook(stream, key) : null;
    },
  };
  return rewrite(doc, plan, { version: doc.version, isPacked: false });
}
