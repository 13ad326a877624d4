import { compress } from "../../../support/engine";
import { stream } from "../../../support/pdf";
import { draw, flateObject, imagePdf, jpegObject, photo } from "../../../support/pdfImages";

const RGB = "/ColorSpace /DeviceRGB";
const colour = photo(300, 300);
const inverting = {
  content: `/Invert gs ${draw("Im", 72)}`,
  resources: "/XObject << /Im 4 0 R >> /ExtGState << /Invert << /TR 5 0 R >> >>",
};

test.each([
  ["tiny", () => flateObject(photo(8, 8))],
  ["coded as JPXDecode", () => stream("/Subtype /Image /Width 9 /Height 9 /Filter /JPXDecode", colour.data)],
  ["the colour space Lab", () => flateObject(colour, "/ColorSpace [/Lab << /WhitePoint [1 1 1] >>]")],
  ["transparency by exact colours", () => flateObject(colour, `${RGB} /Mask [0 9 0 9 0 9]`)],
  ["a transfer function", () => flateObject(colour), inverting],
  ["no finer than the step", () => jpegObject(colour, RGB, { quality: 60, progressive: true })],
  ["two headers differ", () => jpegObject(colour, "/ColorSpace /DeviceGray")],
])("an image that stays is reported with its bytes and the reason: %s", async (reason, build, page = {}) => {
  const image = await build();
  const onImageKept = jest.fn();
  await compress(imagePdf(image, { 5: "<< /FunctionType 2 /Domain [0 1] /C0 [1] /C1 [0] /N 1 >>" }, page), {
    onImageKept,
  });
  expect(onImageKept.mock.calls).toEqual([[expect.stringContaining(reason), image.data.length]]);
});

test("an image that shrinks is not reported", async () => {
  const onImageKept = jest.fn();
  await compress(imagePdf(flateObject(colour)), { onImageKept });
  expect(onImageKept).not.toHaveBeenCalled();
});
