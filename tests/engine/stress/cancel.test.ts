import { setImmediate } from "node:timers/promises";

import { FORMATS } from "@/engine/batch/formats";
import { CancelFlag } from "@/engine/cancelFlag";
import { smallFiles } from "@/tests/support/smallFiles";
import { calmOutcomes, watchedBatch } from "@/tests/support/watchedBatch";

const KINDS = ["pdf", "jpeg", "png", "heic"];
const NEW_WORK = ["create", "convert", "rename"];

async function filesOf(...kinds) {
  const files = await smallFiles();
  return kinds.map((kind, index) => ({ name: `file ${index}`, bytes: files[kind] }));
}

/** Raises the flag during the nth pause or operation. Null when there are fewer. */
async function runCancelledAt(n, files, mode) {
  const rig = watchedBatch(files);
  const cancel = new CancelFlag();
  const operations = [];
  rig.before = (operation) => operations.push(operation) === n + 1 && cancel.raise();
  const [row] = await rig.run(mode, { cancel });
  // An abandoned codec call may still be writing.
  await setImmediate();
  const lateWork =
    operations[n] === "pause" ? operations.slice(n).filter((each) => NEW_WORK.includes(each)) : [];
  return cancel.isRaised
    ? { outcome: rig.outcomeOf(row), mess: [...rig.messAfter([row]), ...lateWork] }
    : null;
}

describe.each(["compress", "clean"])("%s", (mode) => {
  const realNow = Date.now;
  afterEach(() => (Date.now = realNow));

  test.each(KINDS)(
    "cancel at any checkpoint or operation of a %s holds, and leaves nothing partial",
    async (kind) => {
      const files = await filesOf(kind);
      const [expected] = await calmOutcomes(files, mode);
      // Every slice is spent at once, so every checkpoint pauses.
      let now = realNow();
      Date.now = () => (now += 1000);

      const statuses = [];
      for (let n = 0, run; (run = await runCancelledAt(n, files, mode)); n++) {
        const cancelled = { status: "cancelled", reason: null, result: null };
        expect({ n, ...run }).toMatchObject({
          n,
          outcome: run.outcome.result ? expected : cancelled,
          mess: [],
        });
        statuses.push(run.outcome.status);
      }
      // Only a cancel that comes as the result is being named is too late.
      expect(statuses.join(" ")).toMatch(/^(cancelled ){50,}(done ?){1,15}$/);
    },
  );

  test("cancel after the third of twenty files keeps three results and cancels the rest", async () => {
    const rig = watchedBatch(await filesOf(...Array(20).fill("jpeg")));
    const cancel = new CancelFlag();
    let finished = 0;
    const onItem = ({ status }) => void (status === "done" && ++finished === 3 && cancel.raise());
    const rows = await rig.run(mode, { cancel, onItem });

    expect(rows.map(({ status }) => status)).toEqual([
      ...Array(3).fill("done"),
      ...Array(17).fill("cancelled"),
    ]);
    expect(rig.messAfter(rows)).toEqual([]);
  });
});

describe("in a run of photos, whose work overlaps", () => {
  afterEach(() => jest.restoreAllMocks());

  test("the codec has one at a time, and takes the next before the last is named", async () => {
    const rig = watchedBatch(await filesOf("jpeg", "heic", "jpeg"));
    const events = [];
    const { convert } = rig.host.codec;
    rig.host.codec.convert = (...call) => {
      events.push("(");
      return convert(...call).finally(() => events.push(")"));
    };
    await rig.run("compress", { onItem: ({ status }) => void (status === "done" && events.push("done")) });
    expect(events.join("")).toMatch(/^\(\)\(/);
    expect(events.join("").replaceAll("done", "")).toBe("()()()");
  });

  test("the row that has started reports its progress, also when it was begun ahead", async () => {
    const rig = watchedBatch(await filesOf("jpeg", "jpeg"));
    const paths = [];
    let startSecond;
    const secondStarts = new Promise((resolve) => (startSecond = resolve));
    jest.spyOn(FORMATS.jpeg, "compress").mockImplementation(async ({ path }, _, job) => {
      for (const progress of path === paths[0] ? [0.9] : [0.2, 0.4]) {
        if (progress === 0.4) await secondStarts;
        job.progress = progress;
        await job.convert({ input: path, format: "jpeg", maxWidth: 8, maxHeight: 8, quality: 0.5 });
      }
      return { path: null };
    });
    const seen = [];
    await rig.run("compress", {
      onItem(item) {
        if (item.status === "processing" && paths.push(item.workingCopyUri) === 2)
          setImmediate().then(startSecond);
      },
      onProgress: (fraction) => seen.push([paths.length, fraction]),
    });
    expect(seen).toContainEqual([2, 0.4]);
    expect(seen).not.toContainEqual([1, 0.2]);
  });

  test.each([
    ["compress", "jpeg heic jpeg", 2],
    ["compress", "pdf pdf png png jpeg pdf jpeg png", 1],
    ["clean", "jpeg jpeg", 1],
  ])("%s of %s has at most %i under way", async (mode, kinds, most) => {
    const rig = watchedBatch(await filesOf(...kinds.split(" ")));
    const underWay = new Set();
    const counts = [];
    rig.before = (operation, path) => {
      if (operation === "open" && path.startsWith("work/")) counts.push(underWay.add(path).size);
    };
    await rig.run(mode, { onItem: (item) => void (item.outUri && underWay.delete(item.workingCopyUri)) });
    expect(Math.max(...counts)).toBe(most);
  });

  test("cancel at any operation keeps results in order and leaves nothing else", async () => {
    const files = await filesOf("jpeg", "jpeg", "jpeg");
    const seen = new Set();
    for (let n = 1, wasRaised = true; wasRaised; n++) {
      const rig = watchedBatch(files);
      const cancel = new CancelFlag();
      let count = 0;
      rig.before = (operation) => operation !== "pause" && ++count === n && cancel.raise();
      const rows = await rig.run("compress", { cancel });
      await setImmediate();
      expect({ n, mess: rig.messAfter(rows) }).toEqual({ n, mess: [] });
      seen.add(rows.map(({ status }) => status[0]).join(""));
      wasRaised = cancel.isRaised;
    }
    expect([...seen]).toEqual(["ccc", "dcc", "ddc", "ddd"]);
  });
});

describe.each(["writes its file", "fails"])("an abandoned codec call that later %s", (ending) => {
  test.each(KINDS)("neither delays the cancel of a %s nor disturbs the next batch", async (kind) => {
    const files = await filesOf(kind, "jpeg");
    const rig = watchedBatch(files);
    const cancel = new CancelFlag();
    let endAbandonedCall;
    rig.before = (operation) => {
      if (operation !== "convert") return;
      cancel.raise();
      return new Promise((resolve, reject) => (endAbandonedCall = ending === "fails" ? reject : resolve));
    };
    const cancelled = await rig.run("compress", { cancel });
    expect(cancelled.map(({ status }) => status)).toEqual(["cancelled", "cancelled"]);
    expect(rig.messAfter(cancelled)).toEqual([]);

    // It ends while the next batch's first call waits for its turn.
    rig.before = (operation, path) => {
      if (operation === "open" && path.startsWith("work/")) setImmediate().then(endAbandonedCall);
    };
    const rows = await rig.run("compress");
    expect(rows.map(rig.outcomeOf)).toEqual(await calmOutcomes(files, "compress"));
    expect(rig.messAfter([...cancelled, ...rows])).toEqual([]);
  });
});
