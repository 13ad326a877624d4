import { withJob } from "@/engine/job";
import { Refusal } from "@/engine/outcomes";
import { watchedBatch } from "@/tests/support/watchedBatch";

let rig, pauses, now;

beforeEach(() => {
  rig = watchedBatch([]);
  pauses = 0;
  rig.before = (operation) => operation === "pause" && pauses++;
  now = 1_000_000;
  jest.spyOn(Date, "now").mockImplementation(() => now);
});

afterEach(() => jest.restoreAllMocks());

test("a run of jobs that each take less than a slice still pauses", async () => {
  for (let count = 0; count < 5; count++) await withJob(rig.host, {}, (job) => job.checkpoint());
  expect(pauses).toBe(5);
});

test.each([
  ["does not pause within its slice", 5, 0],
  ["pauses once its slice is spent", 20, 1],
  ["pauses when the clock is set back", -3_600_000, 1],
])("a checkpoint %s", async (_, elapsedMs, expected) => {
  await withJob(rig.host, {}, async (job) => {
    await job.checkpoint();
    pauses = 0;
    now += elapsedMs;
    await job.checkpoint();
    expect(pauses).toBe(expected);
  });
});

test("a scratch file whose writing is given up is closed and deleted while the job goes on", async () => {
  await withJob(rig.host, {}, async (job) => {
    const giveUp = () => Promise.reject(new Refusal("damaged"));
    await expect(job.write("bin", giveUp)).rejects.toMatchObject({ reason: "damaged" });
    expect(rig.messAfter([])).toEqual([]);
  });
});

test("discarding a file that the job only read leaves it in place", async () => {
  rig.disk.set("work/copy", Uint8Array.of(1));
  await withJob(rig.host, {}, async (job) => job.discard((await job.open("work/copy")).path));
  expect([...rig.disk.keys()]).toEqual(["work/copy"]);
});

test("small and large writes arrive in order, though the caller reuses its buffer", async () => {
  const sizes = [1, 70_000, 300_000, 0, 200_000, 100_000, 3];
  const buffer = new Uint8Array(300_000);
  await withJob(rig.host, {}, async (job) => {
    const path = await job.write("bin", async (sink) => {
      for (const [index, size] of sizes.entries()) await sink.write(buffer.fill(index).subarray(0, size));
    });
    expect(
      Buffer.concat(sizes.map((size, index) => Buffer.alloc(size, index))).equals(rig.disk.get(path)),
    ).toBe(true);
  });
});

test.each([
  [99_998, 10, 2],
  [100_000, 10, 0],
  [-1, 10, 0],
  [NaN, 10, 0],
  [10, NaN, 0],
  [10, -5, 0],
  [10, 2 ** 53, 99_990],
])(
  "a read at %d of %d bytes, as a false offset or length asks, gives %d",
  async (offset, length, expected) => {
    rig.disk.set("file", new Uint8Array(100_000));
    const bytes = await withJob(rig.host, {}, async (job) => (await job.open("file")).read(offset, length));
    expect(bytes.length).toBe(expected);
  },
);
