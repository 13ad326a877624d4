import { batchEnds, filesAreChecked, install, settle } from "@/tests/support/app";

import { act } from "@testing-library/react-native";

import { hasResult } from "@/engine/batch/model";
import { isFinished } from "@/services/history/records";
import { allRecords } from "@/services/history/store";
import { pickers } from "@/services/platform/pickers";
import { useOverlays } from "@/services/ui/overlays";
import { photoFile, signedFile, textFile } from "@/tests/support/everydayFiles";
import { randomFrom } from "@/tests/support/pdfImages";

const CHORDS = [..."ooorrrr.sp11234?"].map((key) => [key, { command: true }]);
const PLAIN = ["Escape", "Enter", "Space", "Delete", "ArrowUp", "ArrowDown"].map((key) => [key]);
const KEYS = [...CHORDS, ...PLAIN];
const KEYS_PER_SEED = 250;

test.each([
  ["android", 1],
  ["android", 2],
  ["ios", 3],
])(
  "random keys on %s (seed %i) never start two batches, open two pickers, skip a confirmation or lose a result",
  async (platform, seed) => {
    const phone = await install({ platform, isTablet: true });
    const random = randomFrom(seed);
    const any = (list) => list[Math.floor(random() * list.length)];
    const files = [await photoFile("a.jpg", 64, 64), textFile(), textFile(), signedFile()];

    const pickFiles = pickers.pickFiles;
    let openPickers = 0;
    jest.spyOn(pickers, "pickFiles").mockImplementation(() => {
      openPickers++;
      phone.willPick([any(files)]);
      return pickFiles().finally(() => openPickers--);
    });

    const results = new Map();
    const batchIds = new Set();
    let signedBatchCount = 0;
    let confirmationCount = 0;
    const stopCounting = useOverlays.subscribe(({ dialog }, before) => {
      if (!dialog || dialog === before.dialog) return;
      const { answer } = dialog;
      dialog.answer = (confirmed) => {
        if (confirmed) confirmationCount++;
        answer(confirmed);
      };
    });
    for (let count = 0; count < KEYS_PER_SEED; count++) {
      // Some keys come in a burst, before the app has drawn the last one's effect.
      await act(async () => {
        do phone.press(...any(KEYS));
        while (random() < 0.3);
      });
      if (random() < 0.5) await settle();
      if (random() < 0.3) await filesAreChecked();

      for (const { batch, items } of allRecords()) {
        if (!batchIds.has(batch.id) && items.some((item) => item.isSigned)) signedBatchCount++;
        batchIds.add(batch.id);
        for (const item of items.filter(hasResult)) results.set(item.outUri, item.outBytes);
      }
      expect(allRecords().filter((record) => !isFinished(record)).length).toBeLessThanOrEqual(1);
      expect(openPickers).toBeLessThanOrEqual(1);
      expect(signedBatchCount).toBeLessThanOrEqual(confirmationCount);
    }

    stopCounting();
    await batchEnds();
    await filesAreChecked();
    expect(results.size).toBeGreaterThan(1);
    const listed = allRecords().flatMap(({ items }) => items.map((item) => item.outUri));
    for (const [path, size] of results) {
      expect(listed).toContain(path);
      expect(phone.readSandbox(path)).toHaveLength(size);
    }
    expect(phone.originalsAreIntact()).toBe(true);
  },
);
