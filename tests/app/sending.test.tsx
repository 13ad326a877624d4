import { install, openTab, runBatchOf, screen, sees, tap, until } from "@/tests/support/app";
import { photoFile, screenshotFile, textFile } from "@/tests/support/everydayFiles";

const namesOf = (files) => files.map((file) => file.name);

describe.each(["ios", "android"])("on %s", (platform) => {
  test('acceptance 8: saving four images shows a checkmark and "4 images saved", and leaves the originals', async () => {
    const phone = await install({ platform });
    await runBatchOf(phone, [
      photoFile("a.jpg"),
      photoFile("b.jpg"),
      photoFile("c.jpg"),
      screenshotFile("d.png"),
      textFile(),
    ]);
    await tap("Save images to Photos");

    await sees("4 images saved");
    expect(screen.getByTestId("checkmark")).toBeTruthy();
    expect(namesOf(phone.savedPhotos)).toEqual([
      "a-compressed.jpg",
      "b-compressed.jpg",
      "c-compressed.jpg",
      "d-compressed.png",
    ]);
    expect(phone.originalsAreIntact()).toBe(true);

    await tap("Save to Photos again");
    await until(() => expect(phone.savedPhotos).toHaveLength(8));
  });

  test("one result, all results, and a past batch's results can be shared", async () => {
    const phone = await install({ platform });
    await runBatchOf(phone, [photoFile("a.jpg"), photoFile("a.jpg")]);
    const shareWith = async (label) => {
      const before = phone.shares.length;
      await tap(label);
      await until(() => expect(phone.shares).toHaveLength(before + 1));
      return namesOf(phone.shares[before]);
    };
    expect(await shareWith("Share: a-compressed-2.jpg")).toEqual(["a-compressed-2.jpg"]);
    expect(await shareWith("Share all")).toEqual(["a-compressed.jpg", "a-compressed-2.jpg"]);

    await tap("Done");
    await openTab("History");
    await tap(/Compress · 2 files/);
    expect(await shareWith("Share all")).toHaveLength(2);
  });
});

test("denied access to Photos offers Settings, and the results stay shareable", async () => {
  const phone = await install({ photoAccess: "denied" });
  await runBatchOf(phone, [photoFile()]);
  await tap("Save images to Photos");
  await sees("No access to Photos");
  await tap("Settings");
  expect(phone.settingsOpenedCount).toBe(1);
  expect(phone.savedPhotos).toEqual([]);

  await tap("Share");
  await until(() => expect(phone.shares).toHaveLength(1));
});

test("after a failed save, pressing again saves only what is missing", async () => {
  const phone = await install();
  await runBatchOf(phone, [photoFile("large.jpg", 900, 900), photoFile("small.jpg", 64, 64)]);
  phone.leaveRoom(5000);
  await tap("Save images to Photos");
  await sees("1 image could not be saved. You can still share it.");

  phone.leaveRoom(Infinity);
  await tap("Save images to Photos");
  await sees("1 image saved");
  expect(namesOf(phone.savedPhotos)).toEqual(["small-compressed.jpg", "large-compressed.jpg"]);
});
