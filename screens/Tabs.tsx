import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { FunctionComponent, ReactNode } from "react";

import { Stack } from "@/components/navigation/Stack";
import { TabBar } from "@/components/navigation/TabBar";
import { useSettings } from "@/services/settings";
import { isMode, type Tab, TABS } from "@/services/ui/navigation";

import { BatchScreen } from "./batch/BatchScreen";
import { HistoryScreen } from "./HistoryScreen";
import { HelpScreen } from "./more/HelpScreen";
import { LanguageScreen } from "./more/LanguageScreen";
import { MoreScreen } from "./more/MoreScreen";
import { PrivacyScreen } from "./more/PrivacyScreen";
import { TipJarScreen } from "./more/TipJarScreen";
import { PreviewScreen } from "./preview/PreviewScreen";
import { CleanScreen, CompressScreen } from "./queue/QueueScreen";

const BottomTabs = createBottomTabNavigator<Record<Tab, undefined>>();

const HOMES: Record<Tab, FunctionComponent> = {
  compress: CompressScreen,
  clean: CleanScreen,
  history: HistoryScreen,
  more: MoreScreen,
};

function TabStack({ route }: { readonly route: { readonly name: Tab } }): ReactNode {
  return (
    <Stack.Navigator>
      <Stack.Screen name="Home" component={HOMES[route.name]} />
      <Stack.Screen name="Batch" component={BatchScreen} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Tips" component={TipJarScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}

export function Tabs(): ReactNode {
  return (
    <BottomTabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      // Not lazy, since a shortcut can open a screen in a tab that has not been visited.
      screenOptions={{ headerShown: false, lazy: false }}
      screenListeners={({ route: { name } }) => ({
        focus: () => isMode(name) && useSettings.setState({ lastMode: name }),
      })}
    >
      {TABS.map((tab) => (
        <BottomTabs.Screen key={tab} name={tab} component={TabStack} />
      ))}
    </BottomTabs.Navigator>
  );
}
