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
