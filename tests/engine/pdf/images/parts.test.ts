import * as fc from "fast-check";

import { FaxEncoder } from "@/engine/pdf/images/recode/faxEncoder";
import { Resampler } from "@/engine/pdf/images/recode/resampler";

import { renderPage, stream } from "../../../support/pdf";
import { draw, imagePdf, packed, pixels, randomFrom } from "../../../support/pdfImages";

function rowsOf({ height, data }) {
  const rowBytes = data.length / height;
  return Array.from({ length: height }, (_, y) => data.subarray(y * rowBytes, (y + 1) * rowBytes));
}

async function expectFaxToReadBack(picture) {
  const { width, height } = picture;
  const encoder = new FaxEncoder(width);
  const parts = rowsOf(packed(picture, 1)).map((row) => Buffer.from(encoder.encodeRow(row)));
  const entries =
    `/Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent 1 /ColorSpace /DeviceGray ` +
    `/Filter /CCITTFaxDecode /DecodeParms << /K -1 /Columns ${width} >>`;
  const image = stream(entries, Buffer.concat([...parts, encoder.finish()]));
  const { data } = await renderPage(
    imagePdf(image, {}, { size: [width, height], content: draw("Im", width, height) }),
  );
  expect(picture.data.findIndex((sample, at) => sample !== data[4 * at])).toBe(-1);
}

test("Group 4 codes runs of every code's length, in both colours", async () => {
  const lengths = [...Array(64).keys(), ...Array.from({ length: 43 }, (_, at) => 64 * at + 65), 5300];
  const isBlack = (x, length) => x >= length && x < 2 * length + 1;
  await expectFaxToReadBack(
    pixels(10_700, 2 * lengths.length, 1, (x, y) => (y % 2 && isBlack(x, lengths[y >> 1]) ? 0 : 255)),
  );
});

test.each([0.03, 0.5, 0.97])(
  "Group 4 codes noise that is %f black, at a width that splits a byte",
  async (share) => {
    const random = randomFrom(3);
    await expectFaxToReadBack(pixels(203, 120, 1, () => (random() < share ? 0 : 255)));
  },
);

test("Group 4 codes its worst case, where every pixel changes", async () => {
  await expectFaxToReadBack(pixels(301, 8, 1, (x, y) => (y % 2 && x % 2 ? 0 : 255)));
});

test("each resampled pixel is the mean of the area that it covers", () => {
  const side = fc
    .tuple(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 40 }))
    .map((pair) => pair.sort((a, b) => b - a));
  const property = fc.property(
    side,
    side,
    fc.constantFrom(1, 3, 4),
    ([width, newWidth], [height, newHeight], channels) => {
      const random = randomFrom(width);
      const picture = pixels(width, height, channels, () => random() * 255);
      const resampler = new Resampler(picture, { width: newWidth, height: newHeight }, channels);
      const result = rowsOf(picture).flatMap((row) => [...(resampler.push(row) ?? [])]);
      const cover = (at, out, scale) =>
        Math.max(0, Math.min((at + 1) * scale, out + 1) - Math.max(at * scale, out));
      const exact = pixels(newWidth, newHeight, channels, (outX, outY, channel) => {
        let sum = 0;
        for (let at = 0; at < width * height; at++) {
          const weight =
            cover(at % width, outX, newWidth / width) *
            cover(Math.floor(at / width), outY, newHeight / height);
          sum += weight * picture.data[at * channels + channel];
        }
        return sum;
      });
      expect(result).toHaveLength(exact.data.length);
      expect(Math.max(...result.map((sample, at) => Math.abs(sample - exact.data[at])))).toBeLessThanOrEqual(
        3,
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});
