import { batchEnds, host, install, screen, startAndHold, statuses, tap, until } from "@/tests/support/app";

import { useRuns } from "@/services/batch/runs";
import { photoFile } from "@/tests/support/everydayFiles";
import { place, press, rings, TABLET, toast } from "@/tests/support/keys";

const CANCELLING = "Cancelling the batch. Finished files are kept.";
const isCancelled = () => useRuns.getState().active?.cancel.isRaised ?? true;

/** Held as its second file is named. A codec call would not do: it can come before the first file has ended. */
async function runningOn(platform) {
  const phone = await install({ ...TABLET, platform });
  const photos = ["a", "b", "c"].map((name) => photoFile(`${name}.jpg`, 64, 64));
  return { phone, hold: await startAndHold(phone, photos, 2, host.files, "rename") };
}

test("a running batch shows on every other screen, and ⌘. says there that it cancels", async () => {
  const { phone } = await runningOn("android");
  const strips = () => screen.queryAllByText(/^A batch is running · \d of 3$/).length;
  expect(strips()).toBe(0);
  for (const key of ["⌘2", "⌘3", "⌘4", "⌘?"]) {
    await press(phone, key);
    expect(strips()).toBe(1);
  }
  await tap("View");
  expect(place()).toBe("compress/Batch");

  await press(phone, "⌘4 ⌘.");
  expect([isCancelled(), toast(), place()]).toEqual([true, CANCELLING, "more/Help"]);
});

test.each([
  ["android", false],
  ["ios", true],
])("on %s Escape closes every screen first, and whether it then cancels is %s", async (platform, cancels) => {
  const { phone } = await runningOn(platform);
  await press(phone, "⌘? Escape Escape");
  expect([place(), isCancelled()]).toEqual(["compress/Home", false]);
  await press(phone, "Escape");
  expect([isCancelled(), toast() === CANCELLING]).toEqual([cancels, cancels]);
});

test("a second ⌘. stays on the cancelled batch's results, where the keys act on the selected row alone", async () => {
  const { phone, hold } = await runningOn("android");
  await press(phone, "Enter Space");
  expect(isCancelled()).toBe(false);
  await press(phone, "⌘.");
  await hold.release();
  await batchEnds();
  await until(() => expect(rings()).toEqual(["Continue with 1 file"]));
  await press(phone, "⌘. ⌘.");
  expect([place(), toast()]).toEqual(["compress/Batch", "The batch has already ended. Esc goes back."]);

  await press(phone, "End ⌘s");
  expect([rings(), statuses()[0][2]]).toEqual([["c.jpg"], "cancelled"]);
  expect([phone.shares, toast()]).toEqual([[], "The selected file has no result to share"]);
  await press(phone, "⌘.");
  expect(place()).toBe("compress/Home");
});
