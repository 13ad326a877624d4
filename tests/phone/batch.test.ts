import sharp from "sharp";

import { textPdf } from "@/tests/support/pdf";

import { besidesWorkingCopies, launch, photo, PLATFORMS } from "./launch";

const resultFiles = (items) =>
  items.flatMap(({ outUri }) => (outUri ? `app/Documents/sandbox/${outUri}` : [])).sort();

describe.each(PLATFORMS)("a batch on %s", (platform) => {
  it("compresses four photos and saves them to Photos, with the originals unchanged", async () => {
    const { phone, pickers, outbox, run } = launch({ platform });
    const photos = await Promise.all(["a.jpg", "a.jpg", "50% #2.jpg", "🌄.jpg"].map((name) => photo(name)));
    phone.willPick(photos);
    const items = await run(await pickers.pickPhotos());
    expect(await outbox.mayWritePhotos()).toBe(true);
    for (const { outUri } of items) await outbox.saveToPhotos({ path: outUri, mimeType: "image/jpeg" });

    expect(phone.savedPhotos.map(({ name }) => name)).toEqual([
      "a-compressed.jpg",
      "a-compressed-2.jpg",
      "50% #2-compressed.jpg",
      "🌄-compressed.jpg",
    ]);
    for (const [index, { bytes }] of phone.savedPhotos.entries()) {
      expect(bytes.length).toBeLessThan(photos[index].bytes.length);
      expect((await sharp(bytes).raw().toBuffer()).length).toBe(320 * 240 * 3);
    }
    expect([phone.originalsAreIntact(), besidesWorkingCopies(phone)]).toEqual([true, resultFiles(items)]);
  });

  it("cleans a photo and a PDF from the file browser", async () => {
    const { phone, pickers, run } = launch({ platform });
    const tagged = await sharp((await photo("")).bytes)
      .withExif({ IFD0: { Artist: "Ada" } })
      .toBuffer();
    phone.willPick([
      { name: "a.jpg", bytes: tagged },
      { name: "b.pdf", bytes: textPdf(3) },
    ]);
    const [picture, document] = await run(await pickers.pickFiles(), "clean");
    expect([tagged.includes("Ada"), phone.readSandbox(picture.outUri).includes("Ada")]).toEqual([
      true,
      false,
    ]);
    expect(picture.notes.includes("locationMayBeHidden")).toBe(platform === "android");
    expect(document).toMatchObject({ status: "done", pageCount: 3 });
    expect([phone.originalsAreIntact(), besidesWorkingCopies(phone)]).toEqual([
      true,
      resultFiles([picture, document]),
    ]);
  });

  it("fails the file that does not fit, and goes on to the next", async () => {
    const { phone, pickers, run } = launch({ platform });
    phone.willPick([await photo("large.jpg", 1200, 900), await photo("small.jpg", 64, 64)]);
    const originals = await pickers.pickFiles();
    phone.leaveRoom(30_000);
    const [large, small] = await run(originals);
    expect([large.reason, small.status]).toEqual(["noSpace", "done"]);
    expect([phone.originalsAreIntact(), besidesWorkingCopies(phone)]).toEqual([true, resultFiles([small])]);
  });

  it("leaves no partial file when it is cancelled inside the codec", async () => {
    const { phone, host, pickers, run } = launch({ platform });
    const cancel = new (jest.requireActual("@/engine/cancelFlag").CancelFlag)();
    const { convert } = host.codec;
    const calls = [];
    let release;
    const firstIsDone = new Promise((resolve) => (release = resolve));
    host.codec.convert = (...words) => {
      calls.push(calls.length === 0 ? convert(...words) : firstIsDone.then(() => convert(...words)));
      return calls.at(-1);
    };
    // The second call begins while the first photo is being finished, and is held until that is done.
    const onItem = ({ status }) => {
      if (status !== "done") return;
      release();
      cancel.raise();
    };
    phone.willPick(await Promise.all(["a.jpg", "b.jpg", "c.jpg"].map((name) => photo(name))));
    const items = await run(await pickers.pickPhotos(), "compress", { cancel, onItem });
    expect(calls).toHaveLength(2);
    await Promise.allSettled(calls).then(host.pause);
    expect(items.map(({ status }) => status)).toEqual(["done", "cancelled", "cancelled"]);
    expect([besidesWorkingCopies(phone), phone.heldPictureCount]).toEqual([resultFiles(items), 0]);
  });
});
