import { withJob } from "@/engine/job";
import { admit } from "@/engine/pdf/images/gate";
import { findPlacements } from "@/engine/pdf/images/recoder";
import { PdfDocument } from "@/engine/pdf/read/document";
import { PROFILES } from "@/engine/profiles";

import { inSandbox } from "../../../support/engine";
import { jpegImage } from "../../../support/pdf";
import { draw, imagePdf, jpegOf, photo } from "../../../support/pdfImages";

const A1 = [7016, 9933];
const A0 = [9933, 14043];
const START_OF_FRAME = Buffer.of(0xff, 0xc0);

/** The gate decodes nothing, so a small JPEG that claims the size and is long enough will do. */
async function permitFor([width, height], dpi, profile) {
  const small = await jpegOf(photo(200, 200));
  const jpeg = Buffer.concat([small.subarray(0, -2), Buffer.alloc(2_000_000), small.subarray(-2)]);
  const sides = jpeg.indexOf(START_OF_FRAME) + 5;
  jpeg.writeUInt16BE(height, sides);
  jpeg.writeUInt16BE(width, sides + 2);
  const size = [width, height].map((px) => (72 * px) / dpi);
  const bytes = imagePdf(jpegImage(jpeg, width, height), {}, { size, content: draw("Im", ...size) });
  return inSandbox((host) =>
    withJob(host, {}, async (job) => {
      const doc = await PdfDocument.open(
        await job.open(await job.write("pdf", (sink) => sink.write(bytes))),
        job,
      );
      const [placement] = (await findPlacements(doc)).values();
      return admit(doc, placement, PROFILES[profile]);
    }),
  );
}

test.each([
  ["A1", A1, 300, [3508, 4967]],
  ["A1", A1, 299.9, [3508, 4967]],
  ["A0", A0, 300, [4967, 7022]],
])(
  "a scan of %s, %j at %d dpi, shrinks to just the half that a phone decodes",
  async (_name, sheet, dpi, half) => {
    const { size } = (await permitFor(sheet, dpi, "balanced")).lossy;
    expect([size.width, size.height]).toEqual(half);
  },
);

test("a scan that would have to be decoded whole is only rewritten, though its result would fit", async () => {
  const permit = await permitFor(A1, 300, "high");
  expect([permit.lossy, permit.lossless]).toEqual([undefined, true]);
});
