import { screen, settle, until } from "./app";

import { act } from "@testing-library/react-native";
import { Dimensions, ScrollView, StyleSheet } from "react-native";

import { currentRoute, currentTab } from "@/services/ui/navigation";
import { useOverlays } from "@/services/ui/overlays";

export const TABLET = { platform: "android", isTablet: true };

export const place = () => `${currentTab()}/${currentRoute().name}`;
export const toast = () => useOverlays.getState().toast?.text;

/** A key is written as "Tab", "⇧Tab" or "⌘r". */
export function strike(phone, key, afterMs = undefined) {
  phone.press(key.replace(/^[⌘⇧]/, ""), {
    command: key.startsWith("⌘"),
    shift: key.startsWith("⇧"),
    afterMs,
  });
}

/** Keys with spaces between them, one after another. */
export async function press(phone, keys, afterMs = undefined) {
  for (const key of keys.split(" ")) await act(async () => strike(phone, key, afterMs));
}

/** The views that nothing covers. The library's own queries are too slow to run after every key. */
export function shownViews(view = screen.container) {
  if (typeof view === "string" || view.props["aria-hidden"]) return [];
  return [view, ...view.children.flatMap((child) => shownViews(child))];
}

function scrollViewAround(view) {
  let fiber = view.unstable_fiber;
  while (fiber && !(fiber.stateNode instanceof ScrollView)) fiber = fiber.return;
  return fiber?.stateNode;
}

/** As a finger does, until nothing that scrolls is in sight. */
export function scrollAway() {
  for (const view of shownViews().filter(({ type }) => type === "RCTScrollView"))
    scrollViewAround(view).scrollTo({ y: 5000 });
}

export const isInSight = (view) => !scrollViewAround(view)?.scrollTop;

export function resize(width, height) {
  const screen = Dimensions.get("screen");
  return act(async () => Dimensions.set({ window: { ...screen, width, height }, screen }));
}

export const labelOf = ({ props }) => props["aria-label"] ?? props.accessibilityLabel;

/** The names of whatever wears a focus ring. A row goes by the first name in it. */
export function rings() {
  return shownViews()
    .filter(({ props }) => StyleSheet.flatten(props.style)?.outlineWidth === 3)
    .map((view) =>
      shownViews(view)
        .map(labelOf)
        .concat("unnamed")
        .find(Boolean)
        .replace(/ (Ctrl\+|⌘)./, ""),
    );
}

export async function tabTo(phone, name) {
  const isThere = () => rings()[0]?.startsWith(name);
  for (let count = 0; count < 20 && !isThere(); count++) await press(phone, "Tab");
  expect(rings()).toEqual([expect.stringContaining(name)]);
}

/** Each step is some keys, and the start of the name that has the only ring after them. */
export async function walk(phone, steps) {
  for (const [keys, name] of steps) {
    await press(phone, keys);
    await settle();
    await until(() =>
      expect([keys, ...rings().map((ringed) => ringed.slice(0, name.length))]).toEqual([keys, name]),
    );
  }
}
