import * as fc from "fast-check";
import sharp from "sharp";

import { clean } from "@/tests/support/engine";
import {
  ascii,
  exifBlock,
  iptcBlock,
  photoshopBlock,
  richExif,
  short,
  xmpPacket,
} from "@/tests/support/exif";
import {
  builtInProfile,
  codingOf,
  exifSegment,
  joined,
  partsOf,
  photo,
  profileSegment,
  samplesOf,
  scene,
  segment,
  withPictures,
  withSegments,
  xmpSegment,
} from "@/tests/support/jpeg";

const inHeader = (make) => (jpeg, secret) => withSegments(jpeg, make(secret));
const beforeLastScan = (make) => (jpeg, secret) => {
  const at = jpeg.lastIndexOf(Buffer.of(0xff, 0xc4));
  return joined(jpeg.subarray(0, at), make(secret), jpeg.subarray(at));
};
let small;
const smallWith = (secret) => withSegments(small, segment(0xfe, secret));

/** Each place, how to plant a text there, and a category that must then be reported. */
const PLACES = [
  ["between scans", beforeLastScan((secret) => segment(0xfe, secret)), "xmp"],
  ["Exif between scans", beforeLastScan((secret) => exifSegment(richExif({ secret }))), "location"],
  [
    "Exif, its maker note and its thumbnail",
    inHeader((secret) => exifSegment(richExif({ secret }))),
    "thumbnail",
  ],
  ["XMP", inHeader((secret) => xmpSegment(xmpPacket({ "dc:creator": [secret] }))), "author"],
  [
    "extended XMP",
    inHeader((secret) => segment(0xe1, "http://ns.adobe.com/xmp/extension/\0", secret)),
    "xmp",
  ],
  [
    "IPTC",
    inHeader((secret) => segment(0xed, photoshopBlock({ 0x0404: iptcBlock({ 90: secret }) }))),
    "location",
  ],
  ["a comment", inHeader((secret) => segment(0xfe, secret)), "xmp"],
  ["C2PA", inHeader((secret) => segment(0xeb, "JP\0\x01\0\0\0\x01jumb", secret)), "xmp"],
  [
    "a JFIF thumbnail",
    inHeader((secret) => segment(0xe0, "JFIF\0\x01\x01\0\0\x01\0\x01\x04\x01", secret)),
    "thumbnail",
  ],
  ["a JFXX thumbnail", inHeader((secret) => segment(0xe0, "JFXX\0\x10", smallWith(secret))), "thumbnail"],
  ["the Adobe marker's tail", inHeader((secret) => segment(0xee, "Adobe\0\x64\0\0\0\0\x01", secret)), "xmp"],
  ["a false profile", inHeader((secret) => profileSegment(secret)), "xmp"],
  ["stray bytes", inHeader((secret) => joined(segment(0xfe), secret)), "xmp"],
  [
    "a preview",
    (jpeg, secret) => withPictures(jpeg, [{ bytes: smallWith(secret), type: 0x010001 }]),
    "thumbnail",
  ],
  ["a depth map", (jpeg, secret) => withPictures(jpeg, [{ bytes: smallWith(secret) }]), "xmp"],
  ["a motion photo's video", (jpeg, secret) => joined(jpeg, "\0\0\0\x18ftypmp42", secret, "\xff\xd9"), "xmp"],
];

beforeAll(async () => {
  small = await photo(8, 8);
});

test.each(PLACES)("a text in %s is reported and removed", async (_, plant, category) => {
  const original = await photo(48, 32, { progressive: true });
  const { status, present, output } = await clean(plant(original, "SECRET-TEXT!"));
  expect(status).toBe("done");
  expect(present).toContain(category);
  expect(output.includes("SECRET")).toBe(false);
  expect(codingOf(output)).toEqual(codingOf(original));
  expect(partsOf(output).trailer).toHaveLength(0);
});

test("any mix of planted texts goes, the pixels stay, and cleaning again changes nothing", async () => {
  const original = await photo(48, 32, { progressive: true });
  const pixels = await samplesOf(original);
  const secrets = fc.stringMatching(/^[A-Za-z0-9]{12}$/);
  const property = fc.asyncProperty(fc.subarray(PLACES), secrets, async (places, secret) => {
    const once = await clean(places.reduce((jpeg, [, plant]) => plant(jpeg, secret), original));
    const twice = await clean(once.output);
    expect(once.output.includes(secret)).toBe(false);
    expect(await samplesOf(once.output)).toEqual(pixels);
    expect(twice.output).toEqual(once.output);
    expect(twice.present).toEqual([]);
  });
  await fc.assert(property, { seed: 3, numRuns: 40 });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])("orientation %d is the only tag that stays", async (orientation) => {
  const original = withSegments(await photo(), exifSegment(richExif({ orientation })));
  const { output, widthPx, notes } = await clean(original);
  const metadata = await sharp(output).metadata();
  expect(metadata.orientation ?? 1).toBe(orientation);
  expect(metadata.exif?.length ?? 0).toBe(orientation === 1 ? 0 : 32);
  expect(widthPx).toBe(orientation > 4 ? 64 : 96);
  expect(notes.includes("orientationStays")).toBe(orientation > 1);
});

test("the colour profile stays, also one that spans segments", async () => {
  const original = await scene().withIccProfile("cmyk").toColourspace("cmyk").jpeg().toBuffer();
  const { output, notes } = await clean(withSegments(original, segment(0xfe, "SECRET")));
  const { icc } = await sharp(output).metadata();
  expect(icc.length).toBeGreaterThan(0xffff);
  expect(icc.equals(await builtInProfile("cmyk"))).toBe(true);
  expect(notes).toContain("profileStays");
});

test("a CMYK picture keeps its Adobe marker, and so its colours", async () => {
  const original = await scene().toColourspace("cmyk").jpeg().toBuffer();
  const { output } = await clean(withSegments(original, segment(0xfe, "SECRET")));
  expect(output).toEqual(original);
  expect(output.includes("Adobe")).toBe(true);
});

test("Photoshop's list of scans stays in the Adobe marker, and is not metadata", async () => {
  const adobe = segment(0xee, "Adobe\0d@\0\0\0\x01\x03\0\x10\x03\x02\x03\x06", Buffer.alloc(12, 9));
  const original = withSegments(await photo(), adobe);
  expect(await clean(original)).toMatchObject({ present: [], output: original });
});

test("a camera's Adobe RGB hint stays only where there is no profile", async () => {
  const hint = exifSegment(exifBlock({ exif: [short(0xa001, 0xffff)], interop: [ascii(1, "R03")] }));
  const original = withSegments(await photo(), hint);
  const withProfile = withSegments(original, profileSegment(await builtInProfile("p3")));
  expect((await clean(original)).output.includes("R03")).toBe(true);
  expect((await clean(withProfile)).output.includes("R03")).toBe(false);
});

test("a file with nothing to remove still gives its copy", async () => {
  const original = await photo();
  expect(await clean(original)).toMatchObject({ status: "done", notes: ["alreadyClean"], output: original });
});

test("padding is removed but is not reported as metadata", async () => {
  const original = await photo();
  const padded = joined(
    withSegments(original, [0xff, 0xff], segment(0xe5, Buffer.alloc(99))),
    Buffer.alloc(500),
  );
  expect(await clean(padded)).toMatchObject({ present: [], output: original });
});

test("a position that only a preview holds is reported", async () => {
  const preview = { bytes: withSegments(small, exifSegment(richExif())), type: 0x010001 };
  expect((await clean(withPictures(await photo(), [preview]))).present).toContain("location");
});
