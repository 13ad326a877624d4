import { setImmediate } from "node:timers/promises";

import { importTexts, launch, PLATFORMS, relaunch, textFile } from "./launch";

const TWINS = [textFile("scan #1 100%.pdf", "first"), textFile("scan #1 100%.pdf", "second")];

/** Launches as the app does: sweep, then watch. Gives a function that takes what has arrived so far. */
async function watch(app) {
  const arrived = [];
  await app.host.sweepStrayCopies();
  const stop = app.watchSharedFiles((originals) => arrived.push(...originals));
  const take = () => setImmediate().then(() => arrived.splice(0));
  return Object.assign(take, { stop });
}

describe.each(PLATFORMS)("on %s", (platform) => {
  describe.each(["pickFiles", "pickPhotos"])("%s", (pick) => {
    it("gives nothing when the person backs out", async () => {
      expect(await launch({ platform }).pickers[pick]()).toEqual([]);
    });

    it("keeps two files of one name apart, deletes the picker's copies and leaves the originals", async () => {
      const app = launch({ platform });
      app.phone.willPick(TWINS);
      const originals = await app.pickers[pick]();
      expect(originals.map(({ name }) => name)).toEqual(TWINS.map(({ name }) => name));
      expect(await importTexts(app, originals)).toEqual(["first", "second"]);
      expect([app.phone.appFiles(), app.phone.originalsAreIntact()]).toEqual([[], true]);
    });

    it("says that a location may be hidden on Android alone", async () => {
      const { phone, pickers } = launch({ platform });
      phone.willPick([textFile("a.jpg")]);
      expect((await pickers[pick]())[0].locationMayBeHidden).toBe(platform === "android");
    });
  });

  it("names a full disk when the picker cannot make its copy", async () => {
    const { phone, pickers } = launch({ platform });
    phone.willPick([textFile("a.jpg")]);
    phone.leaveRoom(6);
    await expect(pickers.pickPhotos()).rejects.toMatchObject({ reason: "noSpace" });
  });

  it("delivers the files that launched the app, which the sweep leaves alone", async () => {
    const app = launch({ platform });
    app.phone.shareIn(TWINS);
    const take = await watch(app);
    const originals = await take();
    expect(originals.map(({ name }) => name)).toEqual(TWINS.map(({ name }) => name));
    expect(await importTexts(app, originals)).toEqual(["first", "second"]);
    expect([app.phone.appFiles(), app.phone.originalsAreIntact()]).toEqual([[], true]);
  });

  it("delivers a later share once, whole and in order", async () => {
    const app = launch({ platform });
    const take = await watch(app);
    const files = Array.from({ length: 12 }, (_, index) => textFile(`${index} 🌄.jpg`));
    app.phone.shareIn(files);
    app.phone.setAppState("active");
    expect(await importTexts(app, await take())).toEqual(files.map(({ name }) => name));
    app.phone.setAppState("active");
    expect(await take()).toEqual([]);
  });

  it("keeps a share for the next watcher once stopped", async () => {
    const app = launch({ platform });
    const take = await watch(app);
    await take();
    take.stop();
    app.phone.shareIn(TWINS);
    expect(await take()).toEqual([]);
    expect(await (await watch(app))()).toHaveLength(2);
  });
});

describe("the iOS share extension's files", () => {
  it("arrive while the app is already on screen", async () => {
    const app = launch({ platform: "ios" });
    const take = await watch(app);
    app.phone.shareIn(TWINS, { comesToFront: false });
    expect(await take()).toHaveLength(2);
  });

  it("come again when the app was closed before it imported them", async () => {
    const first = launch({ platform: "ios" });
    first.phone.shareIn(TWINS);
    first.phone.shareIn([textFile("third")]);
    const [imported] = await (await watch(first))();
    await importTexts(first, [imported]);

    const second = relaunch(first.phone);
    expect(await importTexts(second, await (await watch(second))())).toEqual(["second", "third"]);
  });

  it("are swept, not delivered, when the extension did not finish", async () => {
    const app = launch({ platform: "ios" });
    const take = await watch(app);
    app.phone.shareIn(TWINS, { isKilledMidway: true });
    expect(await take()).toEqual([]);
    await relaunch(app.phone).host.sweepStrayCopies();
    expect(app.phone.appFiles()).toEqual([]);
  });
});

it("never deletes a picked file that lies outside the pickers' own folders", async () => {
  const { phone, host, pickers } = launch({ platform: "android" });
  await (await host.files.create("theirs.jpg")).close();
  const uri = jest.requireActual("@/services/platform/phone/sandbox").sandboxUri("theirs.jpg");
  jest
    .spyOn(jest.requireMock("expo-image-picker"), "launchImageLibraryAsync")
    .mockResolvedValueOnce({ assets: [{ uri }] });
  await (await pickers.pickPhotos())[0].release();
  expect(phone.appFiles()).toEqual(["app/Documents/sandbox/theirs.jpg"]);
});

it.each([
  "content://com.android.providers.downloads.documents/document/raw%3A%2Fstorage%2Fa%20b.pdf",
  "content://0@com.Example.mail/ada@example.org/%23thread-f%3A1/0.1?mimeType=application%2Fpdf",
])("asks Android for %s exactly as it was granted", (uri) => {
  launch({ platform: "android" });
  expect(new (jest.requireActual("expo-file-system").File)(uri).uri).toBe(uri);
});
