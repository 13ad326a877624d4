import * as fc from "fast-check";

import { MemorySink } from "@/engine/bytes/sinks";
import { memorySource } from "@/engine/bytes/sources";
import { emptyReport } from "@/engine/format";
import { writeStripped } from "@/engine/jpeg/clean";
import { classifyEmbedded, stripEmbedded } from "@/engine/jpeg/embedded";
import { readPicture } from "@/engine/jpeg/header";
import { MAX_SCANS, MAX_SEGMENTS } from "@/engine/jpeg/limits";
import { clean, compress, inJob } from "@/tests/support/engine";
import { richExif } from "@/tests/support/exif";
import { exifSegment, joined, partsOf, photo, samples, segment, withSegments } from "@/tests/support/jpeg";

function withFrameSize(jpeg, width, height) {
  const { start } = partsOf(jpeg).segments.find(({ marker }) => marker === 0xc0);
  const changed = Buffer.from(jpeg);
  changed.writeUInt16BE(height, start + 5);
  changed.writeUInt16BE(width, start + 7);
  return changed;
}

describe.each([
  ["Clean", clean],
  ["Compress", compress],
])("%s", (_, run) => {
  test.each([false, true])("refuses a file cut off anywhere (progressive: %s)", async (progressive) => {
    // The thumbnail has an end marker of its own.
    const whole = withSegments(await photo(48, 32, { progressive }), exifSegment(richExif()));
    for (let length = whole.length - 3; length >= 3; length -= 53) {
      expect(await run(whole.subarray(0, length))).toMatchObject({ reason: "cutOff", output: null });
    }
  });

  test("refuses a download that stopped and left zeros", async () => {
    expect((await run((await photo()).fill(0, 2000))).reason).toBe("cutOff");
  });

  test("refuses a header that promises far more than its scan holds", async () => {
    expect((await run(withFrameSize(await photo(), 4000, 4000))).reason).toBe("cutOff");
  });

  test.each([0xc4, 0xdb, 0xdd])(
    "refuses table segment %d where its length takes in other bytes",
    async (marker) => {
      expect((await run(withSegments(await photo(), segment(marker, "\0\0SECRET")))).reason).toBe("damaged");
    },
  );

  test("rejects too many pixels from the header alone", async () => {
    expect((await run(withFrameSize(await photo(), 6000, 5000))).reason).toBe("imageTooLarge");
    expect((await run(withFrameSize(await photo(), 17000, 800))).reason).toBe("imageTooLarge");
  });

  test("skips a picture whose height comes after its scan", async () => {
    expect((await run(withFrameSize(await photo(), 96, 0))).reason).toBe("unsupportedStructure");
  });

  test("refuses more segments or scans than any real file has", async () => {
    const jpeg = await photo(8, 8);
    const comments = Buffer.alloc(4 * (MAX_SEGMENTS + 1), segment(0xfe));
    const scans = new Array(MAX_SCANS + 1).fill(segment(0xda, "\x01\x01\0\0\x3f\0"));
    expect((await run(withSegments(jpeg, comments))).reason).toBe("tooComplex");
    expect((await run(joined(jpeg.subarray(0, -2), ...scans, "\xff\xd9"))).reason).toBe("tooComplex");
  });

  test("ends every mutated file in a result or a reason", async () => {
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 6 });
    const property = fc.asyncProperty(
      fc.constantFrom(...(await samples())),
      edits,
      async (sample, changes) => {
        const bytes = Buffer.from(sample);
        for (const [at, value] of changes) bytes[at % bytes.length] = value;
        const { status, reason, output } = await run(bytes);
        expect(status === "done").toBe(output !== null);
        expect(["metadataRemains", "resultUnreadable", "unexpected"]).not.toContain(reason);
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 100 });
  });
});

test("a PDF's JPEG is stripped even with junk before it and no end marker", async () => {
  const bare = await photo();
  const source = memorySource(
    joined("\r\n", withSegments(bare, exifSegment(richExif({ orientation: 6 }))).subarray(0, -2)),
  );
  const [sink, report] = [new MemorySink(), emptyReport()];
  await inJob(async (job) => {
    await classifyEmbedded(source, report, job);
    await writeStripped(sink, await stripEmbedded(await readPicture(source, job)));
  });
  expect(report.categories).toContain("location");
  expect(Buffer.from(sink.bytes())).toEqual(bare);
});
