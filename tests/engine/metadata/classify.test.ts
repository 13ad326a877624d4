import * as fc from "fast-check";

import { memorySource } from "@/engine/bytes/sources";
import { emptyReport } from "@/engine/format";
import { classifyExif } from "@/engine/metadata/exif";
import { classifyPhotoshop } from "@/engine/metadata/iptc";
import { classifyXmp } from "@/engine/metadata/xmp";
import { withoutLocation } from "@/engine/metadata/xmpLocation";
import { inJob } from "@/tests/support/engine";
import {
  ascii,
  exifBlock,
  iptcBlock,
  photoshopBlock,
  POSITION,
  rational,
  raw,
  richExif,
  short,
  withExifPrefix,
  xmpPacket,
} from "@/tests/support/exif";

function sorted(sort, block) {
  const report = emptyReport();
  sort(block, report);
  return [...report.categories].sort();
}

const sortedXmp = (packet) =>
  inJob(async (job) => {
    const report = emptyReport();
    await classifyXmp(memorySource(packet), report, job);
    return [...report.categories].sort();
  });

describe("Exif", () => {
  test.each([false, true])(
    "a camera's block is sorted whatever its byte order (little-endian: %s)",
    (littleEndian) => {
      const categories = ["author", "dates", "device", "location", "software", "thumbnail"];
      expect(sorted(classifyExif, richExif({ littleEndian }))).toEqual(categories);
      expect(sorted(classifyExif, withExifPrefix(richExif({ littleEndian })))).toEqual(categories);
    },
  );

  test.each([
    ["a position", { gps: POSITION }, ["location"]],
    [
      "a GPS block with no fix",
      { gps: [ascii(1, "N"), rational(2, 0, 0, 0, 0, 0, 0), rational(4, 0, 1, 0, 1, 0, 1)] },
      [],
    ],
    ["a GPS date", { gps: [ascii(29, "2024:01:02")] }, ["dates"]],
    ["a copyright line", { main: [ascii(0x8298, "Someone")] }, ["author"]],
    ["blank fields", { main: [ascii(0x013b, "   "), ascii(0x0132, "    :  :     :  :  ")] }, []],
    ["an empty comment", { exif: [raw(0x9286, "ASCII\0\0\0        ")] }, []],
    ["a description", { main: [ascii(0x010e, "Our house")] }, ["xmp"]],
    ["an unknown tag", { exif: [ascii(0xfde8, "Anything")] }, ["xmp"]],
    ["orientation and resolution", { main: [short(0x0112, 6), rational(0x011a, 72, 1)] }, []],
    ["IPTC inside it", { main: [raw(0x83bb, iptcBlock({ 90: "Paris" }))] }, ["location", "xmp"]],
    [
      "a preview in the maker note",
      { exif: [raw(0x927c, [1, 0xff, 0xd8, 0xff, 0xdb])] },
      ["device", "thumbnail"],
    ],
    [
      "an owner in Canon's maker note",
      {
        main: [ascii(0x010f, "Canon")],
        exif: [raw(0x927c, exifBlock({ main: [ascii(9, "Ann")] }).subarray(8))],
      },
      ["author", "device"],
    ],
  ])("%s", (_, parts, categories) => {
    expect(sorted(classifyExif, exifBlock(parts))).toEqual(categories);
  });

  test("bytes that no entry points to are reported", () => {
    const block = Buffer.concat([exifBlock({ main: [short(0x0112, 6)] }), Buffer.from("an old value")]);
    expect(sorted(classifyExif, block)).toEqual(["xmp"]);
  });
});

describe("XMP", () => {
  test.each([
    [{ "exif:GPSLatitude": "48,51N" }, "location"],
    [{ "photoshop:City": "Paris" }, "location"],
    [{ "dc:coverage": ["Paris"] }, "location"],
    [{ "xmpDM:shotLocation": "Paris" }, "location"],
    [{ "dwc:decimalLatitude": "48.85" }, "location"],
    [{ "tiff:Model": "Camera" }, "device"],
    [{ "xmp:CreateDate": "2024" }, "dates"],
    [{ "dc:creator": ["Ann"] }, "author"],
    [{ "xmp:CreatorTool": "Editor" }, "software"],
  ])("%j is %s", async (properties, category) => {
    expect(await sortedXmp(xmpPacket(properties))).toEqual([category, "xmp"]);
  });

  test("a creator's address is a location, and goes without the rest of the contact", async () => {
    const contact = (address) =>
      Buffer.from(`<c:CreatorContactInfo c:CiEmailWork="a@b.example"${address}</c:CreatorContactInfo>`);
    const packet = contact(' c:CiAdrPcode="75001"><c:CiAdrExtadr>1 Rue Haute</c:CiAdrExtadr>');
    expect(await sortedXmp(packet)).toEqual(["author", "location", "xmp"]);
    expect(Buffer.from(await inJob((job) => withoutLocation(packet, job)))).toEqual(contact(">"));
  });

  test("empty properties count for nothing", async () => {
    expect(await sortedXmp(xmpPacket({ "photoshop:City": "", "dc:creator": [" "] }))).toEqual(["xmp"]);
  });

  test("a property is found far into a long packet, and in UTF-16", async () => {
    const packet = xmpPacket({ "xmp:Label": "x".repeat(300_000), "photoshop:City": "Paris" });
    expect(await sortedXmp(packet)).toEqual(["location", "xmp"]);
    expect(await sortedXmp(Buffer.from(packet.toString(), "utf16le"))).toEqual(["location", "xmp"]);
  });
});

test("Photoshop resources are sorted with the IPTC inside them", () => {
  const iptc = iptcBlock({ 55: "20240102", 80: "Ann", 90: " " });
  const block = photoshopBlock({ 0x03ed: Buffer.alloc(3), 0x0404: iptc, 0x040c: Buffer.alloc(9) });
  expect(sorted(classifyPhotoshop, block)).toEqual(["author", "dates", "thumbnail", "xmp"]);
});

test("a damaged block never throws", () => {
  const blocks = [richExif(), photoshopBlock({ 0x0404: iptcBlock({ 80: "Ann" }), 0x0424: xmpPacket() })];
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 12 });
  const property = fc.property(fc.constantFrom(...blocks), edits, fc.nat(), (block, changes, cut) => {
    const bytes = Buffer.from(block);
    for (const [at, value] of changes) bytes[at % bytes.length] = value;
    for (const sort of [classifyExif, classifyPhotoshop]) {
      expect(() => sort(bytes.subarray(0, 1 + (cut % (2 * bytes.length))), emptyReport())).not.toThrow();
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
