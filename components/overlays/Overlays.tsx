import { type ReactNode, useEffect } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";

import { Reachable } from "@/hooks/useScreenKeys";
import { closeTopOverlay, useOverlays } from "@/services/ui/overlays";

import { FocusLayer } from "../keyboard/FocusLayer";
import { Dialog } from "./Dialog";
import { MetadataSheet } from "./MetadataSheet";
import { TapShield } from "./TapShield";
import { Announcer, Toast } from "./Toast";

/** Draws the sheet, dialog and toast over the app, and keeps keys and screen readers out of what they cover. */
export function Overlays({ children }: { readonly children: ReactNode }): ReactNode {
  const dialog = useOverlays((overlays) => overlays.dialog);
  const sheet = useOverlays((overlays) => overlays.sheet);
  const isCovered = dialog !== null || sheet !== null;
  useEffect(() => {
    if (!isCovered || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", closeTopOverlay);
    return () => subscription.remove();
  }, [isCovered]);

  // Only a browser knows `inert`, which also keeps its own Tab key out.
  const covered = { "aria-hidden": isCovered, inert: isCovered };
  return (
    <>
      <View {...covered} collapsable={false} style={styles.app}>
        <Reachable value={!isCovered}>{children}</Reachable>
      </View>
      {sheet && (
        <FocusLayer id="sheet" isOverlay isInFront={dialog === null}>
          <MetadataSheet item={sheet} />
        </FocusLayer>
      )}
      {dialog && (
        <FocusLayer id="dialog" isOverlay isInFront>
          <Dialog {...dialog} />
        </FocusLayer>
      )}
      <Toast />
      <Announcer />
      <TapShield />
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
