import { setImmediate } from "node:timers/promises";

import { launch, PLATFORMS, textFile, writeFile } from "./launch";

const RESULTS = [textFile("it's 100% #1 [a]!-clean.jpg"), textFile("🌄-clean.pdf")];

async function withResults(options) {
  const app = launch(options);
  for (const { name, bytes } of RESULTS) await writeFile(app.host, `results/${name}`, bytes);
  const mimeTypes = ["image/jpeg", "application/pdf"];
  return {
    ...app,
    files: RESULTS.map(({ name }, i) => ({ path: `results/${name}`, mimeType: mimeTypes[i] })),
  };
}

describe.each(PLATFORMS)("the outbox on %s", (platform) => {
  it("shares one file under its own name", async () => {
    const { phone, outbox, files } = await withResults({ platform });
    await outbox.share([files[0]]);
    expect(phone.shares).toEqual([[RESULTS[0]]]);
  });

  it("shares several files in one sheet, which may be closed without sending", async () => {
    const { phone, outbox, files } = await withResults({ platform });
    await outbox.share(files);
    expect(phone.shares).toEqual([RESULTS]);
  });

  it("leaves only the results once staging is cleared", async () => {
    const { phone, outbox, files } = await withResults({ platform });
    const before = phone.appFiles();
    await outbox.share(files);
    await outbox.clearStaging();
    expect(phone.appFiles()).toEqual(before);
  });

  it("adds a result's own bytes to the photo library", async () => {
    const { phone, outbox, files } = await withResults({ platform });
    await outbox.saveToPhotos(files[0]);
    expect(phone.savedPhotos).toEqual([RESULTS[0]]);
  });

  it("names a full disk when a picture cannot be saved", async () => {
    const { phone, outbox, files } = await withResults({ platform });
    phone.leaveRoom(1);
    await expect(outbox.saveToPhotos(files[0])).rejects.toMatchObject({ reason: "noSpace" });
  });
});

it.each([
  ["ios", "26.0", "granted", true, 1],
  ["ios", "26.0", "denied", false, 1],
  ["android", 29, "denied", false, 1],
  ["android", 30, "denied", true, 0],
])(
  "on %s %s with access %s, answers %s about writing photos",
  async (platform, version, photoAccess, may, asks) => {
    const { phone, outbox } = launch({ platform, version, photoAccess });
    expect([await outbox.mayWritePhotos(), phone.permissionRequestCount]).toEqual([may, asks]);
  },
);

describe("an Android sheet whose answer is lost", () => {
  /** Gives the call's result, and whether it had come before the app was back in front. */
  async function afterReturn(phone, call, isOpen) {
    let hasSettled = false;
    const result = call.finally(() => (hasSettled = true));
    while (!isOpen()) await setImmediate();
    phone.setAppState("background");
    await setImmediate();
    const settledEarly = hasSettled;
    phone.setAppState("active");
    return [await result, settledEarly];
  }

  it("ends a share when the app comes back", async () => {
    const { phone, outbox, files } = await withResults({ platform: "android", shareSheetAnswers: false });
    expect(await afterReturn(phone, outbox.share(files), () => phone.shares.length)).toEqual([
      undefined,
      false,
    ]);
  });

  it.each(["granted", "denied"])("finds out that access to photos was %s", async (photoAccess) => {
    const { phone, outbox } = launch({ platform: "android", version: 29, promptAnswers: false, photoAccess });
    const answer = await afterReturn(phone, outbox.mayWritePhotos(), () => phone.permissionRequestCount);
    expect(answer).toEqual([photoAccess === "granted", false]);
  });

  it("does not ask again for access that was granted", async () => {
    const { phone, outbox } = launch({ platform: "android", version: 29 });
    await outbox.mayWritePhotos();
    expect([await outbox.mayWritePhotos(), phone.permissionRequestCount]).toEqual([true, 1]);
  });
});
