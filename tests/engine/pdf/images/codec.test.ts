import * as fs from "node:fs";
import { join } from "node:path";

import sharp from "sharp";

import { Refusal } from "@/engine/outcomes";
import { placeFor } from "@/tools/node/files";

import { compress } from "../../../support/engine";
import {
  colourShift,
  compressed,
  flateObject,
  imagePdf,
  jpegObject,
  photo,
} from "../../../support/pdfImages";

/** A codec that passes its resized picture through `edit`, and its file through `editBytes`. */
const codecThat =
  (edit, editBytes = (bytes) => bytes) =>
  (host, sandbox) => ({
    ...host,
    codec: {
      writesHeic: false,
      async convert({ input, maxWidth, maxHeight }, output) {
        const resized = sharp(join(sandbox, input)).resize(maxWidth, maxHeight, { fit: "inside" });
        const bytes = await edit(resized).jpeg({ quality: 70 }).toBuffer();
        fs.writeFileSync(placeFor(sandbox, output), editBytes(bytes));
      },
    },
  });

const failWith = (error) =>
  codecThat(() => {
    throw error;
  });
const toWideColours = codecThat((picture) => picture.withIccProfile("p3"));

test.each([
  ["fails", failWith(new Error("out of memory"))],
  [
    "cuts its file off",
    codecThat(
      (picture) => picture,
      (bytes) => bytes.subarray(0, 2000),
    ),
  ],
  ["gives too small a picture", codecThat((picture) => picture.resize(150, 100))],
  ["gives another shape", codecThat((picture) => picture.resize(300, 300, { fit: "fill" }))],
  ["drops the colours", codecThat((picture) => picture.toColourspace("b-w"))],
])("an image keeps its pixels when the codec %s", async (_title, adapt) => {
  const input = imagePdf(await jpegObject(photo(600, 400)), {}, { content: "144 0 0 96 0 0 cm /Im Do" });
  const { status, output, images } = await compressed(input, { adapt });
  expect([status, images[0].width]).toEqual(["done", 600]);
  expect(await colourShift(input, output)).toBe(0);
});

test("a larger picture than was asked for is written with its real size", async () => {
  const adapt = codecThat((picture) => picture.resize(400, 400));
  const { images } = await compressed(imagePdf(await jpegObject(photo(600, 600))), { adapt });
  expect(images).toMatchObject([{ width: 400, height: 400 }]);
});

test("a one-channel answer to a grey image is taken", async () => {
  const input = imagePdf(flateObject(photo(600, 600, 1)));
  const { output, images } = await compressed(input, {
    adapt: codecThat((picture) => picture.toColourspace("b-w")),
  });
  expect(images[0].width).toBe(300);
  expect(await colourShift(input, output)).toBeLessThan(6);
});

test("device colours that the codec converts get its profile", async () => {
  const input = imagePdf(await jpegObject(photo(600, 600)));
  const { output, images } = await compressed(input, { adapt: toWideColours });
  expect(images).toMatchObject([{ width: 300, space: expect.stringContaining("/ICCBased") }]);
  expect(await colourShift(input, output)).toBeLessThan(8);
});

test.each([
  ["calibrated colours", 3, "/ColorSpace [/CalRGB << /WhitePoint [0.95 1 1.09] >>]"],
  ["inverted colours", 3, "/ColorSpace /DeviceRGB /Decode [1 0 1 0 1 0]"],
  ["inks", 4, "/ColorSpace /DeviceCMYK"],
])("%s do not shift when the codec converts", async (_title, channels, entries) => {
  const input = imagePdf(flateObject(photo(600, 600, channels), entries));
  expect(await colourShift(input, (await compress(input, { adapt: toWideColours })).output)).toBeLessThan(6);
});

test("a full disk ends the file, not only the image", async () => {
  const row = await compress(imagePdf(await jpegObject(photo(600, 600))), {
    adapt: failWith(new Refusal("noSpace")),
  });
  expect(row).toMatchObject({ status: "failed", reason: "noSpace", output: null });
});
