import * as fc from "fast-check";
import sharp from "sharp";

import { clean } from "@/tests/support/engine";
import { appleMakerNote, ascii, exifBlock, richExif, short, xmpPacket } from "@/tests/support/exif";
import * as heif from "@/tests/support/heif";

const { auxiliary, box, buildHeif, decodeHeif, exifItem, fullBox, grid, picture, swatch, xmpItem } = heif;

test("a phone's photo reports every category, and is drawn the same with none left", async () => {
  const original = heif.phonePhoto();
  const { status, present, output, notes } = await clean(original);
  expect(status).toBe("done");
  expect(present).toEqual(["location", "device", "dates", "author", "software", "xmp", "thumbnail"]);
  expect(notes).toEqual(["orientationStays", "gainMapStays"]);
  expect(output.includes("SECRET")).toBe(false);
  expect(await decodeHeif(output)).toEqual(await decodeHeif(original));
});

test("the coded tiles, alpha and gain map are copied, and thumbnails and depth maps are gone with their tiles", async () => {
  const kept = [
    swatch(1, 10, { hidden: true }),
    auxiliary(3, 2, heif.ALPHA, 30),
    auxiliary(4, 2, heif.GAIN_MAP, 40),
  ];
  // Neither tile is hidden, as some writers leave them.
  const dropped = [swatch(5, 50), swatch(7, 70), swatch(9, 90, { hidden: true })];
  const grids = [
    grid(2, [1], { side: 32 }),
    grid(6, [5], { side: 32, references: { thmb: [2] } }),
    grid(8, [7], {
      side: 32,
      references: { auxl: [2] },
      properties: [fullBox("auxC", 0, 0, `${heif.DEPTH}\0`)],
    }),
  ];
  const { output } = await clean(buildHeif([...grids, ...kept, ...dropped]));
  expect(kept.map(({ data }) => output.includes(data))).toEqual([true, true, true]);
  expect(dropped.map(({ data }) => output.includes(data))).toEqual([false, false, false]);
});

test("transparency, crop, turn, mirror and profile stay", async () => {
  const { icc } = await sharp(
    await sharp({ create: { width: 1, height: 1, channels: 3, background: "red" } })
      .withIccProfile("p3")
      .png()
      .toBuffer(),
  ).metadata();
  const properties = [heif.iccProfile(icc), heif.clap(60, 40), heif.irot(1), heif.imir(1)];
  const original = buildHeif([
    picture(1, { properties }),
    auxiliary(2, 1, heif.ALPHA, 100, {
      width: 64,
      height: 64,
      properties: [fullBox("auxC", 0, 0, `${heif.ALPHA}\0`), ...properties.slice(1)],
    }),
  ]);
  const { output, notes } = await clean(original);
  const [drawn] = await decodeHeif(output);
  expect([drawn.width, drawn.height, drawn.data[3]]).toEqual([40, 60, 100]);
  expect([drawn]).toEqual(await decodeHeif(original));
  expect(output.includes(icc)).toBe(true);
  expect(notes).toEqual(["alreadyClean", "profileStays", "orientationStays"]);
});

test("a gain map keeps its drawing parameters and nothing else", async () => {
  const recipe = Buffer.from("tone map parameters");
  const { output, present } = await clean(
    buildHeif(
      [
        picture(1),
        auxiliary(2, 1, heif.GAIN_MAP, 60),
        xmpItem(3, 2, { "hdrgm:GainMapMax": "2.3", "xmp:CreatorTool": "SECRET" }),
        exifItem(4, 1, exifBlock({ exif: [appleMakerNote("SECRET")] })),
        {
          id: 5,
          type: "tmap",
          data: recipe,
          inIdat: true,
          references: { dimg: [1, 2] },
          properties: [heif.ispe(64, 64)],
        },
      ],
      { groups: [["altr", 5, 1]] },
    ),
  );
  expect(present).toEqual(["device", "software", "xmp"]);
  for (const part of ['hdrgm:GainMapMax="2.3"', "Apple iOS", recipe, "altr"])
    expect(output.includes(part)).toBe(true);
  expect(output.includes("SECRET")).toBe(false);
});

test("with no gain map, Apple's maker note goes whole", async () => {
  const { output } = await clean(buildHeif([picture(1), exifItem(2, 1, richExif())]));
  expect(output.includes("Exif")).toBe(false);
});

test("an Exif orientation stays alone, for the viewers that read it", async () => {
  const tiff = exifBlock({ main: [ascii(0x010f, "Maker"), short(0x0112, 6)] });
  const { output } = await clean(buildHeif([picture(1), exifItem(2, 1, tiff)]));
  expect(output.includes(exifBlock({ main: [short(0x0112, 6)] }))).toBe(true);
});

test("every picture of several stays, in its order, without the metadata of any", async () => {
  const original = buildHeif([swatch(1, 10), picture(2), swatch(3, 30), exifItem(4, 3, richExif())], {
    primary: 2,
  });
  const { output } = await clean(original);
  expect(await decodeHeif(output)).toHaveLength(3);
  expect(await decodeHeif(output)).toEqual(await decodeHeif(original));
  expect(output.includes("SECRET")).toBe(false);
});

test("both hidden views of a stereo pair stay", async () => {
  const views = [swatch(2, 20, { hidden: true }), swatch(3, 30, { hidden: true })];
  const { output } = await clean(buildHeif([picture(1), ...views], { groups: [["ster", 2, 3]] }));
  expect([...views.map(({ data }) => data), "ster"].map((part) => output.includes(part))).toEqual([
    true,
    true,
    true,
  ]);
});

test("padding of zeros is no finding", async () => {
  const { present, notes } = await clean(
    buildHeif([picture(1)], { filler: "\0\0\0", after: [box("free", Buffer.alloc(99))] }),
  );
  expect([present, notes]).toEqual([[], ["alreadyClean"]]);
});

test("more than 127 properties are still found by their items", async () => {
  const tile = swatch(0, 10);
  const items = Array.from({ length: 140 }, (_, i) => ({
    ...tile,
    id: i + 1,
    properties: [...tile.properties, box("pasp", heif.uint(i + 1, 4), heif.uint(i + 1, 4))],
  }));
  const original = buildHeif(items);
  const iprpAt = original.indexOf("iprp") - 4;
  const iprp = original.subarray(iprpAt, iprpAt + original.readUInt32BE(iprpAt));
  expect((await clean(original)).output.includes(iprp)).toBe(true);
});

test.each([
  [
    "an image sequence",
    buildHeif([picture(1)], { brands: "msf1mif1heichevc", after: [box("moov", "tracks")] }),
  ],
  ["a picture coded as JPEG", buildHeif([{ ...picture(1), type: "jpeg" }])],
  [
    "an unknown essential property",
    buildHeif([picture(1, { properties: [heif.essential(box("warp", "1"))] })]),
  ],
])("%s is skipped rather than rewritten", async (_, bytes) => {
  expect(await clean(bytes)).toMatchObject({
    status: "skipped",
    reason: "unsupportedStructure",
    output: null,
  });
});

describe("wherever a marker is planted", () => {
  const main = picture(1);
  const withMain = (change) => ({ main: { ...main, ...change } });
  const withProperty = (property) => withMain({ properties: [...main.properties, property] });
  const withData = (item, marker) => ({
    items: [{ ...item, data: Buffer.concat([item.data, Buffer.from(marker)]) }],
  });
  const XMP_UUID = Buffer.from("be7acfcb97a942e89c71999491e3afac", "hex");
  /** The category that each place is reported under, and how to plant a marker there. */
  const PLACES = {
    Exif: ["device", (marker) => ({ items: [exifItem(2, 1, richExif({ secret: marker }))] })],
    "Exif with no offset": [
      "author",
      (marker) => ({ items: [{ id: 2, type: "Exif", data: richExif({ secret: marker }) }] }),
    ],
    XMP: [
      "author",
      (marker) => ({ items: [{ ...xmpItem(2, 1, { "dc:creator": [marker] }), inIdat: true }] }),
    ],
    "an XMP box": [
      "software",
      (marker) => ({ after: [box("uuid", XMP_UUID, xmpPacket({ "xmp:CreatorTool": marker }))] }),
    ],
    IPTC: ["location", (marker) => ({ items: [heif.iptcItem(70_000, 1, { 90: marker })] })],
    "a thumbnail": ["thumbnail", (marker) => withData(swatch(2, 20, { references: { thmb: [1] } }), marker)],
    "a depth map": ["xmp", (marker) => withData(auxiliary(2, 1, heif.DEPTH, 20), marker)],
    "a hidden picture": ["xmp", (marker) => withData(swatch(2, 20, { hidden: true }), marker)],
    "a vendor's item": ["xmp", (marker) => ({ items: [{ id: 2, type: "uri ", data: Buffer.from(marker) }] })],
    "a motion video": [
      "xmp",
      (marker) => ({ after: [box("mpvd", box("ftyp", "mp42"), box("mdat", marker))] }),
    ],
    "a sound track": ["xmp", (marker) => ({ after: [box("moov", box("udta", marker))] })],
    "a free box": ["xmp", (marker) => ({ after: [box("free", marker)] })],
    "a trailer": ["xmp", (marker) => ({ after: [marker] })],
    "a vendor's box in meta": ["xmp", (marker) => ({ inMeta: [box("uuid", marker)] })],
    "a data reference": [
      "xmp",
      (marker) => ({
        inMeta: [box("dinf", fullBox("dref", 0, 0, heif.uint(1, 4), fullBox("url ", 0, 0, marker)))],
      }),
    ],
    "unlinked bytes": ["xmp", (marker) => ({ filler: marker })],
    "an item's name": ["xmp", (marker) => withMain({ name: marker })],
    "the handler's name": ["xmp", (marker) => ({ handlerName: marker })],
    "a description": ["xmp", (marker) => withProperty(fullBox("udes", 0, 0, `en\0${marker}\0\0\0`))],
    "a creation time": ["dates", (marker) => withProperty(fullBox("crtt", 0, 0, marker))],
    "the end of a known property": ["xmp", (marker) => withProperty(box("irot", "\0", marker))],
    "an unused profile": ["xmp", (marker) => ({ unusedProperties: [heif.iccProfile(marker)] })],
    "the encoder's settings": ["xmp", (marker) => ({ main: picture(1, { encoderName: marker }) })],
  };
  const layouts = fc.record({
    metaLast: fc.boolean(),
    extents: fc.integer({ min: 1, max: 3 }),
    offsetBytes: fc.constantFrom(4, 8),
  });

  test.each(Object.keys(PLACES))(
    "in %s, it is reported and gone, and cleaning again changes nothing",
    async (place) => {
      const [category, plant] = PLACES[place];
      const drawn = await decodeHeif(buildHeif([main]));
      const holds = fc.asyncProperty(
        fc.stringMatching(/^[A-Za-z]{12,24}$/),
        layouts,
        async (marker, layout) => {
          const planted = plant(marker);
          const once = await clean(
            buildHeif([planted.main ?? main, ...(planted.items ?? [])], { ...layout, ...planted }),
          );
          expect(once.present).toContain(category);
          expect(once.output.includes(marker)).toBe(false);
          expect(await decodeHeif(once.output)).toEqual(drawn);
          const twice = await clean(once.output);
          expect(twice.present).toEqual([]);
          expect(twice.output.equals(once.output)).toBe(true);
        },
      );
      await fc.assert(holds, { seed: 23008, numRuns: 4 });
    },
  );
});
