import { batchEnds, filesAreChecked, install, settle, until } from "@/tests/support/app";

import { act } from "@testing-library/react-native";

import { hasResult } from "@/engine/batch/model";
import { PROFILE_IDS } from "@/engine/profiles";
import { useQueues } from "@/services/batch/queue";
import { useRuns } from "@/services/batch/runs";
import { isFinished } from "@/services/history/records";
import { allRecords } from "@/services/history/store";
import { pickers } from "@/services/platform/pickers";
import { t } from "@/services/ui/i18n";
import { useOverlays } from "@/services/ui/overlays";
import { photoFile, signedFile, textFile } from "@/tests/support/everydayFiles";
import { labelOf, place, press, rings, shownViews, strike } from "@/tests/support/keys";
import { randomFrom } from "@/tests/support/pdfImages";

const CHORDS = [..."ooooorrrr..spp1111234?"].map((key) => `⌘${key}`);
const PLAIN =
  "Escape Enter Space Delete Tab Tab ⇧Tab ⇧Tab ⇧Tab ArrowUp ArrowDown ArrowLeft ArrowRight Home PageDown";
const KEYS = [...CHORDS, ...PLAIN.split(" ")];
/** Runs of keys that chance alone would seldom give. */
const PHRASES = [
  "Escape ⌘1 ⌘o ⌘o ⌘p ⇧Tab ⇧Tab ArrowLeft ⌘r ArrowRight ArrowRight Enter",
  "Escape ⌘1 ⌘o ⌘o ⌘p ⇧Tab ⇧Tab ArrowRight ⌘r ArrowRight ArrowRight Enter",
  "Escape ⌘o Home Delete",
  "Escape ⌘o ⌘r ⌘? ⌘.",
];
const STEPS_PER_SEED = 150;

const queuedItems = () =>
  [...useQueues.getState().compress, ...useQueues.getState().clean].map(({ item }) => item);

function shownProfile() {
  const chosen = shownViews().find(({ props }) => props.accessibilityState?.checked);
  return chosen && PROFILE_IDS.find((id) => labelOf(chosen).startsWith(t(`profiles.${id}`)));
}

/** Records the toasts, and the dialogs that were confirmed. */
function watchOverlays() {
  const seen = { toasts: [], signedConfirmationCount: 0, hasDeleted: false };
  const stop = useOverlays.subscribe(({ dialog, toast }, before) => {
    if (toast && toast !== before.toast) seen.toasts.push(toast.text);
    if (!dialog || dialog === before.dialog) return;
    const { answer } = dialog;
    dialog.answer = (confirmed) => {
      if (confirmed && dialog.isDestructive) seen.hasDeleted = true;
      else if (confirmed) seen.signedConfirmationCount++;
      answer(confirmed);
    };
  });
  return Object.assign(seen, { stop });
}

test.each([
  ["android", 1],
  ["ios", 3],
])("random keys on %s (seed %i) do no silent harm, and leave one focus", async (platform, seed) => {
  const phone = await install({ platform, isTablet: true });
  const random = randomFrom(seed);
  const any = (list) => list[Math.floor(random() * list.length)];
  const files = [await photoFile("a.jpg", 64, 64), textFile(), textFile(), signedFile()];

  const pickFiles = pickers.pickFiles;
  let pickCount = 0;
  let openPickers = 0;
  jest.spyOn(pickers, "pickFiles").mockImplementation((...args) => {
    openPickers++;
    phone.willPick([files[pickCount++ % files.length]]);
    return pickFiles(...args).finally(() => openPickers--);
  });

  // iPadOS keeps a greyed shortcut to itself, so that one would not bring out the ring.
  await press(phone, "Tab");
  const seen = watchOverlays();
  const results = new Map();
  const batchIds = new Set();
  const signedBatchIds = new Set();
  const phrase = [];
  let profile;
  for (let step = 0; step < STEPS_PER_SEED; step++) {
    if (phrase.length === 0 && random() < 0.15) phrase.push(...any(PHRASES).split(" "));
    const isInPhrase = phrase.length > 0;
    const keys = [phrase.shift() ?? any(KEYS)];
    // Some keys come in a burst, before the app has drawn the last one's effect.
    while (!isInPhrase && random() < 0.25) keys.push(any(KEYS));
    // Under a dialog, the profile is the one that showed when it opened.
    if (keys.length > 1) profile = undefined;
    else if (!useOverlays.getState().dialog) profile = shownProfile();
    const before = { queued: queuedItems(), cancel: useRuns.getState().active?.cancel };
    const wasCancelled = before.cancel?.isRaised;
    seen.toasts.length = 0;

    await act(async () => keys.forEach((key) => strike(phone, key)));
    if (random() < 0.5) await settle();
    if (random() < 0.3 || isInPhrase) await filesAreChecked();
    if (random() < 0.3 && !phrase.includes("⌘.")) await batchEnds();

    const context = `step ${step}, ${keys} on ${place()}`;
    await until(() => expect([context, rings().length]).toEqual([context, 1]));
    const keptIds = [...queuedItems(), ...allRecords().flatMap(({ items }) => items)].map(({ id }) => id);
    const gone = before.queued.filter(({ id }) => !keptIds.includes(id));
    const isSaid = ({ name }) =>
      seen.toasts.includes(t("queue.removed", { name })) ||
      seen.toasts.includes(t("queue.cleared", { count: gone.length }));
    expect([context, ...gone.filter((item) => !isSaid(item))]).toEqual([context]);
    // The button says it itself.
    const mayHavePressedCancel = keys.includes("Space") || keys.includes("Enter");
    if (before.cancel?.isRaised && !wasCancelled && !mayHavePressedCancel) {
      expect(seen.toasts).toContain(t("shortcuts.cancelled"));
    }

    for (const { batch, items } of allRecords()) {
      if (!batchIds.has(batch.id) && batch.profile && profile)
        expect([context, batch.profile]).toEqual([context, profile]);
      if (items.some((item) => item.isSigned && hasResult(item))) signedBatchIds.add(batch.id);
      batchIds.add(batch.id);
      for (const item of items.filter(hasResult)) results.set(item.outUri, item.outBytes);
    }
    expect(allRecords().filter((record) => !isFinished(record)).length).toBeLessThanOrEqual(1);
    expect(openPickers).toBeLessThanOrEqual(1);
    expect(signedBatchIds.size).toBeLessThanOrEqual(seen.signedConfirmationCount);
  }

  seen.stop();
  await batchEnds();
  await filesAreChecked();
  expect(results.size).toBeGreaterThan(1);
  const listed = allRecords().flatMap(({ items }) => items.map((item) => item.outUri));
  for (const [path, size] of results) {
    if (seen.hasDeleted && !listed.includes(path)) continue;
    expect(listed).toContain(path);
    expect(phone.readSandbox(path)).toHaveLength(size);
  }
  expect(phone.originalsAreIntact()).toBe(true);
});
