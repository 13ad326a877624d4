import { deflateSync, inflateSync } from "node:zlib";

import sharp from "sharp";

import { codedJpeg } from "../../../support/jpegBlocks";
import { jpegImage, renderPage, stream } from "../../../support/pdf";
import {
  BLUE_GROUND,
  colourShift,
  compressed,
  draw,
  flateObject,
  imagePdf,
  jpegObject,
  jpegOf,
  lineArt,
  packed,
  photo,
  pixels,
  predictedObject,
  renderWithPdfJs,
} from "../../../support/pdfImages";

const [GREY, COLOUR, INKS] = [1, 3, 4].map((channels) => photo(600, 600, channels));
const RGB = "/ColorSpace /DeviceRGB";
const ramp = (count, channels) =>
  pixels(count, 1, channels, (x, _y, c) => (c % 2 ? 255 - (x * 255) / count : (x * 200) / count)).data;
const indexed = (base, count, lookup) => `/ColorSpace [/Indexed ${base} ${count - 1} ${lookup}]`;
const spacedHex = (bytes) => `<${bytes.toString("hex").replace(/.{6}/g, "$& \n")}>`;
const literal = (bytes) =>
  `(\\\r\n${bytes
    .toString("latin1")
    .replace(/[()\\]/g, "\\$&")
    .replace(/\r/g, "\\r")})`;
const editedJpeg = async (edit, entries = RGB) =>
  jpegImage(await jpegOf(COLOUR, {}, edit), 600, 600, entries);
const SPOT =
  "[/Separation /Spot /DeviceRGB << /FunctionType 2 /Domain [0 1] /C0 [1 1 1] /C1 [0 .5 0] /N 1 >>]";

let profile;
beforeAll(async () => {
  const { icc } = await sharp(await jpegOf(photo(8, 8), {}, (jpeg) => jpeg.withIccProfile("p3"))).metadata();
  profile = stream("/N 3", icc);
});

test.each([
  ["an RGB JPEG", () => jpegObject(COLOUR)],
  ["a progressive JPEG", () => jpegObject(COLOUR, RGB, { progressive: true })],
  ["a grey JPEG", () => jpegObject(GREY)],
  ["a JPEG with an inverting /Decode", () => jpegObject(GREY, "/ColorSpace /DeviceGray /Decode [1 0]")],
  ["a JPEG in a spot colour", () => jpegObject(GREY, `/ColorSpace ${SPOT}`)],
  ["a JPEG whose Exif would turn it", () => editedJpeg((jpeg) => jpeg.withMetadata({ orientation: 6 }))],
  [
    "a JPEG with a wide profile",
    () => editedJpeg((jpeg) => jpeg.withIccProfile("p3"), "/ColorSpace [/ICCBased 5 0 R]"),
  ],
  [
    "a CMYK JPEG",
    () =>
      editedJpeg((jpeg) => jpeg.toColourspace("cmyk"), "/ColorSpace /DeviceCMYK /Decode [1 0 1 0 1 0 1 0]"),
  ],
  [
    "a deflated JPEG",
    async () => {
      const { entries, data } = await jpegObject(COLOUR);
      return stream(entries.replace("/DCTDecode", "[/FlateDecode /DCTDecode]"), deflateSync(data));
    },
  ],
  ["Flate RGB", () => flateObject(COLOUR)],
  ["Flate RGB with predictors", () => predictedObject(COLOUR)],
  ["Flate grey with predictors", () => predictedObject(GREY)],
  ["Flate with a profile", () => flateObject(COLOUR, "/ColorSpace [/ICCBased 5 0 R]")],
  ["Flate with an inverting /Decode", () => flateObject(COLOUR, `${RGB} /Decode [1 0 1 0 1 0]`)],
  ["Flate CMYK", () => flateObject(INKS)],
  [
    "twice the rows that it states",
    () => flateObject({ ...COLOUR, data: Buffer.concat([COLOUR.data, COLOUR.data]) }),
  ],
  ["16-bit RGB", () => flateObject(packed(COLOUR, 16), RGB, 16)],
  ["4-bit grey", () => flateObject(packed(GREY, 4), "/ColorSpace /DeviceGray", 4)],
  [
    "a palette in spaced hex",
    () => flateObject(GREY, `${indexed("/DeviceRGB", 256, spacedHex(ramp(256, 3)))} /Decode [0 255]`),
  ],
  [
    "a palette in a literal string",
    () => flateObject(GREY, indexed("/DeviceRGB", 256, literal(ramp(256, 3)))),
  ],
  [
    "a 4-bit palette",
    () => flateObject(packed(GREY, 4), indexed("/DeviceRGB", 16, spacedHex(ramp(16, 3))), 4),
  ],
  ["a CMYK palette in a stream", () => flateObject(GREY, indexed("/DeviceCMYK", 256, "6 0 R"))],
])("%s shrinks to the profile's dpi and keeps its colours", async (_title, build) => {
  const input = imagePdf(await build(), { 5: profile, 6: stream("", ramp(256, 4)) });
  const { output, images } = await compressed(input);
  expect(images).toMatchObject([{ width: 300, height: 300, filter: "/DCTDecode" }]);
  expect(await colourShift(input, output)).toBeLessThan(6);
});

test.each([600, 610])(
  "a CMYK JPEG %d px wide whose magenta and yellow are coarser shrinks too",
  async (width) => {
    const sampling = [
      [2, 2],
      [1, 1],
      [1, 1],
      [2, 2],
    ];
    const blockAt = (ink, x, y) => [
      Math.round(60 * Math.sin(ink + (x + 2 * y) / sampling[ink][0] / 30)),
      1,
      0,
      0,
      -1,
    ];
    const jpeg = codedJpeg({ width, height: 600, sampling, blockAt });
    const input = imagePdf(jpegImage(jpeg, width, 600, "/ColorSpace /DeviceCMYK"));
    const { output, images } = await compressed(input);
    expect(images).toMatchObject([{ width: width / 2, height: 300 }]);
    expect(await colourShift(input, output)).toBeLessThan(6);
  },
);

test("a soft mask in JPEG shrinks, and its clear and opaque parts stay exact", async () => {
  const alpha = pixels(600, 600, 1, (x, y) => (x < 200 ? 0 : x > 400 ? 255 : 128 + 100 * Math.sin(x * y)));
  const input = imagePdf(flateObject(photo(4, 4), `${RGB} /SMask 5 0 R`), { 5: await jpegObject(alpha) });
  const mask = (await compressed(input)).images.find(({ filter }) => filter === "/DCTDecode");
  expect(mask).toMatchObject({ width: 300, space: "/DeviceGray" });
  const row = await sharp(mask.data).extractChannel(0).raw().toBuffer();
  expect([new Set(row.subarray(0, 88)), new Set(row.subarray(212, 300))]).toEqual([
    new Set([0]),
    new Set([255]),
  ]);
});

test("a grey image stays one channel", async () => {
  const { images } = await compressed(imagePdf(await jpegObject(GREY)));
  expect((await sharp(images[0].data).metadata()).channels).toBe(1);
});

test.each([
  ["a colour key", () => flateObject(COLOUR, `${RGB} /Mask [100 140 0 255 0 255]`)],
  ["Lab colours", () => flateObject(COLOUR, "/ColorSpace [/Lab << /WhitePoint [1 1 1] >>]")],
  [
    "a palette that is too short",
    () => flateObject(GREY, indexed("/DeviceRGB", 256, spacedHex(ramp(200, 3)))),
  ],
  [
    "an index beyond its palette",
    () => flateObject(GREY, indexed("/DeviceRGB", 100, spacedHex(ramp(100, 3)))),
  ],
  [
    "a reversed palette",
    () => flateObject(GREY, `${indexed("/DeviceRGB", 256, spacedHex(ramp(256, 3)))} /Decode [255 0]`),
  ],
  [
    "too little to gain for its unpacking",
    () => flateObject({ ...COLOUR, width: 3000, height: 3000, data: Buffer.alloc(27e6) }),
  ],
  ["too few rows", () => flateObject({ ...COLOUR, height: 700 })],
  [
    "too few predicted rows",
    () =>
      ((image) => ({ ...image, entries: image.entries.replace("/Height 600", "/Height 700") }))(
        predictedObject(COLOUR),
      ),
  ],
  ["a size that its JPEG contradicts", async () => jpegImage(await jpegOf(COLOUR), 500, 600)],
  ["a colour space that its JPEG contradicts", () => jpegObject(COLOUR, "/ColorSpace /DeviceGray")],
  ["no colour transform", () => jpegObject(COLOUR, `${RGB} /DecodeParms << /ColorTransform 0 >>`)],
  ["JPEG 2000 data", () => stream(`/Subtype /Image /Width 600 /Height 600 /Filter /JPXDecode`, GREY.data)],
  [
    "JBIG2 data",
    () => stream(`/Subtype /Image /Width 600 /Height 600 /ImageMask true /Filter /JBIG2Decode`, GREY.data),
  ],
  [
    "CCITT data",
    () => stream(`/Subtype /Image /Width 600 /Height 600 /ImageMask true /Filter /CCITTFaxDecode`, GREY.data),
  ],
])("an image with %s stays as it is, and the file goes on", async (_title, build) => {
  const image = await build();
  const other = await jpegObject(photo(600, 600, 3, { seed: 2 }));
  const page = {
    content: `${draw("Im", 144)} ${draw("Other", 72)}`,
    resources: "/XObject << /Im 4 0 R /Other 5 0 R >>",
  };
  const { images } = await compressed(imagePdf(image, { 5: other }, page));
  expect(images[0].data.equals(image.data)).toBe(true);
  expect(images[1].width).toBe(150);
});

describe("one-bit images", () => {
  const wobble = (x, y) => Math.sin(x / 9 + 3 * Math.sin(y / 31)) + Math.sin(y / 7 + 2 * Math.sin(x / 43));
  const blobs = packed(
    pixels(1001, 1001, 1, (x, y) => (wobble(x, y) > 0.8 ? 0 : 255)),
    1,
  );

  test.each([
    ["grey", "/ColorSpace /DeviceGray"],
    ["inverted grey", "/ColorSpace /DeviceGray /Decode [1 0]"],
    ["a palette", indexed("/DeviceRGB", 2, "<ffff00 000080>")],
    ["a stencil", "/ImageMask true"],
    ["an inverted stencil", "/ImageMask true /Decode [1 0]"],
  ])("%s becomes Group 4 with every pixel the same", async (_title, entries) => {
    const input = imagePdf(flateObject(blobs, entries, 1));
    const { output, images } = await compressed(input);
    expect(images).toMatchObject([{ width: 1001, filter: "/CCITTFaxDecode" }]);
    expect((await renderPage(output, 0, 4)).data.equals((await renderPage(input, 0, 4)).data)).toBe(true);
  });

  test("a dithered one, which Group 4 would enlarge, stays as it is", async () => {
    const image = flateObject(packed(photo(600, 600, 1, { grain: 500 }), 1), "/ColorSpace /DeviceGray", 1);
    expect((await compressed(imagePdf(image))).images[0].data.equals(image.data)).toBe(true);
  });

  test("an explicit mask keeps its pixels while its image shrinks", async () => {
    const input = imagePdf(await jpegObject(COLOUR, `${RGB} /Mask 5 0 R`), {
      5: flateObject(blobs, "/ImageMask true", 1),
    });
    const { output, images } = await compressed(input);
    expect(images.map(({ width }) => width)).toEqual([300, 1001]);
    expect(await colourShift(input, output)).toBeLessThan(6);
  });
});

describe("transparency", () => {
  const MASKED = `${RGB} /SMask 5 0 R`;

  test.each([
    ["PDFium", renderPage],
    ["pdf.js", renderWithPdfJs],
  ])(
    "a soft mask stays attached, plain grey and lossless, and draws the same in %s",
    async (_name, render) => {
      const input = imagePdf(flateObject(COLOUR, MASKED), {
        5: flateObject(photo(600, 600, 1, { seed: 3 })),
      });
      const { output, images } = await compressed(input);
      expect(images).toMatchObject([
        { width: 300, filter: "/DCTDecode", softMask: images[1].ref },
        { width: 300, filter: "/FlateDecode", space: "/DeviceGray" },
      ]);
      expect(await colourShift(input, output, { render })).toBeLessThan(6);
      expect(await colourShift(imagePdf(flateObject(COLOUR)), output, { render })).toBeGreaterThan(60);
    },
  );

  test("a large soft mask shrinks though its image is tiny", async () => {
    const { images } = await compressed(imagePdf(flateObject(photo(2, 2), MASKED), { 5: flateObject(GREY) }));
    expect(images.map(({ width }) => width)).toEqual([2, 300]);
  });

  test("an image in a soft mask's group shrinks without loss of tone", async () => {
    const group = "/Subtype /Form /BBox [0 0 1 1] /Group << /S /Transparency /CS /DeviceGray >>";
    const objects = { 5: stream(`${group} /Resources << /XObject << /Im 4 0 R >> >>`, "/Im Do") };
    const input = imagePdf(flateObject(GREY), objects, {
      content: `${BLUE_GROUND} 144 0 0 144 0 0 cm /Fade gs 0 0 1 1 re f`,
      resources: "/ExtGState << /Fade << /SMask << /S /Luminosity /G 5 0 R >> >> >>",
    });
    const { output, images } = await compressed(input);
    expect(images).toMatchObject([{ width: 300, filter: "/FlateDecode" }]);
    expect(await colourShift(input, output)).toBeLessThan(6);
  });
});

describe("line art", () => {
  test.each([
    ["few colours, it keeps every pixel", 0],
    ["more colours than a palette holds, they move only a little", 1],
  ])("at the profile's dpi, with %s", async (_title, tint) => {
    const art = lineArt(599, 600);
    const tinted = art.data.map((sample, at) =>
      sample < 255 && at % 3 === 2 ? sample + tint * (at % 31) : sample,
    );
    const input = imagePdf(flateObject({ ...art, data: tinted }), {}, { content: draw("Im", 288) });
    const { output, images } = await compressed(input);
    expect(images).toMatchObject([{ width: 599, filter: "/FlateDecode" }]);
    expect(images[0].family).toBe("/Indexed");
    expect((await renderPage(output, 0, 3)).data.equals((await renderPage(input, 0, 3)).data)).toBe(
      tint === 0,
    );
    expect(await colourShift(input, output)).toBeLessThan(2);
  });

  test("its palette is an object of its own, since MuPDF misreads a direct one over an indirect base", async () => {
    const image = flateObject(lineArt(600, 600), "/ColorSpace 5 0 R");
    const { images } = await compressed(imagePdf(image, { 5: "[/ICCBased 6 0 R]", 6: profile }));
    expect(images[0].space).toMatch(/^\d+ 0 R$/);
    expect(images[0].family).toBe("/Indexed");
  });

  test.each([
    [
      "grey",
      () => flateObject({ ...lineArt(1000, 1000, 1), data: lineArt(1000, 1000, 1).data.fill(200, 0, 9000) }),
    ],
    ["RGB", () => flateObject(lineArt(1000, 1000))],
    ["inverted RGB", () => flateObject(lineArt(1200, 1200), `${RGB} /Decode [1 0 1 0 1 0]`)],
    [
      "uncompressed CMYK",
      () =>
        stream(
          "/Subtype /Image /Width 600 /Height 600 /BitsPerComponent 8 /ColorSpace /DeviceCMYK",
          lineArt(600, 600, 4).data,
        ),
    ],
  ])("far above it, in %s, it shrinks without becoming a JPEG, and only once", async (_title, build) => {
    const input = imagePdf(build());
    const { output, images } = await compressed(input);
    expect(images).toMatchObject([{ width: 300, filter: "/FlateDecode" }]);
    expect(await colourShift(input, output)).toBeLessThan(12);
    const again = (await compressed(output)).images[0];
    expect(inflateSync(again.data).equals(inflateSync(images[0].data))).toBe(true);
  });
});
