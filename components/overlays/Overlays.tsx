import { type ReactNode, useEffect } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";

import { Reachable } from "@/hooks/useScreenKeys";
import { closeTopOverlay, useOverlays } from "@/services/ui/overlays";

import { Dialog } from "./Dialog";
import { MetadataSheet } from "./MetadataSheet";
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
      <Reachable value={dialog === null}>{sheet && <MetadataSheet item={sheet} />}</Reachable>
      {dialog && <Dialog {...dialog} />}
      <Toast />
      <Announcer />
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
