import { launch, PLATFORMS } from "./launch";

const STEP_MS = 5;
const CANCEL_KEY = { id: "cancel", key: ".", command: true, shift: false, title: "Cancel", enabled: true };

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)("on %s, in simulated time", (platform) => {
  it.each([1, 2, 3])("⌘. stops %i busy jobs within 250 ms", async (jobCount) => {
    const { phone, host, keyboard } = launch({ platform, isTablet: true });
    const { withJob } = jest.requireActual("@/engine/job");
    const cancel = new (jest.requireActual("@/engine/cancelFlag").CancelFlag)();
    keyboard.setBindings([CANCEL_KEY]);
    keyboard.listen(() => cancel.raise());
    const pressMs = 2000;
    let nowMs = 1000;
    jest.spyOn(Date, "now").mockImplementation(() => nowMs);
    const work = async (job) => {
      for (;;) {
        nowMs += STEP_MS;
        if (nowMs === pressMs) phone.press(".", { command: true, isQueued: true });
        await job.checkpoint();
      }
    };
    await Promise.allSettled(Array.from({ length: jobCount }, () => withJob(host, { cancel }, work)));
    expect(nowMs - pressMs).toBeGreaterThanOrEqual(0);
    expect(nowMs - pressMs).toBeLessThanOrEqual(250);
    // The pause that Cancel abandoned must not end in the next test.
    await host.pause();
  });

  it("jobs that pause together leave the thread free together", async () => {
    const { host } = launch({ platform });
    const nativePause = jest.spyOn(jest.requireMock("@/modules/phone-support").PhoneSupport, "pause");
    await Promise.all([host.pause(), host.pause()]);
    await host.pause();
    expect(nativePause).toHaveBeenCalledTimes(2);
  });
});
