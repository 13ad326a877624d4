import {
  createNavigationContainerRef,
  type NavigationState,
  type ParamListBase,
  StackActions,
  TabActions,
} from "@react-navigation/native";

import type { Mode } from "@/engine/batch/model";

export const TABS = ["compress", "clean", "history", "more"] as const;
export type Tab = (typeof TABS)[number];

/** Every tab has a stack of its own, so that switching tabs loses nothing. */
export type Screens = {
  Home: undefined;
  Batch: { batchId: string; isFromHistory?: boolean };
  /** A queued PDF, or with `batchId` a finished one. */
  Preview: { fileId: string; batchId?: string };
  Help: { atShortcuts: boolean };
  Language: undefined;
  Tips: undefined;
  Privacy: undefined;
};

export type Route = {
  [Name in keyof Screens]: { readonly key: string; readonly name: Name; readonly params: Screens[Name] };
}[keyof Screens];

export interface ScreenProps<Name extends keyof Screens> {
  readonly route: Extract<Route, { name: Name }>;
}

export const navigationRef = createNavigationContainerRef<ParamListBase>();

export function isMode(tab: Tab): tab is Mode {
  return tab === "compress" || tab === "clean";
}

function tabsState(): NavigationState {
  return navigationRef.getRootState() as NavigationState;
}

export function currentTab(): Tab {
  const { routes, index } = tabsState();
  return routes[index].name as Tab;
}

export function currentRoute(): Route {
  return navigationRef.getCurrentRoute() as Route;
}

function stackOf(tab: Tab): NavigationState {
  return tabsState().routes[TABS.indexOf(tab)].state as NavigationState;
}

export function switchTab(tab: Tab): void {
  navigationRef.dispatch(TabActions.jumpTo(tab));
}

/** Shows a tab's first screen. */
export function goHome(tab: Tab): void {
  switchTab(tab);
  const stack = stackOf(tab);
  if (stack.index > 0) navigationRef.dispatch({ ...StackActions.popToTop(), target: stack.key });
}

/** A screen is never stacked on itself, as a double tap would do. */
export function openScreen<Name extends keyof Screens>(name: Name, params: Screens[Name]): void {
  const action = currentRoute().name === name ? StackActions.replace : StackActions.push;
  navigationRef.dispatch(action(name, params));
}

export function goBack(): void {
  if (currentRoute().name !== "Home") navigationRef.dispatch(StackActions.pop());
}
