import { button, install, openTab, relaunch, screen, sees, settle, tap, until } from "@/tests/support/app";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent } from "@testing-library/react-native";

import { loadTipProducts, useTips } from "@/services/tips";
import { useOverlays } from "@/services/ui/overlays";

async function openTipJar(store) {
  const phone = await install({ store });
  await openTab("More");
  await tap("Tip jar");
  return phone;
}

test("a tip is thanked for, and its record survives a restart", async () => {
  await openTipJar("succeed");
  await sees("$0.99");
  expect(screen.getAllByRole("radio")).toHaveLength(3);
  await fireEvent.press(screen.getByRole("radio", { name: /Medium tip/ }));
  await tap("Leave a tip");
  await sees("Thank you");

  const tips = [{ productId: "tip.medium", purchasedAt: expect.stringMatching(/^\d{4}-.*Z$/) }];
  expect(JSON.parse(await AsyncStorage.getItem("tips"))).toEqual({ version: 3, tips });
  await relaunch();
  expect(useTips.getState().tips).toEqual(tips);
});

test.each([
  ["cancel", undefined],
  ["fail", undefined],
  ["pend", "Your tip is waiting for the store's approval"],
])("a purchase that ends in %s records nothing, and says %s", async (store, said) => {
  await openTipJar(store);
  await sees("$0.99");
  await tap("Leave a tip");
  await until(() => expect(button("Leave a tip")).toBeEnabled());
  expect(useTips.getState().tips).toEqual([]);
  expect(useOverlays.getState().toast?.text).toBe(said);
});

test("a tip that is approved later is recorded on any screen", async () => {
  const phone = await install();
  await act(async () => phone.approveLate("tip.large"));
  await sees("Thank you");
  expect(useTips.getState().tips).toMatchObject([{ productId: "tip.large" }]);
});

test("an unreachable store shows the offline message, and can be tried again", async () => {
  const phone = await openTipJar("unreachable");
  await sees("Tips unavailable offline");
  expect(button("Leave a tip")).toBeDisabled();

  phone.store = "succeed";
  await tap("Retry");
  await sees("$0.99");
  expect(screen.queryByText("Tips unavailable offline")).toBeNull();
});

test("a slow store shows a spinner, and is given up on after ten seconds", async () => {
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"], advanceTimers: true });
  await openTipJar("slow");
  expect(screen.getByLabelText("Loading tips")).toBeTruthy();
  expect(button("Leave a tip")).toBeDisabled();

  const onLoaded = jest.fn();
  void loadTipProducts().then(onLoaded);
  await act(async () => jest.advanceTimersByTime(9000));
  expect(onLoaded).not.toHaveBeenCalled();
  await act(async () => jest.advanceTimersByTime(1000));
  await settle();
  expect(onLoaded).toHaveBeenCalledWith([]);
  expect(screen.getByText("Tips unavailable offline")).toBeTruthy();
  jest.useRealTimers();
});
