import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/theme";
import { useScreenKeys } from "@/hooks/useScreenKeys";
import { useScroller } from "@/hooks/useScroller";
import { stepFocus } from "@/services/keyboard/focus";
import type { OpenDialog } from "@/services/ui/overlays";

import { AppText } from "../base/AppText";
import { Button } from "../base/Button";
import { Card } from "../base/Card";
import { Scrim } from "./Scrim";

export function Dialog(props: OpenDialog): ReactNode {
  const { title, message, confirmLabel, isDestructive, alternative, answer } = props;
  const { t } = useTranslation();
  const words = useRef<ScrollViewInstance>(null);
  const { keys } = useScroller(() => words.current);
  useScreenKeys({ ...keys, horizontal: stepFocus, vertical: stepFocus });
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
        <ScrollView ref={words} contentContainerStyle={styles.words}>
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
          {alternative && (
            <Button
              look="outline"
              label={alternative.label}
              onPress={alternative.choose}
              style={styles.button}
            />
          )}
          <Button
            look={isDestructive ? "danger" : "main"}
            label={confirmLabel}
            isDefault={false}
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
