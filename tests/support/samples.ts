import { samples as heif } from "./heif";
import { samples as pdfImages } from "./pdfImages";
import { samples as png } from "./png";

/** Every format's small, rich files, as `{ name, bytes }`. */
export async function allSamples() {
  const samples = [];
  for (const [builder, build] of Object.entries({ pdfImages, png, heif })) {
    const files = await build();
    samples.push(
      ...files.map((bytes, index) => ({ name: `${builder} ${index}`, bytes: Buffer.from(bytes) })),
    );
  }
  return samples;
}
