import {
  addFiles,
  batchEnds,
  filesAreChecked,
  holdCall,
  host,
  install,
  leftovers,
  relaunch,
  runBatchOf,
  screen,
  sees,
  statuses,
  tap,
  until,
} from "@/tests/support/app";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { photoFile, textFile } from "@/tests/support/everydayFiles";

test("a full disk fails that row, at import too, and the batch goes on", async () => {
  const phone = await install();
  const small = await photoFile("small.jpg", 64, 64);
  // The picker's own copies are on the disk already.
  const large = await photoFile("large.jpg", 900, 900);
  const reading = holdCall(host.files, "open");
  phone.willPick([small, large, small]);
  await tap("Files");
  await reading.reached();
  phone.leaveRoom(4 * small.bytes.length);
  await reading.release();
  await filesAreChecked();
  await tap("Start");
  await batchEnds();
  await sees(/^Not enough space/);
  expect(statuses()).toEqual([["done", "failed", "done"]]);
});

test("a file that failed for lack of space can be retried", async () => {
  const phone = await install();
  await addFiles(phone, [photoFile()]);
  phone.leaveRoom(100);
  await tap("Start");
  await sees(/^Not enough space/);

  phone.leaveRoom(Infinity);
  await until(() => screen.getByRole("button", { name: "Retry" }));
  await tap("Retry");
  await sees("1 file is ready");
  await tap("Done");
  await until(() => expect(leftovers(phone)).toEqual([]));
});

test("when History cannot take a batch, that is said and its results can still be shared", async () => {
  const phone = await install();
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error("database or disk is full"));
  await runBatchOf(phone, [photoFile()]);
  AsyncStorage.setItem.mockImplementation(setItem);
  await sees(/could not be added to History/);
  await tap("Share");
  await until(() => expect(phone.shares).toHaveLength(1));
});

test("the screen stays awake, with time asked for in the background, only while a batch runs", async () => {
  const phone = await install();
  await addFiles(phone, [photoFile()]);
  const codec = holdCall(host.codec, "convert");
  await tap("Start");
  await codec.reached();
  expect([phone.keepAwakeTags.size, phone.hasBackgroundTask]).toEqual([1, true]);
  await codec.release();
  await until(() => expect([phone.keepAwakeTags.size, phone.hasBackgroundTask]).toEqual([0, false]));
});

test("after a kill, finished results stay and the rest are failed until Retry", async () => {
  const phone = await install();
  await addFiles(phone, [photoFile("a.jpg"), photoFile("b.jpg"), textFile()]);
  const codec = holdCall(host.codec, "convert", 2);
  await tap("Start");
  await codec.reached();
  await sees("2 of 3");
  await relaunch();

  await sees("The app was closed before this file was finished");
  expect(statuses()).toEqual([["done", "failed", "failed"]]);
  await tap("Retry");
  await sees("3 files are ready");
  await tap("Done");
  await until(() => expect(leftovers(phone)).toEqual([]));
  expect(phone.appFiles()).toHaveLength(3);
  expect(phone.originalsAreIntact()).toBe(true);
});
