import sharp from "sharp";

import { launch, photo, PLATFORMS, relaunch, textFile, writeFile } from "./launch";

const ODD_NAMES = ["100% #1?.jpg", "a%20b.jpg", "🌄 été.jpg", "scan [2]^.jpg", "it's (new)!~.jpg"];
const conversion = { input: "in.jpg", format: "jpeg", maxWidth: 100, maxHeight: 100, quality: 0.7 };

describe.each(PLATFORMS)("the host on %s", (platform) => {
  it.each(ODD_NAMES)("writes, renames, lists and removes a file named %s", async (name) => {
    const { phone, host } = launch({ platform });
    await writeFile(host, `scratch/${name}`, Buffer.from("text"));
    await host.files.rename(`scratch/${name}`, `results/batch/${name}`);
    expect(phone.appFiles()).toEqual([`app/Documents/sandbox/results/batch/${name}`]);
    expect(await host.files.list("results/batch")).toEqual([name]);
    await host.files.remove(`results/batch/${name}`);
    expect(phone.appFiles()).toEqual([]);
  });

  it("answers reads that overlap, each from its own offset", async () => {
    const { host } = launch({ platform });
    await writeFile(host, "file", Buffer.from("0123456789"));
    const file = await host.files.open("file");
    const parts = await Promise.all([file.read(7, 9), file.read(0, 2), file.read(4, 1)]);
    await file.close();
    expect([file.size, ...parts.map((part) => Buffer.from(part).toString())]).toEqual([10, "789", "01", "4"]);
  });

  it("empties a file that is created again", async () => {
    const { phone, host } = launch({ platform });
    await writeFile(host, "file", Buffer.from("a long text"));
    await writeFile(host, "file", Buffer.from("short"));
    expect(phone.readSandbox("file").toString()).toBe("short");
  });

  it("removes a whole folder, and takes a missing one as empty", async () => {
    const { phone, host } = launch({ platform });
    await writeFile(host, "results/batch/file", Buffer.from("text"));
    await host.files.remove("results");
    await host.files.remove("results");
    expect([phone.appFiles(), await host.files.list("results")]).toEqual([[], []]);
  });

  it("tells a full disk from other faults", async () => {
    const { phone, host } = launch({ platform });
    await expect(host.files.rename("missing", "other")).rejects.toMatchObject({ reason: "storageFailed" });
    phone.leaveRoom(3);
    await expect(writeFile(host, "file", Buffer.from("text"))).rejects.toMatchObject({ reason: "noSpace" });
    await expect(host.files.open("missing")).rejects.toMatchObject({ reason: "storageFailed" });
  });

  it.each(["jpeg", "png"])("shrinks a picture into a %s, and keeps no copy or pixels", async (format) => {
    const { phone, host } = launch({ platform });
    await writeFile(host, "in.jpg", (await photo("")).bytes);
    await host.codec.convert({ ...conversion, format }, "scratch/out");
    expect(await sharp(phone.readSandbox("scratch/out")).metadata()).toMatchObject({
      format,
      width: 100,
      height: 75,
    });
    expect([phone.appFiles().length, phone.heldPictureCount]).toEqual([2, 0]);
  });

  it.each(["jpeg", "png"])("refuses a %s that the disk had no room for", async (format) => {
    const { phone, host } = launch({ platform });
    await writeFile(host, "in.jpg", (await photo("")).bytes);
    phone.leaveRoom(500);
    await expect(host.codec.convert({ ...conversion, format }, "out")).rejects.toMatchObject({
      reason: "noSpace",
    });
    expect([phone.appFiles(), phone.heldPictureCount]).toEqual([["app/Documents/sandbox/in.jpg"], 0]);
  });

  it("does not blame the disk for a picture that the codec cannot read", async () => {
    const { phone, host } = launch({ platform });
    await writeFile(host, "in.jpg", Buffer.from("no picture"));
    await expect(host.codec.convert(conversion, "out")).rejects.not.toHaveProperty("reason");
    expect(phone.heldPictureCount).toBe(0);
  });

  it("lets other tasks run during a pause", async () => {
    const { host } = launch({ platform });
    const touch = jest.fn();
    jest.requireActual("node:timers").setImmediate(touch);
    await host.pause();
    expect(touch).toHaveBeenCalled();
  });

  it("sweeps what a closed app left in the cache, and keeps the results", async () => {
    const { phone, host, pickers, outbox } = launch({ platform });
    phone.willPick([textFile("a.pdf")]);
    phone.willPick([textFile("b.jpg")]);
    await pickers.pickFiles();
    await pickers.pickPhotos();
    await writeFile(host, "results/a.jpg", (await photo("")).bytes);
    await outbox.share([1, 2].map(() => ({ path: "results/a.jpg", mimeType: "image/jpeg" })));
    const { ImageManipulator } = jest.requireMock("expo-image-manipulator");
    const uri = jest.requireActual("@/services/platform/phone/sandbox").sandboxUri("results/a.jpg");
    await (await ImageManipulator.manipulate(uri, conversion).renderAsync()).saveAsync({ format: "png" });

    await relaunch(phone).host.sweepStrayCopies();
    expect([phone.appFiles(), phone.originalsAreIntact()]).toEqual([
      ["app/Documents/sandbox/results/a.jpg"],
      true,
    ]);
  });
});

it("takes the sandbox out of iOS backups before it holds a file", async () => {
  const { phone, host } = launch({ platform: "ios" });
  await host.files.list("results");
  expect(phone.excludedFromBackup).toEqual([expect.stringMatching(/Documents\/sandbox$/)]);
});

it("writes HEIC through the app's encoder on iOS, and offers none on Android", async () => {
  const heicOutput = Buffer.from("heic");
  expect(launch({ platform: "android", heicOutput }).host.codec.writesHeic).toBe(false);
  const { phone, host } = launch({ platform: "ios", heicOutput });
  await writeFile(host, "in.jpg", Buffer.from("input"));
  await host.codec.convert({ ...conversion, format: "heic", maxHeight: 80 }, "scratch/1.heic");
  expect([host.codec.writesHeic, phone.readSandbox("scratch/1.heic")]).toEqual([true, heicOutput]);
  expect(phone.heicCalls).toEqual([
    { input: Buffer.from("input"), maxWidth: 100, maxHeight: 80, quality: 0.7 },
  ]);
});
