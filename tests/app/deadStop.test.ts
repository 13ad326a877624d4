import { newPhone } from "@/tests/support/phone";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { hasResult } from "@/engine/batch/model";
import { canRetry } from "@/engine/batch/workingCopy";
import { enqueue, takeRows, useQueues } from "@/services/batch/queue";
import { run } from "@/services/batch/runs";
import { recoverAndSweep } from "@/services/history/recovery";
import { allRecords, loadHistory } from "@/services/history/store";
import { host } from "@/services/platform/host";
import { pickers } from "@/services/platform/pickers";
import { gpsPhotoFile, screenshotFile, textFile } from "@/tests/support/everydayFiles";

const OPERATIONS = [
  ...["open", "create", "rename", "remove"].map((method) => [host.files, method]),
  [host.codec, "convert"],
  [AsyncStorage, "setItem"],
];

/** From the nth operation on, none takes place or answers, as when the system ends the app. */
function dieAt(nth, onDeath) {
  let count = 0;
  const restores = OPERATIONS.map(([object, method]) => {
    const real = object[method];
    object[method] = (...args) =>
      ++count < nth ? real.apply(object, args) : new Promise(() => onDeath("died"));
    return () => (object[method] = real);
  });
  return () => restores.forEach((restore) => restore());
}

async function queued(phone, mode, files) {
  phone.willPick(files);
  await enqueue(mode, await pickers.pickFiles());
  const ids = useQueues.getState()[mode].map(({ item }) => item.id);
  const batch = {
    id: "b",
    mode,
    createdAt: new Date().toISOString(),
    profile: "balanced",
    targetBytes: null,
  };
  return { batch, items: takeRows(mode, ids).map(({ item }) => item) };
}

test.each(["compress", "clean"])(
  "wherever %s stops dead, the next launch has whole results, a whole History and no orphan",
  async (mode) => {
    const files = [await gpsPhotoFile(), textFile(), await screenshotFile("s.png", 40, 40)];
    const resultCounts = new Set();
    for (let nth = 1, ending = "died"; ending === "died"; nth++) {
      const phone = newPhone();
      await AsyncStorage.clear();
      const record = await queued(phone, mode, files);
      let revive;
      const death = new Promise((resolve) => (revive = dieAt(nth, resolve)));
      ending = await Promise.race([death, run(record)]);
      revive();

      await host.sweepStrayCopies();
      await loadHistory();
      await recoverAndSweep();
      const items = allRecords().flatMap((stored) => stored.items);
      const results = items.filter(hasResult);
      const named = [
        ...results.map((item) => item.outUri),
        ...items.filter(canRetry).map((item) => item.workingCopyUri),
      ];
      expect(phone.appFiles().map((path) => path.split("/sandbox/")[1])).toEqual(named.sort());
      expect(items.filter(({ status }) => status !== "done" && status !== "failed")).toEqual([]);
      for (const item of results) expect(phone.readSandbox(item.outUri)).toHaveLength(item.outBytes);
      // A file is either finished or can be tried again.
      expect(named).toHaveLength(items.length);
      expect(phone.originalsAreIntact()).toBe(true);
      resultCounts.add(results.length);
    }
    expect([...resultCounts]).toEqual([0, 1, 2, 3]);
  },
);
