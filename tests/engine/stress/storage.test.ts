import { isUnfinished } from "@/engine/batch/model";
import { runBatch } from "@/engine/batch/runBatch";
import { Job } from "@/engine/job";
import { Refusal } from "@/engine/outcomes";
import { requestFor } from "@/tests/support/engine";
import { buildPng } from "@/tests/support/png";
import { smallFiles } from "@/tests/support/smallFiles";
import { digest, watchedBatch } from "@/tests/support/watchedBatch";

const NEEDS_SPACE = ["copy", "create", "write", "rename", "convert"];
const CASES = ["compress", "clean"].flatMap((mode) =>
  ["pdf", "jpeg", "png", "heic"].map((kind) => [mode, kind]),
);

function once(reason) {
  let count = 0;
  return () => count++ === 0 && Promise.reject(new Refusal(reason));
}

describe.each(CASES)("%s of a %s, and a second file after it", (mode, kind) => {
  const operations = [];
  let files, expected;

  beforeAll(async () => {
    // Compress keeps the second one's bytes, which takes another way to the result.
    files = [
      { name: "first", bytes: (await smallFiles())[kind] },
      { name: "second", bytes: buildPng({ width: 1, height: 1, level: 9 }) },
    ];
    const rig = watchedBatch(files);
    rig.before = (operation) => operation !== "pause" && operations.push(operation);
    expected = (await rig.run(mode)).map(rig.outcomeOf);
    expect(expected.map(({ status }) => status)).toEqual(["done", "done"]);
    expect(expected[0].notes).not.toContain("alreadyOptimal");
  });

  afterEach(() => jest.restoreAllMocks());

  /** Runs the batch with `fault` in charge from the nth operation on. Rows with a result must be as they would have been. */
  async function runFailing(n, fault) {
    const rig = watchedBatch(files);
    const paths = [];
    rig.before = (operation, path) => operation !== "pause" && paths.push(path) > n && fault(operation);
    const rows = await rig.run(mode);
    rig.before = () => undefined;
    rows.forEach((row, index) => row.outUri && expect([n, rig.outcomeOf(row)]).toEqual([n, expected[index]]));
    const reasons = rows.flatMap((row) => row.reason ?? []);
    return { rig, rows, path: paths[n], seen: { n, reasons, mess: rig.messAfter(rows) } };
  }

  const writes = () => [...operations.keys()].filter((n) => NEEDS_SPACE.includes(operations[n]));

  test("a fault in any one operation fails at most its own row, and leaves nothing behind", async () => {
    for (const [n, operation] of operations.entries()) {
      const { seen, path } = await runFailing(n, once("storageFailed"));
      // A copy cannot tell which of its two ends failed.
      const reason = operation === "copy" ? "unreadable" : "storageFailed";
      const allowed = [{ n, reasons: [reason], mess: [] }];
      if (operation === "close" || operation === "remove") allowed.push({ n, reasons: [], mess: [] });
      if (operation === "remove") allowed.push({ n, reasons: [], mess: [`stray ${path}`] });
      expect(allowed).toContainEqual(seen);
    }
  });

  // Small files come whole in their first real read, so this fails the reads that the formats make.
  test("a fault in any one of the parsers' reads is neither swallowed nor blamed on the file", async () => {
    const { open } = Job.prototype;
    let readsLeft;
    jest.spyOn(Job.prototype, "open").mockImplementation(async function (path) {
      const file = await open.call(this, path);
      const fail = () => Promise.reject(new Refusal("storageFailed"));
      return { ...file, read: (...range) => (readsLeft-- === 0 ? fail() : file.read(...range)) };
    });
    for (let n = 0; ; n++) {
      readsLeft = n;
      const rig = watchedBatch(files.slice(0, 1));
      const rows = await rig.run(mode);
      if (readsLeft >= 0) return expect(rig.outcomeOf(rows[0])).toEqual(expected[0]);
      expect([n, rows[0].reason, rig.messAfter(rows)]).toEqual([n, "storageFailed", []]);
    }
  });

  test("a disk that is full at any write fails that row alone, and Retry gives the whole result", async () => {
    for (const n of writes()) {
      const { rig, rows, seen } = await runFailing(n, once("noSpace"));
      expect(seen).toEqual({ n, reasons: ["noSpace"], mess: [] });
      if (!rows.some(isUnfinished)) continue;

      const again = rows.map((row) => (isUnfinished(row) ? { ...row, status: "queued", reason: null } : row));
      const request = requestFor(mode);
      const retried = await runBatch(rig.host, { ...request, id: rows[0].batchId }, again, request);
      expect([n, retried.map(rig.outcomeOf), rig.messAfter(retried)]).toEqual([n, expected, []]);
    }
  });

  test("a disk that stays full from any write on fails each row that needs it, and the batch ends", async () => {
    const full = (operation) => NEEDS_SPACE.includes(operation) && Promise.reject(new Refusal("noSpace"));
    for (const n of writes()) {
      const { seen } = await runFailing(n, full);
      expect([["noSpace"], ["noSpace", "noSpace"]]).toContainEqual(seen.reasons);
      expect(seen).toMatchObject({ n, mess: [] });
    }
  });

  test("stopping dead at any operation leaves only whole results, and loses no row", async () => {
    const rig = watchedBatch(files);
    // What a stored row points to: its result once it is done, and until then the copy that Retry needs.
    const promised = new Map();
    const moments = [];
    const remember = () => moments.push({ disk: new Map(rig.disk), paths: [...promised.values()] });
    rig.before = remember;
    const onItem = ({ id, outUri, workingCopyUri }) => {
      remember();
      promised.set(id, outUri ?? workingCopyUri);
    };
    const rows = await rig.run(mode, { onItem });

    const whole = rows.map((row, index) => [row.outUri, expected[index].result]);
    expect(moments.length).toBeGreaterThanOrEqual(operations.length);
    for (const { disk, paths } of moments) {
      const results = [...disk].filter(([path]) => path.startsWith("results/"));
      expect(whole).toEqual(expect.arrayContaining(results.map(([path, bytes]) => [path, digest(bytes)])));
      expect([...disk.keys()]).toEqual(expect.arrayContaining(paths));
    }
  });
});
