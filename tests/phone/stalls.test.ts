import { setImmediate } from "node:timers/promises";

import { textPdf } from "@/tests/support/pdf";

import { besidesWorkingCopies, importTexts, launch, photo, PLATFORMS, textFile } from "./launch";

/** Long enough for any work here. Only a failing test waits for it. */
const PATIENCE_MS = 20_000;

const newCancelFlag = () => new (jest.requireActual("@/engine/cancelFlag").CancelFlag)();

/** Whether `work` ends while the stall lasts. Both are over afterwards. */
async function endsDuringStall(work, endStall) {
  let isStalled = true;
  const end = () => {
    isStalled = false;
    endStall();
  };
  const timer = setTimeout(end, PATIENCE_MS);
  const wasStalled = await work.then(() => isStalled);
  clearTimeout(timer);
  end();
  return wasStalled;
}

async function pickedBatch({ phone, pickers }) {
  phone.willPick([await photo("a.jpg"), { name: "b.pdf", bytes: textPdf(3) }]);
  const originals = await pickers.pickFiles();
  // As working copies, they no longer depend on the cloud.
  for (const [index, original] of originals.entries()) await original.copyTo(`work/${index}`);
  const { originalOf } = jest.requireActual("@/services/platform/phone/original");
  const { sandboxUri } = jest.requireActual("@/services/platform/phone/sandbox");
  await Promise.all(originals.map((original) => original.release()));
  return originals.map(({ name }, index) => originalOf({ name, uri: sandboxUri(`work/${index}`) }));
}

/** Each begins to bring "cloud.jpg" in, and gives its text once it has come. */
const ARRIVALS = {
  async "a picked photo"(app) {
    app.phone.willPick([textFile("cloud.jpg")]);
    return importTexts(app, await app.pickers.pickPhotos());
  },
  async "a shared file"(app) {
    app.phone.shareIn([textFile("cloud.jpg")]);
    return importTexts(app, await new Promise((receive) => app.watchSharedFiles(receive)));
  },
};

describe.each([
  ["android", "a picked photo"],
  ["android", "a shared file"],
  ["ios", "a picked photo"],
])("on %s, while %s is still in the cloud", (platform, arrival) => {
  it.each([
    ["a batch runs to its end", false, ["done", "done"]],
    ["Cancel ends a batch", true, ["cancelled", "cancelled"]],
  ])("%s, and the file arrives afterwards", async (_title, cancels, statuses) => {
    const app = launch({ platform });
    const originals = await pickedBatch(app);
    const arrive = app.phone.stallCloud();
    const texts = ARRIVALS[arrival](app);
    const cancel = newCancelFlag();
    const onItem = () => void (cancels && setImmediate().then(() => cancel.raise()));
    const batch = app.run(originals, "compress", { cancel, onItem });
    expect(await endsDuringStall(batch, arrive)).toBe(true);
    expect([(await batch).map(({ status }) => status), await texts]).toEqual([statuses, ["cloud.jpg"]]);
  });
});

describe.each(PLATFORMS)("on %s, while a library blocks Expo's shared thread", (platform) => {
  it.each([
    ["a write", (job) => job.write("bin", (sink) => sink.write(new Uint8Array(1e6)))],
    [
      "the codec",
      (job) => job.convert({ input: "work/0", format: "png", maxWidth: 9, maxHeight: 9, quality: 1 }),
    ],
  ])("Cancel does not wait for %s, and nothing is left", async (_title, work) => {
    const app = launch({ platform });
    await pickedBatch(app);
    const free = app.phone.blockSharedThread();
    const cancel = newCancelFlag();
    const job = jest.requireActual("@/engine/job").withJob(app.host, { cancel }, work);
    const ended = expect(job).rejects.toBeInstanceOf(jest.requireActual("@/engine/outcomes").Cancelled);
    for (let turn = 0; turn < 10; turn++) await setImmediate();
    cancel.raise();
    expect(await endsDuringStall(ended, free)).toBe(true);
    await jest.requireActual("@/engine/codec/queue").inTurn(app.host.codec, app.host.pause);
    expect(besidesWorkingCopies(app.phone)).toEqual([]);
  });

  it("a finished file still gets its name", async () => {
    const app = launch({ platform });
    await pickedBatch(app);
    const free = app.phone.blockSharedThread();
    expect(await endsDuringStall(app.host.files.rename("work/0", "results/a.jpg"), free)).toBe(true);
  });
});

it("Cancel does not wait for a pause", async () => {
  const { host } = launch();
  const cancel = newCancelFlag();
  let resume;
  const paused = new Promise((resolve) => (resume = resolve));
  const job = jest
    .requireActual("@/engine/job")
    .withJob({ ...host, pause: () => paused }, { cancel }, (job) => job.checkpoint());
  cancel.raise();
  expect(
    await endsDuringStall(
      job.catch(() => undefined),
      resume,
    ),
  ).toBe(true);
});
