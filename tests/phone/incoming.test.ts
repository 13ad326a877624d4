import { setImmediate } from "node:timers/promises";

import { gpsPhotoFile } from "@/tests/support/everydayFiles";

import { besidesWorkingCopies, importTexts, launch, photo, PLATFORMS, relaunch, textFile } from "./launch";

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
    const [picked] = await pickers.pickPhotos();
    await expect(picked.copyTo("copy")).rejects.toMatchObject({ reason: "noSpace" });
    expect(phone.appFiles()).toEqual([]);
  });

  it("rejects by name a photo that cannot be loaded, takes the others, and leaves no copy", async () => {
    const app = launch({ platform });
    const [first, last] = [await photo("a.jpg", 32, 32), await photo("c.jpg", 32, 32)];
    app.phone.willPick([first, { ...first, name: "b.jpg", isUnavailable: true }, last]);
    const items = await app.run(await app.pickers.pickPhotos());
    expect(items.map(({ name, status, reason }) => [name, status, reason])).toEqual([
      ["a.jpg", "done", null],
      [platform === "ios" ? "b.jpg" : "Photo 1", "rejected", "unreadable"],
      ["c.jpg", "done", null],
    ]);
    expect(besidesWorkingCopies(app.phone).filter((path) => !path.includes("/results/"))).toEqual([]);
  });

  it("keeps the copies of photos that are still loading, or waiting, when another picker closes", async () => {
    const app = launch({ platform });
    app.phone.willPick([textFile("waiting.jpg")]);
    const waiting = await app.pickers.pickPhotos();
    const library = jest.requireMock("expo-image-picker");
    app.phone.willPick([textFile("loading.jpg")]);
    const loaded = await library.launchImageLibraryAsync({
      quality: 1,
      preferredAssetRepresentationMode: "current",
    });
    let finish;
    jest
      .spyOn(library, "launchImageLibraryAsync")
      .mockReturnValueOnce(new Promise((done) => (finish = done)));
    const loading = app.pickers.pickPhotos();
    await app.pickers.pickFiles();
    finish(loaded);
    expect(await importTexts(app, [...waiting, ...(await loading)])).toEqual(["waiting.jpg", "loading.jpg"]);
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

it.each([
  ["android", ["18.jpg", "1000000019.heic"], ["Photo 1-compressed.jpg", "Photo 2-compressed.jpg"]],
  ["android", ["0f8fad5b-d9cb-469f-a165-70867728950e-1_all_7.jpg"], ["Photo 1-compressed.jpg"]],
  ["android", ["20260106_110411.jpg"], ["20260106_110411-compressed.jpg"]],
  ["ios", ["18.jpg"], ["18-compressed.jpg"]],
])("on %s, the photos %j give results that a person would send", async (platform, names, resultNames) => {
  const app = launch({ platform });
  app.phone.willPick(await Promise.all(names.map((name) => photo(name, 32, 32))));
  const items = await app.run(await app.pickers.pickPhotos());
  expect(items.map(({ outUri }) => outUri.split("/").pop())).toEqual(resultNames);
});

it.each([
  [28, false],
  [29, true],
])("on Android's API level %i, that a location may be hidden is %s", async (version, mayBeHidden) => {
  const app = launch({ platform: "android", version });
  app.phone.willPick([await photo("a.jpg", 32, 32)]);
  const [{ notes }] = await app.run(await app.pickers.pickPhotos(), "clean");
  expect(notes.includes("locationMayBeHidden")).toBe(mayBeHidden);
});

describe.each([
  ["nothing matched", []],
  ["a file could not be loaded", [textFile("a.pdf"), { ...textFile("b.pdf"), isUnavailable: true }]],
])("on iOS, a share in which %s", (_title, files) => {
  it.each(["running", "closed"])("is told in the app's own words, when it was %s", async (appState) => {
    const app = launch({ platform: "ios" });
    const showToast = jest.spyOn(jest.requireActual("@/services/ui/overlays"), "showToast").mockReturnValue();
    if (appState === "closed") app.phone.shareIn(files);
    const take = await watch(app);
    if (appState === "running") app.phone.shareIn(files);
    expect([await take(), app.phone.appFiles()]).toEqual([[], []]);
    expect(showToast.mock.calls).toEqual([[expect.stringContaining("did not arrive")]]);
  });
});

it.each([
  ["android", 29, "locationHidden"],
  ["android", 28, null],
  ["ios", "26.0", null],
])(
  "on %s %s, Clean finds and removes a picked photo's location, with the note %s",
  async (platform, version, note) => {
    const app = launch({ platform, version });
    app.phone.willPick([await gpsPhotoFile()]);
    const [{ findings }] = await app.run(await app.pickers.pickPhotos(), "clean");
    expect(findings.find(({ category }) => category === "location")).toMatchObject({
      present: true,
      removed: true,
      note,
    });
  },
);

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
