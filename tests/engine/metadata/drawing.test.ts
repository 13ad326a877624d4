import sharp from "sharp";

import { emptyReport } from "@/engine/format";
import { buildExif, readDrawing } from "@/engine/metadata/drawing";
import { classifyExif } from "@/engine/metadata/exif";
import { gainMapXmp, classifyGainMapXmp } from "@/engine/metadata/gainMapXmp";
import { isSrgb } from "@/engine/metadata/icc";
import { ascii, exifBlock, richExif, short, xmpPacket } from "@/tests/support/exif";
import { builtInProfile, exifSegment, photo, withSegments } from "@/tests/support/jpeg";

const text = (bytes) => Buffer.from(bytes).toString("latin1");

function categories(sort, block) {
  const report = emptyReport();
  sort(block, report);
  return [...report.categories].sort();
}

test("a rebuilt Exif block gives another reader its orientation", async () => {
  const block = buildExif(readDrawing(richExif({ orientation: 7, littleEndian: true })));
  expect((await sharp(withSegments(await photo(), exifSegment(block))).metadata()).orientation).toBe(7);
});

test("a rebuilt Exif block keeps its drawing values and has nothing to report", () => {
  const drawing = { ...readDrawing(richExif({ orientation: 6 })), isAdobeRgb: true };
  const block = buildExif(drawing);
  expect(drawing.appleHdr).not.toBeNull();
  expect(readDrawing(block)).toEqual(drawing);
  expect(text(block)).not.toContain("SECRET");
  expect(categories(classifyExif, block)).toEqual([]);
});

test("an upright picture, or one with an impossible orientation, needs no Exif", () => {
  for (const value of [0, 1, 9])
    expect(buildExif(readDrawing(exifBlock({ main: [short(0x0112, value)] })))).toBeNull();
});

test("a block whose header viewers reject gives no orientation, but is still reported", () => {
  const block = richExif({ orientation: 6 }).fill(43, 3, 4);
  expect(readDrawing(block).orientation).toBe(1);
  expect(categories(classifyExif, block)).toContain("location");
});

test.each([
  [0xffff, "R03", true],
  [2, "R98", true],
  [0xffff, "R98", false],
  [1, "R03", false],
])("colour space %d with index %s is Adobe RGB: %s", (space, index, expected) => {
  const block = exifBlock({ exif: [short(0xa001, space)], interop: [ascii(1, index)] });
  expect(readDrawing(block).isAdobeRgb).toBe(expected);
});

describe("a gain map's XMP", () => {
  const packet = xmpPacket({
    "hdrgm:Version": "1.0",
    "hdrgm:GainMapMax": ["2.5", "2.25", "-1e-3"],
    "hdrgm:Gamma": "SECRET",
    "hdrgm:Owner": "SECRET",
    "tiff:Model": "SECRET",
  });

  test("keeps valid parameters and nothing else", () => {
    const rebuilt = text(gainMapXmp(packet));
    expect(rebuilt).toContain('hdrgm:Version="1.0"');
    expect(rebuilt).toContain("<rdf:li>2.5</rdf:li><rdf:li>2.25</rdf:li><rdf:li>-1e-3</rdf:li>");
    expect(rebuilt).not.toContain("SECRET");
  });

  test("reports what it drops, and nothing once rebuilt", () => {
    expect(categories(classifyGainMapXmp, packet)).toEqual(["author", "device", "xmp"]);
    expect(categories(classifyGainMapXmp, gainMapXmp(packet, 1234))).toEqual([]);
    expect(gainMapXmp(gainMapXmp(packet))).toEqual(gainMapXmp(packet));
  });

  test("is known by its namespace, not its prefix", () => {
    const renamed = Buffer.from(packet.toString().replaceAll("hdrgm", "g"));
    expect(gainMapXmp(renamed)).toEqual(gainMapXmp(packet));
  });

  test("is not confused with a depth map's", () => {
    expect(
      gainMapXmp(xmpPacket({ "apdi:AuxiliaryImageType": "disparity", "apdi:IntMaxValue": "255" })),
    ).toBeNull();
  });
});

test("sRGB is told from other profiles", async () => {
  const profiles = await Promise.all(["srgb", "p3", "cmyk"].map(builtInProfile));
  expect([...profiles, new Uint8Array(0)].map(isSrgb)).toEqual([true, false, false, false]);
});
