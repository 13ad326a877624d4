import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { Button } from "@/components/base/Button";
import { Control } from "@/components/base/Control";
import { Glyph } from "@/components/base/Glyph";
import { Gradient } from "@/components/base/Gradient";
import { FolderOpenIcon, ImagesIcon } from "@/components/base/icons";
import { KeyHint } from "@/components/keyboard/KeyHint";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { pick } from "@/services/batch/importing";

const SOURCES = [
  { picker: "pickFiles", title: "queue.files", icon: FolderOpenIcon, gradient: "teal", command: "import" },
  { picker: "pickPhotos", title: "queue.photos", icon: ImagesIcon, gradient: "purple", command: undefined },
] as const;

interface Props {
  readonly disabled: boolean;
}

export function AddTiles({ disabled }: Props): ReactNode {
  const { t } = useTranslation();
  const { glass, onColour } = usePalette();
  return (
    <View style={styles.row}>
      {SOURCES.map(({ picker, title, icon, gradient, command }) => (
        <Control
          key={picker}
          label={t(title)}
          command={command}
          disabled={disabled}
          onPress={() => pick(picker)}
          style={styles.half}
        >
          <Gradient name={gradient} style={styles.tile}>
            <View style={[styles.circle, { backgroundColor: glass }]} />
            <View style={[styles.chip, { backgroundColor: onColour }]}>
              <Glyph icon={icon} colour="onWhite" size={30} />
            </View>
            <View style={styles.caption}>
              <AppText type="button" colour="onColour">
                {t(title)}
              </AppText>
              <KeyHint command={command} />
            </View>
          </Gradient>
        </Control>
      ))}
    </View>
  );
}

export const AddButtons = memo(function AddButtons({ disabled }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {SOURCES.map(({ picker, title, icon, command }) => (
        <Button
          key={picker}
          look="outline"
          icon={icon}
          label={t(title)}
          command={command}
          disabled={disabled}
          onPress={() => pick(picker)}
          style={styles.button}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  half: { flex: 1 },
  // By their words, since half of a narrow window is too little for a long word with its shortcut.
  button: { flexGrow: 1 },
  tile: { alignItems: "center", gap: 10, padding: 18, borderRadius: RADIUS.row, overflow: "hidden" },
  circle: { position: "absolute", top: -36, right: -30, width: 110, height: 110, borderRadius: 55 },
  chip: { width: 56, height: 56, borderRadius: 18, alignItems: "center", justifyContent: "center" },
  caption: { flexDirection: "row", alignItems: "center", gap: 8 },
});
