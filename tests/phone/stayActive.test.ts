import { launch } from "./launch";

const holds = (phone) => [phone.screenStaysOn, phone.hasBackgroundTask];

it.each(["ios", "android"])("holds %s awake during work, and lets go when it fails", async (platform) => {
  const { phone, stayActive } = launch({ platform });
  const work = () => Promise.reject(holds(phone));
  await expect(stayActive(work)).rejects.toEqual([true, platform === "ios"]);
  expect(holds(phone)).toEqual([false, false]);
});

it("holds on until the last piece of work has ended", async () => {
  const { phone, stayActive } = launch();
  const afterInner = await stayActive(() => stayActive(async () => undefined).then(() => holds(phone)));
  expect([afterInner, holds(phone)]).toEqual([
    [true, true],
    [false, false],
  ]);
});

it("asks for background time again after it ran out, but not once the work is over", async () => {
  const { phone, stayActive } = launch();
  await stayActive(async () => {
    phone.hasBackgroundTask = false;
    phone.setAppState("active");
    expect(phone.hasBackgroundTask).toBe(true);
  });
  phone.setAppState("active");
  expect(holds(phone)).toEqual([false, false]);
});

it("keeps the screen on in an activity that was recreated during the work", async () => {
  const { phone, stayActive } = launch({ platform: "android" });
  const work = async () => (phone.recreateActivity(), phone.screenStaysOn);
  expect([await stayActive(work), phone.screenStaysOn]).toEqual([true, false]);
});

it("does the work when the system will not keep the screen on", async () => {
  const { stayActive } = launch({ platform: "android" });
  jest
    .spyOn(jest.requireMock("expo-keep-awake"), "activateKeepAwakeAsync")
    .mockRejectedValueOnce(new Error("No activity"));
  expect(await stayActive(async () => "result")).toBe("result");
});
