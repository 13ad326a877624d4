import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/theme";
import { useScreenKeys } from "@/hooks/useScreenKeys";
import { moveFocus } from "@/services/keyboard/focus";
import type { OpenDialog } from "@/services/ui/overlays";

import { AppText } from "../base/AppText";
import { Button } from "../base/Button";
import { Card } from "../base/Card";
import { Scrim } from "./Scrim";

export function Dialog({ title, message, confirmLabel, isDestructive, answer }: OpenDialog): ReactNode {
  const { t } = useTranslation();
  useScreenKeys({ horizontal: moveFocus, vertical: moveFocus });
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <Scrim />
      <Card
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => answer(false)}
        style={styles.card}
      >
        <ScrollView contentContainerStyle={styles.words}>
          <AppText type="title" role="heading">
            {title}
          </AppText>
          <AppText colour="supporting">{message}</AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            look="outline"
            label={t("common.cancel")}
            isDefault
            onPress={() => answer(false)}
            style={styles.button}
          />
          <Button
            look={isDestructive ? "danger" : "main"}
            label={confirmLabel}
            onPress={() => answer(true)}
            style={styles.button}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: "center", justifyContent: "center", padding: 20 },
  card: { width: "100%", maxWidth: 420, maxHeight: "85%", borderRadius: RADIUS.sheet, padding: 24, gap: 20 },
  words: { gap: 10 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  button: { flexGrow: 1 },
});
