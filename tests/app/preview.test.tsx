import {
  addFiles,
  batchEnds,
  install,
  leftovers,
  screen,
  sees,
  settle,
  tap,
  until,
} from "@/tests/support/app";

import { act, fireEvent } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { extractPage, forecast } from "@/engine/pdf/preview";
import { PROFILES } from "@/engine/profiles";
import { useHistory } from "@/services/history/store";
import { useSettings } from "@/services/settings";
import { scanFile, textFile } from "@/tests/support/everydayFiles";

jest.mock("@/engine/pdf/preview", () => ({ extractPage: jest.fn(), forecast: jest.fn() }));
const engine = jest.requireActual("@/engine/pdf/preview");

const LOWER_STEP = { ...PROFILES.small, pdfImageDpi: 83 };

beforeEach(() => {
  extractPage.mockReset().mockImplementation(engine.extractPage);
  forecast.mockReset().mockImplementation(engine.forecast);
});

const shown = (phone) => phone.viewers.filter(({ isMounted }) => isMounted);
const viewports = (phone) => shown(phone).map(({ viewport }) => viewport);
const stepsShown = () => extractPage.mock.calls.map(([, , step]) => step).filter(Boolean);
const press = (phone, key, command = false) => act(() => phone.press(key, { command }));
const near = (zoom, x, y) => ({ zoom, x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) });

async function layOut(width, height) {
  for (const pane of screen.getAllByTestId("pane")) {
    await fireEvent(pane, "layout", { nativeEvent: { layout: { width, height } } });
  }
}

async function showsPage(phone, page) {
  for (const side of ["Original", "Compressed"])
    await until(() => screen.getByLabelText(`${side}, page ${page}`));
  await until(() => expect(viewports(phone)).toEqual([expect.anything(), expect.anything()]));
}

/** The stand-in's page is 2 by 3, so at first a pane of 400 by 200 shows its top third. */
async function openPreview({ target = "", file = textFile(), ...options } = {}) {
  const phone = await install(options);
  await addFiles(phone, [file]);
  await fireEvent.changeText(screen.getByLabelText("PDF target size (MB)"), target);
  await tap(/^Preview page/);
  await until(() => screen.getAllByTestId("pane"));
  await layOut(400, 200);
  return phone;
}

async function gesture(name, start, end) {
  await act(() =>
    fireGestureHandler(getByGestureTestId(name), [{ state: 2, ...start }, { state: 4, ...start }, end]),
  );
  await settle();
}

describe("the size and page that are shown", () => {
  it("are the profile's with no target, and the page does not wait for the size", async () => {
    forecast.mockReturnValue(new Promise(() => undefined));
    const phone = await openPreview();
    await showsPage(phone, 1);
    await sees("Estimating the size…");
    expect([forecast.mock.calls[0][1].targetBytes, stepsShown()]).toEqual([null, [PROFILES.balanced]]);
  });

  it.each([
    [true, 1_900_000, /^Expected to fit the target of 2\sMB, by compressing more than Balanced/],
    [false, 2_001_000, /^Not expected to fit the target of 2\sMB/],
  ])("are those of the step that a target needs (fits: %s)", async (fitsTarget, bytes, verdict) => {
    let answer;
    forecast.mockImplementation(async (_file, _settings, job) => {
      job.progress = 0.4;
      await job.checkpoint();
      return new Promise((resolve) => (answer = resolve));
    });
    const phone = await openPreview({ target: "2" });
    await until(() => screen.getByRole("progressbar", { value: { now: 40 } }));
    await until(() => screen.getByLabelText("Original, page 1"));
    expect([forecast.mock.calls[0][1], stepsShown()]).toEqual([
      { profile: PROFILES.balanced, targetBytes: 2_000_000 },
      [],
    ]);

    answer({ step: LOWER_STEP, isBelowProfile: true, bytes, fitsTarget });
    await showsPage(phone, 1);
    await sees(verdict);
    await sees(new RegExp(`about ${bytes / 1e6}\\sMB`));
    expect(stepsShown()).toEqual([LOWER_STEP]);
    expect(screen.getAllByText("letter.pdf")).toHaveLength(1);
  });

  it("are a draft's at first, and warn where the target may cost the print its sharpness", async () => {
    let answer;
    forecast.mockImplementation((_file, _settings, _job, onDraft) => {
      onDraft(LOWER_STEP);
      return new Promise((resolve) => (answer = resolve));
    });
    const phone = await openPreview({ target: "2" });
    await showsPage(phone, 1);
    await sees("Estimating the size…");
    answer({ step: { ...LOWER_STEP }, bytes: 1_900_000, fitsTarget: true, costsSharpPrint: true });
    await sees(/^This target may cost scanned pages their sharp print/);
    expect(stepsShown()).toEqual([LOWER_STEP]);
  });

  it("fall back to the profile's page, with no promise, where there is no forecast", async () => {
    forecast.mockRejectedValue(new Error("unreadable"));
    const phone = await openPreview({ target: "2" });
    await showsPage(phone, 1);
    await sees("The size could not be estimated");
    expect([stepsShown(), screen.queryByText(/xpected to fit/)]).toEqual([[PROFILES.balanced], null]);
  });
});

describe("the panes", () => {
  it("pan and zoom together, from either one, and load their pages once", async () => {
    const phone = await openPreview();
    await showsPage(phone, 1);
    expect(viewports(phone)).toEqual(Array(2).fill(near(1, 0.5, 1 / 6)));

    await gesture(
      "drag Original",
      { translationX: 0, translationY: 0 },
      { translationX: -90, translationY: -200 },
    );
    expect(viewports(phone)).toEqual(Array(2).fill(near(1, 0.5, 0.5)));

    // The page's left edge is under the fingers, and stays there.
    const focus = { focalX: 0, focalY: 100 };
    await gesture("pinch Compressed", { ...focus, scale: 1 }, { ...focus, scale: 2 });
    expect(viewports(phone)).toEqual(Array(2).fill(near(2, 0.25, 0.5)));

    await fireEvent(screen.getByLabelText("Zoom"), "valueChange", 4);
    await layOut(800, 400);
    expect(viewports(phone)).toEqual(Array(2).fill(near(4, 0.25, 0.5)));
    expect(phone.viewers.map(({ loadCount }) => loadCount)).toEqual([1, 1]);
  });

  it("keep their place on the next page, each in a view of its own, and leave no file behind", async () => {
    const phone = await openPreview();
    await showsPage(phone, 1);
    await fireEvent(screen.getByLabelText("Zoom"), "valueChange", 3);
    const before = viewports(phone);
    await tap("Next page");
    await showsPage(phone, 2);
    expect([viewports(phone), phone.viewers.map(({ loadCount }) => loadCount)]).toEqual([
      before,
      [1, 1, 1, 1],
    ]);

    await tap("Back");
    await until(() => expect(leftovers(phone).filter((path) => path.includes("scratch"))).toEqual([]));
  });

  it("say so when a page cannot be drawn", async () => {
    extractPage.mockResolvedValue("scratch/missing.pdf");
    await openPreview();
    await until(() => expect(screen.getAllByText("This page could not be shown")).toHaveLength(2));
  });
});

describe("with a keyboard", () => {
  it("arrows turn the page until it is wider than its pane, and then pan", async () => {
    const phone = await openPreview({ isTablet: true });
    await press(phone, "ArrowRight");
    await showsPage(phone, 2);
    await press(phone, "ArrowDown");
    expect(viewports(phone)[0]).toEqual(near(1, 0.5, 1 / 4));

    await fireEvent(screen.getByLabelText("Zoom"), "valueChange", 2);
    for (let i = 0; i < 5; i++) await press(phone, "ArrowRight");
    await press(phone, "ArrowLeft");
    expect(viewports(phone)).toEqual(Array(2).fill(near(2, 0.625, 1 / 4)));

    for (const [key, page] of [
      ["End", 3],
      ["PageUp", 2],
      ["Home", 1],
    ]) {
      await press(phone, key);
      await showsPage(phone, page);
    }
  });

  it("⌘P keeps the page, and ⌘R starts with the profile that is shown", async () => {
    const phone = await openPreview({ isTablet: true, file: scanFile("scan.pdf", 2, 300) });
    await tap("Next page");
    await fireEvent.press(screen.getByRole("radio", { name: "High" }));
    await press(phone, "p", true);
    await showsPage(phone, 2);
    expect(useSettings.getState().defaultProfile).toBe("balanced");

    await press(phone, "r", true);
    await batchEnds();
    expect(Object.values(useHistory.getState().records).map(({ batch }) => batch.profile)).toEqual(["high"]);
  });

  it("⌘S shares the result that is shown", async () => {
    const phone = await openPreview({ isTablet: true });
    await press(phone, "r", true);
    await batchEnds();
    await tap(/^Preview page/);
    await sees(/^Result: /);
    await press(phone, "s", true);
    await until(() => expect(phone.shares.flat().map(({ name }) => name)).toEqual(["letter-compressed.pdf"]));
  });
});
