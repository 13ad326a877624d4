import { newPhone } from "@/tests/support/phone";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { hasCopy, hasResult } from "@/engine/batch/model";
import { enqueue, useImports } from "@/services/batch/importing";
import { takeRows, useQueues } from "@/services/batch/queue";
import { run } from "@/services/batch/runs";
import { recover } from "@/services/history/recovery";
import { allRecords } from "@/services/history/store";
import { host } from "@/services/platform/host";
import { pickers } from "@/services/platform/pickers";
import { killApp } from "@/tests/support/appProcess";
import { gpsPhotoFile, screenshotFile, textFile } from "@/tests/support/everydayFiles";

const OPERATIONS = [
  ...["open", "create", "rename", "remove"].map((method) => [host.files, method]),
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

/** Imports the files, and runs them. */
async function work(mode, originals) {
  await enqueue(mode, originals);
  const ids = useQueues.getState()[mode].map(({ item }) => item.id);
  const batch = {
    id: "b",
    mode,
    createdAt: new Date().toISOString(),
    profile: "balanced",
    targetBytes: null,
  };
  await run({ batch, items: takeRows(mode, ids) });
}

test.each(["compress", "clean"])(
  "wherever %s stops dead, from the import on, the next launch has every file once, whole results and no orphan",
  async (mode) => {
    const files = [await gpsPhotoFile(), textFile(), await screenshotFile("s.png", 40, 40)];
    const seen = new Set();
    await killApp();
    // The codec's first call measures it, through the same files. The app's next life would not wait for that.
    newPhone().willPick(files);
    await work(mode, await pickers.pickFiles());
    for (let nth = 1, ending = "died"; ending === "died"; nth++) {
      const phone = newPhone();
      await AsyncStorage.clear();
      await recover();
      phone.willPick(files);
      const originals = await pickers.pickFiles();
      let revive;
      // The first operation stores the list. Before that, the app has not heard of the files.
      const death = new Promise((resolve) => (revive = dieAt(nth + 1, resolve)));
      ending = await Promise.race([death, work(mode, originals)]);
      await killApp();
      revive();

      useImports.setState(useImports.getInitialState());
      await host.sweepStrayCopies();
      await recover();
      const listed = useQueues.getState()[mode].map(({ item }) => item);
      const started = allRecords().flatMap((stored) => stored.items);
      const items = [...listed, ...started];
      expect(items.map(({ name }) => name)).toEqual(files.map(({ name }) => name));
      const named = items.flatMap((item) => [item.outUri, item.workingCopyUri]).filter(Boolean);
      expect(phone.appFiles().map((path) => path.split("/sandbox/")[1])).toEqual(named.sort());
      for (const item of listed) expect(item.status).toBe(hasCopy(item) ? "queued" : "failed");
      for (const item of started) {
        if (hasResult(item)) expect(phone.readSandbox(item.outUri)).toHaveLength(item.outBytes);
        else expect([item.status, hasCopy(item)]).toEqual(["failed", true]);
      }
      expect(phone.originalsAreIntact()).toBe(true);
      seen.add(
        started.length > 0
          ? `${started.filter(hasResult).length} done`
          : `${listed.filter(hasCopy).length} listed`,
      );
    }
    expect([...seen].join()).toMatch(/^0 listed,1 listed,2 listed,(3 listed,)?0 done,1 done,2 done,3 done$/);
  },
);
