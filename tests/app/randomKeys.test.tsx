import { batchEnds, filesAreChecked, install, settle, until } from "@/tests/support/app";

import { act, fireEvent } from "@testing-library/react-native";

import { hasResult } from "@/engine/batch/model";
import { PROFILE_IDS } from "@/engine/profiles";
import { nameInPath } from "@/engine/sandbox";
import { useQueues } from "@/services/batch/queue";
import { useRuns } from "@/services/batch/runs";
import { isFinished } from "@/services/history/records";
import { allRecords } from "@/services/history/store";
import { outbox } from "@/services/platform/outbox";
import { pickers } from "@/services/platform/pickers";
import { t } from "@/services/ui/i18n";
import { useOverlays } from "@/services/ui/overlays";
import { photoFile, signedFile, textFile } from "@/tests/support/everydayFiles";
import { lookAtFront, mayDeleteBatch, mayShare, mayStart, mayTakeOffList } from "@/tests/support/inFront";
import {
  isInSight,
  labelOf,
  place,
  press,
  resize,
  rings,
  scrollAway,
  shownViews,
  strike,
} from "@/tests/support/keys";
import { randomFrom } from "@/tests/support/pdfImages";

const CHORDS = [..."ooorrr..ssspp111234?"].map((key) => `⌘${key}`);
const PLAIN =
  "Escape Enter Space Delete Tab Tab ⇧Tab ⇧Tab ⇧Tab ArrowUp ArrowDown ArrowLeft ArrowRight Home PageDown";
const KEYS = [...CHORDS, ...PLAIN.split(" ")];
/** "tap" takes any button, and "tap:Word" one whose name starts so. */
const TOUCHES = ["tap", "tap", "tap", "scroll", "scroll", "resize"];
const WINDOWS = [
  [1180, 820],
  [400, 1180],
  [820, 540],
];
/** Runs of steps that chance alone would seldom give. */
const PHRASES = [
  "Escape ⌘1 ⌘o ⌘p ⇧Tab ArrowLeft ⌘r ArrowRight ArrowRight Enter",
  "Escape ⌘2 ⌘o ⌘o Home Enter ⌘r Escape ⌘r tap:Continue Home tap:Metadata ⌘s",
  "Escape ⌘o ⌘o ⌘r tap:Continue End scroll ⌘s resize ⌘s tap:Share ⌘s",
  "Escape ⌘o Home scroll Delete Delete",
  "Escape ⌘3 End scroll Delete Delete ArrowRight Enter",
  "Escape ⌘o ⌘r ⌘? ⌘.",
];
const STEPS_PER_SEED = 150;

const queuedItems = () =>
  [...useQueues.getState().compress, ...useQueues.getState().clean].map(({ item }) => item);

function shownProfile() {
  const chosen = shownViews().find(({ props }) => props.accessibilityState?.checked);
  return chosen && PROFILE_IDS.find((id) => labelOf(chosen).startsWith(t(`profiles.${id}`)));
}

async function touch(step, any) {
  const [kind, word = ""] = step.split(":");
  const { dialog, sheet } = useOverlays.getState();
  if (kind === "resize") return resize(...any(WINDOWS));
  // A sheet keeps its name in sight, a dialog is short, and ⌘R in Preview goes by what is pinned.
  if (kind === "scroll") return dialog || sheet || place().endsWith("Preview") || scrollAway();
  const isTappable = ({ props }) => ["button", "group"].includes(props.role) && props.onClick;
  const target = any(
    shownViews().filter(
      (view) =>
        isTappable(view) && isInSight(view) && labelOf(view).startsWith(word) && labelOf(view) !== "Photos",
    ),
  );
  if (target) await fireEvent.press(target);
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
])(
  "random keys, taps, scrolls and resizes on %s (seed %i) act only on what is in front, and leave one focus",
  async (platform, seed) => {
    const phone = await install({ platform, isTablet: true });
    const random = randomFrom(seed);
    const any = (list) => list[Math.floor(random() * list.length)];
    const files = [await photoFile("a.jpg", 64, 64), textFile(), textFile(), signedFile()];

    const pickFiles = pickers.pickFiles;
    let pickCount = 0;
    let openPickers = 0;
    jest.spyOn(pickers, "pickFiles").mockImplementation((...args) => {
      openPickers++;
      const { name, bytes } = files[pickCount++ % files.length];
      phone.willPick([{ name: `[${pickCount}]${name}`, bytes }]);
      return pickFiles(...args).finally(() => openPickers--);
    });
    const sharing = jest.spyOn(outbox, "share");

    // iPadOS keeps a greyed shortcut to itself, so that one would not bring out the ring.
    await press(phone, "Tab");
    const seen = watchOverlays();
    const results = new Map();
    const batchIds = new Set();
    const signedBatchIds = new Set();
    // Each once to begin with, so that every kind of deed is checked however fast the machine is.
    const phrase = PHRASES.join(" ").split(" ");
    const checked = new Set();
    let profile;
    for (let step = 0; step < STEPS_PER_SEED; step++) {
      if (phrase.length === 0 && random() < 0.12) phrase.push(...any(PHRASES).split(" "));
      const isInPhrase = phrase.length > 0;
      const keys = [phrase.shift() ?? any(random() < 0.3 ? TOUCHES : KEYS)];
      const isTouch = TOUCHES.includes(keys[0].split(":")[0]);
      // Some keys come in a burst, before the app has drawn the last one's effect.
      while (!isInPhrase && !isTouch && random() < 0.25) keys.push(any(KEYS));
      // Under a dialog, the profile is the one that showed when it opened.
      if (keys.length > 1) profile = undefined;
      else if (!useOverlays.getState().dialog) profile = shownProfile();
      const before = {
        queued: queuedItems(),
        records: allRecords(),
        front: lookAtFront(),
        cancel: useRuns.getState().active?.cancel,
      };
      const wasCancelled = before.cancel?.isRaised;
      seen.toasts.length = 0;

      sharing.mockClear();
      const wasAsking = useOverlays.getState().dialog !== null;

      await act(async () => (isTouch ? touch(keys[0], any) : keys.forEach((key) => strike(phone, key))));
      if (random() < 0.5 || isInPhrase || wasAsking || keys.length > 1) await settle();
      if (random() < 0.3 || isInPhrase) await filesAreChecked();
      if ((random() < 0.3 || isInPhrase) && !phrase.slice(0, 2).includes("⌘.")) await batchEnds();

      const context = `step ${step}, ${keys} on ${place()}`;
      await until(() => expect([context, rings().length]).toEqual([context, 1]));
      const keptIds = [...queuedItems(), ...allRecords().flatMap(({ items }) => items)].map(({ id }) => id);
      const gone = before.queued.filter(({ id }) => !keptIds.includes(id));
      const isSaid = ({ name }) =>
        seen.toasts.includes(t("queue.removed", { name })) ||
        seen.toasts.includes(t("queue.cleared", { count: gone.length }));
      expect([context, ...gone.filter((item) => !isSaid(item))]).toEqual([context]);
      // A burst's later keys go by screens that were never drawn.
      if (keys.length === 1) {
        const { front, records } = before;
        const isIn = (list) => (record) => list.some(({ batch }) => batch.id === record.batch.id);
        const shares = sharing.mock.calls.map(([sent]) => sent.map(({ path }) => nameInPath(path)));
        const isMoved = ({ items }) =>
          items.every((item) => queuedItems().some(({ name }) => name === item.name));
        const deleted = records.filter((record) => !isIn(allRecords())(record) && !isMoved(record));
        const started = allRecords().filter((record) => !isIn(records)(record));
        const deeds = [
          ...shares.map((names) => ["share", mayShare(front, names, !isTouch)]),
          ...gone.map((item) => ["take off", mayTakeOffList(front, item)]),
          ...deleted.map((record) => ["delete", mayDeleteBatch(front, record)]),
          ...started.map((record) => ["start", mayStart(front, record)]),
        ];
        for (const [deed, isInFront] of deeds) {
          expect({ context, deed, front, isInFront }).toEqual({ context, deed, front, isInFront: true });
          checked.add(deed);
        }
      }
      // The button says it itself.
      const mayHavePressedCancel = isTouch || keys.includes("Space") || keys.includes("Enter");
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
    expect([...checked].sort()).toEqual(["delete", "share", "start", "take off"]);
    const listed = allRecords().flatMap(({ items }) => items.map((item) => item.outUri));
    for (const [path, size] of results) {
      if (seen.hasDeleted && !listed.includes(path)) continue;
      expect(listed).toContain(path);
      expect(phone.readSandbox(path)).toHaveLength(size);
    }
    expect(phone.originalsAreIntact()).toBe(true);
  },
);
