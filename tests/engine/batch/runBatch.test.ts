import sharp from "sharp";

import { FORMATS } from "@/engine/batch/formats";
import { isUnfinished, totalsOf } from "@/engine/batch/model";
import { copyInto } from "@/engine/bytes/sources";
import { clean, compress } from "@/tests/support/engine";
import { photo } from "@/tests/support/jpeg";
import { readPdf, signedPdf, textPdf } from "@/tests/support/pdf";
import { locatedJpeg, smallFiles } from "@/tests/support/smallFiles";
import { watchedBatch } from "@/tests/support/watchedBatch";

const KINDS = ["pdf", "jpeg", "png", "heic"];
let files;
beforeAll(async () => (files = await smallFiles()));
afterEach(() => jest.restoreAllMocks());

const rigOf = (...contents) => watchedBatch(contents.map((bytes) => ({ name: "same.jpg", bytes })));
const copyOf = (file, job) => job.write("bin", (sink) => copyInto(sink, file));
const fileOf = (bytes, job) => job.write("bin", (sink) => sink.write(bytes));

describe.each(["compress", "clean"])("%s", (mode) => {
  test("bad files end their own rows, and the rest of a mixed batch is done", async () => {
    const rig = rigOf(files.pdf, Buffer.alloc(0), files.jpeg, Buffer.from("text"), files.png, files.heic);
    const rows = await rig.run(mode);

    const endings = rows.map(({ status, reason }) => reason ?? status);
    expect(endings).toEqual(["done", "emptyFile", "done", "unknownType", "done", "done"]);
    expect(rig.messAfter(rows)).toEqual([]);
    const results = rows.flatMap(({ outUri }) => (outUri ? [rig.disk.get(outUri)] : []));
    expect(totalsOf(rows)).toEqual({
      totalInBytes: Buffer.concat(Object.values(files)).length,
      totalOutBytes: Buffer.concat(results).length,
    });
  });

  test("two files of one name each keep their own result", async () => {
    const rig = rigOf(await locatedJpeg(48), await locatedJpeg(64));
    const rows = await rig.run(mode);
    const widths = rows.map(async ({ outUri }) => (await sharp(rig.disk.get(outUri)).metadata()).width);
    expect(await Promise.all(widths)).toEqual([48, 64]);
  });

  test.each(KINDS)("a %s cut off at any length is never done, and says so", async (kind) => {
    const { length } = files[kind];
    const lengths = Array.from({ length: 40 }, (_, step) => 32 + Math.floor((step * (length - 64)) / 39));
    const rig = rigOf(...lengths.map((each) => files[kind].subarray(0, each)));
    const rows = await rig.run(mode);
    expect(rows.map(({ reason }) => reason)).toEqual(lengths.map(() => "cutOff"));
    expect(rig.messAfter(rows)).toEqual([]);
  });

  test("a signed PDF is skipped until the person agrees", async () => {
    const rig = rigOf(signedPdf());
    const rows = await rig.run(mode, { signedConfirmed: false });
    expect(rows).toMatchObject([{ isSigned: true, status: "skipped", reason: "signedUnconfirmed" }]);
    expect(rig.messAfter(rows)).toEqual([]);
    expect(await rig.run(mode, { signedConfirmed: true })).toMatchObject([{ status: "done" }]);
  });

  test("a bug fails its row, which can be retried, and the batch goes on", async () => {
    const bug = new TypeError("a bug");
    jest.spyOn(FORMATS.png, mode).mockRejectedValue(bug);
    const onBug = jest.fn();
    const rig = rigOf(files.png, files.jpeg);
    const rows = await rig.run(mode, { onBug });

    expect(rows).toMatchObject([{ status: "failed", reason: "unexpected" }, { status: "done" }]);
    expect(onBug.mock.calls).toEqual([[bug]]);
    expect(rows.map(isUnfinished)).toEqual([true, false]);
    expect(rig.messAfter(rows)).toEqual([]);
  });

  test.each([
    ["cannot be read", () => files.pdf.subarray(0, 100)],
    ["has lost a page", () => textPdf(19)],
  ])("a result that %s is never given out, nor blamed on the original", async (_, result) => {
    jest.spyOn(FORMATS.pdf, "clean").mockImplementation((_, job) => fileOf(result(), job));
    jest
      .spyOn(FORMATS.pdf, "compress")
      .mockImplementation(async (_, __, job) => ({ path: await fileOf(result(), job) }));
    const rig = rigOf(textPdf(20));
    const rows = await rig.run(mode);
    expect(rows).toMatchObject([{ status: "failed", reason: "resultUnreadable", outUri: null }]);
    expect(rig.messAfter(rows)).toEqual([]);
  });
});

describe("Compress", () => {
  test("a re-encoded photo has no location", async () => {
    const row = await compress(files.jpeg);
    expect(row.notes).toEqual([]);
    expect((await sharp(row.output).metadata()).exif).toBeUndefined();
  });

  test("a result that is not smaller gives way to the original bytes", async () => {
    const { output: original } = await compress(await photo(256, 256), { profile: "small" });
    const row = await compress(original, { profile: "high" });
    expect(row).toMatchObject({ status: "done", notes: ["alreadyOptimal"], outBytes: original.length });
    expect(row.output).toEqual(original);
  });

  test.each([
    [[], ["metadataOnly"]],
    [["heicToJpeg"], ["metadataOnly"]],
    [["coloursKept"], ["coloursKept"]],
  ])(
    "a picture that does not shrink, with the notes %j, still loses its location",
    async (notes, expected) => {
      jest
        .spyOn(FORMATS.jpeg, "compress")
        .mockImplementation(async (file, _, job) => ({ path: await copyOf(file, job), notes }));
      const row = await compress(files.jpeg);
      expect(row).toMatchObject({ notes: expected, output: (await clean(files.jpeg)).output });
    },
  );

  test("a picture's row has the pixel size of its result", async () => {
    const row = await compress(files.png, { profile: "small" });
    expect(row).toMatchObject({ widthPx: 2600, outWidthPx: 1600, outHeightPx: 1 });
  });

  test("a target applies to PDFs alone, and a missed one keeps the best result", async () => {
    const rig = rigOf(files.pdf, files.jpeg);
    const rows = await rig.run("compress", { targetBytes: 10 });
    expect(rows).toMatchObject([
      { status: "targetMissed", outBytes: expect.any(Number) },
      { status: "done" },
    ]);
    expect((await readPdf(rig.disk.get(rows[0].outUri))).pageCount).toBe(1);
    expect(rig.messAfter(rows)).toEqual([]);
  });
});

describe("Clean", () => {
  test.each(KINDS)(
    "a %s with nothing to remove still gives its copy, noted as already clean",
    async (kind) => {
      const first = await clean(files[kind]);
      expect(first.notes).not.toContain("alreadyClean");
      expect(first.findings.map(({ removed }) => removed)).toEqual(
        first.findings.map(({ present }) => present),
      );

      const second = await clean(first.output);
      expect(second).toMatchObject({ status: "done", present: [], output: first.output });
      expect(second.notes).toContain("alreadyClean");
    },
  );

  test("a result that still holds metadata is never given out", async () => {
    jest.spyOn(FORMATS.jpeg, "clean").mockImplementation(copyOf);
    const rig = rigOf(files.jpeg);
    const rows = await rig.run("clean");
    const [row] = rows;
    expect(row).toMatchObject({ status: "skipped", reason: "metadataRemains" });
    expect(row.findings.some(({ removed }) => removed)).toBe(false);
    expect(rig.messAfter(rows)).toEqual([]);
  });
});
