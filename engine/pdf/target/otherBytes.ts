import { memorySource } from "../../bytes/sources";
import { pairedMaskOf } from "../images/image";
import type { Placements } from "../images/recoder";
import type { PdfDocument } from "../read/document";
import { filtersOf, isImageCodec } from "../read/filters";
import { writeCompressed } from "../writeCompressed";

const NO_DATA = memorySource(new Uint8Array(0));

/** What a result takes beside the images that may shrink. It is found by writing the file without their data. */
export async function measureOtherBytes(doc: PdfDocument, placements: Placements): Promise<number> {
  const weighed = new Set(placements.keys());
  for (const { stream } of placements.values()) {
    const mask = await pairedMaskOf(doc, stream);
    if (mask) weighed.add(await doc.copies.firstOf(mask.stream.ref));
  }
  let keptBytes = 0;
  const path = await writeCompressed(doc, async (stream) => {
    if (!weighed.has(stream.ref)) {
      const codec = (await filtersOf(doc, stream))[0];
      // Only a JPEG, or a picture inside another filter, gets smaller on the way.
      if (!codec || !isImageCodec(codec) || codec.name === "DCTDecode") return null;
      keptBytes += stream.data.size;
    }
    return { dict: stream.dict, data: NO_DATA };
  });
  const { size } = await doc.job.open(path);
  await doc.job.discard(path);
  return size + keptBytes;
}
