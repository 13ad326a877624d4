import * as fc from "fast-check";

import { memorySource } from "@/engine/bytes/sources";
import { heif as format } from "@/engine/heif";
import { Refusal } from "@/engine/outcomes";
import { clean, compress, inJob } from "@/tests/support/engine";
import * as heif from "@/tests/support/heif";

const { box, buildHeif, clap, grid, irot, ispe, picture, swatch, uint } = heif;
const tile = swatch(1, 10);
const sized = (width, height) =>
  buildHeif([{ ...tile, properties: [tile.properties[0], ispe(width, height)] }]);
const derived = (id, source) => ({
  id,
  type: "iden",
  references: { dimg: [source] },
  properties: [ispe(32, 32)],
});

function patched(bytes, type, offset, field) {
  const copy = Buffer.from(bytes);
  field.copy(copy, copy.indexOf(type) + offset);
  return copy;
}

test.each([
  ["no transformation", [], [96, 64]],
  ["a quarter turn", [irot(3)], [64, 96]],
  ["a half turn", [irot(2)], [96, 64]],
  ["a crop and then a turn", [clap(90, 50), irot(1)], [50, 90]],
])("the size is as shown after %s", async (_, properties, size) => {
  const bytes = buildHeif([picture(1, { width: 96, properties })]);
  const [drawn] = await heif.decodeHeif(bytes);
  const { widthPx, heightPx } = await clean(bytes);
  expect([widthPx, heightPx]).toEqual(size);
  expect([drawn.width, drawn.height]).toEqual(size);
});

test("a HEIC that the picker names .jpeg is known by its bytes", async () => {
  const { kind, outUri } = await clean(heif.phonePhoto(), { name: "IMG_1.jpeg" });
  expect(kind).toBe("heic");
  expect(outUri).toMatch(/\/IMG_1-clean\.heic$/);
});

test.each([
  ["AVIF", "avifmif1miaf"],
  ["a video", "mp42isom"],
])("%s is no HEIF picture", async (_, brands) => {
  expect((await clean(buildHeif([tile], { brands }))).reason).toBe("unknownType");
});

test.each([
  [6000, 5000, "imageTooLarge"],
  [17_000, 800, "imageTooLarge"],
  [6000, 4000, null],
])("%i × %i is judged from its header alone", async (width, height, reason) => {
  expect((await clean(sized(width, height))).reason).toBe(reason);
});

test.each([false, true])("a file cut off at any point says so (meta box last: %s)", async (metaLast) => {
  const whole = heif.phonePhoto({ metaLast });
  const boxStarts = ["meta", "mdat"].map((type) => whole.lastIndexOf(type) - 4);
  const ends = [...boxStarts, ...boxStarts.map((at) => at + 5), whole.length - 1];
  for (let end = 40; end < whole.length; end += 1499) ends.push(end);
  for (const end of ends)
    expect([end, (await compress(whole.subarray(0, end))).reason]).toEqual([end, "cutOff"]);
});

test("a photo whose motion video is cut off is still whole", async () => {
  const bytes = heif.phonePhoto({ after: [box("mpvd", Buffer.alloc(500, 1))] });
  expect((await clean(bytes.subarray(0, -100))).output.equals((await clean(bytes)).output)).toBe(true);
});

test("an extent of length zero runs to the end of its store", async () => {
  const whole = buildHeif([tile]);
  const { output } = await clean(patched(whole, "mdat", -8, uint(0, 4)));
  expect(output.equals((await clean(whole)).output)).toBe(true);
});

test.each([
  ["a tile of zeros", buildHeif([{ ...tile, data: Buffer.alloc(500) }, swatch(2, 20)])],
  ["a missing tile", buildHeif([grid(3, [1, 2], { side: 32 }), tile])],
  ["too few tiles", buildHeif([{ ...grid(3, [1, 2], { side: 32 }), references: { dimg: [1] } }, tile])],
  ["no primary item", buildHeif([tile], { primary: 5 })],
  ["a size of zero", sized(0, 32)],
  ["a box larger than its parent", patched(buildHeif([tile]), "iinf", -4, uint(99_999, 4))],
])("a file with %s is damaged in both modes", async (_, bytes) => {
  expect([(await clean(bytes)).reason, (await compress(bytes)).reason]).toEqual(["damaged", "damaged"]);
});

const chain = Array.from({ length: 20 }, (_, i) => derived(21 - i, 20 - i));

/** Every item after the first points at the same 100 kB. */
function sharingBytes(type, count) {
  const items = Array.from({ length: count }, (_, i) => ({
    id: i + 2,
    type,
    data: Buffer.alloc(i ? 1 : 100_000),
  }));
  const bytes = buildHeif([tile, ...items]);
  const extentAt = (index) => bytes.indexOf("iloc") + 24 + 20 * index;
  for (let i = 2; i <= count; i++) bytes.copy(bytes, extentAt(i), extentAt(1), extentAt(1) + 8);
  return bytes;
}

const manyExtents = patched(buildHeif([tile]), "iloc", 22, uint(0xffff, 2));

test.each([
  ["a picture derived from itself", buildHeif([derived(2, 3), derived(3, 2)])],
  ["a deep chain of derived pictures", buildHeif([...chain, tile])],
  ["a false count of items", patched(buildHeif([tile]), "iinf", 8, uint(60_000, 2))],
  ["a false count of extents", manyExtents],
  ["one block of metadata claimed over and over", sharingBytes("Exif", 10)],
  ["one tile claimed over and over", sharingBytes("hvc1", 700)],
  ["thousands of empty boxes", buildHeif([tile], { after: Array(5000).fill(box("free")) })],
  [
    "a huge picture cropped small",
    buildHeif([{ ...tile, properties: [tile.properties[0], ispe(60_000, 60_000), clap(9, 9)] }]),
  ],
])("%s is too complex", async (_, bytes) => {
  expect(await compress(bytes)).toMatchObject({ status: "skipped", reason: "tooComplex" });
});

test("a mutated file is refused, or cleaned to one that reads back with no metadata", async () => {
  const samples = await heif.samples();
  const edits = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.nat(9))), {
    minLength: 1,
    maxLength: 4,
  });
  const holds = fc.asyncProperty(fc.constantFrom(...samples), edits, (sample, changes) =>
    inJob(async (job) => {
      const bytes = Buffer.from(sample);
      const metaAt = bytes.lastIndexOf("meta", bytes.indexOf("hdlr")) - 4;
      for (const [at, value] of changes) bytes[metaAt + (at % sample.readUInt32BE(metaAt))] = value;
      const file = memorySource(bytes);
      const path = await format
        .inspect(file, job)
        .then(() => format.clean(file, job))
        .catch((error) => {
          if (!(error instanceof Refusal)) throw error;
        });
      if (!path) return;
      const result = await job.open(path);
      expect(await format.inspect(result, job)).toEqual(await format.inspect(file, job));
      expect([...(await format.findMetadata(result, job)).categories]).toEqual([]);
    }),
  );
  await fc.assert(holds, { seed: 14496, numRuns: 500 });
});
