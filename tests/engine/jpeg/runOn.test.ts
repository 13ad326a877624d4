import { MemorySink } from "@/engine/bytes/sinks";
import { memorySource } from "@/engine/bytes/sources";
import { writeStripped } from "@/engine/jpeg/clean";
import { stripEmbedded } from "@/engine/jpeg/embedded";
import { readPicture } from "@/engine/jpeg/header";
import { clean, compress, inJob } from "@/tests/support/engine";
import { exifBlock, POSITION } from "@/tests/support/exif";
import { exifSegment, joined, photo, scene, withSegments } from "@/tests/support/jpeg";
import { codedJpeg } from "@/tests/support/jpegBlocks";

function uint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return bytes;
}

/** One field, and the index that leads to it. */
function samsungTrailer(...value) {
  const field = joined("\0\0\x01\x0a", uint32(14), "Image_UTC_Data", ...value);
  const index = joined(
    "SEFH",
    uint32(101),
    uint32(1),
    "\0\0\x01\x0a",
    uint32(field.length),
    uint32(field.length),
  );
  return joined(field, index, uint32(index.length), "SEFT");
}

const noise = Buffer.from(Array.from({ length: 20_000 }, (_, at) => (at * at * 31 + at * 7) >> 3));

const PICTURES = {
  baseline: () => photo(300, 260),
  progressive: () => photo(300, 260, { progressive: true }),
  "progressive, with long runs": () => scene(203, 61).jpeg({ quality: 30, mozjpeg: true }).toBuffer(),
  "with restarts": () =>
    codedJpeg({
      width: 65,
      height: 41,
      sampling: [
        [2, 1],
        [1, 1],
        [1, 1],
      ],
      restartInterval: 2,
      blockAt: (channel, x, y) => [9 * x - 7 * y + channel, 5, -1, 0, 0, 255],
    }),
};

const TRAILERS = {
  "Samsung's video": samsungTrailer("SECRET", noise),
  "Samsung's video, with a far end marker": samsungTrailer("SECRET", Buffer.alloc(5000, 1), "\xff\xd9"),
  "text and an end marker": joined("\0Taken by SECRET\xff\xd9"),
  "a start marker": joined("\xff\xd8\xff\xe1\0\x08SECRET"),
  "noise that holds markers": joined("\x01SECRET", noise),
  zeros: Buffer.alloc(3000),
  nothing: Buffer.alloc(0),
};

describe.each(Object.entries(PICTURES))("a picture with no end marker (%s)", (_, make) => {
  test.each(Object.entries(TRAILERS))("is whole, and loses %s", async (_, trailer) => {
    const sound = Buffer.from(await make());
    const file = joined(
      withSegments(sound, exifSegment(exifBlock({ gps: POSITION }))).subarray(0, -2),
      trailer,
    );
    const { output, present } = await clean(file);
    expect(output).toEqual(sound);
    expect(present).toEqual(trailer.includes("SECRET") ? ["location", "xmp"] : ["location"]);
    expect((await compress(file)).output).toEqual((await compress(sound)).output);
  });

  test.each([
    ["Samsung's video", TRAILERS["Samsung's video, with a far end marker"]],
    ["zeros", Buffer.alloc(100_000)],
    ["text", Buffer.alloc(100_000, "Taken on 2024-05-06, ")],
  ])("is refused where it lacks blocks, though %s follows", async (_, trailer) => {
    const sound = Buffer.from(await make());
    for (let lost = 30; lost < 230; lost += 13) {
      expect((await clean(joined(sound.subarray(0, -lost), trailer))).status).toBe("rejected");
    }
  });
});

test("a progressive picture that lacks its last scan is cut off", async () => {
  const sound = await PICTURES.progressive();
  expect((await clean(sound.subarray(0, sound.lastIndexOf("ffc4", "hex")))).reason).toBe("cutOff");
});

test("an index that an editor left stale does not cut a picture short", async () => {
  const sound = await photo();
  expect((await clean(joined(sound, samsungTrailer(noise.subarray(0, 900)).subarray(500)))).output).toEqual(
    sound,
  );
});

test("a PDF's JPEG loses such a trailer too", async () => {
  const [sound, sink] = [await photo(), new MemorySink()];
  const source = memorySource(joined(sound.subarray(0, -2), samsungTrailer("SECRET")));
  await inJob(async (job) => writeStripped(sink, await stripEmbedded(await readPicture(source, job))));
  expect(Buffer.from(sink.bytes())).toEqual(sound);
});
