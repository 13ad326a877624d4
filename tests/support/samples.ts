import { samples as pdfFonts } from "./fonts";
import { samples as heif } from "./heif";
import { displayProfile, WITH_PROFILE } from "./icc";
import { samples as jpeg } from "./jpeg";
import { samples as pdfImages } from "./pdfImages";
import { samples as pdf } from "./pdfSamples";
import { samples as png } from "./png";

/** Every builder's small, rich files, as `{ family, bytes }`. */
export async function allSamples() {
  const samples = [];
  for (const [family, build] of Object.entries({ pdf, pdfImages, pdfFonts, jpeg, png, heif })) {
    for (const bytes of await build()) samples.push({ family, bytes: Buffer.from(bytes) });
  }
  for (const [family, build] of Object.entries(WITH_PROFILE)) {
    samples.push({ family, bytes: Buffer.from(await build(await displayProfile())) });
  }
  return samples;
}
