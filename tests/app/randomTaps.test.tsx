import { host, install, openTab, relaunch, screen, settle, until } from "@/tests/support/app";

import { act, fireEvent } from "@testing-library/react-native";

import { hasResult, isUnfinished, MODES } from "@/engine/batch/model";
import { useQueues } from "@/services/batch/queue";
import { useRuns } from "@/services/batch/runs";
import { allRecords, recordOf } from "@/services/history/store";
import { currentRoute, currentTab } from "@/services/ui/navigation";
import { useOverlays } from "@/services/ui/overlays";
import { useTapGuard } from "@/services/ui/tapGuard";
import { textFile } from "@/tests/support/everydayFiles";
import { randomFrom } from "@/tests/support/pdfImages";

const STEPS = 80;
const FINGER = { nativeEvent: { pageX: 100, pageY: 100 } };
/** Buttons that lead away from the files, or only make the test slow. */
const UNTAPPED = /^(Photos|Share|Preview|Metadata|Change|Delete the batch)/;
/** Tapped as often as the others, these would let few batches get far. */
const RARER = /^(Clear|Take|Back)/;
const { bytes } = textFile("", 1);

const labelOf = (button) => button.props.accessibilityLabel;
const kindOf = (button) => labelOf(button).split(/[ :]/)[0];
const rowsOf = (mode) => useQueues.getState()[mode];
const listed = (modes = MODES) => modes.flatMap(rowsOf).map(({ item }) => item);
const started = () => allRecords().flatMap(({ items }) => items);
const checking = () => MODES.flatMap(rowsOf).filter((row) => row.checking);
const shownItems = () => recordOf(currentRoute().params.batchId).items;

/** The files that a button gives up, at once or when its question is confirmed. */
function givenUpBy(label) {
  if (label === "Done") return shownItems().filter(isUnfinished);
  if (label === "Delete") return shownItems();
  if (label === "Clear all") return started();
  if (label === "Clear list") return listed([currentTab()]);
  return listed().filter(({ name }) => label === `Take ${name} off the list`);
}

test.each([
  ["android", 4],
  ["ios", 5],
])(
  "random taps, double taps, restarts and shares on %s (seed %i) lose no file and leave no stray copy",
  async (platform, seed) => {
    const phone = await install({ platform });
    const random = randomFrom(seed);
    const any = (list) => list[Math.floor(random() * list.length)];
    const givenUp = new Set();
    const waitingShares = new Set();
    const happened = new Set();
    let fileCount = 0;
    const newFiles = () =>
      Array.from({ length: any([1, 2, 3]) }, () => ({ name: `${++fileCount}.pdf`, bytes }));
    const giveUp = (items) => items.forEach(({ name }) => givenUp.add(name));

    // A file ends its import or its run only when it is let, so that taps and kills fall in between.
    let waiting = [];
    const { rename } = host.files;
    jest.spyOn(host.files, "rename").mockImplementation(async (...paths) => {
      await new Promise((resolve) => waiting.push(resolve));
      return rename(...paths);
    });
    const isIdle = () =>
      !useOverlays.getState().systemSheet && !useRuns.getState().active && !checking().length;
    const rest = async () => {
      await until(() => expect(waiting.length > 0 || isIdle()).toBe(true));
      await settle();
    };
    const endFile = async () => {
      waiting.shift()?.();
      await rest();
    };

    let askedAbout = [];
    const buttons = () =>
      screen.queryAllByRole("button", { disabled: false }).filter((each) => !UNTAPPED.test(labelOf(each)));
    const tapAny = async () => {
      // First a kind of button, so that a long list's crosses do not crowd out the others.
      const offered = buttons();
      const kind = any(
        [...new Set(offered.map(kindOf))].flatMap((each) => Array(RARER.test(each) ? 1 : 5).fill(each)),
      );
      const button = any(offered.filter((each) => kindOf(each) === kind));
      if (!button) return;
      const label = labelOf(button);
      const { dialog } = useOverlays.getState();
      if (!dialog) askedAbout = givenUpBy(label);
      if (dialog ? label === dialog.confirmLabel : label.startsWith("Take")) giveUp(askedAbout);
      if (label === "Files") phone.willPick(newFiles());
      happened.add(kind);
      useTapGuard.setState({ point: null });
      await fireEvent.press(button, FINGER);
      // Whatever has come under the finger gets the second tap.
      const second = random() < 0.3 && any(buttons());
      if (second && useTapGuard.getState().point) await fireEvent.press(second, FINGER);
    };
    const restart = async () => {
      // The app tells the person to add these again.
      giveUp(checking().map(({ item }) => item));
      // iOS would hand these over again, but here the adapters do not forget what they have taken.
      for (const path of phone.appFiles()) if (path.startsWith("group/")) waitingShares.add(path);
      happened.add(useRuns.getState().active ? "kill in a batch" : "kill");
      waiting = [];
      await relaunch();
    };
    const moves = [
      ...Array(9).fill(tapAny),
      ...Array(4).fill(async () => {
        do await endFile();
        while (checking().length > 0);
      }),
      () => useOverlays.getState().dialog || openTab(any(["Compress", "Compress", "Clean", "History"])),
      () => act(async () => phone.shareIn(newFiles())),
      restart,
    ];

    for (let step = 0; step < STEPS; step++) {
      await any(moves)();
      await rest();
      const items = [...listed(), ...started()];
      const kept = [
        ...checking().map(({ item }) => item),
        ...items.filter((item) => isUnfinished(item) && phone.readSandbox(item.workingCopyUri).equals(bytes)),
        ...items.filter((item) => hasResult(item) && phone.readSandbox(item.outUri).length === item.outBytes),
      ].map(({ name }) => name);
      const names = Array.from({ length: fileCount }, (_, index) => `${index + 1}.pdf`);
      const lost = names.filter((name) => !givenUp.has(name) && !kept.includes(name));
      expect({ step, lost }).toEqual({ step, lost: [] });
      if (!isIdle() || waiting.length > 0) continue;
      const named = new Set(items.flatMap((item) => [item.workingCopyUri, item.outUri]));
      const isStray = (path) => !named.has(path.split("/sandbox/")[1]) && !waitingShares.has(path);
      await until(() => expect(phone.appFiles().filter(isStray)).toEqual([]));
    }
    expect(happened.size).toBeGreaterThan(5);
    expect(phone.originalsAreIntact()).toBe(true);
  },
);
