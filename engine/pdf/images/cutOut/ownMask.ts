import { copyInto, subSource } from "../../../bytes/sources";
import { nameOf } from "../../objects";
import type { PairedMask, PdfImage } from "../image";
import { maxBytes, noGain, type Recoded, using } from "../recode/recoded";

/**
 * Other pictures may share the old mask, and any matte is now out of this one. So it brings a mask of its own: `mask`,
 * or else the old one's data. `image.bytes` counts both.
 */
export function withOwnMask(
  image: PdfImage,
  { stream: oldMask }: PairedMask,
  picture: Recoded,
  mask: Recoded | null,
): Promise<Recoded> {
  const { doc } = image;
  const { job } = doc;
  const bytes = picture.bytes + (mask?.bytes ?? 0);
  const freedBytes = mask ? oldMask.data.size : 0;
  const dpi = picture.dpi ?? mask?.dpi ?? null;
  return using(job, picture.path, async () => {
    const path = await job.write("bin", async (sink) => {
      await copyInto(sink, await job.open(picture.path));
      if (mask) await using(job, mask.path, async () => copyInto(sink, await job.open(mask.path)));
      if (bytes + oldMask.data.size - freedBytes >= maxBytes(image, dpi === null)) throw noGain();
    });
    return {
      ...picture,
      path,
      bytes,
      dpi,
      freedBytes,
      hasParts: true,
      streamOf(data) {
        const own = picture.streamOf(subSource(data, 0, picture.bytes));
        const ownMask = mask?.streamOf(subSource(data, picture.bytes, mask.bytes)) ?? {
          dict: oldMask.dict.clone(),
          data: oldMask.data,
        };
        ownMask.dict.delete(nameOf("Matte"));
        own.dict.set(nameOf("SMask"), doc.add(ownMask));
        return own;
      },
    };
  });
}
