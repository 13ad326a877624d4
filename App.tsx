import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useRef } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Overlays } from "@/components/overlays/Overlays";
import { FONTS } from "@/constants/fonts";
import { usePalette } from "@/hooks/usePalette";
import { OpenElsewhere } from "@/screens/OpenElsewhere";
import { Tabs } from "@/screens/Tabs";
import { receive } from "@/services/batch/importing";
import { startShortcuts } from "@/services/keyboard/shortcuts";
import { launch, useLaunch } from "@/services/launch";
import { watchSharedFiles } from "@/services/platform/shareIn";
import { watchLatePurchases } from "@/services/platform/tipStore";
import { useSettings } from "@/services/settings";
import { recordTip } from "@/services/tips";
import { i18n, localeFor } from "@/services/ui/i18n";
import { navigationRef } from "@/services/ui/navigation";

export function App(): ReactNode {
  const { page } = usePalette();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const phase = useLaunch((state) => state.phase);
  useEffect(() => void launch(), []);

  const locale = localeFor(
    useSettings((settings) => settings.language),
    useLocales(),
  );
  useEffect(() => void i18n.changeLanguage(locale), [locale]);

  // Keys and shared files open screens, so they wait for navigation.
  const stops = useRef<(() => void)[]>([]);
  const startListening = (): void => {
    stops.current = [startShortcuts(), watchSharedFiles(receive), watchLatePurchases(recordTip)];
    hideSplash();
  };
  useEffect(() => () => stops.current.forEach((stop) => stop()), []);

  if (!(fontsLoaded || fontError)) return null;
  if (phase !== "ready") return phase === "openElsewhere" && <OpenElsewhere />;
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: page }]}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <Overlays>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <NavigationContainer
              ref={navigationRef}
              initialState={useLaunch.getState().screens}
              onStateChange={(screens) => useLaunch.setState({ screens })}
              theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
              documentTitle={{ enabled: false }}
              onReady={startListening}
            >
              <Tabs />
            </NavigationContainer>
          </KeyboardAvoidingView>
        </Overlays>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
