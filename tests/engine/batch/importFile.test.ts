import { setImmediate } from "node:timers/promises";

import { importFile } from "@/engine/batch/importFile";
import { newItem } from "@/engine/batch/model";
import { CancelFlag } from "@/engine/cancelFlag";
import { Refusal } from "@/engine/outcomes";
import { buildHeif, ispe, picture } from "@/tests/support/heif";
import { joined, photo } from "@/tests/support/jpeg";
import { memoryOriginal } from "@/tests/support/memoryDisk";
import { buildPng, dataIn } from "@/tests/support/png";
import { smallFiles } from "@/tests/support/smallFiles";
import { watchedBatch } from "@/tests/support/watchedBatch";

const KINDS = ["pdf", "jpeg", "png", "heic"];
let files;
beforeAll(async () => (files = await smallFiles()));

/** The row, with how many `copies` the sandbox holds and how often the picker's own was `released`. */
async function imported(bytes, { name = "input", mode = "compress", copyTo, ...options } = {}) {
  const { host, disk } = watchedBatch([]);
  const original = { ...memoryOriginal(disk, name, bytes), release: jest.fn(async () => undefined) };
  if (copyTo) original.copyTo = (path) => (disk.set(path, bytes.subarray(0, 9)), copyTo());
  const row = await importFile(host, original, newItem("id", "batch", name, name), { mode, ...options });
  await setImmediate();
  return { ...row, copies: disk.size, released: original.release.mock.calls.length };
}

const refused = (reason, status = "rejected") => ({
  status,
  reason,
  workingCopyUri: null,
  copies: 0,
  released: 1,
});

describe("a file's type comes from its first bytes", () => {
  test.each(KINDS)("a %s is known under any extension or none", async (kind) => {
    for (const name of ["a.PDF", "a.jpeg", "a.png", "a.HEIC", "a.txt", "a"]) {
      const queued = { name, kind, status: "queued", inBytes: files[kind].length, copies: 1, released: 1 };
      expect(await imported(files[kind], { name })).toMatchObject(queued);
    }
  });

  test.each([
    ["a GIF", "GIF89a\x01\0\x01\0"],
    ["a WebP", "RIFF\x20\0\0\0WEBPVP8 "],
    ["an AVIF", "\0\0\0\x1cftypavif\0\0\0\0avifmif1miaf"],
    ["a video", "\0\0\0\x18ftypmp42\0\0\0\0mp42isom"],
    ["a web page saved in a download's place", "<!DOCTYPE html><title>Sign in to get a.pdf</title>"],
    ["an archive that holds a PDF", "PK\x03\x04\x0a\0\0\0a.pdf%PDF-1.7\n"],
    ["a placeholder of zeros", "\0".repeat(4096)],
  ])("%s is of no type that we take", async (_, content) => {
    expect(await imported(joined(content), { name: "a.pdf" })).toMatchObject(refused("unknownType"));
  });

  test("a PDF is found behind a gateway's lines", async () => {
    const row = await imported(joined("Content-Type: application/pdf\r\n\r\n", files.pdf, "\r\n--end--\r\n"));
    expect(row).toMatchObject({ kind: "pdf", status: "queued", pageCount: 1 });
  });
});

describe("a file that cannot be had says why, and keeps no copy", () => {
  test("when it is empty", async () => {
    expect(await imported(Buffer.alloc(0), { name: "a.jpg" })).toMatchObject(refused("emptyFile"));
  });

  test("when its cloud cannot be reached", async () => {
    const copyTo = () => Promise.reject(new Error("The file could not be downloaded"));
    expect(await imported(files.jpeg, { copyTo })).toMatchObject(refused("unreadable"));
  });

  test("when the disk fills during the copy", async () => {
    const copyTo = () => Promise.reject(new Refusal("noSpace"));
    expect(await imported(files.jpeg, { copyTo })).toMatchObject(refused("noSpace", "failed"));
  });

  test("when its row was removed before its turn", async () => {
    const cancel = new CancelFlag();
    cancel.raise();
    expect(await imported(files.jpeg, { cancel })).toMatchObject(refused(null, "cancelled"));
  });

  test("when its row is removed while the cloud stalls, whenever that copy ends", async () => {
    const { host, disk } = watchedBatch([]);
    const cancel = new CancelFlag();
    let endCopy;
    const copyTo = (path) => {
      setImmediate().then(() => cancel.raise());
      return new Promise((resolve) => (endCopy = () => resolve(disk.set(path, files.jpeg))));
    };
    const original = { copyTo, release: jest.fn(async () => undefined) };
    const row = await importFile(host, original, newItem("id", "", "a", "a"), { mode: "compress", cancel });
    expect(row).toMatchObject({ status: "cancelled", workingCopyUri: null });

    endCopy();
    await setImmediate();
    expect([disk.size, original.release.mock.calls.length]).toEqual([0, 1]);
  });
});

/** Only the headers tell of the size, so nothing that decodes the picture could pass. */
const CLAIMING = {
  async jpeg(width, height) {
    const jpeg = await photo();
    const frame = jpeg.indexOf("\xff\xc0", 0, "latin1");
    jpeg.writeUInt16BE(height, frame + 5);
    jpeg.writeUInt16BE(width, frame + 7);
    return jpeg;
  },
  png: (width, height) => buildPng({ width, height, coded: dataIn(buildPng(), "IDAT") }),
  heic(width, height) {
    const item = picture(1);
    return buildHeif([{ ...item, properties: [item.properties[0], ispe(width, height)] }]);
  },
};

describe.each(Object.keys(CLAIMING))("the pixel limits of a %s", (kind) => {
  test.each([
    [6000, 4000],
    [4000, 6000],
    [16_384, 1464],
    [1, 16_384],
  ])("let %d × %d through", async (widthPx, heightPx) => {
    const row = await imported(await CLAIMING[kind](widthPx, heightPx));
    expect(row).toMatchObject({ status: "queued", widthPx, heightPx });
  });

  test.each([
    [6001, 4000],
    [5712, 4284],
    [6000, 5000],
    [16_385, 1],
    [800, 17_000],
    [65_535, 65_535],
  ])("reject %d × %d in both modes, and the row shows that size", async (widthPx, heightPx) => {
    for (const mode of ["compress", "clean"]) {
      const row = await imported(await CLAIMING[kind](widthPx, heightPx), { mode });
      expect(row).toMatchObject({ ...refused("imageTooLarge"), widthPx, heightPx });
    }
  });
});

test("Clean gives a row's facts before its findings", async () => {
  const onFacts = jest.fn();
  const row = await imported(files.jpeg, { mode: "clean", onFacts });
  expect(onFacts.mock.calls).toMatchObject([[{ widthPx: 48, heightPx: 48, findings: [] }]]);
  expect(row.findings).toContainEqual(
    expect.objectContaining({ category: "location", present: true, removed: false }),
  );
});
