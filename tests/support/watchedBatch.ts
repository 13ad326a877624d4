import { createHash } from "node:crypto";

import { runFiles } from "@/tools/node/runFiles";
import { nodeZlib } from "@/tools/node/zlib";

import { codecAnswer } from "./codecAnswer";
import { requestFor } from "./engine";
import { memoryFiles, memoryOriginal } from "./memoryDisk";

export const digest = (bytes) => createHash("sha256").update(bytes).digest("hex");

/** `before(operation, path)` may throw or wait. A write that it fails is half done, and a close is still a close. */
function watchedFiles(files, before, handles) {
  const track = (handle, path) => {
    handles.add(handle);
    return {
      size: handle.size,
      read: async (...range) => (await before("read", path), handle.read(...range)),
      async write(bytes) {
        await handle.write(bytes.subarray(0, bytes.length >> 1));
        await before("write", path);
        await handle.write(bytes.subarray(bytes.length >> 1));
      },
      async close() {
        if (!handles.delete(handle)) throw new Error(`${path} was closed twice`);
        await handle.close();
        await before("close", path);
      },
    };
  };
  return {
    open: async (path) => (await before("open", path), track(await files.open(path), path)),
    create: async (path) => (await before("create", path), track(await files.create(path), path)),
    rename: async (from, to) => (await before("rename", from), files.rename(from, to)),
    remove: async (path) => (await before("remove", path), files.remove(path)),
  };
}

/**
 * A rig for running batches of `files` (`{ name, bytes }`) in memory. `rig.before` hears of each file operation, and of
 * each "copy", "convert" and "pause".
 */
export function watchedBatch(files) {
  const disk = new Map();
  const handles = new Set();
  const before = async (...operation) => rig.before(...operation);
  const watched = watchedFiles(memoryFiles(disk), before, handles);
  const convert = async (conversion, output) => {
    const bytes = await codecAnswer(conversion, disk.get(conversion.input));
    await before("convert", output);
    const sink = await watched.create(output);
    await sink.write(bytes).finally(sink.close);
  };
  const contents = files.map(({ bytes }) => new Uint8Array(bytes));
  const originals = files.map(({ name }, index) => {
    const original = memoryOriginal(disk, name, contents[index]);
    return { ...original, copyTo: (path) => original.copyTo(path).then(() => before("copy", name)) };
  });

  const rig = {
    disk,
    before: () => undefined,
    host: {
      files: watched,
      codec: { writesHeic: false, convert },
      zlib: nodeZlib,
      pause: () => before("pause"),
    },
    run: (mode, options) => runFiles(rig.host, originals, requestFor(mode, options)),
    /** What a person would see of a row. */
    outcomeOf: ({ status, reason, notes, findings, outUri, outBytes }) => ({
      status,
      reason,
      notes,
      findings: findings.map(({ present, removed }) => `${present} ${removed}`).join(),
      outBytes,
      result: outUri && digest(disk.get(outUri)),
    }),
    /** Empty when all is well: the disk holds what the rows name, and nothing else. */
    messAfter(rows) {
      const needed = rows.flatMap((row) => [row.outUri, row.workingCopyUri]).filter(Boolean);
      return [
        ...files.flatMap(({ name, bytes }, index) =>
          bytes.equals(contents[index]) ? [] : `changed ${name}`,
        ),
        ...[...disk.keys()].flatMap((path) => (needed.includes(path) ? [] : `stray ${path}`)),
        ...needed.flatMap((path) => (disk.has(path) ? [] : `missing ${path}`)),
        ...[...handles].map(() => "an open handle"),
      ];
    },
  };
  return rig;
}

/** Each row's outcome when nothing goes wrong. */
export async function calmOutcomes(files, mode) {
  const rig = watchedBatch(files);
  return (await rig.run(mode)).map(rig.outcomeOf);
}
